import { JSON_LIST, selectValues, type Transaction } from "../storage";
import type { ThreadFlag } from "./types";

/** Selects, from `messages`, those after the read marker of the current row of `rooms`. */
const AFTER_READ_MARKER_SQL = `
  messages.roomId = rooms.roomId
  AND position > coalesce(rooms.readPosition, ${Number.MIN_SAFE_INTEGER})`;

/**
 * Writing in a chat reads what came before. Both orders must agree on "before",
 * because bridges deliver old messages late.
 */
export const IS_UNREAD_SQL = `
  ${AFTER_READ_MARKER_SQL} AND direction = 'inbound' AND messages.kind != 'deleted'
  AND (rooms.answeredPosition IS NULL OR position > rooms.answeredPosition OR ts > rooms.answeredTs)`;

/** Applied in order: each assignment reads the result of the one before. */
const ROOM_SUMMARY_ASSIGNMENTS = [
  `lastEventTs = coalesce(
     (SELECT max(ts) FROM events WHERE roomId = rooms.roomId AND events.kind IS NOT NULL), createdTs),
   lastInboundTs = (
     SELECT ts FROM messages WHERE roomId = rooms.roomId AND direction = 'inbound'
     ORDER BY ts DESC LIMIT 1),
   readPosition = coalesce(
     (SELECT max(position) FROM read_markers CROSS JOIN events USING (eventId, roomId)
      WHERE roomId = rooms.roomId),
     readPosition)`,

  `(answeredPosition, answeredTs) = (
     SELECT max(position), max(ts) FROM messages
     WHERE ${AFTER_READ_MARKER_SQL} AND direction = 'outbound')`,

  // The homeserver's count stands in for unread messages that are not stored yet.
  `unread = max(
     (SELECT count(*) FROM messages WHERE ${IS_UNREAD_SQL}),
     coalesce(serverUnread, 0) * EXISTS (
       SELECT 1 FROM gaps WHERE roomId = rooms.roomId
       AND position > coalesce(answeredPosition, readPosition, ${Number.MIN_SAFE_INTEGER})))`
];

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
  const inAffectedThread = `threadId IN (SELECT threadId FROM rooms WHERE roomId IN ${JSON_LIST})`;
  const parameters = [JSON.stringify(roomIds)];
  await transaction.execute(
    `INSERT OR REPLACE INTO threads (id, unread, lastActivityTs, pinned, muted, markedUnread, archived)
     SELECT threadId, sum(unread),
       max(max(lastEventTs, coalesce((SELECT max(ts) FROM outbox WHERE roomId = rooms.roomId AND outbox.kind IS NOT NULL), 0))),
       max(${buildHasFlagSql("pinned")}),
       max(${buildHasFlagSql("muted")}),
       max(${buildHasFlagSql("markedUnread")}),
       min(${buildHasFlagSql("archived")} AND NOT ${buildHasFlagSql("pinned")})
     FROM rooms WHERE ${inAffectedThread} GROUP BY threadId`,
    parameters
  );
  const threadRoomIds = await selectValues<string>(
    transaction,
    `SELECT roomId FROM rooms WHERE ${inAffectedThread}`,
    parameters
  );
  transaction.markChanged("inbox");
  transaction.markChanged("thread", [...roomIds, ...threadRoomIds]);
}

/** Recomputes activity and unread counts after the rooms' events or read markers changed. */
export async function updateRoomSummaries(
  transaction: Transaction,
  roomIds: readonly string[]
): Promise<void> {
  if (roomIds.length === 0) return;
  for (const assignments of ROOM_SUMMARY_ASSIGNMENTS) {
    await transaction.execute(
      `UPDATE rooms SET ${assignments} WHERE roomId IN ${JSON_LIST}`,
      [JSON.stringify(roomIds)]
    );
  }
  await updateThreadSummaries(transaction, roomIds);
}
