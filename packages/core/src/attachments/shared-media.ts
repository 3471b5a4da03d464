import {
  MESSAGE_KEY_SQL,
  readMessagesById,
  readOutboxMessages,
  THREAD_ID_SQL,
  type Message,
  type MessageKind,
  type TimelineCursor
} from "../messages";
import { JSON_LIST, type Reader } from "../storage";
import type {
  AdjacentMedia,
  AttachmentMessage,
  SharedMediaCategory,
  SharedMediaPage
} from "./types";

const PAGE_SIZE = 60;
const FIRST_CURSOR: TimelineCursor = {
  ts: Number.MAX_SAFE_INTEGER,
  position: 0,
  id: 0
};

const KINDS_BY_CATEGORY: Record<SharedMediaCategory, MessageKind[]> = {
  media: ["image", "video"],
  files: ["file", "audio"]
};

/** Parameters: a room of the thread, and a JSON list of kinds. */
const THREAD_ATTACHMENTS_SQL = `events
  WHERE roomId IN (SELECT roomId FROM rooms WHERE threadId = ${THREAD_ID_SQL})
    AND mediaUrl IS NOT NULL AND kind IN ${JSON_LIST}`;

/** Parameters: the room ID and the message key. */
const ATTACHMENT_BY_KEY_SQL = `events WHERE roomId = ? AND mediaUrl IS NOT NULL AND ${MESSAGE_KEY_SQL} = ?`;

export async function readSharedMedia(
  reader: Reader,
  threadId: string,
  category: SharedMediaCategory,
  cursor: TimelineCursor | null
): Promise<SharedMediaPage> {
  const { ts, position, id } = cursor ?? FIRST_CURSOR;
  const rows = await reader.selectRows<TimelineCursor>(
    `SELECT ts, position, id FROM ${THREAD_ATTACHMENTS_SQL} AND (ts, position, id) < (?, ?, ?)
     ORDER BY ts DESC, position DESC, id DESC LIMIT ?`,
    [
      threadId,
      JSON.stringify(KINDS_BY_CATEGORY[category]),
      ts,
      position,
      id,
      PAGE_SIZE
    ]
  );
  const messages = await readMessagesById(
    reader,
    "SELECT value FROM json_each(?)",
    [JSON.stringify(rows.map(row => row.id))]
  );
  return {
    messages: messages.filter(isAttachmentMessage),
    nextCursor: rows[PAGE_SIZE - 1] ?? null
  };
}

export async function readAttachmentMessage(
  reader: Reader,
  roomId: string,
  messageKey: string
): Promise<AttachmentMessage | null> {
  const messages = [
    ...(await readMessagesById(
      reader,
      `SELECT id FROM ${ATTACHMENT_BY_KEY_SQL}`,
      [roomId, messageKey]
    )),
    ...(await readOutboxMessages(reader, [roomId]))
  ];
  return (
    messages
      .filter(isAttachmentMessage)
      .find(message => message.key === messageKey) ?? null
  );
}

export async function readAdjacentMedia(
  reader: Reader,
  roomId: string,
  messageKey: string
): Promise<AdjacentMedia> {
  async function readNearest(operator: "<" | ">", order: "ASC" | "DESC") {
    const messages = await readMessagesById(
      reader,
      `SELECT id FROM ${THREAD_ATTACHMENTS_SQL}
         AND (ts, position, id) ${operator} (SELECT ts, position, id FROM ${ATTACHMENT_BY_KEY_SQL})
       ORDER BY ts ${order}, position ${order}, id ${order} LIMIT 1`,
      [roomId, JSON.stringify(KINDS_BY_CATEGORY.media), roomId, messageKey]
    );
    return messages.find(isAttachmentMessage) ?? null;
  }

  return {
    previous: await readNearest("<", "DESC"),
    next: await readNearest(">", "ASC")
  };
}

export function isAttachmentMessage(
  message: Message
): message is AttachmentMessage {
  return message.details?.type === "attachment";
}
