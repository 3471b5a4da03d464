import type { SettingsStore } from "@sheaf/core/preferences";

const KEY_PREFIX = "setting:";

export const settingsStore: SettingsStore = {
  getString: key => localStorage.getItem(KEY_PREFIX + key) ?? undefined,
  setString: (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  deleteAllValues() {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(KEY_PREFIX)) localStorage.removeItem(key);
    }
  }
};
