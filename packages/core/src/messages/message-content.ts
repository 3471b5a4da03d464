import { readObject, readString, type JsonObject } from "../matrix";
import type { MessageKind } from "./types";

export type MessageContent = {
  /** Null for an event that is not shown as a message, such as a reaction or an edit. */
  kind: MessageKind | null;
  body: string;
  mediaUrl: string | null;
};

const POLL_START_KEY = "org.matrix.msc3381.poll.start";

const KINDS_BY_MSGTYPE = new Map<string | null, MessageKind>([
  ["m.text", "text"],
  ["m.notice", "notice"],
  ["m.emote", "emote"],
  ["m.image", "image"],
  ["m.video", "video"],
  ["m.audio", "audio"],
  ["m.file", "file"],
  ["m.location", "location"]
]);

/** Relations that change their target instead of being a message themselves. */
const MODIFYING_RELATION_TYPES = new Set<string | null>([
  "m.replace",
  "m.annotation",
  "m.reference"
]);

function getRoomMessageKind(content: JsonObject): MessageKind {
  if (POLL_START_KEY in content) return "poll";
  const kind = KINDS_BY_MSGTYPE.get(readString(content, "msgtype"));
  if (!kind || typeof content.body !== "string") return "unsupported";
  return kind === "audio" && "org.matrix.msc3245.voice" in content
    ? "voice"
    : kind;
}

function getMessageKind(type: string, content: JsonObject): MessageKind | null {
  const relationType = readString(
    readObject(content, "m.relates_to"),
    "rel_type"
  );
  if (MODIFYING_RELATION_TYPES.has(relationType)) return null;
  switch (type) {
    case "m.room.message":
      return getRoomMessageKind(content);
    case "m.room.encrypted":
      return "undecrypted";
    case "m.sticker":
      return "sticker";
    case POLL_START_KEY:
    case "m.poll.start":
      return "poll";
    default:
      return null;
  }
}

function getBody(content: JsonObject): string {
  const body =
    readString(content, "body") ??
    readString(content, "org.matrix.msc1767.text") ??
    "";
  const isReply = readObject(
    readObject(content, "m.relates_to"),
    "m.in_reply_to"
  );
  // Older clients start a reply with the quoted message.
  return isReply ? body.replace(/^(> .*\n)+\n/, "") : body;
}

/** The `body` of a photo or video is a caption only if it differs from `filename`. */
function isUncaptioned(kind: MessageKind, content: JsonObject): boolean {
  return (
    (kind === "image" || kind === "video") &&
    (content.filename ?? content.body) === content.body
  );
}

/** A message in a Matrix thread names its predecessor only for clients without threads. */
export function readReplyToEventId(content: JsonObject): string | null {
  const relation = readObject(content, "m.relates_to");
  return relation?.is_falling_back === true
    ? null
    : readString(readObject(relation, "m.in_reply_to"), "event_id");
}

export function createEmptyContent<Kind extends MessageKind | null>(
  kind: Kind
): MessageContent & { kind: Kind } {
  return { kind, body: "", mediaUrl: null };
}

export function parseMessageContent(
  type: string,
  content: JsonObject
): MessageContent {
  const kind = getMessageKind(type, content);
  if (kind === null || kind === "undecrypted") return createEmptyContent(kind);
  return {
    kind,
    body: isUncaptioned(kind, content) ? "" : getBody(content),
    mediaUrl: readString(readObject(content, "file") ?? content, "url")
  };
}
