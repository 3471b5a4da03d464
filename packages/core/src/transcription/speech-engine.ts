import { createTaskQueue } from "../runtime";
import type { Transcriber } from "./types";

/** Serializes the calls to a `Transcriber`, and loads each model on demand. */
export interface SpeechEngine {
  transcribeFile(uri: string, modelId: string | null): Promise<string>;
  /** Rejects if the model cannot be loaded. */
  verifyModel(modelId: string): Promise<void>;
  /** Frees the model's memory, which is about 240 MB. */
  releaseModel(): Promise<void>;
}

export function createSpeechEngine(transcriber: Transcriber): SpeechEngine {
  const enqueueTask = createTaskQueue();
  let loadedModel: { id: string | null } | undefined;

  async function unloadModel() {
    if (!loadedModel) return;
    loadedModel = undefined;
    await transcriber.unloadModel();
  }

  async function loadModel(id: string | null) {
    if (loadedModel?.id === id) return;
    await unloadModel();
    await transcriber.loadModel(id);
    loadedModel = { id };
  }

  return {
    releaseModel: () => enqueueTask(unloadModel),
    verifyModel: modelId =>
      enqueueTask(() => loadModel(modelId).then(unloadModel)),
    transcribeFile: (uri, modelId) =>
      enqueueTask(async () => {
        await loadModel(modelId);
        return transcriber.transcribeFile(uri);
      })
  };
}
