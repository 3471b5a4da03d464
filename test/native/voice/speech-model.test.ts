import { appendFileSync, mkdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { readRecording } from "../../../dev/demo/voice/read-recording";
import { demoRecordings } from "../../../dev/demo/voice/recordings";
import { runTool } from "../../../scripts/run-tool";
import { fetchSpeechModel } from "../../../scripts/speech/fetch-model";
import { createTemporaryDirectory } from "../../crypto/temporary-directory";
import { SPEECH_OGG } from "../../fakes/fake-audio";
import { createPickedFile } from "../../support/attachments";
import { startVoiceScenario, waitForTranscript } from "../../support/voice";
import { convertAudio, runFfmpeg } from "./ffmpeg";
import { createVoskTranscriber } from "./vosk-transcriber";

const bundledModelDirectory = fetchSpeechModel();
const importDirectory = createTemporaryDirectory();

/** The Levenshtein distance between two word sequences. */
function countWordErrors(
  expectedWords: string[],
  actualWords: string[]
): number {
  let distances = Array.from(
    { length: actualWords.length + 1 },
    (_, index) => index
  );
  for (const [expectedIndex, expectedWord] of expectedWords.entries()) {
    const row = [expectedIndex + 1];
    for (const [index, actualWord] of actualWords.entries()) {
      const [diagonal = 0, above = 0] = distances.slice(index);
      row.push(
        Math.min(
          diagonal + Number(actualWord !== expectedWord),
          above + 1,
          (row[index] ?? 0) + 1
        )
      );
    }
    distances = row;
  }
  return distances.at(-1) ?? 0;
}

async function startScenario(opusContainer: "ogg" | "caf" = "ogg") {
  const {
    device,
    mediaStore,
    transcriber,
    speechModelStore,
    receiveVoiceMessage
  } = await startVoiceScenario(opusContainer);
  Object.assign(
    transcriber,
    createVoskTranscriber(
      uri => mediaStore.getContent(uri),
      modelId =>
        modelId ? path.join(importDirectory, modelId) : bundledModelDirectory
    )
  );
  speechModelStore.appendBytes = async (modelId, relativePath, bytes) => {
    const filePath = path.join(importDirectory, modelId, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    appendFileSync(filePath, bytes);
  };

  async function transcribeMessage(content: Buffer) {
    const { eventId } = await receiveVoiceMessage({ content });
    return (await waitForTranscript(device, eventId, "done", 120_000)).text;
  }
  return { device, transcribeMessage };
}

test.each(["ogg", "caf"] as const)(
  "human speech in Ogg Opus, decoded from %s, has a word error rate of at most 0.15",
  async opusContainer => {
    const { transcribeMessage } = await startScenario(opusContainer);
    const expectedWords = demoRecordings.flatMap(({ text }) => text.split(" "));

    const actualWords: string[] = [];
    for (const { fileName } of demoRecordings)
      actualWords.push(
        ...(await transcribeMessage(readRecording(fileName))).split(" ")
      );

    const errorCount = countWordErrors(expectedWords, actualWords);
    process.stdout.write(
      `${opusContainer}: ${errorCount} errors in ${expectedWords.length} words\n`
    );
    expect(errorCount / expectedWords.length).toBeLessThanOrEqual(0.15);
  }
);

test("speech before a long pause is kept", async () => {
  const { transcribeMessage } = await startScenario();
  const file = convertAudio(
    SPEECH_OGG,
    "-af apad=pad_dur=6 -c:a libopus -f ogg"
  );

  expect(await transcribeMessage(file)).toMatch(/young man$/);
});

test("silence has an empty transcript", async () => {
  const { transcribeMessage } = await startScenario();
  const file = runFfmpeg(
    "-f lavfi -i anullsrc=cl=mono -t 2 -c:a libopus -f ogg"
  );

  expect(await transcribeMessage(file)).toBe("");
});

test("a model that was imported from a ZIP archive recognizes speech", async () => {
  const { device, transcribeMessage } = await startScenario();
  const archivePath = path.join(importDirectory, "model.zip");
  runTool("python3", [
    "-m",
    "zipfile",
    "--create",
    archivePath,
    bundledModelDirectory
  ]);

  await device.session.transcription.importModel(
    createPickedFile(device.platform, "model.zip", readFileSync(archivePath))
  );

  expect(await transcribeMessage(SPEECH_OGG)).toMatch(/young man$/);
});
