import type { MediaPath, MediaStore } from "../../media";
import { eraseEmbeddedLocations } from "./embedded-blocks";
import { decodeLatin1, openFileView } from "./file-view";
import { eraseJpegLocation } from "./jpeg";
import { eraseMovieLocation } from "./movie";
import { erasePngLocation } from "./png";

const HEADER_BYTES = 12;
/** TIFF and DNG, WebP, and HEIF and AVIF. */
const PHOTO_HEADER_PATTERN =
  /^(II\*\0|MM\0\*|RIFF.{4}WEBP|.{4}ftyp(hei|hev|mif|msf|avi))/s;

/** Erases the coordinates of a photo or video in place, without re-encoding it. Any other file is unchanged. */
export async function eraseLocationMetadata(
  mediaStore: MediaStore,
  path: MediaPath
): Promise<void> {
  const file = await openFileView(mediaStore, path);
  const header = decodeLatin1(await file.readBytes(0, HEADER_BYTES));
  if (header.startsWith("\xFF\xD8\xFF")) {
    await eraseJpegLocation(file);
    await eraseEmbeddedLocations(file);
  } else if (header.startsWith("\x89PNG")) {
    await erasePngLocation(file);
  } else if (PHOTO_HEADER_PATTERN.test(header)) {
    await eraseEmbeddedLocations(file);
  } else if (header.startsWith("ftyp", 4)) {
    await eraseMovieLocation(file);
  }
}
