import { createRandomPath } from "../media";
import { createObservable, type Logger, type TaskQueue } from "../runtime";
import { queueRecording, type SendingDependencies } from "./send-recording";
import {
  MAX_RECORDING_MS,
  MIN_RECORDING_MS,
  type AudioRecorder,
  type Recording,
  type RecordingProgress,
  type VoiceRecorder
} from "./types";
import { convertDecibelsToLevel } from "./waveform";

export interface RecorderDependencies extends SendingDependencies {
  audioRecorder: AudioRecorder;
  logger: Logger;
}

export function createVoiceRecorder(
  dependencies: RecorderDependencies,
  enqueueTask: TaskQueue
): VoiceRecorder {
  const { audioRecorder, mediaStore, opusContainer, logger } = dependencies;
  const recording = createObservable<Recording | null>(null);
  // Core Audio selects the container by the extension.
  const path = createRandomPath(dependencies, "transfers", opusContainer);

  function logFailure(error: unknown) {
    logger.warn("voice.recorderCallFailed", error);
  }

  async function finishCapture() {
    const current = recording.getValue();
    if (!current?.isCapturing) return;
    recording.setValue({ ...current, isCapturing: false });
    // Android rejects this if no audio has arrived yet, but still releases the microphone.
    await audioRecorder.stopRecording().catch(logFailure);
  }

  async function deleteRecording() {
    await finishCapture();
    recording.setValue(null);
    await mediaStore.deleteFile(path).catch(logFailure);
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

    startRecording: requestPermission =>
      enqueueTask(async () => {
        if (!(await requestPermission())) return false;
        await deleteRecording();
        await audioRecorder.startRecording(path, handleProgress);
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
