import { isAttachmentMessage } from "@sheaf/core/attachments";
import { isCalendarAttachment, parseWhatsAppEvent } from "@sheaf/core/calendar";
import { parseLocation, type SharedLocation } from "@sheaf/core/location";
import type { Message } from "@sheaf/core/messages";
import { parsePoll, type Poll } from "@sheaf/core/polls";

type MessageCard =
  | { type: "poll"; poll: Poll }
  | { type: "location"; location: SharedLocation }
  | { type: "calendar"; eventId: string };

function isCalendarMessage(message: Message): boolean {
  if (message.kind === "text") return parseWhatsAppEvent(message) !== null;
  return (
    message.kind === "file" &&
    isAttachmentMessage(message) &&
    isCalendarAttachment(message.details)
  );
}

/** Null for any other message, and for a malformed poll or location, which shows its fallback text. */
export function parseMessageCard(message: Message): MessageCard | null {
  const { kind, content, eventId } = message;
  const poll = kind === "poll" && parsePoll(content);
  if (poll) return { type: "poll", poll };
  const location = kind === "location" && parseLocation(content);
  if (location) return { type: "location", location };
  return eventId && isCalendarMessage(message)
    ? { type: "calendar", eventId }
    : null;
}
