import { expect, type Locator, type Page } from "@playwright/test";
import { mergedThreads } from "../../../dev/demo/data/merged-threads";
import type { Deployment } from "../../bridges";

interface Login {
  baseUrl: string;
  username: string;
  password: string;
  /** Without it, `signIn` skips verification. */
  recoveryKey?: string;
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Ignores the screens below the current one, which stay mounted. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function getInboxRow(page: Page, title: string): Locator {
  return page.getByTestId("inbox").locator(`[aria-label^="${title}"]`);
}

export function getMessage(page: Page, text: string): Locator {
  return page.getByTestId("timeline").getByLabel(text);
}

export async function waitForText(page: Page, text: string) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
}

/** Telegram and SMS rooms merge only after the first sync, once their contacts' profiles have loaded. */
export async function waitForSyncedInbox(page: Page) {
  await expect(
    page
      .getByTestId("inbox")
      .getByTestId(/^network-badge/)
      .first()
  ).toBeVisible();
  await expect(page.getByText("Updating…")).toBeHidden();
  for (const { contact } of mergedThreads) {
    await expect(getInboxRow(page, contact.name).nth(1)).toBeHidden();
  }
}

export async function submitServerAddress(page: Page, address: string) {
  await getField(page, "Server address").fill(address);
  await getButton(page, "Continue").click();
}

export async function openSignIn(page: Page, baseUrl: string) {
  await page.goto("/");
  await submitServerAddress(page, baseUrl);
  await expect(getButton(page, /^Change server/)).toBeVisible();
}

export async function submitCredentials(
  page: Page,
  { username, password }: Login
) {
  await getField(page, "Username").fill(username);
  await getField(page, "Password").fill(password);
  await getButton(page, "Sign in").click();
}

export async function submitRecoveryKey(page: Page, recoveryKey: string) {
  await getField(page, "Recovery key").fill(recoveryKey);
  await getButton(page, "Unlock").click();
}

export async function signIn(page: Page, login: Login) {
  await openSignIn(page, login.baseUrl);
  await submitCredentials(page, login);
  if (login.recoveryKey) {
    await getButton(page, "Enter recovery key").click();
    await submitRecoveryKey(page, login.recoveryKey);
    await getButton(page, "Continue").click();
  } else {
    await getButton(page, "Skip for now").click();
  }
  await expect(page.getByRole("tab", { name: "Inbox" })).toBeVisible();
}

export function signInToDeployment(
  page: Page,
  { homeserver, account }: Deployment
) {
  return signIn(page, { baseUrl: homeserver.baseUrl, ...account });
}

/** Turns the mouse wheel over the screen's list. A negative `deltaY` scrolls up. */
export async function scrollUntilVisible(target: Locator, deltaY: number) {
  const { mouse } = target.page();
  await mouse.move(180, 400);
  await expect(async () => {
    if (!(await target.isVisible())) await mouse.wheel(0, deltaY);
    await expect(target).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await target.scrollIntoViewIfNeeded();
}

export async function openThread(page: Page, title: string) {
  await waitForSyncedInbox(page);
  await scrollUntilVisible(getInboxRow(page, title), 400);
  await getInboxRow(page, title).click();
  await expect(getField(page, "Message")).toBeVisible();
}

export async function openBridges(page: Page) {
  await page.getByRole("tab", { name: "Bridges" }).click();
}

export async function openSettings(page: Page) {
  await page.getByRole("tab", { name: "Settings" }).click();
}

/** Clicks the backdrop above a phone's bottom sheet. */
export async function closeSheet(page: Page) {
  await page.mouse.click(195, 4);
  await expect(page.getByTestId("modal-sheet")).toHaveCount(0);
}

export async function sendMessage(page: Page, text: string) {
  await getField(page, "Message").fill(text);
  await getButton(page, "Send").click();
}
