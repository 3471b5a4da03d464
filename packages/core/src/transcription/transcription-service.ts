import type { OnlineJobFactory } from "../matrix";
import {
  createTaskQueue,
  SCREEN_READ_DELAY_MS,
  type Clock,
  type Observable
} from "../runtime";
import {
  downloadAudio,
  downloadQueuedAudio,
  type DownloadDependencies
} from "./audio-downloads";
import { createModelService, type ModelDependencies } from "./model-service";
import { createSpeechEngine } from "./speech-engine";
import {
  transcribePendingEntries,
  type RecognitionDependencies
} from "./transcribe-entries";
import {
  findNextEntry,
  readTranscript,
  requeueEntry
} from "./transcript-queue";
import type { Transcriber, TranscriptionService } from "./types";

type TranscriptionDependencies = Omit<
  DownloadDependencies & ModelDependencies & RecognitionDependencies,
  "speechEngine"
> & {
  transcriber: Transcriber;
  clock: Clock;
  createJob: OnlineJobFactory;
  isForeground: Observable<boolean>;
  isUnmetered: Observable<boolean>;
};

/** Audio downloads whenever the app is online. The model runs only in the foreground, or for `transcribeBacklog`. */
export function createTranscriptionService(
  baseDependencies: TranscriptionDependencies
): TranscriptionService {
  const speechEngine = createSpeechEngine(baseDependencies.transcriber);
  const dependencies = { ...baseDependencies, speechEngine };
  const { store, clock, isForeground, isOnline, isUnmetered, logger, signal } =
    dependencies;
  const downloadJob = dependencies.createJob("transcription.download", () =>
    downloadQueuedAudio(dependencies)
  );
  const enqueueTask = createTaskQueue();
  let isRunQueued = false;

  function enqueueRun(run: () => Promise<void>) {
    return enqueueTask(() =>
      run().finally(() => speechEngine.releaseModel())
    ).catch((error: unknown) => {
      if (!signal.aborted) logger.warn("transcription.runFailed", error);
    });
  }

  function requestRun() {
    downloadJob.requestRun();
    if (isRunQueued) return;
    isRunQueued = true;
    void enqueueRun(() => {
      isRunQueued = false;
      return transcribePendingEntries(
        dependencies,
        () => isForeground.getValue() && !signal.aborted
      );
    });
  }

  async function transcribeBacklog(idleSignal: AbortSignal) {
    const canContinue = () => !idleSignal.aborted && !signal.aborted;
    await transcribePendingEntries(dependencies, canContinue);
    // Each entry gets one attempt per run, so that an outage does not fail them all.
    let entry = await findNextEntry(store, "deferred");
    while (entry && canContinue() && isUnmetered.getValue()) {
      await downloadAudio(dependencies, entry).catch((error: unknown) => {
        if (!isOnline.getValue()) throw error;
        logger.warn("transcription.download.failed", error);
      });
      await transcribePendingEntries(dependencies, canContinue);
      entry = await findNextEntry(store, "deferred", entry.priorityTs);
    }
  }

  store.changes.subscribe(changes => {
    if (changes.has("thread"))
      void clock.waitFor(SCREEN_READ_DELAY_MS).then(requestRun);
  });
  signal.addEventListener("abort", isForeground.subscribe(requestRun));
  requestRun();

  return {
    ...createModelService(dependencies),
    transcribeBacklog: idleSignal =>
      enqueueRun(() => transcribeBacklog(idleSignal)),
    getTranscript: eventId =>
      store.read(reader => readTranscript(reader, eventId)),
    requestTranscript: eventId =>
      store.write(transaction =>
        requeueEntry(transaction, eventId, clock.getTime())
      )
  };
}
