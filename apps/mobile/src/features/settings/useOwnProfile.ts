import { useQuery } from "@tanstack/react-query";
import { useSession } from "../../app/hooks";

const STALE_TIME_MS = 5 * 60_000;

/** Asks the homeserver, so it has no data when the app starts offline. */
export function useOwnProfile() {
  const session = useSession();
  return useQuery({
    queryKey: ["ownProfile"],
    queryFn: () => session.fetchOwnProfile(),
    staleTime: STALE_TIME_MS
  });
}
