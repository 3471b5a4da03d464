import type { UserId } from "@matrix-org/matrix-sdk-crypto-wasm";
import type { CryptoSdk } from "../wasm";

/** The SDK consumes the objects, so each call needs new ones. */
export function parseUserIds(
  sdk: CryptoSdk,
  userIds: readonly string[]
): UserId[] {
  return userIds.flatMap(userId => {
    try {
      return new sdk.UserId(userId);
    } catch {
      // A malformed ID has no devices, and must not stop sync or sending.
      return [];
    }
  });
}
