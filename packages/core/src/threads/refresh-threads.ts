import type { Transaction } from "../storage";
import { regroupRooms } from "./regroup-rooms";
import { indexRooms } from "./room-index";
import { updateThreadSummaries } from "./summaries";

/** Updates the index and the threads after the rooms' numbers, names or preferences changed. */
export async function refreshThreads(
  transaction: Transaction,
  roomIds: readonly string[]
): Promise<void> {
  if (roomIds.length === 0) return;
  await indexRooms(transaction, roomIds);
  await updateThreadSummaries(
    transaction,
    await regroupRooms(transaction, roomIds)
  );
}
