/** Each background token with the token of the text and icons on it. */
export const COLOR_PAIRS = {
  primary: { background: "primary", content: "onPrimary" },
  accent: { background: "primaryContainer", content: "linkText" },
  warning: { background: "warningContainer", content: "warning" },
  error: { background: "errorContainer", content: "error" },
  card: { background: "cardBackground", content: "textPrimary" },
  control: { background: "controlBackground", content: "textPrimary" },
  muted: { background: "controlBackground", content: "textSecondary" }
} as const;

export const STATUS_COLORS = {
  success: COLOR_PAIRS.accent,
  warning: COLOR_PAIRS.warning,
  error: COLOR_PAIRS.error,
  neutral: COLOR_PAIRS.muted
};

export type StatusTone = keyof typeof STATUS_COLORS;
