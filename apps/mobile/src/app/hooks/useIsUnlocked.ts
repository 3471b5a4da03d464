import { useAppServices } from "./useAppServices";
import { useObservable } from "./useObservable";

/** False while the app lock hides the screens. */
export function useIsUnlocked(): boolean {
  return useObservable(useAppServices().appLock.status) === "unlocked";
}
