import { JSON_LIST, selectValues, type Transaction } from "../storage";
import { parseRoomIdList, ROOM_ID_LIST_SQL } from "./thread-rooms";
import type { ThreadFlag } from "./types";
import { RECOUNT_ASSIGNMENTS } from "./unread-counts";

const ACTIVITY_ASSIGNMENT = `
  lastEventTs = coalesce(
    (SELECT max(ts) FROM events WHERE roomId = rooms.roomId AND events.kind IS NOT NULL), createdTs),
  lastInboundTs = (
    SELECT ts FROM messages WHERE roomId = rooms.roomId AND direction = 'inbound'
    ORDER BY ts DESC LIMIT 1),
  readPosition = coalesce(
    (SELECT max(position) FROM read_markers CROSS JOIN events USING (eventId, roomId)
     WHERE roomId = rooms.roomId),
    readPosition)`;

/** Whether the current row of `gaps` can hide unread messages of the current row of `rooms`. */
export const CAN_GAP_HIDE_UNREAD_SQL = `position > coalesce(answeredPosition, readPosition, ${Number.MIN_SAFE_INTEGER})`;

/** The homeserver's count stands in for unread messages that are not stored yet. */
const UNREAD_ASSIGNMENT = `unread = max(
  storedUnread,
  coalesce(serverUnread, 0) * EXISTS (
    SELECT 1 FROM gaps WHERE roomId = rooms.roomId AND ${CAN_GAP_HIDE_UNREAD_SQL}))`;

function updateRooms(
  transaction: Transaction,
  assignment: string,
  roomIds: readonly string[]
): Promise<void> {
  return transaction.execute(
    `UPDATE rooms SET ${assignment} WHERE roomId IN ${JSON_LIST}`,
    [JSON.stringify(roomIds)]
  );
}

/** Usually no room needs it, and its statements are slow to compile. */
async function recountUnreadMessages(
  transaction: Transaction,
  roomIds: readonly string[]
): Promise<void> {
  const uncountedRoomIds = await selectValues<string>(
    transaction,
    `SELECT roomId FROM rooms WHERE roomId IN ${JSON_LIST} AND storedUnread IS NULL`,
    [JSON.stringify(roomIds)]
  );
  if (uncountedRoomIds.length === 0) return;
  for (const assignment of RECOUNT_ASSIGNMENTS)
    await updateRooms(transaction, assignment, uncountedRoomIds);
}

/** Whether the current row of `rooms` has `flag`. */
function buildHasFlagSql(flag: ThreadFlag): string {
  return `EXISTS (SELECT 1 FROM room_flags WHERE roomId = rooms.roomId AND flag = '${flag}' AND isSet)`;
}

/**
 * Recomputes the totals of the threads that hold `roomIds`, and announces the change.
 * A thread is archived only if all of its rooms are, so that a merge hides no chat.
 */
export async function updateThreadSummaries(
  transaction: Transaction,
  roomIds: readonly string[]
): Promise<void> {
  const roomIdLists = await selectValues<string>(
    transaction,
    `INSERT OR REPLACE INTO threads (id, unread, lastActivityTs, pinned, muted, markedUnread, archived)
     SELECT threadId, sum(unread),
       max(max(lastEventTs, coalesce((SELECT max(ts) FROM outbox WHERE roomId = rooms.roomId AND outbox.kind IS NOT NULL), 0))),
       max(${buildHasFlagSql("pinned")}),
       max(${buildHasFlagSql("muted")}),
       max(${buildHasFlagSql("markedUnread")}),
       min(${buildHasFlagSql("archived")} AND NOT ${buildHasFlagSql("pinned")})
     FROM rooms WHERE threadId IN (SELECT threadId FROM rooms WHERE roomId IN ${JSON_LIST}) GROUP BY threadId
     RETURNING ${ROOM_ID_LIST_SQL}`,
    [JSON.stringify(roomIds)]
  );
  const threadRoomIds = roomIdLists.flatMap(parseRoomIdList);
  transaction.markChanged("inbox");
  transaction.markChanged("thread", [...roomIds, ...threadRoomIds]);
}

/** Recomputes activity and unread counts after the rooms' events or read markers changed. */
export async function updateRoomSummaries(
  transaction: Transaction,
  roomIds: readonly string[]
): Promise<void> {
  if (roomIds.length === 0) return;
  // Each step reads the result of the one before.
  await updateRooms(transaction, ACTIVITY_ASSIGNMENT, roomIds);
  await recountUnreadMessages(transaction, roomIds);
  await updateRooms(transaction, UNREAD_ASSIGNMENT, roomIds);
  await updateThreadSummaries(transaction, roomIds);
}
