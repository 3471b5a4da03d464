import { isDeepStrictEqual } from "node:util";
import { MatrixError } from "../errors";
import type { SignedKey } from "../schemas";
import type { JsonObject, ToDeviceEvent } from "../types";

interface FallbackKey {
  keyId: string;
  key: unknown;
  isUsed: boolean;
}

/** A key ID is `{algorithm}:{name}`. */
function getAlgorithm(keyId: string): string {
  return keyId.slice(0, keyId.indexOf(":"));
}

export class Device {
  lastSeenAt = Date.now();
  identityKeys?: SignedKey;
  /** To-device events that no sync token has acknowledged yet. */
  inbox: { event: ToDeviceEvent; position: number }[] = [];
  readonly pushersByKey = new Map<string, JsonObject>();
  private readonly oneTimeKeys = new Map<string, unknown>();
  private readonly fallbackKeysByAlgorithm = new Map<string, FallbackKey>();

  constructor(
    readonly deviceId: string,
    public displayName?: string
  ) {}

  acknowledgeInbox(untilPosition: number): void {
    this.inbox = this.inbox.filter(({ position }) => position > untilPosition);
  }

  addOneTimeKeys(keysById: JsonObject): void {
    const entries = Object.entries(keysById);
    for (const [keyId, key] of entries) {
      if (
        this.oneTimeKeys.has(keyId) &&
        !isDeepStrictEqual(this.oneTimeKeys.get(keyId), key)
      ) {
        throw new MatrixError(
          400,
          "M_UNKNOWN",
          `One time key ${keyId} already exists.`
        );
      }
    }
    entries.forEach(([keyId, key]) => this.oneTimeKeys.set(keyId, key));
  }

  setFallbackKeys(keysById: JsonObject): void {
    for (const [keyId, key] of Object.entries(keysById)) {
      const algorithm = getAlgorithm(keyId);
      if (
        isDeepStrictEqual(this.fallbackKeysByAlgorithm.get(algorithm)?.key, key)
      )
        continue;
      this.fallbackKeysByAlgorithm.set(algorithm, {
        keyId,
        key,
        isUsed: false
      });
    }
  }

  /** Takes the oldest one-time key, or else returns the fallback key. */
  claimKey(algorithm: string): JsonObject | undefined {
    for (const [keyId, key] of this.oneTimeKeys) {
      if (getAlgorithm(keyId) !== algorithm) continue;
      this.oneTimeKeys.delete(keyId);
      return { [keyId]: key };
    }
    const fallbackKey = this.fallbackKeysByAlgorithm.get(algorithm);
    if (!fallbackKey) return undefined;
    fallbackKey.isUsed = true;
    return { [fallbackKey.keyId]: fallbackKey.key };
  }

  countOneTimeKeys(): Record<string, number> {
    const counts: Record<string, number> = { signed_curve25519: 0 };
    for (const algorithm of [...this.oneTimeKeys.keys()].map(getAlgorithm)) {
      counts[algorithm] = (counts[algorithm] ?? 0) + 1;
    }
    return counts;
  }

  getUnusedFallbackAlgorithms(): string[] {
    return [...this.fallbackKeysByAlgorithm]
      .filter(([, { isUsed }]) => !isUsed)
      .map(([algorithm]) => algorithm);
  }
}
