import { createHash } from "node:crypto";

// Remote IDs are hashes, so that a client cannot recover a phone number from one.

function computeHash(seed: string): string {
  return createHash("sha256").update(seed).digest("hex");
}

export function deriveNumericId(seed: string, digitCount: number): string {
  return BigInt(`0x${computeHash(seed)}`)
    .toString()
    .slice(0, digitCount);
}

export function deriveUuid(seed: string): string {
  return computeHash(seed).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    "$1-$2-4$3-8$4-$5"
  );
}
