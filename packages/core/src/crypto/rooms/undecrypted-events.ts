import { parseContent } from "../../matrix";
import type { TimelineEvent } from "../../messages";
import {
  JSON_LIST,
  selectValues,
  type Reader,
  type Transaction
} from "../../storage";
import { storeTimelineEvents } from "../../sync";
import { updateRoomSummaries } from "../../threads";

const EVENTS_PER_TRANSACTION = 100;
/** Bounds the work and the requests that keys lost for good cause on every start. */
const RECENT_SESSION_COUNT = 50;

export interface UndecryptedEvent extends TimelineEvent {
  sessionId: string;
}

interface UndecryptedEventRow extends Omit<UndecryptedEvent, "event"> {
  eventId: string;
  sender: string;
  content: string;
}

export async function readDueEvents(
  reader: Reader
): Promise<UndecryptedEvent[]> {
  const rows = await reader.selectRows<UndecryptedEventRow>(
    `SELECT roomId, position, ts, eventId, sender, content, missingSessionId AS sessionId FROM events
     WHERE missingSessionId IS NOT NULL AND isDecryptionDue ORDER BY ts DESC LIMIT ?`,
    [EVENTS_PER_TRANSACTION]
  );
  return rows.map(({ eventId, sender, content, ...location }) => ({
    ...location,
    event: {
      type: "m.room.encrypted",
      event_id: eventId,
      sender,
      origin_server_ts: location.ts,
      content: parseContent(content)
    }
  }));
}

export function markSessionsDue(
  transaction: Transaction,
  sessionIds: readonly string[]
): Promise<void> {
  return transaction.execute(
    `UPDATE events SET isDecryptionDue = 1 WHERE missingSessionId IN ${JSON_LIST}`,
    [JSON.stringify(sessionIds)]
  );
}

export function readRecentMissingSessionIds(reader: Reader): Promise<string[]> {
  return selectValues<string>(
    reader,
    `SELECT missingSessionId FROM events WHERE missingSessionId IS NOT NULL
     GROUP BY missingSessionId ORDER BY max(ts) DESC LIMIT ?`,
    [RECENT_SESSION_COUNT]
  );
}

/** Stores the events of `attempts` that were decrypted. The others wait for their key. */
export async function saveDecryptionAttempts(
  transaction: Transaction,
  userId: string,
  attempts: readonly TimelineEvent[]
): Promise<void> {
  // Leaves out an event that was redacted, or whose room was left, during the attempt.
  const waitingEventIds = await selectValues<string>(
    transaction,
    `UPDATE events SET isDecryptionDue = 0
     WHERE eventId IN ${JSON_LIST} AND missingSessionId IS NOT NULL RETURNING eventId`,
    [JSON.stringify(attempts.map(({ event }) => event.event_id))]
  );
  const decryptedEvents = attempts
    .filter(
      ({ event }) => event.senderKey && waitingEventIds.includes(event.event_id)
    )
    .sort((first, second) => first.position - second.position);
  await storeTimelineEvents(transaction, userId, decryptedEvents);
  await updateRoomSummaries(
    transaction,
    decryptedEvents.map(event => event.roomId)
  );
}
