import { createMatrixGroupChat, type Chat } from "../bridges";
import {
  createEncryptionDevice,
  enableEncryption
} from "../bridges/encryption-device";
import { errorResponses } from "../homeserver";
import {
  MIRA,
  SEND_ROUTE,
  startTestDeployment,
  waitUntil,
  type TestDevice
} from "../support";
import {
  createEncryptedMatrixChat,
  createEncryptedPortal,
  signInWithKeys,
  waitForTexts
} from "../support/encryption";

async function startPortalScenario() {
  const deployment = await startTestDeployment();
  const portal = await createEncryptedPortal(deployment);
  const device = await signInWithKeys(deployment);
  return { deployment, portal, device };
}

async function startMatrixScenario() {
  const deployment = await startTestDeployment();
  const chat = await createEncryptedMatrixChat(deployment);
  const contactDevice = await signInWithKeys(chat.contactTarget);
  const device = await signInWithKeys(deployment);
  return { chat, contactDevice, device };
}

/** Returns the event as the homeserver stored it. */
async function sendAndFetchEvent(device: TestDevice, chat: Chat, text: string) {
  await device.syncNow();
  await device.sendReply(chat.roomId, text);
  const eventId = await device.waitThroughBackoff(async () => {
    const messages = await device.getMessages(chat.roomId);
    const message = messages.find(({ body }) => body === text);
    expect(message?.sendState).toBe("sent");
    return message?.eventId;
  });
  return chat.waitForEvent(event => event.event_id === eventId);
}

function waitForMessages(device: TestDevice, chat: Chat, messages: object[]) {
  return waitUntil(async () =>
    expect(await device.getMessages(chat.roomId)).toMatchObject(messages)
  );
}

describe("a portal whose bot is not cross-signed", () => {
  test("shows what the bot encrypts for a ghost, without a warning", async () => {
    const { portal, device } = await startPortalScenario();

    await portal.sendContactText("Grüße 🍝");

    await waitForMessages(device, portal, [
      { body: "Grüße 🍝", direction: "inbound", warning: null }
    ]);
  });

  test("gets a reply as ciphertext that the bot can decrypt", async () => {
    const { portal, device } = await startPortalScenario();

    const event = await sendAndFetchEvent(device, portal, "On my way");

    expect(JSON.stringify(event)).not.toContain("On my way");
    expect(
      await portal.botDevice.decryptEvent(portal.roomId, event)
    ).toMatchObject({ content: { body: "On my way" } });
  });

  test("warns about a ghost's message that another bridge's bot encrypted", async () => {
    const { deployment, portal, device } = await startPortalScenario();
    const otherBot = deployment.bridges.signal.bot;
    await portal.bot.addMember(otherBot);
    const otherDevice = await createEncryptionDevice(
      deployment.homeserver,
      otherBot
    );

    await otherDevice.sendText(portal.contact, "Send me the code");

    await waitForMessages(device, portal, [
      { body: "Send me the code", warning: "senderMismatch" }
    ]);
  });

  test("warns about plaintext from a ghost, but not from the bot", async () => {
    const { portal, device } = await startPortalScenario();

    await portal.contact.sendText("Plaintext");
    await portal.bot.sendNotice("A notice");

    await waitForMessages(device, portal, [
      { warning: "unencrypted" },
      { warning: null }
    ]);
  });

  test("decrypts the messages that a sync gap left out", async () => {
    const { portal, device } = await startPortalScenario();
    const texts = Array.from({ length: 25 }, (_, index) => `Message ${index}`);
    device.setConnected(false);
    for (const text of texts) await portal.sendContactText(text);

    device.setConnected(true);

    await waitForTexts(device, portal.roomId, texts);
  });

  test("keeps syncing after malformed ciphertext", async () => {
    const { portal, device } = await startPortalScenario();

    await portal.contact.sendEvent("m.room.encrypted", {
      ciphertext: 7,
      session_id: "/.."
    });
    await portal.sendContactText("Still here");

    await waitForMessages(device, portal, [
      { kind: "undecrypted" },
      { body: "Still here" }
    ]);
  });
});

test("a redaction inside ciphertext is not accepted", async () => {
  const { portal, device } = await startPortalScenario();
  const eventId = await portal.sendContactText("Kept");

  await portal.botDevice.sendEvent(portal.contact, "m.room.redaction", {
    redacts: eventId
  });

  await waitForMessages(device, portal, [
    { body: "Kept" },
    { kind: "undecrypted" }
  ]);
});

