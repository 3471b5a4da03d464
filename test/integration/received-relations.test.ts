import { parseRichText } from "@sheaf/core/rich-text";
import { insertRows } from "@sheaf/core/storage";
import fc from "fast-check";
import { buildEdit, buildReaction, buildReply } from "../bridges/relations";
import { createMalformedEventArbitrary } from "../support/malformed-events";
import {
  CONTACT_ID,
  createSyntheticRooms,
  type SyntheticEvent
} from "../support/synthetic-room";

const OTHER_MEMBER_ID = "@signal_9:example.org";

const original = {
  event_id: "$original",
  content: { msgtype: "m.text", body: "Gate code 4821" }
};

function createEdit(body: string, ts = 20): SyntheticEvent {
  return {
    event_id: `$edit${ts}`,
    origin_server_ts: ts,
    content: buildEdit("$original", body)
  };
}

function createReaction(eventId: string, key: string): SyntheticEvent {
  const content = buildReaction("$original", key);
  return { event_id: eventId, type: "m.reaction", content };
}

function createRedaction(redacts: string): SyntheticEvent {
  return {
    event_id: "$redaction",
    type: "m.room.redaction",
    content: { redacts }
  };
}

function createCiphertext({ event_id }: SyntheticEvent): SyntheticEvent {
  const content = { session_id: "session", ciphertext: "secret" };
  return { event_id, type: "m.room.encrypted", content };
}

function markDecrypted(event: SyntheticEvent): SyntheticEvent {
  return { ...event, senderKey: "key" };
}

let rooms: Awaited<ReturnType<typeof createSyntheticRooms>>;

async function storeAndGetMessage(
  events: SyntheticEvent[],
  eventId = "$original"
) {
  rooms = await createSyntheticRooms();
  await rooms.storeEvents(events);
  return rooms.timeline.getMessage(eventId);
}

function assertInAnyOrder(
  events: SyntheticEvent[],
  check: (shuffledEvents: SyntheticEvent[]) => Promise<void>
) {
  const orders = fc.shuffledSubarray(events, { minLength: events.length });
  return fc.assert(fc.asyncProperty(orders, check), { seed: 1, numRuns: 20 });
}

test("the latest edit that is not redacted wins in any arrival order", () => {
  const events = [
    original,
    createEdit("First", 20),
    createEdit("Second", 30),
    createEdit("Third", 40),
    createRedaction("$edit40")
  ];

  return assertInAnyOrder(events, async shuffledEvents =>
    expect(await storeAndGetMessage(shuffledEvents)).toMatchObject({
      body: "Second"
    })
  );
});

test("a deletion erases every version and reaction in any arrival order", () => {
  const events = [
    original,
    createEdit("Gate code 9000"),
    createReaction("$reaction", "Gate code noted"),
    createRedaction("$original")
  ];

  return assertInAnyOrder(events, async shuffledEvents => {
    expect(await storeAndGetMessage(shuffledEvents)).toMatchObject({
      kind: "deleted"
    });
    const rows = await rooms.store.read(reader =>
      reader.selectRows("SELECT * FROM events")
    );
    expect(JSON.stringify(rows)).not.toContain("Gate code");
  });
});

test.each([
  ["an edit from another sender", createEdit("X"), { sender: OTHER_MEMBER_ID }],
  ["an edit from another room", createEdit("X"), { roomId: "!b" }],
  ["an edit of another type", createEdit("X"), { type: "m.sticker" }],
  ["an edit in a state event", createEdit("X"), { state_key: "" }],
  [
    "a redaction from a member without power",
    createRedaction("$original"),
    { sender: OTHER_MEMBER_ID }
  ],
  [
    "a redaction from another room",
    createRedaction("$original"),
    { roomId: "!b" }
  ]
])("%s is ignored", async (_description, event, overrides) => {
  expect(
    await storeAndGetMessage([original, { ...event, ...overrides }])
  ).toMatchObject({ body: "Gate code 4821", editCount: 0 });
});

test("a moderator's redaction deletes the message", async () => {
  const { syncRoom, storeEvents, timeline } = await createSyntheticRooms();
  const powerLevels = {
    type: "m.room.power_levels",
    state_key: "",
    sender: "@signalbot:example.org",
    content: { users: { [OTHER_MEMBER_ID]: 50 } }
  };
  await syncRoom({ state: { events: [powerLevels] } });

  await storeEvents([
    original,
    { ...createRedaction("$original"), sender: OTHER_MEMBER_ID }
  ]);

  expect((await timeline.getMessage("$original"))?.kind).toBe("deleted");
});

