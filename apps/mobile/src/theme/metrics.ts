import { Platform, type TextStyle, type ViewStyle } from "react-native";

export const typography = {
  display: {
    fontSize: 29,
    lineHeight: 36,
    fontWeight: "800",
    letterSpacing: -0.8
  },
  headline: {
    fontSize: 25,
    lineHeight: 30,
    fontWeight: "800",
    letterSpacing: -0.5
  },
  title: { fontSize: 18, lineHeight: 24, fontWeight: "700" },
  itemTitle: {
    fontSize: 16,
    lineHeight: 20,
    fontWeight: "600",
    letterSpacing: -0.2
  },
  field: { fontSize: 16, lineHeight: 22, fontWeight: "400" },
  body: { fontSize: 15, lineHeight: 21, fontWeight: "400" },
  label: { fontSize: 15, lineHeight: 20, fontWeight: "600" },
  snippet: { fontSize: 14, lineHeight: 18, fontWeight: "400" },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: "600" }
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MONOSPACE_FONT = Platform.OS === "ios" ? "Menlo" : "monospace";

export const spacing = {
  xxs: 2,
  xs: 4,
  xsPlus: 6,
  sm: 8,
  smPlus: 10,
  md: 12,
  mdPlus: 14,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32
};

export const radii = {
  bubble: 8,
  banner: 12,
  tile: 12,
  field: 14,
  card: 18,
  group: 24,
  onboardingCard: 28,
  full: 999
};

/** Values for the `boxShadow` style. */
export const shadows = {
  bubble: "0 2px 6px rgba(0, 0, 0, 0.05)",
  floating: "0 2px 8px rgba(0, 0, 0, 0.12)",
  toast: "0 6px 12px rgba(0, 0, 0, 0.18)",
  onboardingCard: "0 16px 28px rgba(0, 0, 0, 0.14)"
};

export const iconSizes = {
  inline: 14,
  small: 16,
  row: 20,
  bar: 24,
  tile: 26,
  back: 28,
  large: 32
};

export const avatarSizes = {
  sender: 34,
  header: 36,
  compact: 40,
  inbox: 48,
  profile: 112
};

export const durationsMs = { pressIn: 150, pressOut: 200, fade: 220 };

export const pressedStyle: ViewStyle = {
  opacity: 0.88,
  transform: [{ scale: 0.985 }]
};

export const disabledStyle: ViewStyle = { opacity: 0.5 };

export const MIN_TOUCH_TARGET = 44;

/** The widest that a form, sheet or toast grows on a large screen. */
export const MAX_CONTENT_WIDTH = 440;

/** The `hitSlop` that extends a control of `size` to `MIN_TOUCH_TARGET`. */
export function getHitSlop(size: number): number {
  return Math.max(0, (MIN_TOUCH_TARGET - size) / 2);
}
