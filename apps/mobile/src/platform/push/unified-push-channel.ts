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
  /** Set while the listeners handle it. Asking a slow distributor again would repeat the report endlessly. */
  let endpointReport: { endpoint: string | null } | null = null;

  async function handleEvent(message: PushMessage) {
    if (message.kind === "wake") return messages.emit(message);
    if (resolveRegistration) return resolveRegistration(message.endpoint);
    endpointReport = message;
    await messages.emit(message);
    if (endpointReport === message) endpointReport = null;
  }

  // UnifiedPushService.kt builds the task's data.
  AppRegistry.registerHeadlessTask("UnifiedPushEvent", () => handleEvent);

  /** The distributor answers with a broadcast, which arrives as a task. */
  async function requestEndpoint(): Promise<string | null> {
    if (endpointReport) return endpointReport.endpoint;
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
