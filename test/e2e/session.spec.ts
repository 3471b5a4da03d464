import { startDeployment, type Deployment } from "../bridges";
import {
  expect,
  getButton,
  getField,
  getInboxRow,
  openSettings,
  openSignIn,
  openThread,
  signIn,
  signInToDeployment,
  test,
  waitForText
} from "./support";
import { readBrowserStorage } from "./support/browser-storage";

async function receiveMessage({ bridges }: Deployment, contactName: string) {
  const chat = await bridges.signal.createDirectChat({ name: contactName });
  await chat.contact.sendText("Hello");
}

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

test("after the homeserver has lost its data, signing in again shows only its new chats", async ({
  page,
  deployment
}) => {
  await receiveMessage(deployment, "Lena");
  await signInToDeployment(page, deployment);
  await expect(getInboxRow(page, "Lena")).toBeVisible();

  const restartedDeployment = await startDeployment({
    account: deployment.account
  });
  try {
    await receiveMessage(restartedDeployment, "Noor");
    deployment.homeserver.replaceUpstream(
      restartedDeployment.homeserver.internalUrl
    );
    await page.reload();
    await waitForText(page, "Your session ended");
    await getField(page, "Password").fill(deployment.account.password);
    await getButton(page, "Sign in").click();
    await getButton(page, "Skip for now").click();

    await expect(getInboxRow(page, "Noor")).toBeVisible();
    await expect(getInboxRow(page, "Lena")).toHaveCount(0);
  } finally {
    await restartedDeployment.close();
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
