import type { Attachment } from "@sheaf/core/media";

export interface Size {
  width: number;
  height: number;
}

const MAX_PHOTO_SIZE: Size = { width: 280, height: 320 };
/** Leaves room for the footer and a download error. */
const MIN_PHOTO_SIZE: Size = { width: 180, height: 120 };
export const STICKER_SIZE: Size = { width: 150, height: 150 };

/** The largest size within `bounds` that has the proportions of `size`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(
    bounds.width / size.width,
    bounds.height / size.height
  );
  return {
    width: Math.round(size.width * scale),
    height: Math.round(size.height * scale)
  };
}

/** Depends on the event alone, so that the timeline does not move when the picture arrives. */
export function getPhotoSize({
  width,
  height
}: Pick<Attachment, "width" | "height">): Size {
  const size = fitSize(
    width && height ? { width, height } : { width: 4, height: 3 },
    MAX_PHOTO_SIZE
  );
  return {
    width: Math.max(size.width, MIN_PHOTO_SIZE.width),
    height: Math.max(size.height, MIN_PHOTO_SIZE.height)
  };
}
