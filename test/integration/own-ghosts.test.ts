import type { Deployment } from "../bridges";
import {
  MIRA,
  signInDevice,
  startTestDeployment,
  type TestDevice
} from "../support";

let deployment: Deployment;
let bridges: Deployment["bridges"];

beforeEach(async () => {
  deployment = await startTestDeployment();
  bridges = deployment.bridges;
});

async function getDirections(device: TestDevice, roomId: string) {
  const messages = await device.getMessages(roomId);
  return messages
    .filter(message => message.kind === "text")
    .map(message => message.direction);
}

describe.each([false, true])("with ownGhostJoinsLate %s", ownGhostJoinsLate => {
  test.each([
    ["whatsapp", MIRA],
    ["whatsapp", { name: "Mira", remoteId: "lid-100000000000001" }],
    ["signal", MIRA],
    ["telegram", MIRA],
    ["gmessages", MIRA],
    ["mattermost", MIRA],
    ["sms", MIRA],
    ["discord", MIRA]
  ] as const)(
    "on %s, what the user writes to %j in that network's app is outbound",
    async (network, contact) => {
      const chat = await bridges[network].createDirectChat(contact, {
        ownGhostJoinsLate
      });
      await chat.contact.sendText("Question");
      await (await chat.joinOwnGhost()).sendText("Answer");

      expect(
        await getDirections(await signInDevice(deployment), chat.roomId)
      ).toEqual(["inbound", "outbound"]);
    }
  );
});

test.each(["whatsapp", "signal", "telegram", "gmessages"] as const)(
  "in a %s group, the user's own ghost is outbound",
  async network => {
    const group = await bridges[network].createGroupChat({
      name: "Climbing",
      members: [MIRA, { name: "Jo" }]
    });
    await group.getMember("Jo").sendText("Question");
    await (await group.joinOwnGhost()).sendText("Answer");

    expect(
      await getDirections(await signInDevice(deployment), group.roomId)
    ).toEqual(["inbound", "outbound"]);
  }
);

test("the user's own ghost changes neither the unread count nor the reply network", async () => {
  const signalChat = await bridges.signal.createDirectChat(MIRA);
  const whatsappChat = await bridges.whatsapp.createDirectChat(MIRA);
  await signalChat.contact.sendText("On Signal");
  const device = await signInDevice(deployment);

  await (await whatsappChat.joinOwnGhost()).sendText("Written in WhatsApp");
  await device.syncNow();

  expect(await device.getThread(signalChat.roomId)).toMatchObject({
    unread: 1,
    replyRoute: { roomId: signalChat.roomId }
  });
});

test("the user's own ghost does not merge the chats that it writes in", async () => {
  for (const name of ["Mira", "Jo"]) {
    const chat = await bridges.gmessages.createDirectChat({ name });
    await (await chat.joinOwnGhost()).sendText("Hello");
  }

  const inbox = await (await signInDevice(deployment)).getInbox();

  expect(inbox.map(thread => thread.title).sort()).toEqual(["Jo", "Mira"]);
});
