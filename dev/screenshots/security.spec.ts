import type { Page } from "@playwright/test";
import { createMatrixGroupChat } from "../../test/bridges";
import {
  createEncryptionDevice,
  enableEncryption
} from "../../test/bridges/encryption-device";
import {
  expect,
  getButton,
  getField,
  getMessage,
  openSettings,
  openSignIn,
  openThread,
  sendMessage,
  signIn,
  submitCredentials,
  submitRecoveryKey,
  waitForSyncedInbox,
  waitForText
} from "../../test/e2e/support";
import { errorResponses } from "../../test/homeserver";
import type { DemoServer } from "../demo";
import { startSecondDevice } from "../demo/second-device";
import { test } from "./fixtures";

const WRONG_KEY = "EsSz ygLv VP1b xF1C v7kE eBQx MxDP buG5 w25T L3b6 hfyG Kkrd";
const BACKUP_ROUTE = {
  method: "GET",
  path: "/room_keys/version",
  times: Infinity
} as const;
const DEVICES_ROUTE = {
  method: "GET",
  path: "/devices",
  times: Infinity
} as const;

async function openVerifyDevice(page: Page, login: DemoServer) {
  await openSignIn(page, login.baseUrl);
  await submitCredentials(page, login);
  await waitForText(page, "Verify this device");
}

async function registerNewcomer(demo: DemoServer) {
  const login = { ...demo, username: "newcomer" };
  await demo.deployment.homeserver.registerUser({
    username: login.username,
    password: login.password
  });
  return login;
}

test("verify with the recovery key", async ({
  page,
  context,
  demo,
  homeserver,
  screenshots
}) => {
  // A completed sync would load the options again.
  homeserver.faults.holdResponse({ method: "GET", path: "/sync" });
  const heldOptions = homeserver.faults.holdResponse(BACKUP_ROUTE);
  await openVerifyDevice(page, demo);
  await screenshots.captureState("verify-loading");
  heldOptions.drop();
  await waitForText(page, "Couldn't check your account");
  await screenshots.captureState("verify-error");
  homeserver.faults.clear();
  await context.setOffline(true);
  await waitForText(page, "You're offline");
  await screenshots.captureState("verify-offline");
  await context.setOffline(false);
  await waitForText(page, "Lost your key and devices?");
  await screenshots.captureState("verify");

  await getButton(page, "Enter recovery key").click();
  await screenshots.captureState("enter-key");
  await submitRecoveryKey(page, WRONG_KEY);
  await waitForText(page, "That key doesn't match");
  await screenshots.captureState("wrong-key");
  homeserver.faults.holdResponse({ method: "GET", path: "/room_keys/keys" });
  await submitRecoveryKey(page, demo.recoveryKey);
  await waitForText(page, "Device verified");
  await screenshots.captureState("verified-restoring");
});

test("compare emoji", async ({ page, demo, screenshots }) => {
  const { verification } = demo.secondDevice.session.security;
  await openVerifyDevice(page, demo);
  await getButton(page, "Compare emoji").click();
  await expect.poll(() => verification.state.getValue().phase).toBe("incoming");
  await screenshots.captureState("emoji-requested");
  await verification.acceptRequest();
  await waitForText(page, "They match");
  await screenshots.captureState("emoji");
  await getButton(page, "They match").click();
  await waitForText(page, "Waiting for your other device");
  await screenshots.captureState("emoji-confirmed");
  await verification.reportMismatch();
  await waitForText(page, "Not verified");
  await screenshots.captureState("emoji-mismatch");
  await verification.retryVerification();
  await waitForText(page, "Verification request");
  await screenshots.captureState("emoji-incoming");
});

test("unverified device", async ({ page, demo, screenshots }) => {
  await signIn(page, { ...demo, recoveryKey: undefined });
  await waitForSyncedInbox(page);
  await screenshots.captureState("unverified-inbox");
  await openThread(page, "Kwame");
  await waitForText(page, "Verify to read earlier messages");
  await expect(page.getByText("Loading earlier messages")).toBeHidden();
  await screenshots.captureState("waiting-for-keys");
  await getButton(page, "Back").click();

  await openSettings(page);
  await getButton(page, "Key backup").click();
  await waitForText(page, "Backup is locked");
  await screenshots.captureState("backup-locked");
  await getButton(page, "Lost your key and devices?").click();
  await page.getByRole("checkbox").click();
  await getButton(page, "Reset identity").click();
  await waitForText(page, "Account password");
  await screenshots.captureState("reset");
});

