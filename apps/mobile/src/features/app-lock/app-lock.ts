import { createObservable, type Observable } from "@sheaf/core/runtime";
import { AppState, type AppStateStatus } from "react-native";
import { i18n } from "../../i18n";
import type { AppPlatform, AuthenticationResult } from "../../platform/types";

export const LOCK_DELAYS_MINUTES = [0, 1, 5, 30];

const ENABLED_KEY = "appLock.isEnabled";
const DELAY_KEY = "appLock.delayMinutes";
const MINUTE_MS = 60_000;
/** Android's passcode prompt can be another activity, which reports success before the app resumes. */
const RESUME_TIMEOUT_MS = 2000;

/** `covered` hides the content without asking to unlock, as in the app switcher. */
export type LockStatus = "unlocked" | "covered" | "locked";

/** Guards the screens only. No key depends on it, so background tasks run while it is locked. */
export interface AppLock {
  isEnabled: Observable<boolean>;
  /** The time in the background after which the app locks. */
  delayMinutes: Observable<number>;
  status: Observable<LockStatus>;
  /** Prompts the user first, in both directions. */
  setEnabled: (isEnabled: boolean) => Promise<AuthenticationResult>;
  setDelay: (delayMinutes: number) => void;
  unlockApp: () => Promise<void>;
  /** Call it after the settings store was wiped. */
  reloadSettings: () => void;
}

type Dependencies = Pick<
  AppPlatform,
  "authenticateUser" | "clock" | "setAppPreviewHidden" | "settingsStore"
>;

export function createAppLock(platform: Dependencies): AppLock {
  const { clock, settingsStore } = platform;
  const isEnabled = createObservable(false);
  const delayMinutes = createObservable(0);
  const status = createObservable<LockStatus>("unlocked");
  let isAuthenticated = false;
  let isPromptOpen = false;
  /** While in the background, the period in which a return needs no prompt. */
  let gracePeriod: { startTs: number; durationMs: number } | null = null;

  function computeStatus(): LockStatus {
    if (!isEnabled.getValue()) return "unlocked";
    const appState = AppState.currentState;
    if (isAuthenticated) return appState === "active" ? "unlocked" : "covered";
    // The prompt itself takes the focus from the app.
    return appState === "active" || isPromptOpen ? "locked" : "covered";
  }

  function reloadSettings() {
    isEnabled.setValue(settingsStore.getString(ENABLED_KEY) === "true");
    delayMinutes.setValue(Number(settingsStore.getString(DELAY_KEY) ?? 0));
    platform.setAppPreviewHidden(isEnabled.getValue());
    status.setValue(computeStatus());
  }

  function startGracePeriod(durationMs: number) {
    gracePeriod = { startTs: clock.getTime(), durationMs };
  }

  function handleAppState(appState: AppStateStatus) {
    if (appState === "background" && !gracePeriod)
      startGracePeriod(delayMinutes.getValue() * MINUTE_MS);
    if (appState === "active" && gracePeriod) {
      // Negative if the device's clock was set back.
      const elapsedMs = clock.getTime() - gracePeriod.startTs;
      isAuthenticated &&= elapsedMs >= 0 && elapsedMs < gracePeriod.durationMs;
      gracePeriod = null;
    }
    status.setValue(computeStatus());
  }

  async function promptUser(title: string) {
    isPromptOpen = true;
    try {
      const cancelLabel = i18n.t("common.cancel");
      const result = await platform.authenticateUser({ title, cancelLabel });
      if (result === "cancelled") return result;
      // Removing the screen lock takes the passcode, so `noScreenLock` admits the user too.
      isAuthenticated = true;
      if (gracePeriod) startGracePeriod(RESUME_TIMEOUT_MS);
      return result;
    } finally {
      isPromptOpen = false;
    }
  }

  reloadSettings();
  AppState.addEventListener("change", handleAppState);

  return {
    isEnabled,
    delayMinutes,
    status,
    reloadSettings,

    async setEnabled(shouldEnable) {
      const result = await promptUser(
        i18n.t(
          shouldEnable ? "appLock.prompt.enable" : "appLock.prompt.disable"
        )
      );
      const isAllowed = shouldEnable
        ? result === "authenticated"
        : result !== "cancelled";
      if (isAllowed) {
        settingsStore.setString(ENABLED_KEY, String(shouldEnable));
        reloadSettings();
      }
      return result;
    },

    setDelay(minutes) {
      settingsStore.setString(DELAY_KEY, String(minutes));
      delayMinutes.setValue(minutes);
    },

    async unlockApp() {
      if (isPromptOpen) return;
      const result = await promptUser(i18n.t("appLock.prompt.unlock"));
      // After a cancel the app may not be active yet. Passing through `covered` would prompt again.
      if (result !== "cancelled") status.setValue(computeStatus());
    }
  };
}
