import { screen, waitFor } from "@testing-library/react-native";
import { errorResponses } from "../homeserver";
import {
  ACCOUNT,
  createTestAppPlatform,
  fillField,
  pressButton,
  renderApp,
  startEmptyHomeserver,
  submitCredentials,
  submitServerAddress
} from "./support";

const LOGIN_ROUTE = { method: "POST", path: "/login" } as const;
const RETRY_AFTER_MS = 322_000;

async function submitRateLimitedSignIn(retryAfterMs = RETRY_AFTER_MS) {
  const server = await startEmptyHomeserver();
  server.faults.respond(LOGIN_ROUTE, errorResponses.rateLimited(retryAfterMs));
  const platform = renderApp(createTestAppPlatform());
  await submitServerAddress(server.baseUrl);
  await submitCredentials(ACCOUNT);
  await screen.findByText(/^Too many attempts/);
  return platform;
}

test.each([
  [43_200, "44 seconds"],
  [322_000, "6 minutes"]
])("a delay of %i ms is rounded up to %s", async (retryAfterMs, expected) => {
  await submitRateLimitedSignIn(retryAfterMs);

  expect(
    screen.getByText(`Too many attempts. Try again in ${expected}.`)
  ).toBeOnTheScreen();
});

test("Sign in is disabled during the delay", async () => {
  await submitRateLimitedSignIn();

  expect(screen.getByRole("button", { name: "Sign in" })).toBeDisabled();
});

test("the user can sign in after the delay", async () => {
  const platform = await submitRateLimitedSignIn();

  await waitFor(() => {
    platform.clock.advanceTime(RETRY_AFTER_MS);
    expect(screen.queryByText(/^Too many attempts/)).toBeNull();
  });
  await pressButton("Sign in");

  expect(await screen.findByText("Verify this device")).toBeOnTheScreen();
});

test("another account can be tried during the delay", async () => {
  await submitRateLimitedSignIn();

  await fillField("Username", "jonas");

  expect(
    await screen.findByRole("button", { name: "Sign in", disabled: false })
  ).toBeOnTheScreen();
});

test("a 503 with Retry-After is not reported as too many attempts", async () => {
  const server = await startEmptyHomeserver();
  server.faults.respond(LOGIN_ROUTE, {
    status: 503,
    headers: { "Retry-After": "120" },
    body: {}
  });
  renderApp(createTestAppPlatform());
  await submitServerAddress(server.baseUrl);

  await submitCredentials(ACCOUNT);

  expect(await screen.findByText(/^Couldn't sign you in/)).toBeOnTheScreen();
});
