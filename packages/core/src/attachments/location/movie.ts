import {
  decodeBigEndian,
  decodeLatin1,
  encodeLatin1,
  fillWithZeros,
  type FileView
} from "./file-view";

const TYPE_OFFSET = 4;
const HEADER_BYTES = 8;
/** The real size follows the type, in 64 bits. */
const EXTENDED_SIZE = 1;
const EXTENDED_HEADER_BYTES = 16;
const CONTAINER_TYPES = ["moov", "trak"];
/** Android writes the location to `udta`, and iOS to `meta`. */
const METADATA_TYPES = ["udta", "meta"];

async function readBox(parent: FileView, offset: number) {
  const header = await parent.readBytes(offset, EXTENDED_HEADER_BYTES);
  const sizeField = decodeBigEndian(header.subarray(0, TYPE_OFFSET));
  const isExtended = sizeField === EXTENDED_SIZE;
  const sizeBytes = isExtended
    ? decodeBigEndian(header.subarray(HEADER_BYTES))
    : sizeField;
  // A box without a valid size extends to the end of its parent.
  const box = parent.createSubview(
    offset,
    sizeBytes < HEADER_BYTES ? Infinity : sizeBytes
  );
  return {
    box,
    type: decodeLatin1(header.subarray(TYPE_OFFSET, HEADER_BYTES)),
    payload: box.createSubview(
      isExtended ? EXTENDED_HEADER_BYTES : HEADER_BYTES
    )
  };
}

/** Turns boxes into padding of the same size, so that the offsets of the samples stay valid. */
async function eraseBoxes(parent: FileView, erasedTypes: readonly string[]) {
  let offset = 0;
  while (offset + HEADER_BYTES <= parent.sizeBytes) {
    const { box, type, payload } = await readBox(parent, offset);
    if (CONTAINER_TYPES.includes(type))
      await eraseBoxes(payload, METADATA_TYPES);
    if (erasedTypes.includes(type)) {
      await box.writeBytes(TYPE_OFFSET, encodeLatin1("free"));
      await fillWithZeros(payload);
    }
    offset += box.sizeBytes;
  }
}

/** For MP4 and QuickTime. A top-level `meta` box stays, because it describes the pixels of a HEIF image. */
export function eraseMovieLocation(file: FileView): Promise<void> {
  return eraseBoxes(file, []);
}
