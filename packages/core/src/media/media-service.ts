import { createDownloader } from "./downloader";
import { DownloadError } from "./errors";
import type { CipherDependencies } from "./file-cipher";
import { createMediaCache, MAX_CACHE_BYTES } from "./media-cache";
import { getFileUri } from "./media-files";
import { getSourceId } from "./media-sources";
import { getExtension } from "./mime-types";
import { createTransferProgress } from "./transfer-progress";
import type {
  MediaPath,
  MediaService,
  MediaSource,
  RemoteSource
} from "./types";
import {
  createUploadLimitReader,
  type UploadLimitDependencies
} from "./upload-limit";
import { uploadStoredFile, type Upload } from "./uploader";

/** The largest cropped thumbnail that Synapse generates by default is too small for a dense screen. */
const AVATAR_SIZE = { width: 320, height: 240 };
const EXPORT_SUFFIX_BYTES = 4;

interface MediaDependencies
  extends CipherDependencies, UploadLimitDependencies {
  signal: AbortSignal;
}

/** The operations that only the core uses. */
export interface MediaRepository {
  /** The content of a small file. Rejects like `loadFile`. */
  readFile(source: MediaSource, maxBytes: number): Promise<Uint8Array>;
  /** Downloads `upload.source` first if it is not on the device. */
  uploadFile(upload: Upload): Promise<RemoteSource>;
  /** Deletes the local copies of each URL, and stops its downloads. */
  deleteMedia(mxcUrls: readonly string[]): Promise<void>;
}

/** Image decoders go by the content, so the extension need not match it. */
function createAvatarSource(mxcUrl: string): RemoteSource {
  return {
    location: "remote",
    mxcUrl,
    encryption: null,
    extension: "png",
    scaledSize: AVATAR_SIZE
  };
}

export function createMediaService(
  dependencies: MediaDependencies
): MediaService & MediaRepository {
  const { mediaStore, createRandomHex } = dependencies;
  const cache = createMediaCache(dependencies, MAX_CACHE_BYTES);
  const progress = createTransferProgress();
  const transferDependencies = { ...dependencies, cache, progress };
  const downloader = createDownloader(transferDependencies);

  async function findFile(source: MediaSource) {
    return mediaStore.findFile(cache.getPath(source));
  }

  function loadFile(source: MediaSource, maxBytes = Infinity) {
    return source.location === "remote"
      ? downloader.loadFile(source, maxBytes)
      : getFileUri(mediaStore, cache.getPath(source));
  }

  return {
    loadFile,
    progress: progress.fractions,
    getUploadLimit: createUploadLimitReader(dependencies),
    getCacheSize: () => cache.getSize(),
    clearCache: () => cache.deleteAllMedia(),
    findFile,
    loadAvatar: mxcUrl => loadFile(createAvatarSource(mxcUrl)),
    findAvatar: mxcUrl => findFile(createAvatarSource(mxcUrl)),

    cancelDownload(source) {
      downloader.cancelDownloads(
        candidate => getSourceId(candidate) === getSourceId(source)
      );
    },

    async exportFile({ source, mimeType, fileName }) {
      const name = `Sheaf-${createRandomHex(EXPORT_SUFFIX_BYTES)}.${getExtension(mimeType, fileName)}`;
      const path: MediaPath = { directory: "exports", name };
      await mediaStore.copyFile(await loadFile(source), path);
      return getFileUri(mediaStore, path);
    },

    async readFile(source, maxBytes) {
      await loadFile(source, maxBytes);
      const path = cache.getPath(source);
      const sizeBytes = await mediaStore.getFileSize(path);
      if (sizeBytes > maxBytes)
        throw new DownloadError("tooLarge", getSourceId(source));
      return sizeBytes === 0
        ? new Uint8Array()
        : mediaStore.readBytes(path, 0, sizeBytes);
    },

    async uploadFile(upload) {
      await loadFile(upload.source);
      return uploadStoredFile(transferDependencies, upload);
    },

    deleteMedia(mxcUrls) {
      downloader.cancelDownloads(source => mxcUrls.includes(source.mxcUrl));
      return cache.deleteMedia(mxcUrls);
    }
  };
}
