import { screen, within } from "@testing-library/react-native";
import type { Deployment } from "../bridges";
import { renderSignedInApp } from "../screens/support";
import {
  findInboxRow,
  getListIndex,
  openThread
} from "../screens/support/chat";
import { MIRA, startTestDeployment } from "../support";

/** Noon in the local zone, so that no date separator falls between the messages. */
const START_TS = new Date(2026, 0, 15, 12).getTime();

let deployment: Deployment;

beforeEach(async () => {
  deployment = await startTestDeployment();
  const whatsappChat = await deployment.bridges.whatsapp.createDirectChat(MIRA);
  const signalChat = await deployment.bridges.signal.createDirectChat(MIRA);
  await whatsappChat.contact.sendText("First", { timestamp: START_TS });
  await signalChat.contact.sendText("Second", { timestamp: START_TS + 1000 });
  await whatsappChat.contact.sendText("Third", { timestamp: START_TS + 2000 });
  await renderSignedInApp(deployment.homeserver, deployment.account);
});

test("two identities with the same phone number are one thread with two badges", async () => {
  const row = within(await findInboxRow("Mira, WhatsApp and Signal"));

  expect(row.getByTestId("network-badge-whatsapp")).toBeOnTheScreen();
  expect(row.getByTestId("network-badge-signal")).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Mira/)).toHaveLength(1);
});

test("the merged thread interleaves both networks by time and tags each message", async () => {
  await openThread("Mira, WhatsApp and Signal");

  const newestFirst = [
    await screen.findByLabelText(/^Mira, Third, WhatsApp/),
    await screen.findByLabelText(/^Mira, Second, Signal/),
    await screen.findByLabelText(/^Mira, First, WhatsApp/)
  ];
  expect(newestFirst.map(getListIndex)).toEqual([1, 2, 3]);
});

test("an identity with the same name and another number stays a separate thread", async () => {
  const namesakeChat = await deployment.bridges.signal.createDirectChat({
    name: "Mira",
    phoneNumber: "+4915550000002"
  });
  await namesakeChat.contact.sendText("Hello");

  expect(await findInboxRow("Mira, Signal, 1 unread, Hello")).toBeOnTheScreen();
  expect(
    await findInboxRow("Mira, WhatsApp and Signal, 3 unread, Third")
  ).toBeOnTheScreen();
});
