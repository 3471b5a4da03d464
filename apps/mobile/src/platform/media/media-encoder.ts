import type { ImageEncoding, MediaEncoder } from "@sheaf/core/media";
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef
} from "expo-image-manipulator";
import { getThumbnailAsync } from "expo-video-thumbnails";

const JPEG_QUALITY = 0.82;

const SAVE_FORMATS: Record<ImageEncoding["mimeType"], SaveFormat> = {
  "image/jpeg": SaveFormat.JPEG,
  "image/png": SaveFormat.PNG
};

async function renderScaledImage(
  context: ImageManipulatorContext,
  maxEdgePixels: number
): Promise<ImageRef> {
  const image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) <= maxEdgePixels) return image;
  image.release();
  return context
    .resize(
      width > height ? { width: maxEdgePixels } : { height: maxEdgePixels }
    )
    .renderAsync();
}

export const mediaEncoder: MediaEncoder = {
  async encodeImage(uri, { mimeType, maxEdgePixels }) {
    // The bitmaps are too large to wait for garbage collection.
    const context = ImageManipulator.manipulate(uri);
    const image = await renderScaledImage(context, maxEdgePixels).finally(() =>
      context.release()
    );
    return image
      .saveAsync({ format: SAVE_FORMATS[mimeType], compress: JPEG_QUALITY })
      .finally(() => image.release());
  },

  extractVideoFrame: uri => getThumbnailAsync(uri)
};
