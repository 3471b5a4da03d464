import { createObservable, type Observable } from "@sheaf/core/runtime";
import { AppState } from "react-native";

/** Whether the app is on screen. False in a process that a headless task has started. */
export function createForegroundState(): Observable<boolean> {
  const isForeground = createObservable(AppState.currentState === "active");
  AppState.addEventListener("change", state =>
    isForeground.setValue(state === "active")
  );
  return isForeground;
}
