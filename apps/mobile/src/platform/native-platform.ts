import { createLogger, systemClock } from "@sheaf/core/runtime";
import { createSentenceEmbedder } from "@sheaf/core/search";
import { Appearance } from "react-native";
import { uses24HourClock } from "react-native-localize";
import { subtle } from "react-native-quick-crypto";
import NativeAlarm from "../../specs/NativeAlarmAndroid";
import NativeHardwareKeyboard from "../../specs/NativeHardwareKeyboard";
import { addressBook } from "./address-book";
import { createForegroundState } from "./app-state";
import { setAppPreviewHidden } from "./app-switcher";
import { nativeAudio } from "./audio";
import { openAuthSession, SSO_REDIRECT_URL } from "./auth-session";
import { startBackgroundFetch } from "./background-fetch";
import { clipboard } from "./clipboard";
import { CodeScanner } from "./code-scanner";
import { createCompanionPlatform } from "./companion/native-companion";
import { createConnectivity } from "./connectivity";
import { createNativeCryptoRuntime } from "./crypto/native-crypto-runtime";
import { createDatabaseProvider } from "./databases";
import { DateTimePicker } from "./date-time-picker";
import { getAppVersion, getDeviceName, getSystemVersion } from "./device";
import { excludeDataFromBackup } from "./file-system";
import { triggerHaptic } from "./haptics";
import { createHardwareEnterKey } from "./hardware-keyboard";
import { incomingUrls } from "./incoming-urls";
import { nativeLocation } from "./location/native-location";
import { createLogSink, readLogLines } from "./log-sink";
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
import { authenticateUser } from "./user-authentication";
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
    ...createCompanionPlatform(),
    ...createNativeMedia(logger),
    ...createPushCapabilities(backgroundRefresh),
    addressBook,
    appVersion: getAppVersion(),
    authenticateUser,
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
    hardwareEnterKey: createHardwareEnterKey(NativeHardwareKeyboard),
    idleTasks,
    incomingUrls,
    isForeground: createForegroundState(),
    localNotifications: createLocalNotifications(),
    logger,
    openAuthSession,
    permissions,
    readLogLines,
    secretStore,
    setAppPreviewHidden,
    setColorScheme: Appearance.setColorScheme,
    settingsStore: createSettingsStore(),
    speechModelStore,
    ssoRedirectUrl: SSO_REDIRECT_URL,
    subtleCrypto: subtle,
    systemVersion: getSystemVersion(),
    transcriber,
    triggerHaptic,
    uses24HourClock,
    wakeAlarm: NativeAlarm ? createWakeAlarm(NativeAlarm) : null
  };
}
