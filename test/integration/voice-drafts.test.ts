import { parseOggOpus } from "@sheaf/core/audio";
import { SPEECH_OGG } from "../fakes/fake-audio";
import { waitUntil, type TestDevice } from "../support";
import { loadContent, waitForAttachment } from "../support/attachments";
import { startVoiceScenario } from "../support/voice";

/** Recorders share one task queue, so this also waits for all earlier calls. */
function restoreInNewRecorder(device: TestDevice, roomId: string) {
  return device.session.voice.createRecorder().restoreDraft(roomId);
}

async function recordDraft(durationMs = 3000.5) {
  const scenario = await startVoiceScenario();
  const { device, chat, audioRecorder } = scenario;
  const recorder = device.session.voice.createRecorder();
  await waitUntil(() => device.getThread(chat.roomId));
  await recorder.startRecording(chat.roomId, async () => true);
  audioRecorder.reportProgress(durationMs);
  recorder.stopCapture();
  const isSaved = await restoreInNewRecorder(device, chat.roomId);
  return { ...scenario, recorder, isSaved, roomId: chat.roomId };
}

test("a stopped recording can be sent after a restart", async () => {
  const { device, roomId } = await recordDraft();
  await device.restartApp();
  const recorder = device.session.voice.createRecorder();

  await recorder.restoreDraft(roomId);
  await recorder.sendRecording({ roomId });

  const { details } = await waitForAttachment(device, roomId);
  expect(parseOggOpus(await loadContent(device, details.source))).toEqual(
    parseOggOpus(SPEECH_OGG)
  );
});

test("a draft does not appear in another person's thread", async () => {
  const { device, bridges } = await recordDraft();
  const { roomId } = await bridges.signal.createDirectChat({ name: "Jonas" });
  await waitUntil(() => device.getThread(roomId));

  expect(await restoreInNewRecorder(device, roomId)).toBe(false);
});

test("sending deletes the draft", async () => {
  const { device, recorder, roomId } = await recordDraft();

  await recorder.sendRecording({ roomId });

  expect(await restoreInNewRecorder(device, roomId)).toBe(false);
});

test("discarding deletes the draft", async () => {
  const { device, recorder, roomId } = await recordDraft();

  recorder.discardRecording();

  expect(await restoreInNewRecorder(device, roomId)).toBe(false);
});

test("a recording that is too short to send leaves no draft", async () => {
  const { isSaved } = await recordDraft(400);

  expect(isSaved).toBe(false);
});
