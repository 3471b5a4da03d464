import { TurboModuleRegistry, type TurboModule } from "react-native";

export interface Spec extends TurboModule {
  /** Applies to the current activity and to each later one. */
  setPreviewHidden(isHidden: boolean): void;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>("NativeRecentsAndroid");
