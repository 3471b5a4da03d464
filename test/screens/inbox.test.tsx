import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { Deployment } from "../bridges";
import { errorResponses } from "../homeserver";
import { startTestDeployment, SYNC_ROUTE } from "../support";
import { pressButton, renderSignedInApp } from "./support";
import {
  findInboxRow,
  getListIndex,
  openThread,
  restartWithFailingSql,
  scrollList
} from "./support/chat";

const EMPTY_TITLE = "No chats yet — connect a network.";

let deployment: Deployment;

beforeEach(async () => {
  deployment = await startTestDeployment();
});

function signIn() {
  return renderSignedInApp(deployment.homeserver, deployment.account);
}

async function createChatWithMessage(name: string, ageMs = 0) {
  const chat = await deployment.bridges.signal.createDirectChat({ name });
  await chat.contact.sendText("Hello", { timestamp: Date.now() - ageMs });
  return chat;
}

test("the first sync shows placeholder rows instead of the empty state", async () => {
  const heldSync = deployment.homeserver.faults.holdResponse(SYNC_ROUTE);

  await signIn();
  await heldSync.handled;

  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  expect(screen.getByText("Updating…")).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_TITLE)).toBeNull();
});

test("an account without chats shows the empty state", async () => {
  await signIn();

  expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
});

test("a failed first sync does not claim that there are no chats", async () => {
  deployment.homeserver.faults.respond(
    { ...SYNC_ROUTE, times: Infinity },
    errorResponses.badGateway
  );

  await signIn();

  expect(await screen.findByText("Waiting for your server")).toBeOnTheScreen();
  expect(screen.getByText("Can't reach your server")).toBeOnTheScreen();
});

test("Retry reads the threads again after a database error", async () => {
  await createChatWithMessage("Mira");
  const platform = await signIn();
  await findInboxRow("Mira");
  platform.connectivity.setValue(false);
  const stopFailing = await restartWithFailingSql(platform, /FROM threads/);
  await screen.findByText("Couldn't load your chats");

  stopFailing();
  await pressButton("Retry");

  expect(await findInboxRow("Mira")).toBeOnTheScreen();
});

test("stored rows stay under the offline banner", async () => {
  await createChatWithMessage("Mira");
  const platform = await signIn();
  const row = await findInboxRow("Mira");

  platform.connectivity.setValue(false);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(row).toBeOnTheScreen();
});

test("a new message moves its thread to the top with its count and snippet", async () => {
  const olderChat = await createChatWithMessage("Mira", 60_000);
  await createChatWithMessage("Jonas", 30_000);
  await signIn();
  expect(getListIndex(await findInboxRow("Mira"))).toBe(1);

  await olderChat.contact.sendText("Lunch");

  expect(
    getListIndex(await findInboxRow("Mira, Signal, 2 unread, Lunch"))
  ).toBe(0);
});

test("pulling the list syncs without waiting for the long-poll", async () => {
  await createChatWithMessage("Mira");
  await signIn();
  await findInboxRow("Mira");
  const listSyncTimeouts = () =>
    deployment.homeserver
      .findRequests(SYNC_ROUTE)
      .map(request => request.query.timeout);
  await waitFor(() => expect(listSyncTimeouts().at(-1)).toBe("30000"));
  const requestCount = listSyncTimeouts().length;

  act(() => screen.getByTestId("inbox").props.refreshControl.props.onRefresh());

  await waitFor(() =>
    expect(listSyncTimeouts().slice(requestCount)).toContain("0")
  );
});

test("scrolling reaches threads beyond the first page", async () => {
  for (let index = 1; index <= 31; index++) {
    await createChatWithMessage(`Contact ${index}`, index * 60_000);
  }
  await signIn();
  await findInboxRow("Contact 1");

  scrollList("inbox", 2200);

  expect(await findInboxRow("Contact 31")).toBeOnTheScreen();
});

// A row that renders again gets a new props object.
test("a row that a new message moves down does not render again", async () => {
  const { contact } = await createChatWithMessage("Jo", 60_000);
  await createChatWithMessage("Mira", 30_000);
  await signIn();
  const initialProps = (await findInboxRow("Mira, Signal, 1 unread")).props;

  await contact.sendText("New");
  await findInboxRow("Jo, Signal, 2 unread");

  expect(Object.is((await findInboxRow("Mira")).props, initialProps)).toBe(
    true
  );
});

describe("a row's actions", () => {
  async function chooseAction(title: string, label: string) {
    fireEvent(await findInboxRow(title), "longPress");
    await pressButton(label);
  }

  beforeEach(async () => {
    await createChatWithMessage("Mira");
    await signIn();
  });

  test("an archived chat is listed under Archived", async () => {
    await chooseAction("Mira", "Archive");
    await screen.findByText("All your chats are archived");

    await pressButton("Archived, 1 chat, 1 unread");

    expect(await findInboxRow("Mira")).toBeOnTheScreen();
  });

  test("Undo restores an archived chat with its pin", async () => {
    await chooseAction("Mira", "Pin to top");
    await chooseAction("Mira, .*Pinned", "Archive");
    await screen.findByText("All your chats are archived");

    await pressButton("Undo");

    expect(await findInboxRow("Mira, .*Pinned")).toBeOnTheScreen();
  });

  test("a chat that is marked read leaves the Unread filter", async () => {
    await pressButton("Unread");

    await chooseAction("Mira", "Mark as read");

    expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
  });

  test("opening a chat clears its unread mark", async () => {
    await chooseAction("Mira", "Mark as read");
    await chooseAction("Mira, Signal, Hello", "Mark as unread");

    await openThread("Mira, Signal, Marked unread");

    expect(
      await screen.findByLabelText(/^Mira, Signal, Hello,/, { hidden: true })
    ).toBeOnTheScreen();
  });
});
