import { parseContent } from "../matrix";
import { parseAttachmentSources, type MediaSource } from "../media";
import type { Reader, Store, Transaction } from "../storage";
import type { Transcript, TranscriptStatus } from "./types";

export const MAX_ATTEMPT_COUNT = 3;

export interface QueueEntry {
  eventId: string;
  roomId: string;
  mediaUrl: string;
  attemptCount: number;
  /** Null if the event names no usable file. */
  source: MediaSource | null;
}

export async function findNextEntry(
  store: Store,
  status: TranscriptStatus
): Promise<QueueEntry | null> {
  const [row] = await store.read(reader =>
    reader.selectRows<Omit<QueueEntry, "source"> & { content: string }>(
      `SELECT eventId, roomId, mediaUrl, attemptCount, coalesce(editedContent, content) AS content
       FROM transcripts CROSS JOIN events USING (eventId)
       WHERE status = ? ORDER BY priorityTs DESC LIMIT 1`,
      [status]
    )
  );
  if (!row) return null;
  return {
    ...row,
    source: parseAttachmentSources(parseContent(row.content), null).source
  };
}

/** Has no effect if the message was deleted, or its audio replaced, after `entry` was read. */
export function updateEntry(
  store: Store,
  { eventId, roomId, mediaUrl }: QueueEntry,
  {
    status,
    text,
    attemptCount = 0
  }: { status: TranscriptStatus; text?: string; attemptCount?: number }
): Promise<void> {
  return store.write(async transaction => {
    await transaction.execute(
      `UPDATE transcripts SET status = ?, text = coalesce(?, text), attemptCount = ?
       WHERE eventId = (SELECT eventId FROM events WHERE eventId = ? AND mediaUrl = ?)`,
      [status, text ?? null, attemptCount, eventId, mediaUrl]
    );
    transaction.markChanged("thread", [roomId]);
  });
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
    "SELECT status, text FROM transcripts WHERE eventId = ?",
    [eventId]
  );
  return transcript ?? null;
}
