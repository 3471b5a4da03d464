import {
  getExtension,
  resolveMimeType,
  type PickedFile
} from "@sheaf/core/media";

interface FileMetadata {
  uri: string;
  name?: string | null;
  type?: string | null;
  size?: number | null;
}

/** The app that provides a file may omit any of its metadata. */
export function createPickedFile({
  uri,
  name,
  type,
  size
}: FileMetadata): PickedFile {
  const mimeType = resolveMimeType(type, name ?? "");
  return {
    uri,
    mimeType,
    fileName: name || `file.${getExtension(mimeType)}`,
    sizeBytes: size ?? null
  };
}
