import { GLOBAL_SCOPE, readAccountData } from "../../rooms";
import type { CryptoDependencies } from "../dependencies";
import { DEFAULT_KEY_TYPE } from "../recovery/secret-storage";
import type { BackupConnection } from "./backup-connection";
import type { BackupDownloader } from "./backup-downloader";
import { isBackupTurnedOff, type BackupUploader } from "./backup-uploader";

const FLUSH_TIMEOUT_MS = 10_000;

export interface BackupStatus {
  /** `locked`: a backup exists, but this device cannot read it. */
  state: "on" | "locked" | "off";
  /** The keys on the homeserver. */
  keyCount: number;
  /** The keys on this device that are not uploaded yet. */
  pendingKeyCount: number;
}

export interface BackupService extends Pick<
  BackupDownloader,
  "restoreProgress" | "restoreKeys"
> {
  fetchStatus(): Promise<BackupStatus>;
  /** Uploads the keys that the backup lacks, for at most 10 seconds. Never rejects. */
  flushPendingKeys(): Promise<void>;
  /** The keys on this device that a recovery key could not bring back. */
  countUnsavedKeys(): Promise<number>;
}

interface BackupParts {
  connection: BackupConnection;
  downloader: BackupDownloader;
  uploadPendingKeys: BackupUploader;
}

export function createBackupService(
  { engine, store, isOnline, clock, logger }: CryptoDependencies,
  { connection, downloader, uploadPendingKeys }: BackupParts
): BackupService {
  const countKeys = () =>
    engine.runOperation(({ machine }) => machine.roomKeyCounts());

  async function getState(hasBackup: boolean): Promise<BackupStatus["state"]> {
    if (!hasBackup) return "off";
    if (!connection.trustedBackup.getValue()?.decryptionKey) return "locked";
    return (await store.read(isBackupTurnedOff)) ? "off" : "on";
  }

  async function flushToCurrentBackup() {
    try {
      await connection.refreshBackup();
      await uploadPendingKeys();
    } catch (error) {
      logger.warn("backup.flushFailed", error);
    }
  }

  return {
    restoreProgress: downloader.restoreProgress,
    restoreKeys: downloader.restoreKeys,

    async fetchStatus() {
      const info = await connection.refreshBackup();
      const { total, backedUp } = await countKeys();
      return {
        state: await getState(info !== null),
        keyCount: info?.count ?? 0,
        pendingKeyCount: total - backedUp
      };
    },

    async flushPendingKeys() {
      if (!isOnline.getValue()) return;
      const timeout = new AbortController();
      await Promise.race([
        flushToCurrentBackup(),
        clock.waitFor(FLUSH_TIMEOUT_MS, timeout.signal)
      ]);
      timeout.abort();
    },

    async countUnsavedKeys() {
      const { total, backedUp } = await countKeys();
      const defaultKey = await store.read(reader =>
        readAccountData(reader, GLOBAL_SCOPE, DEFAULT_KEY_TYPE)
      );
      return defaultKey?.key ? total - backedUp : total;
    }
  };
}
