import {
  JSON_LIST,
  upsertRows,
  type Reader,
  type Transaction
} from "../storage";
import { groupRooms, type GroupableRoom } from "./group-rooms";

type LinkedRoom = GroupableRoom & { isConversation: number };

/** The given rooms, and every room that shares or could share a thread with one of them. */
function readLinkedRooms(
  reader: Reader,
  roomIds: readonly string[]
): Promise<LinkedRoom[]> {
  return reader.selectRows<LinkedRoom>(
    `WITH RECURSIVE linked (roomId) AS (
       SELECT value FROM json_each(?)
       UNION
       SELECT other.roomId FROM linked JOIN rooms USING (roomId)
         JOIN rooms AS other ON other.threadId = rooms.threadId
       UNION
       SELECT other.roomId FROM linked JOIN identities USING (roomId)
         JOIN identities AS other ON other.contactKey = identities.contactKey
           OR other.normalizedPhone = identities.normalizedPhone
     )
     SELECT roomId, contactKey, normalizedPhone,
       kind IN ('direct', 'group') AND membership != 'invite' AS isConversation
     FROM linked CROSS JOIN rooms USING (roomId) LEFT JOIN identities USING (roomId)`,
    [JSON.stringify(roomIds)]
  );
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

  await upsertRows(
    transaction,
    "rooms",
    ["roomId"],
    linkedRoomIds.map(roomId => ({
      roomId,
      threadId: threadIdsByRoomId.get(roomId) ?? null
    }))
  );
  await transaction.execute(`DELETE FROM threads WHERE id IN ${JSON_LIST}`, [
    JSON.stringify([...roomIds, ...linkedRoomIds])
  ]);
  transaction.markChanged("thread", roomIds);
  return linkedRoomIds;
}
