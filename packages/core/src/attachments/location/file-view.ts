import { CHUNK_BYTES, type MediaPath, type MediaStore } from "../../media";
import { LocationNotErasedError } from "./errors";

/** Enough for a PNG of 150 MB in chunks of 8 KB. */
const MAX_ACCESS_COUNT = 20_000;
/** Offsets in the metadata can point at the same bytes any number of times. */
const MAX_EXTRA_ACCESS_BYTES = 16 * 1024 * 1024;

/** A byte range of a stored file. Offsets count from the start of the range. */
export interface FileView {
  sizeBytes: number;
  /** Returns fewer than `byteCount` bytes at the end of the range. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  writeBytes(offset: number, bytes: Uint8Array): Promise<void>;
  /** The result is clamped to this range. */
  createSubview(offset: number, byteCount?: number): FileView;
}

/** An access rejects with `LocationNotErasedError` once the work exceeds what any real file needs. */
export async function openFileView(
  mediaStore: MediaStore,
  path: MediaPath
): Promise<FileView> {
  const fileSizeBytes = await mediaStore.getFileSize(path);
  let accessCount = 0;
  let accessedBytes = 0;

  function countAccess(byteCount: number) {
    accessCount += 1;
    accessedBytes += byteCount;
    if (
      accessCount > MAX_ACCESS_COUNT ||
      accessedBytes > 2 * fileSizeBytes + MAX_EXTRA_ACCESS_BYTES
    )
      throw new LocationNotErasedError(
        `The metadata exceeds the limit at accessCount ${accessCount} and accessedBytes ${accessedBytes}`
      );
  }

  function createView(startOffset: number, sizeBytes: number): FileView {
    const clampCount = (offset: number, byteCount: number) =>
      Math.max(0, Math.min(byteCount, sizeBytes - offset));
    return {
      sizeBytes,
      async readBytes(offset, byteCount) {
        const readableCount = clampCount(offset, byteCount);
        countAccess(readableCount);
        return readableCount === 0
          ? new Uint8Array()
          : mediaStore.readBytes(path, startOffset + offset, readableCount);
      },
      async writeBytes(offset, bytes) {
        countAccess(bytes.length);
        await mediaStore.writeBytes(path, startOffset + offset, bytes);
      },
      createSubview: (offset, byteCount = Infinity) =>
        createView(startOffset + offset, clampCount(offset, byteCount))
    };
  }
  return createView(0, fileSizeBytes);
}

export async function fillWithZeros(view: FileView): Promise<void> {
  for (let offset = 0; offset < view.sizeBytes; offset += CHUNK_BYTES) {
    const byteCount = Math.min(CHUNK_BYTES, view.sizeBytes - offset);
    await view.writeBytes(offset, new Uint8Array(byteCount));
  }
}

export function decodeBigEndian(bytes: Uint8Array): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}
