export type { BackupService, BackupStatus } from "./backup/backup-service";
export type { AccountDevice } from "./devices/device-service";
export { InteractiveAuthError } from "./devices/interactive-auth";
export type {
  VerificationEmoji,
  VerificationState
} from "./devices/verification-flow";
export { createCryptoEngine, type CryptoEngine } from "./engine/crypto-engine";
export { RecoveryError } from "./recovery/errors";
export { formatRecoveryInput } from "./recovery/recovery-key";
export type { RecoveryOptions } from "./recovery/recovery-service";
export type { SubtleCrypto } from "./recovery/subtle-crypto";
export * from "./rooms/encryption-level";
export * from "./start-encryption";
