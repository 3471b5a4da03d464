import {
  fetchAllBackedUpKeys,
  fetchBackedUpKey,
  hasStatus,
  TransportError,
  type BackedUpKey
} from "../../matrix";
import {
  createObservable,
  createTaskQueue,
  groupByKey,
  splitIntoBatches,
  type Observable
} from "../../runtime";
import type { Reader } from "../../storage";
import type { CryptoDependencies } from "../dependencies";
import { readOwnDevice, updateOwnDevice } from "../own-device";
import type { LateDecryption } from "../rooms/late-decryption";
import type { BackupConnection } from "./backup-connection";
import { importBackedUpKeys, type ReadableBackup } from "./import-keys";
import { startLookupRetry } from "./lookup-retry";

/** The SDK runs on the JavaScript thread, which is released after this many keys. */
const KEYS_PER_BATCH = 16;

export interface RestoreProgress {
  restoredCount: number;
  /** Null while the backup downloads. */
  totalCount: number | null;
}

export interface BackupDownloader {
  /** Null unless a restore is running. */
  restoreProgress: Observable<RestoreProgress | null>;
  /** Imports the whole backup, and returns the number of its valid keys. */
  restoreKeys(): Promise<number>;
  /** Looks for one key in the background. */
  requestKey(roomId: string, sessionId: string): void;
}

async function sortByRoomActivity(reader: Reader, keys: BackedUpKey[]) {
  const rooms = await reader.selectRows<{
    roomId: string;
    lastEventTs: number;
  }>("SELECT roomId, lastEventTs FROM rooms");
  const timestamps = new Map(
    rooms.map(room => [room.roomId, room.lastEventTs])
  );
  const getActivityTs = (roomId: string) => timestamps.get(roomId) ?? 0;
  return [...groupByKey(keys, key => key.roomId)]
    .sort(([first], [second]) => getActivityTs(second) - getActivityTs(first))
    .flatMap(([, roomKeys]) => roomKeys);
}

/** Restores each backup once without being asked, and starts again after an interruption. */
export function startBackupDownloader(
  dependencies: CryptoDependencies,
  { trustedBackup }: BackupConnection,
  lateDecryption: LateDecryption
): BackupDownloader {
  const { client, store, clock, logger, createJob } = dependencies;
  const restoreProgress = createObservable<RestoreProgress | null>(null);
  const enqueueRestore = createTaskQueue();
  const roomIdsByMissingSessionId = new Map<string, string>();
  const reportFailedLookup = startLookupRetry(
    dependencies,
    lateDecryption.retryRecentSessions
  );

  function getReadableBackup(): ReadableBackup | null {
    const { version, decryptionKey } = trustedBackup.getValue() ?? {};
    return version && decryptionKey ? { version, decryptionKey } : null;
  }

  async function importAllKeys(backup: ReadableBackup) {
    const fetchedKeys = await fetchAllBackedUpKeys(client, backup.version);
    const keys = await store.read(reader =>
      sortByRoomActivity(reader, fetchedKeys)
    );
    let restoredCount = 0;
    for (const batch of splitIntoBatches(keys, KEYS_PER_BATCH)) {
      await clock.waitFor(0);
      // Otherwise each statement of a screen's read would wait for another batch.
      await store.waitUntilIdle();
      restoredCount += await importBackedUpKeys(batch, backup, dependencies);
      // The engine does not announce the keys that an interrupted restore has already imported.
      lateDecryption.retrySessions(batch.map(key => key.sessionId));
      restoreProgress.setValue({ restoredCount, totalCount: keys.length });
    }
    await updateOwnDevice(store, "restoredBackupVersion", backup.version);
    return restoredCount;
  }

  function restoreKeys() {
    return enqueueRestore(async () => {
      const backup = getReadableBackup();
      if (!backup) throw new Error("The device has no backup decryption key");
      restoreProgress.setValue({ restoredCount: 0, totalCount: null });
      try {
        return await importAllKeys(backup);
      } finally {
        restoreProgress.setValue(null);
      }
    });
  }

  /** Resolves with whether the backup has the key. */
  async function importMissingKey(
    backup: ReadableBackup,
    roomId: string,
    sessionId: string
  ) {
    try {
      const key = await fetchBackedUpKey(
        client,
        backup.version,
        roomId,
        sessionId
      );
      if (key) await importBackedUpKeys([key], backup, dependencies);
      return key !== null;
    } catch (error) {
      if (
        error instanceof TransportError ||
        hasStatus(error, 429, 502, 503, 504)
      )
        throw error;
      // The sender chooses the session ID, so one that always fails must not block the others.
      logger.warn("backup.keyLookupFailed", error);
      return false;
    }
  }

  const job = createJob("backup.download", async () => {
    const backup = getReadableBackup();
    if (!backup) return;
    const device = await store.read(readOwnDevice);
    if (device?.restoredBackupVersion !== backup.version) await restoreKeys();

    for (const [sessionId, roomId] of roomIdsByMissingSessionId) {
      const isFound = await importMissingKey(backup, roomId, sessionId);
      roomIdsByMissingSessionId.delete(sessionId);
      if (!isFound) reportFailedLookup(sessionId);
    }
  });
  trustedBackup.subscribe(job.requestRun);
  dependencies.engine.roomKeyUpdates.subscribe(sessionIds => {
    for (const sessionId of sessionIds)
      roomIdsByMissingSessionId.delete(sessionId);
  });

  return {
    restoreProgress,
    restoreKeys,
    requestKey(roomId, sessionId) {
      if (!getReadableBackup()) return;
      roomIdsByMissingSessionId.set(sessionId, roomId);
      job.requestRun();
    }
  };
}
