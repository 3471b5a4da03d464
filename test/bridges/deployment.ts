import { randomUUID } from "node:crypto";
import {
  startHomeserver,
  type Account,
  type AppserviceRegistration,
  type FakeHomeserver,
  type HomeserverOptions,
  type TestHomeserver
} from "../homeserver";
import {
  createBridgeRegistration,
  doublePuppetRegistration
} from "./appservice";
import type { BridgeContext, BridgeSettings } from "./context";
import { bridgeDefinitions, type BridgeName } from "./definitions";
import { startBridge, type FakeBridge } from "./fake-bridge";
import { MatrixUser } from "./matrix-user";

export interface DeploymentOptions extends BridgeSettings {
  /** Defaults to `ana` with a random password. */
  account?: Account;
}

interface NewMatrixUser extends Partial<Account> {
  username: string;
  avatarUrl?: string;
}

/** A homeserver with one user who is logged in on every bridge, and no rooms. */
export interface Deployment<
  Homeserver extends TestHomeserver = FakeHomeserver
> {
  homeserver: Homeserver;
  account: Account;
  /** The owner of `account`, acting without a device. */
  user: MatrixUser;
  bridges: Record<BridgeName, FakeBridge>;
  createMatrixUser(newUser: NewMatrixUser): Promise<MatrixUser>;
  close(): Promise<void>;
}

async function createMatrixUser(
  homeserver: TestHomeserver,
  { avatarUrl, password = randomUUID(), ...account }: NewMatrixUser
): Promise<MatrixUser> {
  const userId = await homeserver.registerUser({ ...account, password });
  const user = new MatrixUser(homeserver, {
    userId,
    asToken: doublePuppetRegistration.asToken
  });
  await user.setProfile({ avatar_url: avatarUrl });
  return user;
}

async function startBridges(
  options: Omit<BridgeContext, "bot" | "definition">
): Promise<Deployment["bridges"]> {
  const entries = await Promise.all(
    Object.entries(bridgeDefinitions).map(async ([name, definition]) => [
      name,
      await startBridge({ ...options, definition })
    ])
  );
  return Object.fromEntries(entries);
}

/** `startServer` starts the fake homeserver or Synapse with the given registrations. */
export async function createDeployment<Homeserver extends TestHomeserver>(
  startServer: (appservices: AppserviceRegistration[]) => Promise<Homeserver>,
  {
    account = { username: "ana", password: randomUUID(), displayName: "Ana" },
    ...settings
  }: DeploymentOptions = {}
): Promise<Deployment<Homeserver>> {
  const homeserver = await startServer([
    doublePuppetRegistration,
    ...Object.values(bridgeDefinitions).map(createBridgeRegistration)
  ]);
  try {
    const user = await createMatrixUser(homeserver, account);
    return {
      homeserver,
      account,
      user,
      bridges: await startBridges({ homeserver, user, settings }),
      createMatrixUser: newUser => createMatrixUser(homeserver, newUser),
      close: () => homeserver.close()
    };
  } catch (error) {
    await homeserver.close();
    throw error;
  }
}

/** Starts a deployment on the fake homeserver. */
export function startDeployment({
  homeserver = {},
  ...options
}: DeploymentOptions & {
  homeserver?: HomeserverOptions;
} = {}): Promise<Deployment> {
  return createDeployment(
    appservices =>
      startHomeserver({
        ...homeserver,
        appservices: [...appservices, ...(homeserver.appservices ?? [])]
      }),
    options
  );
}
