import type { OnlineJobFactory } from "../matrix";
import {
  createTaskQueue,
  type AsyncEmitter,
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
  idleTasks: { onIdle: AsyncEmitter<AbortSignal>["subscribe"] };
};

/** Audio downloads whenever the app is online. The model runs only in the foreground, or while idle and charging. */
export function createTranscriptionService(
  baseDependencies: TranscriptionDependencies
): TranscriptionService {
  const speechEngine = createSpeechEngine(baseDependencies.transcriber);
  const dependencies = { ...baseDependencies, speechEngine };
  const { store, clock, isForeground, isUnmetered, idleTasks, logger, signal } =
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

  async function transcribeWhileIdle(idleSignal: AbortSignal) {
    const canContinue = () => !idleSignal.aborted && !signal.aborted;
    await transcribePendingEntries(dependencies, canContinue);
    while (canContinue() && isUnmetered.getValue()) {
      const entry = await findNextEntry(store, "deferred");
      if (!entry) return;
      await downloadAudio(dependencies, entry);
      await transcribePendingEntries(dependencies, canContinue);
    }
  }

  store.changes.subscribe(changes => {
    if (changes.has("thread")) requestRun();
  });
  signal.addEventListener("abort", isForeground.subscribe(requestRun));
  signal.addEventListener(
    "abort",
    idleTasks.onIdle(idleSignal =>
      enqueueRun(() => transcribeWhileIdle(idleSignal))
    )
  );
  requestRun();

  return {
    ...createModelService(dependencies),
    getTranscript: eventId =>
      store.read(reader => readTranscript(reader, eventId)),
    requestTranscript: eventId =>
      store.write(transaction =>
        requeueEntry(transaction, eventId, clock.getTime())
      )
  };
}
