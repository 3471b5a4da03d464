import { readString, type OutgoingEvent, type RoomEvent } from "../matrix";
import { parseMessageContent, type SendState } from "../messages";
import {
  insertRows,
  JSON_LIST,
  selectValues,
  type Reader,
  type Transaction
} from "../storage";
import { updateThreadSummaries } from "../threads";

export interface OutboxEntry {
  txnId: string;
  roomId: string;
  type: string;
  content: string;
  sendState: SendState;
  failureCount: number;
  firstAttemptTs: number | null;
  attemptDeviceId: string | null;
  eventId: string | null;
}

/** An entry is left `sending` when the process dies during an attempt. */
const IS_PENDING_SQL = "sendState IN ('queued', 'sending')";

export async function insertEntry(
  transaction: Transaction,
  event: OutgoingEvent,
  ts: number
): Promise<void> {
  await insertRows(transaction, "outbox", [
    {
      ...event,
      ...parseMessageContent(event.type, event.content),
      content: JSON.stringify(event.content),
      ts
    }
  ]);
  await updateThreadSummaries(transaction, [event.roomId]);
}

/** Does nothing if the entry's echo has already replaced it. */
export async function updateEntry(
  transaction: Transaction,
  entry: OutboxEntry,
  changes: Partial<OutboxEntry>
): Promise<void> {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  await transaction.execute(
    `UPDATE outbox SET ${assignments.join()} WHERE txnId = ?`,
    [...Object.values(changes), entry.txnId]
  );
  await updateThreadSummaries(transaction, [entry.roomId]);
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

export async function readNextPendingEntry(
  reader: Reader,
  roomId: string
): Promise<OutboxEntry | undefined> {
  const [entry] = await reader.selectRows<OutboxEntry>(
    `SELECT * FROM outbox WHERE roomId = ? AND ${IS_PENDING_SQL} ORDER BY id LIMIT 1`,
    [roomId]
  );
  return entry;
}

export function readPendingRoomIds(reader: Reader): Promise<string[]> {
  return selectValues<string>(
    reader,
    `SELECT DISTINCT roomId FROM outbox WHERE ${IS_PENDING_SQL}`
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
