import type { PushChannel, PushMessage } from "@sheaf/core/push";
import { createAsyncEmitter } from "@sheaf/core/runtime";
import { AppRegistry } from "react-native";
import type { Spec } from "../../../specs/NativePushAndroid";

/** Sync mode on Android. JavaScript timers run in the background only while the service's task is pending. */
export function createSyncServiceChannel(
  nativePush: Pick<Spec, "startSyncService" | "stopSyncService">
): PushChannel {
  const messages = createAsyncEmitter<PushMessage>();
  const taskResolvers: (() => void)[] = [];
  let isUnregistered = false;

  AppRegistry.registerHeadlessTask("SyncConnection", () => async () => {
    // After a reboot this opens the session, which then registers or unregisters the channel.
    await messages.emit({ kind: "wake", payload: "" });
    if (!isUnregistered)
      await new Promise<void>(resolve => taskResolvers.push(resolve));
  });

  return {
    async register() {
      isUnregistered = false;
      await nativePush.startSyncService();
      return { endpoint: null, keepsConnection: true };
    },
    async unregister() {
      isUnregistered = true;
      for (const resolve of taskResolvers.splice(0)) resolve();
      await nativePush.stopSyncService();
    },
    onMessage: messages.subscribe
  };
}
