import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { Deployment, DirectPortal } from "../bridges";
import { MIRA, startTestDeployment } from "../support";
import {
  fillField,
  pressButton,
  renderSignedInApp,
  setAppState
} from "./support";
import type { TestAppPlatform } from "./support/app-platform";
import {
  findInboxRow,
  findOwnMessage,
  findReplyChip,
  openThread,
  sendMessage
} from "./support/chat";

let deployment: Deployment;
let signalChat: DirectPortal;
let whatsappChat: DirectPortal;
let platform: TestAppPlatform;

beforeEach(async () => {
  deployment = await startTestDeployment();
  whatsappChat = await deployment.bridges.whatsapp.createDirectChat(MIRA);
  signalChat = await deployment.bridges.signal.createDirectChat(MIRA);
  await signalChat.contact.sendText("Hello");
  platform = await renderSignedInApp(deployment.homeserver, deployment.account);
  await openThread("Mira, Signal and WhatsApp");
  await screen.findByLabelText(/^Mira, Signal and WhatsApp, Hello/, {
    hidden: true
  });
});

/** The inbox stays mounted under the thread, and shows a draft once it is stored. */
function findStoredDraft(text: string) {
  return screen.findByLabelText(new RegExp(`Draft: ${text},`), {
    hidden: true
  });
}

test("the microphone replaces Send while the text is blank", async () => {
  await fillField("Message", " \n ");

  expect(screen.getByLabelText("Record a voice message")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Send" })).toBeNull();
});

test("a double tap on Send sends one message", async () => {
  await fillField("Message", "Once");
  const sendButton = screen.getByRole("button", { name: "Send" });

  act(() => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });
  await sendMessage("Next");
  await findOwnMessage("Next", "Sent");

  expect(await signalChat.getUserTexts()).toEqual(["Once", "Next"]);
});

test("a refused message returns to the input with the reason", async () => {
  const oversizedText = "a".repeat(70_000);

  await sendMessage(oversizedText);

  expect(await screen.findByText(/this message is too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue(oversizedText);
});

test("a change of network during typing is announced", async () => {
  await fillField("Message", "Half a thought");

  await whatsappChat.contact.sendText("Over here");

  expect(await screen.findByText("Now replying on WhatsApp")).toBeOnTheScreen();
  expect(screen.getByPlaceholderText("Message on WhatsApp")).toHaveDisplayValue(
    "Half a thought"
  );
});

test("a change of network with an empty input only updates the chip", async () => {
  await whatsappChat.contact.sendText("Over here");

  await findReplyChip("WhatsApp · Auto");

  expect(screen.queryByText(/Now replying/)).toBeNull();
});

describe("a draft", () => {
  beforeEach(() => fillField("Message", "Half a thought"));

  test("is saved after a pause in typing", async () => {
    expect(await findStoredDraft("Half a thought")).toBeOnTheScreen();
  });

  test("is saved when the app enters the background", async () => {
    await pressButton("Back");
    const setIntervalSpy = jest.spyOn(globalThis, "setInterval");
    await openThread("Mira");
    fireEvent.changeText(screen.getByLabelText("Message"), "Last words");
    // A phone suspends timers in the background, so the periodic save must not run.
    for (const { value: timer } of setIntervalSpy.mock.results)
      clearInterval(timer);
    setIntervalSpy.mockRestore();

    setAppState("background");

    expect(await findStoredDraft("Last words")).toBeOnTheScreen();
  });

  test("gains a notification reply that was not sent", async () => {
    const { localNotifications } = platform;
    await findStoredDraft("Half a thought");
    setAppState("background");
    await signalChat.contact.sendText("Still there?");
    await waitFor(() => expect(localNotifications.shown).toHaveLength(1));

    await localNotifications.pressAction(
      localNotifications.shown[0],
      "Reply on Signal",
      "!signal help"
    );

    expect(
      await screen.findByDisplayValue("Half a thought\n!signal help")
    ).toBeOnTheScreen();
  });

  test("returns to the input after leaving the thread", async () => {
    await pressButton("Back");
    await openThread("Mira, Signal and WhatsApp, Draft: Half a thought");

    expect(screen.getByLabelText("Message")).toHaveDisplayValue(
      "Half a thought"
    );
  });

  test("does not return after it is sent", async () => {
    await findStoredDraft("Half a thought");

    await sendMessage("A whole thought");
    await pressButton("Back");
    await findInboxRow("Mira, Signal and WhatsApp, Sent, A whole thought");
    await openThread("Mira");

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
  });
});
