import type { JsonObject } from "../../homeserver";
import { getMemberIds, type Fixtures } from "../fixtures";

const lazyFilter = {
  state: { lazy_load_members: true },
  timeline: { limit: 1 }
};

export function defineLazyLoadingTests({
  createClient,
  createSharedRoom
}: Fixtures): void {
  /** A room of three whose latest event is Ben's message. */
  async function createGroup(config: JsonObject = { name: "Hikers" }) {
    const room = await createSharedRoom(config);
    const cleoInRoom = await room.anaInRoom.addMember(
      await createClient("Cleo")
    );
    await room.benInRoom.sendText("hello");
    return { ...room, cleoInRoom };
  }

  test("a named room has only the user and the timeline's senders", async () => {
    const { ana, ben, roomId } = await createGroup();

    const { state } = await ana.syncRoom(roomId, lazyFilter);

    expect(getMemberIds(state.events)).toEqual(
      new Set([ana.userId, ben.userId])
    );
  });

  test("a named room's summary has counts and no heroes", async () => {
    const { ana, roomId } = await createGroup();

    const { summary } = await ana.syncRoom(roomId, lazyFilter);

    expect(summary).toEqual({
      "m.joined_member_count": 3,
      "m.invited_member_count": 0
    });
  });

  test("an unnamed room has heroes and their member events", async () => {
    const { ana, ben, cleoInRoom, roomId } = await createGroup({});

    const { summary, state } = await ana.syncRoom(roomId, lazyFilter);

    expect(summary["m.heroes"]).toEqual([ben.userId, cleoInRoom.userId]);
    expect(getMemberIds(state.events)).toContain(cleoInRoom.userId);
  });

  test("the summary is empty without lazy loading", async () => {
    const { ana, roomId } = await createSharedRoom();

    expect((await ana.syncRoom(roomId)).summary).toEqual({});
  });

  test("a new sender's member event comes with their message", async () => {
    const { ana, cleoInRoom, roomId } = await createGroup();
    await ana.sync(lazyFilter);
    await cleoInRoom.sendText("first");

    const { state } = await ana.syncRoom(roomId, lazyFilter);

    expect(getMemberIds(state.events)).toEqual(new Set([cleoInRoom.userId]));
  });

  test("a known sender's message repeats neither their member event nor the summary", async () => {
    const { ana, benInRoom, roomId } = await createGroup();
    await ana.sync(lazyFilter);
    await benInRoom.sendText("again");

    const { state, summary } = await ana.syncRoom(roomId, lazyFilter);

    expect(state.events).toEqual([]);
    expect(summary).toEqual({});
  });

  test("a departure within a gap is in the state section", async () => {
    const { ana, benInRoom, cleoInRoom, roomId } = await createGroup();
    await ana.sync(lazyFilter);
    await cleoInRoom.leave();
    await benInRoom.sendText("after");

    const { state } = await ana.syncRoom(roomId, lazyFilter);

    expect(state.events).toMatchObject([
      { state_key: cleoInRoom.userId, content: { membership: "leave" } }
    ]);
  });
}
