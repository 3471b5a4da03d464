import {
  appendFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readDir,
  unlink
} from "@dr.pogodin/react-native-fs";
import type { SpeechModelStore } from "@sheaf/core/transcription";
import { Buffer } from "react-native-quick-crypto";

const MODELS_DIRECTORY = `${DocumentDirectoryPath}/speech-models`;

export function getModelDirectory(modelId: string): string {
  return `${MODELS_DIRECTORY}/${modelId}`;
}

export const speechModelStore: SpeechModelStore = {
  async appendBytes(modelId, relativePath, bytes) {
    const filePath = `${getModelDirectory(modelId)}/${relativePath}`;
    await mkdir(filePath.slice(0, filePath.lastIndexOf("/")));
    await appendFile(filePath, Buffer.from(bytes).toString("base64"), "base64");
  },

  async deleteModelsExcept(keptModelId) {
    if (!(await exists(MODELS_DIRECTORY))) return;
    for (const { name, path } of await readDir(MODELS_DIRECTORY)) {
      if (name !== keptModelId) await unlink(path);
    }
  }
};
