import { Platform } from "react-native";
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
  type PermissionStatus
} from "react-native-permissions";

/** Each entry also needs its line in the Podfile, Info.plist and AndroidManifest.xml. */
const NATIVE_PERMISSIONS = {
  camera: { ios: PERMISSIONS.IOS.CAMERA, android: PERMISSIONS.ANDROID.CAMERA },
  contacts: {
    ios: PERMISSIONS.IOS.CONTACTS,
    android: PERMISSIONS.ANDROID.READ_CONTACTS
  },
  location: {
    ios: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
    android: PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION
  },
  microphone: {
    ios: PERMISSIONS.IOS.MICROPHONE,
    android: PERMISSIONS.ANDROID.RECORD_AUDIO
  },
  // The camera roll library reads a saved asset back, which add-only access forbids.
  photos: { ios: PERMISSIONS.IOS.PHOTO_LIBRARY, android: null }
};

export type PermissionName = keyof typeof NATIVE_PERMISSIONS;

export interface Permissions {
  /** Asks the user, if the system still allows that. Resolves with whether the permission is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}

function isGranted(status: PermissionStatus): boolean {
  return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
}

/** Null if this platform needs no permission for `name`. */
function getNativePermission(name: PermissionName) {
  const { ios, android } = NATIVE_PERMISSIONS[name];
  return Platform.OS === "ios" ? ios : android;
}

/** Never asks the user. */
export async function hasPermission(name: PermissionName): Promise<boolean> {
  const permission = getNativePermission(name);
  return permission === null || isGranted(await check(permission));
}

/** Android 12 ignores a request for the precise location alone, and lets the user grant only the approximate one. */
async function requestAndroidLocation(): Promise<boolean> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
  const statuses = await requestMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION
  ]);
  return statuses[ACCESS_COARSE_LOCATION] === RESULTS.GRANTED;
}

export const permissions: Permissions = {
  async requestPermission(name) {
    const permission = getNativePermission(name);
    if (permission === null) return true;
    if (permission === PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)
      return requestAndroidLocation();
    return isGranted(await request(permission));
  },
  openSettings: () => openSettings("application")
};