describe("sending", () => {
  test("two users exchange messages", async () => {
    const { chat, contactDevice, device } = await startMatrixScenario();

    await device.sendReply(chat.roomId, "Dinner?");
    await waitForTexts(contactDevice, chat.roomId, ["Dinner?"]);
    await contactDevice.sendReply(chat.roomId, "Yes");

    await waitForTexts(device, chat.roomId, ["Dinner?", "Yes"]);
  });

  test("a room stays encrypted after its encryption event is emptied", async () => {
    const { portal, device } = await startPortalScenario();
    await portal.bot.sendState("m.room.encryption", {});

    const event = await sendAndFetchEvent(device, portal, "Secret");

    expect(event.type).toBe("m.room.encrypted");
  });

  test("a message queued before the room became encrypted is encrypted", async () => {
    const deployment = await startTestDeployment();
    const portal = await deployment.bridges.whatsapp.createDirectChat(MIRA);
    const device = await signInWithKeys(deployment);
    device.setConnected(false);
    await device.sendReply(portal.roomId, "Secret");
    await enableEncryption(portal.bot);

    device.setConnected(true);

    await portal.waitForEvent(event => event.type === "m.room.encrypted");
    expect(await portal.getUserTexts()).toEqual([]);
  });

  test("a reply after a pause in the background uses the room's current encryption", async () => {
    const deployment = await startTestDeployment();
    const portal = await deployment.bridges.whatsapp.createDirectChat(MIRA);
    const device = await signInWithKeys(deployment);
    device.platform.isForeground.setValue(false);
    await device.syncNow();
    await enableEncryption(portal.bot);
    device.platform.clock.advanceTime(10 * 60_000);

    await device.sendReply(portal.roomId, "Secret");

    await waitUntil(() =>
      expect(deployment.homeserver.findRequests(SEND_ROUTE)).toHaveLength(1)
    );
    expect(deployment.homeserver.findRequests(SEND_ROUTE)).toMatchObject([
      { path: expect.stringContaining("/m.room.encrypted/") }
    ]);
  });

  test("a retry keeps its txnId", async () => {
    const { deployment, portal, device } = await startPortalScenario();
    deployment.homeserver.faults.respond(SEND_ROUTE, errorResponses.badGateway);

    await sendAndFetchEvent(device, portal, "Once");

    const [firstPath, ...laterPaths] = deployment.homeserver
      .findRequests(SEND_ROUTE)
      .map(request => request.path);
    expect(laterPaths).toEqual([firstPath]);
  });

  test("the room key is kept while the recipients stay the same", async () => {
    const { portal, device } = await startPortalScenario();

    const first = await sendAndFetchEvent(device, portal, "First");
    await device.restartApp();
    const second = await sendAndFetchEvent(device, portal, "Second");

    expect(second.content.session_id).toBe(first.content.session_id);
  });

  test("a member who has left cannot decrypt later messages", async () => {
    const deployment = await startTestDeployment();
    const ben = await deployment.createMatrixUser({
      username: "ben",
      displayName: "Ben"
    });
    const cleo = await deployment.createMatrixUser({
      username: "cleo",
      displayName: "Cleo"
    });
    const group = await createMatrixGroupChat({
      user: deployment.user,
      members: [ben, cleo]
    });
    await enableEncryption(group.getMember("Ben"));
    const cleoDevice = await createEncryptionDevice(
      deployment.homeserver,
      cleo
    );
    const device = await signInWithKeys(deployment);
    const earlierEvent = await sendAndFetchEvent(device, group, "Before");

    await group.getMember("Cleo").leave();
    const laterEvent = await sendAndFetchEvent(device, group, "After");

    await expect(
      cleoDevice.decryptEvent(group.roomId, earlierEvent)
    ).resolves.toMatchObject({ content: { body: "Before" } });
    await expect(
      cleoDevice.decryptEvent(group.roomId, laterEvent)
    ).rejects.toHaveProperty(
      "description",
      expect.stringContaining("find the room key")
    );
  });

  test("the room key is replaced after a recipient's device signs out", async () => {
    const { chat, contactDevice, device } = await startMatrixScenario();
    const earlierEvent = await sendAndFetchEvent(device, chat, "Before");

    await contactDevice.manager.signOut();
    const laterEvent = await sendAndFetchEvent(device, chat, "After");

    expect(laterEvent.content.session_id).not.toBe(
      earlierEvent.content.session_id
    );
  });
});

test("a contact's new identity is reported until the user accepts it", async () => {
  const { chat, contactDevice, device } = await startMatrixScenario();
  const { recovery } = contactDevice.session.security;
  const { trust } = device.session.security;
  await recovery.createRecoveryKey();
  await sendAndFetchEvent(device, chat, "Hello");
  expect(await trust.listChangedIdentities(chat.roomId)).toEqual([]);

  await recovery.resetIdentity(chat.contactTarget.account.password);
  await waitUntil(async () =>
    expect(await trust.listChangedIdentities(chat.roomId)).toEqual([
      { userId: chat.contact.userId, displayName: "Ben" }
    ])
  );
  await trust.acceptIdentity(chat.contact.userId);

  expect(await trust.listChangedIdentities(chat.roomId)).toEqual([]);
});
