import {
  startHomeserver,
  type Account,
  type FakeHomeserver,
  type HomeserverSettings
} from "../../homeserver";

export const ACCOUNT: Account = {
  username: "ana",
  password: "correct horse",
  displayName: "Ana Keller"
};

export const USER_ID = "@ana:example.org";

const runningServers: FakeHomeserver[] = [];

afterEach(() =>
  Promise.all(runningServers.splice(0).map(server => server.close()))
);

/** Starts a homeserver with `ACCOUNT` and no rooms, and closes it after the test. */
export async function startEmptyHomeserver(
  settings?: Partial<HomeserverSettings>
): Promise<FakeHomeserver> {
  const server = await startHomeserver({ accounts: [ACCOUNT], settings });
  runningServers.push(server);
  return server;
}
