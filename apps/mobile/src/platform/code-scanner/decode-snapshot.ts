import decodeQrCode from "jsqr";
import type { Image } from "react-native-nitro-image";

/** Enough for a dense code, and small enough for a decoder that runs in JavaScript. */
const DECODED_SIZE_PX = 480;

/** The text of the QR code in the central square of `snapshot`, or null. Disposes of `snapshot`. */
export async function decodeSnapshot(snapshot: Image): Promise<string | null> {
  const sideLength = Math.min(snapshot.width, snapshot.height);
  const left = Math.floor((snapshot.width - sideLength) / 2);
  const top = Math.floor((snapshot.height - sideLength) / 2);
  const square = await snapshot.cropAsync(
    left,
    top,
    left + sideLength,
    top + sideLength
  );
  const scaled = await square.resizeAsync(DECODED_SIZE_PX, DECODED_SIZE_PX);
  // An Android bitmap is RGBA in memory, which is the decoder's format.
  const { buffer, width, height } = await scaled.toRawPixelDataAsync();
  const code = decodeQrCode(new Uint8ClampedArray(buffer), width, height);
  for (const image of [snapshot, square, scaled]) image.dispose();
  return code?.data || null;
}
