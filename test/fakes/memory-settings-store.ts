import type { SettingsStore } from "@sheaf/core/preferences";

export function createMemorySettingsStore(
  values = new Map<string, string>()
): SettingsStore {
  return {
    getString: key => values.get(key),
    setString: (key, value) => values.set(key, value),
    deleteAllValues: () => values.clear()
  };
}
