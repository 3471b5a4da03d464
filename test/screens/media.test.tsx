import {
  act,
  fireEvent,
  screen,
  waitFor,
  within
} from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";
import { errorResponses, type JsonObject } from "../homeserver";
import { MIRA, startTestDeployment } from "../support";
import {
  createPickedFile,
  DOWNLOAD_ROUTE,
  UPLOAD_ROUTE
} from "../support/attachments";
import {
  createTestAppPlatform,
  fillField,
  openTab,
  pressButton,
  renderApp,
  renderSignedInApp,
  submitCredentials,
  submitServerAddress
} from "./support";
import {
  chooseSheetOption,
  findInboxRow,
  findReplyChip,
  openThread
} from "./support/chat";

// Its gestures need a real layout, and it passes dependency arrays that Reanimated warns about.
jest.mock("react-native-zoom-toolkit", () => ({
  ResumableZoom: "ResumableZoom"
}));

/** Signs in to an account whose one thread replies on Signal. */
async function startApp() {
  const { homeserver, account, user, bridges } = await startTestDeployment();
  const whatsappChat = await bridges.whatsapp.createDirectChat(MIRA);
  const chat = await bridges.signal.createDirectChat(MIRA);
  await chat.contact.sendText("Hello");
  const platform = await renderSignedInApp(homeserver, account);

  async function receiveAttachment(content: JsonObject) {
    const url = await user.uploadMedia(
      Buffer.from("content"),
      "application/octet-stream"
    );
    return chat.contact.sendEvent("m.room.message", { ...content, url });
  }

  async function pickDocument(fileName: string) {
    jest
      .mocked(platform.mediaPicker.pickDocuments)
      .mockResolvedValue([createPickedFile(platform, fileName, "content")]);
    await pressButton("Attach");
    await pressButton("File");
  }

  return {
    homeserver,
    platform,
    chat,
    whatsappChat,
    receiveAttachment,
    pickDocument
  };
}

async function startInThread() {
  const app = await startApp();
  await openThread("Mira, Signal and WhatsApp");
  return app;
}

const PHOTO = { msgtype: "m.image", body: "photo.jpg" };
const DOCUMENT = { msgtype: "m.file", body: "lease.pdf" };

describe("sending", () => {
  test("a photo from the library is sent with its caption", async () => {
    const { platform, chat } = await startInThread();
    jest
      .mocked(platform.mediaPicker.pickFromLibrary)
      .mockResolvedValue([createPickedFile(platform, "photo.jpg", "pixels")]);

    await pressButton("Attach");
    await pressButton("Photos");
    await fillField("Caption", "Look");
    await pressButton("Send attachment");

    expect((await chat.waitForUserText("Look")).content.msgtype).toBe(
      "m.image"
    );
    expect(await screen.findByTestId("attachment-preview")).toBeOnTheScreen();
  });

  test("a message on another network does not redirect the picked file", async () => {
    const { chat, whatsappChat, pickDocument } = await startInThread();
    await pickDocument("notes.txt");
    await whatsappChat.contact.sendText("Over here");
    await screen.findByText("WhatsApp · Auto", { hidden: true });

    await pressButton("Send attachment");

    await chat.waitForUserText("notes.txt");
    expect(await whatsappChat.getUserMessages()).toEqual([]);
  });

  test("a file over the server's limit cannot be sent, and the limit is named", async () => {
    const { homeserver, pickDocument } = await startInThread();
    homeserver.settings.maxUploadBytes = 5;

    await pickDocument("notes.txt");

    await screen.findByText("Your server accepts files up to 5 B");
    expect(
      screen.getByRole("button", { name: "Send attachment" })
    ).toBeDisabled();
  });

  test("closing asks before it discards a caption", async () => {
    const { pickDocument } = await startInThread();
    await pickDocument("notes.txt");
    await fillField("Caption", "A long story");

    await pressButton("Close");
    await pressButton("Discard");

    expect(await findReplyChip("Signal · Auto")).toBeOnTheScreen();
  });

  test("a caption that the bridge would take as a command needs a confirmation", async () => {
    const { pickDocument } = await startInThread();
    await pickDocument("notes.txt");
    await fillField("Caption", "!signal is weak here");

    await pressButton("Send attachment");

    expect(
      await screen.findByText("Send as a bridge command?")
    ).toBeOnTheScreen();
  });

  test("an upload can be cancelled", async () => {
    const { homeserver, pickDocument } = await startInThread();
    homeserver.faults.holdResponse(UPLOAD_ROUTE);
    await pickDocument("notes.txt");
    await pressButton("Send attachment");

    await pressButton("Cancel sending");

    await waitFor(() =>
      expect(screen.queryAllByText("notes.txt").length).toBe(0)
    );
  });

  test("a refused camera permission leads to the settings", async () => {
    const { platform } = await startInThread();
    platform.refusedPermissions.add("camera");

    await pressButton("Attach");
    await pressButton("Camera");
    await pressButton("Take a photo");

    expect(await screen.findByText("Camera access is off")).toBeOnTheScreen();
  });
});

