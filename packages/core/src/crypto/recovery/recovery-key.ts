import { base58 } from "@scure/base";
import type { Bytes } from "../../runtime";

export const STORAGE_KEY_BYTES = 32;
/** Applies to a recovery key with its separators, and to a passphrase. */
export const MAX_RECOVERY_INPUT_LENGTH = 4096;

const PREFIX = [0x8b, 0x01];
const RECOVERY_KEY_PATTERN = /^[1-9A-HJ-NP-Za-km-z]{48}$/;
/** Whitespace, hyphens, and the invisible characters that copying from a document can add. */
const SEPARATOR_PATTERN = /[\s\u00ad\u200b-\u200f\u2060-]/g;

function computeParity(bytes: Iterable<number>): number {
  return [...bytes].reduce((parity, byte) => parity ^ byte, 0);
}

/** Returns 48 characters in groups of four. */
export function encodeRecoveryKey(storageKey: Uint8Array): string {
  const bytes = [...PREFIX, ...storageKey];
  const characters = base58.encode(
    Uint8Array.from([...bytes, computeParity(bytes)])
  );
  return characters.replace(/.{4}(?!$)/g, "$& ");
}

/** The secret storage key, or null if `input` is not a well-formed recovery key. */
export function decodeRecoveryKey(input: string): Bytes | null {
  if (input.length > MAX_RECOVERY_INPUT_LENGTH) return null;
  const characters = input.replace(SEPARATOR_PATTERN, "");
  if (!RECOVERY_KEY_PATTERN.test(characters)) return null;
  const bytes = base58.decode(characters);
  const storageKey = bytes.slice(PREFIX.length, -1);
  const isValid =
    PREFIX.every((byte, index) => bytes[index] === byte) &&
    storageKey.length === STORAGE_KEY_BYTES &&
    computeParity(bytes) === 0;
  return isValid ? storageKey : null;
}

/** Groups a complete recovery key in fours. Other input may be a passphrase and is left unchanged. */
export function formatRecoveryInput(input: string): string {
  const storageKey = decodeRecoveryKey(input);
  return storageKey ? encodeRecoveryKey(storageKey) : input;
}
