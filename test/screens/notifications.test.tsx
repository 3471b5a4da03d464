import {
  buildRoomUrl,
  INBOX_URL
} from "@sheaf/mobile/src/navigation/deep-links";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { WAKE_MESSAGE } from "../../dev/FakePushChannel";
import type { Deployment, DirectChat } from "../bridges";
import { startTestDeployment } from "../support";
import {
  closeApp,
  createTestAppPlatform,
  fillField,
  openTab,
  pressButton,
  renderApp,
  renderSignedInApp,
  setAppState,
  type TestAppPlatform
} from "./support";
import { findInboxRow, findOwnMessage, openThread } from "./support/chat";

const BANNER_LABEL = /^New message from/;

let deployment: Deployment;
let miraChat: DirectChat;
let platform: TestAppPlatform;

beforeEach(async () => {
  deployment = await startTestDeployment();
  miraChat = await deployment.bridges.signal.createDirectChat({ name: "Mira" });
  await deployment.bridges.telegram.createDirectChat({ name: "Jonas" });
  platform = createTestAppPlatform();
});

function runPushTask() {
  return platform.pushChannels.sync.playScript(WAKE_MESSAGE);
}

async function signIn() {
  await renderSignedInApp(deployment.homeserver, deployment.account, platform);
  await findInboxRow("Mira");
}

async function receiveText(text: string) {
  await miraChat.contact.sendText(text);
  await runPushTask();
}

test("a banner opens its thread without the text typed in another", async () => {
  await signIn();
  await openThread("Jonas");
  await fillField("Message", "For Jonas only");
  await miraChat.contact.sendText("Lunch?");

  fireEvent.press(
    await screen.findByLabelText("New message from Mira on Signal: Lunch?")
  );

  expect(
    await screen.findByPlaceholderText("Message on Signal")
  ).toHaveDisplayValue("");
  await runPushTask();
  expect(platform.localNotifications.alerts).toEqual([]);
});

test("a message in the open thread raises no banner", async () => {
  await signIn();
  await openThread("Mira");

  await receiveText("Lunch?");

  await screen.findByLabelText(/^Mira, Lunch\?/);
  expect(screen.queryByLabelText(BANNER_LABEL)).toBeNull();
});

test("the open thread notifies in the background, and a reply appears in it once", async () => {
  await signIn();
  await openThread("Mira");
  setAppState("background");
  await receiveText("Lunch?");
  const { localNotifications } = platform;

  await localNotifications.pressAction(
    localNotifications.shown[0]!,
    "Reply on Signal",
    "Yes"
  );

  expect(await findOwnMessage("Yes", "Sent")).toBeOnTheScreen();
  expect(await miraChat.getUserTexts()).toEqual(["Yes"]);
  expect(localNotifications.alerts).toHaveLength(1);
});

test("tapping a notification opens its thread from a cold start", async () => {
  await signIn();
  setAppState("background");
  await receiveText("Lunch?");
  await closeApp(platform);
  const { localNotifications } = platform;

  renderApp(platform);
  await localNotifications.tapNotification(localNotifications.shown[0]!);

  expect(
    await screen.findByPlaceholderText("Message on Signal")
  ).toBeOnTheScreen();
});

test.each([buildRoomUrl("!unknown"), "sheaf://room/%E0%A4%A"])(
  "%s opens the inbox with a notice",
  async url => {
    await signIn();
    await openThread("Jonas");

    platform.incomingUrls.emit(url);

    expect(
      await screen.findByText("That chat isn't in your inbox")
    ).toBeOnTheScreen();
    expect(await findInboxRow("Mira")).toBeOnTheScreen();
  }
);

test("a widget's background opens the inbox", async () => {
  await signIn();
  await openThread("Jonas");

  platform.incomingUrls.emit(INBOX_URL);

  expect(await findInboxRow("Mira")).toBeOnTheScreen();
});

test("a widget's row opens its thread from a cold start, after a merge", async () => {
  const { signal, whatsapp } = deployment.bridges;
  const noor = { name: "Noor", phoneNumber: "+4915550000077" };
  const [signalChat, whatsappChat] = [
    await signal.createDirectChat(noor),
    await whatsapp.createDirectChat(noor)
  ];
  await signalChat.contact.sendText("Lunch?");
  await whatsappChat.contact.sendText("Or dinner?");
  await signIn();
  await closeApp(platform);
  // A merged thread takes the smaller room ID, so the other one is a former thread ID.
  const [, formerThreadId] = [signalChat.roomId, whatsappChat.roomId].sort();
  platform.incomingUrls.getInitialUrl = async () =>
    buildRoomUrl(formerThreadId!);

  renderApp(platform);

  expect(await screen.findByLabelText(/^Noor, Lunch\?/)).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Noor, Or dinner\?/)).toBeOnTheScreen();
});

test("a link's parameters neither send nor type a message", async () => {
  await signIn();

  platform.incomingUrls.emit(
    `${buildRoomUrl(miraChat.roomId)}?text=Hello&send=true`
  );

  expect(
    await screen.findByPlaceholderText("Message on Signal")
  ).toHaveDisplayValue("");
  await runPushTask();
  expect(await miraChat.getUserTexts()).toEqual([]);
});

test("granting the permission from the inbox's prompt starts the sync connection", async () => {
  platform.localNotifications.permission = "undetermined";
  await signIn();

  await pressButton("Set up");
  await pressButton("Turn on");

  await waitFor(() =>
    expect(platform.pushChannels.sync.isRegistered).toBe(true)
  );
});

test("the self-test names the distributor when it refuses", async () => {
  const { unifiedpush } = platform.pushChannels;
  unifiedpush.distributors = [
    { id: "io.heckel.ntfy", name: "ntfy", isSelected: false }
  ];
  unifiedpush.isRefusing = true;
  await signIn();
  await openTab("Settings");
  await pressButton("Notifications");
  fireEvent.press(
    await screen.findByRole("radio", { name: /^UnifiedPush/, disabled: false })
  );
  await screen.findByText(/^UnifiedPush isn't working/);

  await pressButton("Test notifications");

  expect(
    await screen.findByLabelText(/^Distributor: failed/)
  ).toBeOnTheScreen();
});
