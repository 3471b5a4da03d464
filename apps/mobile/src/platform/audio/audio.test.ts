import type { AudioPlatform } from "@sheaf/core/audio";
import { TurboModuleRegistry } from "react-native";

jest.mock("react-native-nitro-sound", () => ({
  OutputFormatAndroidType: {},
  AudioEncoderAndroidType: {},
  Sound: {
    addPlayBackListener: jest.fn(),
    addPlaybackEndListener: jest.fn(),
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
    startPlayer: jest.fn(),
    pausePlayer: jest.fn(),
    stopPlayer: jest.fn(),
    startRecorder: jest.fn(),
    stopRecorder: jest.fn()
  }
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn()
}));
jest.mock("@dr.pogodin/react-native-fs", () => ({ mkdir: jest.fn() }));
jest.mock("expo-file-system", () => ({}));
jest.mock("react-native-quick-crypto", () => ({}));

const RECORDING_PATH = { directory: "transfers", name: "a.ogg" } as const;

const audioFocus = {
  isHeld: false,
  requestFocus: () => (audioFocus.isHeld = true),
  abandonFocus: () => (audioFocus.isHeld = false),
  onInterruption: jest.fn().mockReturnValue({ remove() {} })
};
jest
  .spyOn(TurboModuleRegistry, "get")
  .mockImplementation(name =>
    name === "NativeAudioFocusAndroid" ? { ...audioFocus } : null
  );

const { Sound } = jest.requireMock("react-native-nitro-sound");
const { audioPlayer, audioRecorder }: AudioPlatform =
  jest.requireActual(".").nativeAudio;

async function startPlayback() {
  const listener = {
    onProgress: jest.fn(),
    onInterruption: jest.fn(),
    onEnd: jest.fn()
  };
  await audioPlayer.startPlayback("file:///a.ogg", listener);
  return listener;
}

beforeEach(() => {
  audioFocus.isHeld = false;
  jest.clearAllMocks();
});

test("playback holds the audio focus", async () => {
  await startPlayback();

  expect(audioFocus.isHeld).toBe(true);
});

test.each(["pausePlayback", "stopPlayback"] as const)(
  "%s abandons the audio focus",
  async methodName => {
    await startPlayback();

    await audioPlayer[methodName]();

    expect(audioFocus.isHeld).toBe(false);
  }
);

test("an interruption reaches the playback listener", async () => {
  const { onInterruption } = await startPlayback();

  audioFocus.onInterruption.mock.lastCall[0]();

  expect(onInterruption).toHaveBeenCalled();
});

test("a recording holds the audio focus", async () => {
  await audioRecorder.startRecording(RECORDING_PATH, jest.fn());

  expect(audioFocus.isHeld).toBe(true);
});

test("a recording that fails to start abandons the audio focus", async () => {
  Sound.startRecorder.mockRejectedValueOnce(new Error("start failed"));

  await expect(
    audioRecorder.startRecording(RECORDING_PATH, jest.fn())
  ).rejects.toThrow("start failed");

  expect(audioFocus.isHeld).toBe(false);
});

test("a recorder that fails to stop is stopped again", async () => {
  Sound.stopRecorder.mockRejectedValueOnce(new Error("stop failed"));

  await expect(audioRecorder.stopRecording()).rejects.toThrow("stop failed");

  expect(Sound.stopRecorder).toHaveBeenCalledTimes(2);
});
