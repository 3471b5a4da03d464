import {
  createVoiceContent,
  sendVoiceMessage
} from "../bridges/voice-messages";
import { SPEECH_OGG } from "../fakes/fake-audio";
import { FAKE_TRANSCRIPT } from "../fakes/fake-transcriber";
import { errorResponses } from "../homeserver";
import {
  MIRA,
  startTestDeployment,
  waitUntil,
  type TestDevice
} from "../support";
import { DOWNLOAD_ROUTE } from "../support/attachments";
import { signInHeadlessPhone } from "../support/headless-phone";
import { startVoiceScenario, waitForTranscript } from "../support/voice";

const OLD_MESSAGE = { timestamp: Date.now() - 30 * 24 * 60 * 60 * 1000 };

function transcribeBacklog({ session }: TestDevice) {
  return session.transcription.transcribeBacklog(new AbortController().signal);
}

/** Receives a message whose recognition runs until `finishRecognition` is called. */
async function startRecognition() {
  const scenario = await startVoiceScenario();
  const recognition = new Promise<(text: string) => void>(resolveStart => {
    jest
      .spyOn(scenario.transcriber, "transcribeFile")
      .mockImplementationOnce(() => new Promise(resolveStart));
  });
  const { eventId } = await scenario.receiveVoiceMessage();
  return { ...scenario, eventId, finishRecognition: await recognition };
}

test("an iPhone transcribes Ogg Opus from a CAF copy", async () => {
  const { device, transcriber, receiveVoiceMessage } =
    await startVoiceScenario("caf");
  const transcribeFile = jest.spyOn(transcriber, "transcribeFile");

  await waitForTranscript(
    device,
    (await receiveVoiceMessage()).eventId,
    "done"
  );

  expect(transcribeFile.mock.calls).toEqual([
    [expect.stringMatching(/\.caf$/)]
  ]);
});

test("search finds a voice message by its transcript", async () => {
  const { device, receiveVoiceMessage } = await startVoiceScenario();
  const { eventId } = await receiveVoiceMessage();

  await waitUntil(async () =>
    expect(
      await device.session.search.searchMessages({
        text: "station",
        network: null,
        threadId: null
      })
    ).toMatchObject({ results: [{ message: { eventId } }] })
  );
});

test("the model is unloaded once the queue is empty", async () => {
  const { device, transcriber, receiveVoiceMessage } =
    await startVoiceScenario();

  await waitForTranscript(
    device,
    (await receiveVoiceMessage()).eventId,
    "done"
  );

  await waitUntil(() => expect(transcriber.loadedModelId).toBeUndefined());
});

test("a queued message is transcribed offline after a restart", async () => {
  const { device, isForeground, receiveVoiceMessage } =
    await startVoiceScenario();
  isForeground.setValue(false);
  const { eventId } = await receiveVoiceMessage();
  await waitForTranscript(device, eventId, "pending");

  device.setConnected(false);
  await device.restartApp();
  isForeground.setValue(true);

  expect((await waitForTranscript(device, eventId, "done")).text).toBe(
    FAKE_TRANSCRIPT
  );
});

test("a failed recognition does not block the next message", async () => {
  const { device, transcriber, receiveVoiceMessage } =
    await startVoiceScenario();
  jest
    .spyOn(transcriber, "transcribeFile")
    .mockRejectedValueOnce(new Error("Unknown codec"));
  await waitForTranscript(
    device,
    (await receiveVoiceMessage()).eventId,
    "failed"
  );

  const { eventId } = await receiveVoiceMessage();

  expect((await waitForTranscript(device, eventId, "done")).text).toBe(
    FAKE_TRANSCRIPT
  );
});

test("a message fails once the process has died three times while transcribing it", async () => {
  const { device, transcriber, receiveVoiceMessage } =
    await startVoiceScenario();
  const transcribeFile = jest
    .spyOn(transcriber, "transcribeFile")
    .mockReturnValue(new Promise(() => {}));
  const { eventId } = await receiveVoiceMessage();

  for (const attemptCount of [1, 2, 3]) {
    await waitUntil(() =>
      expect(transcribeFile).toHaveBeenCalledTimes(attemptCount)
    );
    await device.restartApp();
  }

  await waitForTranscript(device, eventId, "failed");
  expect(transcribeFile).toHaveBeenCalledTimes(3);
});

