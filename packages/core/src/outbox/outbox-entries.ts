import { readString, type RoomEvent } from "../matrix";
import {
  parseMessageContent,
  readReplyToEventId,
  type FailedChange,
  type SendState
} from "../messages";
import {
  insertRows,
  JSON_LIST,
  selectValues,
  type Reader,
  type Transaction
} from "../storage";
import { updateThreadSummaries } from "../threads";
import type { NewEvent } from "./types";

export interface OutboxEntry {
  txnId: string;
  roomId: string;
  type: string;
  content: string;
  mediaUrl: string | null;
  preparation: string | null;
  action: FailedChange["action"] | null;
  targetEventId: string | null;
  sendState: SendState;
  failureCount: number;
  firstAttemptTs: number | null;
  attemptDeviceId: string | null;
  eventId: string | null;
}

/** An entry is left `sending` when the process dies during an attempt. */
export const IS_PENDING_ENTRY_SQL = "sendState IN ('queued', 'sending')";

export async function insertEntry(
  transaction: Transaction,
  event: NewEvent & { txnId: string },
  ts: number
): Promise<void> {
  const { roomId, txnId, type, replyToEventId, preparation, change } = event;
  const content = replyToEventId
    ? {
        ...event.content,
        "m.relates_to": { "m.in_reply_to": { event_id: replyToEventId } }
      }
    : event.content;
  if (change) {
    // Retrying the failed change later would undo the new one.
    await transaction.execute(
      "DELETE FROM outbox WHERE targetEventId = ? AND action = ? AND sendState = 'failed'",
      [change.targetEventId, change.action]
    );
  }
  await insertRows(transaction, "outbox", [
    {
      roomId,
      txnId,
      type,
      ts,
      ...change,
      ...parseMessageContent(type, content),
      content: JSON.stringify(content),
      preparation: preparation ? JSON.stringify(preparation) : null,
      replyToEventId: readReplyToEventId(content)
    }
  ]);
  await updateThreadSummaries(transaction, [roomId]);
}

/** Returns false if the entry has been discarded, or replaced by its echo. */
export async function updateEntry(
  transaction: Transaction,
  entry: OutboxEntry,
  changes: Partial<OutboxEntry>
): Promise<boolean> {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  const updatedRows = await transaction.selectRows(
    `UPDATE outbox SET ${assignments.join()} WHERE txnId = ? RETURNING id`,
    [...Object.values(changes), entry.txnId]
  );
  await updateThreadSummaries(transaction, [entry.roomId]);
  return updatedRows.length > 0;
}

export async function deleteEntry(
  transaction: Transaction,
  entry: OutboxEntry
): Promise<void> {
  await transaction.execute("DELETE FROM outbox WHERE txnId = ?", [
    entry.txnId
  ]);
  await updateThreadSummaries(transaction, [entry.roomId]);
}

export async function readFailedEntry(
  reader: Reader,
  txnId: string
): Promise<OutboxEntry | undefined> {
  const [entry] = await reader.selectRows<OutboxEntry>(
    "SELECT * FROM outbox WHERE txnId = ? AND sendState = 'failed'",
    [txnId]
  );
  return entry;
}

/** An entry that has failed for good, or of which the homeserver has seen nothing. */
export async function readDiscardableEntry(
  reader: Reader,
  txnId: string
): Promise<OutboxEntry | undefined> {
  const [entry] = await reader.selectRows<OutboxEntry>(
    "SELECT * FROM outbox WHERE txnId = ? AND (sendState = 'failed' OR firstAttemptTs IS NULL)",
    [txnId]
  );
  return entry;
}

export async function readNextPendingEntry(
  reader: Reader,
  roomId: string
): Promise<OutboxEntry | undefined> {
  const [entry] = await reader.selectRows<OutboxEntry>(
    `SELECT * FROM outbox WHERE roomId = ? AND ${IS_PENDING_ENTRY_SQL} ORDER BY id LIMIT 1`,
    [roomId]
  );
  return entry;
}

export function readPendingRoomIds(reader: Reader): Promise<string[]> {
  return selectValues<string>(
    reader,
    `SELECT DISTINCT roomId FROM outbox WHERE ${IS_PENDING_ENTRY_SQL}`
  );
}

/** Deletes the entries that came back among `ownEvents`, whatever their send state. */
export async function deleteEchoedEntries(
  transaction: Transaction,
  ownEvents: readonly RoomEvent[]
): Promise<void> {
  if (ownEvents.length === 0) return;
  await transaction.execute(
    `DELETE FROM outbox WHERE txnId IN ${JSON_LIST} OR eventId IN ${JSON_LIST}`,
    [
      JSON.stringify(
        ownEvents.flatMap(
          event => readString(event.unsigned, "transaction_id") ?? []
        )
      ),
      JSON.stringify(ownEvents.map(event => event.event_id))
    ]
  );
}
