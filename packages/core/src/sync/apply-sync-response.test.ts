import {
  CONTACT_ID,
  createSyntheticRooms
} from "../../../../test/support/synthetic-room";
import type { ChangeTopic } from "../storage";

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
