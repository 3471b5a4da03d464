import { createMatrixDirectChat, type Deployment } from "../bridges";
import {
  MIRA,
  signInDevice,
  startTestDeployment,
  waitUntil,
  type TestDevice
} from "../support";

async function getNetworksByThread(device: TestDevice) {
  return (await device.getInbox())
    .map(thread => [...thread.networks].sort().join("+"))
    .sort();
}

describe("with the bridges' default settings", () => {
  let deployment: Deployment;
  let bridges: Deployment["bridges"];

  beforeEach(async () => {
    deployment = await startTestDeployment();
    bridges = deployment.bridges;
  });

  test("a person's rooms form one timeline, ordered by time", async () => {
    const signalChat = await bridges.signal.createDirectChat(MIRA);
    const whatsappChat = await bridges.whatsapp.createDirectChat(MIRA);
    await signalChat.contact.sendText("First", { timestamp: 1000 });
    await signalChat.contact.sendText("Third", { timestamp: 3000 });
    await whatsappChat.contact.sendText("Second", { timestamp: 2000 });

    const device = await signInDevice(deployment);

    expect(await device.getTexts(signalChat.roomId)).toEqual([
      "First",
      "Second",
      "Third"
    ]);
  });

  test("the same name with different numbers is not merged", async () => {
    await bridges.signal.createDirectChat(MIRA);
    await bridges.whatsapp.createDirectChat({
      ...MIRA,
      phoneNumber: "+4915550000002"
    });

    expect(await getNetworksByThread(await signInDevice(deployment))).toEqual([
      "signal",
      "whatsapp"
    ]);
  });

  test.each([
    ["whatsapp", { name: MIRA.phoneNumber, remoteId: "lid-4915550000001" }],
    ["telegram", { name: MIRA.phoneNumber, remoteId: "4915550000001" }]
  ] as const)(
    "a %s ID or name that looks like the number is not merged",
    async (network, contact) => {
      await bridges.signal.createDirectChat(MIRA);
      await bridges[network].createDirectChat(contact);

      expect(await getNetworksByThread(await signInDevice(deployment))).toEqual(
        ["signal", network]
      );
    }
  );

  test("a number that the contact wrote into the Signal topic is not merged", async () => {
    await bridges.whatsapp.createDirectChat(MIRA);
    const chat = await bridges.signal.createDirectChat({ name: "Stranger" });
    await chat.contact.sendState("m.room.topic", {
      topic: `Signal private chat with ${MIRA.phoneNumber}`
    });

    expect(await getNetworksByThread(await signInDevice(deployment))).toEqual([
      "signal",
      "whatsapp"
    ]);
  });

  test("bridge state that another user copied gains no network and no merge", async () => {
    const portal = await bridges.whatsapp.createDirectChat(MIRA);
    const { content } = (await portal.getEvents()).find(
      event => event.type === "m.bridge"
    )!;
    const stranger = await deployment.createMatrixUser({
      username: "stranger"
    });
    const chat = await createMatrixDirectChat({
      user: deployment.user,
      contact: stranger
    });
    await chat.contact.sendState("m.bridge", content);

    expect(await getNetworksByThread(await signInDevice(deployment))).toEqual([
      "matrix",
      "whatsapp"
    ]);
  });

  test("two logins' rooms with the same remote contact are merged", async () => {
    const contact = { name: "Mira", remoteId: "5550001" };
    await bridges.telegram.createDirectChat(contact);
    const chat = await bridges.telegram.createDirectChat(contact, {
      loginId: "7770002"
    });

    const device = await signInDevice(deployment);

    expect((await device.getThread(chat.roomId)).rooms).toHaveLength(2);
  });

  test("a group is not merged with its only member", async () => {
    await bridges.whatsapp.createDirectChat(MIRA);
    await bridges.whatsapp.createGroupChat({ name: "Mira", members: [MIRA] });

    const inbox = await (await signInDevice(deployment)).getInbox();

    expect(inbox.map(thread => thread.kind).sort()).toEqual([
      "direct",
      "group"
    ]);
  });

  test("a merge survives WhatsApp's migration from the number to a LID", async () => {
    await bridges.signal.createDirectChat(MIRA);
    const chat = await bridges.whatsapp.createDirectChat(MIRA);
    const device = await signInDevice(deployment);

    await chat.updateBridgeInfo({ channelId: "100000000000001@lid" });
    await device.syncNow();

    expect(await getNetworksByThread(device)).toEqual(["signal+whatsapp"]);
  });

  test.each(["signal", "whatsapp"] as const)(
    "leaving the %s room keeps the rest of the thread",
    async network => {
      const chats = {
        signal: await bridges.signal.createDirectChat(MIRA),
        whatsapp: await bridges.whatsapp.createDirectChat(MIRA)
      };
      const device = await signInDevice(deployment);

      await chats[network].user.leave();
      await device.syncNow();

      expect(await getNetworksByThread(device)).toEqual(
        Object.keys(chats).filter(name => name !== network)
      );
    }
  );

  test("an unnamed portal takes the contact's name and avatar", async () => {
    const avatarUrl = "mxc://example.org/mira";
    await bridges.whatsapp.createDirectChat(
      { ...MIRA, avatarUrl },
      { isNamed: false }
    );

    expect(await (await signInDevice(deployment)).getInbox()).toMatchObject([
      { kind: "direct", title: "Mira", avatarUrl }
    ]);
  });

  test("an unknown bridge is shown under its own name", async () => {
    await bridges.discord.createDirectChat({ name: "Mira" });

    expect(await getNetworksByThread(await signInDevice(deployment))).toEqual([
      "other:Discord"
    ]);
  });

  test("a management room stays out of the inbox", async () => {
    await bridges.signal.sendBridgeState("CONNECTED");

    expect(await (await signInDevice(deployment)).getInbox()).toEqual([]);
  });

  test("a pin follows its room from RCS to SMS", async () => {
    const chat = await bridges.gmessages.createDirectChat(MIRA);
    const device = await signInDevice(deployment);
    await device.session.threads.pinNetwork(chat.roomId, "gmessages");

    await chat.updateBridgeInfo({ protocolId: "gmessages-sms" });
    await device.syncNow();

    expect((await device.getThread(chat.roomId)).replyRoute).toMatchObject({
      mode: "pinned",
      network: "sms"
    });
  });
});

test("numbers in ghost profiles merge Telegram and Google Messages", async () => {
  const deployment = await startTestDeployment({
    phoneNumbersInProfiles: true
  });
  await deployment.bridges.telegram.createDirectChat(MIRA);
  await deployment.bridges.gmessages.createDirectChat(MIRA);

  const device = await signInDevice(deployment);

  await waitUntil(async () =>
    expect(await getNetworksByThread(device)).toEqual(["gmessages+telegram"])
  );
});
