import { applyBotEvents, removeManagementInputs } from "../bridges";
import {
  saveEvents,
  type PositionRange,
  type TimelineEvent
} from "../messages";
import { deleteEchoedEntries } from "../outbox";
import type { Transaction } from "../storage";
import { countNewMessages, rebuildThreads } from "../threads";

/** The one path by which timeline events enter the database. Returns the rooms to classify again. */
async function saveTimelineEvents(
  transaction: Transaction,
  userId: string,
  timelineEvents: readonly TimelineEvent[]
): Promise<string[]> {
  const events = timelineEvents.map(({ event }) => event);
  await saveEvents(
    transaction,
    await removeManagementInputs(transaction, userId, timelineEvents)
  );
  await deleteEchoedEntries(
    transaction,
    events.filter(event => event.sender === userId)
  );
  return applyBotEvents(transaction, timelineEvents);
}

function listRanges(
  segments: readonly (readonly TimelineEvent[])[]
): PositionRange[] {
  return segments.flatMap(events => {
    const [first, last] = [events.at(0), events.at(-1)];
    if (!first || !last) return [];
    return {
      roomId: first.roomId,
      from: Math.min(first.position, last.position),
      to: Math.max(first.position, last.position)
    };
  });
}

/**
 * Stores events from sync or history. Each of `segments` holds consecutive events of one
 * room. Returns the ranges that hold those events that were not stored before.
 */
export async function storeTimelineSegments(
  transaction: Transaction,
  userId: string,
  segments: readonly (readonly TimelineEvent[])[]
): Promise<PositionRange[]> {
  const ranges = listRanges(segments);
  const roomIds = await saveTimelineEvents(
    transaction,
    userId,
    segments.flat()
  );
  // A rebuild counts every stored message, so the new ones must not be added after it.
  await countNewMessages(transaction, ranges);
  await rebuildThreads(transaction, roomIds);
  return ranges;
}

/** Stores events without adding them to the unread counts, as when they replace their stored ciphertext. */
export async function storeTimelineEvents(
  transaction: Transaction,
  userId: string,
  timelineEvents: readonly TimelineEvent[]
): Promise<void> {
  await rebuildThreads(
    transaction,
    await saveTimelineEvents(transaction, userId, timelineEvents)
  );
}
