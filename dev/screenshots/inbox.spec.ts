import {
  signIn,
  waitForSyncedInbox,
  waitForText
} from "../../test/e2e/support";
import { errorResponses } from "../../test/homeserver";
import { test } from "./fixtures";

const SYNC_ROUTE = { method: "GET", path: "/sync" } as const;

test("chats", async ({ page, demo, screenshots }) => {
  await signIn(page, demo);
  await waitForSyncedInbox(page);
  await screenshots.captureState("chats");

  await page.getByTestId("inbox").hover();
  for (const stateName of ["chats-middle", "chats-end"]) {
    await page.mouse.wheel(0, 600);
    await screenshots.captureState(stateName);
  }
});

test("connection problems", async ({
  page,
  context,
  demo,
  homeserver,
  screenshots
}) => {
  await signIn(page, demo);
  await waitForSyncedInbox(page);

  await context.setOffline(true);
  await waitForText(page, "You're offline");
  await screenshots.captureState("offline");

  homeserver.faults.holdResponse(SYNC_ROUTE);
  await context.setOffline(false);
  await waitForText(page, "Updating…");
  await screenshots.captureState("updating");

  homeserver.faults.setReachable(false);
  await waitForText(page, "Can't reach your server");
  await screenshots.captureState("unreachable");

  homeserver.faults.clear();
  homeserver.faults.respond(SYNC_ROUTE, errorResponses.rateLimited(30_000));
  await waitForText(page, "Server is busy");
  await screenshots.captureState("rate-limited");
});

test("locked account", async ({ page, demo, homeserver, screenshots }) => {
  await signIn(page, demo);
  await waitForSyncedInbox(page);
  homeserver.faults.respond(
    { ...SYNC_ROUTE, times: Infinity },
    { status: 401, body: { errcode: "M_USER_LOCKED", soft_logout: true } }
  );
  await page.reload();
  await waitForText(page, "has locked this account");
  await waitForSyncedInbox(page);
  await screenshots.captureState("account-locked");
});

test("first sync of an empty account", async ({
  page,
  context,
  demo,
  homeserver,
  screenshots
}) => {
  const account = { username: "newcomer", password: demo.password };
  await homeserver.registerUser(account);
  homeserver.faults.holdResponse(SYNC_ROUTE);
  await signIn(page, { baseUrl: demo.baseUrl, ...account });
  await screenshots.captureState("loading");

  await context.setOffline(true);
  await waitForText(page, "Waiting for your server");
  await screenshots.captureState("not-synced");

  await context.setOffline(false);
  await waitForText(page, "Pick a network");
  await screenshots.captureState("first-run");

  await page.getByRole("tab", { name: "Inbox" }).click();
  await waitForText(page, "No chats yet");
  await screenshots.captureState("empty");
});
