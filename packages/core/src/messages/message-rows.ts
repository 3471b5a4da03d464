import { MESSAGE_SEND_STATE_SQL } from "../bridges";
import {
  selectWideRows,
  type ColumnExpressions,
  type Reader,
  type SqlValue
} from "../storage";
import { MESSAGE_WARNING_SQL } from "./message-warning";
import { IS_VALID_EDIT_SQL } from "./refresh-messages";
import type { Message, RedactionCause, TimelineCursor } from "./types";

export const MESSAGE_KEY_SQL = "coalesce(txnId, eventId)";

export const NEWEST_FIRST_SQL = "ORDER BY ts DESC, position DESC, id DESC";

type AssembledField =
  "content" | "details" | "replyTo" | "reactions" | "isRead" | "failedChange";

/** A message as one row, before it is combined with the rows that relate to it. */
export interface MessageRow extends Omit<Message, AssembledField> {
  type: string;
  content: string;
  preparation: string | null;
  redaction: RedactionCause | null;
  replyToEventId: string | null;
  /** Null for an outbox entry. */
  position: number | null;
}

export type StoredMessageRow = MessageRow & TimelineCursor;

/** The columns that the inbox's preview of a message needs. */
export type SnippetRow = Pick<
  MessageRow,
  | "eventId"
  | "roomId"
  | "senderName"
  | "direction"
  | "type"
  | "kind"
  | "body"
  | "content"
  | "preparation"
  | "redaction"
  | "sendState"
>;

const SNIPPET_COLUMNS: ColumnExpressions<SnippetRow> = {
  eventId: "eventId",
  roomId: "messages.roomId",
  senderName: "coalesce(members.displayName, messages.sender)",
  direction: "direction",
  type: "type",
  kind: "kind",
  body: "body",
  content: "coalesce(editedContent, content)",
  preparation: "NULL",
  redaction: "redaction",
  sendState: MESSAGE_SEND_STATE_SQL
};

const MESSAGE_COLUMNS: ColumnExpressions<StoredMessageRow> = {
  ...SNIPPET_COLUMNS,
  key: MESSAGE_KEY_SQL,
  id: "id",
  position: "position",
  txnId: "txnId",
  network: "network",
  sender: "messages.sender",
  senderAvatarUrl: "members.avatarUrl",
  ts: "ts",
  mediaUrl: "mediaUrl",
  replyToEventId: "replyToEventId",
  editCount: `iif(editedContent IS NULL, 0, (
    SELECT count(*) FROM events AS original CROSS JOIN events AS edit ON ${IS_VALID_EDIT_SQL}
    WHERE original.id = messages.id))`,
  warning: MESSAGE_WARNING_SQL
};

function buildMessageClauses(idQuery: string): string {
  return `FROM messages
    LEFT JOIN members ON members.roomId = messages.roomId AND members.userId = messages.sender
    WHERE id IN (${idQuery}) ${NEWEST_FIRST_SQL}`;
}

/** Reads the messages whose row IDs `idQuery` selects, newest first. */
export function readStoredRows(
  reader: Reader,
  idQuery: string,
  parameters: SqlValue[]
): Promise<StoredMessageRow[]> {
  return selectWideRows(
    reader,
    MESSAGE_COLUMNS,
    buildMessageClauses(idQuery),
    parameters
  );
}

/** The latest stored message of each room, newest first. */
export function readLatestSnippetRows(
  reader: Reader,
  roomIds: readonly string[]
): Promise<SnippetRow[]> {
  const idQuery = `SELECT (
    SELECT events.id FROM events WHERE roomId = value AND kind IS NOT NULL ${NEWEST_FIRST_SQL} LIMIT 1)
    FROM json_each(?)`;
  return selectWideRows(reader, SNIPPET_COLUMNS, buildMessageClauses(idQuery), [
    JSON.stringify(roomIds)
  ]);
}

/** Reads the outbox's messages that meet `condition`, newest first. */
export function readOutboxRows(
  reader: Reader,
  condition: string,
  parameters: SqlValue[]
): Promise<MessageRow[]> {
  return reader.selectRows<MessageRow>(
    `SELECT txnId AS key, NULL AS position, eventId, txnId, roomId, network, account.userId AS sender,
       account.userId AS senderName, NULL AS senderAvatarUrl, 'outbound' AS direction,
       ts, type, outbox.kind, body, mediaUrl, content, preparation, NULL AS redaction, replyToEventId,
       0 AS editCount, sendState, NULL AS warning
     FROM outbox JOIN rooms USING (roomId), account
     WHERE ${condition} AND outbox.kind IS NOT NULL
     ORDER BY outbox.id DESC`,
    parameters
  );
}
