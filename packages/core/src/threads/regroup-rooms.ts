import {
  JSON_LIST,
  upsertRows,
  type Reader,
  type Transaction
} from "../storage";
import { groupRooms, type GroupableRoom } from "./group-rooms";

interface LinkedRoom extends GroupableRoom {
  threadId: string | null;
  isConversation: number;
}

/** The other person of a Matrix room can invite someone else and leave, which ends a manual merge. */
const IS_MERGE_VALID_SQL =
  "kind = 'direct' AND coalesce(peerUserId = (content ->> 'mergedUserId'), true)";

/** The given rooms, and every room that shares or could share a thread with one of them. */
async function readLinkedRooms(
  reader: Reader,
  roomIds: readonly string[]
): Promise<LinkedRoom[]> {
  const rows = await reader.selectRows<
    Omit<LinkedRoom, "separatedRoomIds"> & { separatedRoomIds: string | null }
  >(
    `WITH RECURSIVE linked (roomId) AS (
       SELECT value FROM json_each(?)
       UNION
       SELECT other.roomId FROM linked JOIN rooms USING (roomId)
         JOIN rooms AS other ON other.threadId = rooms.threadId
       UNION
       SELECT other.roomId FROM linked JOIN identities USING (roomId)
         JOIN identities AS other ON other.contactKey = identities.contactKey
           OR other.normalizedPhone = identities.normalizedPhone
       UNION
       SELECT other.roomId FROM linked JOIN room_preferences USING (roomId)
         JOIN room_preferences AS other USING (mergeGroupId)
     )
     SELECT roomId, threadId, contactKey, normalizedPhone, separatedRoomIds,
       iif(${IS_MERGE_VALID_SQL}, mergeGroupId, NULL) AS mergeGroupId,
       kind IN ('direct', 'group') AND membership != 'invite' AS isConversation
     FROM linked CROSS JOIN rooms USING (roomId)
       LEFT JOIN identities USING (roomId) LEFT JOIN room_preferences USING (roomId)`,
    [JSON.stringify(roomIds)]
  );
  return rows.map(row => ({
    ...row,
    separatedRoomIds: JSON.parse(row.separatedRoomIds ?? "[]") as string[]
  }));
}

/**
 * Assigns the given rooms, and those linked to them, to threads. A thread's ID is
 * its smallest room ID. Returns the rooms whose threads need `updateThreadSummaries`.
 */
export async function regroupRooms(
  transaction: Transaction,
  roomIds: readonly string[]
): Promise<string[]> {
  const linkedRooms = await readLinkedRooms(transaction, roomIds);
  const linkedRoomIds = linkedRooms.map(room => room.roomId);
  const groups = groupRooms(linkedRooms.filter(room => room.isConversation));
  const threadIdsByRoomId = new Map(
    groups.flatMap(group => group.map(roomId => [roomId, group[0]] as const))
  );
  const movedRooms = linkedRooms.flatMap(room => {
    const threadId = threadIdsByRoomId.get(room.roomId) ?? null;
    return threadId === room.threadId ? [] : { roomId: room.roomId, threadId };
  });

  await upsertRows(transaction, "rooms", ["roomId"], movedRooms);
  await transaction.execute(`DELETE FROM threads WHERE id IN ${JSON_LIST}`, [
    JSON.stringify([...roomIds, ...linkedRoomIds])
  ]);
  transaction.markChanged("thread", roomIds);
  if (movedRooms.length > 0) transaction.markChanged("contacts");
  return linkedRoomIds;
}
