import type * as Sdk from "@matrix-org/matrix-sdk-crypto-wasm";

/** The initialized matrix-sdk-crypto module. The core imports that package as types only. */
export type CryptoSdk = Omit<typeof Sdk, "initAsync">;

/** The durable keys and sessions of one device. */
export interface CryptoStore {
  /** The argument of `OlmMachine.initFromStore`. Use it for one machine at a time. */
  readonly handle: Sdk.StoreHandle;
  /**
   * Commits all writes made during `operation` together, or none of them.
   * `receiveSyncChanges` requires this: the SDK saves a new Olm session before
   * the room key that it carried, so a crash between the two loses the key.
   *
   * Rejects with `CryptoStoreRollbackError` if `operation` rejects or storage
   * fails, so catch expected errors, such as a missing room key, inside
   * `operation`. Calls must not nest. A concurrent `OlmMachine` call would join
   * the transaction, so serialize all calls to the machine.
   */
  runInTransaction<Result>(operation: () => Promise<Result>): Promise<Result>;
  /** Waits for a running transaction and releases the store. Close the `OlmMachine` first. */
  close(): Promise<void>;
}

/** Provides matrix-sdk-crypto and its storage on one platform. */
export interface CryptoRuntime {
  /** Loads the module on the first call; later calls return the same instance. */
  loadSdk(): Promise<CryptoSdk>;
  /** Opens or creates the store `name`. `encryptionKey` is 32 bytes as 64 hexadecimal digits. */
  openStore(name: string, encryptionKey: string): Promise<CryptoStore>;
  /** Deletes the closed store `name`. A missing store is not an error. */
  deleteStore(name: string): Promise<void>;
}
