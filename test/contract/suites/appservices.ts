import { EventEmitter, once } from "node:events";
import {
  bridgeDefinitions,
  createBridgeRegistration,
  createMatrixDirectChat,
  type RoomEvent
} from "../../bridges";
import { clientPath } from "../../homeserver";
import { expectError, type Fixtures } from "../fixtures";

const PAST_TIMESTAMP = 1_700_000_000_000;

const mira = { name: "Mira", phoneNumber: "+4915550000001" };
const { asToken } = createBridgeRegistration(bridgeDefinitions.signal);

export function defineAppserviceTests({
  createApi,
  createSharedRoom,
  getDeployment
}: Fixtures): void {
  test("every bridge creates a direct chat in which both sides can send", async () => {
    for (const bridge of Object.values(getDeployment().bridges)) {
      const chat = await bridge.createDirectChat(mira);

      await chat.contact.sendText("question");
      await chat.user.sendText("answer");

      expect((await chat.getEvents()).slice(-2)).toMatchObject([
        { sender: chat.contact.userId },
        { sender: chat.user.userId }
      ]);
    }
  });

  test("an appservice sets an event's timestamp", async () => {
    const chat = await getDeployment().bridges.signal.createDirectChat(mira);

    await chat.contact.sendText("old", { timestamp: PAST_TIMESTAMP });

    expect((await chat.getEvents()).at(-1)?.origin_server_ts).toBe(
      PAST_TIMESTAMP
    );
  });

  test("an ordinary user's timestamp is ignored", async () => {
    const { ana, anaInRoom, roomId } = await createSharedRoom();

    await ana.api.put(
      clientPath`/rooms/${roomId}/send/org.example.ping/1`,
      {},
      { ts: PAST_TIMESTAMP }
    );

    expect(
      (await anaInRoom.getEvents()).at(-1)?.origin_server_ts
    ).toBeGreaterThan(PAST_TIMESTAMP);
  });

  test("a ghost's phone number is in its profile and not in its member event", async () => {
    const { contact } =
      await getDeployment().bridges.telegram.createDirectChat(mira);

    expect(
      await createApi().get(clientPath`/profile/${contact.userId}`)
    ).toMatchObject({
      "com.beeper.bridge.identifiers": ["tel:+4915550000001"]
    });
    expect(await contact.getState("m.room.member", contact.userId)).toEqual({
      membership: "join",
      displayname: "Mira"
    });
  });

  test("a bot observes new events", async () => {
    const { signal } = getDeployment().bridges;
    const chat = await signal.createGroupChat({
      name: "Hikers",
      members: [mira]
    });
    const emitter = new EventEmitter<{ event: [RoomEvent] }>();
    await signal.bot.observeEvents(event => emitter.emit("event", event));

    const [[event], eventId] = await Promise.all([
      once(emitter, "event"),
      chat.user.sendText("hello")
    ]);

    expect(event).toMatchObject({ event_id: eventId, room_id: chat.roomId });
  });

  test("the invitee of a trusted private chat can send any state", async () => {
    const { user, createMatrixUser } = getDeployment();
    const contact = await createMatrixUser({ username: "ben" });
    const chat = await createMatrixDirectChat({ user, contact });
    const content = { algorithm: "m.megolm.v1.aes-sha2" };

    await chat.user.sendState("m.room.encryption", content);

    expect(await chat.contact.getState("m.room.encryption")).toEqual(content);
  });

  test("a bot gets a device by logging in with the appservice token", async () => {
    const login = await createApi(asToken).post(clientPath`/login`, {
      type: "m.login.application_service",
      identifier: { type: "m.id.user", user: "signalbot" }
    });

    expect(login).toMatchObject({
      user_id: getDeployment().bridges.signal.bot.userId,
      device_id: expect.any(String)
    });
  });

  test("an appservice cannot act outside its namespace", async () => {
    const request = createApi(asToken).get(clientPath`/account/whoami`, {
      user_id: getDeployment().user.userId
    });

    await expectError(request, 403, "M_FORBIDDEN");
  });

  test.each([
    { username: "outsider", errcode: "M_EXCLUSIVE" },
    { username: "signalbot", errcode: "M_USER_IN_USE" }
  ])(
    "registering $username fails with $errcode",
    async ({ username, errcode }) => {
      const request = createApi(asToken).post(clientPath`/register`, {
        type: "m.login.application_service",
        username,
        inhibit_login: true
      });

      await expectError(request, 400, errcode);
    }
  );
}
