import { getRetryDelayMs, parseContent, type OutgoingEvent } from "../matrix";
import { findStoredEventIds } from "../messages";
import type { Clock, Logger, Observable } from "../runtime";
import type { Store } from "../storage";
import {
  deleteEntry,
  readNextPendingEntry,
  updateEntry,
  type OutboxEntry
} from "./outbox-entries";
import {
  canAttemptWithoutDuplicate,
  getChangesAfterError
} from "./retry-policy";

/** Delivers an event to the homeserver and returns its event ID. */
export type EventSender = (event: OutgoingEvent) => Promise<string>;

export interface RoomQueueDependencies {
  store: Store;
  sendEvent: EventSender;
  deviceId: string;
  isOnline: Observable<boolean>;
  clock: Clock;
  logger: Logger;
  signal: AbortSignal;
}

/** Sends a room's pending entries one at a time and in order, until none is left or the app is offline. */
export async function flushRoomQueue(
  roomId: string,
  {
    store,
    sendEvent,
    deviceId,
    isOnline,
    clock,
    logger,
    signal
  }: RoomQueueDependencies
): Promise<void> {
  const saveChanges = (entry: OutboxEntry, changes: Partial<OutboxEntry>) =>
    store.write(transaction => updateEntry(transaction, entry, changes));

  function recordSuccess(entry: OutboxEntry, eventId: string) {
    return store.write(async transaction => {
      const isEchoStored = (
        await findStoredEventIds(transaction, [eventId])
      ).has(eventId);
      if (isEchoStored) await deleteEntry(transaction, entry);
      else
        await updateEntry(transaction, entry, { sendState: "sent", eventId });
    });
  }

  async function recordError(entry: OutboxEntry, error: unknown) {
    const changes = getChangesAfterError(entry, error);
    await saveChanges(entry, changes);
    logger.warn("outbox.attemptFailed", error);
    if (changes.sendState === "queued")
      await clock.waitFor(
        getRetryDelayMs(error, entry.failureCount + 1),
        signal
      );
  }

  async function attemptEntry(entry: OutboxEntry) {
    if (!canAttemptWithoutDuplicate(entry, deviceId, clock.getTime())) {
      return saveChanges(entry, { sendState: "failed" });
    }
    await saveChanges(entry, {
      sendState: "sending",
      firstAttemptTs: entry.firstAttemptTs ?? clock.getTime(),
      attemptDeviceId: deviceId
    });
    await sendEvent({
      roomId,
      txnId: entry.txnId,
      type: entry.type,
      content: parseContent(entry.content)
    }).then(
      eventId => recordSuccess(entry, eventId),
      error => recordError(entry, error)
    );
  }

  while (isOnline.getValue() && !signal.aborted) {
    const entry = await store.read(reader =>
      readNextPendingEntry(reader, roomId)
    );
    if (!entry) return;
    await attemptEntry(entry);
  }
}
