import type { BasicEvent, JsonObject, OutgoingEvent } from "../matrix";
import type { FailedChange, SendRefusal, SendRefusalReason } from "../messages";
import type { Transaction } from "../storage";

/** The message was not queued, so the caller must keep its text. */
export class SendRefusedError extends Error implements SendRefusal {
  override name = "SendRefusedError";
  readonly reason: SendRefusalReason;
  readonly limit?: number;

  constructor(reason: SendRefusalReason, roomId: string, limit?: number) {
    super(`Cannot send to roomId ${roomId}: ${reason}`);
    this.reason = reason;
    this.limit = limit;
  }
}

export interface NewEvent extends BasicEvent {
  /** The destination that the user was shown. */
  roomId: string;
  /** The message to quote, which must be in the same room. */
  replyToEventId?: string | null;
  /** The input of the `ContentPreparer`. It never leaves the device. */
  preparation?: JsonObject;
  /** Set on an event that changes a message instead of being one. */
  change?: { action: FailedChange["action"]; targetEventId: string };
}

/** Returns the content to send, as after an upload. Once it has succeeded for an entry, it is not called again. */
export type ContentPreparer = (
  event: OutgoingEvent,
  preparation: JsonObject,
  signal: AbortSignal
) => Promise<JsonObject>;

/** The way into the outbox for core services. Each method resolves with the `txnId` or rejects with `SendRefusedError`. */
export interface EventQueue {
  queueEvent(event: NewEvent): Promise<string>;
  queueEventInTransaction(
    transaction: Transaction,
    event: NewEvent
  ): Promise<string>;
}

export interface OutboxService {
  /**
   * Queues `text` for `roomId`, the destination that the user was shown, and
   * deletes the thread's draft unless `keepsDraft` is set. Resolves once stored;
   * rejects with `SendRefusedError`.
   */
  sendText(
    roomId: string,
    text: string,
    options?: Pick<NewEvent, "replyToEventId"> & { keepsDraft?: boolean }
  ): Promise<void>;
  /** Queues a failed entry again under the same `txnId`. Rejects with `SendRefusedError`. */
  retryMessage(txnId: string): Promise<void>;
  /** Queues a copy of an `undelivered` message under a new `txnId`, once. Rejects with `SendRefusedError`. */
  resendMessage(eventId: string): Promise<void>;
  /** Deletes an entry that has failed or has not been sent yet. Resolves with false if it is too late. */
  discardMessage(txnId: string): Promise<boolean>;
}
