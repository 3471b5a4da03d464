import type { Page } from "@playwright/test";
import {
  getButton,
  getField,
  getInboxRow,
  getVisibleText,
  openBridges,
  openSettings,
  openThread,
  signIn,
  waitForSyncedInbox,
  waitForText
} from "../../test/e2e/support";
import type { DeviceName } from "./devices";
import { test } from "./fixtures";

const TABLETS: DeviceName[] = ["tablet", "tablet-portrait"];

function goBack(page: Page) {
  return getButton(page, "Back").click();
}

test("inbox panes and dialogs", async ({ page, demo, screenshots }) => {
  test.slow();
  await signIn(page, demo);
  await waitForSyncedInbox(page);
  await screenshots.captureState("empty", TABLETS);

  await openThread(page, "Mira Lindqvist");
  await getField(page, "Message").fill("Leaving now");
  await screenshots.captureState("thread", TABLETS);

  await getButton(page, /^Reply network/).click();
  await screenshots.captureState("dialog", [...TABLETS, "phone"]);
  await page.getByRole("radio", { checked: true }).click();
  await goBack(page);

  await getButton(page, "Search").click();
  await getField(page, "Search messages and people").fill("dinner");
  await page.getByTestId("search-results").getByRole("button").first().click();
  await screenshots.captureState("search", TABLETS);
  await goBack(page);
  await getButton(page, "Close search").click();

  await getInboxRow(page, "Ribeiro family").click();
  await page.context().setOffline(true);
  await waitForText(page, "offline");
  await screenshots.captureState("offline", TABLETS);
});

test("other tabs", async ({ page, demo, screenshots }) => {
  test.slow();
  await signIn(page, demo);
  await page.getByRole("tab", { name: "Scheduled" }).click();
  await getButton(page, /Happy birthday, Mum/).click();
  await screenshots.captureState("scheduled", TABLETS);
  await goBack(page);

  await openBridges(page);
  await getButton(page, /^WhatsApp/).click();
  await screenshots.captureState("bridges", TABLETS);
  await goBack(page);

  await openSettings(page);
  await getVisibleText(page, /^Notifications$/).click();
  await screenshots.captureState("settings", TABLETS);
});
