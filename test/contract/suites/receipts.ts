import { clientPath } from "../../homeserver";
import type { Fixtures } from "../fixtures";

export function defineReceiptTests({ createSharedRoom }: Fixtures): void {
  test("a read receipt reaches the other members", async () => {
    const { ana, ben, anaInRoom, benInRoom, roomId } = await createSharedRoom();
    const eventId = await anaInRoom.sendText("hello");
    await ana.sync();

    await benInRoom.sendReceipt(eventId);

    expect((await ana.syncRoom(roomId)).ephemeral.events).toEqual([
      {
        type: "m.receipt",
        content: {
          [eventId]: { "m.read": { [ben.userId]: { ts: expect.any(Number) } } }
        }
      }
    ]);
  });

  test("a private receipt reaches only its sender", async () => {
    const { ana, ben, anaInRoom, roomId } = await createSharedRoom();
    const eventId = await anaInRoom.sendText("hello");

    await ben.api.post(
      clientPath`/rooms/${roomId}/receipt/m.read.private/${eventId}`
    );

    expect((await ben.syncRoom(roomId)).ephemeral.events).toHaveLength(1);
    expect((await ana.syncRoom(roomId)).ephemeral.events).toEqual([]);
  });

  test("a receipt does not move backward", async () => {
    const { ana, anaInRoom, benInRoom, roomId } = await createSharedRoom();
    const olderEventId = await anaInRoom.sendText("older");
    const newerEventId = await anaInRoom.sendText("newer");

    await benInRoom.sendReceipt(newerEventId);
    await benInRoom.sendReceipt(olderEventId);

    const { ephemeral } = await ana.syncRoom(roomId);
    expect(
      ephemeral.events.flatMap(({ content }) => Object.keys(content))
    ).toEqual([newerEventId]);
  });

  test("read markers set the receipt and the fully-read account data", async () => {
    const { ana, benInRoom, roomId } = await createSharedRoom();
    const eventId = await benInRoom.sendText("hello");

    await ana.api.post(clientPath`/rooms/${roomId}/read_markers`, {
      "m.fully_read": eventId,
      "m.read": eventId
    });

    expect(await ana.syncRoom(roomId)).toMatchObject({
      account_data: {
        events: [{ type: "m.fully_read", content: { event_id: eventId } }]
      },
      ephemeral: { events: [{ type: "m.receipt" }] }
    });
  });

  test("typing is reported when it starts and when it stops", async () => {
    const { ana, benInRoom, roomId } = await createSharedRoom();
    await ana.sync();

    await benInRoom.setTyping(true);
    expect((await ana.syncRoom(roomId)).ephemeral.events).toEqual([
      { type: "m.typing", content: { user_ids: [benInRoom.userId] } }
    ]);

    await benInRoom.setTyping(false);
    expect((await ana.syncRoom(roomId)).ephemeral.events).toEqual([
      { type: "m.typing", content: { user_ids: [] } }
    ]);
  });
}
