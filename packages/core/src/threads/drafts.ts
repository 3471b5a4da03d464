import { THREAD_ID_SQL } from "../messages";
import { insertRows, type Transaction } from "../storage";
import { DRAFT_SEPARATOR, splitDraft, type RoomDraft } from "./split-draft";

const THREAD_DRAFTS_SQL = `
  FROM drafts WHERE roomId = ? OR roomId IN (SELECT roomId FROM rooms WHERE threadId = ${THREAD_ID_SQL})`;

/** A merge can bring the drafts of two rooms into one thread. */
export function joinDrafts(rooms: readonly { draft: string | null }[]): string {
  return rooms.flatMap(room => room.draft ?? []).join(DRAFT_SEPARATOR);
}

/**
 * Replaces the draft of the thread that holds `roomId`. Blank `text` deletes it.
 * A new draft belongs to `roomId`, and an edited one stays in its room.
 */
export async function replaceDraft(
  transaction: Transaction,
  roomId: string,
  text: string
): Promise<void> {
  const parameters = [roomId, roomId];
  const drafts = await transaction.selectRows<RoomDraft>(
    `SELECT roomId, text ${THREAD_DRAFTS_SQL} ORDER BY roomId`,
    parameters
  );
  await transaction.execute(`DELETE ${THREAD_DRAFTS_SQL}`, parameters);
  await insertRows(
    transaction,
    "drafts",
    splitDraft(drafts.length > 0 ? drafts : [{ roomId, text }], text)
  );
  transaction.markChanged("inbox");
}
