import type { SettingsStore } from "@sheaf/core/preferences";
import { createObservable, type MutableObservable } from "@sheaf/core/runtime";

export const APPEARANCE_MODES = ["system", "light", "dark"] as const;

export type AppearanceMode = (typeof APPEARANCE_MODES)[number];

const SETTING_KEY = "appearance";

/** The user's choice of appearance. Each change is saved in `settingsStore`. */
export function createAppearanceSetting(
  settingsStore: SettingsStore
): MutableObservable<AppearanceMode> {
  const storedMode = settingsStore.getString(SETTING_KEY);
  const setting = createObservable(
    APPEARANCE_MODES.find(mode => mode === storedMode) ?? "system"
  );
  setting.subscribe(mode => settingsStore.setString(SETTING_KEY, mode));
  return setting;
}
