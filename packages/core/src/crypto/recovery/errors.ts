export type RecoveryFailure =
  /** The input is too long, or it is not a recovery key and the account has no passphrase. */
  | "malformedKey"
  | "wrongKey"
  | "noRecoveryKey"
  /** The key is right, but secret storage does not hold the account's current identity. */
  | "outdatedSecrets"
  /** The account has an identity or backup whose private key this device lacks. */
  | "verificationRequired";

/** The homeserver's data is unchanged. */
export class RecoveryError extends Error {
  override name = "RecoveryError";
  readonly reason: RecoveryFailure;

  constructor(reason: RecoveryFailure, options?: ErrorOptions) {
    super(`Recovery failed: ${reason}`, options);
    this.reason = reason;
  }
}
