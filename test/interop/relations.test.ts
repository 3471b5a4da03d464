import {
  EventType,
  MsgType,
  RelationType,
  type MatrixClient
} from "matrix-js-sdk";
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

function listReactionKeys(client: MatrixClient, roomId: string, id: string) {
  const reactions = client
    .getRoom(roomId)
    ?.relations.getChildEventsForEvent(
      id,
      RelationType.Annotation,
      EventType.Reaction
    );
  return reactions?.getRelations().map(event => event.getRelation()?.key);
}

describe.each([
  ["an unencrypted", false],
  ["an encrypted", true]
])("in %s room", (_description, isEncrypted) => {
  test("matrix-js-sdk follows our message from reply to deletion", async () => {
    const { device, client, roomId } = await createClients(isEncrypted);
    const { outbox, messageActions } = device.session;
    const question = await client.sendTextMessage(roomId, "When?");
    await waitUntil(async () =>
      expect(await device.getTexts(roomId)).toEqual(["When?"])
    );

    await outbox.sendText(roomId, "Friday", {
      replyToEventId: question.event_id
    });
    const reply = await waitUntil(() => {
      const event = client.getRoom(roomId)?.getLastLiveEvent();
      if (event?.getContent().body !== "Friday") throw new Error("No reply");
      return event;
    });
    expect(reply.replyEventId).toBe(question.event_id);
    expect(reply.isEncrypted()).toBe(isEncrypted);

    const target = { roomId, eventId: reply.getId() ?? "" };
    const getKeys = () => listReactionKeys(client, roomId, target.eventId);
    await device.syncNow();
    await messageActions.editMessage(target, "Saturday");
    await waitUntil(() => expect(reply.getContent().body).toBe("Saturday"));
    expect(reply.replacingEvent()?.isEncrypted()).toBe(isEncrypted);

    await messageActions.toggleReaction(target, "👍");
    await waitUntil(() => expect(getKeys()).toEqual(["👍"]));
    await messageActions.toggleReaction(target, "👍");
    await waitUntil(() => expect(getKeys()).toEqual([]));

    await messageActions.deleteMessage(target);
    await waitUntil(() => expect(reply.isRedacted()).toBe(true));
  });

  test("we follow a message of matrix-js-sdk from reply to deletion", async () => {
    const { device, client, roomId } = await createClients(isEncrypted);
    const question = await client.sendTextMessage(roomId, "When?");
    const { event_id } = await client.sendMessage(roomId, {
      msgtype: MsgType.Text,
      body: "Friday",
      "m.relates_to": { "m.in_reply_to": { event_id: question.event_id } }
    });
    const waitForMessage = (expectedFields: object) =>
      waitUntil(async () =>
        expect(
          await device.session.timeline.getMessage(event_id)
        ).toMatchObject(expectedFields)
      );
    await waitForMessage({ replyTo: { message: { body: "When?" } } });

    await client.sendMessage(roomId, {
      msgtype: MsgType.Text,
      body: "* Saturday",
      "m.new_content": { msgtype: MsgType.Text, body: "Saturday" },
      "m.relates_to": { rel_type: RelationType.Replace, event_id }
    });
    await waitForMessage({ body: "Saturday", editCount: 1 });

    const reaction = await client.sendEvent(roomId, EventType.Reaction, {
      "m.relates_to": { rel_type: RelationType.Annotation, event_id, key: "👍" }
    });
    await waitForMessage({ reactions: [{ key: "👍", count: 1 }] });
    await client.redactEvent(roomId, reaction.event_id);
    await waitForMessage({ reactions: [] });

    await client.redactEvent(roomId, event_id);
    await waitForMessage({ kind: "deleted", body: "" });
  });
});
