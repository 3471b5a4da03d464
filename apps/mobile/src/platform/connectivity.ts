import NetInfo from "@react-native-community/netinfo";
import { createObservable, type Observable } from "@sheaf/core/runtime";

/** An unknown state counts as connected, so that a request is attempted. */
export function createConnectivity(): Observable<boolean> {
  // By default NetInfo polls a Google server from its first subscription on.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const connectivity = createObservable(true);
  // Not `isInternetReachable`: a homeserver on the local network works without the internet.
  NetInfo.addEventListener(state => {
    connectivity.setValue(state.type === "unknown" || state.isConnected);
  });
  return connectivity;
}
