import type { MediaEncoder } from "@sheaf/core/media";
import type { MemoryMediaStore } from "./memory-media-store";

/** Every input counts as having this size. */
const SOURCE_WIDTH = 4000;
const SOURCE_HEIGHT = 3000;

/** Decodes nothing. An output is its input behind a prefix that names the width, such as `800px:`. */
export function createFakeMediaEncoder(
  mediaStore: MemoryMediaStore
): MediaEncoder {
  async function writeImage(sourceUri: string, width: number) {
    const content = Buffer.concat([
      Buffer.from(`${width}px:`),
      mediaStore.getContent(sourceUri)
    ]);
    return {
      uri: mediaStore.addTemporaryFile(content),
      width,
      height: (width * SOURCE_HEIGHT) / SOURCE_WIDTH
    };
  }

  return {
    encodeImage: (uri, { maxEdgePixels }) =>
      writeImage(uri, Math.min(maxEdgePixels, SOURCE_WIDTH)),
    extractVideoFrame: uri => writeImage(uri, SOURCE_WIDTH)
  };
}
