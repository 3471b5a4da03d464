import {
  readObject,
  readString,
  type BasicEvent,
  type JsonObject
} from "../matrix";
import { parseMessageContent } from "./message-content";
import type { FileFeatures, RoomFeatures } from "./room-features";
import type { SendRefusal, SendRefusalReason } from "./send-refusal";
import type { MessageKind } from "./types";

/** Leaves room for encryption and federation within the 65,536 bytes of an event. */
const MAX_CONTENT_BYTES = 40_000;

/** The keys of `RoomFeatures.files`. */
const FILE_FEATURE_KEYS: Partial<Record<MessageKind, string>> = {
  image: "m.image",
  video: "m.video",
  audio: "m.audio",
  file: "m.file",
  voice: "org.matrix.msc3245.voice",
  sticker: "m.sticker"
};

/** Counts code points, so that a character outside the basic plane counts once. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function findLimitRefusal(
  reason: SendRefusalReason,
  value: number,
  limit: number | null
): SendRefusal | null {
  return limit !== null && value > limit ? { reason, limit } : null;
}

function acceptsMimeType(features: FileFeatures, mimeType: string): boolean {
  const bareType = mimeType.replace(/\s*;.*/, "").toLowerCase();
  const patterns = [mimeType, bareType, bareType.replace(/\/.*/, "/*"), "*/*"];
  const match = patterns.find(pattern =>
    Object.hasOwn(features.acceptanceByMimeType, pattern)
  );
  return match !== undefined && features.acceptanceByMimeType[match] === true;
}

function findFileRefusal(
  features: FileFeatures | undefined,
  content: JsonObject
): SendRefusal | null {
  const info = readObject(content, "info");
  const mimeType = readString(info, "mimetype") ?? "application/octet-stream";
  if (!features || !acceptsMimeType(features, mimeType))
    return { reason: "fileTypeUnsupported" };

  const body = readString(content, "body") ?? "";
  const caption = (content.filename ?? body) === body ? "" : body;
  if (caption !== "" && !features.canHaveCaption)
    return { reason: "captionUnsupported" };
  return (
    findLimitRefusal(
      "fileTooLargeForNetwork",
      typeof info?.size === "number" ? info.size : 0,
      features.maxSizeBytes
    ) ??
    findLimitRefusal(
      "captionTooLong",
      countCharacters(caption),
      features.maxCaptionLength
    )
  );
}

function findNetworkRefusal(
  features: RoomFeatures,
  { type, content }: BasicEvent
): SendRefusal | null {
  const { kind, body } = parseMessageContent(type, content);
  if (kind === null) return null;
  if (kind === "location" && !features.canSendLocation)
    return { reason: "locationUnsupported" };
  if (kind === "poll" && !features.canSendPoll)
    return { reason: "pollUnsupported" };

  const fileKey = FILE_FEATURE_KEYS[kind];
  if (fileKey)
    return features.files && findFileRefusal(features.files[fileKey], content);
  return findLimitRefusal(
    "textTooLong",
    countCharacters(body),
    features.maxTextLength
  );
}

/** Why the event cannot be sent to a room with `features`, or null if it can. */
export function findContentRefusal(
  features: RoomFeatures,
  { type, content }: BasicEvent
): SendRefusal | null {
  const byteCount = new TextEncoder().encode(JSON.stringify(content)).length;
  return (
    findNetworkRefusal(features, {
      type,
      content: readObject(content, "m.new_content") ?? content
    }) ?? (byteCount > MAX_CONTENT_BYTES ? { reason: "messageTooLong" } : null)
  );
}
