import type { OnlineJobFactory } from "../matrix";
import { createObservable, type Clock, type Observable } from "../runtime";
import { JSON_LIST, selectValues, type Store } from "../storage";
import { isRoomFailure, type Gap } from "./gaps";

const MIN_PAUSE_MS = 500;
const MAX_PAUSE_MS = 30_000;
/** The pause after a page is this many times its duration, which limits the load on a slow server or phone. */
const PAUSE_FACTOR = 2;
const FAILED_GAP_RETRY_DELAY_MS = 10 * 60 * 1000;

/** The gaps of conversations, except those whose IDs are bound to its one parameter. */
const GAP_SOURCE_SQL = `gaps JOIN rooms USING (roomId)
  WHERE membership = 'join' AND threadId IS NOT NULL AND id NOT IN ${JSON_LIST}`;

export interface HistoryDownload {
  /** Leaves out the rooms whose history the homeserver refuses. */
  countIncompleteRooms(): Promise<number>;
  /** False once nothing is left that can be requested now. */
  hasNextPage(): Promise<boolean>;
  /** Allowing it also retries the rooms that have failed. */
  setMeteredAllowed(isAllowed: boolean): void;
}

export interface HistoryDownloadDependencies {
  store: Store;
  clock: Clock;
  createJob: OnlineJobFactory;
  isOnline: Observable<boolean>;
  isUnmetered: Observable<boolean>;
  signal: AbortSignal;
}

export interface GapFetcher {
  fetchGapPage(gap: Gap): Promise<void>;
  isFetching(): boolean;
  refusedGapIds: ReadonlySet<number>;
}

/**
 * Pages back through every conversation, one request at a time. Its position is
 * the `gaps` table, so it resumes after a restart.
 */
export function startHistoryDownload(
  dependencies: HistoryDownloadDependencies,
  fetcher: GapFetcher
): HistoryDownload {
  const { store, clock, createJob, isOnline, isUnmetered, signal } =
    dependencies;
  const isMeteredAllowed = createObservable(false);
  const retryTsByGapId = new Map<number, number>();

  /** Takes the rooms in turn, the most recent first, so that a large one delays no other. */
  async function findNextGap(): Promise<Gap | undefined> {
    const isAllowed = isUnmetered.getValue() || isMeteredAllowed.getValue();
    if (!isAllowed || !isOnline.getValue() || signal.aborted) return undefined;

    const postponedGapIds = [...retryTsByGapId]
      .filter(([, retryTs]) => retryTs > clock.getTime())
      .map(([gapId]) => gapId);
    const [gap] = await store.read(reader =>
      reader.selectRows<Gap>(
        `SELECT gaps.* FROM ${GAP_SOURCE_SQL} ORDER BY fetchedPageCount, lastEventTs DESC LIMIT 1`,
        [JSON.stringify([...fetcher.refusedGapIds, ...postponedGapIds])]
      )
    );
    return gap;
  }

  async function downloadPage(gap: Gap) {
    try {
      await fetcher.fetchGapPage(gap);
    } catch (error) {
      if (!isRoomFailure(error)) throw error;
      retryTsByGapId.set(gap.id, clock.getTime() + FAILED_GAP_RETRY_DELAY_MS);
    }
  }

  const { requestRun, requestDeferredRun } = createJob(
    "historyDownload",
    async () => {
      for (let gap = await findNextGap(); gap; gap = await findNextGap()) {
        const startTs = clock.getTime();
        // Missed messages and the open thread come first.
        if (!fetcher.isFetching()) await downloadPage(gap);
        const pauseMs = PAUSE_FACTOR * (clock.getTime() - startTs);
        await clock.waitFor(
          Math.min(Math.max(pauseMs, MIN_PAUSE_MS), MAX_PAUSE_MS),
          signal
        );
      }
    }
  );

  isUnmetered.subscribe(requestRun);
  isMeteredAllowed.subscribe(requestRun);
  store.changes.subscribe(changeSet => {
    if (changeSet.has("inbox")) requestDeferredRun();
  });

  return {
    hasNextPage: async () => (await findNextGap()) !== undefined,

    setMeteredAllowed(isAllowed) {
      if (isAllowed) retryTsByGapId.clear();
      isMeteredAllowed.setValue(isAllowed);
    },

    async countIncompleteRooms() {
      const [roomCount = 0] = await store.read(reader =>
        selectValues<number>(
          reader,
          `SELECT count(DISTINCT roomId) FROM ${GAP_SOURCE_SQL}`,
          [JSON.stringify([...fetcher.refusedGapIds])]
        )
      );
      return roomCount;
    }
  };
}
