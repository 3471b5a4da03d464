import type {
  EncodedImage,
  ImageEncoding,
  MediaEncoder
} from "@sheaf/core/media";
import { fetchBlob } from "./media-store";

async function encodeBitmap(
  source: ImageBitmapSource,
  { mimeType, maxEdgePixels }: ImageEncoding
): Promise<EncodedImage> {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(
    1,
    maxEdgePixels / Math.max(bitmap.width, bitmap.height)
  );
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext("2d")?.drawImage(bitmap, 0, 0, width, height);
  return {
    uri: URL.createObjectURL(await canvas.convertToBlob({ type: mimeType })),
    width,
    height
  };
}

function loadFirstFrame(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement("video");
    video.requestVideoFrameCallback(() => resolve(video));
    video.onerror = () =>
      reject(new Error(`Cannot decode the video: ${video.error?.message}`));
    video.preload = "auto";
    video.src = uri;
  });
}

export const mediaEncoder: MediaEncoder = {
  encodeImage: async (uri, encoding) =>
    encodeBitmap(await fetchBlob(uri), encoding),
  extractVideoFrame: async uri =>
    encodeBitmap(await loadFirstFrame(uri), {
      mimeType: "image/jpeg",
      maxEdgePixels: Infinity
    })
};
