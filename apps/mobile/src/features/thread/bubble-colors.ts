import type { MessageDirection } from "@sheaf/core/messages";
import type { ColorToken } from "../../theme";

export type BubbleColors = Record<
  "background" | "inset" | "secondary" | "link",
  ColorToken
>;

const OUTBOUND_COLORS: BubbleColors = {
  background: "outgoingBackground",
  inset: "outgoingInset",
  secondary: "outgoingSecondary",
  link: "outgoingLink"
};

export const CARD_COLORS: BubbleColors = {
  background: "cardBackground",
  inset: "controlBackground",
  secondary: "textSecondary",
  link: "linkText"
};

export function getBubbleColors(direction: MessageDirection): BubbleColors {
  return direction === "outbound" ? OUTBOUND_COLORS : CARD_COLORS;
}
