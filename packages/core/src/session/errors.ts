export type DiscoveryFailure =
  | "invalidAddress"
  | "offline"
  | "hostNotFound"
  | "connectionFailed"
  | "timeout"
  | "untrustedCertificate"
  | "notMatrixServer"
  | "serverError"
  /** The well-known file of an HTTPS address names an `http://` homeserver. */
  | "insecureRedirect"
  | "serverTooOld"
  /** The server offers neither password nor SSO sign-in. */
  | "noSupportedLogin"
  /** The address is `http://` and not loopback. Confirm, then pass `allowPlainHttp`. */
  | "plainHttpUnconfirmed";

export class DiscoveryError extends Error {
  override name = "DiscoveryError";
  readonly reason: DiscoveryFailure;

  /** `detail` is technical text for the "Details" disclosure. */
  constructor(reason: DiscoveryFailure, detail: string) {
    super(detail);
    this.reason = reason;
  }
}

export type SignInFailure =
  | "wrongCredentials"
  | "accountDeactivated"
  | "accountLocked"
  | "rateLimited"
  | "unreachable"
  | "ssoCancelled"
  | "ssoFailed"
  /** An expired session's unsent messages belong to another user. Sign out first. */
  | "differentUser"
  | "serverError";

export class SignInError extends Error {
  override name = "SignInError";
  readonly reason: SignInFailure;
  /** Set when `reason` is `rateLimited` and the server named a delay. */
  readonly retryAfterMs: number | null;

  constructor(
    reason: SignInFailure,
    detail: string,
    retryAfterMs: number | null = null
  ) {
    super(detail);
    this.reason = reason;
    this.retryAfterMs = retryAfterMs;
  }
}
