import { useQuery } from "@tanstack/react-query";
import { useSession, useSyncStatus } from "../../app/hooks";

const STALE_TIME_MS = 5 * 60_000;

/** Fetches once the homeserver is reachable, so it has no data when the app starts offline. */
export function useOwnProfile() {
  const session = useSession();
  const { phase } = useSyncStatus();
  return useQuery({
    queryKey: ["ownProfile"],
    queryFn: () => session.fetchOwnProfile(),
    enabled: phase === "live",
    staleTime: STALE_TIME_MS
  });
}
