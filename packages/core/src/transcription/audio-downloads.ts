import { MAX_VOICE_BYTES } from "../audio";
import { getDownloadFailure, type MediaService } from "../media";
import type { Observable } from "../runtime";
import type { Store } from "../storage";
import {
  findNextEntry,
  MAX_ATTEMPT_COUNT,
  setEntryStatus,
  type QueueEntry
} from "./transcript-queue";

export interface DownloadDependencies {
  store: Store;
  media: MediaService;
  isOnline: Observable<boolean>;
}

/** Moves `entry` to `pending` or `failed`, or rejects if a later attempt may succeed. */
export async function downloadAudio(
  { store, media, isOnline }: DownloadDependencies,
  entry: QueueEntry
): Promise<void> {
  if (!entry.source) return setEntryStatus(store, entry, "failed");
  try {
    await media.loadFile(entry.source, MAX_VOICE_BYTES);
  } catch (error) {
    const failure = getDownloadFailure(error);
    if (failure === "cancelled" || !isOnline.getValue()) throw error;
    const attemptCount = entry.attemptCount + 1;
    if (failure || attemptCount >= MAX_ATTEMPT_COUNT)
      return setEntryStatus(store, entry, "failed");
    await setEntryStatus(store, entry, entry.status, attemptCount);
    throw error;
  }
  await setEntryStatus(store, entry, "pending");
}

export async function downloadQueuedAudio(
  dependencies: DownloadDependencies
): Promise<void> {
  while (dependencies.isOnline.getValue()) {
    const entry = await findNextEntry(dependencies.store, "downloading");
    if (!entry) return;
    await downloadAudio(dependencies, entry);
  }
}
