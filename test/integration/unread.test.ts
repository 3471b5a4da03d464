import type { Deployment, DirectPortal } from "../bridges";
import {
  MIRA,
  sendNumberedTexts,
  signInDevice,
  startTestDeployment,
  waitUntil,
  type TestDevice
} from "../support";

let deployment: Deployment;
let signalChat: DirectPortal;
let whatsappChat: DirectPortal;

beforeEach(async () => {
  deployment = await startTestDeployment();
  signalChat = await deployment.bridges.signal.createDirectChat(MIRA);
  whatsappChat = await deployment.bridges.whatsapp.createDirectChat(MIRA);
});

const getUnreadCount = async (device: TestDevice) =>
  (await device.getThread(signalChat.roomId)).unread;

function getReceiptEventIds() {
  return deployment.homeserver
    .findRequests({ path: "/receipt/m.read/" })
    .map(request => request.path.split("/").at(-1));
}

test("the unread count sums a person's rooms", async () => {
  await sendNumberedTexts(signalChat.contact, 2);
  await sendNumberedTexts(whatsappChat.contact, 3);

  expect(await getUnreadCount(await signInDevice(deployment))).toBe(5);
});

test("the first unread message is the one after the receipt", async () => {
  await signalChat.user.sendReceipt(await signalChat.contact.sendText("Read"));
  const firstUnreadId = await signalChat.contact.sendText("Unread");
  await signalChat.contact.sendText("Also unread");

  const device = await signInDevice(deployment);

  expect((await device.getThread(signalChat.roomId)).firstUnreadKey).toBe(
    firstUnreadId
  );
});

test("reading offline clears the count at once", async () => {
  await signalChat.contact.sendText("Hello");
  const device = await signInDevice(deployment);
  device.setConnected(false);

  await device.session.threads.markThreadRead(signalChat.roomId);

  expect(await device.session.threads.countUnreadThreads()).toBe(0);
});

test("reading offline sends a receipt for each room on reconnection", async () => {
  const eventIds = [
    await signalChat.contact.sendText("Hello"),
    await whatsappChat.contact.sendText("Hello")
  ];
  const device = await signInDevice(deployment);
  device.setConnected(false);
  await device.session.threads.markThreadRead(signalChat.roomId);

  device.setConnected(true);

  await waitUntil(() =>
    expect(getReceiptEventIds().sort()).toEqual(eventIds.sort())
  );
});

test("reading on another device clears the count", async () => {
  const eventId = await signalChat.contact.sendText("Hello");
  const device = await signInDevice(deployment);

  await signalChat.user.sendReceipt(eventId);
  await device.syncNow();

  expect(await getUnreadCount(device)).toBe(0);
});

test("answering in the network's own app reads the earlier messages", async () => {
  await signalChat.contact.sendText("Question");
  await (await signalChat.joinOwnGhost()).sendText("Answer");

  expect(await getUnreadCount(await signInDevice(deployment))).toBe(0);
});

test("a backfilled answer does not read a newer message", async () => {
  await signalChat.contact.sendText("New question");
  await (
    await signalChat.joinOwnGhost()
  ).sendText("Old answer", { timestamp: 1000 });

  expect(await getUnreadCount(await signInDevice(deployment))).toBe(1);
});

test("a bot's message is not unread", async () => {
  await signalChat.bot.sendText("Disappearing messages are on");
  const device = await signInDevice(deployment);

  await device.session.sync.fetchHistory(signalChat.roomId, 50);

  expect(await getUnreadCount(device)).toBe(0);
});

test("the server's count is shown while history has not reached the receipt", async () => {
  await sendNumberedTexts(signalChat.contact, 150);

  expect(await getUnreadCount(await signInDevice(deployment))).toBe(150);
});
