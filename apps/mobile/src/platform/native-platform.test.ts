import { DocumentDirectoryPath, mkdir } from "@dr.pogodin/react-native-fs";
import { createNativePlatform } from "./native-platform";

jest.mock("react-native", () => {
  const reactNative = jest.requireActual("react-native");
  reactNative.NativeModules.NativeHardwareKeyboard = {};
  reactNative.NativeModules.NativeMatrixCrypto = {};
  reactNative.NativeModules.NativeSpeech = {};
  reactNative.NativeModules.NativeWidgetsIOS = {};
  return reactNative;
});
jest.mock("react-native-permissions", () =>
  jest.requireActual("react-native-permissions/mock")
);
jest.mock("react-native-vision-camera", () => ({}));
jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("../../../../test/phone-project/mocks/react-native-fs")
);
jest.mock("@op-engineering/op-sqlite", () => ({ isSQLCipher: () => true }));
jest.mock("@react-native-clipboard/clipboard", () =>
  jest.requireActual("@react-native-clipboard/clipboard/jest/clipboard-mock")
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock")
);
jest.mock("@react-native-camera-roll/camera-roll", () => ({}));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@react-native-documents/picker", () => ({}));
jest.mock("expo-file-system", () => ({}));
jest.mock("expo-image-manipulator", () => ({ SaveFormat: {} }));
jest.mock("expo-keep-awake", () => ({}));
jest.mock("expo-location", () => ({}));
jest.mock("expo-video-thumbnails", () => ({}));
jest.mock("expo-web-browser", () => ({}));
jest.mock("react-native-background-fetch", () => ({
  configure: jest.fn(),
  registerHeadlessTask: jest.fn(),
  scheduleTask: jest.fn()
}));
jest.mock("react-native-notify-kit", () =>
  jest.requireActual("react-native-notify-kit/jest-mock")
);
jest.mock("react-native-contacts", () => ({}));
jest.mock("react-native-fast-tflite", () => ({}));
jest.mock("react-native-image-picker", () => ({}));
jest.mock("react-native-localize", () => ({}));
jest.mock("react-native-maps", () => ({}));
jest.mock("react-native-share", () => ({}));
jest.mock("react-native-video", () => ({}));
jest.mock("react-native-watch-connectivity", () => ({
  watchEvents: { addListener: jest.fn() }
}));
jest.mock("react-native-device-info", () => ({
  getModel: () => "Pixel 9",
  getSystemName: () => "Android",
  getSystemVersion: () => "15",
  getVersion: () => "1.2.3"
}));
jest.mock("react-native-haptic-feedback", () => ({ trigger: jest.fn() }));
// MMKV imports Nitro, but uses its own in-memory store under Jest.
jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("react-native-quick-crypto", () => jest.requireActual("node:crypto"));

test("excludes the documents directory from backups at startup", () => {
  createNativePlatform();

  expect(mkdir).toHaveBeenCalledWith(DocumentDirectoryPath, {
    NSURLIsExcludedFromBackupKey: true
  });
});

test("creates two hexadecimal digits per random byte", () => {
  expect(createNativePlatform().createRandomHex(32)).toMatch(/^[0-9a-f]{64}$/);
});

test("names the device by its model", () => {
  expect(createNativePlatform().getDeviceName()).toBe("Pixel 9");
});

test("keeps a setting until all values are deleted", () => {
  const { settingsStore } = createNativePlatform();

  settingsStore.setString("appearance", "dark");
  expect(settingsStore.getString("appearance")).toBe("dark");

  settingsStore.deleteAllValues();
  expect(settingsStore.getString("appearance")).toBeUndefined();
});
