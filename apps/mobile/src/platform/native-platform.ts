import { createLogger, systemClock } from "@sheaf/core/runtime";
import { createSentenceEmbedder } from "@sheaf/core/search";
import { Appearance } from "react-native";
import { subtle } from "react-native-quick-crypto";
import NativeAlarm from "../../specs/NativeAlarmAndroid";
import { addressBook } from "./address-book";
import { createForegroundState } from "./app-state";
import { nativeAudio } from "./audio";
import { openAuthSession, SSO_REDIRECT_URL } from "./auth-session";
import { startBackgroundFetch } from "./background-fetch";
import { clipboard } from "./clipboard";
import { CodeScanner } from "./code-scanner";
import { createConnectivity } from "./connectivity";
import { createNativeCryptoRuntime } from "./crypto/native-crypto-runtime";
import { createDatabaseProvider } from "./databases";
import { DateTimePicker } from "./date-time-picker";
import { getAppVersion, getDeviceName } from "./device";
import { excludeDataFromBackup } from "./file-system";
import { triggerHaptic } from "./haptics";
import { incomingUrls } from "./incoming-urls";
import { nativeLocation } from "./location/native-location";
import { createLogSink } from "./log-sink";
import { createNativeMedia } from "./media";
import { createLocalNotifications } from "./notifications";
import { permissions } from "./permissions";
import { createPushCapabilities } from "./push";
import { createRandomHex } from "./random";
import { loadSearchModel } from "./search-model";
import { secretStore } from "./secret-store";
import { createSettingsStore } from "./settings-store";
import { speechModelStore } from "./speech/speech-model-store";
import { transcriber } from "./speech/transcriber";
import type { AppPlatform } from "./types";
import { createWakeAlarm } from "./wake-alarm";

const MAX_LOG_FILE_BYTES = 1024 * 1024;

export function createNativePlatform(): AppPlatform {
  const writeLogEntry = createLogSink(MAX_LOG_FILE_BYTES);
  const logger = createLogger(entry => void writeLogEntry(entry), systemClock);

  excludeDataFromBackup().catch((error: unknown) => {
    logger.error("backup.exclusion_failed", error);
  });

  const { idleTasks, backgroundRefresh } = startBackgroundFetch(logger);

  return {
    ...nativeAudio,
    ...nativeLocation,
    ...createNativeMedia(logger),
    ...createPushCapabilities(backgroundRefresh),
    addressBook,
    appVersion: getAppVersion(),
    clipboard,
    clock: systemClock,
    CodeScanner,
    ...createConnectivity(),
    createRandomHex,
    cryptoRuntime: createNativeCryptoRuntime(),
    databases: createDatabaseProvider(),
    DateTimePicker,
    embedder: createSentenceEmbedder(loadSearchModel),
    getDeviceName,
    idleTasks,
    incomingUrls,
    isForeground: createForegroundState(),
    localNotifications: createLocalNotifications(),
    logger,
    openAuthSession,
    permissions,
    secretStore,
    setColorScheme: Appearance.setColorScheme,
    settingsStore: createSettingsStore(),
    speechModelStore,
    ssoRedirectUrl: SSO_REDIRECT_URL,
    subtleCrypto: subtle,
    transcriber,
    triggerHaptic,
    wakeAlarm: NativeAlarm ? createWakeAlarm(NativeAlarm) : null
  };
}
