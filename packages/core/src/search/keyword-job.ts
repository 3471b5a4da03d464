import { createOnlineJobFactory } from "../matrix";
import {
  createObservable,
  type Clock,
  type Logger,
  type Observable
} from "../runtime";
import type { Store } from "../storage";
import type { SyncStatus } from "../sync";
import { indexKeywordBatch } from "./keyword-index";

/** Lets the screens read a change first, and gathers a burst of messages into one write. */
const START_DELAY_MS = 500;

interface KeywordJobDependencies {
  store: Store;
  syncStatus: Observable<SyncStatus>;
  clock: Clock;
  logger: Logger;
  signal: AbortSignal;
}

/** Indexes the keywords of arriving messages, except while the first sync is being stored. */
export function startKeywordJob(dependencies: KeywordJobDependencies): void {
  const { store, syncStatus, clock, signal } = dependencies;
  const canRun = () =>
    !signal.aborted && syncStatus.getValue().phase !== "initial";

  // Indexing needs no network.
  const createJob = createOnlineJobFactory({
    ...dependencies,
    isOnline: createObservable(true)
  });
  const { requestRun } = createJob("keywordIndex", async () => {
    await clock.waitFor(START_DELAY_MS, signal);
    while (canRun() && (await indexKeywordBatch(store))) await clock.waitFor(0);
  });

  store.changes.subscribe(changeSet => {
    if (changeSet.has("thread")) requestRun();
  });
  syncStatus.subscribe(requestRun);
  requestRun();
}
