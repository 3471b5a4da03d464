import type { BackupService } from "../crypto";
import { IS_SCHEDULED_SQL } from "../scheduling";
import { selectValues, type Store } from "../storage";

/** What exists only on this device, and so is lost by signing out. */
export interface SignOutRisks {
  unsavedKeyCount: number;
  unsentMessageCount: number;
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
    unsavedKeyCount: await backup.countUnsavedKeys()
  };
}
