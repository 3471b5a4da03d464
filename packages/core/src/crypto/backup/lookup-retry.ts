import { fetchBackupInfo } from "../../matrix";
import type { CryptoDependencies } from "../dependencies";

const CHECK_DELAYS_MS = [5000, 30_000, 120_000, 600_000, 3_600_000];

/**
 * Another device can upload a key after this one has looked for it. Once the
 * returned function has reported such a lookup, the backup's key count is checked
 * after each of `CHECK_DELAYS_MS` and whenever the app comes online. Keys that are
 * lost for good therefore cost one request per check, not one each.
 */
export function startLookupRetry(
  { client, engine, clock, createJob, signal }: CryptoDependencies,
  onBackupChanged: () => void
): (sessionId: string) => void {
  const missingSessionIds = new Set<string>();
  let checkedKeyCount: number | undefined;
  let scheduleController = new AbortController();

  const job = createJob("backup.lookupRetry", async () => {
    if (missingSessionIds.size === 0) return;
    const keyCount = (await fetchBackupInfo(client))?.count;
    if (keyCount !== checkedKeyCount) onBackupChanged();
    checkedKeyCount = keyCount;
  });

  async function scheduleChecks(scheduleSignal: AbortSignal) {
    for (const delayMs of CHECK_DELAYS_MS) {
      await clock.waitFor(delayMs, scheduleSignal);
      if (scheduleSignal.aborted) return;
      job.requestRun();
    }
  }

  signal.addEventListener("abort", () => scheduleController.abort());
  engine.roomKeyUpdates.subscribe(sessionIds => {
    for (const sessionId of sessionIds) missingSessionIds.delete(sessionId);
  });

  return sessionId => {
    if (signal.aborted || missingSessionIds.has(sessionId)) return;
    missingSessionIds.add(sessionId);
    // The lookup may have failed with the key in the backup, so the next check repeats it.
    checkedKeyCount = undefined;
    scheduleController.abort();
    scheduleController = new AbortController();
    void scheduleChecks(scheduleController.signal);
  };
}
