import { Platform } from "react-native";
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE
} from "react-native-keychain";
import type { AuthenticationPrompt, AuthenticationResult } from "./types";

const SERVICE = "app.sheaf.appLock";
/** `errSecUserCanceled`. */
const IOS_CANCEL_CODE = "-128";
/** BiometricPrompt's `ERROR_CANCELED`, `ERROR_USER_CANCELED` and `ERROR_NEGATIVE_BUTTON`. */
const ANDROID_CANCEL_PATTERN = /code: (5|10|13),/;

function isCancellation(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if ("code" in error && error.code === IOS_CANCEL_CODE) return true;
  return ANDROID_CANCEL_PATTERN.test(error.message);
}

/** On Android 10 the library supports biometrics only, and reports no passcode. */
async function hasScreenLock(): Promise<boolean> {
  if (await isPasscodeAuthAvailable()) return true;
  return Boolean(await getSupportedBiometryType());
}

/**
 * Shows the system's prompt by writing and reading a protected keychain item. The item
 * holds no secret and is replaced each time, so a changed enrolment cannot invalidate it.
 */
async function accessProtectedItem(prompt: AuthenticationPrompt) {
  const options = {
    service: SERVICE,
    authenticationPrompt: { title: prompt.title, cancel: prompt.cancelLabel },
    // Both mean biometrics or passcode. The library ignores the first on Android.
    accessControl:
      Platform.OS === "ios"
        ? ACCESS_CONTROL.USER_PRESENCE
        : ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE
  };
  await resetGenericPassword({ service: SERVICE });
  // Android prompts here, and does not prompt again for 5 seconds.
  await setGenericPassword("appLock", "unused", {
    ...options,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM
  });
  // iOS prompts here.
  if (!(await getGenericPassword(options)))
    throw new Error(`The keychain has no item for service "${SERVICE}".`);
}

export async function authenticateUser(
  prompt: AuthenticationPrompt
): Promise<AuthenticationResult> {
  if (!(await hasScreenLock())) return "noScreenLock";
  try {
    await accessProtectedItem(prompt);
    return "authenticated";
  } catch (error) {
    if (isCancellation(error)) return "cancelled";
    throw error;
  }
}
