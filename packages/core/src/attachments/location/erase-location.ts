import type { MediaPath, MediaStore } from "../../media";
import { decodeLatin1 } from "../../runtime";
import { eraseEmbeddedLocations } from "./embedded-blocks";
import { LocationNotErasedError } from "./errors";
import { eraseExifLocation } from "./exif";
import { openFileView, type FileView } from "./file-view";
import { eraseJpegLocation } from "./jpeg";
import { eraseMovieLocation, listBoxes } from "./movie";
import { erasePngLocation } from "./png";

const HEADER_BYTES = 12;

interface FileFormat {
  headerPattern: RegExp;
  eraseSteps: ((file: FileView) => Promise<unknown>)[];
}

async function eraseVideoLocation(file: FileView): Promise<void> {
  const boxes = await listBoxes(file);
  await eraseMovieLocation(boxes);
  // Video editors write XMP to a top-level `uuid` box.
  for (const { type, payload } of boxes) {
    if (type === "uuid") await eraseEmbeddedLocations(payload);
  }
}

/** The first match applies. */
const FILE_FORMATS: FileFormat[] = [
  {
    headerPattern: /^\xFF\xD8\xFF/,
    eraseSteps: [eraseJpegLocation, eraseEmbeddedLocations]
  },
  { headerPattern: /^\x89PNG/, eraseSteps: [erasePngLocation] },
  {
    // TIFF, which includes DNG and most RAW formats, and WebP, HEIF and AVIF.
    headerPattern:
      /^(II\*\0|MM\0\*|RIFF.{4}WEBP|.{4}ftyp(hei|hev|mif|msf|avi))/s,
    eraseSteps: [eraseEmbeddedLocations]
  },
  {
    // GIF, Photoshop and JPEG 2000.
    headerPattern: /^(GIF89a|8BPS\0|\0\0\0\fjP)/,
    eraseSteps: [eraseEmbeddedLocations]
  },
  {
    // The RAW formats CR3, CRW, RAF, MRW and X3F.
    headerPattern: /^(.{4}ftypcrx|II.{4}HEAP|FUJIFILMCCD|\0MRM|FOVb)/s,
    eraseSteps: [eraseEmbeddedLocations]
  },
  {
    // The RAW formats ORF and RW2, which are TIFF with another signature.
    headerPattern: /^(IIR[OS].\0|MMOR\0|IIU\0)/s,
    eraseSteps: [eraseExifLocation, eraseEmbeddedLocations]
  },
  {
    // MP4 and QuickTime, whose older files have no `ftyp` box.
    headerPattern: /^.{4}(ftyp|moov|mdat|wide|free|skip)/s,
    eraseSteps: [eraseVideoLocation]
  }
];

/** JPEG XL, which can compress its metadata, and BigTIFF, which has 64-bit offsets. */
const UNSUPPORTED_HEADER_PATTERN = /^(\0\0\0\fJXL|II\+\0|MM\0\+)/;

/**
 * Erases the coordinates of a photo or video in place, without re-encoding it. Any
 * other file is unchanged. Rejects with `LocationNotErasedError`.
 */
export async function eraseLocationMetadata(
  mediaStore: MediaStore,
  path: MediaPath
): Promise<void> {
  const file = await openFileView(mediaStore, path);
  const header = decodeLatin1(await file.readBytes(0, HEADER_BYTES));
  if (UNSUPPORTED_HEADER_PATTERN.test(header))
    throw new LocationNotErasedError(
      `The format with header ${JSON.stringify(header)} is not supported`
    );

  const format = FILE_FORMATS.find(({ headerPattern }) =>
    headerPattern.test(header)
  );
  for (const eraseLocation of format?.eraseSteps ?? [])
    await eraseLocation(file);
}