test("a message fails after three failed downloads", async () => {
  const { homeserver, device, receiveVoiceMessage } =
    await startVoiceScenario();
  homeserver.faults.respond(
    { ...DOWNLOAD_ROUTE, times: Infinity },
    errorResponses.badGateway
  );
  const { eventId } = await receiveVoiceMessage();

  await device.waitThroughBackoff(async () =>
    expect(
      await device.session.transcription.getTranscript(eventId)
    ).toMatchObject({ status: "failed" })
  );

  expect(homeserver.findRequests(DOWNLOAD_ROUTE)).toHaveLength(3);
});

test("a request downloads audio that has left the cache", async () => {
  const { homeserver, device, receiveVoiceMessage } =
    await startVoiceScenario();
  const { eventId } = await receiveVoiceMessage();
  await waitForTranscript(device, eventId, "done");
  await device.session.media.clearCache();

  await device.session.transcription.requestTranscript(eventId);

  await waitForTranscript(device, eventId, "done");
  expect(homeserver.findRequests(DOWNLOAD_ROUTE)).toHaveLength(2);
});

test.each([
  ["done", "an unmetered", true],
  ["deferred", "a metered", false]
])(
  "an old message is %s after idle time on %s network",
  async (status, _description, isUnmetered) => {
    const { device, receiveVoiceMessage } = await startVoiceScenario();
    const { eventId } = await receiveVoiceMessage(
      { content: SPEECH_OGG },
      OLD_MESSAGE
    );
    device.platform.isUnmetered.setValue(isUnmetered);

    await transcribeBacklog(device);

    expect(
      await device.session.transcription.getTranscript(eventId)
    ).toMatchObject({ status });
  }
);

test("an idle task that starts the process transcribes the backlog", async () => {
  const deployment = await startTestDeployment();
  const { contact } = await deployment.bridges.whatsapp.createDirectChat(MIRA);
  const eventId = await sendVoiceMessage(contact, deployment.user, {
    content: SPEECH_OGG
  });
  const phone = await signInHeadlessPhone(deployment);
  await waitForTranscript(phone, eventId, "pending");
  await phone.restartApp();

  await phone.platform.runIdleTasks();

  expect(
    await phone.session.transcription.getTranscript(eventId)
  ).toMatchObject({ text: FAKE_TRANSCRIPT });
});

test("audio that the homeserver has deleted does not stop the backlog", async () => {
  const { homeserver, device, receiveVoiceMessage } =
    await startVoiceScenario();
  const file = { content: SPEECH_OGG };
  const { eventId } = await receiveVoiceMessage(file, OLD_MESSAGE);
  await receiveVoiceMessage(file, { timestamp: OLD_MESSAGE.timestamp + 1000 });
  homeserver.faults.respond(DOWNLOAD_ROUTE, {
    status: 404,
    body: { errcode: "M_NOT_FOUND" }
  });
  device.platform.isUnmetered.setValue(true);

  await transcribeBacklog(device);

  expect(
    await device.session.transcription.getTranscript(eventId)
  ).toMatchObject({ status: "done" });
});

test("a transcript is deleted with its message", async () => {
  const { device, chat, receiveVoiceMessage } = await startVoiceScenario();
  const { eventId } = await receiveVoiceMessage();
  await waitForTranscript(device, eventId, "done");

  await chat.contact.redact(eventId);

  await waitUntil(async () =>
    expect(await device.session.transcription.getTranscript(eventId)).toBeNull()
  );
});

test("a message that is deleted during recognition leaves no transcript", async () => {
  const { device, chat, transcriber, eventId, finishRecognition } =
    await startRecognition();
  await chat.contact.redact(eventId);
  await device.syncNow();

  finishRecognition("the gate code");

  await waitUntil(() => expect(transcriber.loadedModelId).toBeUndefined());
  expect(await device.session.transcription.getTranscript(eventId)).toBeNull();
});

test("audio that an edit replaces during recognition gets its own transcript", async () => {
  const { device, chat, user, eventId, finishRecognition } =
    await startRecognition();
  const content = {
    ...createVoiceContent({ content: SPEECH_OGG }),
    url: await user.uploadMedia(SPEECH_OGG, "audio/ogg")
  };
  await chat.contact.sendEvent("m.room.message", {
    ...content,
    "m.new_content": content,
    "m.relates_to": { rel_type: "m.replace", event_id: eventId }
  });
  await device.syncNow();

  finishRecognition("the replaced audio");

  expect((await waitForTranscript(device, eventId, "done")).text).toBe(
    FAKE_TRANSCRIPT
  );
});
