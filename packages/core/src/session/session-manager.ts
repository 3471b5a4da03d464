import { createCryptoEngine, type CryptoEngine } from "../crypto";
import { createMatrixClient, postLogout, type JsonObject } from "../matrix";
import { createObservable, createTaskQueue } from "../runtime";
import { createAccountStorage, type StoredAccount } from "./account-storage";
import { createSession } from "./create-session";
import { discoverHomeserver } from "./discovery";
import { SignInError } from "./errors";
import {
  createLoginIdentifier,
  obtainSsoToken,
  requestCredentials
} from "./login";
import type { CorePlatform } from "./platform";
import type {
  Homeserver,
  Session,
  SessionManager,
  SessionState
} from "./types";

interface RunningSession {
  session: Session;
  engine: CryptoEngine;
  controller: AbortController;
}

export function createSessionManager(platform: CorePlatform): SessionManager {
  const state = createObservable<SessionState>({ status: "loading" });
  const storage = createAccountStorage(platform);
  const enqueueTransition = createTaskQueue();
  let runningSession: RunningSession | null = null;
  /** Runs outside the transitions, so that an unreachable homeserver delays no sign-in. */
  let tokenRevocation = Promise.resolve();

  function startSession(
    storedAccount: StoredAccount,
    accessToken: string
  ): RunningSession {
    const { homeserver, userId, deviceId } = storedAccount.account;
    const controller = new AbortController();
    const onTokenRejected = (isSoftLogout: boolean) =>
      void enqueueTransition(() => expireSession(controller, isSoftLogout));
    const engine = createCryptoEngine({
      loadSdk: platform.cryptoRuntime.loadSdk,
      openCryptoStore: storage.openCryptoStore,
      store: storedAccount.store,
      userId,
      deviceId,
      onDeviceKeysLost() {
        void revokeAccessToken(homeserver.baseUrl, accessToken);
        onTokenRejected(false);
      }
    });
    const session = createSession(platform, {
      ...storedAccount,
      accessToken,
      engine,
      signal: controller.signal,
      onTokenRejected
    });
    return { session, engine, controller };
  }

  async function stopSession() {
    const stoppedSession = runningSession;
    runningSession = null;
    stoppedSession?.controller.abort();
    await stoppedSession?.engine.close();
  }

  /** Derives the state from what is stored, and starts the session if it has a token. */
  async function loadState(): Promise<SessionState> {
    const storedAccount = await storage.loadAccount();
    if (!storedAccount) return { status: "signedOut" };
    const { account, accessToken, isDeviceRevoked } = storedAccount;
    if (!accessToken || isDeviceRevoked) return { status: "expired", account };

    runningSession = startSession(storedAccount, accessToken);
    return { status: "signedIn", session: runningSession.session };
  }

  /** Stops the session, changes the storage and enters the state that results. */
  async function reloadState(changeStorage?: () => Promise<void>) {
    try {
      await stopSession();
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
    // Before the store closes, the screens save their drafts and the rejected request's caller records its outcome.
    state.setValue({ status: "loading" });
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

  async function finishPendingSignOut() {
    const token = await storage.finishPendingSignOut();
    if (token)
      tokenRevocation = revokeAccessToken(token.baseUrl, token.accessToken);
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
    await reloadState(async () => {
      // The stored keys are useless if the homeserver has assigned another device ID.
      if (previous && previous.account.deviceId !== deviceId)
        await storage.expireAccessToken(false);
      await storage.saveSignIn({ homeserver, userId, deviceId }, accessToken);
    });
  }

  return {
    state,

    restoreSession: () =>
      enqueueTransition(async () => {
        if (!runningSession) await reloadState(finishPendingSignOut);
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
      const session = runningSession?.session;
      storage.beginSignOut(session?.account.homeserver.baseUrl ?? "");
      await session?.security.backup.flushPendingKeys();
      await session?.push.removePusher();
      await enqueueTransition(() => {
        state.setValue({ status: "loading" });
        return reloadState(finishPendingSignOut);
      });
      await tokenRevocation;
    },

    closeSession: () =>
      enqueueTransition(async () => {
        state.setValue({ status: "loading" });
        await stopSession();
        await storage.closeDatabase();
      })
  };
}
