import {
  fetchHistoryPage,
  hasStatus,
  type MatrixClient,
  type OnlineJobFactory
} from "../matrix";
import type { Clock } from "../runtime";
import type { Store } from "../storage";
import type { Decryptor } from "./decryptor";
import {
  applyHistoryPage,
  readThreadGaps,
  readUrgentGaps,
  type Gap
} from "./gaps";
import type { SyncService } from "./types";

interface HistoryDependencies {
  store: Store;
  client: MatrixClient;
  decryptor: Decryptor;
  userId: string;
  clock: Clock;
  createJob: OnlineJobFactory;
}

/** Fills gaps: urgent ones in the background, and a thread's own on request. */
export function createHistoryService({
  store,
  client,
  decryptor,
  userId,
  clock,
  createJob
}: HistoryDependencies): Pick<SyncService, "fetchHistory"> {
  async function fetchGapPage(gap: Gap) {
    const page = await fetchHistoryPage(client, gap.roomId, gap.token);
    page.chunk = await decryptor.decryptEvents(gap.roomId, page.chunk);
    await store.write(transaction =>
      applyHistoryPage(transaction, gap, page, {
        userId,
        nowTs: clock.getTime()
      })
    );
  }

  // Each stored page changes the inbox, which requests the run that fetches the next.
  const job = createJob("gaps", async () => {
    const errors: unknown[] = [];
    for (const gap of await store.read(readUrgentGaps)) {
      try {
        await fetchGapPage(gap);
      } catch (error) {
        // One room that the homeserver cannot serve must not hold up the others.
        if (!hasStatus(error, 400, 403, 404, 500)) throw error;
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];
  });
  store.changes.subscribe(changeSet => {
    if (changeSet.has("inbox")) job.requestRun();
  });

  return {
    async fetchHistory(threadId, messageCount) {
      const readGaps = () =>
        store.read(reader => readThreadGaps(reader, threadId, messageCount));
      for (
        let gaps = await readGaps();
        gaps.length > 0;
        gaps = await readGaps()
      ) {
        await Promise.all(gaps.map(fetchGapPage));
      }
    }
  };
}
