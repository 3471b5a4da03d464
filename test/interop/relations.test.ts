import { EventType, MsgType, RelationType } from "matrix-js-sdk";
import { createMatrixDirectChat } from "../bridges";
import { enableEncryption } from "../bridges/encryption-device";
import { waitUntil } from "../support";
import { signInWithKeys } from "../support/encryption";
import { createAccount } from "./js-sdk-deployment";
import { JsSdkDevice } from "./js-sdk-device";

async function createClients(isEncrypted: boolean) {
  const [owner, contact] = [await createAccount(), await createAccount()];
  const chat = await createMatrixDirectChat({
    user: owner.user,
    contact: contact.user
  });
  if (isEncrypted) await enableEncryption(chat.contact);
  const device = await signInWithKeys(owner);
  const { client } = await JsSdkDevice.signIn(contact);
  return { device, client, roomId: chat.roomId };
}

/** Our reply "Friday" to a message of matrix-js-sdk, once both clients have it. */
async function createOwnReply(isEncrypted: boolean) {
  const { device, client, roomId } = await createClients(isEncrypted);
  const question = await client.sendTextMessage(roomId, "When?");
  await waitUntil(async () =>
    expect(await device.getTexts(roomId)).toEqual(["When?"])
  );
  await device.session.outbox.sendText(roomId, "Friday", {
    replyToEventId: question.event_id
  });
  const reply = await waitUntil(() => {
    const event = client.getRoom(roomId)?.getLastLiveEvent();
    if (event?.getContent().body !== "Friday") throw new Error("No reply");
    return event;
  });
  await device.syncNow();
  const target = { roomId, eventId: reply.getId() ?? "" };

  function listReactionKeys() {
    const reactions = client
      .getRoom(roomId)
      ?.relations.getChildEventsForEvent(
        target.eventId,
        RelationType.Annotation,
        EventType.Reaction
      );
    return reactions?.getRelations().map(event => event.getRelation()?.key);
  }

  const { messageActions } = device.session;
  return { messageActions, question, reply, target, listReactionKeys };
}

/** The reply "Friday" of matrix-js-sdk to its own message, once we have it. */
async function createPeerReply(isEncrypted: boolean) {
  const { device, client, roomId } = await createClients(isEncrypted);
  const question = await client.sendTextMessage(roomId, "When?");
  const { event_id: eventId } = await client.sendMessage(roomId, {
    msgtype: MsgType.Text,
    body: "Friday",
    "m.relates_to": { "m.in_reply_to": { event_id: question.event_id } }
  });

  function waitForReply(expectedFields: object) {
    return waitUntil(async () =>
      expect(await device.session.timeline.getMessage(eventId)).toMatchObject(
        expectedFields
      )
    );
  }

  function sendReaction(key: string) {
    return client.sendEvent(roomId, EventType.Reaction, {
      "m.relates_to": {
        rel_type: RelationType.Annotation,
        event_id: eventId,
        key
      }
    });
  }

  await waitForReply({ body: "Friday" });
  return { client, roomId, eventId, waitForReply, sendReaction };
}

describe.each([
  ["an unencrypted", false],
  ["an encrypted", true]
])("in %s room", (_description, isEncrypted) => {
  describe("matrix-js-sdk reads our", () => {
    test("reply", async () => {
      const { question, reply } = await createOwnReply(isEncrypted);

      expect(reply.replyEventId).toBe(question.event_id);
      expect(reply.isEncrypted()).toBe(isEncrypted);
    });

    test("edit", async () => {
      const { messageActions, reply, target } =
        await createOwnReply(isEncrypted);

      await messageActions.editMessage(target, "Saturday");

      await waitUntil(() => expect(reply.getContent().body).toBe("Saturday"));
      expect(reply.replacingEvent()?.isEncrypted()).toBe(isEncrypted);
    });

    test("reaction", async () => {
      const { messageActions, target, listReactionKeys } =
        await createOwnReply(isEncrypted);

      await messageActions.toggleReaction(target, "👍");

      await waitUntil(() => expect(listReactionKeys()).toEqual(["👍"]));
    });

    test("removal of a reaction", async () => {
      const { messageActions, target, listReactionKeys } =
        await createOwnReply(isEncrypted);
      await messageActions.toggleReaction(target, "👍");
      await waitUntil(() => expect(listReactionKeys()).toHaveLength(1));

      await messageActions.toggleReaction(target, "👍");

      await waitUntil(() => expect(listReactionKeys()).toEqual([]));
    });

    test("deletion", async () => {
      const { messageActions, reply, target } =
        await createOwnReply(isEncrypted);

      await messageActions.deleteMessage(target);

      await waitUntil(() => expect(reply.isRedacted()).toBe(true));
    });
  });

  describe("we read matrix-js-sdk's", () => {
    test("reply", async () => {
      const { waitForReply } = await createPeerReply(isEncrypted);

      await waitForReply({ replyTo: { message: { body: "When?" } } });
    });

    test("edit", async () => {
      const { client, roomId, eventId, waitForReply } =
        await createPeerReply(isEncrypted);

      await client.sendMessage(roomId, {
        msgtype: MsgType.Text,
        body: "* Saturday",
        "m.new_content": { msgtype: MsgType.Text, body: "Saturday" },
        "m.relates_to": { rel_type: RelationType.Replace, event_id: eventId }
      });

      await waitForReply({ body: "Saturday", editCount: 1 });
    });

    test("reaction", async () => {
      const { sendReaction, waitForReply } = await createPeerReply(isEncrypted);

      await sendReaction("👍");

      await waitForReply({ reactions: [{ key: "👍", count: 1 }] });
    });

    test("removal of a reaction", async () => {
      const { client, roomId, sendReaction, waitForReply } =
        await createPeerReply(isEncrypted);
      const reaction = await sendReaction("👍");
      await waitForReply({ reactions: [{ key: "👍" }] });

      await client.redactEvent(roomId, reaction.event_id);

      await waitForReply({ reactions: [] });
    });

    test("deletion", async () => {
      const { client, roomId, eventId, waitForReply } =
        await createPeerReply(isEncrypted);

      await client.redactEvent(roomId, eventId);

      await waitForReply({ kind: "deleted", body: "" });
    });
  });
});
