import { screen } from "@testing-library/react-native";
import type { Deployment, DirectPortal } from "../bridges";
import {
  pressButton,
  renderSignedInApp,
  type TestAppPlatform
} from "../screens/support";
import {
  chooseReplyNetwork,
  chooseSheetOption,
  findOwnMessage,
  findReplyChip,
  openThread,
  sendMessage
} from "../screens/support/chat";
import { MIRA, startTestDeployment } from "../support";

let deployment: Deployment;
let platform: TestAppPlatform;
let signalChat: DirectPortal;
let telegramChat: DirectPortal;

beforeEach(async () => {
  // Telegram's IDs are not phone numbers, so its chats merge through the ghost's profile.
  deployment = await startTestDeployment({ phoneNumbersInProfiles: true });
  telegramChat = await deployment.bridges.telegram.createDirectChat(MIRA);
  signalChat = await deployment.bridges.signal.createDirectChat(MIRA);
  await telegramChat.contact.sendText("Earlier", {
    timestamp: Date.now() - 2000
  });
  await signalChat.contact.sendText("Latest", { timestamp: Date.now() - 1000 });
  platform = await renderSignedInApp(deployment.homeserver, deployment.account);
  await openThread("Mira, Signal and Telegram");
});

async function getSentTexts() {
  return {
    signal: await signalChat.getUserTexts(),
    telegram: await telegramChat.getUserTexts()
  };
}

test("a reply goes to the network of the latest incoming message, then to the pinned one", async () => {
  await findReplyChip("Signal · Auto");
  await sendMessage("Automatic reply");
  await findOwnMessage("Automatic reply", "Sent");

  await chooseReplyNetwork("Telegram");
  await findReplyChip("Telegram · Pinned");
  await sendMessage("Pinned reply");
  await findOwnMessage("Pinned reply", "Sent");

  expect(await getSentTexts()).toEqual({
    signal: ["Automatic reply"],
    telegram: ["Pinned reply"]
  });
});

test("a pin holds when a message arrives on another network", async () => {
  await chooseReplyNetwork("Telegram");
  await findReplyChip("Telegram · Pinned");
  await signalChat.contact.sendText("Still on Signal");
  await screen.findByLabelText(/^Mira, Still on Signal/);

  await sendMessage("Reply");
  await findOwnMessage("Reply", "Sent");

  expect(await getSentTexts()).toEqual({ signal: [], telegram: ["Reply"] });
});

test("Automatic removes the pin", async () => {
  await chooseReplyNetwork("Telegram");
  await findReplyChip("Telegram · Pinned");

  await chooseReplyNetwork("Automatic");

  expect(await findReplyChip("Signal · Auto")).toBeOnTheScreen();
});

describe("when the reply network is not connected", () => {
  beforeEach(async () => {
    await deployment.bridges.signal.sendBridgeState("BAD_CREDENTIALS");
    await findReplyChip("Signal · Not connected");
    await sendMessage("Reply");
  });

  test("Send keeps the text and asks for another network", async () => {
    expect(await screen.findByText("Pick another network")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Signal" })).toBeDisabled();
    expect(
      screen.getByLabelText("Message", { hidden: true })
    ).toHaveDisplayValue("Reply");
    expect(platform.hapticEffects).toEqual(["error"]);
  });

  test("the kept text goes to the network that the user picks", async () => {
    await chooseSheetOption("Telegram");
    await findReplyChip("Telegram · Pinned");
    await pressButton("Send");
    await findOwnMessage("Reply", "Sent");

    expect(await getSentTexts()).toEqual({ signal: [], telegram: ["Reply"] });
  });
});