describe("receiving", () => {
  test("a photo that failed to download loads on a tap", async () => {
    const { homeserver, receiveAttachment } = await startInThread();
    homeserver.faults.respond(
      { path: "/v1/media/" },
      errorResponses.badGateway
    );
    await receiveAttachment({ ...PHOTO, info: { size: 7 } });

    fireEvent.press(await screen.findByText("Couldn't download · Retry"));

    expect(await screen.findByTestId("attachment-preview")).toBeOnTheScreen();
  });

  test("the viewer saves the photo to the library", async () => {
    const { platform, receiveAttachment } = await startInThread();
    await receiveAttachment(PHOTO);

    await pressButton("Open photo");
    await pressButton("Save");

    await screen.findByText("Saved to your photos");
    expect(platform.sharing.saveToLibrary).toHaveBeenCalledWith(
      expect.stringMatching(/\.jpg$/),
      "photo"
    );
  });

  test("the viewer stops showing a video that is deleted", async () => {
    const { chat, receiveAttachment } = await startInThread();
    const eventId = await receiveAttachment({
      msgtype: "m.video",
      body: "clip.mp4"
    });
    await pressButton("Play video");
    await screen.findByTestId("video-player");

    await chat.contact.redact(eventId);

    expect(
      await screen.findByText("This message is no longer available")
    ).toBeOnTheScreen();
  });

  test("a file downloads and opens only on a tap", async () => {
    const { homeserver, platform, receiveAttachment } = await startInThread();
    await receiveAttachment(DOCUMENT);
    await screen.findByText("lease.pdf");
    expect(homeserver.findRequests(DOWNLOAD_ROUTE)).toEqual([]);

    await pressButton("Open lease.pdf");

    await waitFor(() =>
      expect(platform.sharing.openFile).toHaveBeenCalledWith(
        expect.objectContaining({ mimeType: "application/pdf" })
      )
    );
  });

  test("Contact detail leads to the thread's files", async () => {
    const { receiveAttachment } = await startInThread();
    await receiveAttachment(DOCUMENT);

    fireEvent.press(screen.getByText("Mira"));
    await pressButton("Photos, videos and files");
    fireEvent.press(await screen.findByText("Files"));

    expect(await screen.findByText("lease.pdf")).toBeOnTheScreen();
  });
});

