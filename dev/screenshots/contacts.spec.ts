import type { Page } from "@playwright/test";
import {
  expect,
  getButton,
  getField,
  openSettings,
  openThread,
  signIn,
  waitForSyncedInbox,
  waitForText
} from "../../test/e2e/support";
import { test } from "./fixtures";

function getSheetButton(page: Page, name: string) {
  return page.getByTestId("modal-sheet").getByRole("button", { name });
}

async function answerSheet(page: Page, name: string) {
  await getSheetButton(page, name).click();
  await expect(page.getByTestId("modal-sheet")).toBeHidden();
}

async function openDetails(page: Page, title: string) {
  await openThread(page, title);
  await getButton(page, /^Details of/).click();
  await waitForText(page, "Identities");
}

test("merge suggestions", async ({ page, demo, screenshots }) => {
  await signIn(page, demo);
  await waitForSyncedInbox(page);
  await waitForText(page, "3 possible matches");

  await getButton(page, "Review").click();
  await screenshots.captureState("suggestions");

  for (const cardCount of [3, 2, 1]) {
    await expect(getButton(page, "Merge")).toHaveCount(cardCount);
    await getButton(page, "Merge").first().click();
  }
  await waitForText(page, "No matches to review");
  await expect(getButton(page, "Undo")).toBeHidden();
  await screenshots.captureState("suggestions-empty");
});

test("person", async ({ page, demo, screenshots }) => {
  await signIn(page, demo);
  await openDetails(page, "Mira Lindqvist");
  await screenshots.captureState("person");

  await getButton(page, "Unmerge").first().click();
  await screenshots.captureState("unmerge");
  await answerSheet(page, "Unmerge");

  await getButton(page, "Nickname").click();
  await screenshots.captureState("nickname");
  await getField(page, "Name to show").fill("Sis");
  await getButton(page, "Back").click();
  await screenshots.captureState("discard");
  await answerSheet(page, "Discard");

  await getButton(page, "Merge with…").click();
  await expect(page.getByTestId("picker")).toBeVisible();
  await screenshots.captureState("merge-with");
  await getButton(page, /^Priya Nair/).click();
  await screenshots.captureState("merge-with-confirmation");
  await answerSheet(page, "Cancel");
  await getButton(page, "Back").click();

  await getButton(page, "Block").click();
  await screenshots.captureState("block");
  await answerSheet(page, "Block");
  await screenshots.captureState("blocked");
});

test("person on one network", async ({ page, demo, screenshots }) => {
  await signIn(page, demo);
  await openDetails(page, "Dr. Maria-Theresia");
  await screenshots.captureState("single-network");

  await getButton(page, "Find on Telegram").click();
  await screenshots.captureState("lookup");
});

test("new chat", async ({ page, context, demo, screenshots }) => {
  await signIn(page, demo);
  await waitForSyncedInbox(page);
  await getButton(page, "New chat").click();
  await waitForText(page, "New Matrix group");
  await screenshots.captureState("new-chat");

  const field = getField(page, "Name, number or Matrix ID");
  await field.fill("Quentin");
  await waitForText(page, "No one found");
  await screenshots.captureState("new-chat-empty");

  const resumeBot = demo.deployment.bridges.whatsapp.commands.pauseBot();
  await field.fill("0155 50000077");
  await getButton(page, /on WhatsApp$/).click();
  await screenshots.captureState("new-chat-loading");
  resumeBot();
  await waitForText(page, "This number isn't on WhatsApp");
  await screenshots.captureState("new-chat-error");

  await context.setOffline(true);
  await field.fill("m");
  await waitForText(page, "You can only open existing chats");
  await expect(page.getByTestId("picker")).toContainText("Mum");
  await screenshots.captureState("new-chat-offline");
});

test("group", async ({ page, context, demo, screenshots }) => {
  await signIn(page, demo);
  await getButton(page, "New chat").click();
  await getButton(page, "New Matrix group").click();
  await getField(page, "Group name").fill("Sunday hikes");
  for (const [username, expectedText] of [
    ["kwame", "@kwame:"],
    ["elif", "@elif:"],
    ["quentin", "No one has this Matrix ID"]
  ]) {
    await getField(page, "Invite by Matrix ID").fill(username);
    await getButton(page, "Add").click();
    await waitForText(page, expectedText);
  }
  await screenshots.captureState("new-group");

  await getField(page, "Invite by Matrix ID").clear();
  await getButton(page, "Create group").click();
  await expect(getButton(page, /^Details of/)).toBeVisible();
  await context.setOffline(true);
  await getButton(page, /^Details of/).click();
  await waitForText(page, "Some members may be missing");
  await screenshots.captureState("group-offline");

  await context.setOffline(false);
  await waitForText(page, "3 members");
  await screenshots.captureState("group");
  await getButton(page, "Leave group").click();
  await screenshots.captureState("leave-group");
});

test("settings", async ({ page, demo, screenshots }) => {
  await signIn(page, demo);
  await waitForSyncedInbox(page);
  await openSettings(page);
  await getButton(page, "Contacts").click();
  await page.getByRole("switch", { name: "Use address book" }).click();
  await waitForText(page, "Bridge contact lists");
  await screenshots.captureState("settings");

  await getButton(page, /^WhatsApp/).click();
  await getField(page, "Provisioning address").fill(demo.baseUrl);
  await getButton(page, "Save").click();
  await waitForText(page, "Couldn't read a contact list");
  await screenshots.captureState("contact-list-error");
  await getButton(page, "Back").click();
  await answerSheet(page, "Discard");
  await getButton(page, "Back").click();

  await page.getByRole("tab", { name: "Inbox" }).click();
  await getButton(page, "Review").click();
  await waitForText(page, "Same address book contact");
  await screenshots.captureState("suggestions-address-book");
  await getButton(page, "Back").click();

  await getButton(page, "New chat").click();
  await getField(page, "Name, number or Matrix ID").fill("n");
  await screenshots.captureState("new-chat-contacts");
  await getButton(page, /^Noor de Vries/).click();
  await screenshots.captureState("new-chat-network");
});
