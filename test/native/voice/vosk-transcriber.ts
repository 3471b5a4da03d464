import path from "node:path";
import { joinVoskResults, type Transcriber } from "@sheaf/core/transcription";
import koffi from "koffi";
import { getCacheEntry, verifyChecksum } from "../../../scripts/download-cache";
import { runTool } from "../../../scripts/run-tool";
import { convertAudio } from "./ffmpeg";

const VOSK_VERSION = "0.3.45";
const LIBRARY_SHA256 =
  "85c4654de3acdeb99abab86eeb2a6e603927d37089597c0fcc33d8638dc2ccaf";
/** What the phones' decoders produce from Opus. */
const SAMPLE_RATE = 48_000;
const CHUNK_BYTES = 1920;

/** Returns the path of the engine in its makers' Python wheel. */
function fetchVoskLibrary(): string {
  if (process.platform !== "linux" || process.arch !== "x64")
    throw new Error("The pinned libvosk.so needs Linux on x86-64");
  return getCacheEntry(`libvosk-${VOSK_VERSION}.so`, workingDirectory => {
    runTool("python3", [
      "-m",
      "pip",
      "install",
      "--no-deps",
      "--only-binary=:all:",
      `--target=${workingDirectory}`,
      `vosk==${VOSK_VERSION}`
    ]);
    const libraryPath = path.join(workingDirectory, "vosk/libvosk.so");
    verifyChecksum(libraryPath, LIBRARY_SHA256);
    return libraryPath;
  });
}

function loadVosk() {
  const library = koffi.load(fetchVoskLibrary());
  library.func("void vosk_set_log_level(int)")(-1);
  return {
    createModel: library.func("void *vosk_model_new(const char *)"),
    freeModel: library.func("void vosk_model_free(void *)"),
    createRecognizer: library.func("void *vosk_recognizer_new(void *, float)"),
    freeRecognizer: library.func("void vosk_recognizer_free(void *)"),
    acceptWaveform: library.func(
      "int vosk_recognizer_accept_waveform(void *, const void *, int)"
    ),
    getResult: library.func("const char *vosk_recognizer_result(void *)"),
    getFinalResult: library.func(
      "const char *vosk_recognizer_final_result(void *)"
    )
  };
}

/** Makes the calls of the phones' native modules, with ffmpeg as the decoder. */
export function createVoskTranscriber(
  readFile: (uri: string) => Uint8Array,
  getModelDirectory: (modelId: string | null) => string
): Transcriber {
  const vosk = loadVosk();
  let model: unknown = null;
  return {
    async loadModel(modelId) {
      model = vosk.createModel(getModelDirectory(modelId));
      if (!model) throw new Error(`Cannot load modelId ${modelId}`);
    },

    async transcribeFile(uri) {
      const samples = convertAudio(
        readFile(uri),
        `-ac 1 -ar ${SAMPLE_RATE} -f s16le`
      );
      const recognizer: unknown = vosk.createRecognizer(model, SAMPLE_RATE);
      const results: string[] = [];
      for (let offset = 0; offset < samples.length; offset += CHUNK_BYTES) {
        const chunk = samples.subarray(offset, offset + CHUNK_BYTES);
        if (vosk.acceptWaveform(recognizer, chunk, chunk.length))
          results.push(String(vosk.getResult(recognizer)));
      }
      results.push(String(vosk.getFinalResult(recognizer)));
      vosk.freeRecognizer(recognizer);
      return joinVoskResults(results);
    },

    async unloadModel() {
      vosk.freeModel(model);
    }
  };
}
