import type {
  AuthenticationPrompt,
  AuthenticationResult
} from "@sheaf/mobile/src/platform/types";

/**
 * A confirmation dialog stands in for the biometric prompt.
 * Set `sessionStorage.screenLock` to "missing" or "failing" to preview those states.
 */
export async function authenticateUser({
  title
}: AuthenticationPrompt): Promise<AuthenticationResult> {
  const screenLock = sessionStorage.getItem("screenLock");
  if (screenLock === "missing") return "noScreenLock";
  if (screenLock === "failing")
    throw new Error('sessionStorage.screenLock is "failing".');
  return confirm(title) ? "authenticated" : "cancelled";
}
