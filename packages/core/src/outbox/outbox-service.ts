import { claimUndeliveredEvent } from "../bridges";
import type { OnlineJob, OnlineJobFactory } from "../matrix";
import type { Transaction } from "../storage";
import { replaceDraft } from "../threads";
import {
  deleteEntry,
  insertEntry,
  readDiscardableEntry,
  readFailedEntry,
  readPendingRoomIds,
  updateEntry
} from "./outbox-entries";
import { flushRoomQueue, type RoomQueueDependencies } from "./room-queue";
import {
  assertRelationAllowed,
  assertRoomReachable,
  assertSendable
} from "./send-checks";
import { createTextContent } from "./text-content";
import type { EventQueue, NewEvent, OutboxService } from "./types";

const TXN_ID_BYTES = 16;

interface OutboxDependencies extends RoomQueueDependencies {
  createJob: OnlineJobFactory;
  createRandomHex: (byteCount: number) => string;
}

export function createOutboxService(
  dependencies: OutboxDependencies
): OutboxService & EventQueue {
  const { store, clock, createJob, createRandomHex } = dependencies;
  const preparationsByTxnId = new Map<string, AbortController>();

  // One job per room keeps its messages in order without holding up other rooms.
  const jobsByRoomId = new Map<string, OnlineJob>();
  function requestFlush(roomId: string) {
    const job =
      jobsByRoomId.get(roomId) ??
      createJob("outbox.room", () =>
        flushRoomQueue(roomId, preparationsByTxnId, dependencies)
      );
    jobsByRoomId.set(roomId, job);
    job.requestRun();
  }

  createJob("outbox.resume", async () => {
    for (const roomId of await store.read(readPendingRoomIds))
      requestFlush(roomId);
  });

  async function queueEventInTransaction(
    transaction: Transaction,
    event: NewEvent
  ) {
    const txnId = createRandomHex(TXN_ID_BYTES);
    await assertSendable(transaction, event, clock.getTime());
    await insertEntry(transaction, { ...event, txnId }, clock.getTime());
    // The job's first read waits for this transaction.
    requestFlush(event.roomId);
    return txnId;
  }

  return {
    queueEventInTransaction,

    queueEvent: event =>
      store.write(transaction => queueEventInTransaction(transaction, event)),

    sendText: (roomId, text, { replyToEventId, keepsDraft } = {}) =>
      store.write(async transaction => {
        await queueEventInTransaction(transaction, {
          replyToEventId,
          roomId,
          type: "m.room.message",
          content: await createTextContent(transaction, roomId, text)
        });
        if (!keepsDraft) await replaceDraft(transaction, roomId, "");
      }),

    retryMessage: txnId =>
      store.write(async transaction => {
        const entry = await readFailedEntry(transaction, txnId);
        if (!entry) return;
        const { roomId, action, targetEventId } = entry;
        await assertRoomReachable(transaction, roomId);
        // The network's time limit for an edit or deletion may have passed since.
        if (action && targetEventId) {
          const relation = { roomId, action, targetEventId };
          await assertRelationAllowed(transaction, relation, clock.getTime());
        }
        await updateEntry(transaction, entry, {
          sendState: "queued",
          failureCount: 0,
          firstAttemptTs: null
        });
        requestFlush(roomId);
      }),

    resendMessage: eventId =>
      store.write(async transaction => {
        const event = await claimUndeliveredEvent(transaction, eventId);
        if (event) await queueEventInTransaction(transaction, event);
      }),

    discardMessage: txnId =>
      store.write(async transaction => {
        const entry = await readDiscardableEntry(transaction, txnId);
        if (!entry) return false;
        await deleteEntry(transaction, entry);
        preparationsByTxnId.get(txnId)?.abort();
        return true;
      })
  };
}
