import { startDemoServer } from "../../dev/demo";
import {
  expect,
  getButton,
  getField,
  getInboxRow,
  openSettings,
  openSignIn,
  openThread,
  signIn,
  test,
  waitForSyncedInbox,
  waitForText
} from "./support";
import { readBrowserStorage } from "./support/browser-storage";

test("SSO signs in through a popup", async ({ page, demo }) => {
  await openSignIn(page, demo.baseUrl);
  const popupPromise = page.waitForEvent("popup");

  await getButton(page, "Continue with SSO").click();
  const popup = await popupPromise;
  await popup.getByText(`Continue as ${demo.username}`).click();
  await getButton(page, "Skip for now").click();

  await expect(getInboxRow(page, "Weekend hikers")).toBeVisible();
});

test("a reload restores the session and a draft without the homeserver", async ({
  page,
  demo,
  homeserver
}) => {
  await signIn(page, demo);
  await openThread(page, "Jonas Weber");
  await getField(page, "Message").fill("And olives");
  await getButton(page, "Back").click();
  await waitForText(page, "Draft:");
  homeserver.faults.setReachable(false);

  await page.reload();

  await getInboxRow(page, "Jonas Weber").click();
  await expect(getField(page, "Message")).toHaveValue("And olives");
});

test("after a restart of the demo server, signing in again shows only its chats", async ({
  page,
  demo
}) => {
  await signIn(page, demo);
  await waitForSyncedInbox(page);

  await demo.close();
  const restartedDemo = await startDemoServer({
    port: Number(new URL(demo.baseUrl).port)
  });
  try {
    await page.reload();
    await waitForText(page, "Your session ended");
    await getField(page, "Password").fill(demo.password);
    await getButton(page, "Sign in").click();

    await waitForSyncedInbox(page);
    await expect(getInboxRow(page, "Weekend hikers")).toHaveCount(1);
  } finally {
    await restartedDemo.close();
  }
});

test("signing out deletes the database, media and secrets", async ({
  page,
  demo
}) => {
  await signIn(page, demo);
  await expect
    .poll(() => readBrowserStorage(page))
    .toEqual({ hasDatabase: true, hasMedia: true, hasKeys: true });

  await openSettings(page);
  await getButton(page, "Sign out").click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Sign out" })
    .click();

  await expect(getField(page, "Server address")).toBeVisible();
  expect(await readBrowserStorage(page)).toEqual({
    hasDatabase: false,
    hasMedia: false,
    hasKeys: false
  });
});

test("a second tab waits until the first one closes", async ({
  page,
  context,
  demo
}) => {
  await signIn(page, demo);
  const secondPage = await context.newPage();
  await secondPage.goto("/");
  await waitForText(secondPage, "Sheaf is open in another tab");

  await page.close();

  await expect(getInboxRow(secondPage, "Weekend hikers")).toBeVisible();
});
