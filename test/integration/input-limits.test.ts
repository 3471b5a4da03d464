import type { DirectPortal } from "../bridges";
import {
  MIRA,
  signInDevice,
  startTestDeployment,
  type TestDevice
} from "../support";
import { sendFile } from "../support/attachments";
import { waitForTexts } from "../support/encryption";

let chat: DirectPortal;
let device: TestDevice;

beforeEach(async () => {
  const deployment = await startTestDeployment();
  chat = await deployment.bridges.signal.createDirectChat(MIRA);
  device = await signInDevice(deployment);
});

function createNestedArray(depth: number): unknown {
  return JSON.parse("[".repeat(depth) + "]".repeat(depth));
}

test("a message with a deeply nested field is shown, and sync continues", async () => {
  await chat.contact.sendEvent("m.room.message", {
    msgtype: "m.text",
    body: "Nested",
    extra: createNestedArray(1100)
  });
  await chat.contact.sendText("Next");

  await waitForTexts(device, chat.roomId, ["Nested", "Next"]);
});

test("a deeply nested state event does not make the thread unreadable", async () => {
  await chat.bot.sendState("m.room.tombstone", {
    extra: createNestedArray(1100)
  });
  await chat.contact.sendText("Next");
  await waitForTexts(device, chat.roomId, ["Next"]);

  expect(await device.getThread(chat.roomId)).toMatchObject({ title: "Mira" });
});

test("a video with too many boxes is refused, since its location may remain", async () => {
  const content = `\0\0\0\x0cftypmp42\0\0\0\0moov${"\0\0\0\0trak".repeat(30_000)}`;

  await expect(
    sendFile(device, chat.roomId, "clip.mp4", content)
  ).rejects.toMatchObject({ reason: "locationNotErased" });
});
