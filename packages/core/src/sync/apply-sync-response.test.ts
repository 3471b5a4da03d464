import { setImmediate } from "node:timers/promises";
import { openNodeDatabase } from "../../../../test/fakes/node-databases";
import {
  createSyntheticAccount,
  type SyntheticAccount
} from "../../../../test/support/synthetic-account";
import {
  CONTACT_ID,
  createSyntheticRooms
} from "../../../../test/support/synthetic-room";
import { pruneNotificationEvents } from "../notifications/notification-events";
import { selectValues, type ChangeTopic, type Store } from "../storage";
import { readThreadSummaries } from "../threads";

const BOT_ID = "@signalbot:example.org";

function createMemberState(displayname: string) {
  const event = {
    type: "m.room.member",
    sender: CONTACT_ID,
    state_key: CONTACT_ID,
    origin_server_ts: 5,
    content: { membership: "join", displayname }
  };
  return { state: { events: [event] } };
}

async function listTopicsOfSecondName(displayName: string) {
  const { store, syncRoom } = await createSyntheticRooms();
  await syncRoom(createMemberState("Mira"));
  const topics: ChangeTopic[] = [];
  store.changes.subscribe(changeSet => topics.push(...changeSet.keys()));

  await syncRoom(createMemberState(displayName));
  return topics.sort();
}

test("a repeated member event does not classify its room again", async () => {
  expect(await listTopicsOfSecondName("Mira")).toEqual(["inbox", "thread"]);
});

test("a changed member event classifies its room again", async () => {
  expect(await listTopicsOfSecondName("Mira Lund")).toEqual([
    "bridges",
    "contacts",
    "inbox",
    "thread"
  ]);
});

async function readThread(store: Store, roomId: string) {
  const [thread] = await store.read(reader =>
    readThreadSummaries(reader, [roomId])
  );
  return thread;
}

function createMessage(eventId: string, sender: string, fields: object = {}) {
  return {
    type: "m.room.message",
    event_id: eventId,
    sender,
    origin_server_ts: 5,
    content: { msgtype: "m.text", body: "Hello", ...fields }
  };
}

test("a group's message counts once if it arrives with the first notice about its login", async () => {
  const { store, syncRooms } = await createSyntheticAccount(
    openNodeDatabase(":memory:")
  );
  const portalEvent = {
    type: "m.bridge",
    sender: BOT_ID,
    state_key: "",
    content: {
      bridgebot: BOT_ID,
      protocol: { id: "signal" },
      channel: { id: "group", displayname: "Choir", "fi.mau.receiver": "own" }
    }
  };
  const notice = createMessage("$notice", BOT_ID, {
    "fi.mau.bridge_state": { state_event: "CONNECTED", remote_id: "own" }
  });

  await syncRooms({
    "!group": {
      state: { events: [portalEvent] },
      timeline: { events: [createMessage("$message", CONTACT_ID)] }
    },
    "!management": { timeline: { events: [notice] } }
  });

  expect(await readThread(store, "!group")).toMatchObject({ unread: 1 });
  await store.close();
});

test("a direct chat becomes a group if only the count of its invited members changes", async () => {
  const { store, syncRooms } = await createSyntheticAccount(
    openNodeDatabase(":memory:")
  );
  await syncRooms({
    "!chat": {
      ...createMemberState("Mira"),
      summary: { "m.joined_member_count": 2 }
    }
  });
  expect(await readThread(store, "!chat")).toMatchObject({ kind: "direct" });

  await syncRooms({ "!chat": { summary: { "m.invited_member_count": 1 } } });

  expect(await readThread(store, "!chat")).toMatchObject({ kind: "group" });
  await store.close();
});

function readValues(store: Store, sql: string) {
  return store.read(reader => selectValues(reader, sql));
}

describe("a message", () => {
  const section = {
    timeline: { events: [createMessage("$message", CONTACT_ID)] }
  };

  function readQueuedEventIds(store: Store) {
    return readValues(store, "SELECT eventId FROM notification_events");
  }

  test("is queued for a notification", async () => {
    const { store, syncRoom } = await createSyntheticRooms();

    await syncRoom(section);

    expect(await readQueuedEventIds(store)).toEqual(["$message"]);
  });

  test("is not queued a second time if its response is applied again", async () => {
    const { store, syncRoom } = await createSyntheticRooms();
    await syncRoom(section);
    await store.write(pruneNotificationEvents);

    await syncRoom(section);

    expect(await readQueuedEventIds(store)).toEqual([]);
  });
});

describe("keys", () => {
  const rooms = { join: { "!chat": createMemberState("Mira") } };
  const toDevice = {
    events: [{ type: "m.room.encrypted", sender: CONTACT_ID, content: {} }]
  };
  let account: SyntheticAccount;

  beforeEach(async () => {
    account = await createSyntheticAccount(openNodeDatabase(":memory:"));
  });

  afterEach(() => account.store.close());

  /** Returns the IDs of the stored rooms at the end of each `receiveKeys` call. */
  function recordRoomsAtKeyCommits() {
    const roomIdLists: unknown[] = [];
    account.decryptor.receiveKeys = async () => {
      // Lets a caller that does not await the commit store its rooms.
      await setImmediate();
      roomIdLists.push(
        await readValues(account.store, "SELECT roomId FROM rooms")
      );
    };
    return roomIdLists;
  }

  test.each([
    ["to-device events", { to_device: toDevice }],
    ["a changed device list", { device_lists: { changed: [CONTACT_ID] } }],
    ["a left device list", { device_lists: { left: [CONTACT_ID] } }]
  ])(
    "a first sync with %s commits them before any room",
    async (_description, keyChanges) => {
      const roomIdLists = recordRoomsAtKeyCommits();

      await account.applyResponse(
        { rooms, ...keyChanges },
        { isFirstSync: true }
      );

      expect(roomIdLists).toEqual([[]]);
    }
  );

  test("a first sync without key changes reaches the decryptor after its rooms are stored", async () => {
    const roomIdLists = recordRoomsAtKeyCommits();

    await account.applyResponse({ rooms }, { isFirstSync: true });

    expect(roomIdLists).toEqual([["!chat"]]);
  });

  test("a later sync without key changes reaches the decryptor before any room is stored", async () => {
    const roomIdLists = recordRoomsAtKeyCommits();

    await account.applyResponse({ rooms }, { isFirstSync: false });

    expect(roomIdLists).toEqual([[]]);
  });

  test.each([
    ["first", true],
    ["later", false]
  ])(
    "a failed commit in a %s sync leaves the sync token unsaved",
    async (_description, isFirstSync) => {
      const error = new Error("The crypto store is full");
      account.decryptor.receiveKeys = () => Promise.reject(error);

      await expect(
        account.applyResponse({ rooms, to_device: toDevice }, { isFirstSync })
      ).rejects.toBe(error);

      expect(
        await readValues(account.store, "SELECT syncToken FROM account")
      ).toEqual([null]);
    }
  );
});
