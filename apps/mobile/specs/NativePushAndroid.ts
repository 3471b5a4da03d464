import { TurboModuleRegistry, type TurboModule } from "react-native";

export interface Spec extends TurboModule {
  /** Also starts the service after each reboot. Rejects if Android refuses a start from the background. */
  startSyncService(): Promise<void>;
  stopSyncService(): Promise<void>;
  isBatteryExempt(): Promise<boolean>;
  requestBatteryExemption(): Promise<void>;
  listDistributors(): Promise<
    { id: string; name: string; isSelected: boolean }[]
  >;
  /** Unregisters from the previous distributor. */
  selectDistributor(id: string): Promise<void>;
  /** Rejects if no distributor is selected. The endpoint arrives as a headless task. */
  registerUnifiedPush(): Promise<void>;
  unregisterUnifiedPush(): Promise<void>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>("NativePushAndroid");
