import type { Reader } from "../storage";
import { readThreadSummaries, type ThreadSummary } from "../threads";

/** Adds to each row the thread that now holds its room. */
export async function attachThreads<Row extends { roomId: string }>(
  reader: Reader,
  rows: readonly Row[]
): Promise<(Row & { thread: ThreadSummary | null })[]> {
  if (rows.length === 0) return [];
  const threads = await readThreadSummaries(
    reader,
    rows.map(row => row.roomId)
  );
  const threadsByRoomId = new Map(
    threads.flatMap(thread =>
      thread.rooms.map(room => [room.roomId, thread] as const)
    )
  );
  return rows.map(row => ({
    ...row,
    thread: threadsByRoomId.get(row.roomId) ?? null
  }));
}
