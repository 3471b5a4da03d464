import { createTaskQueue, type Observable } from "../runtime";
import type { VoiceRecorder, VoiceService } from "./types";
import { createVoicePlayer, type PlayerDependencies } from "./voice-player";
import {
  createVoiceRecorder,
  type RecorderDependencies
} from "./voice-recorder";

interface VoiceDependencies extends PlayerDependencies, RecorderDependencies {
  isForeground: Observable<boolean>;
  signal: AbortSignal;
}

/** Playback and all recorders share the device's audio session, so only one of them runs at a time. */
export function createVoiceService(
  dependencies: VoiceDependencies
): VoiceService {
  const { isForeground, signal } = dependencies;
  const enqueueTask = createTaskQueue();
  const player = createVoicePlayer(dependencies, enqueueTask);
  let latestRecorder: VoiceRecorder | null = null;

  // Android gives an app in the background only silence.
  const unsubscribe = isForeground.subscribe(isVisible => {
    if (!isVisible && latestRecorder?.recording.getValue())
      latestRecorder.stopCapture();
  });
  signal.addEventListener("abort", () => {
    unsubscribe();
    player.stopPlayback();
    latestRecorder?.closeRecorder();
  });

  return {
    ...player,

    playMessage(message) {
      latestRecorder?.stopCapture();
      player.playMessage(message);
    },

    createRecorder() {
      const recorder = createVoiceRecorder(dependencies, enqueueTask);
      return {
        ...recorder,
        async startRecording(roomId, requestPermission) {
          player.pausePlayback();
          latestRecorder?.stopCapture();
          latestRecorder = recorder;
          const hasStarted = await recorder.startRecording(
            roomId,
            requestPermission
          );
          // The user can leave the app while the recorder starts.
          if (!isForeground.getValue()) recorder.stopCapture();
          return hasStarted;
        }
      };
    }
  };
}
