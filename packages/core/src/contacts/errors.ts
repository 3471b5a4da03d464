export type NewChatFailure =
  /** The network or homeserver has no such user. */
  | "notFound"
  | "ownAccount"
  | "bridgeNotConnected"
  /** The bot answered with neither a chat nor "not found". */
  | "bridgeRefused"
  /** The room exists, but sync has not delivered it. */
  | "notSynced";

export class NewChatError extends Error {
  override name = "NewChatError";
  readonly reason: NewChatFailure;

  constructor(reason: NewChatFailure, recipient: string) {
    super(`Cannot start a chat with recipient ${recipient}: ${reason}`);
    this.reason = reason;
  }
}

export class WrongBridgeError extends Error {
  override name = "WrongBridgeError";
}
