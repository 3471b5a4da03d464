import { randomUUID } from "node:crypto";
import { MIRA, signInDevice, waitUntil, type TestDevice } from "../support";
import { findBridge } from "../support/bridge-actions";
import {
  BRIDGE_SETUP_TIMEOUT_MS,
  startBridgedSynapse,
  type BridgedSynapse
} from "./mautrix";

type BridgedNetwork = "whatsapp" | "telegram";

let servers: BridgedSynapse<BridgedNetwork>;

// Neither network has a number in its room state. Only Telegram's profiles have one.
beforeAll(async () => {
  servers = await startBridgedSynapse({
    whatsapp: "default",
    telegram: "recommended"
  });
}, BRIDGE_SETUP_TIMEOUT_MS);

afterAll(() => servers?.close());

async function signInNewUser() {
  const account = {
    username: `user-${randomUUID().slice(0, 8)}`,
    password: randomUUID()
  };
  const userId = await servers.synapse.registerUser(account);
  const target = { homeserver: servers.synapse, account };
  return { userId, target, device: await signInDevice(target) };
}

async function connectNetwork(device: TestDevice, network: BridgedNetwork) {
  const bridge = servers.bridges[network];
  const remoteAccount = await bridge.createAccount(
    device.session.account.userId
  );
  await remoteAccount.addContact(MIRA);
  await device.session.bridges.runCommand(bridge.botUserId, "login qr");
  await remoteAccount.confirmLogin();
  await waitUntil(async () => {
    await device.session.bridges.refreshStatus(bridge.botUserId, 0);
    expect(await findBridge(device, bridge.botUserId)).toMatchObject({
      state: "connected"
    });
  });
  return remoteAccount;
}

/** Returns the room ID. */
async function createChat(device: TestDevice, network: BridgedNetwork) {
  const remoteAccount = await connectNetwork(device, network);
  const { roomId } = await remoteAccount.createDirectChat(MIRA);
  await waitForNetworks(device, roomId, [network]);
  return roomId;
}

async function createChats(device: TestDevice) {
  return {
    whatsappRoomId: await createChat(device, "whatsapp"),
    telegramRoomId: await createChat(device, "telegram")
  };
}

function waitForNetworks(
  device: TestDevice,
  roomId: string,
  expectedNetworks: string[]
) {
  return waitUntil(async () =>
    expect((await device.getThread(roomId)).networks.sort()).toEqual(
      expectedNetworks
    )
  );
}

test("a second device shows the first one's merge and pin, and later its unmerge", async () => {
  const { device, target } = await signInNewUser();
  const { whatsappRoomId, telegramRoomId } = await createChats(device);
  await device.session.contacts.mergeThreads(whatsappRoomId, telegramRoomId);
  await device.session.threads.pinNetwork(whatsappRoomId, "whatsapp");

  const secondDevice = await signInDevice(target);
  await waitUntil(async () =>
    expect(await secondDevice.getThread(telegramRoomId)).toMatchObject({
      networks: ["whatsapp", "telegram"],
      pinnedNetwork: "whatsapp"
    })
  );

  await device.session.contacts.unmergeRooms([whatsappRoomId]);
  await waitForNetworks(secondDevice, telegramRoomId, ["telegram"]);
});

test("a number from a ghost's profile merges with one from the provisioning contact list", async () => {
  const { device } = await signInNewUser();
  const { whatsappRoomId } = await createChats(device);
  const { botUserId, provisioningUrl } = servers.bridges.whatsapp;

  await device.session.contacts.setContactListUrl(botUserId, provisioningUrl);

  await waitForNetworks(device, whatsappRoomId, ["telegram", "whatsapp"]);
});

test("a requested lookup finds the chat behind a LID", async () => {
  const { device } = await signInNewUser();
  const { whatsappRoomId } = await createChats(device);

  await device.session.contacts.lookUpPhoneNumber(
    servers.bridges.whatsapp.botUserId,
    MIRA.phoneNumber
  );

  await waitForNetworks(device, whatsappRoomId, ["telegram", "whatsapp"]);
});

test("a chat started by number delivers its first message", async () => {
  const { device } = await signInNewUser();
  const remoteAccount = await connectNetwork(device, "whatsapp");

  const roomId = await device.session.newChats.startPhoneChat(
    servers.bridges.whatsapp.botUserId,
    MIRA.phoneNumber
  );
  await device.sendReply(roomId, "Hello");

  await waitUntil(async () =>
    expect(await remoteAccount.listDeliveredEvents()).toMatchObject([
      { content: { body: "Hello" } }
    ])
  );
});

test("a chat started by Matrix ID is direct and encrypted", async () => {
  const { device } = await signInNewUser();
  const { userId } = await signInNewUser();

  const roomId = await device.session.newChats.startMatrixChat(userId);

  expect(await device.getThread(roomId)).toMatchObject({
    kind: "direct",
    rooms: [{ handle: userId, encrypted: true }]
  });
});

test("Synapse withholds the messages of a blocked person", async () => {
  const { device } = await signInNewUser();
  const remoteAccount = await connectNetwork(device, "whatsapp");
  const chat = await remoteAccount.createDirectChat(MIRA);
  await waitForNetworks(device, chat.roomId, ["whatsapp"]);

  await device.session.contacts.setBlocked(chat.roomId, true);
  await chat.sendMessage("From Mira");
  await chat.sendMessage("From the user", { sender: remoteAccount.self });

  await waitUntil(async () =>
    expect(await device.getTexts(chat.roomId)).toEqual(["From the user"])
  );
});
