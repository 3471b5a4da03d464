import type { Deployment, DirectPortal } from "../bridges";
import {
  MIRA,
  signInDevice,
  startTestDeployment,
  waitUntil,
  type TestDevice
} from "../support";

let deployment: Deployment;
let chat: DirectPortal;
let device: TestDevice;

beforeEach(async () => {
  deployment = await startTestDeployment();
  chat = await deployment.bridges.whatsapp.createDirectChat(MIRA);
  device = await signInDevice(deployment);
});

const countRequests = (path: string) =>
  deployment.homeserver.findRequests({ path }).length;

async function getReadStates() {
  await device.syncNow();
  return (await device.getMessages(chat.roomId)).map(({ isRead }) => isRead);
}

async function getTypingNames() {
  await device.syncNow();
  return device.session.typing.getTypingNames(chat.roomId);
}

test("a contact's receipt marks the messages up to it as read", async () => {
  await chat.user.sendText("One");
  const eventId = await chat.user.sendText("Two");
  await chat.user.sendText("Three");

  await chat.contact.sendReceipt(eventId);

  expect(await getReadStates()).toEqual([true, true, false]);
});

test("receipts of the bot and of the user's own ghost mark nothing as read", async () => {
  const ownGhost = await chat.joinOwnGhost();
  const eventId = await chat.user.sendText("One");

  await chat.bot.sendReceipt(eventId);
  await ownGhost.sendReceipt(eventId);

  expect(await getReadStates()).toEqual([false]);
});

test("with read receipts off, only a private receipt is sent, also after a restart", async () => {
  device.session.preferences.updatePreferences({ sendsReadReceipts: false });
  await chat.contact.sendText("Hello");
  await device.restartApp();
  await device.syncNow();

  await device.session.threads.markThreadRead(chat.roomId);

  await waitUntil(() => expect(countRequests("/m.read.private/")).toBe(1));
  expect(countRequests("/m.read/")).toBe(0);
});

test("only other people are listed as typing", async () => {
  await chat.user.setTyping(true);
  await chat.contact.setTyping(true);

  expect(await getTypingNames()).toEqual(["Mira"]);
});

test("a typing state whose end never arrives expires", async () => {
  await chat.contact.setTyping(true);
  await device.syncNow();

  device.platform.clock.advanceTime(121_000);

  expect(await getTypingNames()).toEqual([]);
});

test("a burst of keystrokes sends one start and one stop", async () => {
  const { typing } = device.session;

  typing.reportTyping(chat.roomId);
  typing.reportTyping(chat.roomId);
  typing.stopTyping();

  await waitUntil(() =>
    expect(
      deployment.homeserver.findRequests({ path: "/typing/" })
    ).toMatchObject([{ body: { typing: true } }, { body: { typing: false } }])
  );
});

test("with the typing indicator off, nothing is sent", async () => {
  const { typing, preferences } = device.session;
  preferences.updatePreferences({ sendsTypingIndicators: false });

  typing.reportTyping(chat.roomId);
  typing.stopTyping();

  await device.sendReply(chat.roomId, "Hello");
  await chat.waitForUserText("Hello");
  expect(countRequests("/typing/")).toBe(0);
});
