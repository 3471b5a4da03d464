import { createAsyncEmitter } from "@sheaf/core/runtime";
import type { WakeAlarm } from "@sheaf/core/scheduling";

/** Android's alarm. It fires only through `fireAlarm`. */
export class MemoryWakeAlarm implements WakeAlarm {
  isPermitted = true;
  triggerTs: number | null = null;
  private readonly alarms = createAsyncEmitter<void>();

  onAlarm = this.alarms.subscribe;

  async setAlarm(triggerTs: number): Promise<void> {
    this.triggerTs = triggerTs;
  }

  async cancelAlarm(): Promise<void> {
    this.triggerTs = null;
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  async requestPermission(): Promise<void> {
    this.isPermitted = true;
  }

  /** Resolves when the headless task has finished. */
  fireAlarm(): Promise<void> {
    return this.alarms.emit();
  }
}
