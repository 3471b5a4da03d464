import { screen } from "@testing-library/react-native";
import moment from "moment";
import type { Deployment, DirectPortal } from "../bridges";
import {
  createCalendarText,
  formatCalendarTime,
  sendCalendarFile
} from "../bridges/card-messages";
import { pressButton, renderSignedInApp } from "../screens/support";
import { openThread } from "../screens/support/chat";
import { pickTime } from "../screens/support/schedule";
import { MIRA, startTestDeployment } from "../support";

const INVITE_START = moment().add(5, "days").hour(19).startOf("hour");
const PROPOSED_START = moment()
  .add(6, "days")
  .hour(11)
  .minute(30)
  .startOf("minute");

let deployment: Deployment;
let signalChat: DirectPortal;
let whatsappChat: DirectPortal;
let inviteEventId: string;

beforeEach(async () => {
  deployment = await startTestDeployment({ phoneNumbersInProfiles: true });
  signalChat = await deployment.bridges.signal.createDirectChat(MIRA);
  whatsappChat = await deployment.bridges.whatsapp.createDirectChat(MIRA);
  const text = createCalendarText("REQUEST", [
    "UID:dinner",
    "SUMMARY:Dinner",
    `DTSTART:${formatCalendarTime(INVITE_START.valueOf())}`
  ]);
  inviteEventId = await sendCalendarFile(
    deployment.user,
    signalChat.contact,
    text,
    { timestamp: Date.now() - 1000 }
  );
  // The thread's reply network is therefore not the invite's.
  await whatsappChat.contact.sendText("Did you get it?");
  await renderSignedInApp(deployment.homeserver, deployment.account);
  await openThread("Mira, WhatsApp and Signal");
});

async function proposeTime(ts: number) {
  await pressButton("Propose new time");
  await pickTime(ts, "Propose this time");
}

test("proposing a new time sends a reply with that time, and the response becomes proposed", async () => {
  await proposeTime(PROPOSED_START.valueOf());

  expect(await screen.findByText(/^Proposed .* at 11:30/)).toBeOnTheScreen();
  await screen.findByLabelText(/^You, New time proposed .*, Sent$/);
  const [reply] = await signalChat.getUserMessages();
  expect(reply?.content).toMatchObject({
    body: expect.stringMatching(
      `^New time proposed for Dinner: ${PROPOSED_START.format("ddd, ll")} at 11:30( AM)? \\(UTC[+-]\\d\\d:\\d\\d\\)$`
    ),
    "m.relates_to": { "m.in_reply_to": { event_id: inviteEventId } }
  });
  expect(await whatsappChat.getUserMessages()).toEqual([]);
});

test("a time less than a minute ahead is rejected", async () => {
  await proposeTime(Date.now() + 30_000);

  expect(
    await screen.findByText("Choose a time at least one minute from now")
  ).toBeOnTheScreen();
  expect(await signalChat.getUserMessages()).toEqual([]);
});

test("an accepted invite can be declined afterwards", async () => {
  await pressButton("Accept");
  await pressButton("Change");
  await pressButton("Decline");

  expect(
    await screen.findByLabelText(/^You, Declined: Dinner, .*, Sent$/)
  ).toBeOnTheScreen();
});
