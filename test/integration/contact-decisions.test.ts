import type { Deployment, DirectPortal } from "../bridges";
import { errorResponses } from "../homeserver";
import {
  MIRA,
  signInDevice,
  startTestDeployment,
  waitUntil,
  type TestDevice
} from "../support";

const UPLOAD_ROUTE = {
  method: "PUT",
  path: "/account_data/app.sheaf.contact"
} as const;

let deployment: Deployment;
let device: TestDevice;
let signalChat: DirectPortal;
let whatsappChat: DirectPortal;
let telegramChat: DirectPortal;

// Signal and WhatsApp merge by number. Telegram hides it.
beforeEach(async () => {
  deployment = await startTestDeployment();
  signalChat = await deployment.bridges.signal.createDirectChat(MIRA);
  whatsappChat = await deployment.bridges.whatsapp.createDirectChat(MIRA);
  telegramChat = await deployment.bridges.telegram.createDirectChat(MIRA);
  device = await signInDevice(deployment);
});

function mergeTelegram() {
  return device.session.contacts.mergeThreads(
    signalChat.roomId,
    telegramChat.roomId
  );
}

async function getNetworks(owner: TestDevice) {
  return (await owner.getThread(signalChat.roomId)).networks.sort();
}

test("decisions made offline apply at once, and reach a new device later", async () => {
  device.setConnected(false);
  await mergeTelegram();
  await device.session.contacts.unmergeRooms([whatsappChat.roomId]);
  await device.session.contacts.setNickname(signalChat.roomId, "  Sis ");
  await device.session.threads.pinNetwork(signalChat.roomId, "telegram");
  const expectedThread = {
    title: "Sis",
    pinnedNetwork: "telegram",
    networks: ["telegram", "signal"]
  };
  expect(await device.getThread(signalChat.roomId)).toMatchObject(
    expectedThread
  );

  await device.restartApp();
  device.setConnected(true);
  const newDevice = await signInDevice(deployment);

  await waitUntil(async () =>
    expect(await newDevice.getThread(signalChat.roomId)).toMatchObject(
      expectedThread
    )
  );
});

test("a merge is a sign-out risk until it is uploaded", async () => {
  const countUnsavedChats = async () =>
    (await device.session.getSignOutRisks()).unsavedChatCount;
  device.setConnected(false);
  await mergeTelegram();
  expect(await countUnsavedChats()).toBe(1);

  device.setConnected(true);

  await waitUntil(async () => expect(await countUnsavedChats()).toBe(0));
});

test("a failed upload is repeated", async () => {
  deployment.homeserver.faults.respond(
    UPLOAD_ROUTE,
    errorResponses.rateLimited(2000)
  );

  await device.session.contacts.setNickname(telegramChat.roomId, "Sis");

  await device.waitThroughBackoff(() =>
    expect(deployment.homeserver.findRequests(UPLOAD_ROUTE)).toHaveLength(2)
  );
});

test("an unmerge is remembered although the numbers still match", async () => {
  await device.session.contacts.unmergeRooms([whatsappChat.roomId]);

  await whatsappChat.bot.sendState("m.room.name", { name: "Mira L." });
  await device.syncNow();

  expect(await getNetworks(device)).toEqual(["signal"]);
});

test("a nickname stays with the thread that an identity is unmerged from", async () => {
  await device.session.contacts.setNickname(signalChat.roomId, "Sis");

  await device.session.contacts.unmergeRooms([whatsappChat.roomId]);

  expect((await device.getThread(signalChat.roomId)).title).toBe("Sis");
  expect((await device.getThread(whatsappChat.roomId)).title).toBe("Mira");
});

test("a draft that is edited while merged returns to its own chat", async () => {
  const { threads, contacts } = device.session;
  await threads.saveDraft(telegramChat.roomId, "For Telegram");
  await mergeTelegram();

  await threads.saveDraft(signalChat.roomId, "For Telegram, edited");
  await contacts.unmergeRooms([telegramChat.roomId]);

  expect(await threads.getDraft(telegramChat.roomId)).toBe(
    "For Telegram, edited"
  );
  expect(await threads.getDraft(signalChat.roomId)).toBe("");
});

test("a queued message keeps its room through a merge and a pin", async () => {
  device.setConnected(false);
  await device.sendReply(telegramChat.roomId, "For Telegram");

  await mergeTelegram();
  await device.session.threads.pinNetwork(signalChat.roomId, "signal");
  device.setConnected(true);

  await telegramChat.waitForUserText("For Telegram");
  expect(await signalChat.getUserTexts()).toEqual([]);
});

test("unblocking one person leaves another blocked", async () => {
  const { contacts } = device.session;
  await contacts.setBlocked(signalChat.roomId, true);
  await contacts.setBlocked(telegramChat.roomId, true);

  await contacts.setBlocked(telegramChat.roomId, false);
  await device.syncNow();

  expect(await contacts.getContact(signalChat.roomId)).toMatchObject({
    blockState: "blocked"
  });
  expect(await contacts.getContact(telegramChat.roomId)).toMatchObject({
    blockState: "unblocked"
  });
});
