import type { PushChannel, PushMessage } from "@sheaf/core/push";
import { createAsyncEmitter } from "@sheaf/core/runtime";
import BackgroundFetch from "react-native-background-fetch";

/** The least that iOS accepts. It chooses the real interval from the user's habits. */
const MIN_INTERVAL_MINUTES = 15;

/** Sync mode on iOS. */
export function createBackgroundRefreshChannel(): PushChannel {
  const messages = createAsyncEmitter<PushMessage>();
  let isConfigured = false;

  async function runRefresh(taskId: string) {
    try {
      await messages.emit({ kind: "wake", payload: "" });
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  return {
    async register() {
      const status = await BackgroundFetch.status();
      if (status !== BackgroundFetch.STATUS_AVAILABLE)
        throw new Error(`Background refresh is unavailable: status ${status}`);
      // Configuring again would postpone the next refresh.
      if (!isConfigured) {
        await BackgroundFetch.configure(
          { minimumFetchInterval: MIN_INTERVAL_MINUTES },
          taskId => void runRefresh(taskId),
          taskId => BackgroundFetch.finish(taskId)
        );
        isConfigured = true;
      }
      return { endpoint: null, keepsConnection: false };
    },
    async unregister() {
      isConfigured = false;
      await BackgroundFetch.stop();
    },
    onMessage: messages.subscribe
  };
}
