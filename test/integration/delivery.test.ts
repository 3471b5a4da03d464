import {
  MIRA,
  SEND_ROUTE,
  signInDevice,
  startTestDeployment,
  waitUntil
} from "../support";

const NOTICE_PREFIX = "\u26a0\ufe0f Your message was not bridged: ";
const MISSING_KEYS = "the bridge hasn't received the decryption keys";

async function sendMessage() {
  const deployment = await startTestDeployment();
  const chat = await deployment.bridges.signal.createDirectChat(MIRA);
  const device = await signInDevice(deployment);
  await device.sendReply(chat.roomId, "Friday works");
  const { event_id: eventId } = await chat.waitForUserText("Friday works");

  async function getSendStates() {
    await device.syncNow();
    return (await device.getMessages(chat.roomId)).map(
      message => message.sendState
    );
  }
  const createStatus = (status: string) => ({
    status,
    message: "Blocked",
    "m.relates_to": { rel_type: "m.reference", event_id: eventId }
  });
  return { deployment, chat, device, eventId, getSendStates, createStatus };
}

test("an error notice marks its message, with the reason, and is not shown itself", async () => {
  const { chat, device, eventId, getSendStates } = await sendMessage();

  await chat.sendDeliveryError(eventId, "Server error 479");

  expect(await getSendStates()).toEqual(["undelivered"]);
  expect(await device.session.bridges.getDeliveryFailure(eventId)).toEqual({
    reason: "Server error 479",
    isCertain: true,
    isResent: false
  });
});

test("Retry sends one copy under a new txnId, however often it is pressed", async () => {
  const { deployment, chat, device, eventId, getSendStates } =
    await sendMessage();
  await chat.sendDeliveryError(eventId, "Server error 479");
  await device.syncNow();

  await device.session.outbox.resendMessage(eventId);
  await device.session.outbox.resendMessage(eventId);

  await waitUntil(async () =>
    expect(await getSendStates()).toEqual(["undelivered", "sent"])
  );
  const paths = deployment.homeserver
    .findRequests(SEND_ROUTE)
    .map(request => request.path);
  expect(new Set(paths).size).toBe(2);
  expect(await chat.getUserTexts()).toEqual(["Friday works", "Friday works"]);
});

test("a status event marks its message", async () => {
  const { chat, getSendStates, createStatus } = await sendMessage();

  await chat.bot.sendEvent(
    "com.beeper.message_send_status",
    createStatus("FAIL_PERMANENT")
  );

  expect(await getSendStates()).toEqual(["undelivered"]);
});

test("a later success clears the failure", async () => {
  const { chat, getSendStates, createStatus } = await sendMessage();

  for (const status of ["FAIL_RETRIABLE", "SUCCESS"])
    await chat.bot.sendEvent(
      "com.beeper.message_send_status",
      createStatus(status)
    );

  expect(await getSendStates()).toEqual(["sent"]);
});

test("a notice about missing keys is a failure only after its edit", async () => {
  const { chat, eventId, getSendStates } = await sendMessage();
  const noticeId = await chat.sendDeliveryError(
    eventId,
    `${MISSING_KEYS}. The bridge will retry for 22 seconds`
  );
  expect(await getSendStates()).toEqual(["sent"]);

  await chat.bot.sendEvent("m.room.message", {
    msgtype: "m.notice",
    body: `* ${NOTICE_PREFIX}${MISSING_KEYS}`,
    "m.new_content": {
      msgtype: "m.notice",
      body: NOTICE_PREFIX + MISSING_KEYS,
      "m.relates_to": { "m.in_reply_to": { event_id: eventId } }
    },
    "m.relates_to": { rel_type: "m.replace", event_id: noticeId }
  });

  expect(await getSendStates()).toEqual(["undelivered"]);
});

test("a report from anyone but the room's bot is ignored", async () => {
  const { chat, getSendStates, createStatus } = await sendMessage();

  await chat.contact.sendEvent(
    "com.beeper.message_send_status",
    createStatus("FAIL_PERMANENT")
  );

  expect(await getSendStates()).toEqual(["sent"]);
});
