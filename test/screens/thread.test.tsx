import { act, screen, waitFor } from "@testing-library/react-native";
import type { Deployment, DirectPortal } from "../bridges";
import { errorResponses } from "../homeserver";
import { registerCleanup, SEND_ROUTE, startTestDeployment } from "../support";
import {
  pressButton,
  renderSignedInApp,
  setAppState,
  type TestAppPlatform
} from "./support";
import {
  findOwnMessage,
  getListIndex,
  openThread,
  restartWithFailingSql,
  scrollList,
  sendMessage
} from "./support/chat";

/** The height that FlashList's Jest setup gives every row. */
const ROW_HEIGHT = 100;

let deployment: Deployment;
let chat: DirectPortal;

beforeEach(async () => {
  deployment = await startTestDeployment();
  chat = await deployment.bridges.signal.createDirectChat({ name: "Mira" });
});

async function signInAndOpenThread(title = "Mira"): Promise<TestAppPlatform> {
  const platform = await renderSignedInApp(
    deployment.homeserver,
    deployment.account
  );
  await openThread(title);
  return platform;
}

/** Adds "Message 1" to "Message `messageCount`", all read. */
async function createHistory(messageCount: number) {
  const eventIds: string[] = [];
  for (let messageNumber = 1; messageNumber <= messageCount; messageNumber++) {
    eventIds.push(await chat.contact.sendText(`Message ${messageNumber}`));
  }
  await chat.user.sendReceipt(eventIds.at(-1)!);
  return eventIds;
}

/** Scrolls until "Message `messageNumber`" of `messageCount` is in the middle of the screen. */
function scrollToMessage(messageNumber: number, messageCount: number) {
  return waitFor(() => {
    scrollList("timeline", (messageCount - messageNumber - 5) * ROW_HEIGHT);
    expect(screen.getByText(`Message ${messageNumber}`)).toBeOnTheScreen();
  });
}

function findBubble(text: string) {
  return screen.findByLabelText(new RegExp(`^Mira, ${text}, Signal`));
}

function listReadEventIds() {
  return deployment.homeserver
    .findRequests({ path: "/receipt/" })
    .map(request => request.path.split("/").at(-1));
}

/** Queues animation frame callbacks until the returned function runs them. */
function deferAnimationFrames() {
  const frameSpy = jest
    .spyOn(globalThis, "requestAnimationFrame")
    .mockReturnValue(0);
  registerCleanup(() => frameSpy.mockRestore());
  return () => {
    const callbacks = frameSpy.mock.calls.map(([callback]) => callback);
    frameSpy.mockRestore();
    act(() => callbacks.forEach(callback => callback(Date.now())));
  };
}

test("a thread without messages says so", async () => {
  await signInAndOpenThread();

  expect(await screen.findByText("No messages yet")).toBeOnTheScreen();
});

test("a thread that the user leaves on another device no longer exists", async () => {
  await signInAndOpenThread();

  await chat.user.leave();

  expect(
    await screen.findByText("This chat no longer exists")
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText("Message")).toBeNull();
});

test("Retry reads the messages again after a database error", async () => {
  await createHistory(1);
  const platform = await signInAndOpenThread();
  platform.connectivity.setValue(false);
  const stopFailing = await restartWithFailingSql(platform, /FROM gaps WHERE/);
  await openThread("Mira");
  await screen.findByText("Couldn't load this chat");

  stopFailing();
  await pressButton("Retry");

  expect(await findBubble("Message 1")).toBeOnTheScreen();
});

test("a burst of new messages is followed to the newest", async () => {
  await createHistory(1);
  await signInAndOpenThread();
  await findBubble("Message 1");

  for (let messageNumber = 1; messageNumber <= 15; messageNumber++) {
    await chat.contact.sendText(`New ${messageNumber}`);
  }

  expect(await findBubble("New 15")).toBeOnTheScreen();
});

test("a scroll before the list's first frame is kept", async () => {
  await createHistory(20);
  const runFrames = deferAnimationFrames();
  await signInAndOpenThread();
  await findBubble("Message 12");
  scrollList("timeline", 5 * ROW_HEIGHT);

  runFrames();

  expect(
    screen.getByRole("button", { name: "Jump to latest" })
  ).toBeOnTheScreen();
});

test("a group names the sender once for consecutive messages", async () => {
  const group = await deployment.bridges.signal.createGroupChat({
    name: "Choir",
    members: [{ name: "Jo" }, { name: "Sam" }]
  });
  await group.getMember("Jo").sendText("Rehearsal moved");
  await group.getMember("Jo").sendText("To Friday");
  await group.getMember("Sam").sendText("Fine");

  await signInAndOpenThread("Choir");
  await screen.findByText("Rehearsal moved");

  expect(screen.getAllByText("Jo")).toHaveLength(1);
  expect(screen.getAllByText("Sam")).toHaveLength(1);
});

