import {
  createLogger,
  createObservable,
  systemClock
} from "@sheaf/core/runtime";
import { createSentenceEmbedder } from "@sheaf/core/search";
import { version } from "@sheaf/mobile/package.json";
import { createForegroundState } from "@sheaf/mobile/src/platform/app-state";
import type { AppPlatform } from "@sheaf/mobile/src/platform/types";
import { createBrowserCryptoRuntime } from "../crypto/browser-crypto-runtime";
import { addressBook } from "./address-book";
import { createBrowserAudio } from "./audio";
import { openAuthSession, ssoRedirectUrl } from "./auth-session";
import { clipboard } from "./clipboard";
import { CodeScanner } from "./CodeScanner";
import { setColorScheme } from "./color-scheme";
import { createConnectivity } from "./connectivity";
import { createDatabaseProvider } from "./databases";
import { DateTimePicker } from "./DateTimePicker";
import { hardwareEnterKey } from "./hardware-keyboard";
import { location } from "./location";
import { createIdleTasks } from "./idle-tasks";
import { readLogLines, writeLogEntry } from "./log-sink";
import { createBrowserMedia } from "./media";
import { createNotificationCapabilities } from "./notifications";
import { createRandomHex } from "./random";
import { loadSearchModel } from "./search-model";
import { secretStore } from "./secret-store";
import { settingsStore } from "./settings-store";
import { createBrowserTranscription } from "./transcription";
import { authenticateUser } from "./user-authentication";
import { createBrowserWidgets } from "./widgets";

export function createBrowserPlatform(): AppPlatform {
  const media = createBrowserMedia();
  return {
    ...location,
    ...media,
    ...createBrowserAudio(media.mediaStore),
    ...createBrowserTranscription(),
    databases: createDatabaseProvider(),
    cryptoRuntime: createBrowserCryptoRuntime(),
    subtleCrypto: crypto.subtle,
    secretStore,
    settingsStore,
    connectivity: createConnectivity(),
    isForeground: createForegroundState(),
    ...createNotificationCapabilities(),
    widgets: createBrowserWidgets(),
    watch: null,
    // Open the preview with ?link=sheaf://room/… to follow a deep link.
    incomingUrls: {
      getInitialUrl: async () =>
        new URLSearchParams(window.location.search).get("link"),
      subscribe: () => () => {}
    },
    addressBook,
    clipboard,
    hardwareEnterKey,
    // Set `sessionStorage.refusedPermission` to a name such as "location" to preview its refusal.
    permissions: {
      requestPermission: async name =>
        name !== sessionStorage.getItem("refusedPermission"),
      openSettings: async () => {}
    },
    CodeScanner,
    DateTimePicker,
    // Browser tests page through history themselves, so for them nothing is downloaded in advance.
    isUnmetered: createObservable(!navigator.webdriver),
    embedder: createSentenceEmbedder(loadSearchModel),
    idleTasks: createIdleTasks(),
    clock: systemClock,
    logger: createLogger(writeLogEntry, systemClock),
    createRandomHex,
    openAuthSession,
    ssoRedirectUrl,
    setColorScheme,
    authenticateUser,
    // A browser has no app switcher.
    setAppPreviewHidden: () => {},
    readLogLines,
    // A browser exposes only the convention of its locale.
    uses24HourClock: () =>
      !new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions()
        .hour12,
    appVersion: version,
    systemVersion: navigator.platform,
    getDeviceName: () => "Browser preview",
    // A desktop browser has no haptic engine.
    triggerHaptic: () => {}
  };
}
