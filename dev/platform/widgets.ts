import type { Snapshot, Widgets } from "@sheaf/core/companion";
import { createAsyncEmitter } from "@sheaf/core/runtime";

export const WIDGET_CHANNEL_NAME = "widgets";

/** Sends each snapshot to /widgets.html, which asks for the current one when it opens. */
export function createBrowserWidgets(): Widgets {
  const channel = new BroadcastChannel(WIDGET_CHANNEL_NAME);
  const refreshRequests = createAsyncEmitter<void>();
  let currentSnapshot: Snapshot | null = null;

  channel.onmessage = async () => {
    await refreshRequests.emit();
    channel.postMessage(currentSnapshot);
  };

  return {
    async showSnapshot(snapshot) {
      currentSnapshot = snapshot;
      channel.postMessage(snapshot);
    },
    onRefreshRequest: refreshRequests.subscribe
  };
}
