import { removeBridgeSuffix } from "../bridges";
import { parseContent } from "../matrix";
import { JSON_LIST, type Reader } from "../storage";
import { parseMessageDetails } from "./message-details";
import {
  readStoredRows,
  type MessageRow,
  type SnippetRow
} from "./message-rows";
import { readPeerReadPositions } from "./peer-receipts";
import {
  applyPendingChanges,
  findFailedChange,
  readPendingChanges,
  type PendingChange
} from "./pending-changes";
import { aggregateReactions, readReactionEvents } from "./reactions";
import type { Message, Quote, RoomSnippet, Snippet } from "./types";

async function readQuotedRows(reader: Reader, eventIds: readonly string[]) {
  if (eventIds.length === 0) return [];
  return readStoredRows(
    reader,
    `SELECT id FROM events WHERE eventId IN ${JSON_LIST}`,
    [JSON.stringify(eventIds)]
  );
}

async function readRelatedRows(reader: Reader, rows: readonly MessageRow[]) {
  const eventIds = rows.flatMap(row => row.eventId ?? []);
  const quotedIds = rows.flatMap(row => row.replyToEventId ?? []);
  const outboundRows = rows.filter(row => row.direction === "outbound");
  const [quotedRows, changes, reactionEvents, readPositions] =
    await Promise.all([
      readQuotedRows(reader, quotedIds),
      readPendingChanges(
        reader,
        rows.map(row => row.roomId)
      ),
      readReactionEvents(reader, eventIds),
      readPeerReadPositions(
        reader,
        outboundRows.map(row => row.roomId)
      )
    ]);
  return { quotedRows, changes, reactionEvents, readPositions };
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

function createSnippet(
  row: SnippetRow,
  content = parseContent(row.content)
): Snippet {
  const { kind, body, direction, redaction, sendState } = row;
  const preparation = row.preparation ? parseContent(row.preparation) : null;
  return {
    kind,
    body,
    details: parseMessageDetails({ kind, content, preparation, redaction }),
    direction,
    senderName: removeBridgeSuffix(row.senderName),
    sendState
  };
}

function createMessage(storedRow: MessageRow, related: RelatedRows): Message {
  const row = applyPendingChanges(storedRow, related.changes);
  const { eventId, kind, position } = row;
  const content = parseContent(row.content);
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
    senderAvatarUrl: row.senderAvatarUrl,
    ts: row.ts,
    mediaUrl: row.mediaUrl,
    content,
    editCount: row.editCount,
    replyTo: isDeleted ? null : createQuote(row, related),
    reactions: isDeleted ? [] : aggregateReactions(reactionEvents),
    isRead:
      row.direction === "outbound" &&
      position !== null &&
      position <= (related.readPositions.get(row.roomId) ?? -Infinity),
    failedChange: findFailedChange(row, related.changes),
    warning: isDeleted ? null : row.warning,
    ...createSnippet(row, content)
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

/** Like `assembleMessages`, without the reads that a snippet does not need. */
export function assembleSnippets(
  rows: readonly SnippetRow[],
  changes: readonly PendingChange[]
): RoomSnippet[] {
  return rows.map(row => ({
    roomId: row.roomId,
    snippet: createSnippet(applyPendingChanges(row, changes))
  }));
}
