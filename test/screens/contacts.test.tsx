import { buildRoomUrl } from "@sheaf/mobile/src/navigation/deep-links";
import {
  fireEvent,
  screen,
  waitFor,
  within
} from "@testing-library/react-native";
import type { Deployment } from "../bridges";
import { registerContactCommands } from "../bridges/bot/contact-commands";
import { MIRA, startTestDeployment } from "../support";
import { fillField, openTab, pressButton, renderSignedInApp } from "./support";
import { findInboxRow, findReplyChip, openThread } from "./support/chat";

const BEN = { name: "Ben", phoneNumber: "+4915550000002" };

let deployment: Deployment;

beforeEach(async () => {
  deployment = await startTestDeployment();
  const chat = await deployment.bridges.signal.createDirectChat(MIRA);
  await chat.contact.sendText("Hello");
});

function signIn() {
  return renderSignedInApp(deployment.homeserver, deployment.account);
}

async function confirmSheet(name: string) {
  const sheet = await screen.findByTestId("modal-sheet");
  fireEvent.press(await within(sheet).findByRole("button", { name }));
}

async function toggleAddressBook() {
  await openTab("Settings");
  await pressButton("Contacts");
  fireEvent.press(
    await screen.findByRole("switch", { name: "Use address book" })
  );
}

/** Unmerges the identity at `index` in the open contact, which sorts them by network. */
async function unmergeIdentity(index: number) {
  const buttons = await screen.findAllByRole("button", { name: "Unmerge" });
  fireEvent.press(buttons[index]!);
  await confirmSheet("Unmerge");
}

describe("the open composer", () => {
  beforeEach(async () => {
    await deployment.bridges.telegram.createDirectChat({ name: "Ben" });
    await signIn();
    await openThread("Ben, Telegram");
    await fillField("Message", "Only for Ben");
    await pressButton("Back");
    await openThread("Mira, Signal");
    await pressButton("Details of Mira");
    await pressButton("Merge with…");
    await pressButton("Ben, Telegram");
    await confirmSheet("Merge");
    await screen.findByText("On 2 networks");
  });

  test("gains the draft of a merged chat", async () => {
    await pressButton("Message");

    expect(await screen.findByDisplayValue("Only for Ben")).toBeOnTheScreen();
  });

  test("loses the draft of an unmerged chat", async () => {
    await screen.findByDisplayValue("Only for Ben", { hidden: true });

    await unmergeIdentity(1);
    await screen.findByText("On Signal");
    await pressButton("Message");

    await waitFor(() =>
      expect(
        screen.getByPlaceholderText("Message on Signal")
      ).toHaveDisplayValue("")
    );
  });
});

test("an unmerged chat's messages leave the open thread, even if it had that chat's ID", async () => {
  const roomIds: string[] = [];
  for (const network of ["signal", "whatsapp"] as const) {
    const chat = await deployment.bridges[network].createDirectChat(BEN);
    await chat.contact.sendText(chat.roomId);
    roomIds.push(chat.roomId);
  }
  // A thread's ID is its smallest room ID.
  const [unmergedRoomId = "", openedRoomId = ""] = roomIds.toSorted();
  const { incomingUrls } = await signIn();
  await findInboxRow("Ben");
  incomingUrls.emit(buildRoomUrl(openedRoomId));
  await within(await screen.findByTestId("timeline")).findByText(
    unmergedRoomId
  );

  await pressButton("Details of Ben");
  await unmergeIdentity(roomIds.indexOf(unmergedRoomId));
  await screen.findByText(/^On (Signal|WhatsApp)$/);
  await pressButton("Message");

  await waitFor(() =>
    expect(screen.getByTestId("timeline")).not.toHaveTextContent(
      unmergedRoomId,
      { exact: false }
    )
  );
});

test("a nickname becomes the chat's name", async () => {
  await signIn();
  await openThread("Mira, Signal");
  await pressButton("Details of Mira");

  await pressButton("Nickname");
  await fillField("Name to show", "Sis");
  await pressButton("Save");

  expect(await screen.findByRole("heading", { name: "Sis" })).toBeOnTheScreen();
});

