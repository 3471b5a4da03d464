import { usePlatform } from "./useAppServices";
import { useIsUnlocked } from "./useIsUnlocked";
import { useObservable } from "./useObservable";

/** Whether the app is in the foreground, unlocked and receiving input. */
export function useIsAppActive(): boolean {
  const isForeground = useObservable(usePlatform().isForeground);
  return useIsUnlocked() && isForeground;
}
