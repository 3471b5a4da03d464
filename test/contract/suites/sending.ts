import { clientPath } from "../../homeserver";
import { expectError, getBodies, type Fixtures } from "../fixtures";
import type { TestClient } from "../test-client";

const TXN_ID = "txn-1";

function sendWithFixedTxnId({ api }: TestClient, roomId: string, body: string) {
  return api.put(clientPath`/rooms/${roomId}/send/m.room.message/${TXN_ID}`, {
    msgtype: "m.text",
    body
  });
}

export function defineSendingTests({ createSharedRoom }: Fixtures): void {
  test("a repeated transaction ID returns the first event", async () => {
    const { ana, anaInRoom, roomId } = await createSharedRoom();

    const firstResponse = await sendWithFixedTxnId(ana, roomId, "first");
    const secondResponse = await sendWithFixedTxnId(ana, roomId, "second");

    expect(secondResponse).toEqual(firstResponse);
    expect(getBodies(await anaInRoom.getEvents())).toEqual(["first"]);
  });

  test("a transaction ID survives a new login on the same device", async () => {
    const { ana, anaInRoom, roomId } = await createSharedRoom();
    await sendWithFixedTxnId(ana, roomId, "first");

    await sendWithFixedTxnId(
      await ana.signInAgain({ device_id: ana.deviceId }),
      roomId,
      "second"
    );

    expect(getBodies(await anaInRoom.getEvents())).toEqual(["first"]);
  });

  test("a transaction ID does not deduplicate across devices", async () => {
    const { ana, anaInRoom, roomId } = await createSharedRoom();
    await sendWithFixedTxnId(ana, roomId, "first");

    await sendWithFixedTxnId(await ana.signInAgain(), roomId, "second");

    expect(getBodies(await anaInRoom.getEvents())).toEqual(["first", "second"]);
  });

  test("only the sending device sees the transaction ID", async () => {
    const { ana, roomId } = await createSharedRoom();
    const laptop = await ana.signInAgain();
    await sendWithFixedTxnId(ana, roomId, "hello");

    const rooms = [await ana.syncRoom(roomId), await laptop.syncRoom(roomId)];

    expect(
      rooms.map(
        ({ timeline }) => timeline.events.at(-1)?.unsigned?.transaction_id
      )
    ).toEqual([TXN_ID, undefined]);
  });

  test("the history has the transaction ID too", async () => {
    const { ana, anaInRoom, roomId } = await createSharedRoom();
    await sendWithFixedTxnId(ana, roomId, "hello");

    const events = await anaInRoom.getEvents();

    expect(events.at(-1)?.unsigned?.transaction_id).toBe(TXN_ID);
  });

  test("64,000 bytes of text fit in an event", async () => {
    const { anaInRoom } = await createSharedRoom();

    expect(await anaInRoom.sendText("a".repeat(64_000))).toMatch(/^\$/);
  });

  test("the size limit counts bytes, including the envelope", async () => {
    const { anaInRoom } = await createSharedRoom();

    await expectError(
      anaInRoom.sendText("é".repeat(32_600)),
      413,
      "M_TOO_LARGE"
    );
  });

  test("content with a float is rejected", async () => {
    const { anaInRoom } = await createSharedRoom();

    await expectError(
      anaInRoom.sendEvent("org.example.reading", { info: { duration: 1.5 } }),
      400,
      "M_BAD_JSON"
    );
  });

  test("a message without a body is rejected", async () => {
    const { anaInRoom } = await createSharedRoom();

    await expectError(
      anaInRoom.sendEvent("m.room.message", { msgtype: "m.text" }),
      400,
      "M_UNKNOWN"
    );
  });

  test("a former member cannot send", async () => {
    const { benInRoom } = await createSharedRoom();
    await benInRoom.leave();

    await expectError(benInRoom.sendText("hello"), 403, "M_FORBIDDEN");
  });

  test("a member below events_default cannot send", async () => {
    const { benInRoom } = await createSharedRoom({
      power_level_content_override: { events_default: 50 }
    });

    await expectError(benInRoom.sendText("hello"), 403, "M_FORBIDDEN");
  });

  test("a duplicate reaction is rejected", async () => {
    const { anaInRoom, benInRoom } = await createSharedRoom();
    const eventId = await anaInRoom.sendText("hello");
    const reaction = {
      "m.relates_to": { rel_type: "m.annotation", event_id: eventId, key: "👍" }
    };
    await benInRoom.sendEvent("m.reaction", reaction);

    await expectError(
      benInRoom.sendEvent("m.reaction", reaction),
      400,
      "M_DUPLICATE_ANNOTATION"
    );
  });

  test("a redaction empties its target", async () => {
    const { ana, benInRoom, roomId } = await createSharedRoom();
    const eventId = await benInRoom.sendText("secret");

    const redactionId = await benInRoom.redact(eventId);

    const { content, unsigned } = await ana.getEvent(roomId, eventId);
    expect(content).toEqual({});
    expect(unsigned).toMatchObject({
      redacted_because: { event_id: redactionId }
    });
  });

  test("a redaction names its target in the content and at the top level", async () => {
    const { ana, benInRoom, roomId } = await createSharedRoom();
    const eventId = await benInRoom.sendText("secret");

    const redactionId = await benInRoom.redact(eventId, "typo");

    expect(await ana.getEvent(roomId, redactionId)).toMatchObject({
      redacts: eventId,
      content: { redacts: eventId, reason: "typo" }
    });
  });

  test("an ordinary member cannot redact another's event", async () => {
    const { anaInRoom, benInRoom } = await createSharedRoom();
    const eventId = await anaInRoom.sendText("hello");

    await expectError(benInRoom.redact(eventId), 403, "M_FORBIDDEN");
  });
}
