import {
  NEWEST_FIRST_SQL,
  readMessagesById,
  readOutboxMessages,
  type Message
} from "../messages";
import { selectValues, type Reader } from "../storage";
import {
  COUNTED_UNREAD_SQL,
  countUnreadThreads,
  readThreadSummaries,
  type ThreadSummary
} from "../threads";
import type { SnapshotOptions } from "./types";

const MAX_UNREAD_THREAD_COUNT = 5;
const MAX_RECENT_THREAD_COUNT = 20;
export const MAX_MESSAGE_COUNT = 10;

export interface ThreadContent {
  thread: ThreadSummary;
  /** Newest first. */
  messages: Message[];
  avatarUri?: string | null;
}

export interface SnapshotContent {
  unreadThreadCount: number;
  unreadThreads: ThreadContent[];
  recentThreads: ThreadContent[];
}

function readThreadIds(reader: Reader, condition: string, limit: number) {
  return selectValues<string>(
    reader,
    `SELECT id FROM threads WHERE ${condition} ORDER BY lastActivityTs DESC, id DESC LIMIT ${limit}`
  );
}

/** Reads up to `messageCount` stored messages per room, with a constant number of statements. */
async function readThreadContents(
  reader: Reader,
  threadIds: readonly string[],
  messageCount: number
): Promise<ThreadContent[]> {
  if (threadIds.length === 0) return [];
  const threads = await readThreadSummaries(reader, threadIds);
  const roomIds = threads.flatMap(({ rooms }) =>
    rooms.map(room => room.roomId)
  );
  const messages = [
    ...(await readOutboxMessages(reader, roomIds)),
    ...(await readMessagesById(
      reader,
      `SELECT latest.id FROM json_each(?) AS room CROSS JOIN events AS latest
       WHERE latest.id IN (
         SELECT id FROM events WHERE roomId = room.value AND kind IS NOT NULL
         ${NEWEST_FIRST_SQL} LIMIT ${messageCount})`,
      [JSON.stringify(roomIds)]
    ))
  ];
  return threads.map(thread => ({
    thread,
    messages: messages.filter(message =>
      thread.rooms.some(room => room.roomId === message.roomId)
    )
  }));
}

export async function readSnapshotContent(
  reader: Reader,
  { detail, includesRecentThreads }: SnapshotOptions
): Promise<SnapshotContent> {
  const unreadThreadCount = await countUnreadThreads(reader);
  if (detail === "count")
    return { unreadThreadCount, unreadThreads: [], recentThreads: [] };

  const unreadIds = await readThreadIds(
    reader,
    COUNTED_UNREAD_SQL,
    MAX_UNREAD_THREAD_COUNT
  );
  const recentIds = includesRecentThreads
    ? await readThreadIds(reader, "archived = 0", MAX_RECENT_THREAD_COUNT)
    : [];
  const contents = await readThreadContents(
    reader,
    [...unreadIds, ...recentIds],
    includesRecentThreads && detail === "text" ? MAX_MESSAGE_COUNT : 1
  );
  const findContent = (id: string) =>
    contents.find(({ thread }) => thread.id === id) ?? [];
  return {
    unreadThreadCount,
    unreadThreads: unreadIds.flatMap(findContent),
    recentThreads: recentIds.flatMap(findContent)
  };
}
