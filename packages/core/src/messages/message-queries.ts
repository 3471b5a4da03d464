import {
  JSON_LIST,
  selectValues,
  type Reader,
  type SqlValue
} from "../storage";
import { assembleMessages, assembleSnippets } from "./assemble-messages";
import {
  NEWEST_FIRST_SQL,
  readLatestSnippetRows,
  readOutboxRows,
  readStoredRows,
  type StoredMessageRow
} from "./message-rows";
import { readPendingChanges } from "./pending-changes";
import {
  TIMELINE_PAGE_SIZE,
  type Message,
  type RoomSnippet,
  type TimelineCursor
} from "./types";

/** The ID of the thread that holds the room bound to its one parameter. */
export const THREAD_ID_SQL = "(SELECT threadId FROM rooms WHERE roomId = ?)";

/** Reads the messages whose `events.id` `idQuery` selects, newest first. */
export async function readMessagesById(
  reader: Reader,
  idQuery: string,
  parameters: SqlValue[]
): Promise<Message[]> {
  const rows = await readStoredRows(reader, idQuery, parameters);
  return assembleMessages(reader, rows);
}

/** Up to `limit` of a thread's messages before `cursor`, newest first. */
export function readThreadMessages(
  reader: Reader,
  threadId: string,
  cursor: TimelineCursor | null,
  limit: number
): Promise<StoredMessageRow[]> {
  const { ts, position, id } = cursor ?? {
    ts: Number.MAX_SAFE_INTEGER,
    position: 0,
    id: 0
  };
  return readStoredRows(
    reader,
    `SELECT id FROM events
     WHERE roomId IN (SELECT roomId FROM rooms WHERE threadId = ${THREAD_ID_SQL})
       AND kind IS NOT NULL AND (ts, position, id) < (?, ?, ?)
     ${NEWEST_FIRST_SQL} LIMIT ?`,
    [threadId, ts, position, id, limit]
  );
}

/** The cursor of the page with `eventId` in its middle. Null if that is the first page. */
export async function readCursorAround(
  reader: Reader,
  threadId: string,
  eventId: string
): Promise<TimelineCursor | null> {
  const [cursor] = await reader.selectRows<TimelineCursor>(
    `SELECT ts, position, id FROM events
     WHERE roomId IN (SELECT roomId FROM rooms WHERE threadId = ${THREAD_ID_SQL})
       AND kind IS NOT NULL AND (ts, position, id) > (SELECT ts, position, id FROM events WHERE eventId = ?)
     ORDER BY ts, position, id LIMIT 1 OFFSET ${TIMELINE_PAGE_SIZE / 2}`,
    [threadId, eventId]
  );
  return cursor ?? null;
}

function readRoomOutboxRows(reader: Reader, roomIds: readonly string[]) {
  return readOutboxRows(reader, `roomId IN ${JSON_LIST}`, [
    JSON.stringify(roomIds)
  ]);
}

/** The rooms' unsent messages, then the latest stored message of each, newest first. */
export async function readLatestSnippets(
  reader: Reader,
  roomIds: readonly string[]
): Promise<RoomSnippet[]> {
  const [outboxRows, storedRows, changes] = await Promise.all([
    readRoomOutboxRows(reader, roomIds),
    readLatestSnippetRows(reader, roomIds),
    readPendingChanges(reader, roomIds)
  ]);
  return assembleSnippets([...outboxRows, ...storedRows], changes);
}

/** The messages that have not come back through sync yet, newest first. */
export async function readOutboxMessages(
  reader: Reader,
  roomIds: readonly string[]
): Promise<Message[]> {
  return assembleMessages(reader, await readRoomOutboxRows(reader, roomIds));
}

/** Also finds a message that the homeserver has accepted but not echoed yet. */
export async function readMessage(
  reader: Reader,
  eventId: string
): Promise<Message | null> {
  const rows = [
    ...(await readStoredRows(
      reader,
      "SELECT id FROM events WHERE eventId = ?",
      [eventId]
    )),
    ...(await readOutboxRows(reader, "eventId = ?", [eventId]))
  ];
  const [message] = await assembleMessages(reader, rows);
  return message ?? null;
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
