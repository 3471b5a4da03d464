import type { Locator } from "@playwright/test";
import {
  getButton,
  getInboxRow,
  signIn,
  waitForSyncedInbox,
  waitForText
} from "../../test/e2e/support";
import { test } from "./fixtures";

const LONG_PRESS = { delay: 700 };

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
  await screenshots.captureState("undo");

  await getButton(page, /^Archived,/).click();
  await screenshots.captureState("archived");
  await getButton(page, /^Weekend hikers,/).click(LONG_PRESS);
  await screenshots.captureState("sheet");
  await getButton(page, "Move to inbox").click();
  await getButton(page, "Back").click();

  await getButton(page, "Groups").click();
  await screenshots.captureState("groups");
  await getButton(page, "Unread").click();
  await screenshots.captureState("unread");
});
