import type { CompanionPlatform } from "@sheaf/core/companion";
import { createAndroidWidgets } from "./android-widgets";

/** Android. Metro resolves native-companion.ios.ts on iOS, whose libraries throw on import here. */
export function createCompanionPlatform(): CompanionPlatform {
  return { widgets: createAndroidWidgets(), watch: null };
}
