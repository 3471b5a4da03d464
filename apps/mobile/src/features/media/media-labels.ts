import { getExtension, type Attachment } from "@sheaf/core/media";
import type { IconName } from "../../components/ui";
import { formatFileSize } from "../../i18n/file-size";

/** "0:07" or "12:30". */
export function formatPlaybackTime(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** "PDF · 1.2 MB". The type is the one that the file opens as, whatever its name claims. */
export function describeFile({
  mimeType,
  fileName,
  sizeBytes
}: Pick<Attachment, "mimeType" | "fileName" | "sizeBytes">): string {
  const type = getExtension(mimeType, fileName).toUpperCase();
  return sizeBytes === null ? type : `${type} · ${formatFileSize(sizeBytes)}`;
}

export function getFileIcon(mimeType: string): IconName {
  if (mimeType.startsWith("image/")) return "image-outline";
  if (mimeType.startsWith("video/")) return "videocam-outline";
  return mimeType.startsWith("audio/")
    ? "musical-notes-outline"
    : "document-text-outline";
}
