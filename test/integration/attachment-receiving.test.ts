import { randomBytes } from "node:crypto";
import { CHUNK_BYTES } from "@sheaf/core/media";
import { buildEdit } from "../bridges/relations";
import { errorResponses, type JsonObject } from "../homeserver";
import { MIRA, signInDevice, startTestDeployment, waitUntil } from "../support";
import {
  DOWNLOAD_ROUTE,
  loadContent,
  uploadEncryptedFile,
  waitForAttachment,
  waitForAttachments
} from "../support/attachments";

const PIXELS = Buffer.from("pixels");

async function startScenario() {
  const deployment = await startTestDeployment();
  const chat = await deployment.bridges.whatsapp.createDirectChat(MIRA);
  const device = await signInDevice(deployment);

  async function receiveAttachment(content: JsonObject) {
    await chat.contact.sendEvent("m.room.message", {
      msgtype: "m.image",
      body: "photo.png",
      ...content
    });
    return waitForAttachment(device, chat.roomId);
  }

  return {
    ...deployment,
    chat,
    device,
    media: device.session.media,
    files: device.platform.mediaStore.files,
    url: await deployment.user.uploadMedia(PIXELS, "image/png"),
    receiveAttachment
  };
}

describe("a download", () => {
  test.each(["m.image", "m.audio"])(
    "of %s uses authenticated media, since the legacy route returns 404",
    async msgtype => {
      const { homeserver, device, url, receiveAttachment } =
        await startScenario();
      const { details } = await receiveAttachment({ msgtype, url });

      expect(await loadContent(device, details.source)).toEqual(PIXELS);
      expect(homeserver.findRequests({ path: "/media/v3/download" })).toEqual(
        []
      );
    }
  );

  test("is shared by concurrent and later loads", async () => {
    const { homeserver, media, url, receiveAttachment } = await startScenario();
    const { source } = (await receiveAttachment({ url })).details;

    await Promise.all([media.loadFile(source), media.loadFile(source)]);
    await media.loadFile(source);

    expect(homeserver.findRequests(DOWNLOAD_ROUTE)).toHaveLength(1);
  });

  test("can be repeated after a failure", async () => {
    const { homeserver, device, media, url, receiveAttachment } =
      await startScenario();
    const { source } = (await receiveAttachment({ url })).details;
    homeserver.faults.respond(DOWNLOAD_ROUTE, errorResponses.badGateway);

    await expect(media.loadFile(source)).rejects.toThrow("502");

    expect(await loadContent(device, source)).toEqual(PIXELS);
  });

  test("stops at maxBytes, whatever size the event declares", async () => {
    const { media, files, url, receiveAttachment } = await startScenario();
    const { details } = await receiveAttachment({ url, info: { size: 1 } });

    await expect(media.loadFile(details.source, 5)).rejects.toMatchObject({
      reason: "tooLarge"
    });
    expect(files.size).toBe(0);
  });

  test("can be cancelled", async () => {
    const { homeserver, media, url, receiveAttachment } = await startScenario();
    const { source } = (await receiveAttachment({ url })).details;
    const response = homeserver.faults.holdResponse(DOWNLOAD_ROUTE);
    const download = media.loadFile(source);
    await response.handled;

    media.cancelDownload(source);

    await expect(download).rejects.toMatchObject({ reason: "cancelled" });
  });

  test("that sign-out interrupts leaves no file", async () => {
    const { homeserver, device, media, files, url, receiveAttachment } =
      await startScenario();
    const { source } = (await receiveAttachment({ url })).details;
    const response = homeserver.faults.holdResponse(DOWNLOAD_ROUTE);
    const download = Promise.allSettled([media.loadFile(source)]);
    await response.handled;

    await device.manager.signOut();
    response.release();
    await download;

    expect(files.size).toBe(0);
  });

  test("never uses the sender's file name as a path", async () => {
    const { media, files, url, receiveAttachment } = await startScenario();
    const { details } = await receiveAttachment({
      url,
      filename: "../../secret.db",
      info: { mimetype: "x/../secret" }
    });

    await media.exportFile(details);

    expect([...files.keys()]).toEqual([
      expect.stringMatching(/^file:\/\/\/cache\/[0-9a-f-]+\.bin$/),
      expect.stringMatching(/^file:\/\/\/exports\/Sheaf-[0-9a-f]+\.bin$/)
    ]);
  });
});

describe("an avatar", () => {
  test("is downloaded once, through authenticated media", async () => {
    const { homeserver, media, url } = await startScenario();

    await media.loadAvatar(url);
    await media.loadAvatar(url);

    expect(
      homeserver.findRequests({ path: "/_matrix/client/v1/media/thumbnail/" })
    ).toHaveLength(1);
  });

  test.each([
    "mxc://../config",
    "mxc://example.org/../secret",
    "https://example.org/a.png"
  ])("with the URL %s is refused", async mxcUrl => {
    const { media } = await startScenario();

    await expect(media.loadAvatar(mxcUrl)).rejects.toThrow(
      "not a valid mxc:// URL"
    );
  });
});

