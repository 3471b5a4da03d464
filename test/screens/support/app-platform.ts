import type { AddressBookContact } from "@sheaf/core/contacts";
import { createEmitter, type Emitter } from "@sheaf/core/runtime";
import type { PermissionName } from "@sheaf/mobile/src/platform/permissions";
import type {
  AppPlatform,
  HapticEffect
} from "@sheaf/mobile/src/platform/types";
import { createElement } from "react";
import { AppState, View } from "react-native";
import {
  createTestPlatform,
  type TestPlatform
} from "../../fakes/test-platform";
import { createFakeMediaCapabilities } from "./media-capabilities";

export type TestAppPlatform = TestPlatform &
  AppPlatform & {
    incomingUrls: Emitter<string>;
    hardwareEnterKey: Emitter<void>;
    deviceContacts: AddressBookContact[];
    hapticEffects: HapticEffect[];
    refusedPermissions: Set<PermissionName>;
  };

/** The core's test device, with the capabilities that only screens use. */
export function createTestAppPlatform(): TestAppPlatform {
  const platform = createTestPlatform();
  const deviceContacts: AddressBookContact[] = [];
  const hapticEffects: HapticEffect[] = [];
  const refusedPermissions = new Set<PermissionName>();
  let clipboardText = "";
  AppState.addEventListener("change", state =>
    platform.isForeground.setValue(state === "active")
  );

  return {
    ...platform,
    ...createFakeMediaCapabilities(),
    addressBook: {
      readContacts: async () =>
        refusedPermissions.has("contacts") ? null : deviceContacts,
      deleteCachedPhotos: async () => {}
    },
    clipboard: {
      readText: async () => clipboardText,
      writeText(text) {
        clipboardText = text;
      }
    },
    permissions: {
      requestPermission: async name => !refusedPermissions.has(name),
      openSettings: jest.fn(async () => {})
    },
    batteryExemption: null,
    hardwareEnterKey: createEmitter<void>(),
    incomingUrls: {
      ...createEmitter<string>(),
      getInitialUrl: async () => null
    },
    // A test scans a code by firing `codeScanned` on this view.
    CodeScanner: props =>
      createElement(View, { testID: "code-scanner", ...props }),
    // A test picks a time by firing `change` on this view.
    DateTimePicker: props =>
      createElement(View, { testID: "date-time-picker", ...props }),
    LocationMap: props =>
      createElement(View, { testID: "location-map", ...props }),
    getCurrentPosition: jest.fn(async () => ({
      latitude: 52.52,
      longitude: 13.405,
      accuracyMeters: 12
    })),
    openMapsApp: jest.fn(async () => {}),
    setColorScheme: jest.fn(),
    appVersion: "1.2.3",
    systemVersion: "Android 15",
    authenticateUser: jest.fn(async () => "authenticated" as const),
    setAppPreviewHidden: jest.fn(),
    readLogLines: async () =>
      platform.logEntries.map(entry => JSON.stringify(entry)),
    uses24HourClock: jest.fn(() => false),
    triggerHaptic: effect => hapticEffects.push(effect),
    deviceContacts,
    hapticEffects,
    refusedPermissions
  };
}
