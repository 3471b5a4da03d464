import { removeBridgeSuffix } from "../bridges";
import { parseContent } from "../matrix";
import { JSON_LIST, type Reader } from "../storage";
import { parseMessageDetails } from "./message-details";
import { readStoredRows, type MessageRow } from "./message-rows";
import { readPeerReadPositions } from "./peer-receipts";
import {
  applyPendingChanges,
  findFailedChange,
  readPendingChanges
} from "./pending-changes";
import { aggregateReactions, readReactionEvents } from "./reactions";
import type { Message, Quote } from "./types";

async function readRelatedRows(reader: Reader, rows: readonly MessageRow[]) {
  const eventIds = rows.flatMap(row => row.eventId ?? []);
  const quotedIds = rows.flatMap(row => row.replyToEventId ?? []);
  return {
    quotedRows: await readStoredRows(
      reader,
      `SELECT id FROM events WHERE eventId IN ${JSON_LIST}`,
      [JSON.stringify(quotedIds)]
    ),
    changes: await readPendingChanges(reader, [...eventIds, ...quotedIds]),
    reactionEvents: await readReactionEvents(reader, eventIds),
    readPositions: await readPeerReadPositions(
      reader,
      rows.filter(row => row.direction === "outbound").map(row => row.roomId)
    )
  };
}

type RelatedRows = Awaited<ReturnType<typeof readRelatedRows>>;

function createQuote(
  { replyToEventId: eventId, roomId }: MessageRow,
  { quotedRows, changes }: RelatedRows
): Quote | null {
  if (eventId === null) return null;
  // A reply must not reveal a message of another room.
  const row = quotedRows.find(
    quoted => quoted.eventId === eventId && quoted.roomId === roomId
  );
  if (!row) return { eventId, message: null };
  const { kind, body, direction } = applyPendingChanges(row, changes);
  const senderName = removeBridgeSuffix(row.senderName);
  return { eventId, message: { kind, body, direction, senderName } };
}

function createMessage(storedRow: MessageRow, related: RelatedRows): Message {
  const row = applyPendingChanges(storedRow, related.changes);
  const { eventId, kind, redaction, position } = row;
  const content = parseContent(row.content);
  const preparation = row.preparation ? parseContent(row.preparation) : null;
  const isDeleted = kind === "deleted";
  const reactionEvents = related.reactionEvents.filter(
    event => event.targetId === eventId
  );
  return {
    key: row.key,
    eventId,
    txnId: row.txnId,
    roomId: row.roomId,
    network: row.network,
    sender: row.sender,
    senderName: removeBridgeSuffix(row.senderName),
    senderAvatarUrl: row.senderAvatarUrl,
    direction: row.direction,
    ts: row.ts,
    kind,
    body: row.body,
    mediaUrl: row.mediaUrl,
    content,
    details: parseMessageDetails({ kind, content, preparation, redaction }),
    editCount: row.editCount,
    replyTo: isDeleted ? null : createQuote(row, related),
    reactions: isDeleted ? [] : aggregateReactions(reactionEvents),
    sendState: row.sendState,
    isRead:
      row.direction === "outbound" &&
      position !== null &&
      position <= (related.readPositions.get(row.roomId) ?? -Infinity),
    failedChange: findFailedChange(row, related.changes),
    warning: isDeleted ? null : row.warning
  };
}

/** Combines `rows` with their quotes, reactions, receipts and pending changes. */
export async function assembleMessages(
  reader: Reader,
  rows: readonly MessageRow[]
): Promise<Message[]> {
  if (rows.length === 0) return [];
  const related = await readRelatedRows(reader, rows);
  return rows.map(row => createMessage(row, related));
}
