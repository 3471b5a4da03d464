import {
  isStateEvent,
  readObject,
  readString,
  type RoomEvent
} from "../matrix";
import {
  insertRows,
  JSON_LIST,
  selectValues,
  type Reader,
  type Transaction
} from "../storage";
import {
  createEmptyContent,
  parseMessageContent,
  type MessageContent
} from "./message-content";

/** An event with its location in a room's stored timeline. */
export interface TimelineEvent {
  roomId: string;
  position: number;
  /** `origin_server_ts`, clamped if it lies in the future. */
  ts: number;
  event: RoomEvent;
}

function getDisplayedContent(event: RoomEvent): MessageContent {
  if (isStateEvent(event)) return createEmptyContent(null);
  const content = parseMessageContent(event.type, event.content);
  return content.kind && event.unsigned?.redacted_because
    ? createEmptyContent("deleted")
    : content;
}

function createEventRow({ roomId, position, ts, event }: TimelineEvent) {
  const relation = readObject(event.content, "m.relates_to");
  const { kind, body, mediaUrl } = getDisplayedContent(event);
  const isCiphertext =
    event.type === "m.room.encrypted" && !isStateEvent(event);
  return {
    eventId: event.event_id,
    roomId,
    position,
    ts,
    sender: event.sender,
    type: event.type,
    content: JSON.stringify(event.content),
    txnId: readString(event.unsigned, "transaction_id"),
    relationType: readString(relation, "rel_type"),
    relatedEventId: readString(relation, "event_id"),
    isEncrypted: Number(isCiphertext || event.senderKey !== undefined),
    senderKey: event.senderKey ?? null,
    missingSessionId: isCiphertext
      ? readString(event.content, "session_id")
      : null,
    kind,
    body,
    mediaUrl
  };
}

const DECRYPTED_COLUMNS = [
  "type",
  "content",
  "relationType",
  "relatedEventId",
  "senderKey",
  "missingSessionId",
  "kind",
  "body",
  "mediaUrl"
];

const REPLACE_CIPHERTEXT_SQL = `ON CONFLICT (eventId) DO UPDATE
  SET ${DECRYPTED_COLUMNS.map(column => `${column} = excluded.${column}`).join()}
  WHERE missingSessionId IS NOT NULL AND excluded.senderKey IS NOT NULL`;

/** A decrypted event replaces its stored ciphertext. Any other stored event is left unchanged. */
export function saveEvents(
  transaction: Transaction,
  events: readonly TimelineEvent[]
): Promise<void> {
  return insertRows(
    transaction,
    "events",
    events.map(createEventRow),
    REPLACE_CIPHERTEXT_SQL
  );
}

export async function findStoredEventIds(
  reader: Reader,
  eventIds: readonly string[]
): Promise<Set<string>> {
  return new Set(
    await selectValues<string>(
      reader,
      `SELECT eventId FROM events WHERE eventId IN ${JSON_LIST}`,
      [JSON.stringify(eventIds)]
    )
  );
}
