import {
  parseOggOpus,
  writeCafOpus,
  type AudioPlayer,
  type AudioRecorder,
  type PlaybackListener,
  type RecordingProgress
} from "@sheaf/core/audio";
import type { MediaPath } from "@sheaf/core/media";
import { readRecording } from "../../dev/demo/voice/read-recording";
import type { MemoryMediaStore } from "./memory-media-store";

export const SPEECH_OGG = readRecording("reading-2.ogg");
export const SPEECH_DURATION_MS = 2990;

/** Every recording holds `SPEECH_OGG`'s packets, in the container that its extension names. */
export class FakeAudioRecorder implements AudioRecorder {
  private onProgress: ((progress: RecordingProgress) => void) | null = null;

  constructor(private readonly mediaStore: MemoryMediaStore) {}

  get isCapturing(): boolean {
    return this.onProgress !== null;
  }

  async startRecording(
    path: MediaPath,
    onProgress: (progress: RecordingProgress) => void
  ) {
    const bytes = path.name.endsWith(".caf")
      ? writeCafOpus(parseOggOpus(SPEECH_OGG))
      : SPEECH_OGG;
    await this.mediaStore.writeBytes(path, 0, bytes);
    this.onProgress = onProgress;
  }

  async stopRecording() {
    this.onProgress = null;
  }

  reportProgress(durationMs: number, decibels = -10): void {
    this.onProgress?.({ durationMs, decibels });
  }
}

export class FakeAudioPlayer implements AudioPlayer {
  file: { uri: string; content: Buffer } | null = null;
  listener: PlaybackListener | null = null;
  isPlaying = false;
  positionMs = 0;
  speed = 1;

  constructor(private readonly mediaStore: MemoryMediaStore) {}

  async startPlayback(uri: string, listener: PlaybackListener) {
    if (this.file) throw new Error(`${this.file.uri} is still loaded`);
    this.file = { uri, content: this.mediaStore.getContent(uri) };
    this.listener = listener;
    this.isPlaying = true;
    this.positionMs = 0;
    this.speed = 1;
  }

  async pausePlayback() {
    this.isPlaying = false;
  }

  async resumePlayback() {
    this.isPlaying = true;
  }

  async stopPlayback() {
    this.file = null;
    this.isPlaying = false;
  }

  async seekTo(positionMs: number) {
    this.positionMs = positionMs;
  }

  /** Resumes a paused player, as Android's does. */
  async setSpeed(speed: number) {
    this.speed = speed;
    this.isPlaying = true;
  }
}
