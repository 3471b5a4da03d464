import { createObservable, type Logger, type TaskQueue } from "../runtime";
import {
  openDecodableFile,
  type DecodableFile,
  type DecodingDependencies
} from "./decodable-file";
import { AudioFormatError } from "./opus/opus-stream";
import {
  MAX_VOICE_BYTES,
  PLAYBACK_SPEEDS,
  type AudioPlayer,
  type PlayableMessage,
  type Playback,
  type VoicePlayer
} from "./types";

export interface PlayerDependencies extends DecodingDependencies {
  audioPlayer: AudioPlayer;
  logger: Logger;
}

/** `playback` changes at once; the calls to the device follow in order on `enqueueTask`. */
export function createVoicePlayer(
  dependencies: PlayerDependencies,
  enqueueTask: TaskQueue
): VoicePlayer {
  const { audioPlayer, media, logger } = dependencies;
  const playback = createObservable<Playback | null>(null);
  const speed = createObservable(1);
  let loadedMessage: { messageKey: string; file: DecodableFile } | null = null;

  const isPlaying = () => playback.getValue()?.status === "playing";

  function findPlayback(messageKey: string) {
    const current = playback.getValue();
    return current?.messageKey === messageKey ? current : null;
  }

  /** Has no effect once another message is selected. */
  function updatePlayback(messageKey: string, changes: Partial<Playback>) {
    const current = findPlayback(messageKey);
    if (current) playback.setValue({ ...current, ...changes });
  }

  function enqueuePlayerCall(call: () => Promise<void>) {
    enqueueTask(async () => {
      if (loadedMessage) await call();
    }).catch((error: unknown) => logger.warn("voice.playerCallFailed", error));
  }

  async function unloadFile() {
    const file = loadedMessage?.file;
    loadedMessage = null;
    await audioPlayer.stopPlayback();
    await file?.release();
  }

  function pausePlayback() {
    const current = playback.getValue();
    if (!current || current.status === "paused") return;
    playback.setValue({ ...current, status: "paused" });
    enqueuePlayerCall(async () => {
      // A call that was in flight may have served a later request to play.
      if (!isPlaying()) await audioPlayer.pausePlayback();
    });
  }

  function stopPlayback() {
    playback.setValue(null);
    enqueuePlayerCall(unloadFile);
  }

  function selectMessage(messageKey: string) {
    if (findPlayback(messageKey)) return;
    stopPlayback();
    playback.setValue({
      messageKey,
      status: "paused",
      positionMs: 0,
      durationMs: null,
      error: null
    });
  }

  async function startFile({ key, details }: PlayableMessage) {
    const file = await openDecodableFile(dependencies, details.source);
    loadedMessage = { messageKey: key, file };
    try {
      await audioPlayer.startPlayback(file.uri, {
        onProgress(positionMs, durationMs) {
          if (findPlayback(key)?.status === "playing")
            updatePlayback(key, { positionMs, durationMs });
        },
        onInterruption: pausePlayback,
        onEnd() {
          if (findPlayback(key)) stopPlayback();
        }
      });
    } catch (cause) {
      await unloadFile();
      throw new AudioFormatError(`The player rejected ${file.uri}`, { cause });
    }
    const positionMs = findPlayback(key)?.positionMs;
    if (positionMs) await audioPlayer.seekTo(positionMs);
  }

  async function loadAndPlay(message: PlayableMessage) {
    const isLoaded = () => loadedMessage?.messageKey === message.key;
    const isRequested = () => findPlayback(message.key)?.status === "loading";
    // The download runs outside the queue, so that a slow one blocks no other message.
    if (!isLoaded())
      await media.loadFile(message.details.source, MAX_VOICE_BYTES);
    await enqueueTask(async () => {
      if (!isRequested()) return;
      await (isLoaded() ? audioPlayer.resumePlayback() : startFile(message));
      await audioPlayer.setSpeed(speed.getValue());
      if (isRequested()) updatePlayback(message.key, { status: "playing" });
    });
  }

  return {
    playback,
    speed,
    pausePlayback,
    stopPlayback,

    playMessage(message) {
      selectMessage(message.key);
      updatePlayback(message.key, { status: "loading", error: null });
      loadAndPlay(message).catch((error: Error) => {
        logger.warn("voice.playbackFailed", error);
        if (!findPlayback(message.key)) return;
        updatePlayback(message.key, { status: "paused", error });
        // Android releases its player after an error, so a retry must open the file again.
        enqueuePlayerCall(unloadFile);
      });
    },

    seekMessage({ key }, positionMs) {
      selectMessage(key);
      updatePlayback(key, { positionMs });
      enqueuePlayerCall(() => audioPlayer.seekTo(positionMs));
    },

    selectNextSpeed() {
      speed.setValue(
        PLAYBACK_SPEEDS[PLAYBACK_SPEEDS.indexOf(speed.getValue()) + 1] ?? 1
      );
      enqueuePlayerCall(async () => {
        if (isPlaying()) await audioPlayer.setSpeed(speed.getValue());
      });
    }
  };
}
