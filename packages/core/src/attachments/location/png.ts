import crc32 from "crc-32";
import { decodeLatin1, encodeLatin1 } from "../../runtime";
import { decodeBigEndian, type FileView } from "./file-view";

const SIGNATURE_BYTES = 8;
/** The size of a chunk's length, of its type and of its checksum. */
const FIELD_BYTES = 4;
/** Covers a chunk's length, type and keyword. */
const HEADER_BYTES = 32;
/** Exif, XMP, and the hexadecimal copies of either that image editors write. */
const METADATA_PATTERN =
  /^(eXIf|(iTXt|tEXt|zTXt)(XML:com\.adobe\.xmp|Raw profile type))/;
/** By the case of its letters, a private chunk that decoders skip. */
const PADDING_TYPE = "paDd";

/** `chunk` starts after the length field. */
function replaceWithPadding(chunk: FileView): Promise<void> {
  const bytes = new Uint8Array(chunk.sizeBytes);
  const checksumOffset = bytes.length - FIELD_BYTES;
  bytes.set(encodeLatin1(PADDING_TYPE));
  const checksum = crc32.buf(bytes.subarray(0, checksumOffset));
  new DataView(bytes.buffer).setInt32(checksumOffset, checksum);
  return chunk.writeBytes(0, bytes);
}

export async function erasePngLocation(file: FileView): Promise<void> {
  let offset = SIGNATURE_BYTES;
  while (offset < file.sizeBytes) {
    const header = await file.readBytes(offset, HEADER_BYTES);
    const typeAndKeyword = decodeLatin1(header.subarray(FIELD_BYTES));
    if (typeAndKeyword.startsWith("IEND")) return;

    const dataBytes = decodeBigEndian(header.subarray(0, FIELD_BYTES));
    const chunk = file.createSubview(
      offset + FIELD_BYTES,
      dataBytes + 2 * FIELD_BYTES
    );
    if (METADATA_PATTERN.test(typeAndKeyword)) await replaceWithPadding(chunk);
    offset += FIELD_BYTES + chunk.sizeBytes;
  }
}
