import { clientPath, type SyncResponse } from "../../homeserver";
import { getBodies, sendTexts, type Fixtures } from "../fixtures";

export function defineSyncTests({
  createClient,
  createSharedRoom
}: Fixtures): void {
  test("a complete initial timeline has no state and is not limited", async () => {
    const ana = await createClient();
    const { roomId } = await ana.createRoom({ name: "Hikers" });

    const { timeline, state } = await ana.syncRoom(roomId);

    expect(timeline.events.map(({ type }) => type)).toEqual([
      "m.room.create",
      "m.room.member",
      "m.room.power_levels",
      "m.room.join_rules",
      "m.room.history_visibility",
      "m.room.guest_access",
      "m.room.name"
    ]);
    expect(timeline.limited).toBe(false);
    expect(state.events).toEqual([]);
  });

  test("the state is that at the start of the timeline", async () => {
    const { ana, anaInRoom, roomId } = await createSharedRoom({ name: "Old" });
    await anaInRoom.sendText("hello");
    await anaInRoom.sendState("m.room.name", { name: "New" });

    const { state } = await ana.syncRoom(roomId, {
      timeline: { limit: 2 },
      state: { types: ["m.room.name"] }
    });

    expect(state.events).toMatchObject([{ content: { name: "Old" } }]);
  });

  test("state that the first timeline event replaces is only in prev_content", async () => {
    const { ana, anaInRoom, roomId } = await createSharedRoom({ name: "Old" });
    await anaInRoom.sendState("m.room.name", { name: "New" });

    const room = await ana.syncRoom(roomId, {
      timeline: { limit: 1 },
      state: { types: ["m.room.name"] }
    });

    expect(room.state.events).toEqual([]);
    expect(room.timeline.events).toMatchObject([
      { content: { name: "New" }, unsigned: { prev_content: { name: "Old" } } }
    ]);
  });

  test("an incremental sync returns only new events, without their room ID", async () => {
    const { ana, benInRoom, roomId } = await createSharedRoom();
    await ana.sync();
    const eventId = await benInRoom.sendText("new");

    const { timeline } = await ana.syncRoom(roomId);

    expect(timeline).toMatchObject({
      limited: false,
      events: [{ event_id: eventId, sender: benInRoom.userId }]
    });
    expect(timeline.events[0]).not.toHaveProperty("room_id");
  });

  test("a long-poll returns when an event arrives", async () => {
    const { ana, benInRoom, roomId } = await createSharedRoom();
    await ana.sync();

    const [room] = await Promise.all([
      ana.syncRoom(roomId),
      benInRoom.sendText("new")
    ]);

    expect(getBodies(room.timeline.events)).toEqual(["new"]);
  });

  test("a long-poll that times out has no rooms section", async () => {
    const { ana } = await createSharedRoom();
    await ana.sync();

    expect(await ana.sync({}, 20)).not.toHaveProperty("rooms");
  });

  test("more new events than the limit make the timeline limited", async () => {
    const { ana, benInRoom, roomId } = await createSharedRoom();
    await ana.sync();
    await sendTexts(benInRoom, ["1", "2", "3"]);

    const { timeline } = await ana.syncRoom(roomId, { timeline: { limit: 2 } });

    expect(getBodies(timeline.events)).toEqual(["2", "3"]);
    expect(timeline.limited).toBe(true);
  });

  test("state that changed within a gap is in the state section", async () => {
    const { ana, anaInRoom, roomId } = await createSharedRoom();
    await ana.sync();
    await anaInRoom.sendState("m.room.name", { name: "New" });
    await anaInRoom.sendText("after");

    const { state } = await ana.syncRoom(roomId, { timeline: { limit: 1 } });

    expect(state.events).toMatchObject([{ content: { name: "New" } }]);
  });

  test("a newly joined room is limited even if its timeline is complete", async () => {
    const [ana, ben] = await Promise.all([createClient(), createClient()]);
    await ben.sync();
    const anaInRoom = await ana.createRoom();
    await anaInRoom.addMember(ben);

    const { timeline } = await ben.syncRoom(anaInRoom.roomId);

    expect(timeline.events[0]?.type).toBe("m.room.create");
    expect(timeline.limited).toBe(true);
  });

  test("an uploaded filter applies by its ID", async () => {
    const { ana, roomId } = await createSharedRoom();
    const { filter_id } = await ana.api.post<{ filter_id: string }>(
      clientPath`/user/${ana.userId}/filter`,
      { room: { timeline: { limit: 1 } } }
    );

    const { rooms } = await ana.api.get<SyncResponse>(clientPath`/sync`, {
      filter: filter_id
    });

    expect(rooms?.join?.[roomId]?.timeline.events).toHaveLength(1);
  });
}
