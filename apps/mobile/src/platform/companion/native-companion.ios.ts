import type {
  CompanionPlatform,
  IncomingReply,
  WatchLink,
  Widgets
} from "@sheaf/core/companion";
import { createAsyncEmitter } from "@sheaf/core/runtime";
import {
  getIsWatchAppInstalled,
  getReachability,
  updateApplicationContext,
  watchEvents
} from "react-native-watch-connectivity";
import NativeWidgets from "../../../specs/NativeWidgetsIOS";
import { runWithBackgroundTime } from "../background-time";

const widgets: Widgets = {
  showSnapshot: snapshot =>
    runWithBackgroundTime(() =>
      NativeWidgets.saveSnapshot(
        JSON.stringify(snapshot),
        snapshot.unreadThreads.flatMap(row => row.avatarUri ?? [])
      )
    ),
  // The widget extension draws the saved snapshot without starting the app.
  onRefreshRequest: () => () => {}
};

/** Values travel to the watch as JSON text, because a property list cannot hold null. */
function createWatchLink(): WatchLink {
  const refreshRequests = createAsyncEmitter<void>();
  const replies = createAsyncEmitter<IncomingReply>();
  const requestRefresh = () => void runWithBackgroundTime(refreshRequests.emit);

  // The library holds back the message that launched the app until it has a listener.
  watchEvents.addListener("message", (message, sendResponse) => {
    if (message.refresh) return requestRefresh();
    void runWithBackgroundTime(() =>
      replies.emit({
        request: message.reply,
        sendResult: result => sendResponse?.({ result: JSON.stringify(result) })
      })
    );
  });
  watchEvents.addListener("installed", isInstalled => {
    if (isInstalled) requestRefresh();
  });

  return {
    isAppInstalled: getIsWatchAppInstalled,
    isAppOpen: getReachability,
    sendSnapshot: snapshot =>
      updateApplicationContext({ snapshot: JSON.stringify(snapshot) }),
    onRefreshRequest: refreshRequests.subscribe,
    onReply: replies.subscribe
  };
}

export function createCompanionPlatform(): CompanionPlatform {
  return { widgets, watch: createWatchLink() };
}
