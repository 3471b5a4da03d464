import type { MediaRepository, MediaStore } from "../media";
import {
  createTaskQueue,
  SCREEN_READ_DELAY_MS,
  type Clock,
  type Logger,
  type TaskQueue
} from "../runtime";
import { selectValues, type Store } from "../storage";

export interface CleanupDependencies {
  store: Store;
  media: MediaRepository;
  mediaStore: MediaStore;
  clock: Clock;
  logger: Logger;
  signal: AbortSignal;
}

export interface FileCleanup {
  /** Runs a task that stages files and queues them. No cleanup runs between those two steps. */
  runStagingTask: TaskQueue;
}

/** Deletes what a process that was killed during a transfer or export left behind. */
async function deleteAbandonedFiles(mediaStore: MediaStore): Promise<void> {
  for (const { name } of await mediaStore.listFiles("transfers"))
    await mediaStore.deleteFile({ directory: "transfers", name });
  await mediaStore.deleteDirectory("exports");
}

/** Deletes the cached files of messages that were deleted or edited. */
async function deleteObsoleteMedia({
  store,
  media
}: CleanupDependencies): Promise<void> {
  const rows = await store.read(reader =>
    reader.selectRows<{ id: number; mxcUrl: string }>(
      "SELECT id, mxcUrl FROM obsolete_media ORDER BY id"
    )
  );
  const lastRow = rows.at(-1);
  if (!lastRow) return;
  await media.deleteMedia(rows.map(row => row.mxcUrl));
  await store.write(transaction =>
    transaction.execute("DELETE FROM obsolete_media WHERE id <= ?", [
      lastRow.id
    ])
  );
}

/** Deletes the staged files that no outbox entry names. Returns how many remain. */
async function deleteUnqueuedFiles({
  store,
  mediaStore
}: CleanupDependencies): Promise<number> {
  const files = await mediaStore.listFiles("outbox");
  const queuedNames = await store.read(reader =>
    selectValues<string>(
      reader,
      "SELECT value FROM outbox, json_each(outbox.preparation)"
    )
  );
  const unqueuedFiles = files.filter(file => !queuedNames.includes(file.name));
  for (const { name } of unqueuedFiles)
    await mediaStore.deleteFile({ directory: "outbox", name });
  return files.length - unqueuedFiles.length;
}

/** Keeps the media directories in step with the database, also while offline. */
export function startFileCleanup(
  dependencies: CleanupDependencies
): FileCleanup {
  const { store, mediaStore, clock, logger, signal } = dependencies;
  const enqueueTask = createTaskQueue();
  let isCleanupQueued = false;
  let mayHaveStagedFiles = true;

  function logFailure(error: unknown) {
    if (!signal.aborted) logger.warn("attachment.cleanupFailed", error);
  }

  function requestCleanup() {
    if (isCleanupQueued) return;
    isCleanupQueued = true;
    enqueueTask(async () => {
      isCleanupQueued = false;
      await deleteObsoleteMedia(dependencies);
      if (mayHaveStagedFiles)
        mayHaveStagedFiles = (await deleteUnqueuedFiles(dependencies)) > 0;
    }).catch(logFailure);
  }

  deleteAbandonedFiles(mediaStore).catch(logFailure);
  requestCleanup();
  store.changes.subscribe(changes => {
    if (changes.has("thread") || changes.has("inbox"))
      void clock.waitFor(SCREEN_READ_DELAY_MS).then(requestCleanup);
  });

  return {
    runStagingTask: task =>
      enqueueTask(() => {
        mayHaveStagedFiles = true;
        return task();
      }).finally(requestCleanup)
  };
}
