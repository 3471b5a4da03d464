import type { SendState } from "../messages";
import { queueQuickReply, type QuickReplyResult } from "../notifications";
import {
  SendRefusedError,
  type EventQueue,
  type OutboxService
} from "../outbox";
import type { Clock, Observable } from "../runtime";
import {
  insertRows,
  selectValues,
  waitForStoredValue,
  type Reader,
  type Store,
  type Transaction
} from "../storage";
import type { ThreadService } from "../threads";
import type { ReplyRequest, ReplyResult } from "./schemas";

/** The user is looking at a spinner, and iOS grants the phone about 30 seconds in all. */
const DELIVERY_TIMEOUT_MS = 10_000;

export interface WatchReplyDependencies {
  store: Store;
  outbox: EventQueue & Pick<OutboxService, "retryMessage">;
  threads: Pick<ThreadService, "markThreadRead">;
  syncNow: () => Promise<void>;
  connectivity: Observable<boolean>;
  clock: Clock;
  signal: AbortSignal;
}

/** The result is committed with the outbox entry, so that a restart cannot repeat the reply. */
async function queueReplyOnce(
  transaction: Transaction,
  outbox: EventQueue,
  request: ReplyRequest
): Promise<QuickReplyResult & { isRepeated: boolean }> {
  const { requestId } = request;
  const [storedResult] = await transaction.selectRows<QuickReplyResult>(
    "SELECT status, txnId FROM watch_replies WHERE requestId = ?",
    [requestId]
  );
  if (storedResult) return { ...storedResult, isRepeated: true };

  const result = await queueQuickReply(transaction, outbox, request);
  await insertRows(transaction, "watch_replies", [{ requestId, ...result }]);
  return { ...result, isRepeated: false };
}

/** Undefined while the outbox is still trying. A discarded message counts as failed. */
async function readFinalStatus(reader: Reader, roomId: string, txnId: string) {
  const [sendState] = await selectValues<SendState>(
    reader,
    `SELECT sendState FROM outbox WHERE txnId = ?
     UNION ALL SELECT 'sent' FROM events WHERE roomId = ? AND txnId = ? LIMIT 1`,
    [txnId, roomId, txnId]
  );
  if (sendState === "queued" || sendState === "sending") return undefined;
  return sendState === "sent" ? "sent" : "failed";
}

async function waitForDelivery(
  roomId: string,
  txnId: string,
  dependencies: WatchReplyDependencies
): Promise<ReplyResult> {
  // In the background, the outbox stays paused until a sync has succeeded.
  void dependencies.syncNow();
  const status = await waitForStoredValue(
    dependencies,
    reader => readFinalStatus(reader, roomId, txnId),
    dependencies.connectivity.getValue() ? DELIVERY_TIMEOUT_MS : 0
  );
  return { status: status ?? "queued" };
}

export async function sendWatchReply(
  request: ReplyRequest,
  dependencies: WatchReplyDependencies
): Promise<ReplyResult> {
  const { store, outbox, threads } = dependencies;
  const reply = await store.write(transaction =>
    queueReplyOnce(transaction, outbox, request)
  );
  if (reply.status !== "queued") return { status: reply.status };

  if (!reply.isRepeated) await threads.markThreadRead(request.roomId);
  try {
    if (reply.isRepeated) await outbox.retryMessage(reply.txnId);
  } catch (error) {
    if (!(error instanceof SendRefusedError)) throw error;
    return { status: "failed" };
  }
  return waitForDelivery(request.roomId, reply.txnId, dependencies);
}
