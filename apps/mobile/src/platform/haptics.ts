import { trigger } from "react-native-haptic-feedback";
import type { HapticEffect } from "./types";

const FEEDBACK_TYPES = {
  light: "impactLight",
  medium: "impactMedium",
  heavy: "impactHeavy",
  success: "notificationSuccess",
  warning: "notificationWarning",
  error: "notificationError"
} as const;

export function triggerHaptic(effect: HapticEffect): void {
  trigger(FEEDBACK_TYPES[effect]);
}
