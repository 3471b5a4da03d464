import mime from "mime";

export const BINARY_MIME_TYPE = "application/octet-stream";

/** `declaredType`, or the type of `fileName`'s extension if that is missing, generic or unregistered, as `image/jpg` is. */
export function resolveMimeType(
  declaredType: string | null | undefined,
  fileName: string
): string {
  const mimeType = declaredType || BINARY_MIME_TYPE;
  const isSpecific =
    mimeType !== BINARY_MIME_TYPE && mime.getExtension(mimeType) !== null;
  return isSpecific ? mimeType : (mime.getType(fileName) ?? mimeType);
}

/**
 * Players and other apps recognize a file by its extension. The result is
 * always an entry of the MIME table, so it is safe in a path.
 */
export function getExtension(mimeType: string, fileName = ""): string {
  // A type's default can be obscure, such as `mpga` for MP3.
  const namedExtension = /\.([a-z0-9]+)$/.exec(fileName.toLowerCase())?.[1];
  if (namedExtension && mime.getType(namedExtension) === mimeType)
    return namedExtension;
  return mime.getExtension(mimeType) ?? "bin";
}
