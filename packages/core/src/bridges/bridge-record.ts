import {
  selectValues,
  upsertRows,
  type Reader,
  type Transaction
} from "../storage";
import type { Network } from "./network";

/** A row of `bridges`. */
export type BridgeRecord = {
  botUserId: string;
  isTrusted: number;
  network: Network | null;
  commandPrefix: string | null;
  provisioningUrl: string | null;
  listedTs: number | null;
  unansweredTs: number | null;
  checkedTs: number | null;
  failedCheckCount: number;
};

export async function readBridgeRecord(
  reader: Reader,
  botUserId: string
): Promise<BridgeRecord | undefined> {
  const [record] = await reader.selectRows<BridgeRecord>(
    "SELECT * FROM bridges WHERE botUserId = ?",
    [botUserId]
  );
  return record;
}

/** Announces a change to the bridge, and to every thread whose reply route depends on it. */
export async function markBridgeChanged(
  transaction: Transaction,
  botUserId: string
): Promise<void> {
  const roomIds = await selectValues<string>(
    transaction,
    "SELECT roomId FROM rooms WHERE threadId IN (SELECT threadId FROM rooms WHERE botUserId = ?)",
    [botUserId]
  );
  transaction.markChanged("bridges");
  if (roomIds.length > 0) transaction.markChanged("thread", roomIds);
}

export async function updateBridgeRecord(
  transaction: Transaction,
  botUserId: string,
  changes: Partial<BridgeRecord>
): Promise<void> {
  await upsertRows(
    transaction,
    "bridges",
    ["botUserId"],
    [{ botUserId, ...changes }]
  );
  await markBridgeChanged(transaction, botUserId);
}
