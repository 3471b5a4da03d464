import { useQuery } from "@tanstack/react-query";
import { useIsServerReachable, useSession } from "../../app/hooks";

/** Keeps its last result while the homeserver is unreachable. */
function useServerQuery<Result>(
  name: string,
  fetchResult: () => Promise<Result>
) {
  return useQuery({
    queryKey: ["security", name],
    queryFn: fetchResult,
    enabled: useIsServerReachable(),
    staleTime: 0
  });
}

export function useRecoveryOptions() {
  return useServerQuery(
    "recoveryOptions",
    useSession().security.recovery.fetchOptions
  );
}

export function useDevices() {
  return useServerQuery("devices", useSession().security.devices.fetchDevices);
}

export function useBackupOverview() {
  const { backup, recovery } = useSession().security;
  return useServerQuery("backupOverview", async () => {
    const [status, options] = await Promise.all([
      backup.fetchStatus(),
      recovery.fetchOptions()
    ]);
    return { status, options };
  });
}

/** Undefined while it is read from the database. */
export function useIsDeviceVerified(): boolean | undefined {
  const { trust } = useSession().security;
  return useQuery({
    queryKey: ["security", "isDeviceVerified"],
    queryFn: trust.isDeviceVerified
  }).data;
}
