import { createEmitter } from "@sheaf/core/runtime";
import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

const stateChanges = createEmitter<AppStateStatus>();

// React Native's own mock of AppState has no state and emits nothing.
beforeEach(() => {
  Object.assign(AppState, {
    currentState: "active",
    addEventListener: (
      _type: "change",
      listener: (state: AppStateStatus) => void
    ) => ({
      remove: stateChanges.subscribe(listener)
    })
  });
});

/** Moves the app to the background or the foreground. */
export function setAppState(state: AppStateStatus): void {
  Object.assign(AppState, { currentState: state });
  act(() => stateChanges.emit(state));
}
