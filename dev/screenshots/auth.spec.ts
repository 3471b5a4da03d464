import {
  expect,
  getButton,
  getField,
  openSignIn,
  signIn,
  submitCredentials,
  submitServerAddress,
  waitForSyncedInbox,
  waitForText
} from "../../test/e2e/support";
import { errorResponses } from "../../test/homeserver";
import { test } from "./fixtures";

test("server setup", async ({ page, demo, homeserver, screenshots }) => {
  await page.goto("/");
  await waitForText(page, "Server address");
  await screenshots.captureState("server");

  await submitServerAddress(page, "http://sheaf.invalid");
  await waitForText(page, "Connect without encryption?");
  await screenshots.captureState("server-plain-http");
  await getButton(page, "Cancel").click();

  homeserver.faults.holdResponse({ method: "GET" });
  await submitServerAddress(page, demo.baseUrl);
  await waitForText(page, "Looking for your server…");
  await screenshots.captureState("server-loading");

  homeserver.faults.setReachable(false);
  await waitForText(page, "Server not reachable");
  await screenshots.captureState("server-unreachable");

  homeserver.faults.clear();
  homeserver.settings.versions = ["r0.6.1"];
  await getButton(page, "Retry").click();
  await waitForText(page, "This server is too old");
  await getButton(page, "Details").click();
  await screenshots.captureState("server-too-old");
});

test("sign-in", async ({ page, context, demo, homeserver, screenshots }) => {
  const loginRoute = { method: "POST", path: "/login" } as const;
  await openSignIn(page, demo.baseUrl);
  await screenshots.captureState("sign-in");

  const loginResponse = homeserver.faults.holdResponse(loginRoute);
  await submitCredentials(page, { ...demo, password: "incorrect" });
  await expect(getField(page, "Password")).not.toBeEditable();
  await screenshots.captureState("sign-in-loading");

  loginResponse.release();
  await waitForText(page, "Wrong username or password");
  await screenshots.captureState("sign-in-wrong-password");

  homeserver.faults.respond(loginRoute, errorResponses.rateLimited(120_000));
  await submitCredentials(page, demo);
  await waitForText(page, "Too many attempts");
  await screenshots.captureState("sign-in-rate-limited");

  await context.setOffline(true);
  await waitForText(page, "You're offline");
  await screenshots.captureState("sign-in-offline");
});

test("SSO only", async ({ page, demo, homeserver, screenshots }) => {
  homeserver.settings.loginMethods = ["sso"];
  await openSignIn(page, demo.baseUrl);
  await screenshots.captureState("sign-in-sso-only");
});

test("expired session", async ({ page, demo, homeserver, screenshots }) => {
  await signIn(page, demo);
  await waitForSyncedInbox(page);
  homeserver.expireTokens({
    userId: demo.deployment.user.userId,
    softLogout: true
  });
  await waitForText(page, "Your session ended");
  await screenshots.captureState("session-expired");
});
