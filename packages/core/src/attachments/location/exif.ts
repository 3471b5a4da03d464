import { createDataView } from "../../runtime";
import { fillWithZeros, type FileView } from "./file-view";

const GPS_DIRECTORY_TAG = 0x8825;
const LITTLE_ENDIAN_MARK = 0x4949;
const HEADER_BYTES = 8;
const ENTRY_COUNT_BYTES = 2;
const ENTRY_BYTES = 12;
/** A longer value is stored elsewhere, and its entry holds the offset. */
const INLINE_VALUE_BYTES = 4;
/** The size of one component, by TIFF field type. */
const COMPONENT_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];

interface DirectoryEntry {
  tag: number;
  valueBytes: number;
  valueOffset: number;
}

async function readDataView(tiff: FileView, offset: number, byteCount: number) {
  return createDataView(await tiff.readBytes(offset, byteCount));
}

async function readDirectory(
  tiff: FileView,
  offset: number,
  isLittleEndian: boolean
): Promise<DirectoryEntry[]> {
  const countField = await readDataView(tiff, offset, ENTRY_COUNT_BYTES);
  const entryCount = countField.getUint16(0, isLittleEndian);
  const entries = await readDataView(
    tiff,
    offset + ENTRY_COUNT_BYTES,
    entryCount * ENTRY_BYTES
  );
  return Array.from({ length: entryCount }, (_, index) => {
    const entryOffset = index * ENTRY_BYTES;
    const fieldType = entries.getUint16(entryOffset + 2, isLittleEndian);
    const componentCount = entries.getUint32(entryOffset + 4, isLittleEndian);
    return {
      tag: entries.getUint16(entryOffset, isLittleEndian),
      valueBytes: componentCount * (COMPONENT_BYTES[fieldType] ?? 0),
      valueOffset: entries.getUint32(entryOffset + 8, isLittleEndian)
    };
  });
}

function isGpsPointer({ tag, valueBytes }: DirectoryEntry): boolean {
  return tag === GPS_DIRECTORY_TAG && valueBytes === INLINE_VALUE_BYTES;
}

async function readHeader(tiff: FileView) {
  const header = await readDataView(tiff, 0, HEADER_BYTES);
  const isLittleEndian = header.getUint16(0) === LITTLE_ENDIAN_MARK;
  return { isLittleEndian, rootOffset: header.getUint32(4, isLittleEndian) };
}

async function eraseDirectory(
  tiff: FileView,
  offset: number,
  isLittleEndian: boolean
): Promise<void> {
  const entries = await readDirectory(tiff, offset, isLittleEndian);
  for (const { valueOffset, valueBytes } of entries) {
    if (valueBytes > INLINE_VALUE_BYTES)
      await fillWithZeros(tiff.createSubview(valueOffset, valueBytes));
  }
  const directoryBytes = ENTRY_COUNT_BYTES + entries.length * ENTRY_BYTES;
  await fillWithZeros(tiff.createSubview(offset, directoryBytes));
}

/** Returns false if `erase` reads beyond the end of the data. */
async function tryErase(erase: () => Promise<void>): Promise<boolean> {
  try {
    await erase();
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

/**
 * Empties the GPS directory of the TIFF structure at the start of `tiff`, and keeps
 * the other fields, such as the orientation. Returns false if an offset is invalid.
 */
export function eraseExifLocation(tiff: FileView): Promise<boolean> {
  return tryErase(async () => {
    const { rootOffset, isLittleEndian } = await readHeader(tiff);
    const rootEntries = await readDirectory(tiff, rootOffset, isLittleEndian);
    const gpsOffset = rootEntries.find(isGpsPointer)?.valueOffset;
    if (gpsOffset) await eraseDirectory(tiff, gpsOffset, isLittleEndian);
  });
}

/** Returns false if an offset is invalid. */
export function eraseRootDirectory(tiff: FileView): Promise<boolean> {
  return tryErase(async () => {
    const { rootOffset, isLittleEndian } = await readHeader(tiff);
    await eraseDirectory(tiff, rootOffset, isLittleEndian);
  });
}
