export {
  MAX_MODEL_BYTES,
  ModelImportError,
  UPSAMPLING_OPTION
} from "./model-archive";
export { createTranscriptionService } from "./transcription-service";
export * from "./types";
export { joinVoskResults } from "./vosk-results";
