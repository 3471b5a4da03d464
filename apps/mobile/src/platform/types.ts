import type { CorePlatform } from "@sheaf/core/session";

/** Synchronous storage for settings that are not secret. */
export interface SettingsStore {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  deleteAllValues(): void;
}

export type HapticEffect =
  "light" | "medium" | "heavy" | "success" | "warning" | "error";

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): void;
}

/** Every device capability. Each entry point builds one and hands it to `App`. */
export interface AppPlatform extends CorePlatform {
  settingsStore: SettingsStore;
  clipboard: Clipboard;
  appVersion: string;
  triggerHaptic(effect: HapticEffect): void;
}
