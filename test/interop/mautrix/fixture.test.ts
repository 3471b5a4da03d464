import { ApiClient, clientPath } from "../../homeserver/api-client";
import { waitUntil } from "../../support/wait-until";
import {
  BRIDGE_SETUP_TIMEOUT_MS,
  LOGIN_VALUES,
  startBridgedSynapse,
  type BridgedSynapse,
  type DeliveredEvent,
  type EmulatedNetwork,
  type RemoteChat
} from ".";
import { createBridgeUser, type BridgeUser } from "./bridge-user";

const ana = { name: "Ana K.", phoneNumber: "+4915550000001" };
const ben = { name: "Ben O.", phoneNumber: "+4915550000002" };

let servers: BridgedSynapse<EmulatedNetwork>;

beforeAll(async () => {
  servers = await startBridgedSynapse({
    whatsapp: "default",
    telegram: "default",
    signal: "recommended"
  });
}, BRIDGE_SETUP_TIMEOUT_MS);

afterAll(() => servers?.close());

function createUser(network: EmulatedNetwork): Promise<BridgeUser> {
  return createBridgeUser(servers.synapse, servers.bridges[network]);
}

function waitForDelivery(
  { account }: BridgeUser,
  eventId: string
): Promise<DeliveredEvent> {
  return waitUntil(async () => {
    const events = await account.listDeliveredEvents();
    const delivered = events.find(({ id }) => id === eventId);
    if (!delivered) throw new Error(`Event ${eventId} was not delivered`);
    return delivered;
  });
}

describe("login", () => {
  test("a refresh edits the first QR event", async () => {
    const user = await createUser("whatsapp");
    await user.sendCommand("login qr");
    const qrEvent = await user.waitForReply(LOGIN_VALUES.whatsappQrPayload);

    await user.account.refreshLoginCode("second-payload");

    const edit = await user.waitForEvent(
      user.managementRoomId,
      ({ content }) => "m.new_content" in content
    );
    expect(edit.content).toMatchObject({
      "m.new_content": { body: "second-payload" },
      "m.relates_to": { event_id: qrEvent.event_id }
    });
  });

  test("a timeout ends a pairing-code login", async () => {
    const user = await createUser("whatsapp");
    await user.sendCommand("login phone +4915550000009");

    await user.account.timeOutLogin();

    const reply = await user.waitForReply("Login failed");
    expect(reply.content.body).toContain("timed out");
  });

  test("a code-and-password login completes after a wrong code", async () => {
    const user = await createUser("telegram");
    await user.sendCommand("login phone +4915550000009");
    const firstPrompt = await user.waitForReply("Please enter your Code");
    await user.sendCommand("00000");
    await user.waitForEvent(
      user.managementRoomId,
      ({ content, event_id }) =>
        content.body === firstPrompt.content.body &&
        event_id !== firstPrompt.event_id
    );
    await user.sendCommand(LOGIN_VALUES.telegramCode);
    await user.waitForReply("Please enter your Password");
    await user.sendCommand(LOGIN_VALUES.telegramPassword);

    const reply = await user.waitForReply("Successfully logged in");
    expect(reply.content.body).toContain(user.account.loginId);
  });

  test("BAD_CREDENTIALS produces a state notice", async () => {
    const user = await createUser("whatsapp");
    await user.logInWithQr();

    await user.account.setConnectionState({ state_event: "BAD_CREDENTIALS" });

    const notice = await user.waitForReply("State update");
    expect(notice.content["fi.mau.bridge_state"]).toMatchObject({
      state_event: "BAD_CREDENTIALS",
      remote_id: user.account.loginId
    });
  });
});

describe("the default configuration", () => {
  let user: BridgeUser;
  let chat: RemoteChat;

  beforeAll(async () => {
    user = await createUser("whatsapp");
    await user.logInWithQr();
    await user.account.addContact(ben);
    chat = await user.account.createDirectChat(ana);
    await user.joinRoom(chat.roomId);
  });

  test("a contact's message comes from their ghost", async () => {
    await chat.sendMessage("Dinner?");

    const event = await user.waitForEvent(
      chat.roomId,
      ({ content }) => content.body === "Dinner?"
    );
    expect(event.sender).toBe(user.account.getRemoteUser(ana).ghostUserId);
  });

  test("a Matrix message reaches the remote chat", async () => {
    const eventId = await user.sendText(chat.roomId, "Friday works");

    expect(await waitForDelivery(user, eventId)).toMatchObject({
      chatId: chat.description.id,
      content: { body: "Friday works" }
    });
  });

  test("a delivery failure produces an error notice", async () => {
    await user.account.failNextDelivery({ message: "Server error 479" });
    const eventId = await user.sendText(chat.roomId, "Rejected");

    const notice = await user.waitForEvent(
      chat.roomId,
      ({ content }) => content.msgtype === "m.notice"
    );
    expect(notice.content).toMatchObject({
      body: "⚠️ Your message was not bridged: Server error 479",
      "m.relates_to": { "m.in_reply_to": { event_id: eventId } }
    });
  });

  test("provisioning lists contacts for an OpenID token", async () => {
    const openId = await user.api.post(
      clientPath`/user/${user.userId}/openid/request_token`
    );
    const provisioning = new ApiClient({
      baseUrl: servers.bridges.whatsapp.provisioningUrl,
      accessToken: `openid:${openId.access_token}`
    });

    const { contacts } = await provisioning.get(
      "/_matrix/provision/v3/contacts",
      { user_id: user.userId }
    );

    expect(contacts).toMatchObject([
      { name: "Ben O. (WA)", identifiers: ["tel:+4915550000002"] }
    ]);
  });

  test("a message sent while the bridge is stopped is delivered when it starts", async () => {
    await servers.bridges.whatsapp.stop();
    const eventId = await user.sendText(chat.roomId, "Queued");

    await servers.bridges.whatsapp.start();

    const delivered = await waitForDelivery(user, eventId);
    expect(delivered.content.body).toBe("Queued");
  });
});

describe("the recommended configuration", () => {
  let user: BridgeUser;
  let chat: RemoteChat;

  beforeAll(async () => {
    user = await createUser("signal");
    await user.logInWithQr();
    chat = await user.account.createDirectChat(ana);
  });

  test("a message from the own account is encrypted and double-puppeted", async () => {
    await chat.sendMessage("From my phone", { sender: user.account.self });

    const event = await user.waitForEvent(
      chat.roomId,
      ({ type }) => type === "m.room.encrypted"
    );
    expect(event).toMatchObject({
      sender: user.userId,
      content: { algorithm: "m.megolm.v1.aes-sha2" }
    });
  });

  test("a ghost's profile has its phone number", async () => {
    const { ghostUserId } = user.account.getRemoteUser(ana);

    const profile = await user.api.get(clientPath`/profile/${ghostUserId}`);

    expect(profile["com.beeper.bridge.identifiers"]).toEqual([
      "tel:+4915550000001"
    ]);
  });

  test("a delivered message gets a status event", async () => {
    const eventId = await user.sendText(chat.roomId, "Hello");

    const status = await user.waitForEvent(
      chat.roomId,
      ({ type }) => type === "com.beeper.message_send_status"
    );
    expect(status.content).toMatchObject({
      status: "SUCCESS",
      "m.relates_to": { event_id: eventId }
    });
  });
});
