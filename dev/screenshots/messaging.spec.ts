import { expect, type Page } from "@playwright/test";
import {
  closeSheet,
  getButton,
  getField,
  getMessage,
  openSettings,
  openThread,
  sendMessage,
  signIn,
  waitForText
} from "../../test/e2e/support";
import { errorResponses } from "../../test/homeserver";
import { test } from "./fixtures";
import { openSheetByLongPress } from "./long-press";

async function holdMessage(page: Page, text: string) {
  await openSheetByLongPress(getMessage(page, text).first());
}

async function chooseAction(page: Page, name: string) {
  await getButton(page, name).click();
  await expect(page.getByTestId("modal-sheet")).toHaveCount(0);
}

async function swipeMessage(page: Page, text: string) {
  const box = await getMessage(page, text).first().boundingBox();
  if (!box) throw new Error(`The message "${text}" is not visible`);
  await page.mouse.move(box.x + 30, box.y + 10);
  await page.mouse.down();
  await page.mouse.move(box.x + 150, box.y + 10, { steps: 4 });
  await page.mouse.up();
}

test("content, reactions and replies", async ({ page, demo, screenshots }) => {
  test.slow();
  await signIn(page, { ...demo, recoveryKey: undefined });
  const titlesByState = {
    formatting: "Design team",
    "spoiler-and-emote": "Book club",
    "large-emoji-and-deleted": "Ribeiro family",
    disappeared: "Jonas Weber"
  };
  for (const [stateName, title] of Object.entries(titlesByState)) {
    await openThread(page, title);
    await screenshots.captureState(stateName);
    await getButton(page, "Back").click();
  }

  await openThread(page, "Weekend hikers");
  await screenshots.captureState("group");

  await getButton(page, /^Reactions: 😂/).click();
  await screenshots.captureState("reactions");
  await closeSheet(page);

  await holdMessage(page, "big thermos");
  await screenshots.captureState("actions");
  await getButton(page, "More reactions").click();
  await screenshots.captureState("emoji-picker");
  await getButton(page, "People & body").click();
  await chooseAction(page, "raising hands");

  await swipeMessage(page, "big thermos");
  await waitForText(page, "Signal · Reply");
  await getField(page, "Message").fill("And cups, @");
  await expect(getButton(page, "Mention Henrik Olsen")).toBeVisible();
  await screenshots.captureState("reply-and-mention");
  await getButton(page, "Back").click();

  await openSettings(page);
  await page.getByRole("switch", { name: "Typing indicator" }).click();
  await screenshots.captureState("privacy");
});

test("limits, forwarding and editing", async ({
  page,
  demo,
  homeserver,
  screenshots
}) => {
  test.slow();
  await signIn(page, demo);
  await openThread(page, "Mira Lindqvist");

  await holdMessage(page, "Found a flat");
  await chooseAction(page, "Reply");
  await getField(page, "Message").fill("Things to pack. ".repeat(260));
  await waitForText(page, "Telegram allows up to");
  await screenshots.captureState("too-long");
  await getField(page, "Message").fill("");
  await getButton(page, "Cancel reply").click();

  await holdMessage(page, "Dinner this week");
  await waitForText(page, "only allows editing within");
  await screenshots.captureState("unavailable-action");
  await chooseAction(page, "Forward");
  await getButton(page, /^Jonas Weber/).click();
  await screenshots.captureState("forward");
  await chooseAction(page, "Send on WhatsApp");

  await sendMessage(page, "7:30 works");
  await expect(page.getByLabel(/^You, 7:30 works, .*Sent$/)).toBeVisible();

  await holdMessage(page, "7:30 works");
  await chooseAction(page, "Edit");
  await getField(page, "Message").fill("8 works better");
  await screenshots.captureState("editing");

  homeserver.faults.respond(
    { method: "PUT", path: "/send/", times: Infinity },
    errorResponses.internalError
  );
  await getButton(page, "Save edit").click();
  await waitForText(page, "Edit not sent");
  await screenshots.captureState("edit-failed");

  await holdMessage(page, "7:30 works");
  await getButton(page, "Delete").click();
  await waitForText(page, "Delete this message?");
  await screenshots.captureState("delete");
});

test("typing and a link's confirmation", async ({
  page,
  demo,
  screenshots
}) => {
  const { contact } = await demo.deployment.bridges.signal.createDirectChat({
    name: "Noor Haddad"
  });
  await contact.sendText("Two questions about Saturday");
  await signIn(page, demo);
  await openThread(page, "Noor Haddad");
  await contact.setTyping(true);
  await waitForText(page, /typing/i);
  await screenshots.captureState("typing");
  await getButton(page, "Back").click();

  await openThread(page, "Design team");
  await page.getByRole("link", { name: "the review" }).click();
  await expect(page.getByTestId("modal-sheet")).toBeVisible();
  await screenshots.captureState("link-confirmation");
});
