import {
  isPermanentRefusal,
  readObject,
  sendReadReceipt,
  type JsonObject,
  type MatrixClient,
  type SyncedRoom
} from "../matrix";
import { MESSAGE_KEY_SQL, THREAD_ID_SQL } from "../messages";
import {
  selectValues,
  upsertRows,
  type Reader,
  type Store,
  type Transaction
} from "../storage";
import { IS_UNREAD_SQL, updateRoomSummaries } from "./summaries";

const RECEIPT_TYPES = ["m.read", "m.read.private"];

/** `content` maps event ID to receipt type to user ID. */
function listOwnReceipts(content: JsonObject, userId: string) {
  return Object.keys(content).flatMap(eventId =>
    RECEIPT_TYPES.filter(type =>
      readObject(readObject(readObject(content, eventId), type), userId)
    ).map(source => ({ source, eventId }))
  );
}

/** Stores what the user has read on any of their devices. */
export function saveOwnReceipts(
  transaction: Transaction,
  userId: string,
  rooms: readonly SyncedRoom[]
): Promise<void> {
  const rows = rooms.flatMap(({ roomId, ephemeral }) =>
    ephemeral
      .filter(event => event.type === "m.receipt")
      .flatMap(event => listOwnReceipts(event.content, userId))
      .map(receipt => ({ roomId, ...receipt }))
  );
  return upsertRows(transaction, "read_markers", ["roomId", "source"], rows);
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

export async function sendPendingReceipts(
  store: Store,
  client: MatrixClient
): Promise<void> {
  const receipts = await store.read(reader =>
    reader.selectRows<{ roomId: string; eventId: string }>(
      "SELECT roomId, eventId FROM read_markers WHERE isReceiptPending"
    )
  );
  for (const { roomId, eventId } of receipts) {
    try {
      await sendReadReceipt(client, roomId, eventId);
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
    `SELECT ${MESSAGE_KEY_SQL} FROM rooms CROSS JOIN messages
     WHERE rooms.threadId = ${THREAD_ID_SQL} AND ${IS_UNREAD_SQL}
     ORDER BY ts, position LIMIT 1`,
    [threadId]
  );
  return key ?? null;
}
