import {
  clientPath,
  type MessagesResponse,
  type Query
} from "../../homeserver";
import {
  expectError,
  getBodies,
  getMemberIds,
  sendTexts,
  type Fixtures
} from "../fixtures";
import type { TestClient } from "../test-client";

function getPage(
  { api }: TestClient,
  roomId: string,
  query: Query = {}
): Promise<MessagesResponse> {
  return api.get(clientPath`/rooms/${roomId}/messages`, { dir: "b", ...query });
}

export function defineHistoryTests({
  createClient,
  createSharedRoom
}: Fixtures): void {
  test("backward pages continue from their end token", async () => {
    const { ana, benInRoom, roomId } = await createSharedRoom();
    await sendTexts(benInRoom, ["1", "2", "3", "4"]);

    const firstPage = await getPage(ana, roomId, { limit: 2 });
    const secondPage = await getPage(ana, roomId, {
      limit: 2,
      from: firstPage.end
    });

    expect(getBodies(firstPage.chunk)).toEqual(["4", "3"]);
    expect(getBodies(secondPage.chunk)).toEqual(["2", "1"]);
  });

  test("a forward page starts after a sync token", async () => {
    const { ana, benInRoom, roomId } = await createSharedRoom();
    await benInRoom.sendText("1");
    await ana.sync();
    await sendTexts(benInRoom, ["2", "3"]);

    const page = await getPage(ana, roomId, { dir: "f", from: ana.syncToken });

    expect(getBodies(page.chunk)).toEqual(["2", "3"]);
  });

  test("the range from prev_batch to the previous sync token is the gap", async () => {
    const { ana, benInRoom, roomId } = await createSharedRoom();
    await benInRoom.sendText("1");
    const { next_batch: previousToken } = await ana.sync();
    await sendTexts(benInRoom, ["2", "3", "4"]);
    const { timeline } = await ana.syncRoom(roomId, { timeline: { limit: 1 } });

    const page = await getPage(ana, roomId, {
      from: timeline.prev_batch,
      to: previousToken
    });

    expect(getBodies(page.chunk)).toEqual(["3", "2"]);
  });

  test("only the empty page after the room's creation has no end token", async () => {
    const { ana, roomId } = await createSharedRoom();

    const fullPage = await getPage(ana, roomId, { limit: 100 });
    const emptyPage = await getPage(ana, roomId, { from: fullPage.end });

    expect(fullPage.chunk.at(-1)?.type).toBe("m.room.create");
    expect(emptyPage.chunk).toEqual([]);
    expect(emptyPage).not.toHaveProperty("end");
  });

  test("lazy loading adds the senders' member events", async () => {
    const { ana, benInRoom, roomId } = await createSharedRoom();
    await benInRoom.sendText("hello");

    const page = await getPage(ana, roomId, {
      limit: 1,
      filter: JSON.stringify({ lazy_load_members: true })
    });

    expect(getMemberIds(page.state)).toEqual(new Set([benInRoom.userId]));
  });

  test("a former member reads only up to their departure", async () => {
    const { ben, anaInRoom, benInRoom, roomId } = await createSharedRoom();
    await anaInRoom.sendText("before");
    await benInRoom.leave();
    await anaInRoom.sendText("after");

    expect(getBodies((await getPage(ben, roomId)).chunk)).toEqual(["before"]);
  });

  test("a non-member cannot read the history", async () => {
    const { roomId } = await createSharedRoom();

    await expectError(
      getPage(await createClient(), roomId),
      403,
      "M_FORBIDDEN"
    );
  });

  test("an event is available by its ID", async () => {
    const { ana, benInRoom, roomId } = await createSharedRoom();
    const eventId = await benInRoom.sendText("hello");

    expect(await ana.getEvent(roomId, eventId)).toMatchObject({
      room_id: roomId,
      content: { body: "hello" }
    });
  });

  test("an event is not found for a non-member", async () => {
    const { benInRoom, roomId } = await createSharedRoom();
    const eventId = await benInRoom.sendText("hello");
    const cleo = await createClient();

    await expectError(cleo.getEvent(roomId, eventId), 404, "M_NOT_FOUND");
  });
}
