import { THREAD_ID_SQL } from "../messages";
import type { Store } from "../storage";

/** A stopped recording that is neither sent nor discarded. */
export type VoiceDraft = {
  id: string;
  /** The reply room when the recording started, which the draft follows through an unmerge. */
  roomId: string;
  durationMs: number;
  levels: readonly number[];
  /** The recorder's file. */
  audio: Uint8Array;
};

type VoiceDraftRow = Omit<VoiceDraft, "levels"> & { levels: string };

/** Binds the audio directly, because `insertRows` would encode megabytes as text. */
export function saveVoiceDraft(
  store: Store,
  { id, roomId, durationMs, levels, audio }: VoiceDraft
): Promise<void> {
  return store.write(transaction =>
    transaction.execute(
      "INSERT INTO voice_drafts (id, roomId, durationMs, levels, audio) VALUES (?, ?, ?, ?, ?) ON CONFLICT DO NOTHING",
      [id, roomId, durationMs, JSON.stringify(levels), audio]
    )
  );
}

/** The oldest draft in the thread of `roomId`. */
export async function findVoiceDraft(
  store: Store,
  roomId: string
): Promise<VoiceDraft | null> {
  const [row] = await store.read(reader =>
    reader.selectRows<VoiceDraftRow>(
      `SELECT voice_drafts.* FROM voice_drafts JOIN rooms USING (roomId)
       WHERE threadId = ${THREAD_ID_SQL} ORDER BY voice_drafts.rowid LIMIT 1`,
      [roomId]
    )
  );
  return row ? { ...row, levels: JSON.parse(row.levels) } : null;
}

export async function deleteVoiceDraft(
  store: Store,
  id: string
): Promise<void> {
  await store.write(transaction =>
    transaction.execute("DELETE FROM voice_drafts WHERE id = ?", [id])
  );
}
