import { z } from "zod";
import type { Requester } from "../authentication";
import { MatrixError } from "../errors";
import type { NewEvent, Room, StoredEvent } from "../store/room";
import type { ClientEvent, JsonObject } from "../types";
import { assertActionAllowed, assertEventAllowed } from "./access";

const MAX_EVENT_BYTES = 65_536;
/** The limit applies to the federation format, whose IDs, hashes and signature take about this much. */
const EVENT_ENVELOPE_BYTES = 600;

const messageContentSchema = z.object({
  body: z.string(),
  msgtype: z.string()
});

const annotationSchema = z.object({
  rel_type: z.literal("m.annotation"),
  event_id: z.string(),
  key: z.string()
});

function hasInvalidNumber(value: unknown): boolean {
  if (typeof value === "number") return !Number.isSafeInteger(value);
  return (
    typeof value === "object" &&
    value !== null &&
    Object.values(value).some(hasInvalidNumber)
  );
}

function assertValidContent({ type, content }: NewEvent): void {
  if (
    type === "m.room.message" &&
    !messageContentSchema.safeParse(content).success
  ) {
    throw new MatrixError(
      400,
      "M_UNKNOWN",
      "A message needs the strings body and msgtype"
    );
  }
  if (hasInvalidNumber(content)) {
    throw new MatrixError(
      400,
      "M_BAD_JSON",
      "Numbers in event content must be safe integers"
    );
  }
  if (
    Buffer.byteLength(JSON.stringify(content)) + EVENT_ENVELOPE_BYTES >
    MAX_EVENT_BYTES
  ) {
    throw new MatrixError(413, "M_TOO_LARGE", "event too large");
  }
}

function serializeAnnotation(content: JsonObject): string | undefined {
  const relation = content["m.relates_to"];
  return relation
    ? JSON.stringify(annotationSchema.safeParse(relation).data)
    : undefined;
}

function assertUniqueAnnotation(
  room: Room,
  { sender, content }: NewEvent
): void {
  const annotation = serializeAnnotation(content);
  if (
    annotation &&
    room.timeline.some(
      ({ event }) =>
        event.sender === sender &&
        serializeAnnotation(event.content) === annotation
    )
  ) {
    throw new MatrixError(
      400,
      "M_DUPLICATE_ANNOTATION",
      "Can't send same reaction twice"
    );
  }
}

export function sendEvent(room: Room, newEvent: NewEvent): ClientEvent {
  assertValidContent(newEvent);
  assertEventAllowed(room, newEvent);
  assertUniqueAnnotation(room, newEvent);
  return room.appendEvent(newEvent);
}

export function redactEvent(
  room: Room,
  targetEventId: string,
  newEvent: Omit<NewEvent, "type">
): ClientEvent {
  const target = room.findEvent(targetEventId)?.event;
  if (target?.sender !== newEvent.sender)
    assertActionAllowed(room, newEvent.sender, "redact");

  const redaction = sendEvent(room, {
    ...newEvent,
    type: "m.room.redaction",
    content: { ...newEvent.content, redacts: targetEventId }
  });
  redaction.redacts = targetEventId;
  if (target) {
    target.content =
      target.type === "m.room.member"
        ? { membership: target.content.membership }
        : {};
    target.unsigned = {
      redacted_by: redaction.event_id,
      redacted_because: structuredClone(redaction)
    };
  }
  return redaction;
}

/** Only the client that sent an event sees its transaction ID. */
export function serializeEvent(
  { event, transaction }: StoredEvent,
  { clientId }: Requester
): ClientEvent {
  return {
    ...event,
    unsigned: {
      ...event.unsigned,
      age: Date.now() - event.origin_server_ts,
      transaction_id:
        transaction?.clientId === clientId ? transaction.txnId : undefined
    }
  };
}
