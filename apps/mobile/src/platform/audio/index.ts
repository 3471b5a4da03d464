import type { AudioPlatform } from "@sheaf/core/audio";
import { Platform } from "react-native";
import { audioPlayer } from "./audio-player";
import { audioRecorder } from "./audio-recorder";

export const nativeAudio: AudioPlatform = {
  audioPlayer,
  audioRecorder,
  opusContainer: Platform.OS === "ios" ? "caf" : "ogg"
};
