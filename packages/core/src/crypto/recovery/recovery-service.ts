import { putGlobalAccountData } from "../../matrix";
import {
  BACKUP_SECRET_NAME,
  type BackupConnection
} from "../backup/backup-connection";
import { BACKUP_PREFERENCE_TYPE } from "../backup/backup-uploader";
import type { CryptoDependencies } from "../dependencies";
import type { TrustUpdater } from "../devices/own-trust";
import {
  createIdentity,
  exportIdentitySecrets,
  hasPublishedIdentity,
  importIdentity,
  replaceIdentity,
  signOwnDevice
} from "./cross-signing";
import { RecoveryError } from "./errors";
import {
  createSecretStorage,
  fetchKeyDescription,
  unlockSecretStorage
} from "./secret-storage";

/** The ways in which this device can become verified. */
export interface RecoveryOptions {
  hasOtherVerifiedDevice: boolean;
  hasRecoveryKey: boolean;
  hasPassphrase: boolean;
  /** The account has no identity or backup whose private key this device lacks. */
  canCreateRecoveryKey: boolean;
  /** Creating a recovery key is the way to verify this device, because no existing key can. */
  needsSetup: boolean;
}

/** Methods that take `password` reject with `InteractiveAuthError` when the homeserver needs it. */
export interface RecoveryService {
  fetchOptions(): Promise<RecoveryOptions>;
  /** Verifies this device with a recovery key or passphrase, and starts restoring the backup. Rejects with `RecoveryError`. */
  recoverWithKey(input: string): Promise<void>;
  /**
   * Creates the identity and the backup where missing, and returns a new recovery
   * key for them. Rejects with `RecoveryError` instead of replacing either.
   */
  createRecoveryKey(password?: string): Promise<string>;
  /** Replaces the identity and the backup, and returns their recovery key. Needs the user's explicit confirmation. */
  resetIdentity(password?: string): Promise<string>;
}

export function createRecoveryService(
  dependencies: CryptoDependencies,
  backup: BackupConnection,
  updateTrust: TrustUpdater
): RecoveryService {
  const { engine, client, userId, deviceId } = dependencies;
  const getBackupSecret = () =>
    backup.trustedBackup.getValue()?.decryptionKey?.toBase64();

  async function fetchAccountState() {
    const hasIdentity = await hasPublishedIdentity(dependencies);
    const hasBackup = (await backup.refreshBackup()) !== null;
    const isIdentityLocked =
      hasIdentity && !(await exportIdentitySecrets(dependencies));
    const isBackupLocked = hasBackup && !getBackupSecret();
    return {
      hasIdentity,
      hasBackup,
      isLocked: isIdentityLocked || isBackupLocked
    };
  }

  async function hasOtherVerifiedDevice() {
    const devices = await engine.runOperation(({ machine }) =>
      machine.getUserDevices(machine.userId)
    );
    return devices
      .devices()
      .some(
        device =>
          device.deviceId.toString() !== deviceId &&
          device.isCrossSignedByOwner() &&
          !device.isDehydrated
      );
  }

  /** Secret storage comes last, so that nothing can fail between activating its key and returning it. */
  async function completeSetup() {
    await signOwnDevice(dependencies);
    await updateTrust();
    await putGlobalAccountData(client, userId, BACKUP_PREFERENCE_TYPE, {
      enabled: true
    });

    const identitySecrets = await exportIdentitySecrets(dependencies);
    const backupSecret = getBackupSecret();
    if (!identitySecrets || !backupSecret)
      throw new Error(
        "Another device replaced the identity or backup during setup"
      );
    return createSecretStorage(
      { ...identitySecrets, [BACKUP_SECRET_NAME]: backupSecret },
      dependencies
    );
  }

  return {
    async fetchOptions() {
      const [{ hasIdentity, isLocked }, description] = await Promise.all([
        fetchAccountState(),
        fetchKeyDescription(dependencies)
      ]);
      return {
        hasOtherVerifiedDevice: await hasOtherVerifiedDevice(),
        hasRecoveryKey: description !== null,
        hasPassphrase: description?.passphrase !== undefined,
        canCreateRecoveryKey: !isLocked,
        needsSetup: !isLocked && !(hasIdentity && description)
      };
    },

    async recoverWithKey(input) {
      const readSecret = await unlockSecretStorage(input, dependencies);
      // The backup comes first, because its key can be valid when the identity's keys are not.
      await backup.refreshBackup(await readSecret(BACKUP_SECRET_NAME));
      await importIdentity(readSecret, dependencies);
      await signOwnDevice(dependencies);
      await updateTrust();
    },

    async createRecoveryKey(password) {
      const { hasIdentity, hasBackup, isLocked } = await fetchAccountState();
      if (isLocked) throw new RecoveryError("verificationRequired");
      if (!hasIdentity) await createIdentity(password, dependencies);
      if (!hasBackup) await backup.createBackup();
      return completeSetup();
    },

    async resetIdentity(password) {
      await replaceIdentity(password, dependencies);
      await backup.createBackup();
      return completeSetup();
    }
  };
}
