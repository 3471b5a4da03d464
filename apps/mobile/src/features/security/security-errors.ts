import { InteractiveAuthError, RecoveryError } from "@sheaf/core/crypto";
import { TransportError } from "@sheaf/core/matrix";
import { i18n } from "../../i18n";

/** Undefined for no error, and for the request for a password, which is a step and not a failure. */
export function describeSecurityError(error: Error | null): string | undefined {
  if (!error) return undefined;
  if (error instanceof RecoveryError || error instanceof InteractiveAuthError) {
    return error.reason === "passwordRequired"
      ? undefined
      : i18n.t(`security.errors.${error.reason}`);
  }
  return i18n.t(
    error instanceof TransportError
      ? "security.errors.unreachable"
      : "security.errors.unexpected"
  );
}

export function isPasswordError(error: Error | null): boolean {
  return (
    error instanceof InteractiveAuthError &&
    (error.reason === "passwordRequired" || error.reason === "wrongPassword")
  );
}
