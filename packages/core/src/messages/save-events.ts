import {
  isStateEvent,
  readObject,
  readString,
  type RoomEvent
} from "../matrix";
import { splitIntoBatches } from "../runtime";
import {
  insertRows,
  JSON_LIST,
  selectValues,
  type Reader,
  type Transaction
} from "../storage";
import { saveMembershipChanges } from "./membership-changes";
import {
  createEmptyContent,
  parseMessageContent,
  readReplyToEventId,
  type MessageContent
} from "./message-content";
import { getRedactionCause, REDACTION_EVENT_TYPE } from "./redactions";
import { refreshMessages } from "./refresh-messages";
import type { TimelineEvent } from "./types";

/** Each statement's rows are built while SQLite stores those of the previous one. */
const EVENTS_PER_STATEMENT = 700;

function getDisplayedContent(event: RoomEvent): MessageContent {
  if (isStateEvent(event)) return createEmptyContent(null);
  const content = parseMessageContent(event.type, event.content);
  return content.kind && readObject(event.unsigned, "redacted_because")
    ? createEmptyContent("deleted")
    : content;
}

function getRelation(event: RoomEvent) {
  const content = isStateEvent(event) ? {} : event.content;
  const relation = readObject(content, "m.relates_to");
  if (event.type === REDACTION_EVENT_TYPE) {
    const eventId = event.redacts ?? readString(content, "redacts");
    return { type: null, eventId };
  }
  return {
    type: readString(relation, "rel_type"),
    eventId: readString(relation, "event_id")
  };
}

function createEventRow({ roomId, position, ts, event }: TimelineEvent) {
  const relation = getRelation(event);
  const redaction = readObject(event.unsigned, "redacted_because");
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
    content: event.content,
    txnId: readString(event.unsigned, "transaction_id"),
    relationType: relation.type,
    relatedEventId: relation.eventId,
    replyToEventId: readReplyToEventId(event.content),
    redaction: redaction
      ? getRedactionCause(readObject(redaction, "content"))
      : null,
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
  "replyToEventId",
  "senderKey",
  "missingSessionId",
  "kind",
  "body",
  "mediaUrl"
];

const REPLACE_CIPHERTEXT_SQL = `ON CONFLICT (eventId) DO UPDATE
  SET ${DECRYPTED_COLUMNS.map(column => `${column} = excluded.${column}`).join()}
  WHERE missingSessionId IS NOT NULL AND excluded.senderKey IS NOT NULL`;

/** A decrypted event replaces its stored ciphertext. Edits and redactions take effect here. */
export async function saveEvents(
  transaction: Transaction,
  events: readonly TimelineEvent[]
): Promise<void> {
  const affectedEventIds: string[] = [];
  for (const batch of splitIntoBatches(events, EVENTS_PER_STATEMENT)) {
    const rows = batch.map(createEventRow);
    // The clause is slow to compile, because of the triggers on updates.
    const conflictClause = rows.some(row => row.senderKey !== null)
      ? REPLACE_CIPHERTEXT_SQL
      : undefined;
    await insertRows(transaction, "events", rows, conflictClause);
    for (const { eventId, relatedEventId } of rows) {
      affectedEventIds.push(eventId);
      if (relatedEventId) affectedEventIds.push(relatedEventId);
    }
  }
  await saveMembershipChanges(transaction, events);
  await refreshMessages(transaction, affectedEventIds);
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
