import type { Page } from "@playwright/test";
import { zipSync } from "fflate";
import type { Deployment } from "../../test/bridges";
import { sendVoiceMessage } from "../../test/bridges/voice-messages";
import {
  expect,
  getButton,
  getMessage,
  getVisibleText,
  openSettings,
  openThread,
  signInToDeployment,
  waitForText
} from "../../test/e2e/support";
import { errorResponses } from "../../test/homeserver";
import { readRecording } from "../demo/voice/read-recording";
import {
  demoRecordings,
  longRecording,
  silentRecording
} from "../demo/voice/recordings";
import { test } from "./fixtures";

const MONTH_MS = 30 * 24 * 60 * 60 * 1000;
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

async function openVoiceChat(
  page: Page,
  deployment: Deployment,
  recordings = demoRecordings.slice(0, 3)
) {
  const { contact } = await deployment.bridges.signal.createDirectChat({
    name: "Henrik"
  });
  for (const recording of recordings)
    await sendVoiceMessage(contact, deployment.user, {
      ...recording,
      content: readRecording(recording.fileName)
    });
  await signInToDeployment(page, deployment);
  await openThread(page, "Henrik");
}

/** Holds an import at the second chunk of its archive, until the returned function is called. */
async function holdImport(page: Page) {
  await page.evaluate(`{
    const sliceBlob = Blob.prototype.slice;
    const resumption = new Promise(resolve => { window.resumeImport = resolve; });
    Blob.prototype.slice = function (start, end) {
      const blob = sliceBlob.call(this, start, end);
      const readBlob = blob.arrayBuffer.bind(blob);
      if (start > 0) blob.arrayBuffer = () => resumption.then(readBlob);
      return blob;
    };
    undefined;
  }`);
  return () => page.evaluate("window.resumeImport()");
}

async function importArchive(page: Page, entryName: string) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Import a model").click();
  await (
    await fileChooser
  ).setFiles({
    name: "vosk-model-small-de-0.15.zip",
    mimeType: "application/zip",
    buffer: Buffer.from(
      zipSync({ [entryName]: new Uint8Array(150_000) }, { level: 0 })
    )
  });
}

test("recording", async ({ page, deployment, screenshots }) => {
  const setSuspended = await installIntervalSwitch(page);
  await openVoiceChat(page, deployment);

  await getButton(page, "Record a voice message").hover();
  await page.mouse.down();
  await waitForText(page, "0:02");
  await setSuspended(true);
  await screenshots.captureState("held", ["phone"]);
  await page.mouse.up();
  await setSuspended(false);
  await waitForText(page, "He might even have been made amiable himself");

  await getButton(page, "Record a voice message").click();
  await waitForText(page, "0:04");
  await setSuspended(true);
  await screenshots.captureState("hands-free");

  await getButton(page, "Stop recording").click();
  await screenshots.captureState("stopped");

  await getButton(page, "Back").click();
  await screenshots.captureState("leaving");
});

test("a refused microphone permission", async ({
  page,
  deployment,
  screenshots
}) => {
  await openVoiceChat(page, deployment);
  await page.evaluate(() =>
    sessionStorage.setItem("refusedPermission", "microphone")
  );
  await getButton(page, "Record a voice message").click();
  await waitForText(page, "Microphone access is off");
  await screenshots.captureState("permission-refused");
});

test("playback", async ({ page, deployment, screenshots }) => {
  await openVoiceChat(page, deployment);

  await page.getByRole("slider").first().click();
  await getButton(page, /^Playback speed/).click();
  await getButton(page, "Play voice message").first().click();
  await getButton(page, "Pause voice message").click();
  await screenshots.captureState("paused");
});

test("problems", async ({ page, context, deployment, screenshots }) => {
  const { bridges, homeserver, user } = deployment;
  const { contact } = await bridges.whatsapp.createDirectChat({
    name: "Ines Duarte"
  });
  await sendVoiceMessage(
    contact,
    user,
    { content: readRecording("reading-2.ogg"), durationMs: 2990 },
    { timestamp: Date.now() - MONTH_MS }
  );
  await sendVoiceMessage(contact, user, {
    content: Buffer.from("not audio"),
    durationMs: 74_000
  });
  await signInToDeployment(page, deployment);
  await openThread(page, "Ines Duarte");

  await waitForText(page, "Couldn't transcribe");
  await screenshots.captureState("not-transcribed");

  await getMessage(page, "Voice message")
    .filter({ hasText: "1:14" })
    .getByLabel("Play voice message")
    .click();
  await getVisibleText(page, /^Can't play this/).waitFor();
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

test("transcripts", async ({ page, deployment, screenshots }) => {
  await openVoiceChat(page, deployment, [silentRecording, longRecording]);

  await waitForText(page, "No speech detected");
  await waitForText(page, "Show more");
  await screenshots.captureState("transcript-collapsed");

  await getButton(page, "Show more").click();
  await screenshots.captureState("transcript-expanded");
});

test("importing a model", async ({ page, deployment, screenshots }) => {
  await openVoiceChat(page, deployment);
  await waitForText(page, "And mister john dashwood");
  await getButton(page, "Back").click();
  await openSettings(page);
  await getButton(page, /Transcription/).click();

  await importArchive(page, "photo.jpg");
  await waitForText(page, "That file isn't a Vosk model");
  await screenshots.captureState("model-refused");

  const resumeImport = await holdImport(page);
  await importArchive(page, "model/am/final.mdl");
  await waitForText(page, "Importing 43%");
  await screenshots.captureState("model-importing");

  await resumeImport();
  await waitForText(page, "Model imported");
  await expect(getVisibleText(page, "Model imported")).toBeHidden();
  await screenshots.captureState("model-imported");

  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "Inbox" }).click();
  await openThread(page, "Henrik");
  await getButton(page, "Redo").last().click();
  await expect(getButton(page, "Redo")).toHaveCount(2);
  await expect(getVisibleText(page, /^Transcribing/)).toBeHidden();
  await screenshots.captureState("language-changed");
});
