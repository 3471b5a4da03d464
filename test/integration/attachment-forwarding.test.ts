import { startTestDeployment } from "../support";
import {
  loadContent,
  sendFile,
  uploadEncryptedFile,
  waitForAttachment
} from "../support/attachments";
import { createEncryptedPortal, signInWithKeys } from "../support/encryption";

/** `portal` is encrypted, and `plainChat` is not. */
async function startScenario() {
  const deployment = await startTestDeployment();
  const portal = await createEncryptedPortal(deployment);
  const plainChat = await deployment.bridges.signal.createDirectChat({
    name: "Jonas"
  });
  const device = await signInWithKeys(deployment);
  return { ...deployment, portal, plainChat, device };
}

const FILE_CONTENT = { msgtype: "m.file", body: "notes.txt" };

test("forwarding to an unencrypted room uploads the plaintext and omits the key", async () => {
  const { user, portal, plainChat, device } = await startScenario();
  const file = await uploadEncryptedFile(user, Buffer.from("text"));
  await portal.botDevice.sendEvent(portal.contact, "m.room.message", {
    ...FILE_CONTENT,
    file
  });
  const message = await waitForAttachment(device, portal.roomId);

  await device.session.messageActions.forwardMessage(message, plainChat.roomId);

  const { content, details } = await waitForAttachment(
    device,
    plainChat.roomId
  );
  await device.session.media.clearCache();
  expect(content).not.toHaveProperty("file");
  expect(String(await loadContent(device, details.source))).toBe("text");
});

test("forwarding to an unencrypted room omits the key of a file that has no echo yet", async () => {
  const { homeserver, portal, plainChat, device } = await startScenario();
  const heldSync = homeserver.faults.holdResponse({ path: "/sync" });
  await plainChat.contact.sendText("Ends the running long-poll");
  await sendFile(device, portal.roomId, "notes.txt", "text");
  const message = await waitForAttachment(device, portal.roomId);

  await device.session.messageActions.forwardMessage(message, plainChat.roomId);
  heldSync.release();

  const { content } = await waitForAttachment(device, plainChat.roomId);
  expect(content).not.toHaveProperty("file");
});

test("forwarding to an encrypted room uploads ciphertext under a new URL", async () => {
  const { user, portal, plainChat, device } = await startScenario();
  const url = await user.uploadMedia(Buffer.from("text"), "text/plain");
  await plainChat.contact.sendEvent("m.room.message", {
    ...FILE_CONTENT,
    url
  });
  const message = await waitForAttachment(device, plainChat.roomId);

  await device.session.messageActions.forwardMessage(message, portal.roomId);

  const { content } = await waitForAttachment(device, portal.roomId);
  expect(content).toHaveProperty("file.key");
  expect(JSON.stringify(content)).not.toContain(url);
});

test("forwarding between unencrypted rooms reuses the upload", async () => {
  const { user, bridges, plainChat, device } = await startScenario();
  const otherChat = await bridges.telegram.createDirectChat({ name: "Ben" });
  const url = await user.uploadMedia(Buffer.from("text"), "text/plain");
  await plainChat.contact.sendEvent("m.room.message", { ...FILE_CONTENT, url });
  const message = await waitForAttachment(device, plainChat.roomId);

  await device.session.messageActions.forwardMessage(message, otherChat.roomId);

  expect((await waitForAttachment(device, otherChat.roomId)).mediaUrl).toBe(
    url
  );
});

test("a forwarded photo cannot run a bridge command through its name", async () => {
  const { user, portal, plainChat, device } = await startScenario();
  await portal.botDevice.sendEvent(portal.contact, "m.room.message", {
    msgtype: "m.image",
    body: "!signal delete-all-portals",
    file: await uploadEncryptedFile(user, Buffer.from("pixels"))
  });
  const message = await waitForAttachment(device, portal.roomId);

  await device.session.messageActions.forwardMessage(message, plainChat.roomId);

  const { content } = await waitForAttachment(device, plainChat.roomId);
  expect(content.body).toBe("_!signal delete-all-portals");
});
