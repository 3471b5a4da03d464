import {
  fetchHistoryPage,
  isPermanentRefusal,
  type MatrixClient
} from "../matrix";
import type { Decryptor } from "./decryptor";
import { getMaxEventTs } from "./event-time";
import {
  applyHistoryPage,
  isRoomFailure,
  readThreadGaps,
  readUrgentGaps,
  type Gap
} from "./gaps";
import {
  startHistoryDownload,
  type HistoryDownload,
  type HistoryDownloadDependencies
} from "./history-download";
import type { SyncService } from "./types";

interface HistoryDependencies extends HistoryDownloadDependencies {
  client: MatrixClient;
  decryptor: Decryptor;
  userId: string;
}

interface HistoryService {
  fetchHistory: SyncService["fetchHistory"];
  historyDownload: HistoryDownload;
}

/** Fills gaps: urgent ones at once, a thread's own on request, and the rest gradually. */
export function createHistoryService(
  dependencies: HistoryDependencies
): HistoryService {
  const { store, client, decryptor, userId, clock, createJob } = dependencies;
  /** Only opening their thread requests these again. */
  const refusedGapIds = new Set<number>();
  let pendingPageCount = 0;
  /** The rooms that changed since their urgent gaps were filled. Null stands for every room. */
  let changedRoomIds: Set<string> | null = null;

  async function fetchGapPage(gap: Gap) {
    pendingPageCount += 1;
    try {
      const page = await fetchHistoryPage(client, gap.roomId, gap.token);
      page.chunk = await decryptor.decryptEvents(gap.roomId, page.chunk);
      await store.write(transaction =>
        applyHistoryPage(transaction, gap, page, {
          userId,
          nowTs: getMaxEventTs(clock, client)
        })
      );
    } catch (error) {
      if (isPermanentRefusal(error)) refusedGapIds.add(gap.id);
      throw error;
    } finally {
      pendingPageCount -= 1;
    }
  }

  /** One room that the homeserver cannot serve does not hold up the others. */
  async function fillUrgentGaps(roomIds: ReadonlySet<string> | null) {
    const errorsByGapId = new Map<number, unknown>();
    const readGaps = async () =>
      (await store.read(reader => readUrgentGaps(reader, roomIds))).filter(
        ({ id }) => !refusedGapIds.has(id) && !errorsByGapId.has(id)
      );

    for (
      let gaps = await readGaps();
      gaps.length > 0;
      gaps = await readGaps()
    ) {
      for (const gap of gaps) {
        await fetchGapPage(gap).catch((error: unknown) => {
          if (!isRoomFailure(error)) throw error;
          errorsByGapId.set(gap.id, error);
        });
      }
    }
    if (errorsByGapId.size > 0) throw [...errorsByGapId.values()][0];
  }

  const job = createJob("gaps", async () => {
    const roomIds = changedRoomIds;
    changedRoomIds = new Set();
    try {
      await fillUrgentGaps(roomIds);
    } catch (error) {
      changedRoomIds = null;
      throw error;
    }
  });
  store.changes.subscribe(changeSet => {
    if (!changeSet.has("inbox")) return;
    for (const roomId of changeSet.get("thread") ?? [])
      changedRoomIds?.add(roomId);
    job.requestDeferredRun();
  });

  return {
    historyDownload: startHistoryDownload(dependencies, {
      fetchGapPage,
      refusedGapIds,
      isFetching: () => pendingPageCount > 0
    }),

    async fetchHistory(threadId, messageCount, aroundEventId) {
      const readGaps = () =>
        store.read(reader =>
          readThreadGaps(reader, threadId, messageCount, aroundEventId)
        );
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