test("the bot's redaction of an expired message marks it as disappeared", async () => {
  const redaction = {
    ...createRedaction("$original"),
    sender: "@signalbot:example.org",
    content: { redacts: "$original", reason: "Message disappeared" }
  };

  expect(await storeAndGetMessage([original, redaction])).toMatchObject({
    body: "",
    details: { cause: "disappeared" }
  });
});

test("a plaintext edit of an encrypted message is ignored", async () => {
  const events = [markDecrypted(original), createEdit("Forged")];

  expect((await storeAndGetMessage(events))?.body).toBe("Gate code 4821");
});

test("an edit whose key turns out to be another user's carries a warning", async () => {
  const forgedEdit = { ...createEdit("Forged"), senderKey: "otherKey" };
  await storeAndGetMessage([markDecrypted(original), forgedEdit]);

  await rooms.store.write(transaction =>
    insertRows(transaction, "sender_keys", [
      { senderKey: "otherKey", userId: OTHER_MEMBER_ID }
    ])
  );

  expect(await rooms.timeline.getMessage("$original")).toMatchObject({
    warning: "senderMismatch"
  });
});

test("an edit applies once its original is decrypted", async () => {
  const events = [
    createCiphertext(original),
    markDecrypted(createEdit("Edited")),
    markDecrypted(original)
  ];

  expect((await storeAndGetMessage(events))?.body).toBe("Edited");
});

test("a late key does not restore a deleted message", async () => {
  const events = [
    createCiphertext(original),
    createRedaction("$original"),
    markDecrypted(original)
  ];

  expect(await storeAndGetMessage(events)).toMatchObject({
    kind: "deleted",
    body: ""
  });
});

test("reactions count once per person, with or without a variation selector", async () => {
  const events = [
    createReaction("$1", "👍"),
    createReaction("$2", "👍\ufe0f"),
    { ...createReaction("$3", "👍\ufe0f"), sender: "@me:example.org" },
    original
  ];

  expect((await storeAndGetMessage(events))?.reactions).toEqual([
    { key: "👍", count: 2, isOwn: true, senderNames: [CONTACT_ID] }
  ]);
});

describe("a quote", () => {
  const reply = { event_id: "$reply", content: buildReply("$original", "OK") };

  test("shows its original when that arrives later", async () => {
    const message = await storeAndGetMessage([reply, original], "$reply");

    expect(message?.replyTo?.message?.body).toBe("Gate code 4821");
  });

  test("loses its text when the original is deleted", async () => {
    const events = [original, reply, createRedaction("$original")];

    expect((await storeAndGetMessage(events, "$reply"))?.replyTo).toMatchObject(
      {
        message: { kind: "deleted", body: "" }
      }
    );
  });

  test("does not reveal a message of another room", async () => {
    const events = [{ ...original, roomId: "!b" }, reply];

    expect(
      (await storeAndGetMessage(events, "$reply"))?.replyTo?.message
    ).toBeNull();
  });
});

test("malformed events never keep a later message from being shown", async () => {
  const eventIds = Array.from({ length: 12 }, (_, index) => `$${index}`);
  const batches = fc.array(createMalformedEventArbitrary(eventIds), {
    minLength: eventIds.length
  });
  const validEvent = { type: "m.room.message", content: original.content };

  await fc.assert(
    fc.asyncProperty(batches, async batch => {
      const { syncRoom, timeline } = await createSyntheticRooms();
      const events = [...batch, validEvent].map((event, index) => ({
        ...event,
        event_id: `$${index}`,
        sender: CONTACT_ID,
        origin_server_ts: 10 + index
      }));

      await syncRoom({ timeline: { events } });

      const { messages } = await timeline.getTimelinePage("!a", null);
      const [newestBlocks] = messages.map(parseRichText);
      expect(newestBlocks?.[0]?.spans).toEqual([{ text: "Gate code 4821" }]);
    }),
    { seed: 1, numRuns: 40 }
  );
});

test("deleted messages are not unread, whatever the homeserver counts", async () => {
  const { syncRoom, store } = await createSyntheticRooms();
  const messages = ["$!a", "$2", "$3", "$4", "$5"].map(eventId => ({
    ...original,
    event_id: eventId,
    type: "m.room.message",
    sender: CONTACT_ID
  }));
  const redactions = messages.map(({ event_id, sender }) => ({
    ...createRedaction(event_id),
    event_id: `${event_id}-redaction`,
    sender
  }));
  const readUnread = () =>
    store.read(reader =>
      reader.selectRows("SELECT unread FROM rooms WHERE roomId = '!a'")
    );
  await syncRoom({ timeline: { events: messages } });
  expect(await readUnread()).toEqual([{ unread: 5 }]);

  await syncRoom({
    timeline: { events: redactions },
    unread_notifications: { notification_count: 2 }
  });

  expect(await readUnread()).toEqual([{ unread: 0 }]);
});
