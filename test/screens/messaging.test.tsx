import { fireEvent, screen } from "@testing-library/react-native";
import fc from "fast-check";
import { Linking } from "react-native";
import type { Deployment, DirectPortal } from "../bridges";
import { buildReply, declareFeatures } from "../bridges/relations";
import { MIRA, sendNumberedTexts, startTestDeployment } from "../support";
import { createMalformedEventArbitrary } from "../support/malformed-events";
import { fillField, openTab, pressButton, renderSignedInApp } from "./support";
import {
  findReplyChip,
  openThread,
  scrollList,
  sendMessage
} from "./support/chat";

let deployment: Deployment;
let chat: DirectPortal;

beforeEach(async () => {
  deployment = await startTestDeployment();
  chat = await deployment.bridges.whatsapp.createDirectChat(MIRA);
});

const signIn = () =>
  renderSignedInApp(deployment.homeserver, deployment.account);

async function signInAndOpenThread(title = "Mira") {
  const platform = await signIn();
  await openThread(title);
  return platform;
}

const findBubble = (text: string) =>
  screen.findByLabelText(new RegExp(`^(You|Mira), ${text},`));

async function longPressMessage(text: string) {
  fireEvent(await findBubble(text), "longPress");
}

async function chooseAction(text: string, action: string) {
  await longPressMessage(text);
  await pressButton(action);
}

test("a quoted reply goes to the network of its original, as the chip shows", async () => {
  const eventId = await chat.contact.sendText("Lunch");
  const signalChat = await deployment.bridges.signal.createDirectChat(MIRA);
  await signalChat.contact.sendText("Later");
  await signInAndOpenThread();

  await chooseAction("Lunch", "Reply");
  await findReplyChip("WhatsApp · Reply");
  await sendMessage("Yes");

  const reply = await chat.waitForUserText("Yes");
  expect(reply.content).toEqual(buildReply(eventId, "Yes"));
  await findReplyChip("Signal · Auto");
});

test("a tap on a quote loads the history that holds its original", async () => {
  const eventId = await chat.contact.sendText("Long ago");
  await sendNumberedTexts(chat.user, 130);
  await chat.contact.sendEvent("m.room.message", buildReply(eventId, "See"));
  await signInAndOpenThread();
  await screen.findByText("Earlier message");

  await pressButton("Show original");

  await screen.findByTestId("jump-highlight");
  expect(await findBubble("Long ago")).toBeVisible();
  // The jump to the original recycles the reply's cell.
  scrollList("timeline", 0);
  expect(await screen.findByLabelText(/See, in reply to Mira/)).toBeVisible();
});

test("a tap on a quote says so when the history lacks its original", async () => {
  await chat.contact.sendEvent("m.room.message", buildReply("$missing", "See"));
  await signInAndOpenThread();

  await pressButton("Show original");

  expect(
    await screen.findByText("Couldn't find the original message")
  ).toBeOnTheScreen();
});

test("editing a message keeps the draft", async () => {
  await chat.user.sendText("Friday");
  await signInAndOpenThread();
  await fillField("Message", "Draft");

  await chooseAction("Friday", "Edit");
  await screen.findByDisplayValue("Friday");
  await fillField("Message", "Saturday");
  await pressButton("Save edit");

  await findBubble("Saturday, Edited");
  expect(await screen.findByDisplayValue("Draft")).toBeVisible();
});

test("an emoji found in the picker becomes a reaction", async () => {
  await chat.contact.sendText("Lunch");
  await signInAndOpenThread();

  await chooseAction("Lunch", "More reactions");
  await fillField("Search emoji", " Pizza");
  await pressButton("pizza");

  expect(await screen.findByLabelText("Reactions: 🍕 1")).toBeVisible();
});

test("Copy puts the text on the clipboard", async () => {
  await chat.contact.sendText("Lunch");
  const platform = await signInAndOpenThread();

  await chooseAction("Lunch", "Copy");

  expect(await platform.clipboard.readText()).toBe("Lunch");
});

test("Forward sends only after the recipient and network are confirmed", async () => {
  const otherChat = await deployment.bridges.telegram.createDirectChat({
    name: "Jo"
  });
  await chat.contact.sendText("Lunch");
  await signInAndOpenThread();
  await chooseAction("Lunch", "Forward");
  await pressButton(/^Jo/);
  await screen.findByText("Forward to Jo?");
  expect(await otherChat.getUserTexts()).toEqual([]);

  await pressButton("Send on Telegram");

  await otherChat.waitForUserText("Lunch");
});

test("the action sheet says why editing is unavailable", async () => {
  await declareFeatures(chat.bot, { edit: 2, edit_max_age: 900 });
  await chat.user.sendText("Friday", { timestamp: Date.now() - 901_000 });
  await signInAndOpenThread();

  await longPressMessage("Friday");

  expect(
    await screen.findByText("WhatsApp only allows editing within 15 minutes")
  ).toBeDisabled();
});

