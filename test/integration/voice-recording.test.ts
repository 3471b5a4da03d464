import { MAX_RECORDING_MS, parseOggOpus } from "@sheaf/core/audio";
import { SPEECH_DURATION_MS, SPEECH_OGG } from "../fakes/fake-audio";
import { waitUntil } from "../support";
import { loadContent, waitForAttachment } from "../support/attachments";
import { startVoiceScenario } from "../support/voice";

const grantPermission = async () => true;

async function startRecording(opusContainer?: "ogg" | "caf") {
  const scenario = await startVoiceScenario(opusContainer);
  const recorder = scenario.device.session.voice.createRecorder();
  await recorder.startRecording(scenario.chat.roomId, grantPermission);
  return { ...scenario, recorder, roomId: scenario.chat.roomId };
}

test.each(["ogg", "caf"] as const)(
  "a recording in %s is sent as Ogg Opus without re-encoding",
  async opusContainer => {
    const { device, audioRecorder, recorder, roomId } =
      await startRecording(opusContainer);
    audioRecorder.reportProgress(3000);

    await recorder.sendRecording({ roomId });

    const { kind, details } = await waitForAttachment(device, roomId);
    expect([kind, details.mimeType]).toEqual(["voice", "audio/ogg"]);
    expect(parseOggOpus(await loadContent(device, details.source))).toEqual(
      parseOggOpus(SPEECH_OGG)
    );
  }
);

test("the event has the file's duration and the measured levels", async () => {
  const { chat, audioRecorder, recorder, roomId } = await startRecording();
  audioRecorder.reportProgress(1500, -160);
  audioRecorder.reportProgress(3000, -12.5);

  await recorder.sendRecording({ roomId });

  const { content } = await chat.waitForUserText("Voice message.ogg");
  expect(content["org.matrix.msc1767.audio"]).toEqual({
    duration: SPEECH_DURATION_MS,
    waveform: [...Array<number>(32).fill(0), ...Array<number>(32).fill(1024)]
  });
});

test("a recording made offline is sent after a restart", async () => {
  const { device, audioRecorder, recorder, roomId } = await startRecording();
  audioRecorder.reportProgress(3000);
  device.setConnected(false);
  await recorder.sendRecording({ roomId });

  await device.restartApp();
  device.setConnected(true);

  expect((await waitForAttachment(device, roomId)).kind).toBe("voice");
});

test("a recording under half a second is not sent", async () => {
  const { device, audioRecorder, recorder, roomId } = await startRecording();
  audioRecorder.reportProgress(400);

  expect(await recorder.sendRecording({ roomId })).toBe("tooShort");
  expect(await device.getMessages(roomId)).toEqual([]);
});

test("sending twice queues one message", async () => {
  const { device, audioRecorder, recorder, roomId } = await startRecording();
  audioRecorder.reportProgress(3000);

  await Promise.all([
    recorder.sendRecording({ roomId }),
    recorder.sendRecording({ roomId })
  ]);

  expect(await device.getMessages(roomId)).toHaveLength(1);
});

test("a recording that could not be queued can be sent again", async () => {
  const { mediaStore, audioRecorder, recorder, roomId } =
    await startRecording();
  audioRecorder.reportProgress(3000);
  jest.spyOn(mediaStore, "copyFile").mockRejectedValueOnce(new Error("ENOSPC"));
  await expect(recorder.sendRecording({ roomId })).rejects.toThrow("ENOSPC");

  expect(await recorder.sendRecording({ roomId })).toBe("queued");
});

test("discarding turns the microphone off and deletes the file", async () => {
  const { mediaStore, audioRecorder, recorder } = await startRecording();

  recorder.discardRecording();

  await waitUntil(() => expect(mediaStore.files.size).toBe(0));
  expect(audioRecorder.isCapturing).toBe(false);
});

type Scenario = Awaited<ReturnType<typeof startRecording>>;

test.each<[string, (scenario: Scenario) => unknown]>([
  [
    "it reaches the maximum duration",
    ({ audioRecorder }) => audioRecorder.reportProgress(MAX_RECORDING_MS)
  ],
  [
    "the app enters the background",
    ({ isForeground }) => isForeground.setValue(false)
  ],
  [
    "another recorder starts",
    ({ device, roomId }) =>
      device.session.voice
        .createRecorder()
        .startRecording(roomId, grantPermission)
  ],
  [
    "a message is played",
    async ({ device, receiveVoiceMessage }) =>
      device.session.voice.playMessage(await receiveVoiceMessage())
  ]
])(
  "a recording is stopped and kept when %s",
  async (_description, interrupt) => {
    const scenario = await startRecording();

    await interrupt(scenario);

    await waitUntil(() =>
      expect(scenario.recorder.recording.getValue()?.isCapturing).toBe(false)
    );
  }
);

test("leaving the app while the recorder starts turns the microphone off", async () => {
  const { device, chat, audioRecorder, isForeground } =
    await startVoiceScenario();

  const started = device.session.voice
    .createRecorder()
    .startRecording(chat.roomId, grantPermission);
  isForeground.setValue(false);
  await started;

  await waitUntil(() => expect(audioRecorder.isCapturing).toBe(false));
});

test("signing out turns the microphone off", async () => {
  const { device, audioRecorder } = await startRecording();

  await device.manager.signOut();

  expect(audioRecorder.isCapturing).toBe(false);
});
