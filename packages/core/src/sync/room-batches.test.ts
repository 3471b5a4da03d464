import { openNodeDatabase } from "../../../../test/fakes/node-databases";
import {
  createPortalSection,
  createSyntheticAccount,
  type SyntheticPortal
} from "../../../../test/support/synthetic-account";
import { readThreadRoomIds } from "../messages";
import { selectValues } from "../storage";
import { PREFERENCES_EVENT_TYPE } from "../threads";

function createPortal(roomIndex: number, personIndex: number): SyntheticPortal {
  return {
    roomId: `!room${roomIndex}:example.org`,
    network: "signal",
    remoteId: String(roomIndex),
    name: `Person ${personIndex}`,
    phone: `+49155${50_000_000 + personIndex}`
  };
}

test("a person's rooms are committed together, however far apart they are in a large sync", async () => {
  const { store, syncPortals } = await createSyntheticAccount(
    openNodeDatabase(":memory:")
  );
  const roomIdsAfterCommits: Promise<string[]>[] = [];
  store.changes.subscribe(() => {
    roomIdsAfterCommits.push(
      store.read(reader => readThreadRoomIds(reader, "!room0:example.org"))
    );
  });

  await syncPortals([
    ...Array.from({ length: 150 }, (_, index) => createPortal(index, index)),
    createPortal(150, 0)
  ]);
  await store.close();

  expect(roomIdsAfterCommits.length).toBeGreaterThan(1);
  expect(await roomIdsAfterCommits[0]).toEqual([
    "!room0:example.org",
    "!room150:example.org"
  ]);
});

/** Syncs 100 rooms, of which room 0 is the oldest, and returns those of the first commit. */
async function listFirstCommittedRoomIds(
  getAccountData: (index: number) => object[],
  getLaterEvents: (index: number) => object[] = () => []
) {
  const { store, syncRooms } = await createSyntheticAccount(
    openNodeDatabase(":memory:")
  );
  let roomIds: Promise<string[]> | undefined;
  store.changes.subscribe(() => {
    roomIds ??= store.read(reader =>
      selectValues<string>(reader, "SELECT roomId FROM rooms")
    );
  });
  const entries = Array.from({ length: 100 }, (_, index) => {
    const portal = createPortal(index, index);
    const event = {
      type: "m.room.message",
      event_id: `$${index}`,
      sender: "@me:example.org",
      origin_server_ts: index,
      content: {}
    };
    const section = {
      ...createPortalSection(portal),
      timeline: { events: [event, ...getLaterEvents(index)] },
      account_data: { events: getAccountData(index) }
    };
    return [portal.roomId, section];
  });

  await syncRooms(Object.fromEntries(entries));
  await store.close();
  return roomIds;
}

const createTagEvent = (tag: string) => ({
  type: "m.tag",
  content: { tags: { [tag]: {} } }
});

test("an old pinned room is in the first commit", async () => {
  const roomIds = await listFirstCommittedRoomIds(index =>
    index === 0 ? [createTagEvent("m.favourite")] : []
  );

  expect(roomIds).toContain("!room0:example.org");
  expect(roomIds).not.toContain("!room1:example.org");
});

test("an old room that the user merged with a recent one is in the first commit", async () => {
  const mergeEvent = {
    type: PREFERENCES_EVENT_TYPE,
    content: { mergeGroupId: "group" }
  };

  const roomIds = await listFirstCommittedRoomIds(index =>
    index === 0 || index === 99 ? [mergeEvent] : []
  );

  expect(roomIds).toContain("!room0:example.org");
});

test("recent archived rooms do not displace the first page from the first commit", async () => {
  const roomIds = await listFirstCommittedRoomIds(index =>
    index >= 30 ? [createTagEvent("m.lowpriority")] : []
  );

  expect(roomIds).toContain("!room0:example.org");
});

test("recent state changes in old rooms do not displace the first page from the first commit", async () => {
  const createAvatarEvent = (index: number) => ({
    type: "m.room.avatar",
    state_key: "",
    event_id: `$avatar${index}`,
    sender: "@signalbot:example.org",
    origin_server_ts: 1000,
    content: {}
  });

  const roomIds = await listFirstCommittedRoomIds(
    () => [],
    index => (index < 50 ? [createAvatarEvent(index)] : [])
  );

  expect(roomIds).toContain("!room99:example.org");
});
