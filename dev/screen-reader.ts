import { AccessibilityInfo } from "react-native";

/** A browser cannot detect a screen reader, so react-native-web always reports one. */
export function reportNoScreenReader(): void {
  AccessibilityInfo.isScreenReaderEnabled = () => Promise.resolve(false);
}
