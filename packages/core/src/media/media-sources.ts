import type { MediaSource, RemoteSource } from "./types";

export const MXC_URL_PATTERN =
  /^mxc:\/\/([A-Za-z0-9[][A-Za-z0-9.:\]-]*)\/([A-Za-z0-9_-]+)$/;

/**
 * Covers the key and hash, so that an event that reuses another's URL with
 * different values cannot replace that file in the cache.
 */
export function getSourceId(source: MediaSource): string {
  if (source.location === "outbox") return source.name;
  const { mxcUrl, extension, scaledSize, encryption } = source;
  return JSON.stringify([
    mxcUrl,
    extension,
    scaledSize?.width,
    encryption?.key,
    encryption?.iv,
    encryption?.sha256
  ]);
}

/** The path of the authenticated endpoint that serves `source`. */
export function getDownloadPath({ mxcUrl, scaledSize }: RemoteSource): string {
  const [, serverName, mediaId] = MXC_URL_PATTERN.exec(mxcUrl) ?? [];
  if (!serverName || !mediaId)
    throw new Error(`mxcUrl is not a valid mxc:// URL: ${mxcUrl}`);

  const resource = `${encodeURIComponent(serverName)}/${mediaId}`;
  return scaledSize
    ? `/_matrix/client/v1/media/thumbnail/${resource}?width=${scaledSize.width}&height=${scaledSize.height}&method=scale`
    : `/_matrix/client/v1/media/download/${resource}`;
}
