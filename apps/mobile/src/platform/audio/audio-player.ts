import type { AudioPlayer } from "@sheaf/core/audio";
import type { EventSubscription } from "react-native";
import { Sound } from "react-native-nitro-sound";
import NativeAudioFocus from "../../../specs/NativeAudioFocusAndroid";

let interruptionSubscription: EventSubscription | undefined;

export const audioPlayer: AudioPlayer = {
  async startPlayback(uri, { onProgress, onInterruption, onEnd }) {
    // Each of the library's listeners replaces the previous one.
    Sound.addPlayBackListener(({ currentPosition, duration }) =>
      onProgress(currentPosition, duration)
    );
    Sound.addPlaybackEndListener(onEnd);
    interruptionSubscription = NativeAudioFocus?.onInterruption(onInterruption);
    NativeAudioFocus?.requestFocus();
    await Sound.startPlayer(uri);
  },
  async pausePlayback() {
    NativeAudioFocus?.abandonFocus();
    await Sound.pausePlayer();
  },
  async resumePlayback() {
    NativeAudioFocus?.requestFocus();
    await Sound.resumePlayer();
  },
  async stopPlayback() {
    interruptionSubscription?.remove();
    NativeAudioFocus?.abandonFocus();
    await Sound.stopPlayer();
  },
  async seekTo(positionMs) {
    await Sound.seekToPlayer(positionMs);
  },
  async setSpeed(speed) {
    await Sound.setPlaybackSpeed(speed);
  }
};
