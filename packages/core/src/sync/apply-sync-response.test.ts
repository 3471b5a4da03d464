import { openNodeDatabase } from "../../../../test/fakes/node-databases";
import { createSyntheticAccount } from "../../../../test/support/synthetic-account";
import {
  CONTACT_ID,
  createSyntheticRooms
} from "../../../../test/support/synthetic-room";
import type { ChangeTopic, Store } from "../storage";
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
