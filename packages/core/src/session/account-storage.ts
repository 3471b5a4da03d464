import type { CryptoStore } from "../crypto/wasm";
import { deleteDownloadedMedia } from "../media";
import { AI_KEY_SECRET } from "../reply-suggestions";
import { openStore, type Store } from "../storage";
import {
  markDeviceRevoked,
  readAccountRecord,
  saveAccount,
  type AccountRecord
} from "./account-record";
import type { CorePlatform } from "./platform";
import type { Account } from "./types";

const DATABASE_NAME = "sheaf.db";
const CRYPTO_STORE_NAME = "sheaf-crypto.db";
const DATABASE_KEY_SECRET = "databaseKey";
const ACCESS_TOKEN_SECRET = "accessToken";
const DATABASE_KEY_BYTES = 32;
/** Holds the argument of `beginSignOut` until all data has been deleted. */
const PENDING_SIGN_OUT_KEY = "pendingSignOut";

export interface StoredAccount extends AccountRecord {
  store: Store;
  /** Null once the homeserver has rejected it. */
  accessToken: string | null;
}

interface ServerToken {
  baseUrl: string;
  accessToken: string;
}

/** Everything that the device keeps for the account. Calls must not overlap. */
export interface AccountStorage {
  loadAccount(): Promise<StoredAccount | null>;
  /** May overlap other calls. The caller closes the store before its data is deleted. */
  openCryptoStore(): Promise<CryptoStore>;
  saveSignIn(account: Account, accessToken: string): Promise<void>;
  /** A soft logout keeps all data; otherwise only what the user wrote is kept. */
  expireAccessToken(isSoftLogout: boolean): Promise<void>;
  closeDatabase(): Promise<void>;
  /** May overlap other calls, and outlasts the process. `baseUrl` is empty if there is no token to revoke. */
  beginSignOut(baseUrl: string): void;
  /** Deletes all data if a sign-out has begun. Resolves with the token that remains to be revoked. */
  finishPendingSignOut(): Promise<ServerToken | null>;
}

export function createAccountStorage(platform: CorePlatform): AccountStorage {
  const { databases, cryptoRuntime, secretStore, settingsStore, mediaStore } =
    platform;
  let store: Store | null = null;

  async function openExistingStore() {
    const databaseKey = await secretStore.getSecret(DATABASE_KEY_SECRET);
    return databaseKey
      ? openStore(await databases.openDatabase(DATABASE_NAME, databaseKey))
      : null;
  }

  /** Also removes what an earlier installation left: the iOS keychain outlives the app. */
  async function createEmptyStore() {
    await deleteAllData();
    const databaseKey = platform.createRandomHex(DATABASE_KEY_BYTES);
    await secretStore.setSecret(DATABASE_KEY_SECRET, databaseKey);
    return openStore(await databases.openDatabase(DATABASE_NAME, databaseKey));
  }

  async function loadAccount() {
    store ??= await openExistingStore();
    const record = await store?.read(readAccountRecord);
    if (!store || !record) return null;
    return {
      ...record,
      store,
      accessToken: await secretStore.getSecret(ACCESS_TOKEN_SECRET)
    };
  }

  async function closeDatabase() {
    const openedStore = store;
    store = null;
    await openedStore?.close();
  }

  async function deleteAllData() {
    await closeDatabase();
    await secretStore.deleteSecret(ACCESS_TOKEN_SECRET);
    await secretStore.deleteSecret(AI_KEY_SECRET);
    // Without their key the databases are unreadable, even if a later step fails or the process dies.
    await secretStore.deleteSecret(DATABASE_KEY_SECRET);
    await cryptoRuntime.deleteStore(CRYPTO_STORE_NAME);
    await databases.deleteDatabase(DATABASE_NAME);
    await mediaStore.deleteAllFiles();
    await platform.speechModelStore.deleteModelsExcept(null);
  }

  return {
    loadAccount,
    closeDatabase,

    beginSignOut: baseUrl =>
      settingsStore.setString(PENDING_SIGN_OUT_KEY, baseUrl),

    async finishPendingSignOut() {
      const baseUrl = settingsStore.getString(PENDING_SIGN_OUT_KEY);
      if (baseUrl === undefined) return null;
      const accessToken =
        baseUrl && (await secretStore.getSecret(ACCESS_TOKEN_SECRET));
      await deleteAllData();
      // Last, so that the next start repeats an interrupted sign-out.
      settingsStore.deleteAllValues();
      return accessToken ? { baseUrl, accessToken } : null;
    },

    async openCryptoStore() {
      const databaseKey = await secretStore.getSecret(DATABASE_KEY_SECRET);
      if (!databaseKey) throw new Error("The keystore has no databaseKey");
      return cryptoRuntime.openStore(CRYPTO_STORE_NAME, databaseKey);
    },

    async saveSignIn(account, accessToken) {
      store = (await loadAccount())?.store ?? (await createEmptyStore());
      await store.write(transaction => saveAccount(transaction, account));
      await secretStore.setSecret(ACCESS_TOKEN_SECRET, accessToken);
    },

    async expireAccessToken(isSoftLogout) {
      // Closing the store rejects every write that the ended session still attempts.
      await closeDatabase();
      if (!isSoftLogout) {
        await cryptoRuntime.deleteStore(CRYPTO_STORE_NAME);
        store = await openExistingStore();
        await store?.write(markDeviceRevoked);
        await deleteDownloadedMedia(mediaStore);
      }
      await secretStore.deleteSecret(ACCESS_TOKEN_SECRET);
    }
  };
}
