export type SendRefusalReason =
  "emptyMessage" | "messageTooLong" | "bridgeNotConnected" | "roomUnavailable";

/** The message was not queued, so the caller must keep its text. */
export class SendRefusedError extends Error {
  override name = "SendRefusedError";
  readonly reason: SendRefusalReason;

  constructor(reason: SendRefusalReason, roomId: string) {
    super(`Cannot send to roomId ${roomId}: ${reason}`);
    this.reason = reason;
  }
}

export interface OutboxService {
  /**
   * Queues `text` for `roomId`, the destination that the user was shown, and
   * deletes the thread's draft. Resolves once stored; rejects with `SendRefusedError`.
   */
  sendText(roomId: string, text: string): Promise<void>;
  /** Queues a failed message again under the same `txnId`. Rejects with `SendRefusedError`. */
  retryMessage(txnId: string): Promise<void>;
  /** Queues a copy of an `undelivered` message under a new `txnId`, once. Rejects with `SendRefusedError`. */
  resendMessage(eventId: string): Promise<void>;
  /** Deletes a failed message. */
  discardMessage(txnId: string): Promise<void>;
}
