import { randomBytes } from "node:crypto";
import { zipSync } from "fflate";
import type { TestDevice } from "../support";
import { createPickedFile } from "../support/attachments";
import { startVoiceScenario, waitForTranscript } from "../support/voice";

/** Spans several chunks of the archive. */
const ACOUSTIC_MODEL = randomBytes(150_000);
const ARCHIVE = Buffer.from(
  zipSync({
    "model/am/final.mdl": ACOUSTIC_MODEL,
    "model/conf/mfcc.conf": Buffer.from("--low-freq=20")
  })
);

function importModel(device: TestDevice, fileName: string, archive = ARCHIVE) {
  return device.session.transcription.importModel(
    createPickedFile(device.platform, fileName, archive)
  );
}

async function startWithGermanModel() {
  const scenario = await startVoiceScenario();
  await importModel(scenario.device, "vosk-de.zip");
  const getModel = () =>
    scenario.device.session.preferences.getValue().speechModel;
  return { ...scenario, getModel };
}

test("an imported acoustic model is unpacked unchanged", async () => {
  const { speechModelStore, getModel } = await startWithGermanModel();

  expect(
    speechModelStore.files
      .get(`${getModel()?.id}/am/final.mdl`)
      ?.equals(ACOUSTIC_MODEL)
  ).toBe(true);
});

test("an imported model accepts audio below its sample rate", async () => {
  const { speechModelStore, getModel } = await startWithGermanModel();

  expect(
    String(speechModelStore.files.get(`${getModel()?.id}/conf/mfcc.conf`))
  ).toBe("--low-freq=20\n--allow-upsample=true\n");
});

test("an imported model transcribes new messages after a restart", async () => {
  const { device, transcriber, getModel, receiveVoiceMessage } =
    await startWithGermanModel();
  await device.restartApp();
  const loadModel = jest.spyOn(transcriber, "loadModel");

  await waitForTranscript(
    device,
    (await receiveVoiceMessage()).eventId,
    "done"
  );

  expect(loadModel.mock.calls).toEqual([[getModel()?.id]]);
});

test("an earlier message is transcribed again with the imported model", async () => {
  const { device, receiveVoiceMessage } = await startVoiceScenario();
  const { eventId } = await receiveVoiceMessage();
  await waitForTranscript(device, eventId, "done");
  await importModel(device, "vosk-de.zip");

  await device.session.transcription.requestTranscript(eventId);

  expect((await waitForTranscript(device, eventId, "done")).modelId).toBe(
    device.session.preferences.getValue().speechModel?.id
  );
});

test("a model that the engine cannot load leaves the current one selected", async () => {
  const { device, transcriber, getModel } = await startWithGermanModel();
  jest
    .spyOn(transcriber, "loadModel")
    .mockRejectedValue(new Error("Failed to create a model"));

  await expect(importModel(device, "vosk-fr.zip")).rejects.toMatchObject({
    reason: "damaged"
  });

  expect(getModel()?.name).toBe("vosk-de");
});

test("a truncated archive leaves no file behind", async () => {
  const { device, speechModelStore, mediaStore } = await startVoiceScenario();

  await expect(
    importModel(device, "vosk-de.zip", ARCHIVE.subarray(0, 100_000))
  ).rejects.toMatchObject({ reason: "damaged" });

  expect([
    ...speechModelStore.files.keys(),
    ...mediaStore.files.keys()
  ]).toEqual([]);
});

test.each<[string, (device: TestDevice) => Promise<void>]>([
  ["removing it", device => device.session.transcription.removeModel()],
  ["signing out", device => device.manager.signOut()]
])(
  "an imported model's files are deleted by %s",
  async (_description, deleteModel) => {
    const { device, speechModelStore } = await startWithGermanModel();

    await deleteModel(device);

    expect(speechModelStore.files.size).toBe(0);
  }
);
