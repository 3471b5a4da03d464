import type {
  Bridge,
  DeliveryFailure,
  Network,
  UnconfirmedBridge
} from "../bridges";
import type { Observable } from "../runtime";
import type { BotMessage } from "./bot-messages";
import type { LoginTarget } from "./login-plan";
import type { LoginFlow, LoginStep } from "./login-steps";
import type { SetupFinding } from "./setup-check";

export interface LoginRequest extends LoginTarget {
  botUserId: string;
  network: Network;
}

export interface LoginProgress {
  step: LoginStep;
  /** True from `submitInput` until the next step. */
  isSubmitting: boolean;
  /** Empty if the bridge has a single flow. */
  flows: LoginFlow[];
  flowId: string | null;
  /** What the bot has said during this attempt, oldest first. */
  messages: BotMessage[];
  /** Whether inputs are hidden from the homeserver. */
  isEncrypted: boolean;
}

export interface LoginAttempt {
  progress: Observable<LoginProgress>;
  /** Starts, or starts again with the same flow. */
  startLogin(): void;
  selectFlow(flowId: string): void;
  /** Answers the current step. Rejects, leaving the step as it is, if the text is too long or could not be sent. */
  submitInput(text: string): Promise<void>;
  /** Also ends the login at the bridge, if it is still open there. */
  cancelLogin(): void;
}

/** A method that talks to a bot rejects with `BridgeCommandError` or a request error. */
export interface BridgeService {
  listBridges(): Promise<Bridge[]>;
  listUnconfirmedBridges(): Promise<UnconfirmedBridge[]>;
  /** Searches the homeserver for further bridges. */
  discoverBridges(): Promise<void>;
  /** Trusts the bot whose ID the user typed, and returns that ID. Rejects with `BotIdError`. */
  addBridge(text: string): Promise<string>;
  setBridgeTrusted(botUserId: string, isTrusted: boolean): Promise<void>;
  /** Asks the bot for its logins, unless that was done within `maxAgeMs`. Its silence is stored, not thrown. */
  refreshStatus(botUserId: string, maxAgeMs: number): Promise<void>;
  /** Adds the prefix, and resolves with the bot's first reply. */
  runCommand(botUserId: string, command: string): Promise<BotMessage>;
  /** Has no effect until `startLogin` is called. */
  createLoginAttempt(request: LoginRequest): LoginAttempt;
  /** The request that restores the login of a portal. Null for a replaced portal and for any other room. */
  getReconnectRequest(roomId: string): Promise<LoginRequest | null>;
  logOut(botUserId: string, loginId: string): Promise<void>;
  getSetupFindings(botUserId: string): Promise<SetupFinding[]>;
  /** Null unless the message's `sendState` is `undelivered`. */
  getDeliveryFailure(eventId: string): Promise<DeliveryFailure | null>;
}
