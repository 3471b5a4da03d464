import { readdirSync } from "node:fs";
import path from "node:path";
import { getCacheEntry, verifyChecksum } from "../download-cache";
import { runTool } from "../run-tool";

export const MODEL_NAME = "vosk-model-small-en-us-0.15";

const ARCHIVE_URL = `https://alphacephei.com/vosk/models/${MODEL_NAME}.zip`;
const ARCHIVE_SHA256 =
  "30f26242c4eb449f948e42cb302dd7a686cb29a3423a8367f99ff41780942498";

/** Identifies the model in an archive that was packed differently. */
const SHA256_BY_FILE = {
  "am/final.mdl":
    "75370a0137f9daf8f469dedd7daa4513ae7a621f03240c6e512e2b50b656a7b6",
  "graph/Gr.fst":
    "023c8b7e30704a9e37765c635c252e608a02f361235bf94abdcf2a5225d85b20",
  "graph/HCLr.fst":
    "5caafba3081e1646545ac6bff0dd7a318e53dcbdc86f237909ce1d2ac1293d34",
  "ivector/final.ie":
    "3f37faf90c375b9e4740b569398b5829ed9cc07d19be6d441f72c3b71d7efcc6"
};

/** Returns the archive's one top-level directory. */
function extractArchive(archivePath: string, outputDirectory: string): string {
  if (archivePath.endsWith(".zip"))
    runTool("unzip", ["-q", archivePath], outputDirectory);
  else runTool("tar", ["-xf", archivePath], outputDirectory);
  const entry = readdirSync(outputDirectory, { withFileTypes: true }).find(
    candidate => candidate.isDirectory()
  );
  if (!entry) throw new Error(`${archivePath} contains no directory`);
  return path.join(outputDirectory, entry.name);
}

function downloadModel(workingDirectory: string): string {
  const archivePath = path.join(workingDirectory, "model.zip");
  try {
    runTool("curl", [
      "--fail",
      "--silent",
      "--show-error",
      "--location",
      "--output",
      archivePath,
      ARCHIVE_URL
    ]);
  } catch (cause) {
    throw new Error(
      `Cannot download ${ARCHIVE_URL}. Set VOSK_MODEL_ARCHIVE to the path of a copy.`,
      { cause }
    );
  }
  verifyChecksum(archivePath, ARCHIVE_SHA256);
  return extractArchive(archivePath, workingDirectory);
}

function extractLocalModel(
  archivePath: string,
  workingDirectory: string
): string {
  const modelDirectory = extractArchive(
    path.resolve(archivePath),
    workingDirectory
  );
  for (const [filePath, sha256] of Object.entries(SHA256_BY_FILE))
    verifyChecksum(path.join(modelDirectory, filePath), sha256);
  return modelDirectory;
}

/** Returns the directory of the verified English model. */
export function fetchSpeechModel(): string {
  const archivePath = process.env.VOSK_MODEL_ARCHIVE;
  return getCacheEntry(MODEL_NAME, workingDirectory =>
    archivePath
      ? extractLocalModel(archivePath, workingDirectory)
      : downloadModel(workingDirectory)
  );
}
