import type {
  AudioPlatform,
  AudioPlayer,
  AudioRecorder
} from "@sheaf/core/audio";
import type { MediaStore } from "@sheaf/core/media";
import { demoRecordings } from "../demo/voice/recordings";

const PROGRESS_INTERVAL_MS = 100;
const FULL_SCALE_LEVEL = 100;

export function getRecordingUrl(fileName: string): string {
  return new URL(`../demo/voice/${fileName}`, import.meta.url).href;
}

/** Browsers record neither Ogg nor CAF everywhere, so every recording is the last demo file. */
function createAudioRecorder(mediaStore: MediaStore): AudioRecorder {
  const { fileName = "", waveform = [] } = demoRecordings.at(-1) ?? {};
  let timerId: number | undefined;
  return {
    async startRecording(path, onProgress) {
      await mediaStore.copyFile(getRecordingUrl(fileName), path);
      let tickCount = 0;
      timerId = window.setInterval(() => {
        const level = waveform[tickCount % waveform.length] ?? 0;
        tickCount += 1;
        onProgress({
          durationMs: tickCount * PROGRESS_INTERVAL_MS,
          decibels: 20 * Math.log10(level / FULL_SCALE_LEVEL)
        });
      }, PROGRESS_INTERVAL_MS);
    },
    stopRecording: async () => window.clearInterval(timerId)
  };
}

function createAudioPlayer(): AudioPlayer {
  const audio = new Audio();
  return {
    async startPlayback(uri, { onProgress, onEnd }) {
      audio.src = uri;
      audio.onended = onEnd;
      await audio.play();
      audio.ontimeupdate = () =>
        onProgress(audio.currentTime * 1000, audio.duration * 1000);
    },
    pausePlayback: async () => audio.pause(),
    resumePlayback: () => audio.play(),
    async stopPlayback() {
      audio.ontimeupdate = null;
      audio.pause();
    },
    async seekTo(positionMs) {
      audio.currentTime = positionMs / 1000;
    },
    async setSpeed(speed) {
      audio.playbackRate = speed;
    }
  };
}

export function createBrowserAudio(mediaStore: MediaStore): AudioPlatform {
  return {
    audioPlayer: createAudioPlayer(),
    audioRecorder: createAudioRecorder(mediaStore),
    opusContainer: "ogg"
  };
}
