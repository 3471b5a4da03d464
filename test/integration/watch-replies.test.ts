import type { Deployment, DirectPortal } from "../bridges";
import requestFixture from "../companion/reply-request.json";
import resultFixture from "../companion/reply-result.json";
import { errorResponses } from "../homeserver";
import { MIRA, SEND_ROUTE, startTestDeployment } from "../support";
import {
  signInHeadlessPhone,
  type HeadlessPhone
} from "../support/headless-phone";

let deployment: Deployment;
let signalChat: DirectPortal, whatsappChat: DirectPortal;
let phone: HeadlessPhone;

beforeEach(async () => {
  deployment = await startTestDeployment();
  signalChat = await deployment.bridges.signal.createDirectChat(MIRA);
  whatsappChat = await deployment.bridges.whatsapp.createDirectChat(MIRA);
  await signalChat.contact.sendText("Where are you?");
  phone = await signInHeadlessPhone(deployment);
});

function sendReply(changes: Partial<typeof requestFixture> = {}) {
  return phone.platform.watch.sendReply({
    ...requestFixture,
    roomId: signalChat.roomId,
    ...changes
  });
}

async function setSignalState(state: "BAD_CREDENTIALS" | "CONNECTED") {
  await deployment.bridges.signal.sendBridgeState(state);
  await phone.receivePush();
}

const getDraft = () => phone.session.threads.getDraft(signalChat.roomId);

test("a reply that starts the app in the background is sent", async () => {
  await phone.restartApp();

  expect(await sendReply()).toEqual(resultFixture);
  expect(await signalChat.getUserTexts()).toEqual(["On my way"]);
});

test("a reply goes to the room that the watch showed, whatever is pinned since", async () => {
  await phone.session.threads.pinNetwork(signalChat.roomId, "whatsapp");

  await sendReply();

  expect(await signalChat.getUserTexts()).toEqual(["On my way"]);
  expect(await whatsappChat.getUserTexts()).toEqual([]);
});

test("a reply marks its thread read", async () => {
  await sendReply();

  expect(phone.platform.widgets.snapshot?.unreadThreadCount).toBe(0);
});

test("a request that is delivered twice at once is sent once", async () => {
  const results = await Promise.all([sendReply(), sendReply()]);

  expect(results).toEqual([{ status: "sent" }, { status: "sent" }]);
  expect(await signalChat.getUserTexts()).toEqual(["On my way"]);
});

test("a request that is delivered again after a restart is sent once", async () => {
  await sendReply();
  await phone.receivePush();
  await phone.restartApp();

  expect(await sendReply()).toEqual({ status: "sent" });
  expect(await signalChat.getUserTexts()).toEqual(["On my way"]);
});

test("the same text under another request ID is sent again", async () => {
  await sendReply({ requestId: "first", text: "OK" });
  await sendReply({ requestId: "second", text: "OK" });

  expect(await signalChat.getUserTexts()).toEqual(["OK", "OK"]);
});

test("a reply is queued while the phone is offline, and sent when it reconnects", async () => {
  phone.setConnected(false);
  expect(await sendReply()).toEqual({ status: "queued" });

  phone.setConnected(true);
  await phone.receivePush();

  expect(await signalChat.getUserTexts()).toEqual(["On my way"]);
});

test("repeating a request retries its failed delivery", async () => {
  deployment.homeserver.faults.respond(
    { ...SEND_ROUTE, times: 3 },
    errorResponses.internalError
  );
  const failedResult = sendReply();
  await phone.waitThroughBackoff(async () =>
    expect((await phone.getMessages(signalChat.roomId)).at(-1)?.sendState).toBe(
      "failed"
    )
  );
  await failedResult;

  expect(await sendReply()).toEqual({ status: "sent" });
  expect(await signalChat.getUserTexts()).toEqual(["On my way"]);
});

test("a reply on a disconnected network is blocked and kept as a draft", async () => {
  await setSignalState("BAD_CREDENTIALS");

  expect(await sendReply()).toEqual({ status: "blocked" });
  expect(await getDraft()).toBe("On my way");
  expect(await whatsappChat.getUserTexts()).toEqual([]);
});

test("a blocked request that is delivered again changes nothing", async () => {
  await setSignalState("BAD_CREDENTIALS");
  await sendReply();
  await setSignalState("CONNECTED");

  expect(await sendReply()).toEqual({ status: "blocked" });
  expect(await getDraft()).toBe("On my way");
  expect(await signalChat.getUserTexts()).toEqual([]);
});

test("text that the bridge would run as a command is added to the draft", async () => {
  await phone.session.threads.saveDraft(signalChat.roomId, "Half a thought");

  const result = await sendReply({
    roomId: whatsappChat.roomId,
    text: "!wait for me"
  });

  expect(result).toEqual({ status: "drafted" });
  expect(await getDraft()).toBe("Half a thought\n!wait for me");
  expect(await whatsappChat.getUserTexts()).toEqual([]);
});

test.each([
  { version: 2 },
  { requestId: "" },
  { roomId: "!unknown:example.org" },
  { text: " " }
])("a request with %j fails", async changes => {
  expect(await sendReply(changes)).toEqual({ status: "failed" });
  expect(await signalChat.getUserTexts()).toEqual([]);
});

test("a reply fails while the app lock is enabled", async () => {
  phone.isAppLockEnabled.setValue(true);

  expect(await sendReply()).toEqual({ status: "failed" });
  expect(await signalChat.getUserTexts()).toEqual([]);
});

test("a reply fails after sign-out", async () => {
  await phone.manager.signOut();

  expect(await sendReply()).toEqual({ status: "failed" });
});
