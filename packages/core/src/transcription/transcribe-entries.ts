import { openDecodableFile, type DecodingDependencies } from "../audio";
import type { MediaSource } from "../media";
import type { PreferenceService } from "../preferences";
import type { Logger } from "../runtime";
import type { Store } from "../storage";
import type { SpeechEngine } from "./speech-engine";
import {
  completeEntry,
  findNextEntry,
  MAX_ATTEMPT_COUNT,
  setEntryStatus,
  type QueueEntry
} from "./transcript-queue";
import type { Recognition } from "./types";

export interface RecognitionDependencies extends DecodingDependencies {
  store: Store;
  preferences: PreferenceService;
  speechEngine: SpeechEngine;
  logger: Logger;
}

async function recognizeSpeech(
  dependencies: RecognitionDependencies,
  source: MediaSource
): Promise<Recognition> {
  const { speechEngine, preferences } = dependencies;
  const file = await openDecodableFile(dependencies, source);
  try {
    const modelId = preferences.getValue().speechModel?.id ?? null;
    const text = await speechEngine.transcribeFile(file.uri, modelId);
    return { text, modelId };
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
    return setEntryStatus(store, entry, "failed");
  if (!(await media.findFile(source)))
    return setEntryStatus(store, entry, "downloading");

  // Counted in advance, so that a file that crashes the native decoder cannot do so at every start.
  await setEntryStatus(store, entry, "pending", attemptCount + 1);
  try {
    const recognition = await recognizeSpeech(dependencies, source);
    await completeEntry(store, entry, recognition);
  } catch (error) {
    logger.warn("transcription.recognitionFailed", error);
    await setEntryStatus(store, entry, "failed");
  }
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
