export const lightColors = {
  screenBackground: "#FFFFFF",
  cardBackground: "#FFFFFF",
  controlBackground: "#F0F2F5",
  timelineBackground: "#E5DDD5",
  wallpaperPattern: "rgba(11, 93, 74, 0.08)",
  outgoingBackground: "#D9FDD3",
  outgoingInset: "#CCEEC6",
  textPrimary: "#111B21",
  textSecondary: "#54656F",
  /** Too faint for `timelineBackground` and `outgoingBackground`. */
  textTertiary: "#5F707A",
  outgoingSecondary: "#54656F",
  outgoingLink: "#006B58",
  /** For decoration only: too faint for text. */
  brandColor: "#00A884",
  brandBackground: "#00A884",
  brandInset: "#2EB89A",
  onBrand: "#FFFFFF",
  onAvatar: "#FFFFFF",
  primary: "#007A64",
  onPrimary: "#FFFFFF",
  linkText: "#007A64",
  inverseBackground: "#202C33",
  inverseText: "#FFFFFF",
  inverseLink: "#06CF9C",
  primaryContainer: "#E6F6F3",
  /** Too faint for `timelineBackground` and `outgoingBackground`. */
  error: "#C62828",
  errorContainer: "#FDE3E3",
  warning: "#92400E",
  warningContainer: "#FFF4E5",
  matchHighlight: "#FFF59D",
  jumpHighlight: "rgba(255, 149, 0, 0.38)",
  controlOutline: "#7D8C96",
  cardBorder: "rgba(148, 163, 184, 0.22)",
  listSeparator: "rgba(148, 163, 184, 0.35)",
  scrim: "rgba(0, 0, 0, 0.4)",
  mediaBackground: "#000000",
  mediaScrim: "rgba(0, 0, 0, 0.6)",
  onMedia: "#FFFFFF"
};

export type Colors = typeof lightColors;

export type ColorToken = keyof Colors;

export const darkColors: Colors = {
  screenBackground: "#111B21",
  cardBackground: "#202C33",
  controlBackground: "#2A3942",
  timelineBackground: "#0B141A",
  wallpaperPattern: "rgba(233, 237, 239, 0.06)",
  outgoingBackground: "#005C4B",
  outgoingInset: "#025144",
  textPrimary: "#E9EDEF",
  textSecondary: "#AEBAC1",
  textTertiary: "#9AA8B1",
  outgoingSecondary: "#B3D4CC",
  outgoingLink: "#7CF0CF",
  brandColor: "#00A884",
  brandBackground: "#066651",
  brandInset: "#1F7F69",
  onBrand: "#FFFFFF",
  onAvatar: "#FFFFFF",
  primary: "#00A884",
  onPrimary: "#0B141A",
  linkText: "#06CF9C",
  inverseBackground: "#E9EDEF",
  inverseText: "#111B21",
  inverseLink: "#006B58",
  primaryContainer: "#1B4040",
  error: "#FF8A80",
  errorContainer: "#3D2328",
  warning: "#FBBF24",
  warningContainer: "#3A2E17",
  matchHighlight: "#7A4F10",
  jumpHighlight: "rgba(255, 149, 0, 0.38)",
  controlOutline: "#7D8C96",
  cardBorder: "rgba(255, 255, 255, 0.08)",
  listSeparator: "rgba(255, 255, 255, 0.12)",
  scrim: "rgba(0, 0, 0, 0.7)",
  mediaBackground: "#000000",
  mediaScrim: "rgba(0, 0, 0, 0.6)",
  onMedia: "#FFFFFF"
};

/** The same in both themes. */
export const avatarColors = [
  "#D93025",
  "#B25E00",
  "#1E8238",
  "#0B78AD",
  "#5856D6"
];
