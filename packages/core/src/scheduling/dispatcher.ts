import type { OnlineJobFactory } from "../matrix";
import { readMessage } from "../messages";
import {
  createTextContent,
  SendRefusedError,
  type EventQueue
} from "../outbox";
import type { Clock, Observable } from "../runtime";
import {
  selectValues,
  type Reader,
  type Store,
  type Transaction
} from "../storage";
import { readDueRows, type ScheduledMessageRow } from "./message-rows";

/** A timer does not follow a change of the clock, so no wait is longer than this. */
const MAX_WAIT_MS = 30_000;

export interface DispatcherDependencies {
  store: Store;
  outbox: EventQueue;
  clock: Clock;
  isOnline: Observable<boolean>;
  syncNow: () => Promise<void>;
  createJob: OnlineJobFactory;
  signal: AbortSignal;
}

/** Resolves with the `txnId`. A quote is dropped if its message is gone or in another room. */
export async function queueScheduledRow(
  transaction: Transaction,
  outbox: EventQueue,
  { roomId, body, replyToEventId }: ScheduledMessageRow
): Promise<string> {
  const quote = replyToEventId
    ? await readMessage(transaction, replyToEventId)
    : null;
  const keepsQuote = quote?.roomId === roomId && quote.kind !== "deleted";
  return outbox.queueEventInTransaction(transaction, {
    roomId,
    type: "m.room.message",
    content: await createTextContent(transaction, roomId, body),
    replyToEventId: keepsQuote ? replyToEventId : null
  });
}

async function dispatchRow(
  transaction: Transaction,
  outbox: EventQueue,
  row: ScheduledMessageRow
) {
  try {
    const txnId = await queueScheduledRow(transaction, outbox, row);
    await transaction.execute(
      "UPDATE scheduled_messages SET state = 'sent', body = '', txnId = ? WHERE id = ?",
      [txnId, row.id]
    );
  } catch (error) {
    if (!(error instanceof SendRefusedError)) throw error;
    await transaction.execute(
      "UPDATE scheduled_messages SET state = 'failed', refusal = ? WHERE id = ?",
      [JSON.stringify({ reason: error.reason, limit: error.limit }), row.id]
    );
  }
  transaction.markChanged("inbox");
}

async function readNextSendAt(reader: Reader): Promise<number | null> {
  const [sendAt = null] = await selectValues<number | null>(
    reader,
    "SELECT min(sendAt) FROM scheduled_messages WHERE state = 'pending'"
  );
  return sendAt;
}

/** Sends each message at its time while the process runs and is online. */
export function startDispatcher({
  store,
  outbox,
  clock,
  isOnline,
  syncNow,
  createJob,
  signal
}: DispatcherDependencies) {
  const readCurrentlyDueRows = (reader: Reader) =>
    readDueRows(reader, clock.getTime());

  async function sendDueMessages() {
    if ((await store.read(readCurrentlyDueRows)).length === 0) return;
    // In the background, the stored connection and bridge states can be hours old.
    await syncNow();
    if (!isOnline.getValue()) return;
    await store.write(async transaction => {
      for (const row of await readCurrentlyDueRows(transaction))
        await dispatchRow(transaction, outbox, row);
    });
  }

  let timerController = new AbortController();
  signal.addEventListener("abort", () => timerController.abort());
  const job = createJob("scheduling.dispatch", async () => {
    timerController = new AbortController();
    await sendDueMessages();
    const sendAt = await store.read(readNextSendAt);
    if (sendAt === null) return;
    const delayMs = Math.max(0, sendAt - clock.getTime());
    await clock.waitFor(Math.min(delayMs, MAX_WAIT_MS), timerController.signal);
    job.requestRun();
  });

  function restartTimer() {
    timerController.abort();
    job.requestRun();
  }

  return { sendDueMessages, restartTimer };
}
