import { reclassifyRooms } from "../rooms";
import { JSON_LIST, selectValues, type Transaction } from "../storage";
import { saveIdentities } from "./identities";
import { regroupRooms } from "./regroup-rooms";
import { indexRooms } from "./room-index";
import { updateRoomSummaries, updateThreadSummaries } from "./summaries";

/** Derives everything that depends on the rooms' state again: kind, identity, thread and summary. */
export async function rebuildThreads(
  transaction: Transaction,
  roomIds: readonly string[]
): Promise<void> {
  if (roomIds.length === 0) return;
  const { rooms, ownGhostRoomIds } = await reclassifyRooms(
    transaction,
    roomIds
  );
  await saveIdentities(transaction, rooms);
  await indexRooms(transaction, roomIds);
  const regroupedRoomIds = await regroupRooms(transaction, roomIds);
  await updateRoomSummaries(transaction, [
    ...regroupedRoomIds,
    ...ownGhostRoomIds
  ]);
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
