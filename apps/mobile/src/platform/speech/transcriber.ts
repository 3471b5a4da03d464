import { joinVoskResults, type Transcriber } from "@sheaf/core/transcription";
import NativeSpeech from "../../../specs/NativeSpeech";
import { convertUriToPath } from "../media/media-directories";
import { getModelDirectory } from "./speech-model-store";

/** Recognition cannot be cancelled, and a small file can hold many hours of audio. */
const MAX_SECONDS = 30 * 60;

export const transcriber: Transcriber = {
  loadModel: modelId =>
    NativeSpeech.loadModel(modelId && getModelDirectory(modelId)),
  transcribeFile: async uri =>
    joinVoskResults(
      await NativeSpeech.transcribeFile(convertUriToPath(uri), MAX_SECONDS)
    ),
  unloadModel: () => NativeSpeech.unloadModel()
};
