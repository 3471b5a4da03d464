import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { Deployment, DirectPortal } from "../bridges";
import { MIRA, startTestDeployment } from "../support";
import {
  fillField,
  openTab,
  pressButton,
  renderSignedInApp,
  type TestAppPlatform
} from "./support";
import {
  chooseSheetOption,
  findOwnMessage,
  openThread,
  restartWithFailingSql
} from "./support/chat";
import { scheduleMessage } from "./support/schedule";

const HOUR_MS = 60 * 60 * 1000;

let deployment: Deployment;
let platform: TestAppPlatform;
let signalChat: DirectPortal, whatsappChat: DirectPortal;

beforeEach(async () => {
  deployment = await startTestDeployment();
  whatsappChat = await deployment.bridges.whatsapp.createDirectChat(MIRA);
  signalChat = await deployment.bridges.signal.createDirectChat(MIRA);
  await signalChat.contact.sendText("Bring the keys");
  platform = await renderSignedInApp(deployment.homeserver, deployment.account);
  await openThread("Mira");
});

async function scheduleInOneHour() {
  await scheduleMessage("Good luck", platform.clock.getTime() + HOUR_MS);
  await screen.findByText("1 scheduled");
}

async function openEditor() {
  await scheduleInOneHour();
  await pressButton("View");
  await pressButton(/^Mira, Signal, Good luck/);
}

async function setReminder() {
  fireEvent(await screen.findByLabelText(/^Mira, Bring the keys/), "longPress");
  await pressButton("Remind me");
  await pressButton(/^In 1 hour/);
}

test("a message that arrives while the time is chosen does not redirect the draft", async () => {
  await fillField("Message", "Good luck");
  await pressButton("Schedule message");
  await whatsappChat.contact.sendText("Over here");
  await screen.findByText("WhatsApp · Auto", { includeHiddenElements: true });

  await pressButton(/^In 1 hour/);
  await pressButton("View");

  expect(
    await screen.findByLabelText(/^Mira, Signal, Good luck/)
  ).toBeOnTheScreen();
});

test("the draft returns if it cannot be scheduled", async () => {
  await restartWithFailingSql(platform, /INSERT INTO scheduled_messages/);
  await openThread("Mira");

  await scheduleMessage("Good luck", platform.clock.getTime() + HOUR_MS);

  await screen.findByText("Couldn't save this on your device. Try again.");
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Good luck");
});

test("the attachment sheet schedules a new message", async () => {
  await pressButton("Attach");
  await pressButton("Schedule");
  await fillField("Message to Mira", "Good luck");
  await pressButton("Schedule");

  expect(await screen.findByText("1 scheduled")).toBeOnTheScreen();
});

test("the thread asks for the alarm permission once a message is scheduled", async () => {
  platform.wakeAlarm.isPermitted = false;
  await scheduleInOneHour();

  await pressButton("Allow");

  await waitFor(() => expect(screen.queryByText(/^Allow alarms/)).toBeNull());
  expect(platform.wakeAlarm.isPermitted).toBe(true);
});

test("an edit changes the text and the network", async () => {
  await openEditor();
  await fillField("Message to Mira", "You can do it");
  await pressButton(/^Send on/);
  await chooseSheetOption("WhatsApp");
  await pressButton("Save");
  await screen.findByLabelText(/^Mira, WhatsApp, You can do it/);
  await pressButton("Back");

  platform.clock.advanceTime(HOUR_MS);

  await findOwnMessage("You can do it", "Sent");
  expect(await whatsappChat.getUserTexts()).toEqual(["You can do it"]);
});

test("the editor keeps the typed text when its message is sent meanwhile", async () => {
  await openEditor();
  await fillField("Message to Mira", "You can do it");

  platform.clock.advanceTime(HOUR_MS);

  await screen.findByText("This message has already been sent");
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  expect(screen.getByDisplayValue("You can do it")).toBeOnTheScreen();
});

test("Send now sends the text in the editor", async () => {
  await openEditor();
  await fillField("Message to Mira", "You can do it");

  await pressButton("Send now");
  await screen.findByText("Nothing scheduled");
  await pressButton("Back");

  await findOwnMessage("You can do it", "Sent");
  expect(await signalChat.getUserTexts()).toEqual(["You can do it"]);
});

test("Undo restores a cancelled message", async () => {
  await openEditor();
  await pressButton("Cancel message");
  await screen.findByText("Nothing scheduled");

  await pressButton("Undo");

  expect(
    await screen.findByLabelText(/^Mira, Signal, Good luck/)
  ).toBeOnTheScreen();
});

test("a message that was due offline is marked as late", async () => {
  await scheduleInOneHour();
  platform.connectivity.setValue(false);
  platform.clock.advanceTime(2 * HOUR_MS);

  platform.connectivity.setValue(true);

  expect(await screen.findByText(/^Sent late · was due/)).toBeOnTheScreen();
});

test("a failed message marks the tab until Retry sends it", async () => {
  await scheduleInOneHour();
  await deployment.bridges.signal.sendBridgeState("BAD_CREDENTIALS");
  platform.clock.advanceTime(HOUR_MS);
  await screen.findByText("1 scheduled message wasn't sent");
  await deployment.bridges.signal.sendBridgeState("CONNECTED");
  await screen.findByText("Signal · Auto");
  await pressButton("Back");

  await openTab("Scheduled, a message wasn't sent");
  await pressButton("Not sent · Retry");

  await screen.findByRole("tab", { name: "Scheduled" });
  await waitFor(async () =>
    expect(await signalChat.getUserTexts()).toEqual(["Good luck"])
  );
});

test("Undo restores a completed reminder", async () => {
  await setReminder();
  await pressButton("Back");
  await openTab("Scheduled");
  await openTab("Reminders");
  await pressButton("Mark reminder for Mira as done");
  await screen.findByText("No reminders");

  await pressButton("Undo");

  expect(
    await screen.findByLabelText(/^Mira, Signal, Bring the keys/)
  ).toBeOnTheScreen();
});

test("a reminder's notification opens the thread at its message", async () => {
  const { localNotifications } = platform;
  await setReminder();
  await pressButton("Back");
  await waitFor(() => expect(localNotifications.scheduledById.size).toBe(1));
  await localNotifications.fireDueTriggers(Infinity);

  for (const notification of localNotifications.shown)
    await localNotifications.tapNotification(notification);

  expect(await screen.findByTestId("jump-highlight")).toBeOnTheScreen();
});

test("a reminder says so if it cannot notify", async () => {
  platform.localNotifications.permission = "denied";

  await setReminder();

  expect(
    await screen.findByText("Reminder saved, but notifications are off")
  ).toBeOnTheScreen();
});
