import { parseContent, readObject } from "../matrix";
import { groupByKey } from "../runtime";
import {
  JSON_LIST,
  selectValues,
  type Reader,
  type Transaction
} from "../storage";
import { parseMessageContent } from "./message-content";
import { applyRedactions } from "./redactions";

interface EditRow {
  targetId: string;
  content: string;
  senderKey: string | null;
}

interface EditableRow {
  eventId: string;
  type: string;
  content: string;
  editedContent: string | null;
}

/**
 * Whether the row `edit` of `events` may replace the row `original`. An encrypted
 * edit counts only if its key is not known to be someone else's; a portal's bot
 * encrypts for all of its ghosts.
 */
export const IS_VALID_EDIT_SQL = `
  edit.relatedEventId = original.eventId AND edit.relationType = 'm.replace'
  AND edit.roomId = original.roomId AND edit.sender = original.sender
  AND edit.type = original.type AND edit.isEncrypted >= original.isEncrypted
  AND NOT EXISTS (
    SELECT 1 FROM sender_keys JOIN rooms ON rooms.roomId = edit.roomId
    WHERE sender_keys.senderKey = edit.senderKey
      AND sender_keys.userId != edit.sender AND sender_keys.userId IS NOT rooms.botUserId)`;

/** The valid edits of each message, oldest first. */
async function readEdits(reader: Reader, eventIdList: string) {
  const edits = await reader.selectRows<EditRow>(
    `SELECT original.eventId AS targetId, edit.content, edit.senderKey
     FROM events AS original CROSS JOIN events AS edit ON ${IS_VALID_EDIT_SQL}
     WHERE original.eventId IN ${JSON_LIST} ORDER BY edit.ts, edit.position`,
    [eventIdList]
  );
  return groupByKey(edits, edit => edit.targetId);
}

function findLatestVersion(edits: readonly EditRow[]) {
  const versions = edits.flatMap(({ content, senderKey }) => {
    const newContent = readObject(parseContent(content), "m.new_content");
    if (!newContent) return [];
    // An edit cannot change what its message relates to.
    const editedContent = JSON.stringify({
      ...newContent,
      "m.relates_to": undefined
    });
    return [{ editedContent, senderKey }];
  });
  return versions.at(-1) ?? { editedContent: null, senderKey: null };
}

async function applyEdits(
  transaction: Transaction,
  eventIds: readonly string[]
) {
  const eventIdList = JSON.stringify(eventIds);
  const editsByTargetId = await readEdits(transaction, eventIdList);
  const messages = await transaction.selectRows<EditableRow>(
    `SELECT eventId, type, content, editedContent FROM events
     WHERE eventId IN ${JSON_LIST} AND kind NOT IN ('deleted', 'undecrypted')`,
    [eventIdList]
  );

  for (const message of messages) {
    const { editedContent, senderKey } = findLatestVersion(
      editsByTargetId.get(message.eventId) ?? []
    );
    if (editedContent === message.editedContent) continue;
    const { kind, body, mediaUrl } = parseMessageContent(
      message.type,
      parseContent(editedContent ?? message.content)
    );
    await transaction.execute(
      "UPDATE events SET editedContent = ?, editSenderKey = ?, kind = ?, body = ?, mediaUrl = ? WHERE eventId = ?",
      [editedContent, senderKey, kind, body, mediaUrl, message.eventId]
    );
  }
}

/**
 * Recomputes the displayed content of `eventIds`: the newly stored events and their
 * targets. It reads only stored rows, so their arrival order is irrelevant.
 */
export async function refreshMessages(
  transaction: Transaction,
  eventIds: readonly string[]
): Promise<void> {
  // The recursion leads from a redaction to an edit, and from there to its message.
  const affectedIds = await selectValues<string>(
    transaction,
    `WITH RECURSIVE chain (id) AS (
       SELECT value FROM json_each(?) WHERE EXISTS (SELECT 1 FROM events WHERE relatedEventId = value)
       UNION SELECT relatedEventId FROM chain CROSS JOIN events ON eventId = chain.id
       WHERE relatedEventId IS NOT NULL)
     SELECT id FROM chain`,
    [JSON.stringify(eventIds)]
  );
  if (affectedIds.length === 0) return;
  await applyRedactions(transaction, affectedIds);
  await applyEdits(transaction, affectedIds);
}
