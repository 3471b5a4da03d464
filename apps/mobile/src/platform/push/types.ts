/** Android's exemption from Doze, without which an idle phone cuts the app's network access. */
export interface BatteryExemption {
  isGranted(): Promise<boolean>;
  /** Opens the system's dialog. */
  requestExemption(): Promise<void>;
}
