import {
  getButton,
  getField,
  openThread,
  sendMessage,
  signIn,
  waitForText
} from "../../test/e2e/support";
import { test } from "./fixtures";

test("reply network and draft", async ({ page, demo, screenshots }) => {
  await signIn(page, demo);
  await openThread(page, "Mira Lindqvist");
  await getButton(page, /^Reply network/).click();
  await waitForText(page, "Follows the latest incoming message");
  await screenshots.captureState("reply-network");

  await page.getByRole("radio", { name: "Telegram" }).click();
  await waitForText(page, "Telegram · Pinned");
  await getField(page, "Message").fill(
    "7:30 works. I'll bring the guidebook, and the list of places my aunt says we can't miss"
  );
  await screenshots.captureState("pinned");

  await getButton(page, "Back").click();
  await waitForText(page, "Draft:");
  await screenshots.captureState("draft-in-inbox");
});

test("disconnected bridge", async ({ page, demo, screenshots }) => {
  await signIn(page, demo);
  await openThread(page, "Dad");
  await screenshots.captureState("blocked");

  await sendMessage(page, "Which carriage are you in?");
  await waitForText(page, "Pick another network");
  await screenshots.captureState("blocked-sheet");
});

test("disconnected bridge without an alternative", async ({
  page,
  demo,
  screenshots
}) => {
  await signIn(page, demo);
  await openThread(page, "Parkside Dental");
  await sendMessage(page, "Yes");
  await waitForText(page, "no other connected network");
  await screenshots.captureState("blocked-only-network");
});
