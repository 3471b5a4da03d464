import { buildRoomUrl } from "@sheaf/mobile/src/navigation/deep-links";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { WAKE_MESSAGE } from "../../dev/FakePushChannel";
import {
  OWN_PHONE_NUMBER,
  startDeployment,
  type Deployment,
  type DirectChat
} from "../bridges";
import {
  closeApp,
  fillField,
  openTab,
  pressButton,
  renderApp,
  renderSignedInApp,
  setAppState,
  startTestServices,
  type TestAppPlatform
} from "./support";
import { findInboxRow, openThread } from "./support/chat";

const LOCKED_TITLE = "Sheaf is locked";
const INCLUDING_HIDDEN = { includeHiddenElements: true };

let deployment: Deployment;
let miraChat: DirectChat;
let platform: TestAppPlatform;

beforeEach(async () => {
  deployment = await startDeployment();
  miraChat = await deployment.bridges.signal.createDirectChat({ name: "Mira" });
  platform = await renderSignedInApp(deployment.homeserver, deployment.account);
  await findInboxRow("Mira");
  await openTab("Settings");
  await pressButton(/^App lock/);
  fireEvent.press(await screen.findByRole("switch", { name: "Lock Sheaf" }));
  await screen.findByText("Immediately");
  await pressButton("Back");
  await openTab("Inbox");
  jest.mocked(platform.authenticateUser).mockResolvedValue("cancelled");
});

afterEach(() => deployment.close());

async function lockApp() {
  setAppState("background");
  setAppState("active");
  await screen.findByText(LOCKED_TITLE);
}

async function unlockApp() {
  jest.mocked(platform.authenticateUser).mockResolvedValue("authenticated");
  await pressButton("Unlock");
}

async function receiveText(text: string) {
  await miraChat.contact.sendText(text);
  await platform.pushChannels.sync.playScript(WAKE_MESSAGE);
}

test("the lock screen is all that a screen reader reaches, also with a sheet open", async () => {
  await openTab("Settings");
  await pressButton("Sign out");

  await lockApp();

  expect(screen.getByRole("button")).toHaveAccessibleName("Unlock");
});

test("unlocking returns to the text that was being typed", async () => {
  await openThread("Mira");
  await fillField("Message", "See you at");
  await lockApp();

  await unlockApp();

  expect(await screen.findByDisplayValue("See you at")).toBeOnTheScreen();
});

test("a failed prompt keeps the app locked and says so", async () => {
  jest
    .mocked(platform.authenticateUser)
    .mockRejectedValue(new Error("Lockout"));

  await lockApp();

  expect(await screen.findByText(/^Couldn't confirm/)).toBeOnTheScreen();
});

test("a message raises no banner while locked", async () => {
  await lockApp();

  await receiveText("Lunch?");

  await screen.findByLabelText(/^Mira.*Lunch\?/, INCLUDING_HIDDEN);
  expect(screen.queryByLabelText(/^New message/, INCLUDING_HIDDEN)).toBeNull();
});

test("a message in the thread behind the lock stays unread", async () => {
  await openThread("Mira");
  await lockApp();

  await receiveText("Lunch?");

  await screen.findByLabelText(/^Mira, Lunch\?/, INCLUDING_HIDDEN);
  await platform.pushChannels.sync.playScript(WAKE_MESSAGE);
  expect(
    await screen.findByLabelText("Inbox, 1 unread chat", INCLUDING_HIDDEN)
  ).toBeOnTheScreen();
});

test("the code scanner closes while locked", async () => {
  const { telegram } = deployment.bridges;
  telegram.logins.loginsById.clear();
  await telegram.startBot();
  await openTab("Bridges");
  await pressButton("Telegram");
  await fillField("Phone number", OWN_PHONE_NUMBER);
  await pressButton("Continue");
  await pressButton("Scan a code");
  await screen.findByTestId("code-scanner");

  await lockApp();

  expect(screen.queryByTestId("code-scanner", INCLUDING_HIDDEN)).toBeNull();
});

test("a link at a cold start waits until the app is unlocked", async () => {
  await closeApp(platform);
  const services = startTestServices(platform);
  renderApp(platform, services);

  platform.incomingUrls.emit(buildRoomUrl(miraChat.roomId));

  await screen.findAllByText("Mira", INCLUDING_HIDDEN);
  expect(services.pendingLink.getValue()).not.toBeNull();
  await unlockApp();
  expect(
    await screen.findByPlaceholderText("Message on Signal")
  ).toBeOnTheScreen();
});

test("a scheduled message is sent by a locked process", async () => {
  await closeApp(platform);
  const { appLock, runBackgroundTask } = startTestServices(platform);
  await runBackgroundTask(async ({ scheduledMessages }) => {
    await scheduledMessages.scheduleMessage({
      roomId: miraChat.roomId,
      body: "Happy birthday",
      sendAt: platform.clock.getTime() + 120_000
    });
  });

  platform.clock.advanceTime(120_000);

  await waitFor(async () =>
    expect(await miraChat.getUserTexts()).toEqual(["Happy birthday"])
  );
  expect(appLock.status.getValue()).toBe("locked");
});

test("signing out turns the lock off", async () => {
  await closeApp(platform);
  const { appLock, sessionManager } = startTestServices(platform);

  await sessionManager.signOut();

  expect(appLock.isEnabled.getValue()).toBe(false);
});
