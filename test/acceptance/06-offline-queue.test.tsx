import { screen } from "@testing-library/react-native";
import type { Deployment, DirectPortal } from "../bridges";
import {
  closeApp,
  renderApp,
  renderSignedInApp,
  type TestAppPlatform
} from "../screens/support";
import {
  findOwnMessage,
  openThread,
  sendMessage
} from "../screens/support/chat";
import { SEND_ROUTE, startTestDeployment } from "../support";

let deployment: Deployment;
let platform: TestAppPlatform;
let chat: DirectPortal;

function setAirplaneMode(isEnabled: boolean) {
  deployment.homeserver.faults.setReachable(!isEnabled);
  platform.connectivity.setValue(!isEnabled);
}

beforeEach(async () => {
  deployment = await startTestDeployment();
  chat = await deployment.bridges.signal.createDirectChat({ name: "Mira" });
  await chat.contact.sendText("Have a good flight");
  platform = await renderSignedInApp(deployment.homeserver, deployment.account);
  await openThread("Mira");
  setAirplaneMode(true);
  await sendMessage("Boarding now");
});

test("a message sent in airplane mode is queued", async () => {
  expect(await screen.findByText("Queued")).toBeOnTheScreen();
  expect(
    screen.getByText("You're offline. Messages will send when you reconnect.")
  ).toBeOnTheScreen();
  expect(deployment.homeserver.findRequests(SEND_ROUTE)).toEqual([]);
});

test("a queued message is sent exactly once on reconnecting", async () => {
  await findOwnMessage("Boarding now", "Queued");

  setAirplaneMode(false);
  await findOwnMessage("Boarding now", "Sent");
  // The answer follows the echo in the room, so the echo has been applied once it shows.
  await chat.contact.sendText("See you");
  await screen.findByLabelText(/^Mira, See you/);

  expect(screen.getAllByText("Boarding now")).toHaveLength(1);
  expect(await chat.getUserTexts()).toEqual(["Boarding now"]);
  expect(deployment.homeserver.findRequests(SEND_ROUTE)).toHaveLength(1);
});

test("queued messages survive a restart and are sent in order", async () => {
  await sendMessage("Landed");
  await findOwnMessage("Landed", "Queued");
  await closeApp(platform);

  setAirplaneMode(false);
  renderApp(platform);
  await openThread("Mira");
  await findOwnMessage("Landed", "Sent");

  expect(await chat.getUserTexts()).toEqual(["Boarding now", "Landed"]);
});
