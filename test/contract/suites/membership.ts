import { RoomMember } from "../../bridges";
import { clientPath, type ClientEvent } from "../../homeserver";
import {
  expectError,
  getBodies,
  getMemberIds,
  type Fixtures
} from "../fixtures";

export function defineMembershipTests({
  createClient,
  createSharedRoom
}: Fixtures): void {
  async function createInvite() {
    const [ana, ben] = await Promise.all([
      createClient("Ana"),
      createClient("Ben")
    ]);
    const anaInRoom = await ana.createRoom({
      name: "Hikers",
      is_direct: true,
      invite: [ben.userId],
      initial_state: [{ type: "m.bridge", content: {} }]
    });
    const { roomId } = anaInRoom;
    const inviteState = await ben.syncUntil(
      ({ rooms }) => rooms?.invite?.[roomId]?.invite_state.events
    );
    return { ana, ben, anaInRoom, roomId, inviteState };
  }

  test("an invite has stripped state, which omits m.bridge", async () => {
    const { inviteState } = await createInvite();

    expect(inviteState.map(({ type }) => type).sort()).toEqual([
      "m.room.create",
      "m.room.join_rules",
      "m.room.member",
      "m.room.member",
      "m.room.name"
    ]);
  });

  test("an invite names its sender and whether it is direct", async () => {
    const { ana, ben, inviteState } = await createInvite();

    expect(
      inviteState.find(event => event.state_key === ben.userId)
    ).toMatchObject({
      sender: ana.userId,
      content: { membership: "invite", is_direct: true, displayname: "Ben" }
    });
  });

  test("an invite is delivered once", async () => {
    const { ben } = await createInvite();

    expect(await ben.sync()).not.toHaveProperty("rooms");
  });

  test("joining reveals the messages sent before", async () => {
    const { ben, anaInRoom, roomId } = await createInvite();
    await anaInRoom.sendText("before");

    await ben.api.post(clientPath`/join/${roomId}`);

    expect(getBodies((await ben.syncRoom(roomId)).timeline.events)).toEqual([
      "before"
    ]);
  });

  test("a rejected invite moves to the leave section", async () => {
    const { ben, roomId } = await createInvite();

    await new RoomMember(ben, roomId).leave();

    const { timeline } = await ben.syncUntil(
      ({ rooms }) => rooms?.leave?.[roomId]
    );
    expect(timeline.events).toMatchObject([
      { sender: ben.userId, content: { membership: "leave" } }
    ]);
  });

  test("joining a private room needs an invite", async () => {
    const { roomId } = await createSharedRoom();
    const cleoInRoom = new RoomMember(await createClient(), roomId);

    await expectError(cleoInRoom.join(), 403, "M_FORBIDDEN");
  });

  test("a kicked user's timeline ends with the kick", async () => {
    const { ana, ben, anaInRoom, roomId } = await createSharedRoom();
    await ben.sync();
    await anaInRoom.sendText("before");
    await anaInRoom.kick(ben.userId);
    await anaInRoom.sendText("after");

    const { timeline } = await ben.syncUntil(
      ({ rooms }) => rooms?.leave?.[roomId]
    );

    expect(timeline.events).toMatchObject([
      { content: { body: "before" } },
      { sender: ana.userId, content: { membership: "leave" } }
    ]);
  });

  test("an ordinary member cannot kick", async () => {
    const { ana, benInRoom } = await createSharedRoom();

    await expectError(benInRoom.kick(ana.userId), 403, "M_FORBIDDEN");
  });

  test("an initial sync omits a room that the user left", async () => {
    const { ben, benInRoom } = await createSharedRoom();
    await benInRoom.leave();

    expect(await ben.sync()).not.toHaveProperty("rooms");
  });

  test("members can exclude a membership", async () => {
    const { ana, benInRoom, roomId } = await createSharedRoom();
    await benInRoom.leave();

    const { chunk } = await ana.api.get<{ chunk: ClientEvent[] }>(
      clientPath`/rooms/${roomId}/members`,
      { not_membership: "leave" }
    );

    expect(getMemberIds(chunk)).toEqual(new Set([ana.userId]));
  });

  test("joined_members has profiles and omits invitees", async () => {
    const { ana, roomId } = await createInvite();

    expect(
      await ana.api.get(clientPath`/rooms/${roomId}/joined_members`)
    ).toEqual({
      joined: { [ana.userId]: { display_name: "Ana", avatar_url: null } }
    });
  });
}
