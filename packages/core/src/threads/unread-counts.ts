import type { PositionRange } from "../messages";
import { JSON_LIST, type Transaction } from "../storage";

// Each condition selects rows of `messages` for the current row of `rooms`.
// A unary plus keeps SQLite from choosing an index by that term.

const READ_POSITION_SQL = `coalesce(rooms.readPosition, ${Number.MIN_SAFE_INTEGER})`;

const IS_OUTBOUND_SQL =
  "messages.roomId = rooms.roomId AND direction = 'outbound'";

/**
 * Writing in a chat reads what came before. Both orders must agree on "before",
 * because bridges deliver old messages late.
 */
const IS_UNANSWERED_SQL = `
  messages.roomId = rooms.roomId AND +position > ${READ_POSITION_SQL}
  AND (rooms.answeredPosition IS NULL OR position > rooms.answeredPosition OR ts > rooms.answeredTs)`;

const IS_COUNTED_SQL = "direction = 'inbound' AND messages.kind != 'deleted'";

/** For messages that another condition has found. */
export const IS_UNREAD_SQL = `${IS_UNANSWERED_SQL} AND ${IS_COUNTED_SQL}`;

/** Finds a room's unread messages without visiting the answered ones before them. */
export const FIND_UNREAD_SQL = `${IS_UNREAD_SQL} AND position >= coalesce(
  (SELECT min(min(+position), rooms.answeredPosition) FROM events
   WHERE roomId = rooms.roomId AND events.kind IS NOT NULL AND ts > rooms.answeredTs),
  rooms.answeredPosition, ${READ_POSITION_SQL})`;

/** Applied in order, to the rooms whose `storedUnread` is null. */
export const RECOUNT_ASSIGNMENTS = [
  `(answeredPosition, answeredTs) = (
     SELECT position, (
       SELECT ts FROM messages WHERE ${IS_OUTBOUND_SQL} AND +position > ${READ_POSITION_SQL}
       ORDER BY ts DESC LIMIT 1)
     FROM messages WHERE ${IS_OUTBOUND_SQL} AND position > ${READ_POSITION_SQL}
     ORDER BY position DESC LIMIT 1)`,

  `storedUnread = (SELECT count(*) FROM messages WHERE ${FIND_UNREAD_SQL})`
];

/** For a change that triggers do not notice: that of the messages' direction. */
export async function invalidateUnreadCounts(
  transaction: Transaction,
  roomIds: readonly string[]
): Promise<void> {
  await transaction.execute(
    `UPDATE rooms SET storedUnread = NULL WHERE roomId IN ${JSON_LIST} AND storedUnread IS NOT NULL`,
    [JSON.stringify(roomIds)]
  );
}

/**
 * Adds new messages to the counts, so that their cost does not depend on how many are
 * unread. The positions of `ranges` were free until now. A new answer of the user
 * invalidates the count instead.
 */
export async function countNewMessages(
  transaction: Transaction,
  ranges: readonly PositionRange[]
): Promise<void> {
  if (ranges.length === 0) return;
  await transaction.execute(
    `UPDATE rooms SET storedUnread = storedUnread + (
       SELECT iif(max(direction = 'outbound'), NULL, count(*) FILTER (WHERE ${IS_COUNTED_SQL}))
       FROM messages
       WHERE ${IS_UNANSWERED_SQL} AND position BETWEEN value ->> 'from' AND value ->> 'to')
     FROM json_each(?) WHERE roomId = value ->> 'roomId' AND storedUnread IS NOT NULL`,
    [JSON.stringify(ranges)]
  );
}
