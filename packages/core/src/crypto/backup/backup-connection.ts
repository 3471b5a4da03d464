import type { BackupDecryptionKey } from "@matrix-org/matrix-sdk-crypto-wasm";
import {
  fetchBackupInfo,
  parseContent,
  postBackupVersion,
  readString,
  type BackupInfo
} from "../../matrix";
import {
  createObservable,
  createTaskQueue,
  type Observable
} from "../../runtime";
import type { CryptoDependencies } from "../dependencies";
import type { MachineContext } from "../engine/crypto-engine";
import {
  announceSecurityChange,
  readOwnDevice,
  updateOwnDevice
} from "../own-device";

export const BACKUP_SECRET_NAME = "m.megolm_backup.v1";
const BACKUP_ALGORITHM = "m.megolm_backup.v1.curve25519-aes-sha2";

/** A backup whose private key this device holds, or that a verified device or identity has signed. */
export interface TrustedBackup {
  version: string;
  publicKey: string;
  /** Without it the device can add keys, but not read them. */
  decryptionKey: BackupDecryptionKey | undefined;
}

/** Decides which backup, if any, the device uses. */
export interface BackupConnection {
  trustedBackup: Observable<TrustedBackup | null>;
  /** Fetches the current backup and updates `trustedBackup`. `secret` is a private key from secret storage. */
  refreshBackup(secret?: string): Promise<BackupInfo | null>;
  /** Supersedes any existing backup. */
  createBackup(): Promise<void>;
}

function isSameBackup(
  first: TrustedBackup | null,
  second: TrustedBackup | null
): boolean {
  return (
    first?.version === second?.version &&
    first?.decryptionKey?.toBase64() === second?.decryptionKey?.toBase64()
  );
}

async function createAuthData({ sdk, machine }: MachineContext) {
  const key = sdk.BackupDecryptionKey.createRandomKey();
  // Saved before the version exists, so that a lost response leaves no backup without a key.
  await machine.saveBackupDecryptionKey(key, "");
  const authData = { public_key: key.megolmV1PublicKey.publicKeyBase64 };
  const signatures = await machine.sign(JSON.stringify(authData));
  return { ...authData, signatures: parseContent(signatures.asJSON()) };
}

export function createBackupConnection({
  engine,
  client,
  store,
  logger
}: CryptoDependencies): BackupConnection {
  const trustedBackup = createObservable<TrustedBackup | null>(null);
  const enqueueTask = createTaskQueue();

  async function listCandidateKeys(
    { sdk, machine }: MachineContext,
    secret?: string
  ) {
    const storedSecret = (
      await machine.getBackupKeys()
    ).decryptionKey?.toBase64();
    // The inbox holds what the user's verified devices have sent.
    const receivedSecrets =
      await machine.getSecretsFromInbox(BACKUP_SECRET_NAME);
    return [secret, storedSecret, ...receivedSecrets].flatMap(candidate => {
      try {
        return candidate ? sdk.BackupDecryptionKey.fromBase64(candidate) : [];
      } catch (error) {
        logger.warn("backup.malformedSecret", error);
        return [];
      }
    });
  }

  async function checkBackup(
    context: MachineContext,
    info: BackupInfo,
    secret?: string
  ): Promise<TrustedBackup | null> {
    const { machine } = context;
    const publicKey = readString(info.auth_data, "public_key");
    if (info.algorithm !== BACKUP_ALGORITHM || !publicKey) return null;

    const candidateKeys = await listCandidateKeys(context, secret);
    const decryptionKey = candidateKeys.find(
      key => key.megolmV1PublicKey.publicKeyBase64 === publicKey
    );
    if (decryptionKey) {
      await machine.saveBackupDecryptionKey(decryptionKey, info.version);
      await machine.deleteSecretsFromInbox(BACKUP_SECRET_NAME);
    } else if (!(await machine.verifyBackup(info)).trusted()) {
      return null;
    }
    return { version: info.version, publicKey, decryptionKey };
  }

  /** Marks every key as not backed up when the backup that held them is gone. */
  async function saveBackupVersion(version: string | null) {
    const previousVersion =
      (await store.read(readOwnDevice))?.backupVersion ?? null;
    if (version === previousVersion) return;
    await engine.runOperation(({ machine }) => machine.disableBackup());
    await updateOwnDevice(store, "backupVersion", version);
  }

  async function refreshBackup(secret?: string) {
    const info = await fetchBackupInfo(client);
    const backup =
      info &&
      (await engine.runOperation(context =>
        checkBackup(context, info, secret)
      ));
    await saveBackupVersion(backup?.version ?? null);
    if (!isSameBackup(backup, trustedBackup.getValue())) {
      trustedBackup.setValue(backup);
      await announceSecurityChange(store);
    }
    return info;
  }

  return {
    trustedBackup,
    refreshBackup: secret => enqueueTask(() => refreshBackup(secret)),
    createBackup: () =>
      enqueueTask(async () => {
        await postBackupVersion(
          client,
          BACKUP_ALGORITHM,
          await engine.runOperation(createAuthData)
        );
        await refreshBackup();
      })
  };
}
