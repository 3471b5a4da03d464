import { parseContent, type JsonObject } from "../matrix";
import { JSON_LIST, type Transaction } from "../storage";
import { canRedactOthers } from "./power-levels";
import type { RedactionCause } from "./types";

export const REDACTION_EVENT_TYPE = "m.room.redaction";

const DISAPPEARANCE_REASON = "Message disappeared";

interface RedactionRow {
  targetId: string;
  roomId: string;
  targetSender: string;
  sender: string;
  content: string;
  botUserId: string | null;
}

export function getRedactionCause(
  redactionContent: JsonObject | undefined
): RedactionCause {
  return redactionContent?.reason === DISAPPEARANCE_REASON
    ? "disappeared"
    : "deleted";
}

/**
 * The only statement that sets `redaction` on a stored event. Data derived from
 * a message is deleted by a trigger on that column.
 */
function eraseEvents(
  transaction: Transaction,
  cause: RedactionCause,
  idQuery: string,
  parameter: string
): Promise<void> {
  return transaction.execute(
    `UPDATE events SET redaction = ?, kind = iif(kind IS NULL, NULL, 'deleted'),
       content = '{}', editedContent = NULL, body = '', mediaUrl = NULL, missingSessionId = NULL
     WHERE redaction IS NULL AND eventId IN (${idQuery})`,
    [cause, parameter]
  );
}

/** Erases each of `eventIds` that has an authorized redaction, with its edits, reactions and votes. */
export async function applyRedactions(
  transaction: Transaction,
  eventIds: readonly string[]
): Promise<void> {
  const eventIdList = JSON.stringify(eventIds);
  const redactions = await transaction.selectRows<RedactionRow>(
    `SELECT target.eventId AS targetId, target.sender AS targetSender, request.sender, request.content,
       rooms.roomId, rooms.botUserId
     FROM events AS target
     CROSS JOIN events AS request ON request.relatedEventId = target.eventId AND request.roomId = target.roomId
     JOIN rooms ON rooms.roomId = target.roomId
     WHERE target.eventId IN ${JSON_LIST} AND target.redaction IS NULL AND request.type = ?`,
    [eventIdList, REDACTION_EVENT_TYPE]
  );
  for (const redaction of redactions) {
    const { targetId, targetSender, roomId, sender, botUserId, content } =
      redaction;
    const isAuthorized =
      sender === targetSender ||
      sender === botUserId ||
      (await canRedactOthers(transaction, roomId, sender));
    if (!isAuthorized) continue;
    const cause = getRedactionCause(parseContent(content));
    await eraseEvents(transaction, cause, "?", targetId);
  }

  // The homeserver keeps the edits of a redacted message, each with a copy of its text.
  await eraseEvents(
    transaction,
    "deleted",
    `SELECT relation.eventId FROM events AS target
     CROSS JOIN events AS relation ON relation.relatedEventId = target.eventId AND relation.roomId = target.roomId
     WHERE target.eventId IN ${JSON_LIST} AND target.redaction IS NOT NULL
       AND relation.kind IS NULL AND relation.relationType IS NOT NULL`,
    eventIdList
  );
}
