import type { AudioPlayer } from "@sheaf/core/audio";
import { Sound } from "react-native-nitro-sound";

export const audioPlayer: AudioPlayer = {
  async startPlayback(uri, { onProgress, onEnd }) {
    Sound.addPlayBackListener(({ currentPosition, duration }) =>
      onProgress(currentPosition, duration)
    );
    Sound.addPlaybackEndListener(onEnd);
    await Sound.startPlayer(uri);
  },
  async pausePlayback() {
    await Sound.pausePlayer();
  },
  async resumePlayback() {
    await Sound.resumePlayer();
  },
  async stopPlayback() {
    await Sound.stopPlayer();
  },
  async seekTo(positionMs) {
    await Sound.seekToPlayer(positionMs);
  },
  async setSpeed(speed) {
    await Sound.setPlaybackSpeed(speed);
  }
};
