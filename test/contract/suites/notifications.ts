import { clientPath } from "../../homeserver";
import { expectError, sendTexts, type Fixtures } from "../fixtures";
import type { TestClient } from "../test-client";

async function getNotificationCount(
  client: TestClient,
  roomId: string
): Promise<number> {
  return (await client.syncRoom(roomId)).unread_notifications
    .notification_count;
}

async function addMuteRule(
  { api }: TestClient,
  condition: { key: string; pattern: string }
): Promise<void> {
  await api.put(clientPath`/pushrules/global/override/mute`, {
    conditions: [{ kind: "event_match", ...condition }],
    actions: []
  });
}

export function defineNotificationTests({ createSharedRoom }: Fixtures): void {
  test("the count covers others' messages after the receipt", async () => {
    const { ana, anaInRoom, benInRoom, roomId } = await createSharedRoom();
    await anaInRoom.sendReceipt(await benInRoom.sendText("read"));
    await sendTexts(benInRoom, ["1", "2"]);

    expect(await getNotificationCount(ana, roomId)).toBe(2);
  });

  test("the user's own message does not change the count", async () => {
    const { ana, anaInRoom, benInRoom, roomId } = await createSharedRoom();
    await benInRoom.sendText("question");
    await anaInRoom.sendText("answer");

    expect(await getNotificationCount(ana, roomId)).toBe(1);
  });

  test("a notice is not counted", async () => {
    const { ana, benInRoom, roomId } = await createSharedRoom();
    await benInRoom.sendNotice("automatic");

    expect(await getNotificationCount(ana, roomId)).toBe(0);
  });

  test("an edit is not counted", async () => {
    const { ana, benInRoom, roomId } = await createSharedRoom();
    const eventId = await benInRoom.sendText("helo");
    const newContent = { msgtype: "m.text", body: "hello" };
    await benInRoom.sendEvent("m.room.message", {
      ...newContent,
      "m.new_content": newContent,
      "m.relates_to": { rel_type: "m.replace", event_id: eventId }
    });

    expect(await getNotificationCount(ana, roomId)).toBe(1);
  });

  test("a message redacted at once is not counted", async () => {
    const { ana, benInRoom, roomId } = await createSharedRoom();
    await benInRoom.redact(await benInRoom.sendText("hello"));

    expect(await getNotificationCount(ana, roomId)).toBe(0);
  });

  test("an override rule mutes a room", async () => {
    const { ana, benInRoom, roomId } = await createSharedRoom();
    await addMuteRule(ana, { key: "room_id", pattern: roomId });
    await benInRoom.sendText("hello");

    expect(await getNotificationCount(ana, roomId)).toBe(0);
  });

  test("an override rule mutes a user", async () => {
    const { ana, benInRoom, roomId } = await createSharedRoom();
    await addMuteRule(ana, { key: "sender", pattern: benInRoom.userId });
    await benInRoom.sendText("hello");

    expect(await getNotificationCount(ana, roomId)).toBe(0);
  });

  test("a sender rule is accepted and has no effect", async () => {
    const { ana, benInRoom, roomId } = await createSharedRoom();
    await ana.api.put(
      clientPath`/pushrules/global/sender/${benInRoom.userId}`,
      { actions: [] }
    );
    await benInRoom.sendText("hello");

    expect(await getNotificationCount(ana, roomId)).toBe(1);
  });

  test("a new rule arrives as account data", async () => {
    const { ana, roomId } = await createSharedRoom();
    await ana.sync();

    await ana.api.put(clientPath`/pushrules/global/room/${roomId}`, {
      actions: []
    });

    expect(
      await ana.syncUntil(response => response.account_data?.events)
    ).toMatchObject([
      {
        type: "m.push_rules",
        content: {
          global: { room: [{ rule_id: roomId, actions: [], enabled: true }] }
        }
      }
    ]);
  });

  test("a deleted rule is gone", async () => {
    const { ana, roomId } = await createSharedRoom();
    const rulePath = clientPath`/pushrules/global/room/${roomId}`;
    await ana.api.put(rulePath, { actions: [] });

    await ana.api.delete(rulePath);

    await expectError(ana.api.get(rulePath), 404, "M_NOT_FOUND");
    expect(await ana.api.get(clientPath`/pushrules/`)).toMatchObject({
      global: { room: [] }
    });
  });
}
