import {
  createObservable,
  createTaskQueue,
  type Clock,
  type Logger
} from "../runtime";
import { selectValues, type Reader, type Store } from "../storage";
import type { HistoryDownload } from "../sync";
import { embedBatch } from "./embedding-index";
import { indexKeywordBatch } from "./keyword-index";
import type {
  Embedder,
  IndexingState,
  IndexProgress,
  SearchIndexService
} from "./types";

const HISTORY_POLL_INTERVAL_MS = 500;

interface IndexDependencies {
  store: Store;
  embedder: Embedder;
  historyDownload: HistoryDownload;
  clock: Clock;
  logger: Logger;
  signal: AbortSignal;
}

/** A homeserver does not say how long a history is, so an incomplete one counts as half downloaded. */
async function estimateMissingMessageCount(reader: Reader): Promise<number> {
  const [storedCount = 0] = await selectValues<number>(
    reader,
    `SELECT count(*) FROM events WHERE kind IS NOT NULL AND roomId IN (
       SELECT roomId FROM gaps JOIN rooms USING (roomId) WHERE threadId IS NOT NULL)`
  );
  return storedCount;
}

async function readProgress(
  reader: Reader,
  incompleteRoomCount: number
): Promise<IndexProgress> {
  const [documentCount = 0, pendingCount = 0, queuedCount = 0] =
    await selectValues<number>(
      reader,
      `SELECT count(*) FROM search_documents
       UNION ALL SELECT count(*) FROM search_documents WHERE NOT isEmbedded
       UNION ALL SELECT count(*) FROM search_queue
         WHERE messageId NOT IN (SELECT messageId FROM search_documents)`
    );
  const messageCount = documentCount + queuedCount;
  const embeddedCount = documentCount - pendingCount;
  const isComplete =
    embeddedCount === messageCount && incompleteRoomCount === 0;
  const missingCount =
    incompleteRoomCount > 0 ? await estimateMissingMessageCount(reader) : 0;
  const embeddedShare =
    embeddedCount / Math.max(1, messageCount + missingCount);
  return {
    messageCount,
    embeddedCount,
    incompleteRoomCount,
    percent: isComplete ? 100 : Math.min(99, Math.floor(100 * embeddedShare))
  };
}

export function createSearchIndexService({
  store,
  embedder,
  historyDownload,
  clock,
  logger,
  signal: sessionSignal
}: IndexDependencies): SearchIndexService {
  const indexingState = createObservable<IndexingState>("idle");
  const enqueueBatch = createTaskQueue();
  let currentRun: AbortController | null = null;

  const indexBatch = async (signal: AbortSignal) =>
    (await indexKeywordBatch(store)) || embedBatch(store, embedder, signal);

  // Uses no timer, because Android pauses timers in the background.
  async function indexStoredMessages(signal: AbortSignal) {
    let batchCount = 0;
    while (!signal.aborted && (await enqueueBatch(() => indexBatch(signal))))
      batchCount += 1;
    // Announced once, so that the results on screen do not keep moving.
    if (batchCount > 0)
      await store.write(async transaction => transaction.markChanged("search"));
  }

  async function indexWholeHistory(signal: AbortSignal) {
    while (!signal.aborted && (await historyDownload.hasNextPage())) {
      await indexStoredMessages(signal);
      await clock.waitFor(HISTORY_POLL_INTERVAL_MS, signal);
    }
    await indexStoredMessages(signal);
  }

  function endRun(state: IndexingState) {
    currentRun?.abort();
    currentRun = null;
    historyDownload.setMeteredAllowed(false);
    indexingState.setValue(state);
  }

  sessionSignal.addEventListener("abort", () => endRun("idle"));

  return {
    indexingState,
    indexStoredMessages,
    stopIndexing: () => endRun("idle"),

    async startIndexing() {
      if (currentRun) return;
      currentRun = new AbortController();
      const { signal } = currentRun;
      historyDownload.setMeteredAllowed(true);
      indexingState.setValue("running");
      try {
        await indexWholeHistory(signal);
        if (!signal.aborted) endRun("idle");
      } catch (error) {
        if (signal.aborted) return;
        logger.warn("search.indexingFailed", error);
        endRun("failed");
      }
    },

    async getProgress() {
      const incompleteRoomCount = await historyDownload.countIncompleteRooms();
      return store.read(reader => readProgress(reader, incompleteRoomCount));
    },

    resetIndex: () =>
      enqueueBatch(() =>
        store.write(async transaction => {
          await transaction.execute(
            "INSERT OR IGNORE INTO search_queue SELECT id FROM events WHERE kind IS NOT NULL"
          );
          await transaction.execute(
            "UPDATE search_documents SET isEmbedded = 0"
          );
          transaction.markChanged("search");
        })
      )
  };
}
