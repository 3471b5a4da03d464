import { applyBotEvents, removeManagementInputs } from "../bridges";
import { saveEvents, type TimelineEvent } from "../messages";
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

/** Stores events from sync or history. Each of `segments` holds consecutive events of one room. */
export async function storeTimelineSegments(
  transaction: Transaction,
  userId: string,
  segments: readonly (readonly TimelineEvent[])[]
): Promise<void> {
  const roomIds = await saveTimelineEvents(
    transaction,
    userId,
    segments.flat()
  );
  // A rebuild counts every stored message, so the new ones must not be added after it.
  await countNewMessages(transaction, segments);
  await rebuildThreads(transaction, roomIds);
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
