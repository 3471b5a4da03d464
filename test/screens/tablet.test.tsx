import type { PickedFile } from "@sheaf/core/media";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { BackHandler, Dimensions, Keyboard } from "react-native";
import { ScreenStackItem } from "react-native-screens";
import type { Deployment, DirectPortal } from "../bridges";
import { startTestDeployment } from "../support";
import { createPickedFile } from "../support/attachments";
import {
  fillField,
  openTab,
  pressButton,
  renderSignedInApp,
  type TestAppPlatform
} from "./support";
import { findInboxRow, findOwnMessage } from "./support/chat";

const PHONE = { width: 390, height: 844 };
const PORTRAIT = { width: 768, height: 1024 };
const LANDSCAPE = { width: 1024, height: 768 };

const addBackListener = jest.spyOn(BackHandler, "addEventListener");

let deployment: Deployment;
let platform: TestAppPlatform;
let miraChat: DirectPortal;
let jonasChat: DirectPortal;

function resizeWindow(size: typeof PHONE) {
  act(() =>
    Dimensions.set({ window: { ...Dimensions.get("window"), ...size } })
  );
}

function getPane(name: "list" | "detail") {
  return within(screen.getByTestId(`${name}-pane`));
}

function findInput(name: "Mira" | "Jonas") {
  const network = name === "Mira" ? "Signal" : "WhatsApp";
  return screen.findByPlaceholderText(`Message on ${network}`);
}

/** Resolves with the thread's input. */
async function selectThread(name: "Mira" | "Jonas") {
  fireEvent.press(await findInboxRow(name));
  return findInput(name);
}

beforeEach(async () => {
  deployment = await startTestDeployment();
  miraChat = await deployment.bridges.signal.createDirectChat({
    name: "Mira",
    phoneNumber: "+4915550000001"
  });
  jonasChat = await deployment.bridges.whatsapp.createDirectChat({
    name: "Jonas",
    phoneNumber: "+4915550000002"
  });
  await miraChat.contact.sendText("Hello");
  await jonasChat.contact.sendText("Lunch?");
  resizeWindow(LANDSCAPE);
  platform = await renderSignedInApp(deployment.homeserver, deployment.account);
});

test("the empty detail asks for a chat", () => {
  expect(getPane("detail").getByText("Select a chat")).toBeOnTheScreen();
});

test.each([
  { size: PHONE, hasList: false, hasRail: false, hasBackButton: true },
  { size: PORTRAIT, hasList: true, hasRail: false, hasBackButton: false },
  { size: LANDSCAPE, hasList: true, hasRail: true, hasBackButton: false }
])("the layout at a width of $size.width", async ({ size, ...expected }) => {
  resizeWindow(size);

  await selectThread("Mira");

  expect({
    hasList: screen.queryByTestId("inbox") !== null,
    hasRail: screen.queryByTestId("navigation-rail") !== null,
    hasBackButton: screen.queryByRole("button", { name: "Back" }) !== null
  }).toEqual(expected);
});

test("only the open thread's row is selected", async () => {
  await selectThread("Mira");
  await selectThread("Jonas");

  const inbox = within(screen.getByTestId("inbox"));
  expect(inbox.getByRole("button", { selected: true })).toHaveAccessibleName(
    /^Jonas,/
  );
});

test("a resize during typing remounts neither the input nor the lists", async () => {
  const getViews = () => [
    screen.getByDisplayValue("Half a thought"),
    screen.getByTestId("timeline"),
    screen.getByTestId("inbox", { hidden: true })
  ];
  await selectThread("Mira");
  await screen.findByTestId("timeline");
  await fillField("Message", "Half a thought");
  const initialViews = getViews();

  for (const size of [PORTRAIT, PHONE, LANDSCAPE]) resizeWindow(size);

  const viewIndexes = getViews().map(view => initialViews.indexOf(view));
  expect(viewIndexes).toEqual([0, 1, 2]);
});

test("a draft stays with its thread when another one is selected", async () => {
  await selectThread("Mira");
  await fillField("Message", "For Mira");

  expect(await selectThread("Jonas")).toHaveDisplayValue("");
  expect(await selectThread("Mira")).toHaveDisplayValue("For Mira");
});

test("a link to a covered thread returns to its draft", async () => {
  await selectThread("Mira");
  await fillField("Message", "For Mira");
  platform.incomingUrls.emit(`sheaf://room/${jonasChat.roomId}`);
  await findInput("Jonas");

  platform.incomingUrls.emit(`sheaf://room/${miraChat.roomId}`);

  expect(await findInput("Mira")).toHaveDisplayValue("For Mira");
});

test("a quote does not pass to the next thread", async () => {
  await selectThread("Mira");
  fireEvent(await getPane("detail").findByLabelText(/Hello/), "longPress");
  await pressButton("Reply");
  await screen.findByRole("button", { name: "Cancel reply" });

  await selectThread("Jonas");

  expect(screen.queryByRole("button", { name: "Cancel reply" })).toBeNull();
});

