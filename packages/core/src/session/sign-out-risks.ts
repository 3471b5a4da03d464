import type { BackupService } from "../crypto";
import { IS_SCHEDULED_SQL } from "../scheduling";
import { selectValues, type Reader, type Store } from "../storage";

/** What exists only on this device, and so is lost by signing out. */
export interface SignOutRisks {
  unsavedKeyCount: number;
  unsentMessageCount: number;
  /** The chats with a merge, nickname, pin or other setting that the homeserver lacks. */
  unsavedChatCount: number;
}

async function countUnsavedChats(reader: Reader): Promise<number> {
  const [count = 0] = await selectValues<number>(
    reader,
    `SELECT count(DISTINCT threadId) FROM rooms WHERE roomId IN (
       SELECT roomId FROM room_preferences WHERE isUploadPending
       UNION SELECT roomId FROM room_flags WHERE pendingValue IS NOT NULL)`
  );
  return count;
}

export async function getSignOutRisks(
  store: Store,
  backup: BackupService
): Promise<SignOutRisks> {
  await backup.flushPendingKeys();
  const [unsentMessageCount = 0] = await store.read(reader =>
    selectValues<number>(
      reader,
      `SELECT (SELECT count(*) FROM outbox WHERE sendState != 'sent' AND kind IS NOT NULL)
         + (SELECT count(*) FROM scheduled_messages WHERE ${IS_SCHEDULED_SQL})`
    )
  );
  return {
    unsentMessageCount,
    unsavedChatCount: await store.read(countUnsavedChats),
    unsavedKeyCount: await backup.countUnsavedKeys()
  };
}
