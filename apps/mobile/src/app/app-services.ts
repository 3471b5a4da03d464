import type { MutableObservable } from "@sheaf/core/runtime";
import { createAppLock, type AppLock } from "../features/app-lock/app-lock";
import { setUses24HourClock } from "../i18n";
import type { AppPlatform } from "../platform/types";
import {
  createAppearanceSetting,
  type AppearanceMode
} from "../theme/appearance";
import { startProcessServices, type ProcessServices } from "./process-services";

/** The services that outlive a session. */
export interface AppServices extends ProcessServices {
  platform: AppPlatform;
  appLock: AppLock;
  appearance: MutableObservable<AppearanceMode>;
}

/** Each entry point calls this once per process, and hands the result to `App`. */
export function startAppServices(platform: AppPlatform): AppServices {
  // The user changes this in the system's settings, so outside the app.
  const updateHourCycle = () => setUses24HourClock(platform.uses24HourClock());
  updateHourCycle();
  platform.isForeground.subscribe(updateHourCycle);

  const appLock = createAppLock(platform);
  const services = startProcessServices(platform, appLock.isEnabled);
  // Sign-out wipes the settings.
  services.sessionManager.state.subscribe(appLock.reloadSettings);
  platform.incomingUrls.subscribe(services.openUrl);
  return {
    ...services,
    platform,
    appLock,
    appearance: createAppearanceSetting(platform.settingsStore)
  };
}
