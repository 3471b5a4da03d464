import type { Page } from "@playwright/test";
import { sendVoiceMessage } from "../../test/bridges/voice-messages";
import {
  getButton,
  getVisibleText,
  openThread,
  signIn,
  waitForText
} from "../../test/e2e/support";
import { errorResponses } from "../../test/homeserver";
import { readRecording } from "../demo/voice/read-recording";
import { test } from "./fixtures";

const DOWNLOAD_ROUTE = { path: "/media/download/", times: Infinity };

/** Suspends interval callbacks, since a capture waits for the page to stop changing. */
async function installIntervalSwitch(page: Page) {
  await page.addInitScript(`{
    const setRealInterval = window.setInterval;
    window.setInterval = (callback, delayMs) => setRealInterval(() => window.isSuspended || callback(), delayMs);
  }`);
  return (isSuspended: boolean) =>
    page.evaluate(`window.isSuspended = ${isSuspended}`);
}

test("recording", async ({ page, demo, screenshots }) => {
  const setSuspended = await installIntervalSwitch(page);
  await signIn(page, demo);
  await openThread(page, "Radio play");

  await getButton(page, "Record a voice message").hover();
  await page.mouse.down();
  await waitForText(page, "0:02");
  await setSuspended(true);
  await screenshots.captureState("held");
  await page.mouse.up();
  await setSuspended(false);

  await getButton(page, "Record a voice message").click();
  await waitForText(page, "0:04");
  await setSuspended(true);
  await screenshots.captureStateOnAllDevices("hands-free");

  await getButton(page, "Stop recording").click();
  await screenshots.captureState("stopped");

  await getButton(page, "Back").click();
  await screenshots.captureState("leaving");
});

test("playback", async ({ page, demo, screenshots }) => {
  await signIn(page, demo);
  await openThread(page, "Radio play");

  await page.getByRole("slider").first().click();
  await getButton(page, /^Playback speed/).click();
  await getButton(page, "Play voice message").first().click();
  await getButton(page, "Pause voice message").click();
  await screenshots.captureState("paused");
});

test("problems", async ({ page, context, demo, homeserver, screenshots }) => {
  const { bridges, user } = demo.deployment;
  const { contact } = await bridges.whatsapp.createDirectChat({
    name: "Ines Duarte"
  });
  await sendVoiceMessage(contact, user, {
    content: Buffer.from("not audio"),
    durationMs: 74_000
  });
  await signIn(page, demo);
  await openThread(page, "Ines Duarte");

  await getButton(page, "Play voice message").click();
  await getVisibleText(page, /^Can't be played/).waitFor();
  await screenshots.captureState("undecodable");

  homeserver.faults.respond(DOWNLOAD_ROUTE, errorResponses.badGateway);
  await sendVoiceMessage(contact, user, {
    content: readRecording("reading-4.ogg"),
    durationMs: 6050
  });
  await waitForText(page, "0:06");
  await context.setOffline(true);
  await waitForText(page, "Downloads when you're online");
  await screenshots.captureState("offline");
});
