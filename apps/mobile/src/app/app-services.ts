import type { MutableObservable } from "@sheaf/core/runtime";
import type { AppPlatform } from "../platform/types";
import {
  createAppearanceSetting,
  type AppearanceMode
} from "../theme/appearance";
import { startProcessServices, type ProcessServices } from "./process-services";

/** The services that outlive a session. */
export interface AppServices extends ProcessServices {
  platform: AppPlatform;
  appearance: MutableObservable<AppearanceMode>;
}

/** Each entry point calls this once per process, and hands the result to `App`. */
export function startAppServices(platform: AppPlatform): AppServices {
  const services = startProcessServices(platform);
  platform.incomingUrls.subscribe(services.openUrl);
  return {
    ...services,
    platform,
    appearance: createAppearanceSetting(platform.settingsStore)
  };
}
