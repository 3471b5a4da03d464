import {
  isForwardable,
  readMessage,
  REDACTION_EVENT_TYPE,
  type Message
} from "../messages";
import type { Store, Transaction } from "../storage";
import { createForwardedEvent } from "./forwarded-event";
import { createTextContent } from "./text-content";
import { toggleReaction } from "./toggle-reaction";
import { SendRefusedError, type EventQueue } from "./types";

/** Identifies a message. `eventId` is null while it is still in the outbox. */
export type MessageReference = Pick<Message, "roomId" | "eventId">;

/** Each method resolves once its events are queued, or rejects with `SendRefusedError`. */
export interface MessageActionService {
  /** Does nothing if `text` is the current text. */
  editMessage(target: MessageReference, text: string): Promise<void>;
  deleteMessage(target: MessageReference): Promise<void>;
  /** Adds the user's reaction `key`, or removes it if it is there. */
  toggleReaction(target: MessageReference, key: string): Promise<void>;
  /** Sends a copy to `roomId`, the destination that the user was shown. */
  forwardMessage(target: MessageReference, roomId: string): Promise<void>;
}

export function createMessageActionService({
  store,
  outbox
}: {
  store: Store;
  outbox: EventQueue;
}): MessageActionService {
  /** Runs `act` on the target as it is now, which may differ from what the screen showed. */
  function actOnMessage(
    { roomId, eventId }: MessageReference,
    act: (
      transaction: Transaction,
      message: Message & { eventId: string }
    ) => Promise<unknown>
  ) {
    return store.write(async transaction => {
      if (eventId === null) throw new SendRefusedError("targetNotSent", roomId);
      const message = await readMessage(transaction, eventId);
      if (!message) throw new SendRefusedError("targetUnavailable", roomId);
      await act(transaction, { ...message, eventId });
    });
  }

  return {
    editMessage: (target, text) =>
      actOnMessage(target, async (transaction, message) => {
        const { roomId, eventId } = message;
        const newContent = {
          ...(await createTextContent(transaction, roomId, text)),
          msgtype: message.content.msgtype
        };
        if (text.trim() === message.body) return;
        await outbox.queueEventInTransaction(transaction, {
          roomId,
          type: "m.room.message",
          content: {
            msgtype: newContent.msgtype,
            body: `* ${text.trim()}`,
            "m.new_content": newContent,
            "m.relates_to": { rel_type: "m.replace", event_id: eventId }
          },
          change: { action: "edit", targetEventId: eventId }
        });
      }),

    deleteMessage: target =>
      actOnMessage(target, (transaction, { roomId, eventId }) =>
        outbox.queueEventInTransaction(transaction, {
          roomId,
          type: REDACTION_EVENT_TYPE,
          content: { redacts: eventId },
          change: { action: "delete", targetEventId: eventId }
        })
      ),

    toggleReaction: (target, key) =>
      actOnMessage(target, (transaction, { roomId, eventId }) =>
        toggleReaction(transaction, outbox, { roomId, eventId, key })
      ),

    forwardMessage: (target, roomId) =>
      actOnMessage(target, (transaction, message) => {
        if (!isForwardable(message))
          throw new SendRefusedError("targetUnavailable", roomId);
        return outbox.queueEventInTransaction(transaction, {
          roomId,
          ...createForwardedEvent(message)
        });
      })
  };
}
