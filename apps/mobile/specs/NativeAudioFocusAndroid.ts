import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule
} from "react-native";

/** react-native-nitro-sound activates the audio session on iOS, but requests no audio focus on Android. */
export interface Spec extends TurboModule {
  /** Pauses the audio of other apps until `abandonFocus`. */
  requestFocus(): void;
  abandonFocus(): void;
  /** A call or another app has taken the focus, or the headphones were disconnected. */
  readonly onInterruption: CodegenTypes.EventEmitter<void>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>("NativeAudioFocusAndroid");
