import type { Message } from "@sheaf/core/messages";
import type { Deployment, DirectPortal } from "../bridges";
import { buildReply, declareFeatures } from "../bridges/relations";
import { errorResponses, type JsonObject } from "../homeserver";
import {
  MIRA,
  SEND_ROUTE,
  signInDevice,
  startTestDeployment,
  waitUntil,
  type TestDevice
} from "../support";

let deployment: Deployment;
let chat: DirectPortal;
let device: TestDevice;
/** The user's own message "Friday". */
let target: { roomId: string; eventId: string };

beforeEach(async () => {
  deployment = await startTestDeployment();
  chat = await deployment.bridges.whatsapp.createDirectChat(MIRA);
  target = { roomId: chat.roomId, eventId: await chat.user.sendText("Friday") };
  device = await signInDevice(deployment);
});

const getActions = () => device.session.messageActions;
const getTarget = () => device.session.timeline.getMessage(target.eventId);

function waitForTarget(expectedFields: Partial<Message>) {
  return waitUntil(async () =>
    expect(await getTarget()).toMatchObject(expectedFields)
  );
}

function waitForServerReactions(expectedKeys: (string | undefined)[]) {
  return waitUntil(async () => {
    const keys = (await chat.getEvents())
      .filter(event => event.type === "m.reaction")
      .map(({ content }) => (content["m.relates_to"] as JsonObject)?.key);
    expect(keys).toStrictEqual(expectedKeys);
  });
}

async function setFeatures(features: JsonObject) {
  await declareFeatures(chat.bot, features);
  await device.syncNow();
}

test("an edit made offline shows at once and is sent after a restart", async () => {
  device.setConnected(false);
  await getActions().editMessage(target, "Saturday");
  await waitForTarget({ body: "Saturday", sendState: "queued" });

  await device.restartApp();
  device.setConnected(true);

  const edit = await chat.waitForUserText("* Saturday");
  expect(edit.content["m.relates_to"]).toEqual({
    rel_type: "m.replace",
    event_id: target.eventId
  });
  await waitForTarget({ body: "Saturday", sendState: "sent", editCount: 1 });
});

test("a failed edit shows the previous text and the failure", async () => {
  deployment.homeserver.faults.respond(
    { ...SEND_ROUTE, times: 3 },
    errorResponses.internalError
  );

  await getActions().editMessage(target, "Saturday");

  await device.waitThroughBackoff(async () =>
    expect(await getTarget()).toMatchObject({
      body: "Friday",
      failedChange: { action: "edit" }
    })
  );
});

test("a deletion redacts the message on the homeserver", async () => {
  await getActions().deleteMessage(target);

  await chat.waitForEvent(event => event.redacts === target.eventId);
  await waitForTarget({ kind: "deleted", body: "", sendState: "sent" });
});

test("a reaction that is removed while offline is never sent", async () => {
  device.setConnected(false);
  await getActions().toggleReaction(target, "👍");
  await getActions().toggleReaction(target, "👍");
  await getActions().toggleReaction(target, "🎉");

  device.setConnected(true);

  await waitForServerReactions(["🎉"]);
});

test("a reaction that is removed while it is being sent is redacted", async () => {
  const response = deployment.homeserver.faults.holdResponse(SEND_ROUTE);
  await getActions().toggleReaction(target, "👍");
  await response.handled;

  await getActions().toggleReaction(target, "👍");
  response.release();

  await waitForServerReactions([undefined]);
  await waitForTarget({ reactions: [] });
});

test("a second reaction replaces the first where the network allows one", async () => {
  await setFeatures({ reaction: 2, reaction_count: 1 });
  await getActions().toggleReaction(target, "👍");
  await waitForServerReactions(["👍"]);

  await getActions().toggleReaction(target, "🎉");

  await waitForServerReactions([undefined, "🎉"]);
});

test("a reply cannot quote a message of another room of the thread", async () => {
  const signalChat = await deployment.bridges.signal.createDirectChat(MIRA);
  await device.syncNow();

  await expect(
    device.session.outbox.sendText(signalChat.roomId, "Yes", {
      replyToEventId: target.eventId
    })
  ).rejects.toMatchObject({ reason: "targetUnavailable" });
});

test("a forwarded reply carries nothing of its original chat", async () => {
  const otherChat = await deployment.bridges.telegram.createDirectChat({
    name: "Jo"
  });
  const eventId = await chat.contact.sendEvent("m.room.message", {
    ...buildReply(target.eventId, "> <@ana:localhost> Friday\n\nWorks"),
    format: "org.matrix.custom.html",
    formatted_body: "<mx-reply>Friday</mx-reply>Works"
  });
  await device.syncNow();

  await getActions().forwardMessage({ ...target, eventId }, otherChat.roomId);

  expect((await otherChat.waitForUserText("Works")).content).toEqual({
    msgtype: "m.text",
    body: "Works"
  });
});

test("a group member who has never written can be mentioned", async () => {
  const group = await deployment.bridges.whatsapp.createGroupChat({
    name: "Hikers",
    members: [MIRA, { name: "Jo" }]
  });
  await device.syncNow();
  await device.session.mentions.fetchMembers(group.roomId);

  await device.sendReply(group.roomId, "@Jo coming?");

  const { content } = await group.waitForUserText("@Jo coming?");
  expect(content["m.mentions"]).toEqual({
    user_ids: [group.getMember("Jo").userId]
  });
});

describe("network limits", () => {
  test("an edit after the network's time limit is refused", async () => {
    await setFeatures({ edit: 2, edit_max_age: 900 });
    device.platform.clock.advanceTime(901_000);

    await expect(getActions().editMessage(target, "X")).rejects.toMatchObject({
      reason: "editTooOld",
      limit: 900_000
    });
  });

  test("an edit beyond the network's count is refused", async () => {
    await setFeatures({ edit: 2, edit_max_count: 1 });
    await getActions().editMessage(target, "Saturday");

    await expect(getActions().editMessage(target, "X")).rejects.toMatchObject({
      reason: "editLimitReached"
    });
  });

  test("a reaction outside the network's list is refused", async () => {
    await setFeatures({ reaction: 2, allowed_reactions: ["👍"] });

    await expect(
      getActions().toggleReaction(target, "🦄")
    ).rejects.toMatchObject({ reason: "reactionNotAllowed" });
  });

  test("a message of the user's own ghost cannot be deleted", async () => {
    const ownGhost = await chat.joinOwnGhost();
    const eventId = await ownGhost.sendText("From my phone");
    await device.syncNow();

    await expect(
      getActions().deleteMessage({ ...target, eventId })
    ).rejects.toMatchObject({ reason: "sentFromNetworkApp" });
  });
});
