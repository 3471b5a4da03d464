import { NavigationContext } from "@react-navigation/native";
import { use, useEffect } from "react";
import { announceOnIos } from "./announce";

/** Returns the props of a view that shows `message`, which screen readers then speak when it changes. */
export function useLiveRegion(message: string) {
  // Undefined in a sheet and outside the navigators.
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (navigation?.isFocused() ?? true) announceOnIos(message);
  }, [navigation, message]);
  return { "aria-live": "polite" } as const;
}
