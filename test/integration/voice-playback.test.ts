import {
  AudioFormatError,
  MAX_VOICE_BYTES,
  parseCafOpus,
  parseOggOpus
} from "@sheaf/core/audio";
import type { VoiceFile } from "../bridges/voice-messages";
import { SPEECH_OGG } from "../fakes/fake-audio";
import { waitUntil } from "../support";
import { startVoiceScenario } from "../support/voice";

const AAC_FILE = {
  content: Buffer.from([0xff, 0xf1, 0x50, 0x40]),
  mimeType: "audio/aac"
};

async function playMessage(opusContainer?: "ogg" | "caf", file?: VoiceFile) {
  const scenario = await startVoiceScenario(opusContainer);
  const { voice } = scenario.device.session;
  const message = await scenario.receiveVoiceMessage(file);
  const waitUntilLoaded = () =>
    waitUntil(() =>
      expect(voice.playback.getValue()?.status).not.toBe("loading")
    );
  voice.playMessage(message);
  await waitUntilLoaded();
  return { ...scenario, voice, message, waitUntilLoaded };
}

test("Android plays the downloaded Ogg file", async () => {
  const { audioPlayer } = await playMessage("ogg");

  expect(audioPlayer.file?.content).toEqual(SPEECH_OGG);
});

describe("on iOS", () => {
  test("Ogg Opus is played as CAF", async () => {
    const { audioPlayer } = await playMessage("caf");

    expect(
      parseCafOpus(Uint8Array.from(audioPlayer.file?.content ?? []))
    ).toEqual(parseOggOpus(SPEECH_OGG));
  });

  test("raw AAC gets the extension that identifies it", async () => {
    const { audioPlayer } = await playMessage("caf", AAC_FILE);

    expect(audioPlayer.file?.uri).toMatch(/\.aac$/);
  });

  test("the CAF copy is deleted when playback ends", async () => {
    const { audioPlayer, mediaStore } = await playMessage("caf");

    audioPlayer.listener?.onEnd();

    await waitUntil(async () =>
      expect(await mediaStore.listFiles("transfers")).toEqual([])
    );
  });

  test("a truncated file is reported as undecodable", async () => {
    const { voice } = await playMessage("caf", {
      content: SPEECH_OGG.subarray(0, 500)
    });

    expect(voice.playback.getValue()?.error).toBeInstanceOf(AudioFormatError);
  });
});

test("a file over the size limit is reported as too large", async () => {
  const { voice } = await playMessage("ogg", {
    content: Buffer.alloc(MAX_VOICE_BYTES + 1)
  });

  expect(voice.playback.getValue()?.error).toMatchObject({
    reason: "tooLarge"
  });
});

test("a second message replaces the first and keeps its speed", async () => {
  const { voice, audioPlayer, receiveVoiceMessage, waitUntilLoaded } =
    await playMessage();
  voice.selectNextSpeed();

  voice.playMessage(await receiveVoiceMessage(AAC_FILE));
  await waitUntilLoaded();

  expect(audioPlayer).toMatchObject({
    file: { content: AAC_FILE.content },
    speed: 1.5
  });
});

test("an interruption pauses the message at its position", async () => {
  const { voice, audioPlayer } = await playMessage();
  audioPlayer.listener?.onProgress(1200, 2990);

  audioPlayer.listener?.onInterruption();

  await waitUntil(() => expect(audioPlayer.isPlaying).toBe(false));
  expect(voice.playback.getValue()).toMatchObject({
    status: "paused",
    positionMs: 1200
  });
});

test("changing the speed while paused takes effect on resuming", async () => {
  const { voice, message, audioPlayer, waitUntilLoaded } = await playMessage();
  voice.pausePlayback();
  voice.selectNextSpeed();
  await waitUntil(() => expect(audioPlayer.isPlaying).toBe(false));

  voice.playMessage(message);
  await waitUntilLoaded();

  expect(audioPlayer).toMatchObject({ isPlaying: true, speed: 1.5 });
});

test("playback starts at a position that was chosen beforehand", async () => {
  const { voice, message, audioPlayer, waitUntilLoaded } = await playMessage();
  voice.stopPlayback();

  voice.seekMessage(message, 1200);
  voice.playMessage(message);
  await waitUntilLoaded();

  expect(audioPlayer.positionMs).toBe(1200);
});

test("a message that is abandoned while it loads never plays", async () => {
  const {
    device,
    voice,
    message,
    audioPlayer,
    receiveVoiceMessage,
    waitUntilLoaded
  } = await playMessage();
  const abandonedMessage = await receiveVoiceMessage(AAC_FILE);
  const startPlayback = jest.spyOn(audioPlayer, "startPlayback");

  voice.playMessage(abandonedMessage);
  voice.pausePlayback();
  await device.session.media.loadFile(abandonedMessage.details.source);
  voice.playMessage(message);
  await waitUntilLoaded();

  expect(startPlayback).toHaveBeenCalledTimes(1);
});

test("pausing and playing again while the file opens leaves it playing", async () => {
  const { voice, message, audioPlayer, waitUntilLoaded } = await playMessage();
  voice.stopPlayback();
  jest.spyOn(audioPlayer, "setSpeed").mockImplementationOnce(async () => {
    voice.pausePlayback();
    voice.playMessage(message);
  });

  voice.playMessage(message);
  await waitUntilLoaded();

  expect(audioPlayer.isPlaying).toBe(true);
});

test("a message plays again after the system has released its player", async () => {
  const { voice, message, audioPlayer, waitUntilLoaded } = await playMessage();
  jest
    .spyOn(audioPlayer, "resumePlayback")
    .mockRejectedValue(new Error("No player instance"));
  voice.pausePlayback();
  voice.playMessage(message);
  await waitUntilLoaded();

  voice.playMessage(message);
  await waitUntilLoaded();

  expect(audioPlayer.isPlaying).toBe(true);
});
