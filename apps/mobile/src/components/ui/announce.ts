import { AccessibilityInfo, Platform } from "react-native";

/** The iOS counterpart of `aria-live="polite"`, which only Android implements. */
export function announceOnIos(message: string): void {
  if (Platform.OS !== "ios") return;
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {
    queue: true
  });
}
