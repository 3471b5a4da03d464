import type { SyncResponse } from "../matrix";
import type { EventSender } from "../outbox";
import type { Decryptor } from "../sync";
import {
  BACKUP_SECRET_NAME,
  createBackupConnection
} from "./backup/backup-connection";
import { startBackupDownloader } from "./backup/backup-downloader";
import {
  createBackupService,
  type BackupService
} from "./backup/backup-service";
import { createBackupUploader } from "./backup/backup-uploader";
import type { CryptoDependencies } from "./dependencies";
import {
  createDeviceService,
  type DeviceService
} from "./devices/device-service";
import { createTrustUpdater } from "./devices/own-trust";
import { createTrustService, type TrustService } from "./devices/trust-service";
import {
  createVerificationService,
  type VerificationService
} from "./devices/verification-service";
import { createKeyExchange } from "./engine/key-exchange";
import { announceSecurityChange } from "./own-device";
import { createSyncKeyCommitter } from "./receive-keys";
import {
  createRecoveryService,
  type RecoveryService
} from "./recovery/recovery-service";
import { DEFAULT_KEY_TYPE } from "./recovery/secret-storage";
import { decryptEvents } from "./rooms/decrypt-events";
import { createEventSender } from "./rooms/event-sender";
import { startLateDecryption } from "./rooms/late-decryption";
import { createMemberCache } from "./rooms/member-cache";

/** Changes to what these services return are announced under the topic `security`. */
export interface SecurityServices {
  trust: TrustService;
  verification: VerificationService;
  recovery: RecoveryService;
  backup: BackupService;
  devices: DeviceService;
}

interface Encryption {
  decryptor: Decryptor;
  sendEvent: EventSender;
  security: SecurityServices;
}

/** Connects the parts of end-to-end encryption and starts their jobs. Does not load the SDK. */
export function startEncryption(
  sessionDependencies: Omit<CryptoDependencies, "keyExchange">
): Encryption {
  const { engine, client, store, createJob } = sessionDependencies;
  const keyExchange = createKeyExchange(engine, client);
  const dependencies = { ...sessionDependencies, keyExchange };
  const memberCache = createMemberCache(client);
  const requestJob = createJob("crypto.requests", keyExchange.flushRequests);

  const connection = createBackupConnection(dependencies);
  const connectionJob = createJob("backup.refresh", async () => {
    await connection.refreshBackup();
  });
  const uploadPendingKeys = createBackupUploader(dependencies, connection);
  const uploadJob = createJob("backup.upload", uploadPendingKeys);

  const lateDecryption = startLateDecryption(
    dependencies,
    (roomId, sessionId) => {
      downloader.requestKey(roomId, sessionId);
      // The SDK has queued a key request to the user's other devices.
      requestJob.requestRun();
    }
  );
  const downloader = startBackupDownloader(
    dependencies,
    connection,
    lateDecryption
  );

  const updateTrust = createTrustUpdater(dependencies, () => {
    requestJob.requestRun();
    connectionJob.requestRun();
    lateDecryption.retryRecentSessions();
  });
  const trustJob = createJob("crypto.trust", updateTrust);
  const verification = createVerificationService(dependencies, updateTrust);
  const verificationJob = createJob("verification", verification.processEvents);

  keyExchange.deviceListUpdates.subscribe(trustJob.requestRun);
  engine.secretUpdates.subscribe(connectionJob.requestRun);
  connection.trustedBackup.subscribe(() => {
    uploadJob.requestRun();
    lateDecryption.retryRecentSessions();
  });

  const commitSyncKeys = createSyncKeyCommitter(dependencies, () => {
    requestJob.requestRun();
    verificationJob.requestRun();
  });

  async function receiveKeys(response: SyncResponse) {
    memberCache.invalidateChangedRooms(response);
    await commitSyncKeys(response);
    // Sending a message can have created a room key.
    uploadJob.requestDeferredRun();
    const changedTypes = response.account_data.map(event => event.type);
    if (changedTypes.includes(BACKUP_SECRET_NAME)) connectionJob.requestRun();
    if (changedTypes.includes(DEFAULT_KEY_TYPE))
      await announceSecurityChange(store);
  }

  return {
    decryptor: {
      receiveKeys,
      decryptEvents: (roomId, events) =>
        decryptEvents(roomId, events, dependencies)
    },
    sendEvent: createEventSender(dependencies, memberCache),
    security: {
      trust: createTrustService(dependencies),
      verification,
      recovery: createRecoveryService(dependencies, connection, updateTrust),
      backup: createBackupService(dependencies, {
        connection,
        downloader,
        uploadPendingKeys
      }),
      devices: createDeviceService(dependencies)
    }
  };
}
