import type { JsonObject } from "../matrix";
import { getExtension, type ImageEncoding } from "../media";
import type { OutgoingAttachment } from "./types";

const MAX_PHOTO_EDGE_PIXELS = 2560;

/** The image types that both platforms decode, and the type that each is sent as. */
const ENCODED_MIME_TYPES = new Map<string, ImageEncoding["mimeType"]>([
  ["image/jpeg", "image/jpeg"],
  ["image/heic", "image/jpeg"],
  ["image/heif", "image/jpeg"],
  ["image/avif", "image/jpeg"],
  ["image/webp", "image/jpeg"],
  ["image/png", "image/png"]
]);

export type OutgoingKind = "image" | "video" | "file";

type Selection = Pick<OutgoingAttachment, "file" | "isDocument">;

export function getOutgoingKind({
  file: { mimeType },
  isDocument
}: Selection): OutgoingKind {
  if (isDocument) return "file";
  if (ENCODED_MIME_TYPES.has(mimeType) || mimeType === "image/gif")
    return "image";
  return mimeType.startsWith("video/") ? "video" : "file";
}

/** Null for a file whose content is kept: a document, a video, or a GIF, which would lose its animation. */
export function getPhotoEncoding({
  file,
  isDocument
}: Selection): ImageEncoding | null {
  const mimeType = ENCODED_MIME_TYPES.get(file.mimeType);
  return mimeType && !isDocument
    ? { mimeType, maxEdgePixels: MAX_PHOTO_EDGE_PIXELS }
    : null;
}

/** The event's content before the upload. `info` holds what was measured. */
export function buildAttachmentContent(
  attachment: OutgoingAttachment,
  info: JsonObject
): JsonObject {
  const { file, caption } = attachment;
  const mimeType = getPhotoEncoding(attachment)?.mimeType ?? file.mimeType;
  const fileName =
    mimeType === file.mimeType
      ? file.fileName
      : `${file.fileName.replace(/\.\w+$/, "")}.${getExtension(mimeType)}`;
  return {
    msgtype: `m.${getOutgoingKind(attachment)}`,
    body: caption.trim() || fileName,
    filename: fileName,
    // The homeserver rejects an event that holds a fractional number.
    info: {
      ...info,
      mimetype: mimeType,
      duration: file.durationMs && Math.round(file.durationMs)
    },
    ...attachment.extraContent
  };
}
