import type { Subscribable } from "@sheaf/core/runtime";
import type { CorePlatform } from "@sheaf/core/session";
import type { ComponentType } from "react";
import type { AddressBook } from "./address-book";
import type { CodeScannerProps } from "./code-scanner/types";
import type { DateTimePickerProps } from "./date-time-picker/types";
import type { LocationCapabilities } from "./location/types";
import type { MediaCapabilities } from "./media/types";
import type { IncomingUrls } from "./incoming-urls";
import type { Permissions } from "./permissions";
import type { BatteryExemption } from "./push/types";

export type HapticEffect =
  "light" | "medium" | "heavy" | "success" | "warning" | "error";

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): void;
}

export interface AuthenticationPrompt {
  title: string;
  cancelLabel: string;
}

export type AuthenticationResult =
  "authenticated" | "cancelled" | "noScreenLock";

/** Every device capability. Each entry point builds one and hands it to `App`. */
export interface AppPlatform
  extends CorePlatform, LocationCapabilities, MediaCapabilities {
  addressBook: AddressBook;
  clipboard: Clipboard;
  permissions: Permissions;
  /** Null on iOS. */
  batteryExemption: BatteryExemption | null;
  incomingUrls: IncomingUrls;
  /** Enter without modifiers on a hardware keyboard. While it has a subscriber, the key adds no line. */
  hardwareEnterKey: Subscribable<void>;
  /** A camera view that fills its parent and reads QR codes. Needs the `camera` permission. */
  CodeScanner: ComponentType<CodeScannerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  appVersion: string;
  /** Such as "Android 15". */
  systemVersion: string;
  /** Asks for the device's biometrics or passcode. Rejects if the prompt fails. */
  authenticateUser(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
  /** Hides the app's content in the system's app switcher. */
  setAppPreviewHidden(isHidden: boolean): void;
  /** The stored log entries as JSON, oldest first. */
  readLogLines(): Promise<string[]>;
  uses24HourClock(): boolean;
  triggerHaptic(effect: HapticEffect): void;
  /** Sets the scheme of native views. `auto` follows the system. */
  setColorScheme(scheme: "auto" | "light" | "dark"): void;
}
