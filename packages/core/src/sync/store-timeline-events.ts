import { applyBotEvents, removeManagementInputs } from "../bridges";
import { saveEvents, type TimelineEvent } from "../messages";
import { deleteEchoedEntries } from "../outbox";
import type { Transaction } from "../storage";
import { rebuildThreads } from "../threads";

/**
 * The one path by which timeline events, from sync or from history, enter the database.
 * An event whose key arrives late passes twice: as ciphertext, and then decrypted.
 */
export async function storeTimelineEvents(
  transaction: Transaction,
  userId: string,
  timelineEvents: readonly TimelineEvent[]
): Promise<void> {
  const events = timelineEvents.map(({ event }) => event);
  await saveEvents(
    transaction,
    await removeManagementInputs(transaction, userId, timelineEvents)
  );
  await deleteEchoedEntries(
    transaction,
    events.filter(event => event.sender === userId)
  );
  await rebuildThreads(
    transaction,
    await applyBotEvents(transaction, timelineEvents)
  );
}
