import { NativeModules, Platform } from "react-native";
import { authenticateUser } from "./user-authentication";

// The library reads its native module on import, so the mock has to exist first.
jest.mock("react-native-keychain", () => {
  jest.requireActual("react-native").NativeModules.RNKeychainManager = {};
  return jest.requireActual("react-native-keychain");
});

const PROMPT = { title: "Unlock Sheaf", cancelLabel: "Cancel" };
const keychain = NativeModules.RNKeychainManager;

beforeEach(() => {
  Object.assign(keychain, {
    isPasscodeAuthAvailable: jest.fn(async () => true),
    getSupportedBiometryType: jest.fn(async () => null),
    resetGenericPasswordForOptions: jest.fn(async () => true),
    setGenericPasswordForOptions: jest.fn(async () => ({})),
    getGenericPasswordForOptions: jest.fn(async () => ({}))
  });
});

afterEach(() => jest.restoreAllMocks());

function rejectPrompt(code: string, message: string) {
  keychain.getGenericPasswordForOptions.mockRejectedValue(
    Object.assign(new Error(message), { code })
  );
}

test.each([
  ["ios", "UserPresence"],
  ["android", "BiometryAnyOrDevicePasscode"]
] as const)("on %s the item requires %s", async (system, accessControl) => {
  jest.replaceProperty(Platform, "OS", system);

  await authenticateUser(PROMPT);

  expect(keychain.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessControl,
    storage: "KeystoreAESGCM"
  });
});

test("replaces a key that a changed enrolment has invalidated", async () => {
  const setItem = keychain.setGenericPasswordForOptions;
  setItem.mockRejectedValue(new Error("Key permanently invalidated"));
  keychain.resetGenericPasswordForOptions.mockImplementation(async () => {
    setItem.mockResolvedValue({});
  });

  expect(await authenticateUser(PROMPT)).toBe("authenticated");
});

test("reports a device without a screen lock", async () => {
  keychain.isPasscodeAuthAvailable.mockResolvedValue(false);

  expect(await authenticateUser(PROMPT)).toBe("noScreenLock");
});

test("uses biometrics where the library reports no passcode", async () => {
  keychain.isPasscodeAuthAvailable.mockResolvedValue(false);
  keychain.getSupportedBiometryType.mockResolvedValue("Fingerprint");

  expect(await authenticateUser(PROMPT)).toBe("authenticated");
});

test.each([
  ["-128", "User canceled the operation."],
  ["E_CRYPTO_FAILED", "code: 10, msg: Authentication cancelled"],
  ["E_CRYPTO_FAILED", "code: 13, msg: Cancel"]
])("%s with the message %j is a cancellation", async (code, message) => {
  rejectPrompt(code, message);

  expect(await authenticateUser(PROMPT)).toBe("cancelled");
});

test("rejects after too many attempts", async () => {
  rejectPrompt("E_CRYPTO_FAILED", "code: 7, msg: Too many attempts");

  await expect(authenticateUser(PROMPT)).rejects.toThrow("Too many attempts");
});

test("rejects if the item is missing, because no prompt was shown", async () => {
  keychain.getGenericPasswordForOptions.mockResolvedValue(false);

  await expect(authenticateUser(PROMPT)).rejects.toThrow("has no item");
});
