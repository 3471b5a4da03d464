import { TurboModuleRegistry, type TurboModule } from "react-native";

export interface Spec extends TurboModule {
  /** Loads the Vosk model in `directoryPath`, or the bundled one if that is null. */
  loadModel(directoryPath: string | null): Promise<void>;
  /** Decodes at most `maxSeconds` of the audio file, and resolves with Vosk's JSON result for each utterance. */
  transcribeFile(filePath: string, maxSeconds: number): Promise<string[]>;
  unloadModel(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("NativeSpeech");
