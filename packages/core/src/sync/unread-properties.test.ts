import fc from "fast-check";
import { openNodeDatabase } from "../../../../test/fakes/node-databases";
import {
  createSyntheticAccount,
  type SyntheticAccount
} from "../../../../test/support/synthetic-account";
import { selectValues } from "../storage";
import { applyHistoryPage, type Gap } from "./gaps";

const USER_ID = "@me:example.org";
const PEER_ID = "@mira:example.org";

const stepArbitrary = fc.record({
  action: fc.constantFrom("append", "append", "prepend", "read", "redact"),
  sender: fc.constantFrom(PEER_ID, PEER_ID, PEER_ID, USER_ID),
  ts: fc.integer({ min: 1, max: 20 }),
  targetIndex: fc.nat()
});

function createMessage(eventId: string, sender: string, ts: number) {
  return {
    type: "m.room.message",
    event_id: eventId,
    sender,
    origin_server_ts: ts,
    content: { msgtype: "m.text", body: "Hello" }
  };
}

type MessageEvent = ReturnType<typeof createMessage>;

/** A room, and a model of it that counts the unread messages from scratch. */
async function createModelledRoom(
  { store, syncRooms }: SyntheticAccount,
  roomId: string
) {
  const syncRoom = section => syncRooms({ [roomId]: section });
  const messages = [createMessage(`$${roomId}`, PEER_ID, 10)];
  const redactedMessages = new Set<MessageEvent>();
  let readMessage: MessageEvent | undefined;
  await syncRoom({ timeline: { events: messages, prev_batch: "start" } });

  return {
    messages,
    async appendMessage(message: MessageEvent) {
      messages.push(message);
      await syncRoom({ timeline: { events: [message] } });
    },
    async prependMessage(message: MessageEvent) {
      messages.unshift(message);
      const page = { chunk: [message], state: [], end: message.event_id };
      await store.write(async transaction => {
        const [gap] = await transaction.selectRows<Gap>(
          "SELECT * FROM gaps WHERE roomId = ?",
          [roomId]
        );
        await applyHistoryPage(transaction, gap!, page, {
          userId: USER_ID,
          nowTs: 100
        });
      });
    },
    async markRead(message: MessageEvent) {
      readMessage = message;
      const content = { [message.event_id]: { "m.read": { [USER_ID]: {} } } };
      await syncRoom({
        ephemeral: { events: [{ type: "m.receipt", content }] }
      });
    },
    async redactMessage(message: MessageEvent, eventId: string) {
      redactedMessages.add(message);
      const redaction = {
        ...message,
        type: "m.room.redaction",
        event_id: eventId,
        redacts: message.event_id
      };
      await syncRoom({ timeline: { events: [redaction] } });
    },
    getExpectedCount() {
      const candidates = messages.slice(
        messages.findIndex(message => message === readMessage) + 1
      );
      const answers = candidates.filter(message => message.sender === USER_ID);
      const answeredIndex = candidates.findLastIndex(message =>
        answers.includes(message)
      );
      const answeredTs = Math.max(
        ...answers.map(message => message.origin_server_ts)
      );
      return candidates.filter(
        (message, index) =>
          !redactedMessages.has(message) &&
          (index > answeredIndex || message.origin_server_ts > answeredTs)
      ).length;
    }
  };
}

test("the unread count equals a recount after any sequence of changes", async () => {
  const account = await createSyntheticAccount(openNodeDatabase(":memory:"));
  let idCount = 0;

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 12 }),
    async steps => {
      const roomId = `!${idCount++}`;
      const room = await createModelledRoom(account, roomId);
      for (const { action, sender, ts, targetIndex } of steps) {
        const message = createMessage(`$${idCount++}`, sender, ts);
        const target = room.messages[targetIndex % room.messages.length]!;
        if (action === "append") await room.appendMessage(message);
        if (action === "prepend") await room.prependMessage(message);
        if (action === "read") await room.markRead(target);
        if (action === "redact")
          await room.redactMessage(target, message.event_id);

        expect(
          await account.store.read(reader =>
            selectValues(reader, "SELECT unread FROM rooms WHERE roomId = ?", [
              roomId
            ])
          )
        ).toEqual([room.getExpectedCount()]);
      }
    }
  );

  await fc.assert(property, { seed: 1, numRuns: 40 });
  await account.store.close();
});
