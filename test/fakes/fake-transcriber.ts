import type { SpeechModelStore, Transcriber } from "@sheaf/core/transcription";
import type { MemoryMediaStore } from "./memory-media-store";

export const FAKE_TRANSCRIPT = "see you at the station";

/** Returns `FAKE_TRANSCRIPT` for every file that is on the device. */
export class FakeTranscriber implements Transcriber {
  /** Undefined while no model is loaded. */
  loadedModelId: string | null | undefined;

  constructor(private readonly mediaStore: MemoryMediaStore) {}

  async loadModel(modelId: string | null) {
    this.loadedModelId = modelId;
  }

  async transcribeFile(uri: string): Promise<string> {
    if (this.loadedModelId === undefined) throw new Error("No model is loaded");
    if (!this.mediaStore.files.has(uri))
      throw new Error(`No file has the URI ${uri}`);
    return FAKE_TRANSCRIPT;
  }

  async unloadModel() {
    this.loadedModelId = undefined;
  }
}

export class MemorySpeechModelStore implements SpeechModelStore {
  /** File content by `modelId/relativePath`. */
  readonly files = new Map<string, Buffer>();

  async appendBytes(modelId: string, relativePath: string, bytes: Uint8Array) {
    const filePath = `${modelId}/${relativePath}`;
    this.files.set(
      filePath,
      Buffer.concat([this.files.get(filePath) ?? Buffer.alloc(0), bytes])
    );
  }

  async deleteModelsExcept(keptModelId: string | null) {
    for (const filePath of this.files.keys()) {
      if (!filePath.startsWith(`${keptModelId}/`)) this.files.delete(filePath);
    }
  }
}
