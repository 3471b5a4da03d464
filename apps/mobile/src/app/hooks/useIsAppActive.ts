import { usePlatform } from "./useAppServices";
import { useObservable } from "./useObservable";

/** Whether the app is in the foreground and receiving input. */
export function useIsAppActive(): boolean {
  return useObservable(usePlatform().isForeground);
}
