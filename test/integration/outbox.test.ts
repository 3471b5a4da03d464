import type { Message } from "@sheaf/core/messages";
import type { Deployment, DirectPortal } from "../bridges";
import { errorResponses, type FakeHomeserver } from "../homeserver";
import {
  MIRA,
  SEND_ROUTE,
  signInDevice,
  startTestDeployment,
  SYNC_ROUTE,
  waitUntil,
  type TestDevice
} from "../support";

const HOUR_MS = 60 * 60 * 1000;

let homeserver: FakeHomeserver;
let bridges: Deployment["bridges"];
let chat: DirectPortal;
let device: TestDevice;

beforeEach(async () => {
  const deployment = await startTestDeployment();
  ({ homeserver, bridges } = deployment);
  chat = await bridges.signal.createDirectChat(MIRA);
  device = await signInDevice(deployment);
});

const getSendRoute = (times = 1) => ({ ...SEND_ROUTE, times });
const getSendPaths = () =>
  homeserver.findRequests(SEND_ROUTE).map(request => request.path);

async function getSendStates() {
  return (await device.getMessages(chat.roomId)).map(
    message => message.sendState
  );
}

function waitForSendStates(...expectedStates: Message["sendState"][]) {
  return device.waitThroughBackoff(async () =>
    expect(await getSendStates()).toEqual(expectedStates)
  );
}

/** Returns its `txnId`. */
async function createFailedMessage() {
  homeserver.faults.respond(getSendRoute(3), errorResponses.internalError);
  await device.sendReply(chat.roomId, "Unlucky");
  await waitForSendStates("failed");
  const [message] = await device.getMessages(chat.roomId);
  return String(message?.txnId);
}

test("the inbox row has the time of a queued message", async () => {
  device.setConnected(false);
  device.platform.clock.advanceTime(HOUR_MS);

  await device.sendReply(chat.roomId, "Later");

  const [message] = await device.getMessages(chat.roomId);
  expect(await device.getInbox()).toMatchObject([
    { lastActivityTs: message?.ts }
  ]);
});

test("messages queued offline are sent in order after a restart", async () => {
  device.setConnected(false);
  for (const text of ["One", "Two", "Three"])
    await device.sendReply(chat.roomId, text);

  await device.restartApp();
  device.setConnected(true);

  await waitForSendStates("sent", "sent", "sent");
  expect(await chat.getUserTexts()).toEqual(["One", "Two", "Three"]);
});

test("a message stays queued without an attempt while sync fails", async () => {
  homeserver.faults.respond(
    { ...SYNC_ROUTE, times: Infinity },
    errorResponses.badGateway
  );
  await device.syncNow();

  await device.sendReply(chat.roomId, "Hello");
  await device.syncNow();

  expect(await getSendStates()).toEqual(["queued"]);
  expect(getSendPaths()).toEqual([]);
});

test("a message whose echo arrived is sent once, although its response is lost", async () => {
  const response = homeserver.faults.holdResponse(getSendRoute());
  await device.sendReply(chat.roomId, "Hello");
  await waitForSendStates("sent");

  response.drop();
  await device.sendReply(chat.roomId, "Next");

  await waitForSendStates("sent", "sent");
  expect(getSendPaths()).toHaveLength(2);
});

test("a message fails after three attempts under one txnId", async () => {
  const txnId = await createFailedMessage();

  expect(getSendPaths().map(path => path.split("/").at(-1))).toEqual([
    txnId,
    txnId,
    txnId
  ]);
});

test("Retry sends a failed message under its txnId", async () => {
  const txnId = await createFailedMessage();

  await device.session.outbox.retryMessage(txnId);

  await waitForSendStates("sent");
  expect(getSendPaths().at(-1)).toContain(txnId);
});

test("a failed message does not block a later one", async () => {
  await createFailedMessage();

  await device.sendReply(chat.roomId, "Later");

  await chat.waitForUserText("Later");
  expect(await chat.getUserTexts()).toEqual(["Later"]);
});

test("a failed message can be discarded", async () => {
  const txnId = await createFailedMessage();

  await device.session.outbox.discardMessage(txnId);

  expect(await device.getMessages(chat.roomId)).toEqual([]);
});

test("a retried message is not overtaken by the next", async () => {
  homeserver.faults.dropRequest(getSendRoute(2));

  await device.sendReply(chat.roomId, "First");
  await device.sendReply(chat.roomId, "Second");

  await waitForSendStates("sent", "sent");
  expect(await chat.getUserTexts()).toEqual(["First", "Second"]);
});

test("a 429 does not count as a failure", async () => {
  homeserver.faults.respond(getSendRoute(5), errorResponses.rateLimited(10));

  await device.sendReply(chat.roomId, "Hello");

  await waitForSendStates("sent");
  expect(getSendPaths()).toHaveLength(6);
});

test("no attempt is made before retry_after_ms has passed", async () => {
  homeserver.faults.respond(
    getSendRoute(),
    errorResponses.rateLimited(HOUR_MS)
  );
  await device.sendReply(chat.roomId, "First");
  await device.waitForLogEvent("outbox.attemptFailed");

  device.platform.clock.advanceTime(HOUR_MS / 2);
  await device.sendReply(chat.roomId, "Second");
  await device.syncNow();
  expect(getSendPaths()).toHaveLength(1);

  device.platform.clock.advanceTime(HOUR_MS / 2);
  await waitForSendStates("sent", "sent");
});

test("a message first attempted over 24 hours ago waits for a manual Retry", async () => {
  homeserver.faults.dropRequest(getSendRoute());
  await device.sendReply(chat.roomId, "Hello");
  await waitUntil(() => expect(getSendPaths()).toHaveLength(1));
  device.setConnected(false);

  device.platform.clock.advanceTime(25 * HOUR_MS);
  device.setConnected(true);

  await waitForSendStates("failed");
  expect(await chat.getUserTexts()).toEqual([]);
});

test("a queued message keeps its room when the reply network changes", async () => {
  device.setConnected(false);
  await device.sendReply(chat.roomId, "For Signal");
  const whatsappChat = await bridges.whatsapp.createDirectChat(MIRA);
  await whatsappChat.contact.sendText("Over here");

  device.setConnected(true);

  await chat.waitForUserText("For Signal");
  expect(await whatsappChat.getUserTexts()).toEqual([]);
});

test("an unsent message stays visible after the user is removed from its room", async () => {
  device.setConnected(false);
  await device.sendReply(chat.roomId, "Too late");
  await chat.user.leave();

  device.setConnected(true);

  await waitForSendStates("failed");
  expect(await device.getTexts(chat.roomId)).toEqual(["Too late"]);
});

test("sending deletes the draft", async () => {
  await device.session.threads.saveDraft(chat.roomId, "Hello");

  await device.sendReply(chat.roomId, "Hello");

  expect(await device.session.threads.getDraft(chat.roomId)).toBe("");
});

test("a send is refused while the bridge is logged out", async () => {
  await bridges.signal.sendBridgeState("BAD_CREDENTIALS");
  await device.syncNow();

  await expect(device.sendReply(chat.roomId, "Hello")).rejects.toMatchObject({
    reason: "bridgeNotConnected"
  });
});

test.each([
  ["emptyMessage", " \n "],
  ["messageTooLong", "ü".repeat(20_001)]
])("a send is refused with %s", async (reason, text) => {
  await expect(device.sendReply(chat.roomId, text)).rejects.toMatchObject({
    reason
  });
});
