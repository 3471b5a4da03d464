import { isAttachmentMessage } from "@sheaf/core/attachments";
import type { Message, MessageKind } from "@sheaf/core/messages";
import { isLargeEmojiText } from "@sheaf/core/rich-text";
import { parseMessageCard } from "./cards/message-card";

/** `flush` content reaches the bubble's edges; `none` stands directly on the wallpaper. */
export type BubbleFrame = "padded" | "flush" | "none";

const ATTACHMENT_FRAMES: Partial<Record<MessageKind, BubbleFrame>> = {
  image: "flush",
  video: "flush",
  sticker: "none"
};

export function isLargeEmoji({ kind, body, content }: Message): boolean {
  return kind === "text" && !content.formatted_body && isLargeEmojiText(body);
}

export function getBubbleFrame(message: Message): BubbleFrame {
  if (isAttachmentMessage(message))
    return ATTACHMENT_FRAMES[message.kind] ?? "padded";
  return isLargeEmoji(message) ? "none" : "padded";
}

/** Whether the body holds buttons, which a screen reader could not reach in a bubble that is one element. */
export function hasControls(message: Message): boolean {
  const { details } = message;
  return details
    ? details.type !== "deletion"
    : parseMessageCard(message) !== null;
}
