import {
  deletePusher,
  fetchPusherEndpoints,
  setPusher,
  type MatrixClient
} from "../matrix";
import type { LocalNotifications } from "../notifications";
import type { PreferenceService } from "../preferences";
import type { Logger, Observable } from "../runtime";
import { discoverGateway, getGatewayUrl } from "./gateway";
import type { PushChannels, PushStep } from "./types";

export interface RegistrationDependencies {
  pushChannels: PushChannels;
  localNotifications: LocalNotifications;
  preferences: PreferenceService;
  client: MatrixClient;
  isOnline: Observable<boolean>;
  getDeviceName: () => string;
  logger: Logger;
  signal: AbortSignal;
}

export interface RegistrationResult {
  failedStep: PushStep | null;
  keepsConnection: boolean;
}

/** Resolves with whether the homeserver has deleted this device's pusher. */
export async function tryDeletePusher({
  preferences,
  client,
  isOnline,
  logger
}: RegistrationDependencies): Promise<boolean> {
  const { distributorEndpoint } = preferences.getValue();
  if (!distributorEndpoint || !isOnline.getValue()) return false;
  try {
    await deletePusher(client, distributorEndpoint);
    return true;
  } catch (error) {
    logger.warn("push.pusherRemovalFailed", error);
    return false;
  }
}

/** While offline, or after a failure, the endpoint stays stored for the next attempt. */
async function removeStoredPusher(dependencies: RegistrationDependencies) {
  if (await tryDeletePusher(dependencies))
    dependencies.preferences.updatePreferences({ distributorEndpoint: null });
}

/** Returns the step that failed, or null. */
async function registerUnifiedPush(
  dependencies: RegistrationDependencies
): Promise<PushStep | null> {
  const { pushChannels, preferences, client, isOnline, signal } = dependencies;
  let step: PushStep = "distributor";
  try {
    const endpoint = (await pushChannels.unifiedpush?.register())?.endpoint;
    if (!endpoint) return step;
    const isUnchanged = endpoint === preferences.getValue().distributorEndpoint;
    if (!isOnline.getValue()) return isUnchanged ? null : "homeserver";

    // The homeserver deletes a pusher that the gateway has rejected.
    step = "homeserver";
    if (!isUnchanged) await removeStoredPusher(dependencies);
    else if ((await fetchPusherEndpoints(client)).includes(endpoint))
      return null;

    step = "gateway";
    await discoverGateway(endpoint, signal);

    step = "pusher";
    // Stored first, so that a pusher whose response is lost can still be removed.
    preferences.updatePreferences({ distributorEndpoint: endpoint });
    await setPusher(client, {
      endpoint,
      gatewayUrl: getGatewayUrl(endpoint),
      deviceName: dependencies.getDeviceName()
    });
    return null;
  } catch (error) {
    dependencies.logger.warn(`push.${step}Failed`, error);
    return step;
  }
}

async function registerSync({
  pushChannels,
  logger
}: RegistrationDependencies): Promise<RegistrationResult> {
  try {
    const { keepsConnection } = await pushChannels.sync.register();
    return { failedStep: null, keepsConnection };
  } catch (error) {
    logger.warn("push.backgroundFailed", error);
    return { failedStep: "background", keepsConnection: false };
  }
}

/** Registers the preferred channel and unregisters the other. UnifiedPush falls back to sync. */
export async function registerChannel(
  dependencies: RegistrationDependencies
): Promise<RegistrationResult> {
  const { pushChannels, localNotifications, preferences } = dependencies;
  const hasPermission = await localNotifications.hasPermission();
  const prefersUnifiedPush = preferences.getValue().pushMode === "unifiedpush";

  if (hasPermission && prefersUnifiedPush) {
    const failedStep = await registerUnifiedPush(dependencies);
    if (failedStep && !dependencies.signal.aborted)
      return { ...(await registerSync(dependencies)), failedStep };
    await pushChannels.sync.unregister();
    return { failedStep, keepsConnection: false };
  }

  await removeStoredPusher(dependencies);
  // Unregistering also forgets which distributor the user has selected.
  if (!prefersUnifiedPush) await pushChannels.unifiedpush?.unregister();
  if (hasPermission && !dependencies.signal.aborted)
    return registerSync(dependencies);
  await pushChannels.sync.unregister();
  return { failedStep: "permission", keepsConnection: false };
}
