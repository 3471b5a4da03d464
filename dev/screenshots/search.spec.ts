import type { Page } from "@playwright/test";
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  openSettings,
  openThread,
  signIn,
  waitForSyncedInbox,
  waitForText
} from "../../test/e2e/support";
import { startFakeAiServer } from "../../test/fakes/fake-ai-server";
import { test } from "./fixtures";

const INDEXING_TIMEOUT_MS = 240_000;

function searchFor(page: Page, text: string) {
  return getField(page, "Search all chats").fill(text);
}

test("search", async ({ page, demo, screenshots }) => {
  test.setTimeout(2 * INDEXING_TIMEOUT_MS);
  await signIn(page, demo);
  await waitForSyncedInbox(page);
  await getButton(page, "Search").click();
  await waitForText(page, "Indexing 0%");
  await screenshots.captureState("start");

  await page.route(/\.tflite$/, route => route.abort());
  await searchFor(page, "mum");
  await waitForText(page, "Showing keyword matches only");
  await screenshots.captureState("keywords-only");
  await getButton(page, "Index now").click();
  await waitForText(page, "Indexing stopped");
  await page.unrouteAll();

  await getButton(page, "Close search").click();
  await openSettings(page);
  await getButton(page, /Search index/).click();
  await waitForText(page, "Indexing stopped");
  await screenshots.captureState("index-failed");
  await getButton(page, "Retry").click();
  await expect(getVisibleText(page, "Up to date")).toBeVisible({
    timeout: INDEXING_TIMEOUT_MS
  });
  await screenshots.captureState("index-complete");

  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "Inbox" }).click();
  await getButton(page, "Search").click();
  await searchFor(page, "dinner");
  await waitForText(page, "Similar meaning");
  await screenshots.captureState("results");

  await searchFor(page, "الثلاثاء");
  await waitForText(page, "Café Luna");
  await screenshots.captureState("right-to-left");

  await searchFor(page, "90210");
  await waitForText(page, "No results");
  await screenshots.captureState("empty");

  await searchFor(page, "Theresia");
  await getButton(page, /^Dr\. Maria-Theresia/)
    .first()
    .click();
  await getButton(page, /^Details of/).click();
  await getButton(page, "Search").click();
  await getField(page, "Search this chat").fill("90210");
  await waitForText(page, "Search everywhere");
  await screenshots.captureState("thread-empty");
});

test("AI suggestions", async ({ page, demo, screenshots }) => {
  const aiServer = await startFakeAiServer();
  page.on("close", () => aiServer.close());
  aiServer.settings.apiKey = "secret";
  await signIn(page, demo);
  await openSettings(page);
  await getButton(page, /AI suggestions/).click();
  await waitForText(page, "Suggest replies");
  await screenshots.captureState("ai-off");

  await getField(page, "Server address").fill(aiServer.url);
  await getButton(page, "Test connection").click();
  await waitForText(page, "The server needs a valid API key");
  await screenshots.captureState("ai-key-rejected");

  await page.getByLabel("API key").fill("secret");
  await getButton(page, /Model/).click();
  await waitForText(page, "qwen2.5:7b");
  await screenshots.captureState("ai-models");
  await page.getByRole("radio", { name: "qwen2.5:7b" }).click();
  await page.getByRole("switch", { name: "Suggest replies" }).click();
  await waitForText(page, "Server saved");
  await expect(getVisibleText(page, "Server saved")).toBeHidden();
  await screenshots.captureState("ai-on");

  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "Inbox" }).click();
  await openThread(page, "Mira Lindqvist");
  await waitForText(page, "Sounds good!");
  await screenshots.captureState("ai-chips");
});
