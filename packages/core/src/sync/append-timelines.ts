import type { SyncedRoom } from "../matrix";
import type { PositionRange, TimelineEvent } from "../messages";
import { insertRows, type Reader, type Transaction } from "../storage";
import type { Gap } from "./gaps";
import { storeTimelineSegments } from "./store-timeline-events";

/** The positions left free for the events of one gap. */
const GAP_CAPACITY = 10_000_000;

interface TimelineTail {
  roomId: string;
  lastPosition: number;
  /** The timeline starts with a stored event, as when a response is applied again after a crash. */
  isOverlapping: number;
}

interface Segment {
  events: TimelineEvent[];
  gap: Omit<Gap, "id"> | null;
}

function createSegment(
  { roomId, timeline }: SyncedRoom,
  tail: TimelineTail | undefined,
  nowTs: number
): Segment {
  const isNewRoom = tail === undefined;
  const isContiguous =
    tail?.isOverlapping ||
    timeline.events[0]?.type === "m.room.create" ||
    !(timeline.limited || isNewRoom);
  const position =
    (tail?.lastPosition ?? 0) + (isContiguous ? 1 : GAP_CAPACITY);
  const events = timeline.events.map((event, index) => ({
    roomId,
    position: position + index,
    ts: Math.min(event.origin_server_ts, nowTs),
    event
  }));
  if (isContiguous || !timeline.prev_batch) return { events, gap: null };

  const kind = isNewRoom ? "history" : "missed";
  return {
    events,
    gap: {
      roomId,
      position,
      ts: events[0]?.ts ?? nowTs,
      token: timeline.prev_batch,
      kind
    }
  };
}

/** By room ID. A room without stored events has none. */
async function readTails(reader: Reader, rooms: readonly SyncedRoom[]) {
  const firstEventIds = rooms.map(({ roomId, timeline }) => [
    roomId,
    timeline.events[0]?.event_id
  ]);
  const tails = await reader.selectRows<TimelineTail>(
    `SELECT value ->> 0 AS roomId,
       (SELECT max(position) FROM events WHERE roomId = value ->> 0) AS lastPosition,
       EXISTS (SELECT 1 FROM events WHERE eventId = value ->> 1) AS isOverlapping
     FROM json_each(?) WHERE lastPosition IS NOT NULL`,
    [JSON.stringify(firstEventIds)]
  );
  return new Map(tails.map(tail => [tail.roomId, tail]));
}

/**
 * Stores each room's new events after its last stored one, and records any gap between
 * them. Returns the ranges of the new events.
 */
export async function appendTimelines(
  transaction: Transaction,
  userId: string,
  rooms: readonly SyncedRoom[],
  nowTs: number
): Promise<PositionRange[]> {
  const tails = await readTails(transaction, rooms);
  const segments = rooms.map(room =>
    createSegment(room, tails.get(room.roomId), nowTs)
  );
  const ranges = await storeTimelineSegments(
    transaction,
    userId,
    segments.map(segment => segment.events)
  );
  await insertRows(
    transaction,
    "gaps",
    segments.flatMap(segment => segment.gap ?? [])
  );
  return ranges;
}
