import type { Page } from "@playwright/test";
import {
  expect,
  getButton,
  getField,
  getInboxRow,
  getMessage,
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
  await getField(page, "Search all chats").fill("dinner");
  await page.getByTestId("search-results").getByRole("button").first().click();
  await screenshots.captureState("search", TABLETS);
  await goBack(page);
  await getButton(page, "Close search").click();

  await getInboxRow(page, "Ribeiro family").click();
  await page.context().setOffline(true);
  await waitForText(page, "offline");
  await screenshots.captureState("offline", TABLETS);
});

test("hardware keyboard and a scrolling dialog", async ({
  page,
  demo,
  screenshots
}) => {
  test.slow();
  await signIn(page, demo);
  await openThread(page, "Ribeiro family");
  const input = getField(page, "Message");
  await input.fill("Cake");
  await input.press("Shift+Enter");
  await input.pressSequentially("Candles");
  await expect(input).toHaveValue("Cake\nCandles");
  await input.press("Enter");
  await expect(getMessage(page, "Candles")).toBeVisible();
  await expect(input).toBeEmpty();

  await getMessage(page, "I am not taking questions").hover();
  await page.mouse.down();
  await expect(page.getByTestId("modal-sheet")).toBeVisible();
  await page.mouse.up();
  await getButton(page, "More reactions").click();
  await screenshots.captureState("emoji-picker", TABLETS);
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
