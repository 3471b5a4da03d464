import { buildRoomUrl } from "@sheaf/mobile/src/navigation/deep-links";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { Deployment, DirectPortal } from "../bridges";
import {
  createWhatsAppEventContent,
  sendCalendarFile,
  sendLocation,
  sendPoll
} from "../bridges/card-messages";
import { declareFeatures } from "../bridges/relations";
import { MIRA, startTestDeployment } from "../support";
import {
  fillField,
  pressButton,
  renderSignedInApp,
  type TestAppPlatform
} from "./support";
import { openThread } from "./support/chat";

let deployment: Deployment;
let chat: DirectPortal;
let platform: TestAppPlatform;

beforeEach(async () => {
  deployment = await startTestDeployment({ phoneNumbersInProfiles: true });
  chat = await deployment.bridges.whatsapp.createDirectChat(MIRA);
  await chat.contact.sendText("Hello");
  platform = await renderSignedInApp(deployment.homeserver, deployment.account);
  await openThread("Mira");
});

async function pressTile(label: string) {
  await pressButton("Attach");
  await pressButton(label);
}

describe("polls", () => {
  test("a bridged poll shows the user's vote", async () => {
    await sendPoll(chat.contact, {
      question: "Lunch?",
      options: ["Soup", "Salad"]
    });

    fireEvent.press(
      await screen.findByRole("radio", { name: "Salad, 0 votes" })
    );

    expect(
      await screen.findByRole("radio", { name: "Salad, 1 vote" })
    ).toBeChecked();
  });

  test("the user can create a poll and end it", async () => {
    await pressTile("Poll");
    await fillField("Question", "Lunch?");
    await fillField("Option 1", "Soup");
    await fillField("Option 2", "Salad");
    await pressButton("Send on WhatsApp");

    await pressButton("End poll");
    await pressButton("End now");

    expect(
      await screen.findByText("Final results", { hidden: true })
    ).toBeOnTheScreen();
  });

  test("leaving the editor asks before typed text is lost", async () => {
    await pressTile("Poll");
    await fillField("Question", "Lunch?");

    await pressButton("Back");

    expect(await screen.findByText("Discard this poll?")).toBeOnTheScreen();
  });

  test("a network without polls has no Poll tile", async () => {
    await declareFeatures(chat.bot, { location_message: 2 });

    await pressButton("Attach");

    await screen.findByRole("button", { name: "Location" });
    await waitFor(() =>
      expect(screen.queryByRole("button", { name: "Poll" })).toBeNull()
    );
  });
});

describe("locations", () => {
  test("a location goes to the network that the sheet showed", async () => {
    const signalChat = await deployment.bridges.signal.createDirectChat(MIRA);
    await screen.findByText("WhatsApp and Signal");
    await pressTile("Location");
    await screen.findByText("Accurate to 12 m");
    await signalChat.contact.sendText("Over here");
    await screen.findByText("Signal · Auto", { hidden: true });

    await pressButton("Send my location");

    await waitFor(async () =>
      expect(await chat.getUserTexts()).toEqual([
        "Location: 52.52000, 13.40500"
      ])
    );
  });

  test("the sheet closes when a notification opens another person's thread", async () => {
    const otherChat = await deployment.bridges.signal.createDirectChat({
      name: "Jonas"
    });
    await otherChat.contact.sendText("Where are you?");
    await pressButton("Back");
    await screen.findAllByText("Where are you?");
    await openThread("Mira");
    await pressTile("Location");
    await screen.findByText("Accurate to 12 m");

    act(() => platform.incomingUrls.emit(buildRoomUrl(otherChat.roomId)));

    await waitFor(() =>
      expect(
        screen.queryByText("Send my location", { hidden: true })
      ).not.toBeOnTheScreen()
    );
  });

  test("a refused permission leads to the settings", async () => {
    platform.refusedPermissions.add("location");
    await pressTile("Location");

    await screen.findByText("Location access is off");
    await pressButton("Open settings");

    await waitFor(() =>
      expect(platform.permissions.openSettings).toHaveBeenCalled()
    );
  });

  test("a failed fix can be retried", async () => {
    jest
      .mocked(platform.getCurrentPosition)
      .mockRejectedValueOnce(new Error("No position"));
    await pressTile("Location");

    await pressButton("Retry");

    expect(await screen.findByText("Accurate to 12 m")).toBeOnTheScreen();
  });

  test("the map is rendered only after a tap", async () => {
    await sendLocation(chat.contact, "geo:48.2,16.37", "Pier 4");
    await screen.findByText("Pier 4");
    expect(screen.queryByTestId("location-map")).toBeNull();

    await pressButton("Show map");

    expect(await screen.findByTestId("location-map")).toHaveProp(
      "latitude",
      48.2
    );
  });
});

describe("invites", () => {
  test("an unreadable .ics stays a file with a note", async () => {
    await sendCalendarFile(deployment.user, chat.contact, "Not a calendar");

    await screen.findByText("Couldn't read this as an invite");

    expect(
      screen.getByRole("button", { name: "Open invite.ics" })
    ).toBeOnTheScreen();
  });

  test("a WhatsApp event reaches the share sheet as a calendar file", async () => {
    await chat.contact.sendEvent(
      "m.room.message",
      createWhatsAppEventContent({
        titleHtml: "Picnic",
        start: "2099-06-05T12:00:00Z"
      })
    );

    await pressButton(/add to calendar/);
    await pressButton("Share");

    await waitFor(() =>
      expect(platform.sharing.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ mimeType: "text/calendar" })
      )
    );
  });
});
