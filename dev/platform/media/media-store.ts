import type { MediaDirectory, MediaPath, MediaStore } from "@sheaf/core/media";
import axios from "axios";

const DIRECTORIES: MediaDirectory[] = [
  "cache",
  "outbox",
  "transfers",
  "exports"
];

const getCacheName = (directory: MediaDirectory) => `media-${directory}`;

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function findBlob({
  directory,
  name
}: MediaPath): Promise<Blob | undefined> {
  const response = await caches.match(`/${name}`, {
    cacheName: getCacheName(directory)
  });
  return response?.blob();
}

async function readBlob(path: MediaPath): Promise<Blob> {
  const blob = await findBlob(path);
  if (!blob) throw new Error(`The file ${path.name} does not exist.`);
  return blob;
}

async function writeBlob(
  { directory, name }: MediaPath,
  blob: Blob
): Promise<void> {
  const cache = await caches.open(getCacheName(directory));
  await cache.put(`/${name}`, new Response(blob));
}

/** Unlike `caches.open`, does not create the cache. */
async function findCache(
  directory: MediaDirectory
): Promise<Cache | undefined> {
  const cacheName = getCacheName(directory);
  return (await caches.has(cacheName)) ? caches.open(cacheName) : undefined;
}

async function listNames(directory: MediaDirectory): Promise<string[]> {
  const requests = (await (await findCache(directory))?.keys()) ?? [];
  return requests.map(request => new URL(request.url).pathname.slice(1));
}

/** Keeps files in the Cache API and exposes them as `blob:` URLs. File names are unique across directories. */
export function createMediaStore(): MediaStore {
  const usedFiles = new Map<
    string,
    { objectUrl: string; lastUsedTs: number }
  >();

  async function deleteFile({ directory, name }: MediaPath) {
    URL.revokeObjectURL(usedFiles.get(name)?.objectUrl ?? "");
    usedFiles.delete(name);
    await (await findCache(directory))?.delete(`/${name}`);
  }

  async function deleteDirectory(directory: MediaDirectory) {
    for (const name of await listNames(directory))
      await deleteFile({ directory, name });
    await caches.delete(getCacheName(directory));
  }

  return {
    deleteFile,
    deleteDirectory,

    async findFile(path) {
      const blob = await findBlob(path);
      if (!blob) return null;
      const objectUrl =
        usedFiles.get(path.name)?.objectUrl ?? URL.createObjectURL(blob);
      usedFiles.set(path.name, { objectUrl, lastUsedTs: Date.now() });
      return objectUrl;
    },
    getFileSize: async path => (await readBlob(path)).size,
    async listFiles(directory) {
      const names = await listNames(directory);
      return Promise.all(
        names.map(async name => ({
          name,
          sizeBytes: (await findBlob({ directory, name }))?.size ?? 0,
          lastUsedTs: usedFiles.get(name)?.lastUsedTs ?? 0
        }))
      );
    },

    async readBytes(path, offset, byteCount) {
      const blob = await readBlob(path);
      return new Uint8Array(
        await blob.slice(offset, offset + byteCount).arrayBuffer()
      );
    },
    async writeBytes(path, offset, bytes) {
      const blob = (await findBlob(path)) ?? new Blob();
      await writeBlob(
        path,
        new Blob([
          blob.slice(0, offset),
          bytes.slice(),
          blob.slice(offset + bytes.length)
        ])
      );
    },
    copyFile: async (sourceUri, destination) =>
      writeBlob(destination, await fetchBlob(sourceUri)),
    async moveFile(source, destination) {
      await writeBlob(destination, await readBlob(source));
      await deleteFile(source);
    },

    // Browsers drop the Authorization header on a cross-origin redirect.
    async downloadFile({ url, headers, path, signal, onProgress }) {
      const response = await axios.get<Blob>(url, {
        adapter: "fetch",
        fetchOptions: { cache: "no-store" },
        headers,
        signal,
        responseType: "blob",
        onDownloadProgress: event => onProgress(event.loaded, event.total ?? 0)
      });
      await writeBlob(path, response.data);
    },
    async uploadFile({ url, headers, path, signal, onProgress }) {
      const { status, data } = await axios.post<string>(
        url,
        await readBlob(path),
        {
          headers,
          signal,
          responseType: "text",
          validateStatus: null,
          onUploadProgress: event => onProgress(event.loaded, event.total ?? 0)
        }
      );
      return { status, body: data };
    },

    deleteTemporaryFile: async uri => URL.revokeObjectURL(uri),
    async deleteAllFiles() {
      for (const directory of DIRECTORIES) await deleteDirectory(directory);
    }
  };
}
