import { TurboModuleRegistry, type TurboModule } from "react-native";

export interface Spec extends TurboModule {
  /** Replaces the previous alarm. At `triggerTs` the `WakeAlarm` headless task runs. */
  setAlarm(triggerTs: number): Promise<void>;
  cancelAlarm(): Promise<void>;
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<void>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>("NativeAlarmAndroid");
