import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

let isMuted = false;

/** Keeps hidden screens from speaking, until the returned function is called. */
export function muteAnnouncements(): () => void {
  isMuted = true;
  return () => {
    isMuted = false;
  };
}

/** The iOS counterpart of `aria-live="polite"`, which only Android implements. */
export function announceOnIos(message: string): void {
  if (Platform.OS !== "ios" || isMuted) return;
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {
    queue: true
  });
}

/** Has the screen reader of either platform speak each new `message`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && !isMuted)
      AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
