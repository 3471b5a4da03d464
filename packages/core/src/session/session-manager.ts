import { createMatrixClient, postLogout, type JsonObject } from "../matrix";
import { createObservable, createTaskQueue } from "../runtime";
import { createAccountStorage } from "./account-storage";
import { createSession } from "./create-session";
import { discoverHomeserver } from "./discovery";
import { SignInError } from "./errors";
import {
  createLoginIdentifier,
  obtainSsoToken,
  requestCredentials
} from "./login";
import type { CorePlatform } from "./platform";
import type { Homeserver, SessionManager, SessionState } from "./types";

interface RunningSession {
  controller: AbortController;
  baseUrl: string;
  accessToken: string;
}

export function createSessionManager(platform: CorePlatform): SessionManager {
  const state = createObservable<SessionState>({ status: "loading" });
  const storage = createAccountStorage(platform);
  const enqueueTransition = createTaskQueue();
  let runningSession: RunningSession | null = null;

  function stopSession() {
    runningSession?.controller.abort();
    runningSession = null;
  }

  /** Derives the state from what is stored, and starts the session if it has a token. */
  async function loadState(): Promise<SessionState> {
    const storedAccount = await storage.loadAccount();
    if (!storedAccount) return { status: "signedOut" };
    const { account, accessToken } = storedAccount;
    if (!accessToken) return { status: "expired", account };

    const controller = new AbortController();
    runningSession = {
      controller,
      baseUrl: account.homeserver.baseUrl,
      accessToken
    };
    const session = createSession(platform, {
      ...storedAccount,
      accessToken,
      signal: controller.signal,
      onTokenRejected: isSoftLogout =>
        void enqueueTransition(() => expireSession(controller, isSoftLogout))
    });
    return { status: "signedIn", session };
  }

  /** Stops the session, changes the storage and enters the state that results. */
  async function reloadState(changeStorage?: () => Promise<void>) {
    stopSession();
    try {
      await changeStorage?.();
      state.setValue(await loadState());
    } catch (error) {
      platform.logger.error("session.storageUnavailable", error);
      state.setValue({ status: "unavailable" });
    }
  }

  async function expireSession(
    controller: AbortController,
    isSoftLogout: boolean
  ) {
    if (controller.signal.aborted) return;
    // The rejected request's caller records its outcome before the store closes.
    await platform.clock.waitFor(0);
    await reloadState(() => storage.expireAccessToken(isSoftLogout));
  }

  async function revokeAccessToken(baseUrl: string, accessToken: string) {
    try {
      await postLogout(createMatrixClient({ baseUrl, accessToken }));
    } catch (error) {
      platform.logger.warn("session.logoutFailed", error);
    }
  }

  async function signInWithBody(homeserver: Homeserver, body: JsonObject) {
    const previous = await storage.loadAccount();
    const { userId, deviceId, accessToken } = await requestCredentials(
      homeserver.baseUrl,
      {
        ...body,
        device_id: previous?.isDeviceRevoked
          ? undefined
          : previous?.account.deviceId,
        initial_device_display_name: `Sheaf on ${platform.getDeviceName()}`
      }
    );
    if (previous && previous.account.userId !== userId) {
      await revokeAccessToken(homeserver.baseUrl, accessToken);
      throw new SignInError(
        "differentUser",
        `The stored data belongs to ${previous.account.userId}, not ${userId}`
      );
    }
    await reloadState(() =>
      storage.saveSignIn({ homeserver, userId, deviceId }, accessToken)
    );
  }

  return {
    state,

    restoreSession: () =>
      enqueueTransition(async () => {
        if (!runningSession) await reloadState();
      }),

    discoverHomeserver: (address, options) =>
      discoverHomeserver(address, {
        allowPlainHttp: options?.allowPlainHttp ?? false,
        isConnected: platform.connectivity.getValue()
      }),

    signInWithPassword: (homeserver, username, password) =>
      enqueueTransition(() =>
        signInWithBody(homeserver, {
          type: "m.login.password",
          identifier: createLoginIdentifier(username),
          password
        })
      ),

    async signInWithSso(homeserver) {
      const token = await obtainSsoToken(homeserver.baseUrl, platform);
      await enqueueTransition(() =>
        signInWithBody(homeserver, { type: "m.login.token", token })
      );
    },

    async signOut() {
      const endedSession = await enqueueTransition(async () => {
        const session = runningSession;
        state.setValue({ status: "loading" });
        await reloadState(() => storage.deleteAllData());
        return session;
      });
      if (endedSession)
        await revokeAccessToken(endedSession.baseUrl, endedSession.accessToken);
    },

    closeSession: () =>
      enqueueTransition(async () => {
        stopSession();
        state.setValue({ status: "loading" });
        await storage.closeDatabase();
      })
  };
}
