const GPS_DIRECTORY_TAG = 0x8825;
const LITTLE_ENDIAN_MARK = 0x4949;
const ENTRY_BYTES = 12;
/** A longer value is stored elsewhere, and its entry holds the offset. */
const INLINE_VALUE_BYTES = 4;
/** The size of one component, by TIFF field type. */
const COMPONENT_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8];

interface DirectoryEntry {
  tag: number;
  valueBytes: number;
  valueOffset: number;
}

function readDirectory(
  view: DataView,
  offset: number,
  isLittleEndian: boolean
): DirectoryEntry[] {
  const entryCount = view.getUint16(offset, isLittleEndian);
  return Array.from({ length: entryCount }, (_, index) => {
    const entryOffset = offset + 2 + index * ENTRY_BYTES;
    const fieldType = view.getUint16(entryOffset + 2, isLittleEndian);
    const componentCount = view.getUint32(entryOffset + 4, isLittleEndian);
    return {
      tag: view.getUint16(entryOffset, isLittleEndian),
      valueBytes: componentCount * (COMPONENT_BYTES[fieldType] ?? 0),
      valueOffset: view.getUint32(entryOffset + 8, isLittleEndian)
    };
  });
}

function eraseGpsDirectory(tiff: Uint8Array): void {
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.byteLength);
  const isLittleEndian = view.getUint16(0) === LITTLE_ENDIAN_MARK;
  const gpsOffset = readDirectory(
    view,
    view.getUint32(4, isLittleEndian),
    isLittleEndian
  ).find(entry => entry.tag === GPS_DIRECTORY_TAG)?.valueOffset;
  if (!gpsOffset) return;

  const entries = readDirectory(view, gpsOffset, isLittleEndian);
  for (const { valueOffset, valueBytes } of entries) {
    if (valueBytes > INLINE_VALUE_BYTES)
      tiff.fill(0, valueOffset, valueOffset + valueBytes);
  }
  tiff.fill(0, gpsOffset, gpsOffset + 2 + entries.length * ENTRY_BYTES);
}

/**
 * Empties the GPS directory of an Exif block in place, and keeps the other
 * fields, such as the orientation. A block with invalid offsets is erased whole.
 */
export function eraseExifLocation(tiff: Uint8Array): void {
  try {
    eraseGpsDirectory(tiff);
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    tiff.fill(0);
  }
}
