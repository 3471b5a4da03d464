import { parseContent } from "../matrix";
import {
  canRedactOthers,
  OWN_USER_IDS_SQL,
  type Message,
  type SendState
} from "../messages";
import { JSON_LIST, type Reader, type Transaction } from "../storage";
import { countVotes } from "./count-votes";
import { END_TYPES, parseVote, VOTE_TYPES } from "./poll-content";
import type { Poll, PollState } from "./types";

const RELATION_TYPE_LIST = JSON.stringify([...VOTE_TYPES, ...END_TYPES]);
const STORED_RELATIONS_SQL = `events INDEXED BY events_by_relation
  WHERE relatedEventId = ? AND roomId = ? AND relationType = 'm.reference' AND redaction IS NULL`;
const OUTBOX_TARGET_SQL = `content ->> '$."m.relates_to".event_id'`;

/** A vote or end event, stored or still in the outbox. */
interface PollRelationRow {
  type: string;
  content: string;
  sender: string;
  isOwn: number;
  ts: number;
  txnId: string | null;
  sendState: SendState;
}

const isEndEvent = (row: PollRelationRow) => END_TYPES.includes(row.type);

/** Oldest first. Outbox entries come last and get the greatest `ts`, whatever the device's clock says. */
function readRelations(
  reader: Reader,
  { eventId, roomId }: Message
): Promise<PollRelationRow[]> {
  return reader.selectRows<PollRelationRow>(
    `SELECT *, sender IN ${OWN_USER_IDS_SQL} AS isOwn FROM (
       SELECT type, content, sender, ts, position, txnId, 'sent' AS sendState FROM ${STORED_RELATIONS_SQL}
       UNION ALL
       SELECT type, content, userId, ${Number.MAX_SAFE_INTEGER}, outbox.id, txnId, sendState FROM outbox, account
       WHERE ${OUTBOX_TARGET_SQL} = ? AND roomId = ?)
     WHERE type IN ${JSON_LIST} ORDER BY ts, position`,
    [eventId, roomId, eventId, roomId, RELATION_TYPE_LIST]
  );
}

async function hasUndecryptedRelations(
  reader: Reader,
  { eventId, roomId }: Message
): Promise<boolean> {
  const rows = await reader.selectRows(
    `SELECT 1 FROM ${STORED_RELATIONS_SQL} AND type = 'm.room.encrypted' LIMIT 1`,
    [eventId, roomId]
  );
  return rows.length > 0;
}

/** The time of the first end event from the poll's creator or a moderator. */
async function findEndTs(
  reader: Reader,
  message: Message,
  endEvents: readonly PollRelationRow[]
): Promise<number | null> {
  for (const { sender, isOwn, ts } of endEvents) {
    const isCreator = isOwn
      ? message.direction === "outbound"
      : sender === message.sender;
    if (isCreator || (await canRedactOthers(reader, message.roomId, sender)))
      return ts;
  }
  return null;
}

export async function readPollState(
  reader: Reader,
  message: Message,
  poll: Poll
): Promise<PollState> {
  const rows = await readRelations(reader, message);
  const failedRow = rows.find(row => row.sendState === "failed");
  const validRows = rows.filter(row => row.sendState !== "failed");
  const votes = validRows
    .filter(row => !isEndEvent(row))
    .map(({ sender, isOwn, sendState, ts, content }) => ({
      sender,
      ts,
      isOwn: Boolean(isOwn),
      isPending: sendState !== "sent",
      optionIds: parseVote(parseContent(content))
    }));
  const endTs = await findEndTs(reader, message, validRows.filter(isEndEvent));
  return {
    ...countVotes(poll, votes, endTs),
    hasUndecryptedVotes: await hasUndecryptedRelations(reader, message),
    failedAction: failedRow?.txnId
      ? {
          txnId: failedRow.txnId,
          action: isEndEvent(failedRow) ? "end" : "vote"
        }
      : null
  };
}

/** Retrying a failed vote after a newer one would undo the newer one. */
export async function deleteFailedRelations(
  transaction: Transaction,
  eventId: string
): Promise<void> {
  await transaction.execute(
    `DELETE FROM outbox
     WHERE ${OUTBOX_TARGET_SQL} = ? AND type IN ${JSON_LIST} AND sendState = 'failed'`,
    [eventId, RELATION_TYPE_LIST]
  );
}
