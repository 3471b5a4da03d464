import type { BackupService } from "../crypto";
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
      "SELECT count(*) FROM outbox WHERE sendState != 'sent' AND kind IS NOT NULL"
    )
  );
  return {
    unsentMessageCount,
    unsavedKeyCount: await backup.countUnsavedKeys()
  };
}