describe("an encrypted file", () => {
  test("is decrypted one chunk at a time", async () => {
    const { user, device, receiveAttachment } = await startScenario();
    const plaintext = randomBytes(2 * CHUNK_BYTES + 5);
    const { details } = await receiveAttachment({
      file: await uploadEncryptedFile(user, plaintext)
    });
    const readBytes = jest.spyOn(device.platform.mediaStore, "readBytes");

    expect((await loadContent(device, details.source)).equals(plaintext)).toBe(
      true
    );
    expect(readBytes.mock.calls.map(([, , byteCount]) => byteCount)).toEqual([
      CHUNK_BYTES,
      CHUNK_BYTES,
      5
    ]);
  });

  test("is discarded if its hash differs", async () => {
    const { user, media, files, url, receiveAttachment } =
      await startScenario();
    const file = await uploadEncryptedFile(user, PIXELS);
    const { details } = await receiveAttachment({ file: { ...file, url } });

    await expect(media.loadFile(details.source)).rejects.toMatchObject({
      reason: "hashMismatch"
    });
    expect(files.size).toBe(0);
  });

  test("is not replaced by an earlier event with the same URL and no key", async () => {
    const { user, chat, device, receiveAttachment } = await startScenario();
    const file = await uploadEncryptedFile(user, PIXELS);
    await loadContent(
      device,
      (await receiveAttachment({ url: file.url })).details.source
    );

    await chat.contact.sendEvent("m.room.message", {
      msgtype: "m.image",
      body: "photo.png",
      file
    });

    const [, message] = await waitForAttachments(device, chat.roomId, 2);
    expect(await loadContent(device, message?.details.source ?? null)).toEqual(
      PIXELS
    );
  });
});

describe("local copies", () => {
  async function startWithLocalCopies() {
    const scenario = await startScenario();
    const { user, device, media, url, receiveAttachment } = scenario;
    const info = { thumbnail_file: await uploadEncryptedFile(user, PIXELS) };
    const message = await receiveAttachment({ url, info });
    await loadContent(device, message.details.preview);
    await media.exportFile(message.details);
    return { ...scenario, eventId: message.eventId };
  }

  test("count toward the cache size", async () => {
    const { media } = await startWithLocalCopies();

    expect(await media.getCacheSize()).toBe(3 * PIXELS.length);
  });

  test("are deleted when the message disappears", async () => {
    const { chat, files, eventId } = await startWithLocalCopies();

    await chat.creator.redact(eventId, "Message disappeared");

    await waitUntil(() => expect(files.size).toBe(0));
  });

  test("are deleted when an edit replaces the attachment", async () => {
    const { chat, files, eventId } = await startWithLocalCopies();

    await chat.contact.sendEvent(
      "m.room.message",
      buildEdit(eventId, "Wrong photo")
    );

    await waitUntil(() => expect(files.size).toBe(0));
  });
});

describe("shared media", () => {
  test("lists the photos of all merged rooms, newest first, apart from files", async () => {
    const { bridges, chat, device, url, receiveAttachment } =
      await startScenario();
    const signalChat = await bridges.signal.createDirectChat(MIRA);
    await receiveAttachment({ url });
    await signalChat.contact.sendEvent("m.room.message", {
      msgtype: "m.video",
      body: "clip.mp4",
      url
    });
    await signalChat.contact.sendEvent("m.room.message", {
      msgtype: "m.file",
      body: "notes.txt",
      url
    });
    await waitForAttachments(device, chat.roomId, 3);

    const { messages } = await device.session.attachments.getSharedMedia(
      chat.roomId,
      "media",
      null
    );

    expect(messages.map(message => message.details.fileName)).toEqual([
      "clip.mp4",
      "photo.png"
    ]);
  });

  test("the media adjacent to a photo come from all merged rooms, and exclude files", async () => {
    const { bridges, chat, device, url } = await startScenario();
    const signalChat = await bridges.signal.createDirectChat(MIRA);
    const sendAttachment = (
      { contact }: typeof chat,
      msgtype: string,
      body: string
    ) => contact.sendEvent("m.room.message", { msgtype, body, url });
    await sendAttachment(chat, "m.image", "oldest.png");
    await sendAttachment(signalChat, "m.video", "older.mp4");
    const eventId = await sendAttachment(chat, "m.image", "current.png");
    await sendAttachment(chat, "m.file", "notes.txt");
    await sendAttachment(chat, "m.image", "newer.png");
    await sendAttachment(chat, "m.image", "newest.png");
    await waitForAttachments(device, chat.roomId, 6);

    expect(
      await device.session.attachments.getAdjacentMedia(chat.roomId, eventId)
    ).toMatchObject({
      previous: { details: { fileName: "older.mp4" } },
      next: { details: { fileName: "newer.png" } }
    });
  });

  test("continues on the next page", async () => {
    const { chat, device, url } = await startScenario();
    for (let index = 0; index < 61; index++)
      await chat.contact.sendEvent("m.room.message", {
        msgtype: "m.file",
        body: `${index}.txt`,
        url
      });
    await waitForAttachments(device, chat.roomId, 61);
    const { attachments } = device.session;
    const { nextCursor } = await attachments.getSharedMedia(
      chat.roomId,
      "files",
      null
    );

    expect(
      await attachments.getSharedMedia(chat.roomId, "files", nextCursor)
    ).toMatchObject({
      messages: [{ details: { fileName: "0.txt" } }],
      nextCursor: null
    });
  });
});
