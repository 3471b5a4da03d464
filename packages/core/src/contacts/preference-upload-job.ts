import {
  isPermanentRefusal,
  parseContent,
  putRoomAccountData
} from "../matrix";
import { PREFERENCES_EVENT_TYPE } from "../threads";
import type { ContactDependencies } from "./dependencies";

interface PendingRow {
  roomId: string;
  content: string;
}

/** Writes the user's decisions to per-room account data. */
export function startPreferenceUploadJob({
  store,
  client,
  userId,
  logger,
  createJob
}: ContactDependencies): void {
  async function uploadRow({ roomId, content }: PendingRow) {
    try {
      await putRoomAccountData(client, userId, {
        roomId,
        type: PREFERENCES_EVENT_TYPE,
        content: parseContent(content)
      });
    } catch (error) {
      if (!isPermanentRefusal(error)) throw error;
      // The row stays pending for the next run, and does not hold up the others.
      return logger.warn("preferences.uploadRefused", error);
    }
    // A decision made during the request has changed `content`, and stays pending.
    await store.write(transaction =>
      transaction.execute(
        "UPDATE room_preferences SET isUploadPending = 0 WHERE roomId = ? AND content = ?",
        [roomId, content]
      )
    );
  }

  const job = createJob("preferences.upload", async () => {
    const rows = await store.read(reader =>
      reader.selectRows<PendingRow>(
        "SELECT roomId, content FROM room_preferences WHERE isUploadPending"
      )
    );
    for (const row of rows) await uploadRow(row);
  });
  store.changes.subscribe(changeSet => {
    if (changeSet.has("contacts")) job.requestRun();
  });
}
