import type { PushChannel } from "@sheaf/core/push";
import type { BackgroundRefresh } from "../background-fetch";

/** Sync mode on iOS. */
export function createBackgroundRefreshChannel(
  refresh: BackgroundRefresh
): PushChannel {
  return {
    async register() {
      await refresh.startRefresh();
      return { endpoint: null, keepsConnection: false };
    },
    unregister: () => refresh.stopRefresh(),
    onMessage: listener =>
      refresh.onRefresh(() => listener({ kind: "wake", payload: "" }))
  };
}
