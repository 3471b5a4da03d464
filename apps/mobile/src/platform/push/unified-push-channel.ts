import type { PushMessage, UnifiedPushChannel } from "@sheaf/core/push";
import { createAsyncEmitter } from "@sheaf/core/runtime";
import { AppRegistry } from "react-native";
import type { Spec } from "../../../specs/NativePushAndroid";

const REGISTRATION_TIMEOUT_MS = 15_000;

export function createUnifiedPushChannel(
  nativePush: Pick<
    Spec,
    | "listDistributors"
    | "selectDistributor"
    | "registerUnifiedPush"
    | "unregisterUnifiedPush"
  >
): UnifiedPushChannel {
  const messages = createAsyncEmitter<PushMessage>();
  let resolveRegistration: ((endpoint: string | null) => void) | null = null;

  // UnifiedPushService.kt builds the task's data.
  AppRegistry.registerHeadlessTask(
    "UnifiedPushEvent",
    () => async (message: PushMessage) => {
      if (message.kind === "endpoint" && resolveRegistration)
        resolveRegistration(message.endpoint);
      else await messages.emit(message);
    }
  );

  /** The distributor answers with a broadcast, which arrives as a task. */
  async function requestEndpoint(): Promise<string | null> {
    const answer = new Promise<string | null>(resolve => {
      resolveRegistration = resolve;
    });
    const timer = setTimeout(
      () => resolveRegistration?.(null),
      REGISTRATION_TIMEOUT_MS
    );
    try {
      await nativePush.registerUnifiedPush();
      return await answer;
    } finally {
      clearTimeout(timer);
      resolveRegistration = null;
    }
  }

  return {
    async register() {
      const endpoint = await requestEndpoint();
      if (!endpoint) throw new Error("The distributor returned no endpoint");
      return { endpoint, keepsConnection: false };
    },
    unregister: () => nativePush.unregisterUnifiedPush(),
    onMessage: messages.subscribe,
    listDistributors: () => nativePush.listDistributors(),
    selectDistributor: id => nativePush.selectDistributor(id)
  };
}
