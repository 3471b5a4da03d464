import {
  createDeployment,
  type Deployment,
  type DirectPortal
} from "../bridges";
import { MIRA, sendNumberedTexts, signInDevice, waitUntil } from "../support";
import { startSynapse, type Synapse } from "./synapse";

let deployment: Deployment<Synapse>;
let signalChat: DirectPortal;
let whatsappChat: DirectPortal;

beforeAll(async () => {
  deployment = await createDeployment(appservices =>
    startSynapse({ appservices })
  );
  whatsappChat = await deployment.bridges.whatsapp.createDirectChat(MIRA);
  signalChat = await deployment.bridges.signal.createDirectChat(MIRA);
  await whatsappChat.contact.sendText("On WhatsApp");
  await signalChat.contact.sendText("On Signal");
});

afterAll(() => deployment?.close());

test("ghosts on two networks with one phone number form one thread", async () => {
  const device = await signInDevice(deployment);

  expect(await device.getThread(whatsappChat.roomId)).toMatchObject({
    title: "Mira",
    networks: ["signal", "whatsapp"]
  });
});

test("a reply reaches only the room of the latest inbound message", async () => {
  const device = await signInDevice(deployment);

  await device.sendReply(whatsappChat.roomId, "Automatic");

  await signalChat.waitForUserText("Automatic");
  expect(await whatsappChat.getUserTexts()).not.toContain("Automatic");
});

test("a message queued while Synapse is stopped arrives exactly once", async () => {
  const chat = await deployment.bridges.telegram.createDirectChat({
    name: "Jo"
  });
  const device = await signInDevice(deployment);
  await deployment.homeserver.stop();
  await device.waitForSyncPhase("unreachable");
  await device.sendReply(chat.roomId, "Queued");

  await deployment.homeserver.restart();

  await device.waitThroughBackoff(async () =>
    expect(await device.getMessages(chat.roomId)).toMatchObject([
      { sendState: "sent" }
    ])
  );
  expect(await chat.getUserTexts()).toEqual(["Queued"]);
});

test("the gap of a limited sync is filled", async () => {
  const chat = await deployment.bridges.telegram.createDirectChat({
    name: "Sam"
  });
  const device = await signInDevice(deployment);
  device.setConnected(false);
  const texts = await sendNumberedTexts(chat.contact, 60);

  device.setConnected(true);

  await waitUntil(async () =>
    expect(await device.getTexts(chat.roomId)).toEqual(texts)
  );
});

test("reading on one device clears the unread count on another", async () => {
  const chat = await deployment.bridges.telegram.createDirectChat({
    name: "Kim"
  });
  await chat.contact.sendText("Hello");
  const [phone, tablet] = [
    await signInDevice(deployment),
    await signInDevice(deployment)
  ];
  expect((await tablet.getThread(chat.roomId)).unread).toBe(1);

  await phone.session.threads.markThreadRead(chat.roomId);

  await waitUntil(async () =>
    expect((await tablet.getThread(chat.roomId)).unread).toBe(0)
  );
});

test("an unnamed portal is titled after a contact that lazy loading would omit", async () => {
  const chat = await deployment.bridges.whatsapp.createDirectChat(
    { name: "Noor" },
    { isNamed: false }
  );
  await sendNumberedTexts(chat.user, 11);

  const device = await signInDevice(deployment);

  expect(await device.getThread(chat.roomId)).toMatchObject({
    kind: "direct",
    title: "Noor"
  });
});

test.each(["pinned", "muted", "archived", "markedUnread"] as const)(
  "setting and clearing %s reaches another device",
  async flag => {
    const { roomId } = await deployment.bridges.telegram.createDirectChat({
      name: `Contact ${flag}`
    });
    const device = await signInDevice(deployment);
    const otherDevice = await signInDevice(deployment);

    for (const isSet of [true, false]) {
      await device.session.threads.setThreadFlag(roomId, flag, isSet);

      await waitUntil(async () =>
        expect((await otherDevice.getThread(roomId)).flags[flag]).toBe(isSet)
      );
    }
  }
);
