import { openDecodableFile, type DecodingDependencies } from "../audio";
import type { MediaSource } from "../media";
import type { PreferenceService } from "../preferences";
import type { Logger } from "../runtime";
import type { Store } from "../storage";
import type { SpeechEngine } from "./speech-engine";
import {
  findNextEntry,
  MAX_ATTEMPT_COUNT,
  updateEntry,
  type QueueEntry
} from "./transcript-queue";

export interface RecognitionDependencies extends DecodingDependencies {
  store: Store;
  preferences: PreferenceService;
  speechEngine: SpeechEngine;
  logger: Logger;
}

async function recognizeSpeech(
  dependencies: RecognitionDependencies,
  source: MediaSource
): Promise<string> {
  const { speechEngine, preferences } = dependencies;
  const file = await openDecodableFile(dependencies, source);
  try {
    return await speechEngine.transcribeFile(
      file.uri,
      preferences.getValue().speechModel?.id ?? null
    );
  } finally {
    await file.release();
  }
}

async function transcribeEntry(
  dependencies: RecognitionDependencies,
  entry: QueueEntry
): Promise<void> {
  const { store, media, logger } = dependencies;
  const { source, attemptCount } = entry;
  if (!source || attemptCount >= MAX_ATTEMPT_COUNT)
    return updateEntry(store, entry, { status: "failed" });
  if (!(await media.findFile(source)))
    return updateEntry(store, entry, { status: "downloading" });

  // Counted in advance, so that a file that crashes the native decoder cannot do so at every start.
  await updateEntry(store, entry, {
    status: "pending",
    attemptCount: attemptCount + 1
  });
  const text = await recognizeSpeech(dependencies, source).catch(
    (error: unknown) => {
      logger.warn("transcription.recognitionFailed", error);
      return null;
    }
  );
  await updateEntry(
    store,
    entry,
    text === null ? { status: "failed" } : { status: "done", text }
  );
}

/** Transcribes the `pending` entries for as long as `canContinue` holds. Needs no network. */
export async function transcribePendingEntries(
  dependencies: RecognitionDependencies,
  canContinue: () => boolean
): Promise<void> {
  while (canContinue()) {
    const entry = await findNextEntry(dependencies.store, "pending");
    if (!entry) return;
    await transcribeEntry(dependencies, entry);
  }
}
