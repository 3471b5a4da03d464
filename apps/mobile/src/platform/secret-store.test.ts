import { NativeModules } from "react-native";
import { secretStore } from "./secret-store";

type Options = { service: string };

// The library reads its native module on import, so the mock has to exist first.
jest.mock("react-native-keychain", () => {
  const entries = new Map<string, { password: string }>();
  jest.requireActual("react-native").NativeModules.RNKeychainManager = {
    getGenericPasswordForOptions: jest.fn(
      async (options: Options) => entries.get(options.service) ?? false
    ),
    setGenericPasswordForOptions: jest.fn(
      async (options: Options, _username: string, password: string) => {
        entries.set(options.service, { password });
        return options;
      }
    ),
    resetGenericPasswordForOptions: async (options: Options) =>
      entries.delete(options.service)
  };
  return jest.requireActual("react-native-keychain");
});

const keychain = NativeModules.RNKeychainManager;

test("keeps a separate value per name", async () => {
  await secretStore.setSecret("accessToken", "token");
  await secretStore.setSecret("databaseKey", "key");

  expect(await secretStore.getSecret("accessToken")).toBe("token");
  expect(await secretStore.getSecret("databaseKey")).toBe("key");
});

test("returns null for a deleted secret", async () => {
  await secretStore.setSecret("accessToken", "token");

  await secretStore.deleteSecret("accessToken");

  expect(await secretStore.getSecret("accessToken")).toBeNull();
});

test("stores a secret on this device only, readable after the first unlock without a prompt", async () => {
  await secretStore.setSecret("accessToken", "token");

  expect(keychain.setGenericPasswordForOptions).toHaveBeenLastCalledWith(
    expect.objectContaining({
      accessible: "AccessibleAfterFirstUnlockThisDeviceOnly",
      storage: "KeystoreAESGCM_NoAuth"
    }),
    "accessToken",
    "token"
  );
});

test("rejects on a read error instead of reporting a missing secret", async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error("Keystore is locked")
  );

  await expect(secretStore.getSecret("databaseKey")).rejects.toThrow(
    "Keystore is locked"
  );
});

test("rejects if the keychain reports that it stored nothing", async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(secretStore.setSecret("databaseKey", "key")).rejects.toThrow(
    '"databaseKey"'
  );
});
