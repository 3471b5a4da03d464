import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule
} from "react-native";

/** `TextInput` reports neither modifier keys nor which keyboard a key came from. */
export interface Spec extends TurboModule {
  /** While captured, a hardware Enter without modifiers emits `onEnterPress` instead of adding a line. */
  setEnterCaptured(isCaptured: boolean): void;
  readonly onEnterPress: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("NativeHardwareKeyboard");
