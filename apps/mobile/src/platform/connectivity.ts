import NetInfo from "@react-native-community/netinfo";
import { createObservable } from "@sheaf/core/runtime";
import type { CorePlatform } from "@sheaf/core/session";

/** An unknown state counts as connected, so that a request is attempted. */
export function createConnectivity(): Pick<
  CorePlatform,
  "connectivity" | "isUnmetered"
> {
  // By default NetInfo polls a Google server from its first subscription on.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const connectivity = createObservable(true);
  const isUnmetered = createObservable(false);
  // Not `isInternetReachable`: a homeserver on the local network works without the internet.
  NetInfo.addEventListener(state => {
    connectivity.setValue(state.type === "unknown" || state.isConnected);
    isUnmetered.setValue(state.details?.isConnectionExpensive === false);
  });
  return { connectivity, isUnmetered };
}
