// IndexedDB sorts numbers before strings and strings before arrays.
const NUMBER_TAG = "1";
const STRING_TAG = "2";
const ARRAY_TAG = "3";

// These sort around the characters that are stored literally, "#" to "}".
const TERMINATOR = "!";
const LOW_ESCAPE = '"';
const HIGH_ESCAPE = "~";
const ESCAPED_CODE_UNITS = /[^#-}]/g;

const SIGN_BIT = 1n << 63n;
const ALL_BITS = (1n << 64n) - 1n;

function escapeCodeUnit(codeUnit: string): string {
  const escape = codeUnit < "#" ? LOW_ESCAPE : HIGH_ESCAPE;
  return escape + codeUnit.charCodeAt(0).toString(16).padStart(4, "0");
}

/** IEEE 754 bits sort numerically once negatives are inverted and the others have their sign bit set. */
function encodeNumber(value: number): string {
  const view = new DataView(new ArrayBuffer(8));
  view.setFloat64(0, value);
  const bits = view.getBigUint64(0);
  const orderedBits = value < 0 ? bits ^ ALL_BITS : bits | SIGN_BIT;
  return orderedBits.toString(16).padStart(16, "0");
}

/**
 * Encodes `key` as ASCII text whose byte order is IndexedDB's key order.
 * Returns null unless `key` is a string, a number or an array of keys.
 */
export function encodeOptionalKey(key: unknown): string | null {
  if (typeof key === "string") {
    return (
      STRING_TAG + key.replace(ESCAPED_CODE_UNITS, escapeCodeUnit) + TERMINATOR
    );
  }
  if (typeof key === "number") {
    return Number.isNaN(key) ? null : NUMBER_TAG + encodeNumber(key);
  }
  if (!Array.isArray(key)) return null;
  const elements = key.map(encodeOptionalKey);
  return elements.includes(null)
    ? null
    : ARRAY_TAG + elements.join("") + TERMINATOR;
}

export function encodeKey(key: unknown): string {
  const encodedKey = encodeOptionalKey(key);
  if (encodedKey === null) {
    throw new TypeError("key must be a string, a number or an array of keys");
  }
  return encodedKey;
}
