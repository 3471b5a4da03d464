// Replaces the TurboModules and the libraries that bind native code. Import it before any other module.
import { mkdirSync } from "node:fs";
import path from "node:path";
import { openSynchronousDatabase } from "../fakes/node-databases";
import * as mockFileSystem from "../phone-project/mocks/react-native-fs";
import * as mockModules from "./native-modules";

function mockOpenConnection(file: { location: string; name: string }) {
  mkdirSync(file.location, { recursive: true });
  const database = openSynchronousDatabase(path.join(file.location, file.name));
  const executeSync = (sql: string, parameters?: string[]) => ({
    rows: database.execute(sql, parameters)
  });
  return {
    executeSync,
    execute: async (sql: string, parameters?: string[]) =>
      executeSync(sql, parameters),
    close: database.close,
    closeAsync: async () => database.close()
  };
}

/** Throws on the other platform, as the import of a library without its native code does. */
function mockLinkedOnlyOn(platform: "android" | "ios", exports = {}) {
  if (jest.requireActual("react-native").Platform.OS !== platform)
    throw new Error(`This library is linked only on platform "${platform}"`);
  return exports;
}

jest.mock("react-native", () => {
  const reactNative = jest.requireActual("react-native");
  const { androidModules, iosModules } = mockModules;
  Object.assign(
    reactNative.NativeModules,
    reactNative.Platform.OS === "ios" ? iosModules : androidModules
  );
  return reactNative;
});

jest.mock("@dr.pogodin/react-native-fs", () => mockFileSystem);
jest.mock("@op-engineering/op-sqlite", () => ({
  isSQLCipher: () => true,
  open: mockOpenConnection
}));
jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn()
}));
jest.mock("react-native-background-fetch", () => ({
  STATUS_AVAILABLE: 2,
  status: async () => 2,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  scheduleTask: jest.fn(),
  stop: jest.fn()
}));
jest.mock("react-native-device-info", () => ({
  getModel: () => "Pixel 9",
  getSystemName: () => "Android",
  getSystemVersion: () => "15",
  getVersion: () => "1.2.3"
}));
jest.mock("react-native-localize", () => ({ uses24HourClock: () => true }));
jest.mock("react-native-notify-kit", () =>
  jest.requireActual("react-native-notify-kit/jest-mock")
);
jest.mock("react-native-permissions", () =>
  jest.requireActual("react-native-permissions/mock")
);
jest.mock("react-native-quick-crypto", () => ({
  ...jest.requireActual("node:crypto"),
  Buffer
}));

jest.mock("expo-location", () => mockLinkedOnlyOn("ios"));
jest.mock("react-native-android-widget", () =>
  mockLinkedOnlyOn("android", {
    registerWidgetTaskHandler: jest.fn(),
    requestWidgetUpdate: jest.fn()
  })
);
jest.mock("react-native-maps", () => mockLinkedOnlyOn("ios"));
jest.mock("react-native-watch-connectivity", () =>
  mockLinkedOnlyOn("ios", {
    getIsWatchAppInstalled: async () => false,
    getReachability: async () => false,
    updateApplicationContext: jest.fn(),
    watchEvents: { addListener: jest.fn() }
  })
);

jest.mock("@react-native-camera-roll/camera-roll", () => ({}));
jest.mock("@react-native-clipboard/clipboard", () => ({}));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@react-native-documents/picker", () => ({}));
jest.mock("expo", () => ({}));
jest.mock("expo-file-system", () => ({}));
jest.mock("expo-image-manipulator", () => ({ SaveFormat: {} }));
jest.mock("expo-keep-awake", () => ({}));
jest.mock("expo-video-thumbnails", () => ({}));
jest.mock("expo-web-browser", () => ({}));
jest.mock("react-native-contacts", () => ({ getAll: async () => [] }));
jest.mock("react-native-fast-tflite", () => ({}));
jest.mock("react-native-haptic-feedback", () => ({ trigger: jest.fn() }));
jest.mock("react-native-image-picker", () => ({}));
// MMKV imports Nitro, but uses its own in-memory store under Jest.
jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("react-native-share", () => ({}));
jest.mock("react-native-video", () => ({}));
jest.mock("react-native-vision-camera", () => ({}));
