export { openDecodableFile, type DecodingDependencies } from "./decodable-file";
export { parseCafOpus, writeCafOpus } from "./opus/caf-opus";
export { parseOggOpus, writeOggOpus } from "./opus/ogg-opus";
export {
  AudioFormatError,
  getDurationMs,
  type OpusStream
} from "./opus/opus-stream";
export * from "./types";
export { createVoiceService } from "./voice-service";
export { parseVoiceMetadata, resampleLevels } from "./waveform";
