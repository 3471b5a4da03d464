import type { MediaDirectory, MediaPath, MediaStore } from "@sheaf/core/media";

export interface MemoryMediaStore extends MediaStore {
  /** File content by local URI. */
  files: Map<string, Buffer>;
  getContent(uri: string): Buffer;
  /** Stores a file as a picker or encoder would, and returns its URI. */
  addTemporaryFile(content: Buffer): string;
}

const getDirectoryUri = (directory: MediaDirectory) => `file:///${directory}/`;
const getUri = ({ directory, name }: MediaPath) =>
  getDirectoryUri(directory) + name;

export function createMemoryMediaStore(): MemoryMediaStore {
  const files = new Map<string, Buffer>();
  const lastAccessByUri = new Map<string, number>();
  let sequenceNumber = 0;

  function getContent(uri: string) {
    const content = files.get(uri);
    if (!content) throw new Error(`No file has the URI ${uri}`);
    return content;
  }

  function setContent(uri: string, content: Buffer) {
    files.set(uri, content);
    lastAccessByUri.set(uri, ++sequenceNumber);
    return uri;
  }

  function listUris(directory: MediaDirectory) {
    return [...files.keys()].filter(uri =>
      uri.startsWith(getDirectoryUri(directory))
    );
  }

  return {
    files,
    getContent,
    addTemporaryFile: content =>
      setContent(`file:///temporary/${++sequenceNumber}`, content),

    async findFile(path) {
      const content = files.get(getUri(path));
      return content ? setContent(getUri(path), content) : null;
    },
    getFileSize: async path => getContent(getUri(path)).length,
    listFiles: async directory =>
      listUris(directory).map(uri => ({
        name: uri.slice(getDirectoryUri(directory).length),
        sizeBytes: getContent(uri).length,
        lastUsedTs: lastAccessByUri.get(uri) ?? 0
      })),

    async readBytes(path, offset, byteCount) {
      const content = getContent(getUri(path));
      if (byteCount <= 0 || offset + byteCount > content.length)
        throw new Error(
          `Cannot read byteCount ${byteCount} at offset ${offset}`
        );
      return new Uint8Array(content.subarray(offset, offset + byteCount));
    },
    async writeBytes(path, offset, bytes) {
      const content = files.get(getUri(path)) ?? Buffer.alloc(0);
      setContent(
        getUri(path),
        Buffer.concat([
          content.subarray(0, offset),
          bytes,
          content.subarray(offset + bytes.length)
        ])
      );
    },
    async copyFile(sourceUri, destination) {
      setContent(getUri(destination), getContent(sourceUri));
    },
    async moveFile(source, destination) {
      if (files.has(getUri(destination)))
        throw new Error(`destination ${destination.name} exists`);
      setContent(getUri(destination), getContent(getUri(source)));
      files.delete(getUri(source));
    },

    async downloadFile({ url, headers, path, signal, onProgress }) {
      const response = await fetch(url, { headers, signal });
      const content = Buffer.from(await response.arrayBuffer());
      if (!response.ok)
        throw new Error(`The download returned status ${response.status}`);
      setContent(getUri(path), content);
      onProgress(content.length, content.length);
    },
    async uploadFile({ url, headers, path, signal, onProgress }) {
      const body = new Uint8Array(getContent(getUri(path)));
      onProgress(body.length / 2, body.length);
      const response = await fetch(url, {
        method: "POST",
        headers,
        body,
        signal
      });
      return { status: response.status, body: await response.text() };
    },

    deleteFile: async path => void files.delete(getUri(path)),
    deleteTemporaryFile: async uri => void files.delete(uri),
    async deleteDirectory(directory) {
      for (const uri of listUris(directory)) files.delete(uri);
    },
    deleteAllFiles: async () => files.clear()
  };
}
