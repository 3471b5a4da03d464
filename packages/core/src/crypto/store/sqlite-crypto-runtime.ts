import type { CryptoRuntime, CryptoSdk, CryptoStore } from "../wasm";
import { Factory } from "./indexed-db/factory";
import { registerFactory, unregisterFactory } from "./indexed-db/globals";
import type {
  SynchronousDatabase,
  SynchronousDatabaseProvider
} from "./synchronous-database";

async function openSqliteStore(
  sdk: CryptoSdk,
  database: SynchronousDatabase
): Promise<CryptoStore> {
  const factory = new Factory(database);
  const storeName = registerFactory(factory);
  try {
    factory.prepareFile();
    // No passphrase: SQLCipher encrypts the file, and deriving a second key would delay every start.
    const handle = await factory.runInTransaction(() =>
      sdk.StoreHandle.open(storeName, null)
    );
    return {
      handle,
      runInTransaction: operation => factory.runInTransaction(operation),
      async close() {
        await factory.close();
        handle.free();
      }
    };
  } catch (error) {
    await factory.close();
    throw error;
  } finally {
    // The handle keeps its databases open, so the SDK does not look the name up again.
    unregisterFactory(storeName);
  }
}

/** A runtime for hosts without IndexedDB. Each store is one SQLite file from `databases`. */
export function createSqliteCryptoRuntime(
  loadSdk: CryptoRuntime["loadSdk"],
  databases: SynchronousDatabaseProvider
): CryptoRuntime {
  return {
    loadSdk,
    openStore: async (name, encryptionKey) =>
      openSqliteStore(
        await loadSdk(),
        await databases.openDatabase(name, encryptionKey)
      ),
    deleteStore: name => databases.deleteDatabase(name)
  };
}
