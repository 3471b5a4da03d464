import { parseContent } from "../matrix";
import { parseAttachmentSources, type MediaSource } from "../media";
import type { Reader, SqlValue, Store, Transaction } from "../storage";
import type { Recognition, Transcript, TranscriptStatus } from "./types";

export const MAX_ATTEMPT_COUNT = 3;

type UnfinishedStatus = Exclude<TranscriptStatus, "done">;

export interface QueueEntry {
  eventId: string;
  roomId: string;
  mediaUrl: string;
  status: UnfinishedStatus;
  priorityTs: number;
  attemptCount: number;
  /** Null if the event names no usable file. */
  source: MediaSource | null;
}

export async function findNextEntry(
  store: Store,
  status: UnfinishedStatus,
  beforeTs = Number.MAX_SAFE_INTEGER
): Promise<QueueEntry | null> {
  const [row] = await store.read(reader =>
    reader.selectRows<Omit<QueueEntry, "source"> & { content: string }>(
      `SELECT eventId, roomId, mediaUrl, status, priorityTs, attemptCount,
         coalesce(editedContent, content) AS content
       FROM transcripts CROSS JOIN events USING (eventId)
       WHERE status = ? AND priorityTs < ? ORDER BY priorityTs DESC LIMIT 1`,
      [status, beforeTs]
    )
  );
  if (!row) return null;
  return {
    ...row,
    source: parseAttachmentSources(parseContent(row.content), null).source
  };
}

/** Has no effect if the message was deleted, or its audio replaced, after `entry` was read. */
function updateEntry(
  store: Store,
  { eventId, roomId, mediaUrl }: QueueEntry,
  assignmentSql: string,
  parameters: readonly SqlValue[]
): Promise<void> {
  return store.write(async transaction => {
    await transaction.execute(
      `UPDATE transcripts SET ${assignmentSql}
       WHERE eventId = (SELECT eventId FROM events WHERE eventId = ? AND mediaUrl = ?)`,
      [...parameters, eventId, mediaUrl]
    );
    transaction.markChanged("thread", [roomId]);
  });
}

export function setEntryStatus(
  store: Store,
  entry: QueueEntry,
  status: UnfinishedStatus,
  attemptCount = 0
): Promise<void> {
  return updateEntry(store, entry, "status = ?, attemptCount = ?", [
    status,
    attemptCount
  ]);
}

export function completeEntry(
  store: Store,
  entry: QueueEntry,
  { text, modelId }: Recognition
): Promise<void> {
  return updateEntry(store, entry, "status = 'done', text = ?, modelId = ?", [
    text,
    modelId
  ]);
}

export async function requeueEntry(
  transaction: Transaction,
  eventId: string,
  priorityTs: number
): Promise<void> {
  await transaction.execute(
    "UPDATE transcripts SET status = 'pending', attemptCount = 0, priorityTs = ? WHERE eventId = ?",
    [priorityTs, eventId]
  );
  transaction.markChanged("thread");
}

export async function readTranscript(
  reader: Reader,
  eventId: string
): Promise<Transcript | null> {
  const [transcript] = await reader.selectRows<Transcript>(
    "SELECT status, text, modelId FROM transcripts WHERE eventId = ?",
    [eventId]
  );
  return transcript ?? null;
}
