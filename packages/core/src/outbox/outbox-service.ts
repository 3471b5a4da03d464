import { claimUndeliveredEvent, ROOM_BRIDGE_STATE_SQL } from "../bridges";
import type { JsonObject, OnlineJob, OnlineJobFactory } from "../matrix";
import { selectValues, type Reader } from "../storage";
import { replaceDraft } from "../threads";
import {
  deleteEntry,
  insertEntry,
  readFailedEntry,
  readPendingRoomIds,
  updateEntry
} from "./outbox-entries";
import { flushRoomQueue, type RoomQueueDependencies } from "./room-queue";
import { SendRefusedError, type OutboxService } from "./types";

/** Leaves room for encryption and federation within the 65,536 bytes of an event. */
const MAX_CONTENT_BYTES = 40_000;
const TXN_ID_BYTES = 16;

interface OutboxDependencies extends RoomQueueDependencies {
  createJob: OnlineJobFactory;
  createRandomHex: (byteCount: number) => string;
}

function assertContentFits(roomId: string, content: JsonObject): void {
  if (
    new TextEncoder().encode(JSON.stringify(content)).length > MAX_CONTENT_BYTES
  ) {
    throw new SendRefusedError("messageTooLong", roomId);
  }
}

async function assertRoomReachable(
  reader: Reader,
  roomId: string
): Promise<void> {
  const [bridgeState] = await selectValues<string>(
    reader,
    `SELECT ${ROOM_BRIDGE_STATE_SQL} FROM rooms WHERE roomId = ? AND membership = 'join'`,
    [roomId]
  );
  if (!bridgeState) throw new SendRefusedError("roomUnavailable", roomId);
  if (bridgeState !== "connected")
    throw new SendRefusedError("bridgeNotConnected", roomId);
}

export function createOutboxService(
  dependencies: OutboxDependencies
): OutboxService {
  const { store, clock, createJob, createRandomHex } = dependencies;

  // One job per room keeps its messages in order without holding up other rooms.
  const jobsByRoomId = new Map<string, OnlineJob>();
  function requestFlush(roomId: string) {
    const job =
      jobsByRoomId.get(roomId) ??
      createJob("outbox.room", () => flushRoomQueue(roomId, dependencies));
    jobsByRoomId.set(roomId, job);
    job.requestRun();
  }

  createJob("outbox.resume", async () => {
    for (const roomId of await store.read(readPendingRoomIds))
      requestFlush(roomId);
  });

  return {
    async sendText(roomId, text) {
      const content = { msgtype: "m.text", body: text.trim() };
      if (content.body === "")
        throw new SendRefusedError("emptyMessage", roomId);
      assertContentFits(roomId, content);

      const event = {
        roomId,
        txnId: createRandomHex(TXN_ID_BYTES),
        type: "m.room.message",
        content
      };
      await store.write(async transaction => {
        await assertRoomReachable(transaction, roomId);
        await insertEntry(transaction, event, clock.getTime());
        await replaceDraft(transaction, roomId, "");
      });
      requestFlush(roomId);
    },

    retryMessage: txnId =>
      store.write(async transaction => {
        const entry = await readFailedEntry(transaction, txnId);
        if (!entry) return;
        await assertRoomReachable(transaction, entry.roomId);
        await updateEntry(transaction, entry, {
          sendState: "queued",
          failureCount: 0,
          firstAttemptTs: null
        });
        requestFlush(entry.roomId);
      }),

    resendMessage: eventId =>
      store.write(async transaction => {
        const event = await claimUndeliveredEvent(transaction, eventId);
        if (!event) return;
        await assertRoomReachable(transaction, event.roomId);
        const txnId = createRandomHex(TXN_ID_BYTES);
        await insertEntry(transaction, { ...event, txnId }, clock.getTime());
        requestFlush(event.roomId);
      }),

    discardMessage: txnId =>
      store.write(async transaction => {
        const entry = await readFailedEntry(transaction, txnId);
        if (entry) await deleteEntry(transaction, entry);
      })
  };
}