test("new account", async ({ page, demo, screenshots }) => {
  await openVerifyDevice(page, await registerNewcomer(demo));
  await expect(getButton(page, "Set up key backup")).toBeVisible();
  await screenshots.captureState("verify-new-account");
  await getButton(page, "Skip for now").click();
  await openSettings(page);
  await getButton(page, "Devices").click();
  await waitForText(page, "No other devices");
  await screenshots.captureState("devices-empty");
  await getButton(page, "Back").click();

  await getButton(page, "Key backup").click();
  await waitForText(page, "Backup is off");
  await screenshots.captureState("backup-off");
  await getButton(page, "Set up key backup").click();
  await screenshots.captureState("set-up");
  await getButton(page, "Create recovery key").click();
  await waitForText(page, "Save your recovery key");
  await screenshots.captureState("save-key");
});

test("devices", async ({ page, context, demo, homeserver, screenshots }) => {
  await createEncryptionDevice(homeserver, demo.deployment.user);
  await signIn(page, demo);
  await openSettings(page);
  const heldDevices = homeserver.faults.holdResponse(DEVICES_ROUTE);
  await getButton(page, "Devices").click();
  await screenshots.captureState("devices-loading");
  heldDevices.drop();
  await waitForText(page, "Couldn't load your devices");
  await screenshots.captureState("devices-error");
  homeserver.faults.clear();
  await getButton(page, "Retry").click();
  await waitForText(page, "Other devices");
  await screenshots.captureState("devices");

  await getButton(page, /Ana's laptop/).click();
  await getButton(page, "Sign out device").click();
  await getButton(page, "Sign out").click();
  await getField(page, "Account password").fill("incorrect");
  await getButton(page, "Sign out device").click();
  await waitForText(page, "Wrong password");
  await screenshots.captureState("device-wrong-password");
  await getButton(page, "Back").click();
  await context.setOffline(true);
  await waitForText(page, "You're offline");
  await screenshots.captureState("devices-offline");
});

test("key backup and sign-out", async ({
  page,
  context,
  demo,
  homeserver,
  screenshots
}) => {
  await signIn(page, demo);
  homeserver.faults.respond(
    { method: "PUT", path: "/room_keys/keys", times: Infinity },
    errorResponses.internalError
  );
  await openThread(page, "Kwame");
  await sendMessage(page, "Send me the jetty one");
  await expect(getMessage(page, "Send me the jetty one")).toHaveAccessibleName(
    /Sent$/
  );
  await context.setOffline(true);
  await sendMessage(page, "And the foggy ones");
  await getButton(page, "Back").click();
  await openSettings(page);
  await screenshots.captureState("settings");
  await getButton(page, "Sign out").click();
  // The demo account also has three scheduled messages.
  await waitForText(page, "4 messages haven't been sent");
  await screenshots.captureState("sign-out-warnings");
  await getButton(page, "Cancel").click();

  await getButton(page, "Key backup").click();
  await screenshots.captureState("backup-offline");
  await context.setOffline(false);
  await waitForText(page, "Backup is on");
  await screenshots.captureState("backup-on");
});

test("warnings in a thread", async ({
  page,
  demo,
  homeserver,
  screenshots
}) => {
  const { deployment } = demo;
  const account = {
    username: "ben",
    password: demo.password,
    displayName: "Ben Adler"
  };
  const ben = await deployment.createMatrixUser(account);
  const cleo = await deployment.createMatrixUser({
    username: "cleo",
    displayName: "Cleo Marsh"
  });
  const group = await createMatrixGroupChat({
    user: deployment.user,
    members: [ben, cleo],
    name: "Allotment"
  });
  await enableEncryption(group.getMember("Ben Adler"));
  const benDevice = await startSecondDevice({ ...deployment, account });
  const cleoDevice = await createEncryptionDevice(homeserver, cleo);
  await signIn(page, demo);
  await openThread(page, "Allotment");

  await cleoDevice.sendText(
    group.getMember("Cleo Marsh"),
    "Who has the shed key?"
  );
  await sendMessage(page, "Ben had it last");
  await expect(getMessage(page, "Ben had it last")).toHaveAccessibleName(
    /Sent$/
  );
  await cleoDevice.sendText(
    group.getMember("Ben Adler"),
    "What was the padlock code again?"
  );
  await group.getMember("Cleo Marsh").sendText("Found it under the pots");
  await benDevice.session.security.recovery.resetIdentity(account.password);
  await benDevice.close();
  await waitForText(page, "identity has changed");
  await screenshots.captureState("thread-warnings");
  await getButton(page, /^Encryption/).click();
  await screenshots.captureState("thread-labels");
});
