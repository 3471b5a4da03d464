import { Settings } from "react-native";
import NativeRecents from "../../specs/NativeRecentsAndroid";

/** Native code hides the preview, because the system can capture it before JavaScript has rendered. */
export function setAppPreviewHidden(isHidden: boolean): void {
  if (NativeRecents) NativeRecents.setPreviewHidden(isHidden);
  // SceneDelegate.swift reads this user default.
  else Settings.set({ hidesAppPreview: isHidden });
}
