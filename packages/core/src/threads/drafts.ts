import { THREAD_ID_SQL } from "../messages";
import type { Transaction } from "../storage";

/** A merge can bring the drafts of two rooms into one thread. */
export function joinDrafts(rooms: readonly { draft: string | null }[]): string {
  return rooms.flatMap(room => room.draft ?? []).join("\n\n");
}

/** Replaces the draft of the thread that holds `roomId`. Blank `text` deletes it. */
export async function replaceDraft(
  transaction: Transaction,
  roomId: string,
  text: string
): Promise<void> {
  await transaction.execute(
    `DELETE FROM drafts WHERE roomId = ? OR roomId IN (SELECT roomId FROM rooms WHERE threadId = ${THREAD_ID_SQL})`,
    [roomId, roomId]
  );
  if (text.trim() !== "") {
    await transaction.execute(
      "INSERT INTO drafts (roomId, text) VALUES (?, ?)",
      [roomId, text]
    );
  }
  transaction.markChanged("inbox");
}
