import type { SyncedRoom } from "../matrix";
import { findStoredEventIds, type TimelineEvent } from "../messages";
import { insertRows, type Reader, type Transaction } from "../storage";
import type { Gap } from "./gaps";
import { storeTimelineEvents } from "./store-timeline-events";

/** The positions left free for the events of one gap. */
const GAP_CAPACITY = 10_000_000;

interface TimelineTail {
  /** Null if the room has no stored event. */
  lastPosition: number | null;
  /** The timeline starts with a stored event, as when a response is applied again after a crash. */
  isOverlapping: boolean;
}

interface Segment {
  events: TimelineEvent[];
  gap: Omit<Gap, "id"> | null;
}

function createSegment(
  { roomId, timeline }: SyncedRoom,
  tail: TimelineTail,
  nowTs: number
): Segment {
  const isNewRoom = tail.lastPosition === null;
  const isContiguous =
    tail.isOverlapping ||
    timeline.events[0]?.type === "m.room.create" ||
    !(timeline.limited || isNewRoom);
  const position = (tail.lastPosition ?? 0) + (isContiguous ? 1 : GAP_CAPACITY);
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

async function readLastPositions(reader: Reader, rooms: readonly SyncedRoom[]) {
  const rows = await reader.selectRows<{
    roomId: string;
    position: number | null;
  }>(
    "SELECT value AS roomId, (SELECT max(position) FROM events WHERE roomId = value) AS position FROM json_each(?)",
    [JSON.stringify(rooms.map(room => room.roomId))]
  );
  return new Map(rows.map(row => [row.roomId, row.position]));
}

/** Stores each room's new events after its last stored one, and records any gap between them. */
export async function appendTimelines(
  transaction: Transaction,
  userId: string,
  rooms: readonly SyncedRoom[],
  nowTs: number
): Promise<void> {
  const lastPositions = await readLastPositions(transaction, rooms);
  const getFirstEventId = (room: SyncedRoom) =>
    room.timeline.events[0]?.event_id ?? "";
  const storedEventIds = await findStoredEventIds(
    transaction,
    rooms.map(getFirstEventId)
  );

  const segments = rooms.map(room => {
    const tail = {
      lastPosition: lastPositions.get(room.roomId) ?? null,
      isOverlapping: storedEventIds.has(getFirstEventId(room))
    };
    return createSegment(room, tail, nowTs);
  });
  await storeTimelineEvents(
    transaction,
    userId,
    segments.flatMap(segment => segment.events)
  );
  await insertRows(
    transaction,
    "gaps",
    segments.flatMap(segment => segment.gap ?? [])
  );
}
