import { createMMKV } from "react-native-mmkv";
import type { SettingsStore } from "./types";

export function createSettingsStore(): SettingsStore {
  const storage = createMMKV({ id: "settings" });
  return {
    getString: key => storage.getString(key),
    setString: (key, value) => storage.set(key, value),
    deleteAllValues: () => storage.clearAll()
  };
}
