import type { Reader, Store } from "../storage";
import { assembleMessages } from "./assemble-messages";
import { readMembershipChanges } from "./membership-changes";
import {
  readCursorAround,
  readMessage,
  readOutboxMessages,
  readThreadMessages,
  THREAD_ID_SQL
} from "./message-queries";
import { readRoomFeatures } from "./room-features";
import {
  TIMELINE_PAGE_SIZE,
  type TimelineCursor,
  type TimelinePage,
  type TimelineService
} from "./types";

async function readTimelinePage(
  reader: Reader,
  threadId: string,
  cursor: TimelineCursor | null
): Promise<TimelinePage> {
  const [rooms, rows] = await Promise.all([
    reader.selectRows<{ roomId: string; hasGap: number }>(
      `SELECT roomId, EXISTS (SELECT 1 FROM gaps WHERE roomId = rooms.roomId) AS hasGap
       FROM rooms WHERE threadId = ${THREAD_ID_SQL}`,
      [threadId]
    ),
    // One extra row shows whether another page exists.
    readThreadMessages(reader, threadId, cursor, TIMELINE_PAGE_SIZE + 1)
  ]);
  const roomIds = rooms.map(room => room.roomId);
  const pageRows = rows.slice(0, TIMELINE_PAGE_SIZE);
  const lastRow =
    rows.length > TIMELINE_PAGE_SIZE ? pageRows.at(-1) : undefined;

  const [storedMessages, outboxMessages, membershipChanges] = await Promise.all(
    [
      assembleMessages(reader, pageRows),
      cursor ? [] : readOutboxMessages(reader, roomIds),
      readMembershipChanges(reader, roomIds, {
        fromTs: lastRow?.ts ?? 0,
        toTs: cursor?.ts ?? Number.MAX_SAFE_INTEGER
      })
    ]
  );
  return {
    messages: [...outboxMessages, ...storedMessages],
    membershipChanges,
    nextCursor: lastRow
      ? { ts: lastRow.ts, position: lastRow.position, id: lastRow.id }
      : null,
    hasRemoteHistory: rooms.some(room => room.hasGap)
  };
}

export function createTimelineService(store: Store): TimelineService {
  return {
    getMessage: eventId => store.read(reader => readMessage(reader, eventId)),

    getRoomFeatures: roomId =>
      store.read(reader => readRoomFeatures(reader, roomId)),

    getTimelinePage: (threadId, cursor) =>
      store.read(reader => readTimelinePage(reader, threadId, cursor)),

    getTimelinePageAround: (threadId, eventId) =>
      store.read(async reader => {
        const cursor = await readCursorAround(reader, threadId, eventId);
        const page = await readTimelinePage(reader, threadId, cursor);
        return { ...page, hasNewerMessages: cursor !== null };
      })
  };
}
