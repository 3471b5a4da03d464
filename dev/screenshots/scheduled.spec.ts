import type { Page } from "@playwright/test";
import {
  getButton,
  getField,
  getMessage,
  openThread,
  signIn,
  waitForText
} from "../../test/e2e/support";
import { test } from "./fixtures";
import { openSheetByLongPress } from "./long-press";

const HOUR_MS = 60 * 60 * 1000;

function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}

async function scheduleForMira(page: Page) {
  await openThread(page, "Mira Lindqvist");
  await getField(page, "Message").fill("Leaving now, order me the spicy one");
  await getButton(page, "Schedule message").click();
  await getButton(page, /^In 1 hour/).click();
  await waitForText(page, "1 scheduled");
}

/** Playwright's own clock would also replace the timers that drive animations. */
function advanceDate(page: Page, durationMs: number) {
  return page.evaluate(offsetMs => {
    const getTime = Date.now;
    Date.now = () => getTime() + offsetMs;
  }, durationMs);
}

test("lists and editor", async ({ page, demo, screenshots }) => {
  await signIn(page, demo);
  await openTab(page, "Scheduled");
  await waitForText(page, "Happy birthday, Mum");
  await screenshots.captureState("messages");

  await getButton(page, /Happy birthday, Mum/).click();
  await waitForText(page, "Message to Mum");
  await screenshots.captureState("editor");
  await getButton(page, /^Send on/).click();
  await screenshots.captureState("editor-network");
  await page.getByRole("radio", { checked: true }).click();
  await getButton(page, "Cancel message").click();
  for (const text of [/Good luck at the interview/, /How did it go/]) {
    await getButton(page, text).click();
    await getButton(page, "Cancel message").click();
  }
  await waitForText(page, "Nothing scheduled");
  await screenshots.captureState("empty");

  await openTab(page, "Reminders");
  await screenshots.captureState("reminders");
  await getButton(page, /^Jonas Weber.* at /)
    .last()
    .click();
  await waitForText(page, "Cancel reminder");
  await screenshots.captureState("reminder-sheet");
});

test("from a thread", async ({ page, demo, screenshots }) => {
  await page.addInitScript(() =>
    localStorage.setItem("preview.phone", '{"isAlarmPermitted":false}')
  );
  await signIn(page, demo);
  await scheduleForMira(page);
  await getField(page, "Message").fill("Don't forget the guidebook");
  await screenshots.captureState("thread");
  await getButton(page, "Schedule message").click();
  await screenshots.captureState("time-picker");
  await getButton(page, "Pick a time").click();
  await getField(page, "Date and time").fill("2020-01-01T09:00");
  await getButton(page, "Schedule").click();
  await waitForText(page, "at least one minute from now");
  await screenshots.captureState("time-too-early");
  await getField(page, "Date and time").fill("2099-01-01T09:00");
  await getButton(page, "Schedule").click();
  await waitForText(page, "2 scheduled");

  await openSheetByLongPress(getMessage(page, "The ramen place"));
  await getButton(page, "Remind me").click();
  await getButton(page, /^In 1 hour/).click();

  await getButton(page, "Attach").click();
  await getButton(page, "Schedule").click();
  await screenshots.captureState("new-message");
});

test("due while offline", async ({ page, context, demo, screenshots }) => {
  await signIn(page, demo);
  await scheduleForMira(page);
  await context.setOffline(true);
  await advanceDate(page, 2 * HOUR_MS);
  await getButton(page, "View").click();
  await waitForText(page, "Sends when you reconnect");
  await screenshots.captureState("offline");

  await getButton(page, "Back").click();
  await context.setOffline(false);
  await waitForText(page, "Sent late");
  await screenshots.captureState("sent-late");
});

test("disconnected bridge", async ({ page, context, demo, screenshots }) => {
  await signIn(page, demo);
  await scheduleForMira(page);
  await context.setOffline(true);
  await waitForText(page, "You're offline");
  await demo.deployment.bridges.signal.sendBridgeState("BAD_CREDENTIALS");
  await advanceDate(page, HOUR_MS);
  await context.setOffline(false);
  await waitForText(page, "1 scheduled message wasn't sent");
  await screenshots.captureState("failed-thread");

  await getButton(page, "Back").click();
  await openTab(page, "Scheduled");
  await waitForText(page, "Not sent · Retry");
  await screenshots.captureState("failed");
});
