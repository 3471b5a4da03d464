import { createApp } from "./app";
import { listenOnLoopback } from "./listener";
import { startFaultProxy, type FaultProxy } from "./proxy/start-proxy";
import { completeSsoLogin } from "./routes/sso";
import { createDefaultSettings, type HomeserverSettings } from "./settings";
import { createStore, type Store } from "./store";
import type { Account, AppserviceRegistration, TestHomeserver } from "./types";

export interface HomeserverOptions {
  /** Defaults to `example.org`. */
  serverName?: string;
  /** Defaults to an ephemeral port. */
  port?: number;
  accounts?: Account[];
  appservices?: AppserviceRegistration[];
  settings?: Partial<HomeserverSettings>;
}

interface TokenExpiry {
  userId: string;
  /** A soft logout keeps the user's devices; otherwise they are deleted. */
  softLogout: boolean;
}

export interface FakeHomeserver extends TestHomeserver, FaultProxy {
  settings: HomeserverSettings;
  completeSsoLogin: typeof completeSsoLogin;
  /** Also ends the open long-polls, so that a syncing client notices at once. */
  expireTokens(expiry: TokenExpiry): void;
}

function expireTokens(
  { users, stream }: Store,
  { userId, softLogout }: TokenExpiry
): void {
  const user = users.get(userId);
  stream.releaseWaiters();
  for (const device of user.devices.values()) {
    if (softLogout) users.expireSessions(device);
    else users.deleteDevice(user, device.deviceId);
  }
}

export async function startHomeserver(
  options: HomeserverOptions = {}
): Promise<FakeHomeserver> {
  const {
    serverName = "example.org",
    accounts = [],
    appservices = []
  } = options;
  const settings = { ...createDefaultSettings(), ...options.settings };
  const store = createStore({ serverName, settings, appservices });
  accounts.forEach(account => store.users.create(account));

  const listener = await listenOnLoopback(createApp(store));
  const proxy = await startFaultProxy(listener.url, options.port).catch(
    async (error: unknown) => {
      await listener.close();
      throw error;
    }
  );
  const closeController = new AbortController();
  return {
    ...proxy,
    serverName,
    settings,
    internalUrl: listener.url,
    registerUser: async account => store.users.create(account).userId,
    completeSsoLogin,
    expireTokens: expiry => expireTokens(store, expiry),
    closeSignal: closeController.signal,
    async close() {
      closeController.abort();
      await proxy.close();
      await listener.close();
    }
  };
}
