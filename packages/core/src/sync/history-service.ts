import {
  fetchHistoryPage,
  hasStatus,
  isPermanentRefusal,
  type MatrixClient,
  type OnlineJobFactory
} from "../matrix";
import type { Clock } from "../runtime";
import type { Store } from "../storage";
import type { Decryptor } from "./decryptor";
import { getMaxEventTs } from "./event-time";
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
        nowTs: getMaxEventTs(clock, client)
      })
    );
  }

  /** Only opening their thread requests these again. */
  const refusedGapIds = new Set<number>();

  /** One room that the homeserver cannot serve does not hold up the others. */
  async function fillUrgentGaps() {
    const errorsByGapId = new Map<number, unknown>();
    const readGaps = async () =>
      (await store.read(readUrgentGaps)).filter(
        ({ id }) => !refusedGapIds.has(id) && !errorsByGapId.has(id)
      );

    for (
      let gaps = await readGaps();
      gaps.length > 0;
      gaps = await readGaps()
    ) {
      for (const gap of gaps) {
        await fetchGapPage(gap).catch((error: unknown) => {
          if (!hasStatus(error, 400, 403, 404, 500)) throw error;
          if (isPermanentRefusal(error)) refusedGapIds.add(gap.id);
          errorsByGapId.set(gap.id, error);
        });
      }
    }
    if (errorsByGapId.size > 0) throw [...errorsByGapId.values()][0];
  }

  const job = createJob("gaps", fillUrgentGaps);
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
