import { SCREEN_READ_DELAY_MS } from "@sheaf/core/runtime";
import { screen, waitFor } from "@testing-library/react-native";
import { errorResponses, type InjectedResponse } from "../homeserver";
import {
  ACCOUNT,
  createTestAppPlatform,
  pressButton,
  renderSignedInApp,
  setAppState,
  startEmptyHomeserver
} from "./support";

const UNREACHABLE_MESSAGE = "Can't reach your server";
const HOUR_MS = 3_600_000;

/** Every sync gets `response`, the time is constant, and no backoff ends by itself. */
async function renderWithFailingSync(response: InjectedResponse) {
  const server = await startEmptyHomeserver();
  server.faults.respond({ path: "/sync", times: Infinity }, response);
  const platform = createTestAppPlatform();
  jest.spyOn(platform.clock, "getTime").mockReturnValue(Date.now());
  const { waitFor: waitForDuration } = platform.clock;
  platform.clock.waitFor = (durationMs, signal) =>
    waitForDuration(durationMs > SCREEN_READ_DELAY_MS ? HOUR_MS : 0, signal);
  await renderSignedInApp(server, ACCOUNT, platform);
  return server;
}

test("a proxy's 401 shows a banner instead of Sign-in", async () => {
  await renderWithFailingSync(errorResponses.proxyUnauthorized);

  expect(await screen.findByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
});

test("a 429 shows the remaining delay", async () => {
  await renderWithFailingSync(errorResponses.rateLimited(59_000));

  expect(
    await screen.findByText("Server is busy. Retrying in 59 s")
  ).toBeOnTheScreen();
});

test("a locked account is named as the cause", async () => {
  await renderWithFailingSync({
    status: 401,
    body: { errcode: "M_USER_LOCKED", soft_logout: true }
  });

  expect(await screen.findByText(/has locked this account/)).toBeOnTheScreen();
});

test("Retry syncs without waiting for the backoff", async () => {
  const server = await renderWithFailingSync(errorResponses.badGateway);
  await screen.findByText(UNREACHABLE_MESSAGE);
  server.faults.clear();

  await pressButton("Retry");

  await waitFor(() =>
    expect(screen.queryByText(UNREACHABLE_MESSAGE)).not.toBeOnTheScreen()
  );
});

test("returning to the foreground syncs without waiting for the backoff", async () => {
  const server = await renderWithFailingSync(errorResponses.badGateway);
  await screen.findByText(UNREACHABLE_MESSAGE);
  setAppState("background");
  server.faults.clear();

  setAppState("active");

  await waitFor(() =>
    expect(screen.queryByText(UNREACHABLE_MESSAGE)).not.toBeOnTheScreen()
  );
});
