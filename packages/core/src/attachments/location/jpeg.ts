import { decodeLatin1 } from "../../runtime";
import { eraseExifLocation } from "./exif";
import { decodeBigEndian, fillWithZeros, type FileView } from "./file-view";

const MARKER_PREFIX = 0xff;
/** APP1 holds Exif or XMP, and APP13 holds IPTC fields, such as the city. */
const METADATA_MARKERS = [0xe1, 0xed];
const SCAN_MARKER = 0xda;
const SEGMENT_HEADER_BYTES = 4;
const EXIF_SIGNATURE = "Exif\0\0";

/** Keeps only valid Exif. Decoders skip a segment that they do not recognize. */
async function eraseSegmentLocation(payload: FileView): Promise<void> {
  const signature = await payload.readBytes(0, EXIF_SIGNATURE.length);
  const isErased =
    decodeLatin1(signature) === EXIF_SIGNATURE &&
    (await eraseExifLocation(payload.createSubview(EXIF_SIGNATURE.length)));
  if (!isErased) await fillWithZeros(payload);
}

/** Visits the segments that precede the pixels. */
export async function eraseJpegLocation(file: FileView): Promise<void> {
  let offset = 2;
  while (offset + SEGMENT_HEADER_BYTES < file.sizeBytes) {
    const header = await file.readBytes(offset, SEGMENT_HEADER_BYTES);
    const [prefix, marker = SCAN_MARKER] = header;
    if (prefix !== MARKER_PREFIX || marker === SCAN_MARKER) return;

    const payloadOffset = offset + SEGMENT_HEADER_BYTES;
    // The length field counts its own two bytes.
    const payloadBytes = decodeBigEndian(header.subarray(2)) - 2;
    if (METADATA_MARKERS.includes(marker))
      await eraseSegmentLocation(
        file.createSubview(payloadOffset, payloadBytes)
      );
    offset = payloadOffset + payloadBytes;
  }
}
