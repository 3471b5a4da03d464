import { getRetryDelayMs, parseContent, type OutgoingEvent } from "../matrix";
import { findStoredEventIds, parseMessageContent } from "../messages";
import type { Clock, Logger, Observable } from "../runtime";
import { deliverEvent, type DeliveryDependencies } from "./deliver-event";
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
import type { ContentPreparer } from "./types";

export interface RoomQueueDependencies extends DeliveryDependencies {
  prepareContent: ContentPreparer;
  deviceId: string;
  isOnline: Observable<boolean>;
  clock: Clock;
  logger: Logger;
  signal: AbortSignal;
}

function createOutgoingEvent(entry: OutboxEntry): OutgoingEvent {
  const { roomId, txnId, type } = entry;
  return { roomId, txnId, type, content: parseContent(entry.content) };
}

/**
 * Sends a room's pending entries one at a time and in order, until none is left or
 * the app is offline. A running preparation is listed in `preparationsByTxnId`.
 */
export async function flushRoomQueue(
  roomId: string,
  preparationsByTxnId: Map<string, AbortController>,
  dependencies: RoomQueueDependencies
): Promise<void> {
  const { store, prepareContent, deviceId, isOnline, clock, logger, signal } =
    dependencies;
  const saveChanges = (entry: OutboxEntry, changes: Partial<OutboxEntry>) =>
    store.write(transaction => updateEntry(transaction, entry, changes));

  function recordSuccess(entry: OutboxEntry, eventId: string | null) {
    return store.write(async transaction => {
      const awaitsEcho =
        eventId !== null &&
        !(await findStoredEventIds(transaction, [eventId])).has(eventId);
      if (awaitsEcho)
        await updateEntry(transaction, entry, { sendState: "sent", eventId });
      else await deleteEntry(transaction, entry);
    });
  }

  async function recordError(entry: OutboxEntry, error: unknown) {
    const changes = getChangesAfterError(entry, error);
    const isInOutbox = await saveChanges(entry, changes);
    logger.warn("outbox.attemptFailed", error);
    if (isInOutbox && changes.sendState === "queued")
      await clock.waitFor(
        getRetryDelayMs(error, entry.failureCount + 1),
        signal
      );
  }

  async function prepareEntry(entry: OutboxEntry, preparation: string) {
    const controller = new AbortController();
    const abortPreparation = () => controller.abort();
    signal.addEventListener("abort", abortPreparation);
    preparationsByTxnId.set(entry.txnId, controller);
    try {
      const isInOutbox = await saveChanges(entry, { sendState: "sending" });
      if (!isInOutbox) return;
      const content = await prepareContent(
        createOutgoingEvent(entry),
        parseContent(preparation),
        controller.signal
      );
      await saveChanges(entry, {
        content: JSON.stringify(content),
        mediaUrl: parseMessageContent(entry.type, content).mediaUrl,
        preparation: null
      });
    } catch (error) {
      await recordError(entry, error);
    } finally {
      signal.removeEventListener("abort", abortPreparation);
      preparationsByTxnId.delete(entry.txnId);
    }
  }

  async function attemptEntry(entry: OutboxEntry) {
    if (!canAttemptWithoutDuplicate(entry, deviceId, clock.getTime())) {
      await saveChanges(entry, { sendState: "failed" });
      return;
    }
    const isInOutbox = await saveChanges(entry, {
      sendState: "sending",
      firstAttemptTs: entry.firstAttemptTs ?? clock.getTime(),
      attemptDeviceId: deviceId
    });
    if (!isInOutbox) return;
    await deliverEvent(createOutgoingEvent(entry), dependencies).then(
      eventId => recordSuccess(entry, eventId),
      error => recordError(entry, error)
    );
  }

  while (isOnline.getValue() && !signal.aborted) {
    const entry = await store.read(reader =>
      readNextPendingEntry(reader, roomId)
    );
    if (!entry) return;
    if (entry.preparation !== null)
      await prepareEntry(entry, entry.preparation);
    else await attemptEntry(entry);
  }
}
