import { decodeLatin1 } from "../../runtime";
import { AudioFormatError } from "./opus-stream";

export function hasSignature(
  bytes: Uint8Array,
  signature: string,
  offset = 0
): boolean {
  return (
    decodeLatin1(bytes.subarray(offset, offset + signature.length)) ===
    signature
  );
}

/** Like `subarray`, but throws if the range does not lie within `bytes`. */
export function readRange(
  bytes: Uint8Array,
  offset: number,
  byteCount: number
): Uint8Array {
  if (byteCount < 0 || offset + byteCount > bytes.length) {
    throw new AudioFormatError(
      `byteCount ${byteCount} at offset ${offset} exceeds the length ${bytes.length}`
    );
  }
  return bytes.subarray(offset, offset + byteCount);
}

export function concatenateBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(
    parts.reduce((sum, part) => sum + part.length, 0)
  );
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
