import { decodeLatin1, encodeLatin1 } from "../../runtime";
import { decodeBigEndian, fillWithZeros, type FileView } from "./file-view";

const TYPE_OFFSET = 4;
const HEADER_BYTES = 8;
/** The real size follows the type, in 64 bits. */
const EXTENDED_SIZE = 1;
const EXTENDED_HEADER_BYTES = 16;
/** Android writes the location to `udta`, and iOS to `meta`. */
const METADATA_TYPES = ["udta", "meta"];

interface Box {
  type: string;
  /** Includes the header. */
  range: FileView;
  payload: FileView;
}

async function readBox(parent: FileView, offset: number): Promise<Box> {
  const header = await parent.readBytes(offset, EXTENDED_HEADER_BYTES);
  const sizeField = decodeBigEndian(header.subarray(0, TYPE_OFFSET));
  const isExtended = sizeField === EXTENDED_SIZE;
  const sizeBytes = isExtended
    ? decodeBigEndian(header.subarray(HEADER_BYTES))
    : sizeField;
  // A box without a valid size extends to the end of its parent.
  const range = parent.createSubview(
    offset,
    sizeBytes < HEADER_BYTES ? Infinity : sizeBytes
  );
  return {
    range,
    type: decodeLatin1(header.subarray(TYPE_OFFSET, HEADER_BYTES)),
    payload: range.createSubview(
      isExtended ? EXTENDED_HEADER_BYTES : HEADER_BYTES
    )
  };
}

export async function listBoxes(parent: FileView): Promise<Box[]> {
  const boxes: Box[] = [];
  let offset = 0;
  while (offset + HEADER_BYTES <= parent.sizeBytes) {
    const box = await readBox(parent, offset);
    boxes.push(box);
    offset += box.range.sizeBytes;
  }
  return boxes;
}

/** Turns boxes into padding of the same size, so that the offsets of the samples stay valid. */
async function eraseMetadataBoxes(parent: FileView): Promise<void> {
  for (const { type, range, payload } of await listBoxes(parent)) {
    if (type === "trak") await eraseMetadataBoxes(payload);
    if (METADATA_TYPES.includes(type)) {
      await range.writeBytes(TYPE_OFFSET, encodeLatin1("free"));
      await fillWithZeros(payload);
    }
  }
}

/** For MP4 and QuickTime. A top-level `meta` box stays, because it describes the pixels of a HEIF image. */
export async function eraseMovieLocation(
  topLevelBoxes: readonly Box[]
): Promise<void> {
  for (const { type, payload } of topLevelBoxes) {
    if (type === "moov") await eraseMetadataBoxes(payload);
  }
}
