import {
  createMatrixClient,
  createOnlineJobFactory,
  fetchProfile,
  readString
} from "../matrix";
import { createMediaService } from "../media";
import { createTimelineService } from "../messages";
import { createOutboxService, createPlaintextSender } from "../outbox";
import { createObservable } from "../runtime";
import {
  applySyncResponse,
  createHistoryService,
  startSyncLoop
} from "../sync";
import { createThreadService, startProfilePhoneJob } from "../threads";
import type { StoredAccount } from "./account-storage";
import type { CorePlatform } from "./platform";
import type { Session } from "./types";

interface SessionOptions extends StoredAccount {
  accessToken: string;
  /** Stops all of the session's requests and background work. */
  signal: AbortSignal;
  onTokenRejected: (isSoftLogout: boolean) => void;
}

/** The composition root. Each service declares the part of `dependencies` that it uses. */
export function createSession(
  platform: CorePlatform,
  options: SessionOptions
): Session {
  const { account, store, syncToken, accessToken, signal, onTokenRejected } =
    options;
  const { homeserver, userId, deviceId } = account;

  const client = createMatrixClient({
    baseUrl: homeserver.baseUrl,
    accessToken,
    signal,
    onTokenRejected
  });
  const isOnline = createObservable(false);
  const createJob = createOnlineJobFactory({ ...platform, isOnline, signal });
  const sendEvent = createPlaintextSender(store, client);
  const dependencies = {
    ...platform,
    store,
    client,
    userId,
    deviceId,
    isOnline,
    createJob,
    sendEvent,
    signal
  };

  startProfilePhoneJob(dependencies);
  const syncLoop = startSyncLoop({
    ...dependencies,
    syncToken,
    applyResponse: response => applySyncResponse(response, dependencies)
  });

  return {
    account,
    changes: store.changes,
    sync: { ...syncLoop, ...createHistoryService(dependencies) },
    threads: createThreadService(dependencies),
    timeline: createTimelineService(store),
    outbox: createOutboxService(dependencies),
    media: createMediaService(dependencies),
    async fetchOwnProfile() {
      const profile = (await fetchProfile(client, userId)) ?? {};
      return {
        displayName: readString(profile, "displayname"),
        avatarUrl: readString(profile, "avatar_url")
      };
    }
  };
}
