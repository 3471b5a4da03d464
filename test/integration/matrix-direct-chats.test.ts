import { RoomMember, type MatrixUser } from "../bridges";
import { MIRA, signInDevice, startTestDeployment } from "../support";

/** The user has started one direct chat with Mira and one with Eve, who then invited Mira and left. */
async function createChatWithReplacedContact() {
  const deployment = await startTestDeployment();
  const { user } = deployment;
  const mira = await deployment.createMatrixUser({ username: "mira" });
  const eve = await deployment.createMatrixUser({ username: "eve" });

  async function startDirectChat(contact: MatrixUser) {
    const roomId = await user.createRoom();
    await user.addDirectRoom(contact.userId, roomId);
    return new RoomMember(user, roomId).addMember(contact);
  }

  const miraInChat = await startDirectChat(mira);
  const eveInChat = await startDirectChat(eve);
  await eveInChat.addMember(mira);
  await eveInChat.leave();
  return {
    user,
    mira,
    miraRoomId: miraInChat.roomId,
    eveRoomId: eveInChat.roomId,
    device: await signInDevice(deployment)
  };
}

test("a direct chat whose contact was replaced does not join the new member's thread", async () => {
  const { device, miraRoomId } = await createChatWithReplacedContact();

  expect((await device.getThread(miraRoomId)).rooms).toHaveLength(1);
});

test("a direct chat joins the new member's thread once m.direct lists it under that member", async () => {
  const { device, user, mira, miraRoomId, eveRoomId } =
    await createChatWithReplacedContact();

  await user.addDirectRoom(mira.userId, eveRoomId);
  await device.syncNow();

  expect((await device.getThread(miraRoomId)).rooms).toHaveLength(2);
});

describe("a direct chat whose contact is replaced", () => {
  async function startMatrixChat() {
    const deployment = await startTestDeployment();
    const { user, bridges } = deployment;
    const signalChat = await bridges.signal.createDirectChat(MIRA);
    const miraInChat = await new RoomMember(
      user,
      await user.createRoom()
    ).addMember(await deployment.createMatrixUser({ username: "mira" }));
    const device = await signInDevice(deployment);

    async function replaceContact() {
      await miraInChat.addMember(
        await deployment.createMatrixUser({
          username: "eve",
          displayName: "Eve"
        })
      );
      await miraInChat.leave();
      await device.syncNow();
    }

    return { device, signalChat, roomId: miraInChat.roomId, replaceContact };
  }

  test("leaves its merged thread", async () => {
    const { device, signalChat, roomId, replaceContact } =
      await startMatrixChat();
    await device.session.contacts.mergeThreads(signalChat.roomId, roomId);
    expect((await device.getThread(signalChat.roomId)).rooms).toHaveLength(2);

    await replaceContact();

    expect((await device.getThread(signalChat.roomId)).networks).toEqual([
      "signal"
    ]);
  });

  test("loses its nickname", async () => {
    const { device, roomId, replaceContact } = await startMatrixChat();
    await device.session.contacts.setNickname(roomId, "Mimi");
    expect((await device.getThread(roomId)).title).toBe("Mimi");

    await replaceContact();

    expect((await device.getThread(roomId)).title).toBe("Eve");
  });
});
