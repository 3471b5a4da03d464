import {
  runWithTransferFile,
  type FileDependencies,
  type MediaPath,
  type PickedFile
} from "../media";
import type { PreferenceService } from "../preferences";
import { createObservable, createTaskQueue, type Logger } from "../runtime";
import {
  createModelExtractor,
  MAX_MODEL_BYTES,
  ModelImportError
} from "./model-archive";
import type { SpeechEngine } from "./speech-engine";
import type { SpeechModelStore, TranscriptionService } from "./types";

/** Inflating a chunk blocks the JavaScript thread, and can expand it a thousandfold. */
const ARCHIVE_CHUNK_BYTES = 64 * 1024;
const MODEL_ID_BYTES = 8;

export interface ModelDependencies extends FileDependencies {
  speechModelStore: SpeechModelStore;
  speechEngine: SpeechEngine;
  preferences: PreferenceService;
  logger: Logger;
  signal: AbortSignal;
}

export function createModelService(
  dependencies: ModelDependencies
): Pick<
  TranscriptionService,
  "importProgress" | "importModel" | "removeModel"
> {
  const {
    mediaStore,
    speechModelStore,
    speechEngine,
    preferences,
    logger,
    signal
  } = dependencies;
  const enqueueTask = createTaskQueue();
  const importProgress = createObservable<number | null>(null);

  function deleteUnusedModels() {
    return speechModelStore
      .deleteModelsExcept(preferences.getValue().speechModel?.id ?? null)
      .catch((error: unknown) =>
        logger.warn("transcription.cleanupFailed", error)
      );
  }

  async function extractArchive(path: MediaPath, modelId: string) {
    const sizeBytes = await mediaStore.getFileSize(path);
    if (sizeBytes === 0) throw new ModelImportError("notAModel");
    const extractChunk = createModelExtractor(MAX_MODEL_BYTES);
    for (let offset = 0; offset < sizeBytes; offset += ARCHIVE_CHUNK_BYTES) {
      signal.throwIfAborted();
      const end = Math.min(offset + ARCHIVE_CHUNK_BYTES, sizeBytes);
      const chunk = await mediaStore.readBytes(path, offset, end - offset);
      for (const { relativePath, bytes } of extractChunk(
        chunk,
        end === sizeBytes
      ))
        await speechModelStore.appendBytes(modelId, relativePath, bytes);
      importProgress.setValue(Math.floor((100 * end) / sizeBytes) / 100);
    }
  }

  async function installModel({ uri, fileName, sizeBytes }: PickedFile) {
    if ((sizeBytes ?? 0) > MAX_MODEL_BYTES)
      throw new ModelImportError("tooLarge");
    const id = dependencies.createRandomHex(MODEL_ID_BYTES);
    await runWithTransferFile(dependencies, async path => {
      await mediaStore.copyFile(uri, path);
      await extractArchive(path, id);
    });
    await speechEngine.verifyModel(id).catch((cause: unknown) => {
      throw new ModelImportError("damaged", { cause });
    });
    if (!signal.aborted)
      preferences.updatePreferences({
        speechModel: { id, name: fileName.replace(/\.zip$/i, "") }
      });
  }

  // A process that was killed during an import leaves a partial model.
  void enqueueTask(deleteUnusedModels);

  return {
    importProgress,

    importModel: archive =>
      enqueueTask(async () => {
        importProgress.setValue(0);
        try {
          await installModel(archive);
        } finally {
          importProgress.setValue(null);
          await deleteUnusedModels();
          await mediaStore.deleteTemporaryFile(archive.uri);
        }
      }),

    removeModel: () =>
      enqueueTask(() => {
        preferences.updatePreferences({ speechModel: null });
        return deleteUnusedModels();
      })
  };
}
