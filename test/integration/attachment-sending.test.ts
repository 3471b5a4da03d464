import { createDecipheriv, randomBytes } from "node:crypto";
import { CHUNK_BYTES } from "@sheaf/core/media";
import { z } from "zod";
import { errorResponses } from "../homeserver";
import {
  MIRA,
  SEND_ROUTE,
  signInDevice,
  startTestDeployment,
  waitUntil
} from "../support";
import {
  createPickedFile,
  DOWNLOAD_ROUTE,
  loadContent,
  sendFile,
  UPLOAD_ROUTE,
  waitForAttachment
} from "../support/attachments";
import { createEncryptedPortal, signInWithKeys } from "../support/encryption";

async function startScenario() {
  const deployment = await startTestDeployment();
  const chat = await deployment.bridges.whatsapp.createDirectChat(MIRA);
  const device = await signInDevice(deployment);
  return { ...deployment, deployment, chat, roomId: chat.roomId, device };
}

async function startEncryptedScenario() {
  const deployment = await startTestDeployment();
  const portal = await createEncryptedPortal(deployment);
  const device = await signInWithKeys(deployment);
  return { ...deployment, portal, device };
}

describe("in an unencrypted room", () => {
  test("a photo is sent with its caption, dimensions and thumbnail", async () => {
    const { chat, roomId, device } = await startScenario();

    await sendFile(device, roomId, "IMG_1.heic", "pixels", {
      caption: " Look! "
    });

    expect((await chat.waitForUserText("Look!")).content).toMatchObject({
      msgtype: "m.image",
      filename: "IMG_1.jpeg",
      url: expect.stringMatching(/^mxc:/),
      info: {
        mimetype: "image/jpeg",
        w: 2560,
        h: 1920,
        thumbnail_url: expect.stringMatching(/^mxc:/),
        thumbnail_info: { w: 800, h: 600 }
      }
    });
  });

  test("a file whose name starts with the bridge's command prefix is renamed", async () => {
    const { roomId, device } = await startScenario();

    await sendFile(device, roomId, "!warranty.pdf", "text");

    expect((await waitForAttachment(device, roomId)).content).toMatchObject({
      body: "_!warranty.pdf",
      filename: "_!warranty.pdf"
    });
  });

  test("another device receives the encoded photo, not the original", async () => {
    const { deployment, roomId, device } = await startScenario();
    const otherDevice = await signInDevice(deployment);

    await sendFile(device, roomId, "IMG_1.jpg", "pixels");

    const { details } = await waitForAttachment(otherDevice, roomId);
    expect(String(await loadContent(otherDevice, details.source))).toBe(
      "2560px:pixels"
    );
  });

  test("a video is sent without a thumbnail if its first frame cannot be decoded", async () => {
    const { roomId, device } = await startScenario();
    jest
      .spyOn(device.platform.mediaEncoder, "extractVideoFrame")
      .mockRejectedValue(new Error("Unknown codec"));

    await sendFile(device, roomId, "clip.mp4", "frames");

    expect(await waitForAttachment(device, roomId)).toMatchObject({
      kind: "video",
      details: { preview: null }
    });
  });

  test("the sender does not download its own file", async () => {
    const { homeserver, roomId, device } = await startScenario();
    await sendFile(device, roomId, "notes.txt", "text");

    await loadContent(
      device,
      (await waitForAttachment(device, roomId)).details.source
    );

    expect(homeserver.findRequests(DOWNLOAD_ROUTE)).toEqual([]);
  });

  test("staged files are deleted after the upload", async () => {
    const { roomId, device } = await startScenario();

    await sendFile(device, roomId, "IMG_1.jpg", "pixels");

    await waitForAttachment(device, roomId);
    await waitUntil(async () =>
      expect(await device.platform.mediaStore.listFiles("outbox")).toEqual([])
    );
  });

  test("a failed PUT does not upload the file again", async () => {
    const { homeserver, chat, roomId, device } = await startScenario();
    homeserver.faults.respond(SEND_ROUTE, errorResponses.internalError);

    await sendFile(device, roomId, "notes.txt", "text");

    await device.waitThroughBackoff(async () =>
      expect(await chat.getUserMessages()).toHaveLength(1)
    );
    expect(homeserver.findRequests(UPLOAD_ROUTE)).toHaveLength(1);
  });

  test("Retry sends a file whose upload failed three times", async () => {
    const { homeserver, roomId, device } = await startScenario();
    homeserver.faults.respond(
      { ...UPLOAD_ROUTE, times: 3 },
      errorResponses.badGateway
    );
    await sendFile(device, roomId, "notes.txt", "text");
    const txnId = await device.waitThroughBackoff(async () => {
      const [message] = await device.getMessages(roomId);
      expect(message?.sendState).toBe("failed");
      return String(message?.txnId);
    });

    await device.session.outbox.retryMessage(txnId);

    expect(await waitForAttachment(device, roomId)).toMatchObject({
      details: { fileName: "notes.txt" }
    });
  });

  test("an upload reports its progress", async () => {
    const { homeserver, roomId, device } = await startScenario();
    const upload = homeserver.faults.holdResponse(UPLOAD_ROUTE);

    await sendFile(device, roomId, "notes.txt", "text");
    await upload.handled;

    expect([...device.session.media.progress.getValue().values()]).toEqual([
      0.5
    ]);
  });

  test("a cancelled upload sends nothing and leaves no file", async () => {
    const { homeserver, chat, roomId, device } = await startScenario();
    const upload = homeserver.faults.holdResponse(UPLOAD_ROUTE);
    await sendFile(device, roomId, "notes.txt", "text");
    await upload.handled;
    const [message] = await device.getMessages(roomId);

    await device.session.outbox.discardMessage(String(message?.txnId));

    await device.sendReply(roomId, "Next");
    await chat.waitForUserText("Next");
    expect(await chat.getUserTexts()).toEqual(["Next"]);
    await waitUntil(() =>
      expect(device.platform.mediaStore.files.size).toBe(0)
    );
  });
});

