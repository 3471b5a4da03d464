import { TurboModuleRegistry, type TurboModule } from "react-native";

export interface Spec extends TurboModule {
  /** Writes `json` to the app group's container and, if it has changed, reloads the widgets. */
  saveSnapshot(json: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("NativeWidgetsIOS");
