import { base64nopad } from "@scure/base";

export type Bytes = Uint8Array<ArrayBuffer>;

/** Accepts either alphabet, with or without padding, because Matrix clients differ in both. */
export function decodeBase64(text: string): Bytes {
  const standardText = text
    .replace(/=/g, "")
    .replace(/-/g, "+")
    .replace(/_/g, "/");
  return new Uint8Array(base64nopad.decode(standardText));
}

/** One character per byte, so that string methods can search binary data. */
export function decodeLatin1(bytes: Uint8Array): string {
  return Array.from(bytes, byte => String.fromCharCode(byte)).join("");
}

export function encodeLatin1(text: string): Bytes {
  return Uint8Array.from(text, character => character.charCodeAt(0));
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
