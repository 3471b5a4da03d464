import type { Locator } from "@playwright/test";
import { createMatrixDirectChat } from "../../test/bridges";
import {
  getButton,
  getInboxRow,
  signIn,
  waitForSyncedInbox,
  waitForText
} from "../../test/e2e/support";
import { test } from "./fixtures";
import { openSheetByLongPress } from "./long-press";

async function swipeRow(row: Locator, deltaX: number) {
  const box = await row.boundingBox();
  if (!box) throw new Error("row is not visible");
  const { mouse } = row.page();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + deltaX, y, { steps: 10 });
  await mouse.up();
}

test("actions, filters and the archive", async ({
  page,
  demo,
  screenshots
}) => {
  await signIn(page, demo);
  await waitForSyncedInbox(page);
  const row = getInboxRow(page, "Weekend hikers");

  await swipeRow(getInboxRow(page, "Mira"), 150);
  await screenshots.captureState("swipe-leading");
  await swipeRow(row, -150);
  await screenshots.captureState("swipe-trailing");
  await getButton(page, "Archive").click();
  await waitForText(page, "Chat archived");
  await screenshots.captureState("undo", ["phone"]);

  await getButton(page, /^Archived,/).click();
  await screenshots.captureState("archived");
  await openSheetByLongPress(getButton(page, /^Weekend hikers,/));
  await screenshots.captureState("sheet");
  await getButton(page, "Move to inbox").click();
  await getButton(page, "Back").click();

  await getButton(page, "Groups").click();
  await screenshots.captureState("groups");
  await getButton(page, "Unread").click();
  await screenshots.captureState("unread");
});

test("empty lists", async ({ page, demo, screenshots }) => {
  const { deployment, baseUrl, password } = demo;
  const account = { username: "newcomer", password };
  await createMatrixDirectChat({
    user: await deployment.createMatrixUser(account),
    contact: await deployment.createMatrixUser({
      username: "noor",
      displayName: "Noor Haddad"
    })
  });
  await signIn(page, { baseUrl, ...account });
  await page.getByRole("heading", { name: "Bridges", exact: true }).waitFor();
  await page.getByRole("tab", { name: "Inbox" }).click();
  const row = getButton(page, /^Noor Haddad,/);

  await getButton(page, "Unread").click();
  await screenshots.captureState("no-unread");
  await getButton(page, "Show all chats").click();
  await openSheetByLongPress(row);
  await getButton(page, "Mark as unread").click();
  await screenshots.captureState("marked-unread");

  await openSheetByLongPress(row);
  await getButton(page, "Archive").click();
  await screenshots.captureState("all-archived");
  await getButton(page, /^Archived,/).click();
  await openSheetByLongPress(row);
  await getButton(page, "Move to inbox").click();
  await screenshots.captureState("archived-empty");
});
