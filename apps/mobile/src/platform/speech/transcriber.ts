import { joinVoskResults, type Transcriber } from "@sheaf/core/transcription";
import NativeSpeech from "../../../specs/NativeSpeech";
import { convertUriToPath } from "../media/media-directories";
import { getModelDirectory } from "./speech-model-store";

export const transcriber: Transcriber = {
  loadModel: modelId =>
    NativeSpeech.loadModel(modelId && getModelDirectory(modelId)),
  transcribeFile: async uri =>
    joinVoskResults(await NativeSpeech.transcribeFile(convertUriToPath(uri))),
  unloadModel: () => NativeSpeech.unloadModel()
};
