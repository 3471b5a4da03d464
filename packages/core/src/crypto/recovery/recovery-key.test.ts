import fc from "fast-check";
import {
  decodeRecoveryKey,
  encodeRecoveryKey,
  formatRecoveryInput
} from "./recovery-key";

const ZERO_KEY = new Uint8Array(32);
const RECOVERY_KEY =
  "EsSz ygLv VP1b xF1C v7kE eBQx MxDP buG5 w25T L3b6 hfyG Kkrd";
const storageKeys = fc.uint8Array({ minLength: 32, maxLength: 32 });

test("encodes a key as twelve groups of four characters", () => {
  expect(encodeRecoveryKey(ZERO_KEY)).toBe(RECOVERY_KEY);
});

test("decodes every key that it encodes", () => {
  fc.assert(
    fc.property(storageKeys, key => {
      expect(decodeRecoveryKey(encodeRecoveryKey(key))).toEqual(key);
    }),
    { seed: 1 }
  );
});

test.each([
  ["no separators", ""],
  ["line breaks", "\r\n"],
  ["no-break spaces", "\u00a0"],
  ["zero-width spaces", " \u200b"],
  ["hyphens", "-"]
])("accepts a key with %s", (_, separator) => {
  expect(
    decodeRecoveryKey(` ${RECOVERY_KEY.replaceAll(" ", separator)}\n`)
  ).toEqual(ZERO_KEY);
});

test.each([
  ["a mistyped character", RECOVERY_KEY.replace("v7kE", "v7kF")],
  ["a character outside Base58", RECOVERY_KEY.replace("P1", "Pl")],
  ["a missing group", RECOVERY_KEY.slice(5)],
  ["changed letter case", RECOVERY_KEY.toUpperCase()],
  ["more than 4,096 characters", RECOVERY_KEY.padEnd(4097)],
  ["no characters", ""]
])("rejects a key with %s", (_, input) => {
  expect(decodeRecoveryKey(input)).toBeNull();
});

test("formats a complete key in groups of four", () => {
  expect(formatRecoveryInput(RECOVERY_KEY.replaceAll(" ", ""))).toBe(
    RECOVERY_KEY
  );
});

test("leaves a passphrase unformatted", () => {
  expect(formatRecoveryInput("correct  horse-battery ")).toBe(
    "correct  horse-battery "
  );
});