describe("paging in the viewer", () => {
  const PREVIOUS_LABEL = "Previous photo or video";
  const NEXT_LABEL = "Next photo or video";

  /** Opens the second of two photos, which a video follows. */
  async function startInViewer() {
    const app = await startInThread();
    for (const caption of ["Tram", "Harbour"])
      await app.receiveAttachment({
        ...PHOTO,
        filename: "photo.jpg",
        body: caption
      });
    await app.receiveAttachment({ msgtype: "m.video", body: "clip.mp4" });
    await screen.findByRole("button", { name: "Play video" });
    await waitFor(() =>
      expect(screen.getAllByTestId("attachment-preview")).toHaveLength(2)
    );
    const bubble = within(screen.getByLabelText(/Photo: Harbour/));
    fireEvent.press(bubble.getByRole("button", { name: "Open photo" }));
    await screen.findByLabelText("Harbour");
    return app;
  }

  test("Previous shows the older photo", async () => {
    await startInViewer();

    await pressButton(PREVIOUS_LABEL);

    expect(await screen.findByLabelText("Tram")).toBeOnTheScreen();
  });

  test("a swipe to the right shows the older photo", async () => {
    await startInViewer();
    const gesture = createGestureController("viewer-paging");

    act(() => {
      gesture.begin();
      gesture.activate();
      gesture.end({ translationX: 250, velocityX: 0 });
    });

    expect(await screen.findByLabelText("Tram")).toBeOnTheScreen();
  });

  test("Previous is disabled on the oldest photo", async () => {
    await startInViewer();

    await pressButton(PREVIOUS_LABEL);
    await screen.findByLabelText("Tram");

    expect(screen.getByRole("button", { name: PREVIOUS_LABEL })).toBeDisabled();
  });

  test("a video downloads only on a tap", async () => {
    const { homeserver } = await startInViewer();
    await pressButton(NEXT_LABEL);
    await screen.findByRole("button", { name: "Play video" });
    const photoDownloadCount = homeserver.findRequests(DOWNLOAD_ROUTE).length;

    await pressButton("Play video");
    await screen.findByTestId("video-player");

    expect(homeserver.findRequests(DOWNLOAD_ROUTE)).toHaveLength(
      photoDownloadCount + 1
    );
  });

  test("leaving a video stops it", async () => {
    await startInViewer();
    await pressButton(NEXT_LABEL);
    await pressButton("Play video");
    await screen.findByTestId("video-player");

    await pressButton(PREVIOUS_LABEL);
    await screen.findByLabelText("Harbour");

    expect(screen.queryByTestId("video-player", { hidden: true })).toBeNull();
  });
});

test("Settings shows the cache's size and clears it", async () => {
  const { platform } = await startApp();
  await platform.mediaStore.writeBytes(
    { directory: "cache", name: "photo.jpg" },
    0,
    new Uint8Array(2048)
  );
  await openTab("Settings");

  fireEvent.press(await screen.findByText("2 KB"));
  await pressButton("Clear");

  expect(await screen.findByText("0 B")).toBeOnTheScreen();
});

describe("a share from another app", () => {
  test("waits for sign-in, then goes to the chosen network", async () => {
    const platform = createTestAppPlatform();
    platform.incomingShare.setValue({ text: "https://example.org", files: [] });
    const { homeserver, account, bridges } = await startTestDeployment();
    const whatsappChat = await bridges.whatsapp.createDirectChat(MIRA);
    const signalChat = await bridges.signal.createDirectChat(MIRA);
    await signalChat.contact.sendText("Hello");
    renderApp(platform);
    await submitServerAddress(homeserver.baseUrl);
    await submitCredentials(account);
    await pressButton("Skip for now");

    await pressButton(/^Mira/);
    await chooseSheetOption("WhatsApp");
    await pressButton("Send on WhatsApp");

    await whatsappChat.waitForUserText("https://example.org");
    expect(await signalChat.getUserTexts()).toEqual([]);
  });

  test("keeps the thread's draft", async () => {
    const { platform } = await startInThread();
    await fillField("Message", "Half a thought");
    await pressButton("Back");
    await findInboxRow("Mira.*Half a thought");

    act(() =>
      platform.incomingShare.setValue({
        text: "https://example.org",
        files: []
      })
    );
    await pressButton(/^Mira/);
    await pressButton("Send on Signal");

    expect(await screen.findByDisplayValue("Half a thought")).toBeOnTheScreen();
  });

  test("sends a file with the shared text as its caption, and opens the thread", async () => {
    const { platform, chat } = await startApp();
    const files = [createPickedFile(platform, "lease.pdf", "content")];

    act(() => platform.incomingShare.setValue({ text: "Signed", files }));
    await pressButton(/^Mira/);
    await pressButton("Continue on Signal");
    await pressButton("Send attachment");

    expect((await chat.waitForUserText("Signed")).content.filename).toBe(
      "lease.pdf"
    );
    expect(await findReplyChip("Signal · Auto")).toBeOnTheScreen();
  });
});
