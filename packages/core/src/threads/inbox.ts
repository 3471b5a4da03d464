import {
  readLatestMessages,
  readOutboxMessages,
  type Message
} from "../messages";
import { groupByKey } from "../runtime";
import type { Reader } from "../storage";
import { joinDrafts } from "./drafts";
import {
  assembleThread,
  readThreadRooms,
  type ThreadRoomRow
} from "./thread-rooms";
import type { InboxCursor, InboxPage, InboxThread, Snippet } from "./types";

const INBOX_PAGE_SIZE = 30;

function createSnippet({
  kind,
  body,
  direction,
  senderName,
  sendState
}: Message): Snippet {
  return { kind, body, direction, senderName, sendState };
}

function assembleInboxThread(
  rows: readonly ThreadRoomRow[],
  newestFirstMessages: readonly Message[]
): InboxThread | null {
  const thread = assembleThread(rows);
  if (!thread) return null;
  const {
    id,
    kind,
    title,
    avatarUrl,
    photoUri,
    networks,
    unread,
    lastActivityTs
  } = thread;
  const lastMessage = newestFirstMessages.find(message =>
    rows.some(row => row.roomId === message.roomId)
  );
  const snippet = lastMessage ? createSnippet(lastMessage) : null;
  return {
    id,
    kind,
    title,
    avatarUrl,
    photoUri,
    networks,
    unread,
    lastActivityTs,
    snippet,
    draft: joinDrafts(rows) || null
  };
}

export async function readInboxPage(
  reader: Reader,
  cursor: InboxCursor | null
): Promise<InboxPage> {
  // One extra row shows whether another page exists.
  const cursors = await reader.selectRows<InboxCursor>(
    `SELECT id, lastActivityTs FROM threads WHERE (lastActivityTs, id) < (?, ?)
     ORDER BY lastActivityTs DESC, id DESC LIMIT ${INBOX_PAGE_SIZE + 1}`,
    [cursor?.lastActivityTs ?? Number.MAX_SAFE_INTEGER, cursor?.id ?? ""]
  );
  const pageCursors = cursors.slice(0, INBOX_PAGE_SIZE);
  const threadIds = pageCursors.map(({ id }) => id);

  const rooms = await readThreadRooms(reader, threadIds);
  const roomIds = rooms.map(room => room.roomId);
  const roomsByThreadId = groupByKey(rooms, room => room.threadId);
  const messages = [
    ...(await readOutboxMessages(reader, roomIds)),
    ...(await readLatestMessages(reader, roomIds))
  ];

  return {
    threads: threadIds.flatMap(
      id => assembleInboxThread(roomsByThreadId.get(id) ?? [], messages) ?? []
    ),
    nextCursor:
      cursors.length > INBOX_PAGE_SIZE ? (pageCursors.at(-1) ?? null) : null
  };
}
