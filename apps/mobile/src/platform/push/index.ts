import NativePush from "../../../specs/NativePushAndroid";
import type { BackgroundRefresh } from "../background-fetch";
import type { AppPlatform } from "../types";
import { createBackgroundRefreshChannel } from "./background-refresh-channel";
import { createSyncServiceChannel } from "./sync-service-channel";
import { createUnifiedPushChannel } from "./unified-push-channel";

/** Call it once, while the bundle loads: it registers the headless tasks. */
export function createPushCapabilities(
  backgroundRefresh: BackgroundRefresh
): Pick<AppPlatform, "pushChannels" | "batteryExemption"> {
  const androidPush = NativePush;
  if (!androidPush) {
    return {
      pushChannels: {
        sync: createBackgroundRefreshChannel(backgroundRefresh),
        unifiedpush: null
      },
      batteryExemption: null
    };
  }
  return {
    pushChannels: {
      sync: createSyncServiceChannel(androidPush),
      unifiedpush: createUnifiedPushChannel(androidPush)
    },
    batteryExemption: {
      isGranted: () => androidPush.isBatteryExempt(),
      requestExemption: () => androidPush.requestBatteryExemption()
    }
  };
}
