import type { Distributor } from "@sheaf/core/push";
import type { AppPlatform } from "@sheaf/mobile/src/platform/types";
import { MemoryNotifications } from "../../test/fakes/memory-notifications";
import { MemoryWakeAlarm } from "../../test/fakes/memory-wake-alarm";
import { FakePushChannel } from "../FakePushChannel";

/** The phone that the preview imitates, as JSON in the local storage item `preview.phone`. */
export interface PreviewPhone {
  system?: "android" | "ios";
  permission?: MemoryNotifications["permission"];
  isBatteryOptimized?: boolean;
  isAlarmPermitted?: boolean;
  distributors?: Distributor[];
  endpoint?: string;
}

export function createNotificationCapabilities(): Pick<
  AppPlatform,
  "localNotifications" | "pushChannels" | "batteryExemption" | "wakeAlarm"
> {
  const phone = JSON.parse(
    localStorage.getItem("preview.phone") ?? "{}"
  ) as PreviewPhone;
  const localNotifications = new MemoryNotifications();
  localNotifications.permission = phone.permission ?? "granted";
  const sync = new FakePushChannel();
  if (phone.system === "ios") {
    const pushChannels = { sync, unifiedpush: null };
    return {
      localNotifications,
      pushChannels,
      batteryExemption: null,
      wakeAlarm: null
    };
  }

  const wakeAlarm = new MemoryWakeAlarm();
  wakeAlarm.isPermitted = phone.isAlarmPermitted ?? true;
  const unifiedpush = new FakePushChannel(phone.endpoint);
  unifiedpush.distributors = phone.distributors ?? [];
  // Scripts a push: dispatchEvent(new CustomEvent("push", { detail: payload })).
  addEventListener("push", event => {
    const payload = event instanceof CustomEvent ? String(event.detail) : "";
    void unifiedpush.playScript({ kind: "wake", payload });
  });
  return {
    localNotifications,
    pushChannels: { sync, unifiedpush },
    wakeAlarm,
    batteryExemption: {
      isGranted: async () => !phone.isBatteryOptimized,
      async requestExemption() {
        phone.isBatteryOptimized = false;
      }
    }
  };
}
