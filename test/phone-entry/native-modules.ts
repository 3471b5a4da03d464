// The TurboModules of the platform under test. Their state outlives a process, as a device's does.
import { readFileSync } from "node:fs";
import path from "node:path";
import { SDK_DIRECTORY } from "../crypto/node-crypto-runtime";

interface KeychainOptions {
  service: string;
}

const keychainEntries = new Map<string, { password: string }>();

const cryptoEngine = new WebAssembly.Module(
  readFileSync(path.join(SDK_DIRECTORY, "pkg/matrix_sdk_crypto_wasm_bg.wasm"))
);

const commonModules = {
  NativeHardwareKeyboard: {},
  NativeMatrixCrypto: {
    createInstance: (imports: WebAssembly.ModuleImports) =>
      new WebAssembly.Instance(cryptoEngine, {
        "./matrix_sdk_crypto_wasm_bg.js": imports
      }).exports
  },
  NativeSpeech: {},
  RNKeychainManager: {
    getGenericPasswordForOptions: async ({ service }: KeychainOptions) =>
      keychainEntries.get(service) ?? false,
    setGenericPasswordForOptions: async (
      { service }: KeychainOptions,
      _username: string,
      password: string
    ) => keychainEntries.set(service, { password }),
    resetGenericPasswordForOptions: async ({ service }: KeychainOptions) =>
      keychainEntries.delete(service)
  }
};

export const androidModules = {
  ...commonModules,
  NativeAlarmAndroid: { cancelAlarm: async () => {} },
  NativeIncomingShare: { takeShare: async () => null },
  NativeLocation: {},
  NativePushAndroid: {
    isBatteryExempt: async () => true,
    startSyncService: async () => {},
    stopSyncService: async () => {},
    unregisterUnifiedPush: async () => {}
  },
  NativeRecentsAndroid: { setPreviewHidden() {} }
};

export const iosModules = {
  ...commonModules,
  NativeBackgroundTimeIOS: { beginTask: () => 1, endTask() {} },
  NativeWidgetsIOS: { saveSnapshot: async () => {} },
  SettingsManager: { getConstants: () => ({ settings: {} }), setValues() {} }
};

afterEach(() => keychainEntries.clear());
