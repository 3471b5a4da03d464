import type { SendRefusal } from "../messages";
import { IS_PENDING_ENTRY_SQL } from "../outbox";
import { selectValues, type Reader, type Transaction } from "../storage";
import { attachThreads } from "./attach-threads";
import { AlreadySentError } from "./errors";
import { MAX_ON_TIME_DELAY_MS } from "./time-rules";
import type { ScheduledMessage, ScheduleOutcome } from "./types";

export interface ScheduledMessageRow extends Omit<
  ScheduledMessage,
  "refusal" | "thread"
> {
  replyToEventId: string | null;
  refusal: string | null;
}

export const IS_SCHEDULED_SQL = "state IN ('pending', 'failed')";

export async function readScheduledRow(
  reader: Reader,
  id: string
): Promise<ScheduledMessageRow> {
  const [row] = await reader.selectRows<ScheduledMessageRow>(
    `SELECT * FROM scheduled_messages WHERE id = ? AND ${IS_SCHEDULED_SQL}`,
    [id]
  );
  if (!row)
    throw new AlreadySentError(
      `The message with id ${id} is no longer scheduled`
    );
  return row;
}

export function readDueRows(
  reader: Reader,
  nowTs: number
): Promise<ScheduledMessageRow[]> {
  return reader.selectRows<ScheduledMessageRow>(
    "SELECT * FROM scheduled_messages WHERE state = 'pending' AND sendAt <= ? ORDER BY sendAt, rowid",
    [nowTs]
  );
}

export async function readScheduledMessages(
  reader: Reader
): Promise<ScheduledMessage[]> {
  const rows = await reader.selectRows<
    Omit<ScheduledMessageRow, "replyToEventId">
  >(
    `SELECT id, roomId, network, body, sendAt, state, refusal FROM scheduled_messages
     WHERE ${IS_SCHEDULED_SQL} ORDER BY sendAt, rowid`
  );
  return (await attachThreads(reader, rows)).map(row => ({
    ...row,
    refusal: row.refusal ? (JSON.parse(row.refusal) as SendRefusal) : null
  }));
}

/** Includes what waits in the outbox, except for uploads, which can outlast a short task. */
export function readUnsentTimes(reader: Reader): Promise<number[]> {
  return selectValues<number>(
    reader,
    `SELECT sendAt FROM scheduled_messages WHERE state = 'pending'
     UNION ALL SELECT ts FROM outbox WHERE ${IS_PENDING_ENTRY_SQL} AND preparation IS NULL`
  );
}

const IS_ON_HOMESERVER_SQL = `(
  txnId IN (SELECT txnId FROM outbox WHERE sendState = 'sent') OR EXISTS (
    SELECT 1 FROM events
    WHERE roomId = scheduled_messages.roomId AND txnId = scheduled_messages.txnId))`;

/** Of the messages that have left the outbox, only the late ones keep a row, for their label. */
export async function takeOutcomes(
  transaction: Transaction,
  nowTs: number
): Promise<ScheduleOutcome[]> {
  await transaction.execute(
    `DELETE FROM scheduled_messages WHERE state = 'sent' AND NOT isOutcomeReported
       AND iif(${IS_ON_HOMESERVER_SQL}, sendAt >= ?, txnId NOT IN (SELECT txnId FROM outbox))`,
    [nowTs - MAX_ON_TIME_DELAY_MS]
  );
  const rows = await transaction.selectRows<Omit<ScheduleOutcome, "thread">>(
    `UPDATE scheduled_messages SET isOutcomeReported = 1
     WHERE NOT isOutcomeReported AND (state = 'failed' OR (state = 'sent' AND ${IS_ON_HOMESERVER_SQL}))
     RETURNING id, roomId, network, sendAt, iif(state = 'sent', 'late', 'failed') AS kind`
  );
  if (rows.length > 0) transaction.markChanged("inbox");
  return attachThreads(transaction, rows);
}
