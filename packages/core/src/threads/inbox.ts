import type { Network } from "../bridges";
import {
  readLatestSnippets,
  THREAD_ID_SQL,
  type RoomSnippet
} from "../messages";
import { groupByKey } from "../runtime";
import { selectValues, type Reader } from "../storage";
import { joinDrafts } from "./drafts";
import {
  assembleThread,
  parseRoomIdList,
  readThreadRooms,
  ROOM_ID_LIST_SQL,
  type ThreadRoomRow
} from "./thread-rooms";
import type {
  InboxCursor,
  InboxFilter,
  InboxOverview,
  InboxPage,
  InboxThread,
  ThreadFlag,
  ThreadFlags
} from "./types";

const INBOX_PAGE_SIZE = 30;

/** Sorts before every thread. */
const START_CURSOR: InboxCursor = {
  pinned: 1,
  lastActivityTs: Number.MAX_SAFE_INTEGER,
  id: ""
};

const FILTER_CONDITIONS: Record<InboxFilter["kind"], string> = {
  all: "archived = 0",
  unread: "archived = 0 AND isUnread",
  groups:
    "archived = 0 AND EXISTS (SELECT 1 FROM rooms WHERE threadId = id AND kind = 'group')",
  network:
    "archived = 0 AND EXISTS (SELECT 1 FROM rooms WHERE threadId = id AND network = ?)",
  archived: "archived = 1"
};

/** The condition on `threads` for the unread total. */
export const COUNTED_UNREAD_SQL = `${FILTER_CONDITIONS.unread} AND (markedUnread OR NOT muted)`;

type FlagColumns = Record<ThreadFlag, number>;
interface ThreadRow extends InboxCursor, FlagColumns {
  roomIdList: string;
}

function convertFlagColumns(row: FlagColumns | undefined): ThreadFlags {
  return {
    pinned: Boolean(row?.pinned),
    muted: Boolean(row?.muted),
    archived: Boolean(row?.archived),
    markedUnread: Boolean(row?.markedUnread)
  };
}

function assembleInboxThread(
  threadRow: ThreadRow,
  roomRows: readonly ThreadRoomRow[],
  newestFirstSnippets: readonly RoomSnippet[]
): InboxThread | null {
  const thread = assembleThread(roomRows);
  if (!thread) return null;
  const { pinnedNetwork, lastInboundNetwork, rooms, replyRoute, ...fields } =
    thread;
  const latest = newestFirstSnippets.find(({ roomId }) =>
    rooms.some(room => room.roomId === roomId)
  );
  return {
    ...fields,
    // Unlike the rooms' timestamps, this one includes the outbox.
    lastActivityTs: threadRow.lastActivityTs,
    flags: convertFlagColumns(threadRow),
    snippet: latest?.snippet ?? null,
    draft: joinDrafts(roomRows) || null
  };
}

export async function readInboxPage(
  reader: Reader,
  cursor: InboxCursor | null,
  filter: InboxFilter
): Promise<InboxPage> {
  const { pinned, lastActivityTs, id } = cursor ?? START_CURSOR;
  const filterParameters = filter.kind === "network" ? [filter.network] : [];
  // One extra row shows whether another page exists.
  const rows = await reader.selectRows<ThreadRow>(
    `SELECT id, lastActivityTs, pinned, muted, archived, markedUnread,
       ${ROOM_ID_LIST_SQL} AS roomIdList
     FROM threads WHERE (pinned, lastActivityTs, id) < (?, ?, ?) AND ${FILTER_CONDITIONS[filter.kind]}
     ORDER BY pinned DESC, lastActivityTs DESC, id DESC LIMIT ${INBOX_PAGE_SIZE + 1}`,
    [pinned, lastActivityTs, id, ...filterParameters]
  );
  const pageRows = rows.slice(0, INBOX_PAGE_SIZE);

  const roomIds = pageRows.flatMap(row => parseRoomIdList(row.roomIdList));
  const [rooms, snippets] = await Promise.all([
    readThreadRooms(
      reader,
      pageRows.map(row => row.id)
    ),
    readLatestSnippets(reader, roomIds)
  ]);
  const roomsByThreadId = groupByKey(rooms, room => room.threadId);

  const lastRow = rows.length > INBOX_PAGE_SIZE ? pageRows.at(-1) : undefined;

  return {
    threads: pageRows.flatMap(row => {
      const threadRooms = roomsByThreadId.get(row.id) ?? [];
      return assembleInboxThread(row, threadRooms, snippets) ?? [];
    }),
    nextCursor: lastRow
      ? {
          pinned: lastRow.pinned,
          lastActivityTs: lastRow.lastActivityTs,
          id: lastRow.id
        }
      : null
  };
}

export async function readThreadFlags(
  reader: Reader,
  threadId: string
): Promise<ThreadFlags> {
  const [row] = await reader.selectRows<FlagColumns>(
    `SELECT * FROM threads WHERE id = ${THREAD_ID_SQL}`,
    [threadId]
  );
  return convertFlagColumns(row);
}

async function countThreads(reader: Reader, condition: string) {
  const [count = 0] = await selectValues<number>(
    reader,
    `SELECT count(*) FROM threads WHERE ${condition}`
  );
  return count;
}

export function countUnreadThreads(reader: Reader): Promise<number> {
  return countThreads(reader, COUNTED_UNREAD_SQL);
}

export async function readInboxOverview(
  reader: Reader
): Promise<InboxOverview> {
  return {
    networks: await selectValues<Network>(
      reader,
      `SELECT network FROM rooms JOIN threads ON id = threadId WHERE NOT archived
       GROUP BY network ORDER BY count(*) DESC, network`
    ),
    archivedCount: await countThreads(reader, "archived = 1"),
    archivedUnreadCount: await countThreads(reader, "archived = 1 AND isUnread")
  };
}
