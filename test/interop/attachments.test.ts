import { randomBytes } from "node:crypto";
import {
  Attachment,
  EncryptedAttachment,
  initAsync
} from "@matrix-org/matrix-sdk-crypto-wasm";
import { CHUNK_BYTES } from "@sheaf/core/media";
import { MsgType } from "matrix-js-sdk";
import type { EncryptedFile } from "matrix-js-sdk/lib/@types/media";
import { rooftops } from "../../dev/demo/media/landscapes";
import { renderPicture } from "../../dev/demo/media/picture";
import { createMatrixDirectChat } from "../bridges";
import { signInDevice, waitUntil } from "../support";
import {
  loadContent,
  sendFile,
  waitForAttachment
} from "../support/attachments";
import { signInWithKeys } from "../support/encryption";
import { createAccount, createEncryptedChat } from "./js-sdk-deployment";
import { JsSdkDevice } from "./js-sdk-device";

const PLAINTEXT = randomBytes(2 * CHUNK_BYTES + 5);
const PNG_WIDTH_OFFSET = 16;

// matrix-js-sdk leaves file encryption to its caller, so the Rust SDK's implementation does it here.
beforeAll(() => initAsync());

async function startEncryptedScenario() {
  const { owner, contact, roomId } = await createEncryptedChat();
  return {
    roomId,
    device: await signInWithKeys(owner),
    peer: await JsSdkDevice.signIn(contact)
  };
}

function waitForPeerContent({ client }: JsSdkDevice, roomId: string) {
  return waitUntil(() => {
    const events = client.getRoom(roomId)?.getLiveTimeline().getEvents() ?? [];
    const content = events
      .map(event => event.getContent())
      .find(({ file }) => file);
    if (!content)
      throw new Error(`matrix-js-sdk has no file in roomId ${roomId}`);
    return content;
  });
}

async function downloadAsPeer(
  { client }: JsSdkDevice,
  file: EncryptedFile
): Promise<Buffer> {
  const url = client.mxcUrlToHttp(
    file.url,
    undefined,
    undefined,
    undefined,
    false,
    true,
    true
  );
  const response = await fetch(String(url), {
    headers: { Authorization: `Bearer ${client.getAccessToken()}` }
  });
  const ciphertext = new Uint8Array(await response.arrayBuffer());
  return Buffer.from(
    Attachment.decrypt(
      new EncryptedAttachment(ciphertext, JSON.stringify(file))
    )
  );
}

test("matrix-js-sdk reads our encrypted file", async () => {
  const { roomId, device, peer } = await startEncryptedScenario();

  await sendFile(device, roomId, "data.zip", PLAINTEXT);

  const { file } = await waitForPeerContent(peer, roomId);
  expect((await downloadAsPeer(peer, file)).equals(PLAINTEXT)).toBe(true);
});

test("matrix-js-sdk reads the encrypted thumbnail of our photo", async () => {
  const { roomId, device, peer } = await startEncryptedScenario();

  await sendFile(device, roomId, "photo.jpg", "pixels");

  const { info } = await waitForPeerContent(peer, roomId);
  expect(String(await downloadAsPeer(peer, info.thumbnail_file))).toBe(
    "800px:pixels"
  );
});

test("we read an encrypted file from matrix-js-sdk", async () => {
  const { roomId, device, peer } = await startEncryptedScenario();
  const { encryptedData, mediaEncryptionInfo } = Attachment.encrypt(PLAINTEXT);
  const upload = await peer.client.uploadContent(Buffer.from(encryptedData));

  await peer.client.sendMessage(roomId, {
    msgtype: MsgType.File,
    body: "data.zip",
    file: {
      ...JSON.parse(String(mediaEncryptionInfo)),
      url: upload.content_uri
    }
  });

  const { details } = await waitForAttachment(device, roomId);
  expect((await loadContent(device, details.source)).equals(PLAINTEXT)).toBe(
    true
  );
});

test("Synapse scales the preview of an unencrypted photo", async () => {
  const owner = await createAccount();
  const { user: contact } = await createAccount();
  const chat = await createMatrixDirectChat({ user: owner.user, contact });
  const device = await signInDevice(owner);
  const url = await contact.uploadMedia(renderPicture(rooftops), "image/png");

  await chat.contact.sendEvent("m.room.message", {
    msgtype: "m.image",
    body: "photo.png",
    url
  });

  const { details } = await waitForAttachment(device, chat.roomId);
  expect(
    (await loadContent(device, details.preview)).readUInt32BE(PNG_WIDTH_OFFSET)
  ).toBe(800);
});

test("the upload limit is Synapse's default", async () => {
  const device = await signInDevice(await createAccount());

  expect(await device.session.media.getUploadLimit()).toBe(50 * 1024 * 1024);
});
