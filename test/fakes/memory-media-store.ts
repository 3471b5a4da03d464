import type { MediaStore } from "@sheaf/core/media";

export interface MemoryMediaStore extends MediaStore {
  /** File content by local URI. */
  files: Map<string, Buffer>;
}

const getFileUri = (fileName: string) => `file:///media/${fileName}`;

export function createMemoryMediaStore(): MemoryMediaStore {
  const files = new Map<string, Buffer>();
  return {
    files,
    findFile: async fileName =>
      files.has(getFileUri(fileName)) ? getFileUri(fileName) : null,
    async downloadFile({ url, headers, fileName }) {
      const response = await fetch(url, { headers });
      const content = Buffer.from(await response.arrayBuffer());
      if (response.status !== 200) {
        throw new Error(
          `Download of ${fileName} returned status ${response.status}`
        );
      }
      files.set(getFileUri(fileName), content);
      return getFileUri(fileName);
    },
    deleteAllFiles: async () => files.clear()
  };
}
