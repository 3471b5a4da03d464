import { screen, waitFor } from "@testing-library/react-native";
import type { Deployment, DirectPortal } from "../bridges";
import type { AdjustableClock } from "../fakes/adjustable-clock";
import { renderSignedInApp } from "../screens/support";
import { findOwnMessage, openThread } from "../screens/support/chat";
import { scheduleMessage } from "../screens/support/schedule";
import { startTestDeployment } from "../support";

const MINUTE_MS = 60_000;

let deployment: Deployment;
let chat: DirectPortal;
let clock: AdjustableClock;

beforeEach(async () => {
  deployment = await startTestDeployment();
  chat = await deployment.bridges.signal.createDirectChat({ name: "Mira" });
  await chat.contact.sendText("The exam starts soon");
  ({ clock } = await renderSignedInApp(
    deployment.homeserver,
    deployment.account
  ));
  await openThread("Mira");
});

test("a message 30 seconds ahead is rejected", async () => {
  await scheduleMessage("Good luck", clock.getTime() + 30_000);

  expect(
    await screen.findByText("Choose a time at least one minute from now")
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText("Message", { includeHiddenElements: true })
  ).toHaveDisplayValue("Good luck");
});

test("a message 2 minutes ahead is sent on time", async () => {
  await scheduleMessage("Good luck", clock.getTime() + 2 * MINUTE_MS);
  await screen.findByText("1 scheduled");

  clock.advanceTime(MINUTE_MS);
  await chat.contact.sendText("Going in");
  await screen.findByLabelText(/^Mira, Going in/);
  expect(await chat.getUserTexts()).toEqual([]);

  clock.advanceTime(MINUTE_MS);
  await findOwnMessage("Good luck", "Sent");

  await waitFor(() => expect(screen.queryByText("1 scheduled")).toBeNull());
  expect(screen.queryByText(/^Sent late/)).toBeNull();
  expect(await chat.getUserTexts()).toEqual(["Good luck"]);
});
