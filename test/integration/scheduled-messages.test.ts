import {
  AlreadySentError,
  TimeTooEarlyError,
  type NewScheduledMessage
} from "@sheaf/core/scheduling";
import type { Deployment, DirectPortal } from "../bridges";
import {
  MIRA,
  signInDevice,
  startTestDeployment,
  type TestDevice
} from "../support";

const HOUR_MS = 60 * 60 * 1000;

let deployment: Deployment;
let chat: DirectPortal, whatsappChat: DirectPortal;
let device: TestDevice;

beforeEach(async () => {
  deployment = await startTestDeployment();
  chat = await deployment.bridges.signal.createDirectChat(MIRA);
  whatsappChat = await deployment.bridges.whatsapp.createDirectChat(MIRA);
  device = await signInDevice(deployment);
});

const getService = () => device.session.scheduledMessages;

function buildFields(overrides?: Partial<NewScheduledMessage>) {
  const sendAt = device.platform.clock.getTime() + HOUR_MS;
  return { roomId: chat.roomId, body: "Good luck", sendAt, ...overrides };
}

const scheduleMessage = (overrides?: Partial<NewScheduledMessage>) =>
  getService().scheduleMessage(buildFields(overrides));

async function advanceOneHour() {
  device.platform.clock.advanceTime(HOUR_MS);
  await device.session.finishPendingWork();
}

async function setBridgeState(state: "BAD_CREDENTIALS" | "CONNECTED") {
  await deployment.bridges.signal.sendBridgeState(state);
  await device.syncNow();
}

describe("scheduling", () => {
  test("rejects a time less than one minute ahead, and keeps the draft", async () => {
    await device.session.threads.saveDraft(chat.roomId, "Good luck");
    const sendAt = device.platform.clock.getTime() + 30_000;

    await expect(scheduleMessage({ sendAt })).rejects.toThrow(
      TimeTooEarlyError
    );

    expect(await device.session.threads.getDraft(chat.roomId)).toBe(
      "Good luck"
    );
  });

  test.each([
    ["emptyMessage", " \n"],
    ["messageTooLong", "a".repeat(70_000)]
  ])("refuses a text at once with %s", async (reason, body) => {
    await expect(scheduleMessage({ body })).rejects.toMatchObject({ reason });
  });

  test("adds the message to what a sign-out would lose", async () => {
    await scheduleMessage();

    expect(await device.session.getSignOutRisks()).toMatchObject({
      unsentMessageCount: 1
    });
  });
});

describe("a scheduled message", () => {
  test("is not sent before its time", async () => {
    await scheduleMessage();

    device.platform.clock.advanceTime(HOUR_MS / 2);
    await device.session.finishPendingWork();

    expect(await chat.getUserTexts()).toEqual([]);
  });

  test("is sent after those that were due earlier", async () => {
    const { sendAt } = buildFields();
    await scheduleMessage({ body: "Second", sendAt });
    await scheduleMessage({ body: "Third", sendAt });
    await scheduleMessage({ body: "First", sendAt: sendAt - 1 });

    await advanceOneHour();

    expect(await chat.getUserTexts()).toEqual(["First", "Second", "Third"]);
  });

  test("is sent once although the clock passes its time twice", async () => {
    await scheduleMessage();
    await advanceOneHour();

    device.platform.clock.advanceTime(-HOUR_MS);
    await advanceOneHour();

    expect(await chat.getUserTexts()).toEqual(["Good luck"]);
  });

  test("keeps its room when the reply network changes", async () => {
    await scheduleMessage();
    await device.session.threads.pinNetwork(chat.roomId, "whatsapp");

    await advanceOneHour();

    expect(await chat.getUserTexts()).toEqual(["Good luck"]);
    expect(await whatsappChat.getUserTexts()).toEqual([]);
  });

  test.each([
    ["keeps its quote", false],
    ["loses its quote if that message was deleted", true]
  ])("%s", async (_title, isDeleted) => {
    const eventId = await chat.contact.sendText("Exam at ten");
    await scheduleMessage({ replyToEventId: eventId });
    if (isDeleted) await chat.contact.redact(eventId);

    await advanceOneHour();

    expect((await device.getMessages(chat.roomId)).at(-1)).toMatchObject({
      body: "Good luck",
      replyTo: isDeleted ? null : { eventId }
    });
  });

  test("survives a hard logout", async () => {
    await scheduleMessage();
    deployment.homeserver.expireTokens({
      userId: deployment.user.userId,
      softLogout: false
    });
    await device.syncNow();
    await device.waitForSessionStatus("expired");

    await device.signIn(deployment);
    await advanceOneHour();

    expect(await chat.getUserTexts()).toEqual(["Good luck"]);
  });

  test("is not sent again at its time after being sent early", async () => {
    await getService().sendMessageNow(await scheduleMessage());
    await chat.waitForUserText("Good luck");

    await advanceOneHour();

    expect(await chat.getUserTexts()).toEqual(["Good luck"]);
  });

  test("cannot move to a room that has been unmerged", async () => {
    const id = await scheduleMessage();
    await device.session.contacts.unmergeRooms([whatsappChat.roomId]);

    await expect(
      getService().editMessage(id, buildFields({ roomId: whatsappChat.roomId }))
    ).rejects.toMatchObject({
      reason: "roomUnavailable"
    });
  });
});

describe("a message whose bridge is disconnected at its time", () => {
  let id: string;

  beforeEach(async () => {
    id = await scheduleMessage();
    await setBridgeState("BAD_CREDENTIALS");
    await advanceOneHour();
  });

  test("fails without switching network", async () => {
    expect(await getService().listMessages()).toMatchObject([
      {
        state: "failed",
        body: "Good luck",
        refusal: { reason: "bridgeNotConnected" }
      }
    ]);
    expect(await chat.getUserTexts()).toEqual([]);
    expect(await whatsappChat.getUserTexts()).toEqual([]);
  });

  test("is not sent by reconnecting alone", async () => {
    await setBridgeState("CONNECTED");

    await advanceOneHour();

    expect(await chat.getUserTexts()).toEqual([]);
  });

  test("is still failed after its cancellation is undone", async () => {
    await getService().cancelMessage(id);

    await getService().restoreMessage(id);

    expect(await getService().listMessages()).toMatchObject([
      { state: "failed" }
    ]);
  });
});

describe.each([
  ["a cancellation", (id: string) => getService().cancelMessage(id), []],
  [
    "an edit",
    (id: string) =>
      getService().editMessage(id, buildFields({ body: "Edited" })),
    ["Edited"]
  ]
])("%s at the due time", (_title, changeMessage, expectedTexts) => {
  test("wins while the sync before sending is in flight", async () => {
    const id = await scheduleMessage();
    device.platform.clock.advanceTime(HOUR_MS);

    await Promise.all([getService().sendDueMessages(), changeMessage(id)]);
    await advanceOneHour();

    expect(await chat.getUserTexts()).toEqual(expectedTexts);
  });

  test("is rejected once the outbox has the message", async () => {
    const id = await scheduleMessage();
    device.platform.clock.advanceTime(HOUR_MS);
    await getService().sendDueMessages();

    await expect(changeMessage(id)).rejects.toThrow(AlreadySentError);
    await advanceOneHour();

    expect(await chat.getUserTexts()).toEqual(["Good luck"]);
  });
});
