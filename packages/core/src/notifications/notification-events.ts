import { parseContent, parsePushRules, PUSH_RULES_EVENT_TYPE } from "../matrix";
import {
  readMessagesById,
  THREAD_ID_SQL,
  type PositionRange
} from "../messages";
import { GLOBAL_SCOPE, readAccountData } from "../rooms";
import { JSON_LIST, type Reader, type Transaction } from "../storage";
import { IS_UNREAD_SQL, readThreadSummaries } from "../threads";
import { shouldNotify, type NotificationCandidate } from "./policy";
import type { Conversation } from "./types";

/** As many as an expanded Android notification shows. */
const MAX_MESSAGE_COUNT = 7;

const UNREAD_EVENTS_SQL = `notification_events CROSS JOIN messages USING (eventId)
  CROSS JOIN rooms ON ${IS_UNREAD_SQL}`;

/** For the current row of `messages`. In room version 12 the creator outranks every level. */
const CAN_NOTIFY_ROOM_SQL = `EXISTS (
  SELECT 1 FROM room_state AS state WHERE state.roomId = messages.roomId AND stateKey = '' AND (
    (state.type = 'm.room.create' AND state.sender = messages.sender) OR
    (state.type = 'm.room.power_levels' AND coalesce(state.content ->> '$.notifications.room', 50) <= coalesce(
      (SELECT value FROM json_each(state.content, '$.users') WHERE key = messages.sender),
      state.content ->> 'users_default', 0))))`;

interface CandidateRow extends Omit<
  NotificationCandidate["message"],
  "content"
> {
  eventId: string;
  content: string;
  roomCreatedTs: number;
  memberCount: number;
  ownDisplayName: string | null;
  canSenderNotifyRoom: number;
  isThreadMuted: number;
  isThreadOpen: number;
}

/** Queues the events in `ranges`, which sync has just stored. The first sync holds only history. */
export async function queueNotificationEvents(
  transaction: Transaction,
  ranges: readonly PositionRange[]
): Promise<void> {
  if (ranges.length === 0) return;
  await transaction.execute(
    `INSERT OR IGNORE INTO notification_events (eventId)
     SELECT eventId FROM account CROSS JOIN json_each(?) CROSS JOIN events
     WHERE syncToken IS NOT NULL AND roomId = value ->> 'roomId'
       AND position BETWEEN value ->> 'from' AND value ->> 'to'`,
    [JSON.stringify(ranges)]
  );
}

async function readCandidates(reader: Reader, openThreadId: string | null) {
  // A bridged direct chat counts two members, although its room also holds the bot.
  const rows = await reader.selectRows<CandidateRow>(
    `SELECT eventId, rooms.roomId, sender, direction, messages.kind, content, ts,
       createdTs AS roomCreatedTs, muted AS isThreadMuted, threads.id IS ${THREAD_ID_SQL} AS isThreadOpen,
       iif(rooms.kind = 'direct', 2, coalesce(joinedMemberCount, 0)) AS memberCount,
       (SELECT displayName FROM account JOIN members USING (userId) WHERE roomId = rooms.roomId) AS ownDisplayName,
       ${CAN_NOTIFY_ROOM_SQL} AS canSenderNotifyRoom
     FROM ${UNREAD_EVENTS_SQL} CROSS JOIN threads ON threads.id = rooms.threadId
     WHERE NOT isAccepted`,
    [openThreadId]
  );
  return rows.map(row => ({
    ...row,
    message: { ...row, content: parseContent(row.content) },
    canSenderNotifyRoom: Boolean(row.canSenderNotifyRoom),
    isThreadMuted: Boolean(row.isThreadMuted),
    isThreadOpen: Boolean(row.isThreadOpen)
  }));
}

/** Applies the policy to the queued events, and returns the rooms of those that notify. */
export async function acceptQueuedEvents(
  transaction: Transaction,
  openThreadId: string | null,
  nowTs: number
): Promise<string[]> {
  const candidates = await readCandidates(transaction, openThreadId);
  if (candidates.length === 0) return [];
  const rules = parsePushRules(
    (await readAccountData(transaction, GLOBAL_SCOPE, PUSH_RULES_EVENT_TYPE)) ??
      {}
  );
  const acceptedEvents = candidates.filter(candidate =>
    shouldNotify(candidate, rules, nowTs)
  );
  await transaction.execute(
    `UPDATE notification_events SET isAccepted = 1 WHERE eventId IN ${JSON_LIST}`,
    [JSON.stringify(acceptedEvents.map(event => event.eventId))]
  );
  return [...new Set(acceptedEvents.map(event => event.roomId))];
}

/** Keeps only each thread's latest accepted events that are still unread. */
export function pruneNotificationEvents(
  transaction: Transaction
): Promise<void> {
  return transaction.execute(
    `DELETE FROM notification_events WHERE eventId NOT IN (
       SELECT eventId FROM (
         SELECT eventId, row_number() OVER (PARTITION BY rooms.threadId ORDER BY messages.id DESC) AS recency
         FROM ${UNREAD_EVENTS_SQL} WHERE isAccepted)
       WHERE recency <= ${MAX_MESSAGE_COUNT})`
  );
}

/** The threads of `roomIds` that have accepted events. Call `pruneNotificationEvents` first. */
export async function readConversations(
  reader: Reader,
  roomIds: readonly string[]
): Promise<Omit<Conversation, "hasNewMessages">[]> {
  if (roomIds.length === 0) return [];
  const threads = await readThreadSummaries(reader, roomIds);
  const messages = await readMessagesById(
    reader,
    `SELECT id FROM notification_events CROSS JOIN messages USING (eventId) WHERE threadId IN ${JSON_LIST}`,
    [JSON.stringify(threads.map(thread => thread.id))]
  );
  return threads.flatMap(thread => {
    const [latestMessage, ...earlierMessages] = messages.filter(message =>
      thread.rooms.some(room => room.roomId === message.roomId)
    );
    if (!latestMessage) return [];
    return { thread, messages: [latestMessage, ...earlierMessages] };
  });
}
