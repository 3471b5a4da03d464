import { CHUNK_BYTES, type MediaPath, type MediaStore } from "../media";
import { eraseExifLocation } from "./exif-location";

const JPEG_SIGNATURE = "\xFF\xD8\xFF";
const JPEG_MARKER_PREFIX = 0xff;
/** Holds Exif or XMP. */
const JPEG_APP1_MARKER = 0xe1;
const JPEG_SCAN_MARKER = 0xda;
const JPEG_SEGMENT_HEADER_BYTES = 4;
const EXIF_SIGNATURE = "Exif\0\0";

const BOX_HEADER_BYTES = 8;
/** The real size follows the header, in 64 bits. */
const EXTENDED_BOX_SIZE = 1;
const CONTAINER_BOX_TYPES = ["moov", "trak"];
/** Android writes the location to `udta`, and iOS to `meta`. */
const METADATA_BOX_TYPES = ["udta", "meta"];

interface OpenFile {
  sizeBytes: number;
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  writeBytes(offset: number, bytes: Uint8Array): Promise<void>;
}

const decodeLatin1 = (bytes: Uint8Array) => String.fromCharCode(...bytes);

const decodeBigEndian = (bytes: Uint8Array) =>
  bytes.reduce((value, byte) => value * 256 + byte, 0);

function eraseApp1Location(payload: Uint8Array): void {
  const isExif =
    decodeLatin1(payload.subarray(0, EXIF_SIGNATURE.length)) === EXIF_SIGNATURE;
  if (isExif) eraseExifLocation(payload.subarray(EXIF_SIGNATURE.length));
  // XMP can repeat the coordinates, and decoders skip a segment that they do not recognize.
  else payload.fill(0);
}

async function eraseJpegLocation(file: OpenFile): Promise<void> {
  let offset = 2;
  while (offset + JPEG_SEGMENT_HEADER_BYTES < file.sizeBytes) {
    const header = await file.readBytes(offset, JPEG_SEGMENT_HEADER_BYTES);
    const [prefix, marker] = header;
    if (prefix !== JPEG_MARKER_PREFIX || marker === JPEG_SCAN_MARKER) return;

    const payloadOffset = offset + JPEG_SEGMENT_HEADER_BYTES;
    // The length field counts its own two bytes.
    const payloadBytes = decodeBigEndian(header.subarray(2)) - 2;
    if (marker === JPEG_APP1_MARKER && payloadBytes > 0) {
      const payload = await file.readBytes(payloadOffset, payloadBytes);
      eraseApp1Location(payload);
      await file.writeBytes(payloadOffset, payload);
    }
    offset = payloadOffset + payloadBytes;
  }
}

/** Turns a box into padding of the same size, so that the offsets of the video's samples stay valid. */
async function eraseBox(
  file: OpenFile,
  startOffset: number,
  endOffset: number
): Promise<void> {
  await file.writeBytes(startOffset + 4, new TextEncoder().encode("free"));
  for (
    let offset = startOffset + BOX_HEADER_BYTES;
    offset < endOffset;
    offset += CHUNK_BYTES
  ) {
    await file.writeBytes(
      offset,
      new Uint8Array(Math.min(CHUNK_BYTES, endOffset - offset))
    );
  }
}

/** Visits the MP4 or QuickTime boxes between the two offsets. */
async function eraseMovieLocation(
  file: OpenFile,
  startOffset: number,
  endOffset: number
): Promise<void> {
  // A `meta` box at the top level describes the pixels of a HEIF image.
  const isTopLevel = startOffset === 0;
  let offset = startOffset;
  while (offset + BOX_HEADER_BYTES <= endOffset) {
    const header = await file.readBytes(offset, 2 * BOX_HEADER_BYTES);
    const type = decodeLatin1(header.subarray(4, BOX_HEADER_BYTES));
    const sizeField = decodeBigEndian(header.subarray(0, 4));
    const boxBytes =
      sizeField === EXTENDED_BOX_SIZE
        ? decodeBigEndian(header.subarray(BOX_HEADER_BYTES))
        : sizeField;
    const boxEndOffset =
      boxBytes < BOX_HEADER_BYTES
        ? endOffset
        : Math.min(offset + boxBytes, endOffset);

    if (CONTAINER_BOX_TYPES.includes(type))
      await eraseMovieLocation(file, offset + BOX_HEADER_BYTES, boxEndOffset);
    if (!isTopLevel && METADATA_BOX_TYPES.includes(type))
      await eraseBox(file, offset, boxEndOffset);
    offset = boxEndOffset;
  }
}

/** Erases the coordinates of a JPEG, MP4 or QuickTime file in place, without re-encoding it. */
export async function eraseLocationMetadata(
  mediaStore: MediaStore,
  path: MediaPath
): Promise<void> {
  const sizeBytes = await mediaStore.getFileSize(path);
  if (sizeBytes < BOX_HEADER_BYTES) return;

  const file: OpenFile = {
    sizeBytes,
    readBytes: (offset, byteCount) =>
      mediaStore.readBytes(
        path,
        offset,
        Math.min(byteCount, sizeBytes - offset)
      ),
    writeBytes: (offset, bytes) => mediaStore.writeBytes(path, offset, bytes)
  };
  const signature = decodeLatin1(await file.readBytes(0, BOX_HEADER_BYTES));
  if (signature.startsWith(JPEG_SIGNATURE)) await eraseJpegLocation(file);
  if (signature.endsWith("ftyp")) await eraseMovieLocation(file, 0, sizeBytes);
}
