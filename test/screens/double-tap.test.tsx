import { fireEvent, screen } from "@testing-library/react-native";
import type { DirectPortal } from "../bridges";
import { MIRA, startTestDeployment } from "../support";
import {
  ACCOUNT,
  createTestAppPlatform,
  fillField,
  pressButton,
  renderApp,
  renderSignedInApp,
  startEmptyHomeserver,
  submitServerAddress
} from "./support";
import { openThread } from "./support/chat";

/** Both presses arrive before the next render, as they do while JavaScript is busy. */
async function pressButtonTwice(name: string) {
  const button = await screen.findByRole("button", { name, disabled: false });
  fireEvent.press(button);
  fireEvent.press(button);
}

async function openAttachmentTile(label: string) {
  const deployment = await startTestDeployment();
  const chat = await deployment.bridges.whatsapp.createDirectChat(MIRA);
  await chat.contact.sendText("Hello");
  await renderSignedInApp(deployment.homeserver, deployment.account);
  await openThread("Mira");
  await pressButton("Attach");
  await pressButton(label);
  return { homeserver: deployment.homeserver, chat };
}

/** A room's messages are sent in order, so nothing queued before this one is left. */
async function sendFinalText(chat: DirectPortal) {
  await fillField("Message", "Done");
  await pressButton("Send");
  await chat.waitForUserText("Done");
}

test("a double tap sends one location", async () => {
  const { chat } = await openAttachmentTile("Location");

  await pressButtonTwice("Send my location");

  await screen.findAllByText("Show map", { hidden: true });
  await sendFinalText(chat);
  expect(await chat.getUserTexts()).toEqual([
    "Location: 52.52000, 13.40500",
    "Done"
  ]);
});

test("a double tap sends one poll", async () => {
  const { homeserver, chat } = await openAttachmentTile("Poll");
  await fillField("Question", "Lunch?");
  await fillField("Option 1", "Soup");
  await fillField("Option 2", "Salad");

  await pressButtonTwice("Send on WhatsApp");

  await screen.findAllByRole("button", { name: "End poll" });
  await sendFinalText(chat);
  expect(
    homeserver.findRequests({ method: "PUT", path: "poll.start" })
  ).toHaveLength(1);
});

test("a double tap opens one SSO browser", async () => {
  const server = await startEmptyHomeserver({ loginMethods: ["sso"] });
  const openAuthSession = jest.fn((url: string) =>
    server.completeSsoLogin(url, ACCOUNT.username)
  );
  renderApp({ ...createTestAppPlatform(), openAuthSession });
  await submitServerAddress(server.baseUrl);

  await pressButtonTwice("Continue with SSO");

  await screen.findByText("Verify this device");
  expect(openAuthSession).toHaveBeenCalledTimes(1);
});
