export const STATUS_COLORS = {
  success: { background: "primaryContainer", content: "linkText" },
  warning: { background: "warningContainer", content: "warning" },
  error: { background: "errorContainer", content: "error" },
  neutral: { background: "controlBackground", content: "textSecondary" }
} as const;

export type StatusTone = keyof typeof STATUS_COLORS;
