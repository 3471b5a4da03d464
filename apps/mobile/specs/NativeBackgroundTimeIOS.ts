import { TurboModuleRegistry, type TurboModule } from "react-native";

export interface Spec extends TurboModule {
  /** Delays the app's suspension until `endTask`, by about 30 seconds at most. Returns the task's ID. */
  beginTask(): number;
  endTask(taskId: number): void;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>("NativeBackgroundTimeIOS");