describe("unread messages", () => {
  test("keep their marker after the thread is marked read", async () => {
    await createHistory(1);
    await chat.contact.sendText("First unread");
    const newestEventId = await chat.contact.sendText("Second unread");

    await signInAndOpenThread();
    await waitFor(() => expect(listReadEventIds()).toEqual([newestEventId]));

    expect(getListIndex(screen.getByText("2 unread"))).toBe(
      getListIndex(await findBubble("First unread")) + 1
    );
  });

  test.each([
    {
      condition: "the app is in the background",
      hideNewest: () => setAppState("background"),
      showNewest: () => setAppState("active")
    },
    {
      condition: "the timeline is scrolled back",
      hideNewest: () => scrollList("timeline", 5 * ROW_HEIGHT),
      showNewest: () => pressButton("Jump to latest")
    }
  ])(
    "are not marked read while $condition",
    async ({ hideNewest, showNewest }) => {
      await createHistory(20);
      await signInAndOpenThread();
      await findBubble("Message 12");

      hideNewest();
      await chat.contact.sendText("First unread");
      await screen.findByLabelText(/^Mira, Signal, 1 unread/, { hidden: true });
      const newestEventId = await chat.contact.sendText("Second unread");
      await screen.findByLabelText(/^Mira, Signal, 2 unread/, { hidden: true });

      await showNewest();

      await waitFor(() => expect(listReadEventIds()).toEqual([newestEventId]));
    }
  );

  test("that overflow the screen open at the marker and stay unread", async () => {
    await createHistory(1);
    for (let messageNumber = 1; messageNumber <= 60; messageNumber++) {
      await chat.contact.sendText(`Unread ${messageNumber}`);
    }

    await signInAndOpenThread();

    expect(await screen.findByText("60 unread")).toBeOnTheScreen();
    expect(await findBubble("Unread 1")).toBeOnTheScreen();
    expect(
      screen.getByRole("button", { name: "Jump to latest" })
    ).toBeOnTheScreen();
    expect(listReadEventIds()).toEqual([]);
  });
});

describe("earlier messages", () => {
  test("load page by page as the timeline scrolls", async () => {
    await createHistory(120);
    await signInAndOpenThread();
    await findBubble("Message 112");

    for (const messageNumber of [75, 25, 1])
      await scrollToMessage(messageNumber, 120);
  });

  test("show a deletion that arrived while they were far from the screen", async () => {
    const eventIds = await createHistory(200);
    await signInAndOpenThread();
    await findBubble("Message 192");
    for (const messageNumber of [155, 105, 55, 20])
      await scrollToMessage(messageNumber, 200);

    await chat.contact.redact(eventIds[124]!);
    await chat.contact.sendText("New");
    await screen.findByLabelText(/^Mira, Signal, 1 unread/, { hidden: true });

    await scrollToMessage(126, 200);
    await waitFor(() => expect(screen.queryByText("Message 125")).toBeNull());
  });

  test("offer Retry above the stored ones when they fail to load", async () => {
    await createHistory(30);
    const { faults } = deployment.homeserver;
    faults.respond(
      { path: "/messages", times: Infinity },
      errorResponses.internalError
    );
    await signInAndOpenThread();
    await findBubble("Message 30");
    await screen.findByText("Couldn't load earlier messages · Retry");

    faults.clear();
    await pressButton("Couldn't load earlier messages · Retry");

    await waitFor(() => {
      scrollList("timeline", 22 * ROW_HEIGHT);
      expect(screen.getByText("Message 1")).toBeOnTheScreen();
    });
  });
});

describe("a message that failed three times", () => {
  beforeEach(async () => {
    const platform = await signInAndOpenThread();
    deployment.homeserver.faults.respond(
      { ...SEND_ROUTE, times: 3 },
      errorResponses.internalError
    );
    await sendMessage("Hello");
    await waitFor(() => {
      platform.clock.advanceTime(5000);
      expect(screen.getByText("Not sent · Retry")).toBeOnTheScreen();
    });
  });

  test("is sent by Retry", async () => {
    await pressButton("Not sent · Retry");
    await findOwnMessage("Hello", "Sent");

    expect(await chat.getUserTexts()).toEqual(["Hello"]);
  });

  test("is deleted after a confirmation", async () => {
    await pressButton("Delete unsent message");
    await pressButton("Delete");

    expect(await screen.findByText("No messages yet")).toBeOnTheScreen();
    expect(await chat.getUserTexts()).toEqual([]);
  });
});