describe("the server's limit", () => {
  test("refuses a larger file before the upload, naming the limit", async () => {
    const { homeserver, roomId, device } = await startScenario();
    homeserver.settings.maxUploadBytes = 3;

    await expect(
      sendFile(device, roomId, "notes.txt", "text")
    ).rejects.toMatchObject({ reason: "fileTooLargeForServer", limit: 3 });

    expect(homeserver.findRequests(UPLOAD_ROUTE)).toEqual([]);
    await waitUntil(() =>
      expect(device.platform.mediaStore.files.size).toBe(0)
    );
  });

  test("allows a file of exactly that size", async () => {
    const { homeserver, roomId, device } = await startScenario();
    homeserver.settings.maxUploadBytes = 4;
    const file = createPickedFile(device.platform, "notes.txt", "text");

    expect(
      await device.session.attachments.findRefusal({
        roomId,
        file,
        caption: "",
        isDocument: true
      })
    ).toBeNull();
  });

  test("fails a larger file that was queued offline, without uploading it", async () => {
    const { homeserver, roomId, device } = await startScenario();
    homeserver.settings.maxUploadBytes = 3;
    device.setConnected(false);
    await sendFile(device, roomId, "notes.txt", "text");

    device.setConnected(true);

    await device.waitThroughBackoff(async () =>
      expect(await device.getMessages(roomId)).toMatchObject([
        { sendState: "failed" }
      ])
    );
    expect(homeserver.findRequests(UPLOAD_ROUTE)).toEqual([]);
  });
});

describe("a queued attachment", () => {
  async function queueOffline() {
    const scenario = await startScenario();
    scenario.device.setConnected(false);
    await sendFile(scenario.device, scenario.roomId, "notes.txt", "text");
    return scenario;
  }

  async function readSentText({
    device,
    roomId
  }: Awaited<ReturnType<typeof queueOffline>>) {
    device.setConnected(true);
    const { details } = await waitForAttachment(device, roomId);
    return String(await loadContent(device, details.source));
  }

  test("survives a restart", async () => {
    const scenario = await queueOffline();

    await scenario.device.restartApp();

    expect(await readSentText(scenario)).toBe("text");
  });

  test("survives clearing the cache", async () => {
    const scenario = await queueOffline();

    await scenario.device.session.media.clearCache();

    expect(await readSentText(scenario)).toBe("text");
  });

  test("survives a hard logout", async () => {
    const scenario = await queueOffline();
    const { deployment, homeserver, user, device } = scenario;
    homeserver.expireTokens({ userId: user.userId, softLogout: false });
    device.setConnected(true);
    await device.waitForSessionStatus("expired");

    await device.signIn(deployment);

    expect(await readSentText(scenario)).toBe("text");
  });

  test("is deleted by sign-out", async () => {
    const { device } = await queueOffline();

    await device.manager.signOut();

    expect(device.platform.mediaStore.files.size).toBe(0);
  });
});

describe("in an encrypted room", () => {
  test("the upload is standard AES-256-CTR across chunk boundaries", async () => {
    const { portal, device } = await startEncryptedScenario();
    const plaintext = randomBytes(2 * CHUNK_BYTES + 5);

    await sendFile(device, portal.roomId, "data.zip", plaintext);

    const { content } = await waitForAttachment(device, portal.roomId);
    const file = z
      .object({
        url: z.string(),
        iv: z.string(),
        key: z.object({ k: z.string() })
      })
      .parse(content.file);
    const ciphertext = await loadContent(device, {
      location: "remote",
      mxcUrl: file.url,
      encryption: null,
      extension: "bin"
    });
    const decipher = createDecipheriv(
      "aes-256-ctr",
      Buffer.from(file.key.k, "base64url"),
      Buffer.from(file.iv, "base64")
    );
    expect(decipher.update(ciphertext).equals(plaintext)).toBe(true);
  });

  test("the homeserver learns neither the name nor the type", async () => {
    const { portal, device } = await startEncryptedScenario();
    const uploadFile = jest.spyOn(device.platform.mediaStore, "uploadFile");

    await sendFile(device, portal.roomId, "salary.pdf", "text");

    await waitForAttachment(device, portal.roomId);
    expect(uploadFile.mock.lastCall?.[0]).toMatchObject({
      url: expect.stringMatching(/\/upload$/),
      headers: { "Content-Type": "application/octet-stream" }
    });
  });

  test("a photo's thumbnail is encrypted too", async () => {
    const { portal, device } = await startEncryptedScenario();

    await sendFile(device, portal.roomId, "IMG_1.jpg", "pixels");

    const { content } = await waitForAttachment(device, portal.roomId);
    expect(content).toHaveProperty("info.thumbnail_file.key");
    expect(content).not.toHaveProperty("info.thumbnail_url");
  });

  test("an empty file can be sent", async () => {
    const { portal, device } = await startEncryptedScenario();

    await sendFile(device, portal.roomId, "empty.txt", "");

    const { details } = await waitForAttachment(device, portal.roomId);
    expect(await loadContent(device, details.source)).toHaveLength(0);
  });
});
