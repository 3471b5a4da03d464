import {
  CryptoStoreRollbackError,
  type CryptoRuntime,
  type CryptoSdk,
  type CryptoStore
} from "@sheaf/core/crypto/wasm";

async function loadSdk(): Promise<CryptoSdk> {
  const sdk = await import("@matrix-org/matrix-sdk-crypto-wasm");
  await sdk.initAsync();
  return sdk;
}

async function openStore(name: string): Promise<CryptoStore> {
  const sdk = await loadSdk();
  const handle = await sdk.StoreHandle.open(name, null);
  return {
    handle,
    // IndexedDB cannot nest transactions, so the preview keeps the writes made before a failure.
    runInTransaction: operation =>
      operation().catch(error => {
        throw new CryptoStoreRollbackError(error);
      }),
    close: async () => handle.free()
  };
}

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** `deleteDatabase` would block until every SDK object that refers to the store is garbage-collected. */
async function clearStore(name: string): Promise<void> {
  const databaseName = `${name}::matrix-sdk-crypto`;
  const databases = await indexedDB.databases();
  if (!databases.some(database => database.name === databaseName)) return;

  const database = await waitForResult(indexedDB.open(databaseName));
  const storeNames = [...database.objectStoreNames];
  const transaction = database.transaction(storeNames, "readwrite");
  await Promise.all(
    storeNames.map(storeName =>
      waitForResult(transaction.objectStore(storeName).clear())
    )
  );
  database.close();
}

/** The SDK's WebAssembly build on the browser's own IndexedDB, unencrypted. */
export function createBrowserCryptoRuntime(): CryptoRuntime {
  return { loadSdk, openStore, deleteStore: clearStore };
}
