import { parseContent, readObject } from "../matrix";
import { JSON_LIST, type Reader } from "../storage";
import { createEmptyContent, parseMessageContent } from "./message-content";
import type { MessageRow, SnippetRow } from "./message-rows";
import type { FailedChange, SendState } from "./types";

/** An edit, deletion or reaction that is still in the outbox. */
export interface PendingChange extends FailedChange {
  targetEventId: string;
  content: string;
  sendState: SendState;
}

/** The changes to the messages of `roomIds`, oldest first. */
export function readPendingChanges(
  reader: Reader,
  roomIds: readonly string[]
): Promise<PendingChange[]> {
  return reader.selectRows<PendingChange>(
    `SELECT txnId, action, targetEventId, content, sendState FROM outbox
     WHERE roomId IN ${JSON_LIST} AND targetEventId IS NOT NULL ORDER BY id`,
    [JSON.stringify([...new Set(roomIds)])]
  );
}

/** `row` as it will be once the user's pending edit or deletion is sent. */
export function applyPendingChanges<
  Row extends SnippetRow & { editCount?: number }
>(row: Row, changes: readonly PendingChange[]): Row {
  const change = changes
    .filter(({ targetEventId }) => targetEventId === row.eventId)
    .filter(({ action }) => action !== "react")
    .filter(({ sendState }) => sendState !== "failed")
    .at(-1);
  if (!change) return row;

  const { sendState } = change;
  if (change.action === "delete") {
    const content = createEmptyContent("deleted");
    return { ...row, ...content, content: "{}", editCount: 0, sendState };
  }
  const content =
    readObject(parseContent(change.content), "m.new_content") ?? {};
  return {
    ...row,
    ...parseMessageContent(row.type, content),
    kind: row.kind,
    content: JSON.stringify(content),
    editCount: (row.editCount ?? 0) + 1,
    sendState
  };
}

export function findFailedChange(
  row: MessageRow,
  changes: readonly PendingChange[]
): FailedChange | null {
  const change = changes.find(
    ({ targetEventId, sendState }) =>
      targetEventId === row.eventId && sendState === "failed"
  );
  return change ? { txnId: change.txnId, action: change.action } : null;
}
