import { readString } from "../matrix";
import { isTextMessage, type Message } from "../messages";
import type { NewEvent } from "./types";

/** Every other field, such as a relation, a mention or a timer, belongs to the original chat. */
const COPIED_FIELDS = [
  "msgtype",
  "body",
  "filename",
  "url",
  "file",
  "info",
  "geo_uri",
  "org.matrix.msc1767.audio",
  "org.matrix.msc3245.voice"
];

const FORMATTING_FIELDS = ["format", "formatted_body"];

/** Markup that quotes or names someone. A ghost's ID can contain a phone number. */
const IDENTIFYING_MARKUP_PATTERN = /<mx-reply|matrix\.to\/|matrix:/i;

export function createForwardedEvent(
  message: Pick<Message, "kind" | "body" | "content" | "mediaUrl">
): Omit<NewEvent, "roomId"> {
  const html = readString(message.content, "formatted_body") ?? "";
  const fields = IDENTIFYING_MARKUP_PATTERN.test(html)
    ? COPIED_FIELDS
    : [...COPIED_FIELDS, ...FORMATTING_FIELDS];
  const content = Object.fromEntries(
    Object.entries(message.content).filter(([field]) => fields.includes(field))
  );
  // `message.body` lacks the quotation with which older clients start a reply.
  if (isTextMessage(message)) content.body = message.body;
  // Bridges drop a notice without an error.
  if (message.kind === "notice") content.msgtype = "m.text";
  return {
    type: message.kind === "sticker" ? "m.sticker" : "m.room.message",
    content,
    // An attachment is uploaded again if only one of the two rooms is encrypted.
    preparation: message.mediaUrl ? { type: "forward" } : undefined
  };
}
