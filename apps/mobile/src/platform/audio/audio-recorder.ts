import type { AudioRecorder } from "@sheaf/core/audio";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import {
  AudioEncoderAndroidType,
  OutputFormatAndroidType,
  Sound,
  type AudioSet
} from "react-native-nitro-sound";
import NativeAudioFocus from "../../../specs/NativeAudioFocusAndroid";
import { createParentDirectory, getFilePath } from "../media/media-store";

const KEEP_AWAKE_TAG = "recording";

/** A function, because reading the enums loads the library. */
const getOpusSettings = (): AudioSet => ({
  // The library has no values for Ogg and Opus. Its patch in patches/ maps these two to them.
  OutputFormatAndroid: OutputFormatAndroidType.WEBM,
  AudioEncoderAndroid: AudioEncoderAndroidType.VORBIS,
  AVFormatIDKeyIOS: "opus",
  AudioChannels: 1,
  AudioSamplingRate: 48_000,
  AudioEncodingBitRate: 32_000
});

async function releaseFocusAndWakeLock() {
  NativeAudioFocus?.abandonFocus();
  await deactivateKeepAwake(KEEP_AWAKE_TAG);
}

export const audioRecorder: AudioRecorder = {
  async startRecording(path, onProgress) {
    await createParentDirectory(path);
    Sound.addRecordBackListener(
      ({ currentPosition, currentMetering = -Infinity }) =>
        onProgress({ durationMs: currentPosition, decibels: currentMetering })
    );
    // A screen lock would send the app to the background and end the recording.
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    NativeAudioFocus?.requestFocus();
    try {
      await Sound.startRecorder(getFilePath(path), getOpusSettings(), true);
    } catch (error) {
      await releaseFocusAndWakeLock();
      throw error;
    }
  },

  async stopRecording() {
    Sound.removeRecordBackListener();
    try {
      await Sound.stopRecorder();
    } catch (error) {
      // On Android the library's progress timer keeps running until a call succeeds.
      await Sound.stopRecorder();
      throw error;
    } finally {
      await releaseFocusAndWakeLock();
    }
  }
};
