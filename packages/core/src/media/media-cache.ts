import { hex } from "@scure/base";
import { createTaskQueue } from "../runtime";
import { deleteDownloadedMedia } from "./media-files";
import { getSourceId } from "./media-sources";
import type {
  MediaPath,
  MediaPlatform,
  MediaSource,
  RemoteSource,
  StoredFile
} from "./types";

export const MAX_CACHE_BYTES = 500 * 1024 * 1024;
/** Eviction frees some headroom, so that a full cache is not listed after every download. */
const EVICTION_TARGET_RATIO = 0.9;
const NAME_HASH_BYTES = 16;

export interface MediaCache {
  /** Where the plaintext of `source` is stored once it is on the device. */
  getPath(source: MediaSource): MediaPath;
  /** Moves a complete file in, unless `signal` has aborted, and evicts the least recently used ones. */
  addFile(
    source: RemoteSource,
    completedPath: MediaPath,
    signal: AbortSignal
  ): Promise<void>;
  /** Deletes every variant of each URL. */
  deleteMedia(mxcUrls: readonly string[]): Promise<void>;
  getSize(): Promise<number>;
  deleteAllMedia(): Promise<void>;
}

function sumSizes(files: readonly StoredFile[]): number {
  return files.reduce((sum, file) => sum + file.sizeBytes, 0);
}

export function createMediaCache(
  {
    mediaStore,
    createSha256
  }: Pick<MediaPlatform, "mediaStore" | "createSha256">,
  maxBytes: number
): MediaCache {
  const enqueueTask = createTaskQueue();
  /** Never less than the real size. Unknown until the directory is first listed. */
  let estimatedBytes = Infinity;

  function hashText(text: string) {
    const hash = createSha256();
    hash.update(new TextEncoder().encode(text));
    return hex.encode(hash.digest().subarray(0, NAME_HASH_BYTES));
  }

  function getPath(source: MediaSource): MediaPath {
    if (source.location === "outbox")
      return { directory: "outbox", name: source.name };
    const name = `${hashText(source.mxcUrl)}-${hashText(getSourceId(source))}.${source.extension}`;
    return { directory: "cache", name };
  }

  async function evictFiles(keptName: string) {
    const files = await mediaStore.listFiles("cache");
    estimatedBytes = sumSizes(files);
    if (estimatedBytes <= maxBytes) return;

    const candidates = files
      .filter(file => file.name !== keptName)
      .sort((first, second) => first.lastUsedTs - second.lastUsedTs);
    for (const { name, sizeBytes } of candidates) {
      if (estimatedBytes <= maxBytes * EVICTION_TARGET_RATIO) return;
      await mediaStore.deleteFile({ directory: "cache", name });
      estimatedBytes -= sizeBytes;
    }
  }

  return {
    getPath,

    addFile: (source, completedPath, signal) =>
      enqueueTask(async () => {
        const path = getPath(source);
        estimatedBytes += await mediaStore.getFileSize(completedPath);
        signal.throwIfAborted();
        await mediaStore.moveFile(completedPath, path);
        if (estimatedBytes > maxBytes) await evictFiles(path.name);
      }),

    deleteMedia: mxcUrls =>
      enqueueTask(async () => {
        const urlHashes = new Set(mxcUrls.map(hashText));
        for (const { name } of await mediaStore.listFiles("cache")) {
          if (urlHashes.has(name.slice(0, name.indexOf("-"))))
            await mediaStore.deleteFile({ directory: "cache", name });
        }
        await mediaStore.deleteDirectory("exports");
      }),

    getSize: async () =>
      sumSizes(await mediaStore.listFiles("cache")) +
      sumSizes(await mediaStore.listFiles("exports")),

    deleteAllMedia: () => enqueueTask(() => deleteDownloadedMedia(mediaStore))
  };
}
