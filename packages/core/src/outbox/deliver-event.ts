import {
  hasErrorCode,
  putRoomEvent,
  redactEvent,
  type MatrixClient,
  type OutgoingEvent
} from "../matrix";
import { REACTION_EVENT_TYPE, REDACTION_EVENT_TYPE } from "../messages";
import { selectValues, type Reader, type Store } from "../storage";

/** Delivers an event to the homeserver and returns its event ID. */
export type EventSender = (event: OutgoingEvent) => Promise<string>;

export interface DeliveryDependencies {
  store: Store;
  client: MatrixClient;
  sendEvent: EventSender;
}

/** A reaction that is removed while it is being sent is known only by its `txnId`. */
async function readRedactedEventId(
  reader: Reader,
  { roomId, content }: OutgoingEvent
): Promise<string | undefined> {
  const reference = String(content.redacts);
  if (reference.startsWith("$")) return reference;
  const [eventId] = await selectValues<string>(
    reader,
    `SELECT eventId FROM outbox WHERE txnId = ? AND eventId IS NOT NULL
     UNION ALL SELECT eventId FROM events WHERE roomId = ? AND txnId = ?`,
    [reference, roomId, reference]
  );
  return eventId;
}

/** Encryption would hide nothing: a reaction's only field stays in the cleartext. */
async function sendReaction(client: MatrixClient, event: OutgoingEvent) {
  try {
    return await putRoomEvent(client, event);
  } catch (error) {
    if (hasErrorCode(error, "M_DUPLICATE_ANNOTATION")) return null;
    throw error;
  }
}

/** Returns the new event's ID, or null if the room is in the requested state without it. */
export async function deliverEvent(
  event: OutgoingEvent,
  { store, client, sendEvent }: DeliveryDependencies
): Promise<string | null> {
  if (event.type === REACTION_EVENT_TYPE) return sendReaction(client, event);
  if (event.type !== REDACTION_EVENT_TYPE) return sendEvent(event);
  const eventId = await store.read(reader =>
    readRedactedEventId(reader, event)
  );
  return eventId ? redactEvent(client, { ...event, eventId }) : null;
}