test("going back from an unsaved nickname asks first", async () => {
  await signIn();
  await openThread("Mira, Signal");
  await pressButton("Details of Mira");
  await pressButton("Nickname");
  await fillField("Name to show", "Sis");

  await pressButton("Back");
  await confirmSheet("Keep editing");

  expect(await screen.findByDisplayValue("Sis")).toBeOnTheScreen();
});

test("an ID that is typed while the previous one is looked up stays in the field", async () => {
  await deployment.createMatrixUser({ username: "ben", displayName: "Ben" });
  await signIn();
  await pressButton("New chat");
  await pressButton("New Matrix group");
  const heldProfile = deployment.homeserver.faults.holdResponse({
    path: /\/profile\/.*ben/
  });
  await fillField("Invite by Matrix ID", "ben");
  await pressButton("Add");
  await heldProfile.handled;

  await fillField("Invite by Matrix ID", "cleo");
  heldProfile.release();

  await screen.findByText("@ben:example.org");
  expect(screen.getByDisplayValue("cleo")).toBeOnTheScreen();
});

describe("a new group", () => {
  beforeEach(async () => {
    await deployment.createMatrixUser({ username: "ben", displayName: "Ben" });
    await signIn();
    await pressButton("New chat");
    await pressButton("New Matrix group");
    await fillField("Group name", "Book club");
    await fillField("Invite by Matrix ID", "Ben");
    await pressButton("Add");
    await screen.findByText("@ben:example.org");
    await pressButton("Create group");
    await pressButton("Details of Book club");
  });

  test("lists its members", async () => {
    expect(await screen.findByText("2 members")).toBeOnTheScreen();
  });

  test("can be left", async () => {
    await pressButton("Leave group");
    await confirmSheet("Leave");

    await findInboxRow("Mira, Signal");
    await waitFor(() =>
      expect(screen.queryByLabelText(/^Book club/)).toBeNull()
    );
  });
});

test("New chat opens an existing chat on the chosen network", async () => {
  await deployment.bridges.whatsapp.createDirectChat(MIRA);
  await signIn();
  await findInboxRow("Mira, Signal and WhatsApp");

  await pressButton("New chat");
  await pressButton("WhatsApp");
  await pressButton(/^Mira, Signal and WhatsApp, \+49/);

  expect(await findReplyChip("WhatsApp · Pinned")).toBeOnTheScreen();
});

test("New chat says when a number is not on the network", async () => {
  registerContactCommands(deployment.bridges.signal, []);
  await deployment.bridges.signal.getManagementRoom();
  await signIn();
  await findInboxRow("Mira, Signal");

  await pressButton("New chat");
  await fillField("Name, number or Matrix ID", "0155 50000077");
  await pressButton(/^Message \+49 .*77, on Signal$/);

  expect(
    await screen.findByText("This number isn't on Signal")
  ).toBeOnTheScreen();
});

test("the address book names a chat, and no request contains any of it", async () => {
  const platform = await signIn();
  platform.deviceContacts.push({
    contactId: "1",
    name: "Sister",
    phoneNumbers: [MIRA.phoneNumber, "+4915550000044"],
    photoUri: null
  });

  await toggleAddressBook();
  await pressButton("Back");
  await openTab(/^Inbox/);

  expect(await findInboxRow("Sister, Signal")).toBeOnTheScreen();
  expect(JSON.stringify(deployment.homeserver.findRequests({}))).not.toMatch(
    /Sister|15550000044/
  );
});

test("a refused permission is explained and leaves the address book off", async () => {
  const platform = await signIn();
  platform.refusedPermissions.add("contacts");

  await toggleAddressBook();
  await screen.findByText("Contacts access is off");
  await confirmSheet("Not now");

  expect(
    await screen.findByRole("switch", { name: "Use address book" })
  ).not.toBeChecked();
});
