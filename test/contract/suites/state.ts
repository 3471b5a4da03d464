import { clientPath, type ClientEvent } from "../../homeserver";
import { expectError, type Fixtures } from "../fixtures";

export function defineStateTests({ createSharedRoom }: Fixtures): void {
  test("a new room has version 12 and an ID without a server name", async () => {
    const { anaInRoom, roomId } = await createSharedRoom();

    expect(await anaInRoom.getState("m.room.create")).toMatchObject({
      room_version: "12"
    });
    expect(roomId).toMatch(/^![\w-]{43}$/);
  });

  test("a state key may contain a slash", async () => {
    const { anaInRoom, benInRoom } = await createSharedRoom();

    await anaInRoom.sendState("m.bridge", { value: 1 }, "example.org/signal");

    expect(await benInRoom.getState("m.bridge", "example.org/signal")).toEqual({
      value: 1
    });
  });

  test("the full state has only the latest event of each key", async () => {
    const { ana, anaInRoom, roomId } = await createSharedRoom({ name: "Old" });
    await anaInRoom.sendState("m.room.name", { name: "New" });

    const state = await ana.api.get<ClientEvent[]>(
      clientPath`/rooms/${roomId}/state`
    );

    expect(state.filter(({ type }) => type === "m.room.name")).toMatchObject([
      { content: { name: "New" } }
    ]);
  });

  test("sending the same state again creates no event", async () => {
    const { anaInRoom } = await createSharedRoom();
    const eventId = await anaInRoom.sendState("m.room.name", { name: "Same" });

    expect(await anaInRoom.sendState("m.room.name", { name: "Same" })).toBe(
      eventId
    );
  });

  test("absent state is not found", async () => {
    const { anaInRoom } = await createSharedRoom();

    await expectError(
      anaInRoom.getState("m.room.encryption"),
      404,
      "M_NOT_FOUND"
    );
  });

  test("an ordinary member cannot send state", async () => {
    const { benInRoom } = await createSharedRoom();

    await expectError(
      benInRoom.sendState("m.room.topic", { topic: "New" }),
      403,
      "M_FORBIDDEN"
    );
  });
}
