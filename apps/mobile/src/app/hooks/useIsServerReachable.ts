import { useSyncStatus } from "./useSession";

/** True during the first sync too, which can take minutes. */
export function useIsServerReachable(): boolean {
  const { phase } = useSyncStatus();
  return phase !== "offline" && phase !== "unreachable";
}
