import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { Deployment, RoomMember } from "../bridges";
import { startFakeAiServer, type FakeAiServer } from "../fakes/fake-ai-server";
import {
  registerCleanup,
  SEND_ROUTE,
  sendNumberedTexts,
  startTestDeployment
} from "../support";
import { fillField, openTab, pressButton, renderSignedInApp } from "./support";
import {
  chooseSheetOption,
  findInboxRow,
  findOwnMessage,
  openThread,
  sendMessage
} from "./support/chat";

let deployment: Deployment;
let mira: RoomMember;

beforeEach(async () => {
  deployment = await startTestDeployment();
  const { signal, telegram } = deployment.bridges;
  mira = (await signal.createDirectChat({ name: "Mira" })).contact;
  await mira.sendText("Pizza on Friday?");
  const { contact } = await telegram.createDirectChat({ name: "Jo" });
  await contact.sendText("Mira wants pizza");
});

const signIn = () =>
  renderSignedInApp(deployment.homeserver, deployment.account);

async function enterSearchText(text: string) {
  await pressButton("Search");
  await fillField(/^Search (all chats|this chat)/, text);
}

describe("search", () => {
  test("lists matching people and messages", async () => {
    await signIn();

    await enterSearchText("mira");

    expect(await screen.findByLabelText("Mira, Signal")).toBeOnTheScreen();
    expect(
      await screen.findByLabelText(/^Jo, Telegram, Mira wants pizza/)
    ).toBeOnTheScreen();
  });

  // A row that renders again gets a new props object.
  test("does not render its results again for a keystroke", async () => {
    await signIn();
    await enterSearchText("wants");
    const result = await screen.findByLabelText(/^Jo, Telegram, Mira wants/);
    const initialProps = result.props;

    fireEvent.changeText(screen.getByLabelText(/^Search all chats/), "wants p");

    expect(Object.is(result.props, initialProps)).toBe(true);
  });

  test("from a contact covers that chat, until it is widened", async () => {
    await signIn();
    await openThread("Mira");
    await pressButton("Details of Mira");

    await enterSearchText("wants");
    await screen.findByText("No results for “wants”");
    await pressButton("Search everywhere");

    expect(
      await screen.findByLabelText(/^Jo, Telegram, Mira wants pizza/)
    ).toBeOnTheScreen();
  });

  test("finds by meaning after the phone was idle and charging", async () => {
    const platform = await signIn();
    await findInboxRow("Mira");

    await platform.runIdleTasks();
    await enterSearchText("dinner");

    expect(
      await screen.findByLabelText(/Pizza on Friday\?, Similar meaning/)
    ).toBeOnTheScreen();
  });

  test("says so when the model fails, and shows the keyword matches", async () => {
    const { embedder } = await signIn();
    embedder.embedText = () => Promise.reject(new Error("out of memory"));

    await enterSearchText("friday");

    expect(
      await screen.findByText("Showing keyword matches only")
    ).toBeOnTheScreen();
    expect(
      await screen.findByLabelText(/^Mira, Signal, Pizza on Friday/)
    ).toBeOnTheScreen();
  });

  describe("a result beyond the thread's first page", () => {
    beforeEach(async () => {
      await sendNumberedTexts(mira, 60);
      await signIn();
      await enterSearchText("friday");
      await pressButton(/^Mira, Signal, Pizza on Friday/);
      await screen.findByLabelText(/^Mira, Pizza on Friday/);
    });

    test("opens the thread without its latest messages", () => {
      expect(screen.queryByLabelText(/^Mira, Message 60/)).toBeNull();
    });

    test("is replaced by the thread's end after a reply", async () => {
      await sendMessage("Yes");

      expect(await findOwnMessage("Yes", "Sent")).toBeOnTheScreen();
    });
  });
});

describe("AI suggestions", () => {
  let aiServer: FakeAiServer;

  beforeEach(async () => {
    aiServer = await startFakeAiServer();
    await signIn();
    await openTab("Settings");
    await pressButton(/AI suggestions/);
  });

  afterEach(() => aiServer.close());

  async function enableSuggestionsAndOpenThread() {
    fireEvent.press(screen.getByRole("switch"));
    await screen.findByText("Server saved");
    await pressButton("Back");
    await openTab(/Inbox/);
    await openThread("Mira");
  }

  test("a request names the chosen model", async () => {
    await fillField("Server address", aiServer.url);
    await pressButton(/Model/);
    await chooseSheetOption("qwen2.5:7b");

    await enableSuggestionsAndOpenThread();

    await screen.findByLabelText("Suggested reply: What time?");
    expect(aiServer.requests.at(-1)?.body?.model).toBe("qwen2.5:7b");
  });

  test("a chip fills the composer instead of sending its text", async () => {
    await fillField("Server address", aiServer.url);
    await enableSuggestionsAndOpenThread();

    await pressButton("Suggested reply: What time?");

    await waitFor(() =>
      expect(screen.getByLabelText("Message")).toHaveDisplayValue("What time?")
    );
    expect(screen.queryByLabelText(/^Suggested reply/)).toBeNull();
    expect(
      deployment.homeserver.findRequests({
        ...SEND_ROUTE,
        path: `${mira.roomId}/send/`
      })
    ).toEqual([]);
  });

  test("the saved key is not sent to a changed address", async () => {
    const otherServer = await startFakeAiServer();
    registerCleanup(() => otherServer.close());
    await fillField("Server address", aiServer.url);
    await fillField("API key (optional)", "secret-key");
    await pressButton("Save");
    await screen.findByText("Server saved");

    await fillField("Server address", otherServer.url);
    await pressButton("Test connection");

    await waitFor(() => expect(otherServer.requests).toHaveLength(2));
    expect(JSON.stringify(otherServer.requests)).not.toContain("secret-key");
  });

  test("a rejected key is named, and leaves suggestions off", async () => {
    aiServer.settings.apiKey = "right";
    await fillField("Server address", aiServer.url);
    await fillField("API key (optional)", "wrong");

    fireEvent.press(screen.getByRole("switch"));

    expect(
      await screen.findByText("The server needs a valid API key")
    ).toBeOnTheScreen();
    expect(screen.getByRole("switch")).not.toBeChecked();
  });
});
