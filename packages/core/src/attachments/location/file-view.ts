import { CHUNK_BYTES, type MediaPath, type MediaStore } from "../../media";

/** A byte range of a stored file. Offsets count from the start of the range. */
export interface FileView {
  sizeBytes: number;
  /** Returns fewer than `byteCount` bytes at the end of the range. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  writeBytes(offset: number, bytes: Uint8Array): Promise<void>;
  /** The result is clamped to this range. */
  createSubview(offset: number, byteCount?: number): FileView;
}

export async function openFileView(
  mediaStore: MediaStore,
  path: MediaPath
): Promise<FileView> {
  function createView(startOffset: number, sizeBytes: number): FileView {
    const clampCount = (offset: number, byteCount: number) =>
      Math.max(0, Math.min(byteCount, sizeBytes - offset));
    return {
      sizeBytes,
      async readBytes(offset, byteCount) {
        const readableCount = clampCount(offset, byteCount);
        return readableCount === 0
          ? new Uint8Array()
          : mediaStore.readBytes(path, startOffset + offset, readableCount);
      },
      writeBytes: (offset, bytes) =>
        mediaStore.writeBytes(path, startOffset + offset, bytes),
      createSubview: (offset, byteCount = Infinity) =>
        createView(startOffset + offset, clampCount(offset, byteCount))
    };
  }
  return createView(0, await mediaStore.getFileSize(path));
}

export async function fillWithZeros(view: FileView): Promise<void> {
  for (let offset = 0; offset < view.sizeBytes; offset += CHUNK_BYTES) {
    const byteCount = Math.min(CHUNK_BYTES, view.sizeBytes - offset);
    await view.writeBytes(offset, new Uint8Array(byteCount));
  }
}

export function decodeLatin1(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

export function encodeLatin1(text: string): Uint8Array {
  return new Uint8Array([...text].map(character => character.charCodeAt(0)));
}

export function decodeBigEndian(bytes: Uint8Array): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}
