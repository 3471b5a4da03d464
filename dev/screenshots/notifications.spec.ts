import { expect, type Page } from "@playwright/test";
import {
  getButton,
  getMessage,
  openSettings,
  openThread,
  signIn,
  waitForSyncedInbox,
  waitForText
} from "../../test/e2e/support";
import { startPushGateway } from "../../test/fakes/push-gateway";
import type { DemoServer } from "../demo";
import type { PreviewPhone } from "../platform/notifications";
import { test } from "./fixtures";

const DISTRIBUTORS = [
  { id: "io.heckel.ntfy", name: "ntfy", isSelected: false },
  {
    id: "org.unifiedpush.distributor.nextpush",
    name: "NextPush",
    isSelected: false
  }
];

async function imitatePhone(page: Page, phone: PreviewPhone) {
  await page.addInitScript(
    json => localStorage.setItem("preview.phone", json),
    JSON.stringify(phone)
  );
}

async function openNotificationSettings(page: Page, demo: DemoServer) {
  const account = { username: "newcomer", password: demo.password };
  await demo.deployment.homeserver.registerUser(account);
  await signIn(page, { baseUrl: demo.baseUrl, ...account });
  await openSettings(page);
  await page.getByRole("button", { name: /^Notifications/ }).click();
}

test("first run", async ({ page, demo, screenshots }) => {
  await imitatePhone(page, {
    permission: "undetermined",
    isBatteryOptimized: true
  });
  await signIn(page, demo);
  await waitForSyncedInbox(page);
  await screenshots.captureState("prompt");
  await getButton(page, "Set up").click();
  await screenshots.captureState("permission-off");
  await getButton(page, "Turn on").click();
  await waitForText(page, "Battery optimization");
  await screenshots.captureState("battery");
});

test("banner", async ({ page, demo, screenshots }) => {
  const chat = await demo.deployment.bridges.signal.createDirectChat({
    name: "Noor Haddad"
  });
  const banner = getButton(page, /^New message from/);
  await signIn(page, { ...demo, recoveryKey: undefined });
  await openThread(page, "Mira");
  await chat.contact.sendText(
    "Are we still on for climbing tomorrow? I can bring the rope"
  );
  // A banner stays for as long as it is dragged.
  await banner.hover();
  await page.mouse.down();
  await page.mouse.move(195, 160, { steps: 5 });
  await screenshots.captureState("banner");
  await page.mouse.up();

  await banner.click();
  await expect(getMessage(page, "I can bring the rope")).toBeVisible();
});

test("UnifiedPush", async ({ page, demo, homeserver, screenshots }) => {
  const gateway = await startPushGateway(
    payload =>
      void page.evaluate(
        detail => dispatchEvent(new CustomEvent("push", { detail })),
        payload
      )
  );
  page.on("close", () => void gateway.close());
  gateway.supportsMatrix = false;
  await imitatePhone(page, {
    distributors: DISTRIBUTORS,
    endpoint: gateway.endpoint
  });
  await openNotificationSettings(page, demo);
  await screenshots.captureState("sync");

  await page.getByRole("radio", { name: /^UnifiedPush/ }).click();
  await waitForText(page, "UnifiedPush isn't working");
  await screenshots.captureState("fallback");
  await getButton(page, "Test notifications").click();
  await getButton(page, "Test again").scrollIntoViewIfNeeded();
  await screenshots.captureState("test-failed");

  gateway.supportsMatrix = true;
  const heldPusher = homeserver.faults.holdResponse({
    method: "POST",
    path: "/pushers/set"
  });
  await page.getByRole("radio", { name: "NextPush" }).click();
  await heldPusher.handled;
  await screenshots.captureState("registering");
  heldPusher.release();
  await getButton(page, "Test again").click();
  await waitForText(page, "A test notification is on its way");
  await getButton(page, "Test again").scrollIntoViewIfNeeded();
  await screenshots.captureState("test-passed");
});

test("iOS", async ({ page, demo, screenshots }) => {
  await imitatePhone(page, { system: "ios", permission: "denied" });
  await openNotificationSettings(page, demo);
  await screenshots.captureState("ios");
  await getButton(page, "Turn on").click();
  await screenshots.captureState("refused");

  await page.goto("/?link=sheaf://room/unknown");
  await waitForText(page, "That chat isn't in your inbox");
  await screenshots.captureState("unknown-link", ["phone"]);
});