test("a recording must be discarded before another thread opens", async () => {
  await selectThread("Mira");
  await pressButton("Record a voice message");
  await screen.findByRole("button", { name: "Send voice message" });

  fireEvent.press(await findInboxRow("Jonas"));
  await pressButton("Discard");

  await findInput("Jonas");
  expect(screen.getByLabelText("Record a voice message")).toBeOnTheScreen();
});

describe("a pending attachment", () => {
  const createFiles = (name: string) => [
    createPickedFile(platform, name, "content")
  ];

  async function pickFiles(files: PickedFile[] | Promise<PickedFile[]>) {
    jest
      .mocked(platform.mediaPicker.pickDocuments)
      .mockResolvedValueOnce(files);
    await pressButton("Attach");
    await pressButton("File");
  }

  test("keeps its recipient while a link opens another thread", async () => {
    await selectThread("Mira");
    await pickFiles(createFiles("mira.txt"));
    await fillField("Caption", "For Mira");
    platform.incomingUrls.emit(`sheaf://room/${jonasChat.roomId}`);
    await findInput("Jonas");

    await pressButton("Back");
    await pressButton("Send attachment");

    await miraChat.waitForUserText("For Mira");
    expect(await jonasChat.getUserTexts()).toEqual([]);
  });

  test("is not mixed up with the file of a slow picker in another thread", async () => {
    let resolvePicker: (files: PickedFile[]) => void = () => {};
    await selectThread("Mira");
    await pickFiles(new Promise(resolve => (resolvePicker = resolve)));
    platform.incomingUrls.emit(`sheaf://room/${jonasChat.roomId}`);
    await findInput("Jonas");
    await pickFiles(createFiles("jonas.txt"));
    await screen.findByText("jonas.txt");

    resolvePicker(createFiles("mira.txt"));
    await screen.findByRole("heading", { name: "Mira" });
    await pressButton("Send attachment");

    await miraChat.waitForUserText("mira.txt");
    expect(await jonasChat.getUserTexts()).toEqual([]);
  });
});

test("a message that arrives in the detail pane is read", async () => {
  await selectThread("Mira");

  await miraChat.contact.sendText("Still there");

  expect(await findInboxRow("Mira, Signal, Still there")).toBeOnTheScreen();
});

test("marking the open thread unread closes it", async () => {
  await selectThread("Mira");
  fireEvent(await findInboxRow("Mira, Signal, Hello"), "longPress");

  await pressButton("Mark as unread");

  await findInboxRow("Mira, Signal, Marked unread");
  expect(screen.getByText("Select a chat")).toBeOnTheScreen();
});

test("the offline banner is shown once, over the list", async () => {
  await selectThread("Mira");

  platform.connectivity.setValue(false);

  expect(await getPane("list").findByText(/You.re offline/)).toBeOnTheScreen();
  expect(getPane("detail").queryByText(/You.re offline/)).toBeNull();
});

test("another tab closes the detail", async () => {
  await selectThread("Mira");

  await openTab("Scheduled");

  expect(await screen.findByText("Select a message")).toBeOnTheScreen();
});

test("Android's back button closes the detail", async () => {
  await selectThread("Mira");
  const [, handleBackPress] = addBackListener.mock.lastCall!;

  handleBackPress({ type: "hardwareBackPress", timeStamp: 0 });

  expect(await screen.findByText("Select a chat")).toBeOnTheScreen();
});

test("the tabs have no native screen below them for a back swipe to reveal", async () => {
  const [firstScreen] = getPane("list").UNSAFE_getAllByType(ScreenStackItem);

  expect(await within(firstScreen!).findByTestId("inbox")).toBeOnTheScreen();
});

test("a link closes the keyboard of the list that it covers", async () => {
  resizeWindow(PHONE);
  await findInboxRow("Jonas");
  await pressButton("Search");
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();

  platform.incomingUrls.emit(`sheaf://room/${jonasChat.roomId}`);
  await findInput("Jonas");

  expect(dismissKeyboard).toHaveBeenCalled();
});

describe("Enter on a hardware keyboard", () => {
  function pressEnter() {
    act(() => platform.hardwareEnterKey.emit());
  }

  beforeEach(async () => {
    fireEvent(await selectThread("Mira"), "focus");
  });

  test("sends the text", async () => {
    await fillField("Message", "On my way");

    pressEnter();

    await findOwnMessage("On my way", "Sent");
    expect(await miraChat.getUserTexts()).toEqual(["On my way"]);
  });

  test("does not send blank text", async () => {
    await fillField("Message", " ");

    pressEnter();

    expect(await findInput("Mira")).toHaveProp("value", " ");
  });

  test("does not send once the input has lost the focus", async () => {
    await fillField("Message", "Not yet");
    fireEvent(await findInput("Mira"), "blur");

    pressEnter();

    expect(await findInput("Mira")).toHaveDisplayValue("Not yet");
  });
});
