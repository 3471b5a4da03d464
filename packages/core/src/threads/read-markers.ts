import {
  isPermanentRefusal,
  readObject,
  sendReadReceipt,
  type JsonObject,
  type MatrixClient,
  type SyncedRoom
} from "../matrix";
import { MESSAGE_KEY_SQL, THREAD_ID_SQL } from "../messages";
import type { PreferenceService } from "../preferences";
import {
  selectValues,
  upsertRows,
  type Reader,
  type Store,
  type Transaction
} from "../storage";
import { updateRoomSummaries } from "./summaries";
import { FIND_UNREAD_SQL } from "./unread-counts";

const RECEIPT_TYPES = ["m.read", "m.read.private"];
/** Per room. Bounds the search for the oldest unread message among those that arrived first. */
const MAX_COMPARED_UNREAD_COUNT = 1000;

/** `content` maps event ID to receipt type to user ID. */
function listReceipts(roomId: string, content: JsonObject) {
  return Object.keys(content).flatMap(eventId =>
    RECEIPT_TYPES.flatMap(source => {
      const receiptsByUserId = readObject(readObject(content, eventId), source);
      return Object.keys(receiptsByUserId ?? {}).map(userId => ({
        roomId,
        eventId,
        source,
        userId
      }));
    })
  );
}

/** Stores what the user has read on any of their devices, and what the other members have read. */
export async function saveReceipts(
  transaction: Transaction,
  ownUserId: string,
  rooms: readonly SyncedRoom[]
): Promise<void> {
  const receipts = rooms.flatMap(({ roomId, ephemeral }) =>
    ephemeral
      .filter(event => event.type === "m.receipt")
      .flatMap(event => listReceipts(roomId, event.content))
  );
  const ownRows = receipts
    .filter(({ userId }) => userId === ownUserId)
    .map(({ userId, ...row }) => row);
  const peerRows = receipts
    .filter(({ userId }) => userId !== ownUserId)
    .map(({ source, ...row }) => row);
  await upsertRows(transaction, "read_markers", ["roomId", "source"], ownRows);
  await upsertRows(
    transaction,
    "peer_receipts",
    ["roomId", "userId"],
    peerRows
  );
}

/** Moves the local marker of each unread room to its last event, and queues a receipt for it. */
export async function advanceReadMarkers(
  transaction: Transaction,
  threadId: string
): Promise<void> {
  const roomIds = await selectValues<string>(
    transaction,
    `INSERT OR REPLACE INTO read_markers (roomId, source, eventId, isReceiptPending)
     SELECT rooms.roomId, 'local', eventId, 1 FROM rooms
     JOIN events ON id = (SELECT id FROM events WHERE roomId = rooms.roomId ORDER BY position DESC LIMIT 1)
     WHERE threadId = ${THREAD_ID_SQL} AND (unread > 0 OR serverUnread > 0) AND position IS NOT readPosition
     RETURNING roomId`,
    [threadId]
  );
  await updateRoomSummaries(transaction, roomIds);
}

export async function sendPendingReceipts({
  store,
  client,
  preferences
}: {
  store: Store;
  client: MatrixClient;
  preferences: PreferenceService;
}): Promise<void> {
  const receipts = await store.read(reader =>
    reader.selectRows<{ roomId: string; eventId: string }>(
      "SELECT roomId, eventId FROM read_markers WHERE isReceiptPending"
    )
  );
  for (const { roomId, eventId } of receipts) {
    // A private receipt still clears the unread count on the user's other devices.
    const type = preferences.getValue().sendsReadReceipts
      ? "m.read"
      : "m.read.private";
    try {
      await sendReadReceipt(client, { roomId, eventId, type });
    } catch (error) {
      // A refused receipt, as in a room that the user has left, must not block the others.
      if (!isPermanentRefusal(error)) throw error;
    }
    await store.write(transaction =>
      transaction.execute(
        "UPDATE read_markers SET isReceiptPending = 0 WHERE roomId = ? AND eventId = ?",
        [roomId, eventId]
      )
    );
  }
}

export async function readFirstUnreadKey(
  reader: Reader,
  threadId: string
): Promise<string | null> {
  const [key] = await selectValues<string>(
    reader,
    `SELECT ${MESSAGE_KEY_SQL} FROM rooms CROSS JOIN events ON id IN (
       SELECT id FROM messages WHERE ${FIND_UNREAD_SQL} ORDER BY position LIMIT ${MAX_COMPARED_UNREAD_COUNT})
     WHERE rooms.threadId = ${THREAD_ID_SQL} AND unread > 0
     ORDER BY ts, position LIMIT 1`,
    [threadId]
  );
  return key ?? null;
}
