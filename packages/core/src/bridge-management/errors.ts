export type BridgeCommandFailure =
  /** The homeserver has the command, but the bot did not answer in time. */
  | "notResponding"
  /** The bot declined to join a room with this user. */
  | "notPermitted"
  /** The bot answered, but did not carry out the command. */
  | "rejected"
  | "offline";

export class BridgeCommandError extends Error {
  override name = "BridgeCommandError";
  readonly reason: BridgeCommandFailure;

  constructor(reason: BridgeCommandFailure, botUserId: string) {
    super(`The command to botUserId ${botUserId} failed: ${reason}`);
    this.reason = reason;
  }
}

export type BotIdProblem =
  "invalidId" | "otherServer" | "ownAccount" | "notFound";

export class BotIdError extends Error {
  override name = "BotIdError";
  readonly reason: BotIdProblem;

  constructor(reason: BotIdProblem, text: string) {
    super(`"${text}" cannot be a bot's user ID: ${reason}`);
    this.reason = reason;
  }
}

/** Nothing was sent to the bot. */
export class BotTextTooLongError extends Error {
  override name = "BotTextTooLongError";
}
