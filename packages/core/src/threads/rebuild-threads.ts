import { reclassifyRooms, type Reclassification } from "../rooms";
import { JSON_LIST, selectValues, type Transaction } from "../storage";
import { saveIdentities } from "./identities";
import { regroupRooms } from "./regroup-rooms";
import { indexRooms } from "./room-index";
import { updateRoomSummaries, updateThreadSummaries } from "./summaries";
import { invalidateUnreadCounts } from "./unread-counts";

/** Derives the identity and thread of classified rooms. Returns the rooms that need `updateRoomSummaries`. */
export async function assignRoomsToThreads(
  transaction: Transaction,
  { rooms, ownGhostRoomIds }: Reclassification
): Promise<string[]> {
  const roomIds = rooms.map(room => room.roomId);
  await invalidateUnreadCounts(transaction, [...roomIds, ...ownGhostRoomIds]);
  await saveIdentities(transaction, rooms);
  await indexRooms(transaction, roomIds);
  return [...(await regroupRooms(transaction, roomIds)), ...ownGhostRoomIds];
}

/** Derives everything that depends on the rooms' stored state again. */
export async function rebuildThreads(
  transaction: Transaction,
  roomIds: readonly string[]
): Promise<void> {
  if (roomIds.length === 0) return;
  const classification = await reclassifyRooms(transaction, roomIds);
  await updateRoomSummaries(
    transaction,
    await assignRoomsToThreads(transaction, classification)
  );
}

/** Deletes the rooms that the user has left. One that holds a draft or an unsent message stays visible. */
export async function deleteLeftRooms(transaction: Transaction): Promise<void> {
  const leftRooms = await transaction.selectRows<{
    roomId: string;
    threadId: string | null;
  }>(
    `SELECT roomId, threadId FROM rooms WHERE membership = 'leave'
       AND roomId NOT IN (SELECT roomId FROM outbox UNION SELECT roomId FROM drafts)`
  );
  // Every sync gets here, and the cascade of the deletion is slow to compile.
  if (leftRooms.length === 0) return;
  const leftRoomIds = leftRooms.map(room => room.roomId);
  await transaction.execute(`DELETE FROM rooms WHERE roomId IN ${JSON_LIST}`, [
    JSON.stringify(leftRoomIds)
  ]);
  transaction.markChanged("contacts");

  const siblingRoomIds = await selectValues<string>(
    transaction,
    `SELECT roomId FROM rooms WHERE threadId IN ${JSON_LIST}`,
    [JSON.stringify(leftRooms.map(room => room.threadId))]
  );
  const regroupedRoomIds = await regroupRooms(transaction, [
    ...leftRoomIds,
    ...siblingRoomIds
  ]);
  await updateThreadSummaries(transaction, regroupedRoomIds);
}
