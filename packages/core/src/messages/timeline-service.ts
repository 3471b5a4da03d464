import { JSON_LIST, type Reader, type Store } from "../storage";
import { assembleMessages } from "./assemble-messages";
import { readMembershipChanges } from "./membership-changes";
import {
  readCursorAround,
  readMessage,
  readOutboxMessages,
  readThreadMessages,
  readThreadRoomIds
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
  const roomIds = await readThreadRoomIds(reader, threadId);
  const outboxMessages = cursor
    ? []
    : await readOutboxMessages(reader, roomIds);
  const gaps = await reader.selectRows(
    `SELECT 1 FROM gaps WHERE roomId IN ${JSON_LIST} LIMIT 1`,
    [JSON.stringify(roomIds)]
  );

  // One extra row shows whether another page exists.
  const rows = await readThreadMessages(
    reader,
    threadId,
    cursor,
    TIMELINE_PAGE_SIZE + 1
  );
  const pageRows = rows.slice(0, TIMELINE_PAGE_SIZE);
  const lastRow =
    rows.length > TIMELINE_PAGE_SIZE ? pageRows.at(-1) : undefined;

  return {
    messages: [
      ...outboxMessages,
      ...(await assembleMessages(reader, pageRows))
    ],
    membershipChanges: await readMembershipChanges(reader, roomIds, {
      fromTs: lastRow?.ts ?? 0,
      toTs: cursor?.ts ?? Number.MAX_SAFE_INTEGER
    }),
    nextCursor: lastRow
      ? { ts: lastRow.ts, position: lastRow.position, id: lastRow.id }
      : null,
    hasRemoteHistory: gaps.length > 0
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
