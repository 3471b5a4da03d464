import type { SettingsStore } from "@sheaf/core/preferences";
import { createMMKV } from "react-native-mmkv";

export function createSettingsStore(): SettingsStore {
  const storage = createMMKV({ id: "settings" });
  return {
    getString: key => storage.getString(key),
    setString: (key, value) => storage.set(key, value),
    deleteAllValues: () => storage.clearAll()
  };
}
