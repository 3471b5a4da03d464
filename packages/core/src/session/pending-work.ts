import { IS_PENDING_ENTRY_SQL } from "../outbox";
import type { Clock, Observable } from "../runtime";
import type { ScheduledMessageService } from "../scheduling";
import { selectValues, type Store } from "../storage";

/** Leaves a margin within the 30 seconds that iOS grants a background task. */
const TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 100;

interface PendingWorkDependencies {
  store: Store;
  syncNow: () => Promise<void>;
  scheduledMessages: Pick<ScheduledMessageService, "sendDueMessages">;
  isOnline: Observable<boolean>;
  clock: Clock;
  signal: AbortSignal;
}

async function hasPendingWork(store: Store): Promise<boolean> {
  const [isPending] = await store.read(reader =>
    selectValues<number>(
      reader,
      `SELECT EXISTS (SELECT 1 FROM outbox WHERE ${IS_PENDING_ENTRY_SQL})
         OR EXISTS (SELECT 1 FROM read_markers WHERE isReceiptPending)
         OR EXISTS (SELECT 1 FROM room_flags WHERE pendingValue IS NOT NULL)
         OR EXISTS (SELECT 1 FROM join_queue WHERE status = 'pending')`
    )
  );
  return Boolean(isPending);
}

/** Syncs, and waits for due and queued messages, receipts and joins while the app is online. */
export async function finishPendingWork({
  store,
  syncNow,
  scheduledMessages,
  isOnline,
  clock,
  signal
}: PendingWorkDependencies): Promise<void> {
  const deadlineTs = clock.getTime() + TIMEOUT_MS;
  const shouldWait = async () =>
    !signal.aborted &&
    isOnline.getValue() &&
    clock.getTime() < deadlineTs &&
    (await hasPendingWork(store));

  await syncNow();
  await scheduledMessages.sendDueMessages();
  if (!(await shouldWait())) return;
  while (await shouldWait()) await clock.waitFor(POLL_INTERVAL_MS, signal);
  // The first messages of a room arrive only after joining it.
  await syncNow();
}
