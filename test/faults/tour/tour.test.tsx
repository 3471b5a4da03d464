import { inspect } from "node:util";
import { LOGIN_INPUTS } from "../../bridges";
import { startFakeAiServer } from "../../fakes/fake-ai-server";
import { startPushGateway } from "../../fakes/push-gateway";
import { listenOnLoopback } from "../../homeserver/listener";
import { createTestAppPlatform } from "../../screens/support";
import { registerCleanup, startTestDeployment } from "../../support";
import { recordRequestUrls } from "../../support/request-recorder";
import {
  waitForDataInEveryStore,
  waitForNoStoredData
} from "../../support/stored-data";
import { PRIVATE_TEXT } from "./incoming-content";
import { runTour, type TourSetup } from "./run-tour";

const CONSOLE_METHODS = ["debug", "log", "info", "warn", "error"] as const;

type FinishedTour = Awaited<ReturnType<typeof runTour>>;

async function startServers(): Promise<TourSetup> {
  const platform = createTestAppPlatform();
  const aiServer = await startFakeAiServer();
  const gateway = await startPushGateway(
    payload =>
      void platform.pushChannels.unifiedpush.playScript({
        kind: "wake",
        payload
      })
  );
  const foreignServer = await listenOnLoopback((_, response) => response.end());
  for (const server of [aiServer, gateway, foreignServer])
    registerCleanup(() => server.close());
  return {
    deployment: await startTestDeployment(),
    platform,
    aiServer,
    gateway,
    foreignUrl: foreignServer.url
  };
}

function assertOnlyConfiguredHosts(tour: FinishedTour, requestUrls: string[]) {
  const { baseUrl, internalUrl } = tour.deployment.homeserver;
  const origins = new Set(requestUrls.map(url => new URL(url).origin));
  // The fake bridges run in this process too.
  origins.delete(internalUrl);

  expect(origins).toEqual(
    new Set([baseUrl, tour.aiServer.url, new URL(tour.gateway.endpoint).origin])
  );
  expect(tour.aiRequestCountWhileOff).toBe(0);
  expect(tour.imageUris.filter(uri => !uri.startsWith("file://"))).toEqual([]);
}

function assertTokenStaysOnHomeserver({ platform, aiServer }: FinishedTour) {
  const accessToken = platform.secretStore.secrets.get("accessToken");

  expect(JSON.stringify(aiServer.requests)).not.toContain(accessToken);
}

function listPrivateValues({
  platform,
  deployment,
  recoveryKey
}: FinishedTour) {
  return [
    ...platform.secretStore.secrets.values(),
    deployment.account.password,
    LOGIN_INPUTS.password,
    recoveryKey,
    PRIVATE_TEXT
  ];
}

/** Gives the log an entry, for an error whose message quotes `privateValues`. */
async function failSync(tour: FinishedTour, privateValues: string[]) {
  const { faults } = tour.deployment.homeserver;
  faults.respond(
    { path: "/sync", times: Infinity },
    { status: 500, body: { errcode: "M_UNKNOWN", error: privateValues.join() } }
  );
  await tour.session.sync.syncNow();
  faults.clear();
}

// One test, because the tour takes seconds.
test("a tour of the app contacts only configured hosts, logs nothing private and leaves no data after sign-out", async () => {
  const consoleSpies = CONSOLE_METHODS.map(name => jest.spyOn(console, name));
  const requestUrls = recordRequestUrls();
  const tour = await runTour(await startServers());
  const { platform } = tour;
  const privateValues = listPrivateValues(tour);
  assertTokenStaysOnHomeserver(tour);
  await failSync(tour, privateValues);
  await waitForDataInEveryStore(platform);

  await tour.sessionManager.signOut();

  await waitForNoStoredData(platform);
  assertOnlyConfiguredHosts(tour, requestUrls);
  const log = inspect(
    [platform.logEntries, consoleSpies.map(spy => spy.mock.calls)],
    { depth: null, maxArrayLength: null, maxStringLength: null }
  );
  expect(log).toContain("MatrixError 500");
  expect(privateValues.filter(value => log.includes(value))).toEqual([]);
});
