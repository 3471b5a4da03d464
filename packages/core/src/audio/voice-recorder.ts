import { createRandomPath } from "../media";
import { createObservable, type Logger, type TaskQueue } from "../runtime";
import type { Store } from "../storage";
import {
  queueRecording,
  readRecording,
  type SendingDependencies
} from "./send-recording";
import {
  MAX_RECORDING_MS,
  MIN_RECORDING_MS,
  type AudioRecorder,
  type Recording,
  type RecordingProgress,
  type VoiceRecorder
} from "./types";
import {
  deleteVoiceDraft,
  findVoiceDraft,
  saveVoiceDraft,
  type VoiceDraft
} from "./voice-drafts";
import { convertDecibelsToLevel } from "./waveform";

const DRAFT_ID_BYTES = 8;

export interface RecorderDependencies extends SendingDependencies {
  audioRecorder: AudioRecorder;
  store: Store;
  logger: Logger;
}

export function createVoiceRecorder(
  dependencies: RecorderDependencies,
  enqueueTask: TaskQueue
): VoiceRecorder {
  const { audioRecorder, mediaStore, opusContainer, store, logger } =
    dependencies;
  const recording = createObservable<Recording | null>(null);
  // Core Audio selects the container by the extension.
  const path = createRandomPath(dependencies, "transfers", opusContainer);
  let draftKey: Pick<VoiceDraft, "id" | "roomId"> | null = null;

  function logFailure(error: unknown) {
    logger.warn("voice.recorderCallFailed", error);
  }

  async function stopMicrophone() {
    const current = recording.getValue();
    if (!current?.isCapturing) return;
    recording.setValue({ ...current, isCapturing: false });
    // Android rejects this if no audio has arrived yet, but still releases the microphone.
    await audioRecorder.stopRecording().catch(logFailure);
  }

  async function saveDraft({ durationMs, levels }: Recording) {
    if (!draftKey || durationMs < MIN_RECORDING_MS) return;
    const audio = await readRecording(mediaStore, path);
    await saveVoiceDraft(store, { ...draftKey, durationMs, levels, audio });
  }

  async function finishCapture() {
    const current = recording.getValue();
    if (!current?.isCapturing) return;
    await stopMicrophone();
    await saveDraft(current).catch(logFailure);
  }

  async function releaseRecording() {
    await finishCapture();
    draftKey = null;
    recording.setValue(null);
    await mediaStore.deleteFile(path).catch(logFailure);
  }

  async function deleteRecording() {
    await stopMicrophone();
    if (draftKey) await deleteVoiceDraft(store, draftKey.id).catch(logFailure);
    await releaseRecording();
  }

  const stopCapture = () => void enqueueTask(finishCapture);

  function handleProgress({ durationMs, decibels }: RecordingProgress) {
    const current = recording.getValue();
    if (!current?.isCapturing) return;
    const levels = [...current.levels, convertDecibelsToLevel(decibels)];
    recording.setValue({ ...current, durationMs, levels });
    if (durationMs >= MAX_RECORDING_MS) stopCapture();
  }

  return {
    recording,
    stopCapture,
    discardRecording: () => void enqueueTask(deleteRecording),

    closeRecorder: () => void enqueueTask(releaseRecording),

    restoreDraft: roomId =>
      enqueueTask(async () => {
        if (recording.getValue()) return false;
        const draft = await findVoiceDraft(store, roomId);
        if (!draft) return false;
        const { durationMs, levels, audio, ...key } = draft;
        await mediaStore.writeBytes(path, 0, audio);
        draftKey = key;
        recording.setValue({ isCapturing: false, durationMs, levels });
        return true;
      }),

    startRecording: (roomId, requestPermission) =>
      enqueueTask(async () => {
        if (!(await requestPermission())) return false;
        await releaseRecording();
        await audioRecorder.startRecording(path, handleProgress);
        draftKey = { id: dependencies.createRandomHex(DRAFT_ID_BYTES), roomId };
        recording.setValue({ isCapturing: true, durationMs: 0, levels: [] });
        return true;
      }),

    sendRecording: destination =>
      enqueueTask(async () => {
        await finishCapture();
        const current = recording.getValue();
        const isLongEnough =
          current !== null && current.durationMs >= MIN_RECORDING_MS;
        if (isLongEnough)
          await queueRecording(dependencies, path, current.levels, destination);
        await deleteRecording();
        return isLongEnough ? "queued" : "tooShort";
      })
  };
}
