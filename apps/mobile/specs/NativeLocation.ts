import { TurboModuleRegistry, type TurboModule } from "react-native";

export interface NativePosition {
  latitude: number;
  longitude: number;
  accuracyMeters: number | null;
}

export interface Spec extends TurboModule {
  /** The names of the `LocationManager` providers that are turned on. */
  getEnabledProviders(): Promise<string[]>;
  /** Null if `provider` has no fix within the system's timeout of about 30 seconds. */
  getCurrentPosition(provider: string): Promise<NativePosition | null>;
}

/** Android only. */
export default TurboModuleRegistry.getEnforcing<Spec>("NativeLocation");
