export * from "./attachment-content";
export { getDownloadFailure, type DownloadFailure } from "./errors";
export { CHUNK_BYTES } from "./file-cipher";
export { createMediaCache, MAX_CACHE_BYTES } from "./media-cache";
export {
  createRandomPath,
  deleteDownloadedMedia,
  getFileUri,
  runWithTransferFile,
  type FileDependencies
} from "./media-files";
export * from "./media-service";
export { getSourceId } from "./media-sources";
export { getExtension, resolveMimeType } from "./mime-types";
export * from "./types";
