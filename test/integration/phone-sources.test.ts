import { WrongBridgeError } from "@sheaf/core/contacts";
import type { Deployment, DirectPortal } from "../bridges";
import { registerContactCommands } from "../bridges/bot/contact-commands";
import { errorResponses, type JsonObject } from "../homeserver";
import {
  MIRA,
  signInDevice,
  startTestDeployment,
  waitUntil,
  type TestDevice
} from "../support";

test("a second Google Messages login adds its room to the thread and takes the replies", async () => {
  const deployment = await startTestDeployment({
    phoneNumbersInProfiles: true
  });
  const { gmessages } = deployment.bridges;
  const oldChat = await gmessages.createDirectChat(
    { ...MIRA, remoteId: "1.7" },
    { loginId: "old" }
  );
  const newChat = await gmessages.createDirectChat(
    { ...MIRA, remoteId: "2.4" },
    { loginId: "new" }
  );
  await newChat.contact.sendText("In the new room", { timestamp: 1000 });
  await oldChat.contact.sendText("In the old room", { timestamp: 2000 });
  await gmessages.sendBridgeState("BAD_CREDENTIALS", { loginId: "old" });
  await gmessages.sendBridgeState("CONNECTED", { loginId: "new" });
  const device = await signInDevice(deployment);
  await waitUntil(async () =>
    expect(await device.getInbox()).toMatchObject([{ networks: ["gmessages"] }])
  );
  expect(await device.getTexts(oldChat.roomId)).toEqual([
    "In the new room",
    "In the old room"
  ]);

  await device.sendReply(oldChat.roomId, "Automatic");
  await device.session.threads.pinNetwork(oldChat.roomId, "gmessages");
  await device.sendReply(oldChat.roomId, "Pinned");

  await newChat.waitForUserText("Pinned");
  expect(await newChat.getUserTexts()).toEqual(["Automatic", "Pinned"]);
});

describe("with a number that only Signal shows", () => {
  let deployment: Deployment;
  let device: TestDevice;
  let signalChat: DirectPortal;
  let botUserId: string;
  let url: string;

  function serveProvisioning(path: string, body: JsonObject) {
    deployment.homeserver.faults.respond(
      { path, times: Infinity },
      { status: 200, body }
    );
  }

  async function getNetworks() {
    return (await device.getThread(signalChat.roomId)).networks.sort();
  }

  async function syncTelegramChat() {
    await deployment.bridges.telegram.createDirectChat(MIRA);
    await device.syncNow();
  }

  beforeEach(async () => {
    deployment = await startTestDeployment();
    const { signal, telegram } = deployment.bridges;
    botUserId = telegram.bot.userId;
    url = `${deployment.homeserver.baseUrl}/telegram`;
    signalChat = await signal.createDirectChat(MIRA);
    await telegram.createDirectChat({ name: "Ben" });
    const ghost = await telegram.ghosts.getGhost(MIRA);
    serveProvisioning("/openid/request_token", {
      access_token: "open-id-token"
    });
    serveProvisioning("/telegram/_matrix/provision/v3/whoami", {
      bridge_bot: botUserId,
      command_prefix: "!tg",
      network: { network_id: "telegram", displayname: "Telegram" }
    });
    serveProvisioning("/telegram/_matrix/provision/v3/contacts", {
      contacts: [
        { id: "hidden" },
        {
          mxid: ghost.user.userId,
          name: "Mira",
          identifiers: [`tel:${MIRA.phoneNumber}`]
        }
      ]
    });
    device = await signInDevice(deployment);
  });

  test("a room that stops being a trusted portal loses its number", async () => {
    const chat = await deployment.bridges.whatsapp.createDirectChat(MIRA, {
      isNamed: false
    });
    await device.syncNow();

    await chat.updateBridgeInfo({ protocolId: "" });
    await device.syncNow();

    expect(await device.getThread(chat.roomId)).toMatchObject({
      kind: "direct",
      networks: ["matrix"]
    });
  });

  test("the contact list merges an existing chat", async () => {
    await syncTelegramChat();

    await device.session.contacts.setContactListUrl(botUserId, url);

    expect(await getNetworks()).toEqual(["signal", "telegram"]);
  });

  test("the stored contact list merges a chat that arrives later", async () => {
    await device.session.contacts.setContactListUrl(botUserId, url);

    await syncTelegramChat();

    expect(await getNetworks()).toEqual(["signal", "telegram"]);
  });

  test("the contact list of a bridge in the well-known file is read without any setup", async () => {
    await syncTelegramChat();
    serveProvisioning("/.well-known/matrix/mautrix", {
      "fi.mau.bridges": [url]
    });

    await device.restartApp();

    await waitUntil(async () =>
      expect(await getNetworks()).toEqual(["signal", "telegram"])
    );
  });

  test("the URL of another bridge is refused", async () => {
    await expect(
      device.session.contacts.setContactListUrl(
        deployment.bridges.signal.bot.userId,
        url
      )
    ).rejects.toThrow(WrongBridgeError);
  });

  test("a bridge's 401 does not end the session", async () => {
    deployment.homeserver.faults.respond(
      { path: "/private/_matrix/provision" },
      errorResponses.unknownToken
    );

    await expect(
      device.session.contacts.setContactListUrl(
        botUserId,
        `${deployment.homeserver.baseUrl}/private`
      )
    ).rejects.toMatchObject({ status: 401 });

    await device.syncNow();
    expect(device.session.sync.status.getValue().phase).toBe("live");
  });

  test("a requested lookup merges the chat that has the number", async () => {
    registerContactCommands(deployment.bridges.telegram, [MIRA]);
    await deployment.bridges.telegram.getManagementRoom();
    await syncTelegramChat();

    await device.session.contacts.lookUpPhoneNumber(
      botUserId,
      MIRA.phoneNumber
    );

    expect(await getNetworks()).toEqual(["signal", "telegram"]);
  });
});
