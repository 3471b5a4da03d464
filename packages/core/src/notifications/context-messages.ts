import {
  NEWEST_FIRST_SQL,
  readMessagesById,
  THREAD_ID_SQL,
  type Message
} from "../messages";
import type { Reader } from "../storage";
import { IS_UNREAD_SQL } from "../threads";
import type { Conversation } from "./types";

const MAX_MESSAGE_COUNT = 3;
const MAX_AGE_MS = 24 * 60 * 60 * 1000;

/** Leaves out unread messages, because the push rules may have silenced them. */
export function readContextMessages(
  reader: Reader,
  { messages }: Conversation
): Promise<Message[]> {
  const { roomId, eventId, ts } = messages.at(-1) ?? messages[0];
  return readMessagesById(
    reader,
    `SELECT id FROM messages
     WHERE id IN (
       SELECT id FROM events
       WHERE roomId IN (SELECT roomId FROM rooms WHERE threadId = ${THREAD_ID_SQL})
         AND kind IS NOT NULL AND ts >= ?
         AND (ts, position, id) < (SELECT ts, position, id FROM events WHERE eventId = ?)
       ${NEWEST_FIRST_SQL} LIMIT ${MAX_MESSAGE_COUNT})
     AND NOT EXISTS (SELECT 1 FROM rooms WHERE ${IS_UNREAD_SQL})`,
    [roomId, ts - MAX_AGE_MS, eventId]
  );
}
