import type { BridgeLogin, Network } from "../bridges";
import type { LoginFlow } from "./login-steps";

export interface LoginTarget {
  /** The login to restore. By default, any that has an error. */
  loginId?: string;
  /** Logs in to a further account, also if the existing ones work. */
  isAdditional?: boolean;
}

/** The command that restores or adds the login, given the `logins` that the bot lists. Null if it works already. */
export function selectLoginCommand(
  logins: readonly BridgeLogin[],
  { loginId, isAdditional }: LoginTarget
): string | null {
  const candidates = logins.filter(
    login => login.loginId === (loginId ?? login.loginId)
  );
  if (isAdditional || candidates.length === 0) return "login";
  const failedLogin = candidates.find(login => login.state === "error");
  return failedLogin ? `relogin ${failedLogin.loginId}` : null;
}

/** The flow to start without asking. Null leaves the choice to the user. */
export function selectDefaultFlowId(
  network: Network,
  flows: readonly LoginFlow[]
): string | null {
  // Telegram's own apps log in by phone number, which needs no second screen.
  const preferredFlowId = network === "telegram" ? "phone" : "qr";
  return flows.some(flow => flow.id === preferredFlowId)
    ? preferredFlowId
    : null;
}
