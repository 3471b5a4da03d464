import { createCipheriv, createHash, randomBytes } from "node:crypto";
import {
  isAttachmentMessage,
  type AttachmentMessage,
  type OutgoingAttachment
} from "@sheaf/core/attachments";
import {
  resolveMimeType,
  type MediaSource,
  type PickedFile
} from "@sheaf/core/media";
import type { MatrixUser } from "../bridges";
import type { TestPlatform } from "../fakes/test-platform";
import type { TestDevice } from "./test-device";
import { waitUntil } from "./wait-until";

export const UPLOAD_ROUTE = {
  method: "POST",
  path: "/media/v3/upload"
} as const;
export const DOWNLOAD_ROUTE = {
  method: "GET",
  path: "/client/v1/media/download/"
} as const;

/** A file in the picker's temporary directory. */
export function createPickedFile(
  { mediaStore }: TestPlatform,
  fileName: string,
  content: Buffer | string
): PickedFile {
  return {
    uri: mediaStore.addTemporaryFile(Buffer.from(content)),
    fileName,
    mimeType: resolveMimeType(null, fileName),
    sizeBytes: Buffer.byteLength(content)
  };
}

/** Queues the file, then deletes the picker's copy, as the app does. */
export async function sendFile(
  device: TestDevice,
  roomId: string,
  fileName: string,
  content: Buffer | string,
  options?: Partial<OutgoingAttachment>
): Promise<void> {
  const file = createPickedFile(device.platform, fileName, content);
  try {
    await device.session.attachments.sendAttachment({
      roomId,
      file,
      caption: "",
      isDocument: false,
      ...options
    });
  } finally {
    await device.platform.mediaStore.deleteTemporaryFile(file.uri);
  }
}

/** Encrypts in one pass with Node's cipher, independently of the core, and returns the event's `file`. */
export async function uploadEncryptedFile(
  uploader: MatrixUser,
  content: Buffer
) {
  const key = randomBytes(32);
  const iv = Buffer.concat([randomBytes(8), Buffer.alloc(8)]);
  const ciphertext = createCipheriv("aes-256-ctr", key, iv).update(content);
  return {
    url: await uploader.uploadMedia(ciphertext, "application/octet-stream"),
    v: "v2",
    iv: iv.toString("base64"),
    hashes: {
      sha256: createHash("sha256").update(ciphertext).digest("base64")
    },
    key: { kty: "oct", alg: "A256CTR", k: key.toString("base64url") }
  };
}

/** Resolves with the thread's sent and received attachments, oldest first, once there are `count`. */
export function waitForAttachments(
  device: TestDevice,
  roomId: string,
  count: number
): Promise<AttachmentMessage[]> {
  return waitUntil(async () => {
    const messages = (await device.getMessages(roomId))
      .filter(isAttachmentMessage)
      .filter(message => message.sendState === "sent");
    expect(messages).toHaveLength(count);
    return messages;
  });
}

export async function waitForAttachment(
  device: TestDevice,
  roomId: string
): Promise<AttachmentMessage & { eventId: string }> {
  const [message] = await waitForAttachments(device, roomId, 1);
  if (!message?.eventId)
    throw new Error(`roomId ${roomId} has no sent attachment`);
  return { ...message, eventId: message.eventId };
}

export async function loadContent(
  device: TestDevice,
  source: MediaSource | null
): Promise<Buffer> {
  if (!source) throw new Error("source is null");
  return device.platform.mediaStore.getContent(
    await device.session.media.loadFile(source)
  );
}
