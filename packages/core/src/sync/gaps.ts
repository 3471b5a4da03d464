import { hasStatus, isStateEvent, type HistoryPage } from "../matrix";
import {
  findStoredEventIds,
  readCursorAround,
  readThreadMessages,
  THREAD_ID_SQL,
  type TimelineEvent
} from "../messages";
import { saveHistoricMembers } from "../rooms";
import {
  JSON_LIST,
  selectValues,
  type Reader,
  type Transaction
} from "../storage";
import {
  CAN_GAP_HIDE_UNREAD_SQL,
  rebuildThreads,
  updateRoomSummaries
} from "../threads";
import { storeTimelineSegments } from "./store-timeline-events";

/** A range of events that is not stored, just before the event at `position` and `ts`. */
export type Gap = {
  id: number;
  roomId: string;
  position: number;
  ts: number;
  token: string;
  kind: "history" | "missed";
};

/** The homeserver cannot serve this room's history, but may serve another's. */
export function isRoomFailure(error: unknown): boolean {
  return hasStatus(error, 400, 403, 404, 500);
}

/**
 * The gaps to fill without being asked, most recent room first: all missed events,
 * and one page of history where the unread count or the reply network depends on it.
 * Reads the gaps of `roomIds`, or of every room if it is null.
 */
export function readUrgentGaps(
  reader: Reader,
  roomIds: ReadonlySet<string> | null
): Promise<Gap[]> {
  return reader.selectRows<Gap>(
    `SELECT gaps.* FROM gaps JOIN rooms USING (roomId)
     WHERE membership = 'join' ${roomIds ? `AND roomId IN ${JSON_LIST}` : ""}
       AND (gaps.kind = 'missed' OR (fetchedPageCount = 0
         AND ((unread > 0 AND ${CAN_GAP_HIDE_UNREAD_SQL}) OR lastInboundTs IS NULL)))
     ORDER BY lastEventTs DESC`,
    roomIds ? [JSON.stringify([...roomIds])] : []
  );
}

/** The gaps that can hide one of the messages that `fetchHistory` is asked for. */
export async function readThreadGaps(
  reader: Reader,
  threadId: string,
  messageCount: number,
  aroundEventId?: string
): Promise<Gap[]> {
  const cursor = aroundEventId
    ? await readCursorAround(reader, threadId, aroundEventId)
    : null;
  const messages = await readThreadMessages(
    reader,
    threadId,
    cursor,
    messageCount
  );
  return reader.selectRows<Gap>(
    `SELECT gaps.* FROM gaps JOIN rooms USING (roomId)
     WHERE threadId = ${THREAD_ID_SQL} AND membership = 'join' AND ts >= ?`,
    [threadId, messages[messageCount - 1]?.ts ?? 0]
  );
}

/** The page's events up to the first stored one, with positions counting down from the gap. */
async function listMissingEvents(
  reader: Reader,
  gap: Gap,
  page: HistoryPage,
  nowTs: number
): Promise<TimelineEvent[]> {
  const storedEventIds = await findStoredEventIds(
    reader,
    page.chunk.map(event => event.event_id)
  );
  const events: TimelineEvent[] = [];
  for (const event of page.chunk) {
    if (storedEventIds.has(event.event_id)) break;
    const successor = events.at(-1) ?? gap;
    const ts =
      event.origin_server_ts > nowTs ? successor.ts : event.origin_server_ts;
    events.push({
      roomId: gap.roomId,
      position: successor.position - 1,
      ts,
      event
    });
  }
  return events;
}

/** Returns whether `page` has a member that was not stored yet. */
async function savePageMembers(
  transaction: Transaction,
  roomId: string,
  page: HistoryPage
): Promise<boolean> {
  const countMembers = () =>
    selectValues<number>(
      transaction,
      "SELECT count(*) FROM members WHERE roomId = ?",
      [roomId]
    );
  const [previousCount] = await countMembers();
  await saveHistoricMembers(transaction, roomId, [
    ...page.state,
    ...page.chunk.filter(isStateEvent)
  ]);
  const [count] = await countMembers();
  return count !== previousCount;
}

/** Stores a page fetched from `gap.token`, and narrows or closes the gap. */
export async function applyHistoryPage(
  transaction: Transaction,
  gap: Gap,
  page: HistoryPage,
  { userId, nowTs }: { userId: string; nowTs: number }
): Promise<void> {
  const unchangedGaps = await transaction.selectRows(
    "SELECT 1 FROM gaps WHERE id = ? AND token = ?",
    [gap.id, gap.token]
  );
  if (unchangedGaps.length === 0) return;

  const events = await listMissingEvents(transaction, gap, page, nowTs);
  await storeTimelineSegments(transaction, userId, [events]);
  const hasNewMembers = await savePageMembers(transaction, gap.roomId, page);

  const oldestEvent = events.at(-1);
  const hasReachedEnd =
    events.length < page.chunk.length ||
    oldestEvent?.event.type === "m.room.create";
  if (!page.end || page.end === gap.token || hasReachedEnd) {
    await transaction.execute("DELETE FROM gaps WHERE id = ?", [gap.id]);
  } else {
    const { position, ts } = oldestEvent ?? gap;
    await transaction.execute(
      "UPDATE gaps SET position = ?, ts = ?, token = ?, fetchedPageCount = fetchedPageCount + 1 WHERE id = ?",
      [position, ts, page.end, gap.id]
    );
  }
  // A rebuild wakes jobs that read every room. Of a page, only members can change its result.
  if (hasNewMembers) await rebuildThreads(transaction, [gap.roomId]);
  else await updateRoomSummaries(transaction, [gap.roomId]);
}
