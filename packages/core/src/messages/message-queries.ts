import { MESSAGE_SEND_STATE_SQL, removeBridgeSuffix } from "../bridges";
import {
  JSON_LIST,
  selectValues,
  type Reader,
  type SqlValue
} from "../storage";
import { MESSAGE_WARNING_SQL } from "./message-warning";
import type { Message, TimelineCursor } from "./types";

/** The ID of the thread that holds the room bound to its one parameter. */
export const THREAD_ID_SQL = "(SELECT threadId FROM rooms WHERE roomId = ?)";

export const MESSAGE_KEY_SQL = "coalesce(txnId, eventId)";

const NEWEST_FIRST_SQL = "ORDER BY ts DESC, position DESC, id DESC";

export type StoredMessage = Message & TimelineCursor;

/** Reads the messages whose row IDs `idQuery` selects, newest first. */
async function readMessagesById(
  reader: Reader,
  idQuery: string,
  parameters: SqlValue[]
): Promise<StoredMessage[]> {
  const messages = await reader.selectRows<StoredMessage>(
    `SELECT ${MESSAGE_KEY_SQL} AS key, id, position, eventId, txnId, messages.roomId, network,
       messages.sender, coalesce(members.displayName, messages.sender) AS senderName,
       members.avatarUrl AS senderAvatarUrl, direction, ts, kind, body, mediaUrl,
       ${MESSAGE_SEND_STATE_SQL} AS sendState, ${MESSAGE_WARNING_SQL} AS warning
     FROM messages
     LEFT JOIN members ON members.roomId = messages.roomId AND members.userId = messages.sender
     WHERE id IN (${idQuery}) ${NEWEST_FIRST_SQL}`,
    parameters
  );
  return messages.map(message => ({
    ...message,
    senderName: removeBridgeSuffix(message.senderName)
  }));
}

/** Up to `limit` of a thread's messages before `cursor`, newest first. */
export function readThreadMessages(
  reader: Reader,
  threadId: string,
  cursor: TimelineCursor | null,
  limit: number
): Promise<StoredMessage[]> {
  const { ts, position, id } = cursor ?? {
    ts: Number.MAX_SAFE_INTEGER,
    position: 0,
    id: 0
  };
  return readMessagesById(
    reader,
    `SELECT id FROM events
     WHERE roomId IN (SELECT roomId FROM rooms WHERE threadId = ${THREAD_ID_SQL})
       AND kind IS NOT NULL AND (ts, position, id) < (?, ?, ?)
     ${NEWEST_FIRST_SQL} LIMIT ?`,
    [threadId, ts, position, id, limit]
  );
}

/** The latest message of each room, newest first. */
export function readLatestMessages(
  reader: Reader,
  roomIds: readonly string[]
): Promise<Message[]> {
  return readMessagesById(
    reader,
    `SELECT (SELECT events.id FROM events WHERE roomId = value AND kind IS NOT NULL ${NEWEST_FIRST_SQL} LIMIT 1)
     FROM json_each(?)`,
    [JSON.stringify(roomIds)]
  );
}

/** The messages that have not come back through sync yet, newest first. */
export function readOutboxMessages(
  reader: Reader,
  roomIds: readonly string[]
): Promise<Message[]> {
  return reader.selectRows<Message>(
    `SELECT txnId AS key, eventId, txnId, roomId, network, account.userId AS sender,
       account.userId AS senderName, NULL AS senderAvatarUrl, 'outbound' AS direction,
       ts, outbox.kind, body, mediaUrl, sendState, NULL AS warning
     FROM outbox JOIN rooms USING (roomId), account
     WHERE roomId IN ${JSON_LIST} AND outbox.kind IS NOT NULL
     ORDER BY outbox.id DESC`,
    [JSON.stringify(roomIds)]
  );
}

export function readThreadRoomIds(
  reader: Reader,
  threadId: string
): Promise<string[]> {
  return selectValues<string>(
    reader,
    `SELECT roomId FROM rooms WHERE threadId = ${THREAD_ID_SQL}`,
    [threadId]
  );
}
