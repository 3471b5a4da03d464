/**
 * A store transaction was rolled back; `cause` is the original error.
 *
 * An `OlmMachine` caches its account and sessions in memory, and a rollback
 * does not reach those caches. Close the machine and create a new one from
 * `CryptoStore.handle` before the next call. The store itself stays open.
 */
export class CryptoStoreRollbackError extends Error {
  override readonly name = "CryptoStoreRollbackError";

  constructor(cause: unknown) {
    super("The crypto store transaction was rolled back", { cause });
  }
}