test("text over the network's limit cannot be sent", async () => {
  await declareFeatures(chat.bot, { max_text_length: 5 });
  await signInAndOpenThread();

  await fillField("Message", "1234567");

  await screen.findByText(/up to 5 characters in a message. Remove 2/);
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("a link whose text hides its address opens after a confirmation", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(undefined);
  await chat.contact.sendEvent("m.room.message", {
    msgtype: "m.text",
    body: "Your bank",
    format: "org.matrix.custom.html",
    formatted_body: '<a href="https://other.example">Your bank</a>'
  });
  await signInAndOpenThread();

  fireEvent.press(await screen.findByRole("link", { name: "Your bank" }));
  await screen.findByText("https://other.example");
  expect(openUrl).not.toHaveBeenCalled();
  await pressButton("Open link");

  expect(openUrl).toHaveBeenCalledWith("https://other.example");
});

test("a privacy switch stops typing notices", async () => {
  await signIn();
  await openTab("Settings");
  fireEvent.press(
    await screen.findByRole("switch", { name: "Typing indicator" })
  );
  await openTab("Inbox");
  await openThread("Mira");

  await sendMessage("Hello");

  await chat.waitForUserText("Hello");
  expect(deployment.homeserver.findRequests({ path: "/typing/" })).toEqual([]);
});

describe("in a group", () => {
  async function openGroup() {
    const group = await deployment.bridges.whatsapp.createGroupChat({
      name: "Hikers",
      members: [MIRA, { name: "Tomás Ribeiro" }]
    });
    await group.getMember("Mira").sendText("Hello");
    await signInAndOpenThread("Hikers");
    return group;
  }

  test("a name is completed without its accent", async () => {
    await openGroup();

    await fillField("Message", "Ask @tomas");
    await pressButton("Mention Tomás Ribeiro");

    expect(
      await screen.findByDisplayValue("Ask @Tomás Ribeiro ")
    ).toBeVisible();
  });

  test("the header names who is typing", async () => {
    const group = await openGroup();

    await group.getMember("Mira").setTyping(true);

    expect(await screen.findByText("Mira is typing…")).toBeVisible();
  });

  test("members who leave share one line", async () => {
    const group = await openGroup();

    await group.getMember("Mira").leave();
    await group.getMember("Tomás Ribeiro").leave();

    expect(
      await screen.findByText("Mira and Tomás Ribeiro left")
    ).toBeOnTheScreen();
  });

  test("the founding members have no line for joining", async () => {
    const group = await openGroup();

    await group.getMember("Mira").leave();

    await screen.findByText("Mira left");
    expect(screen.queryByText(/joined/)).toBeNull();
  });
});

describe("rendering", () => {
  const TEXTS = ["Message 1", "Message 2", "Message 3"];

  /** Returns a function that lists the rows rendered since. Each render gives a bubble new props. */
  async function watchRenders() {
    await sendNumberedTexts(chat.user, TEXTS.length);
    await signInAndOpenThread();
    const readProps = () =>
      Promise.all(TEXTS.map(async text => (await findBubble(text)).props));
    const initialProps = await readProps();
    return async () => {
      const props = await readProps();
      return TEXTS.filter((_, index) => props[index] !== initialProps[index]);
    };
  }

  test("typing renders no row", async () => {
    const listRenderedRows = await watchRenders();

    await fillField("Message", "Hello");

    await screen.findByDisplayValue("Hello");
    expect(await listRenderedRows()).toEqual([]);
  });

  test("a new message renders no other row", async () => {
    const listRenderedRows = await watchRenders();

    await chat.contact.sendText("New");

    await findBubble("New");
    expect(await listRenderedRows()).toEqual([]);
  });

  test("a read receipt renders only the rows that it marks", async () => {
    const listRenderedRows = await watchRenders();
    const [firstMessage] = await chat.getUserMessages();

    await chat.contact.sendReceipt(firstMessage?.event_id ?? "");

    await screen.findByLabelText(/^You, Message 1, .*, Read$/);
    expect(await listRenderedRows()).toEqual(["Message 1"]);
  });

  test("malformed events do not crash the thread", async () => {
    const targetId = await chat.contact.sendText("Target");
    const batches = fc.array(
      createMalformedEventArbitrary([targetId]).filter(
        event => event.type === "m.room.message"
      ),
      { minLength: 8, maxLength: 8 }
    );
    await signInAndOpenThread();

    for (const [index, batch] of fc
      .sample(batches, { seed: 1, numRuns: 5 })
      .entries()) {
      // The homeserver refuses some content, such as fractional numbers.
      await Promise.allSettled(
        batch.map(({ type, content }) => chat.contact.sendEvent(type, content))
      );
      await chat.contact.sendText(`Batch ${index}`);

      expect(await findBubble(`Batch ${index}`)).toBeVisible();
    }
  });
});
