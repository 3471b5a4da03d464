import { CHUNK_BYTES } from "../../media";
import { decodeLatin1, encodeLatin1 } from "../../runtime";
import { eraseExifLocation, eraseRootDirectory } from "./exif";
import { type FileView } from "./file-view";
import { eraseMovieLocation, listBoxes } from "./movie";

/** Longer than any signature, so that one across a chunk boundary is found. */
const OVERLAP_BYTES = 16;
const MAX_XMP_PROPERTY_BYTES = 64;
/** The end of a property's name, and its value as an attribute or element. */
const XMP_PROPERTY_PATTERN = /^[a-z]+(=["']|>)[^"'<]*/i;

interface BlockFormat {
  signature: string;
  /** From the start of the block. */
  signatureOffset?: number;
  /** Must leave pixels unchanged that contain `signature` by chance. */
  eraseLocation: (block: FileView) => Promise<unknown>;
}

/** The rest of the XMP stays, because HDR and motion photos depend on it. */
async function eraseXmpCoordinate(block: FileView): Promise<void> {
  const text = decodeLatin1(await block.readBytes(0, MAX_XMP_PROPERTY_BYTES));
  const [property] = XMP_PROPERTY_PATTERN.exec(text) ?? [];
  if (property)
    await block.writeBytes(0, encodeLatin1(property.replace(/\d/g, "0")));
}

/** In a CR3 file, the box `CMT4` holds a TIFF structure whose root is the GPS directory. */
function eraseCanonGpsBox(block: FileView): Promise<boolean> {
  return eraseRootDirectory(block.createSubview("CMT4".length));
}

const BLOCK_FORMATS: BlockFormat[] = [
  { signature: "II*\0", eraseLocation: eraseExifLocation },
  { signature: "MM\0*", eraseLocation: eraseExifLocation },
  { signature: "CMT4II*\0", eraseLocation: eraseCanonGpsBox },
  { signature: "CMT4MM\0*", eraseLocation: eraseCanonGpsBox },
  { signature: "Latitude", eraseLocation: eraseXmpCoordinate },
  { signature: "Longitude", eraseLocation: eraseXmpCoordinate },
  {
    signature: "ftyp",
    signatureOffset: 4,
    eraseLocation: async block => eraseMovieLocation(await listBoxes(block))
  }
];

function findSignatureIndexes(chunk: Uint8Array, signature: string): number[] {
  const firstByte = signature.charCodeAt(0);
  const bytes = encodeLatin1(signature);
  const isMatch = (startIndex: number) =>
    bytes.every((byte, index) => chunk[startIndex + index] === byte);
  const indexes: number[] = [];
  let index = chunk.indexOf(firstByte);
  while (index !== -1) {
    if (isMatch(index)) indexes.push(index);
    index = chunk.indexOf(firstByte, index + 1);
  }
  return indexes;
}

/**
 * Searches a whole photo for Exif, XMP and MP4 blocks. Unlike a parser of its container,
 * this also finds the previews and motion videos that each vendor embeds differently.
 */
export async function eraseEmbeddedLocations(file: FileView): Promise<void> {
  for (let offset = 0; offset < file.sizeBytes; offset += CHUNK_BYTES) {
    const chunk = await file.readBytes(offset, CHUNK_BYTES + OVERLAP_BYTES);
    for (const format of BLOCK_FORMATS) {
      for (const index of findSignatureIndexes(chunk, format.signature)) {
        const blockOffset = offset + index - (format.signatureOffset ?? 0);
        if (blockOffset >= 0)
          await format.eraseLocation(file.createSubview(blockOffset));
      }
    }
  }
}
