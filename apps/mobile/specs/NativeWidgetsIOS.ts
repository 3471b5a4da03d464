import { TurboModuleRegistry, type TurboModule } from "react-native";

export interface Spec extends TurboModule {
  /** If `json` has changed, stores it and the avatar files in the app group, and reloads the widgets. */
  saveSnapshot(json: string, avatarUris: string[]): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("NativeWidgetsIOS");
