import {
  parseContent,
  readObject,
  readString,
  type JsonObject
} from "../matrix";
import { parseAttachmentSources, type MediaSource } from "../media";
import type { Reader } from "../storage";

export interface BotMessage {
  eventId: string;
  /** Homeserver time. */
  ts: number;
  /** Markdown. For a QR code, the payload. */
  body: string;
  formattedBody: string | null;
  kind: "text" | "qrCode" | "image";
  image: MediaSource | null;
}

export interface BotRoom {
  botUserId: string;
  roomId: string;
}

/** Several times the longest real reply, which is the help text. */
const MAX_BODY_LENGTH = 32_768;
const IMAGE_FILE_NAME_PATTERN = /\.(png|jpe?g|gif|webp)$/i;

function getMessageKind(content: JsonObject, body: string): BotMessage["kind"] {
  if (content.msgtype !== "m.image") return "text";
  const isFileName =
    body === content.filename || IMAGE_FILE_NAME_PATTERN.test(body);
  return isFileName ? "image" : "qrCode";
}

/** An edit counts as a new message. Null for a state notice, which answers no command, and for an oversized reply. */
export function parseBotMessage(
  eventContent: JsonObject
): Omit<BotMessage, "eventId" | "ts"> | null {
  const content = readObject(eventContent, "m.new_content") ?? eventContent;
  const body = readString(content, "body");
  if (
    !body ||
    body.length > MAX_BODY_LENGTH ||
    "fi.mau.bridge_state" in content
  )
    return null;
  return {
    body,
    formattedBody: readString(content, "formatted_body"),
    kind: getMessageKind(content, body),
    image: parseAttachmentSources(content, null).source
  };
}

/**
 * The bot's messages after the event `afterEventId`, oldest first; none while that
 * event is not stored. Without `afterEventId`, all of its stored messages.
 */
export async function readBotMessages(
  reader: Reader,
  { botUserId, roomId }: BotRoom,
  afterEventId: string | null
): Promise<BotMessage[]> {
  const rows = await reader.selectRows<{
    eventId: string;
    ts: number;
    content: string;
  }>(
    `SELECT eventId, ts, content FROM events
     WHERE roomId = ? AND sender = ? AND type = 'm.room.message'
       AND (? IS NULL OR position > (SELECT position FROM events WHERE eventId = ?))
     ORDER BY position`,
    [roomId, botUserId, afterEventId, afterEventId]
  );
  return rows.flatMap(({ content, ...event }) => {
    const message = parseBotMessage(parseContent(content));
    return message ? [{ ...event, ...message }] : [];
  });
}
