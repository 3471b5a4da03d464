import {
  readRoomSnapshots,
  reclassifyRooms,
  type RoomSnapshot
} from "../rooms";
import { JSON_LIST, selectValues, type Transaction } from "../storage";
import { saveIdentities } from "./identities";
import { regroupRooms } from "./regroup-rooms";
import { indexRooms } from "./room-index";
import { updateRoomSummaries, updateThreadSummaries } from "./summaries";
import { invalidateUnreadCounts } from "./unread-counts";

/** Derives kind, identity and thread from `snapshots`. Returns the rooms that need `updateRoomSummaries`. */
export async function assignRoomsToThreads(
  transaction: Transaction,
  snapshots: readonly RoomSnapshot[]
): Promise<string[]> {
  if (snapshots.length === 0) return [];
  const roomIds = snapshots.map(snapshot => snapshot.roomId);
  const { rooms, ownGhostRoomIds } = await reclassifyRooms(
    transaction,
    snapshots
  );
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
  const snapshots = await readRoomSnapshots(transaction, roomIds);
  await updateRoomSummaries(
    transaction,
    await assignRoomsToThreads(transaction, snapshots)
  );
}

/** Deletes the rooms that the user has left. One that holds a draft or an unsent message stays visible. */
export async function deleteLeftRooms(transaction: Transaction): Promise<void> {
  const leftRooms = await transaction.selectRows<{
    roomId: string;
    threadId: string | null;
  }>(
    `DELETE FROM rooms WHERE membership = 'leave'
       AND roomId NOT IN (SELECT roomId FROM outbox UNION SELECT roomId FROM drafts)
     RETURNING roomId, threadId`
  );
  if (leftRooms.length === 0) return;
  transaction.markChanged("contacts");

  const siblingRoomIds = await selectValues<string>(
    transaction,
    `SELECT roomId FROM rooms WHERE threadId IN ${JSON_LIST}`,
    [JSON.stringify(leftRooms.map(room => room.threadId))]
  );
  const regroupedRoomIds = await regroupRooms(transaction, [
    ...leftRooms.map(room => room.roomId),
    ...siblingRoomIds
  ]);
  await updateThreadSummaries(transaction, regroupedRoomIds);
}
