import { hasStatus } from "../../matrix";
import { GLOBAL_SCOPE, readAccountData } from "../../rooms";
import { createTaskQueue } from "../../runtime";
import type { Reader } from "../../storage";
import type { CryptoDependencies } from "../dependencies";
import { announceSecurityChange } from "../own-device";
import type { BackupConnection } from "./backup-connection";

/** The account data with which any client can turn backups off. */
export const BACKUP_PREFERENCE_TYPE = "m.key_backup";

/** Uploads every key that the trusted backup lacks. */
export type BackupUploader = () => Promise<void>;

export async function isBackupTurnedOff(reader: Reader): Promise<boolean> {
  const preference = await readAccountData(
    reader,
    GLOBAL_SCOPE,
    BACKUP_PREFERENCE_TYPE
  );
  return preference?.enabled === false;
}

export function createBackupUploader(
  { engine, keyExchange, store }: CryptoDependencies,
  connection: BackupConnection
): BackupUploader {
  const enqueueTask = createTaskQueue();

  async function createNextRequest() {
    const backup = connection.trustedBackup.getValue();
    if (!backup || (await store.read(isBackupTurnedOff))) return undefined;
    return engine.runOperation(async ({ machine }) => {
      // The machine holds this setting in memory only.
      await machine.enableBackupV1(backup.publicKey, backup.version);
      return machine.backupRoomKeys();
    });
  }

  async function uploadPendingKeys() {
    for (
      let request = await createNextRequest();
      request;
      request = await createNextRequest()
    ) {
      try {
        await keyExchange.sendRequests([request]);
      } catch (error) {
        // Another device has replaced or deleted the backup.
        if (hasStatus(error, 403, 404)) await connection.refreshBackup();
        throw error;
      }
      await announceSecurityChange(store);
    }
  }

  return () => enqueueTask(uploadPendingKeys);
}
