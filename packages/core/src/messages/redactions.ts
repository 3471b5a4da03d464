import {
  parseContent,
  readObject,
  readStringList,
  type JsonObject
} from "../matrix";
import { JSON_LIST, type Transaction } from "../storage";
import type { RedactionCause } from "./types";

export const REDACTION_EVENT_TYPE = "m.room.redaction";

const DISAPPEARANCE_REASON = "Message disappeared";
const DEFAULT_REDACT_LEVEL = 50;
/** From this room version on, a creator outranks every power level. */
const PRIVILEGED_CREATOR_ROOM_VERSION = 12;

interface RedactionRow {
  targetId: string;
  targetSender: string;
  sender: string;
  content: string;
  botUserId: string | null;
  creatorId: string | null;
  creation: string;
  powerLevels: string;
}

export function getRedactionCause(
  redactionContent: JsonObject | undefined
): RedactionCause {
  return redactionContent?.reason === DISAPPEARANCE_REASON
    ? "disappeared"
    : "deleted";
}

function isAuthorized(redaction: RedactionRow): boolean {
  const { sender, targetSender, botUserId, creatorId } = redaction;
  if (sender === targetSender || sender === botUserId) return true;

  const creation = parseContent(redaction.creation);
  const creatorIds = [
    creatorId,
    ...readStringList(creation, "additional_creators")
  ];
  if (
    Number(creation.room_version) >= PRIVILEGED_CREATOR_ROOM_VERSION &&
    creatorIds.includes(sender)
  )
    return true;

  const levels = parseContent(redaction.powerLevels);
  const level = readObject(levels, "users")?.[sender] ?? levels.users_default;
  return Number(level ?? 0) >= Number(levels.redact ?? DEFAULT_REDACT_LEVEL);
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
       rooms.botUserId, creation.sender AS creatorId, coalesce(creation.content, '{}') AS creation,
       coalesce(levels.content, '{}') AS powerLevels
     FROM events AS target
     CROSS JOIN events AS request ON request.relatedEventId = target.eventId AND request.roomId = target.roomId
     JOIN rooms ON rooms.roomId = target.roomId
     LEFT JOIN room_state AS creation
       ON (creation.roomId, creation.type, creation.stateKey) = (target.roomId, 'm.room.create', '')
     LEFT JOIN room_state AS levels
       ON (levels.roomId, levels.type, levels.stateKey) = (target.roomId, 'm.room.power_levels', '')
     WHERE target.eventId IN ${JSON_LIST} AND target.redaction IS NULL AND request.type = ?`,
    [eventIdList, REDACTION_EVENT_TYPE]
  );
  for (const { targetId, content } of redactions.filter(isAuthorized)) {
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
