import type { AttachmentMessage, OutgoingAttachment } from "../attachments";
import type { MediaPath } from "../media";
import type { Observable } from "../runtime";

export const MIN_RECORDING_MS = 500;
export const MAX_RECORDING_MS = 15 * 60 * 1000;
/** Remuxing holds the whole file in memory. */
export const MAX_VOICE_BYTES = 16 * 1024 * 1024;

export interface RecordingProgress {
  durationMs: number;
  /** The input level relative to full scale, so at most 0. */
  decibels: number;
}

export interface AudioRecorder {
  /** Writes Opus in the platform's `opusContainer`. Needs the `microphone` permission. */
  startRecording(
    path: MediaPath,
    onProgress: (progress: RecordingProgress) => void
  ): Promise<void>;
  /** Resolves once the file is complete. */
  stopRecording(): Promise<void>;
}

export interface PlaybackListener {
  onProgress: (positionMs: number, durationMs: number) => void;
  /** Playback must pause, as for a call or disconnected headphones. */
  onInterruption: () => void;
  onEnd: () => void;
}

/** Plays one file at a time. The core never has two calls in flight. */
export interface AudioPlayer {
  startPlayback(uri: string, listener: PlaybackListener): Promise<void>;
  pausePlayback(): Promise<void>;
  resumePlayback(): Promise<void>;
  stopPlayback(): Promise<void>;
  seekTo(positionMs: number): Promise<void>;
  /** Call only while playing, because on Android it resumes a paused player. */
  setSpeed(speed: number): Promise<void>;
}

/** The device capabilities that voice messages need. */
export interface AudioPlatform {
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
  /** The container in which the system reads and writes Opus. */
  opusContainer: "ogg" | "caf";
}

export interface Recording {
  /** False once the microphone is off. The recording can still be sent. */
  isCapturing: boolean;
  durationMs: number;
  /** From 0 to 1, oldest first. */
  levels: readonly number[];
}

export type VoiceDestination = Pick<
  OutgoingAttachment,
  "roomId" | "replyToEventId"
>;

/** Calls take effect in order, so a recording can be sent or discarded while it is still starting. */
export interface VoiceRecorder {
  recording: Observable<Recording | null>;
  /** Resolves with false if `requestPermission` does. The draft will belong to `roomId`. */
  startRecording: (
    roomId: string,
    requestPermission: () => Promise<boolean>
  ) => Promise<boolean>;
  /** Turns the microphone off and saves the recording as a draft. */
  stopCapture: () => void;
  /** Loads a draft from the thread of `roomId`, unless there is a recording. Resolves with whether it did. */
  restoreDraft: (roomId: string) => Promise<boolean>;
  /** Keeps the recording if it rejects, as it does with `SendRefusedError`. */
  sendRecording: (
    destination: VoiceDestination
  ) => Promise<"queued" | "tooShort">;
  discardRecording: () => void;
  /** Frees the microphone and the temporary file, and keeps the draft. */
  closeRecorder: () => void;
}

export const PLAYBACK_SPEEDS = [1, 1.5, 2];

export interface Playback {
  messageKey: string;
  status: "loading" | "playing" | "paused";
  positionMs: number;
  /** As the player measured it. Null until then. */
  durationMs: number | null;
  /** Why the last attempt to play failed. */
  error: Error | null;
}

export type PlayableMessage = Pick<AttachmentMessage, "key" | "details">;

/** Plays one message at a time. Failures are reported through `playback`. */
export interface VoicePlayer {
  playback: Observable<Playback | null>;
  speed: Observable<number>;
  playMessage: (message: PlayableMessage) => void;
  /** Also abandons a message that is loading. */
  pausePlayback: () => void;
  /** Selects `message` if necessary, without playing it. */
  seekMessage: (message: PlayableMessage, positionMs: number) => void;
  selectNextSpeed: () => void;
  stopPlayback: () => void;
}

export interface VoiceService extends VoicePlayer {
  /** Each composer has its own, so that a recording can never be sent from another thread. */
  createRecorder: () => VoiceRecorder;
}
