import type { Message } from "@sheaf/core/messages";
import { isLargeEmojiText } from "@sheaf/core/rich-text";

/** `flush` content reaches the bubble's edges; `none` stands directly on the wallpaper. */
export type BubbleFrame = "padded" | "flush" | "none";

export function isLargeEmoji({ kind, body, content }: Message): boolean {
  return kind === "text" && !content.formatted_body && isLargeEmojiText(body);
}

export function getBubbleFrame(message: Message): BubbleFrame {
  return isLargeEmoji(message) ? "none" : "padded";
}

/** Whether the body holds buttons, which a screen reader could not reach in a bubble that is one element. */
export function hasControls({ details }: Message): boolean {
  return details !== null && details.type !== "deletion";
}
