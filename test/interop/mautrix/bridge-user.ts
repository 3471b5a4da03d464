import { randomUUID } from "node:crypto";
import { RoomMember } from "../../bridges";
import { signIn } from "../../contract/test-client";
import { clientPath } from "../../homeserver/api-client";
import type { ClientEvent, TestHomeserver } from "../../homeserver/types";
import { waitUntil } from "../../support/wait-until";
import type { MautrixBridge } from "./mautrix-bridge";

async function signInNewUser(homeserver: TestHomeserver) {
  const account = {
    username: `user-${randomUUID().slice(0, 8)}`,
    password: randomUUID()
  };
  await homeserver.registerUser(account);
  return signIn(homeserver.baseUrl, account);
}

/** A new plain HTTP Matrix user with a management room and a remote account, not yet logged in. */
export async function createBridgeUser(
  homeserver: TestHomeserver,
  bridge: MautrixBridge
) {
  const client = await signInNewUser(homeserver);
  const { userId, api } = client;
  const account = await bridge.createAccount(userId);
  const { roomId: managementRoomId } = await client.createRoom({
    preset: "private_chat",
    is_direct: true,
    invite: [bridge.botUserId]
  });

  function sendText(roomId: string, body: string): Promise<string> {
    return new RoomMember(client, roomId).sendText(body);
  }

  /** Returns the latest event that matches. */
  function waitForEvent(
    roomId: string,
    isMatch: (event: ClientEvent) => boolean
  ): Promise<ClientEvent> {
    return waitUntil(async () => {
      const { chunk } = await api.get<{ chunk: ClientEvent[] }>(
        clientPath`/rooms/${roomId}/messages`,
        { dir: "b", limit: 100 }
      );
      const event = chunk.find(isMatch);
      if (!event) throw new Error(`No event in ${roomId} matches ${isMatch}`);
      return event;
    });
  }

  function waitForReply(bodyPrefix: string): Promise<ClientEvent> {
    return waitForEvent(
      managementRoomId,
      ({ sender, content }) =>
        sender === bridge.botUserId &&
        String(content.body).startsWith(bodyPrefix)
    );
  }

  function sendCommand(command: string): Promise<string> {
    return sendText(managementRoomId, command);
  }

  async function logInWithQr(): Promise<void> {
    await sendCommand("login qr");
    await account.confirmLogin();
    await waitForReply("Successfully logged in");
  }

  async function joinRoom(roomId: string): Promise<void> {
    await api.post(clientPath`/rooms/${roomId}/join`);
  }

  await waitForReply("Hello, I'm a");
  return {
    userId,
    api,
    account,
    managementRoomId,
    joinRoom,
    logInWithQr,
    sendCommand,
    sendText,
    waitForEvent,
    waitForReply
  };
}

export type BridgeUser = Awaited<ReturnType<typeof createBridgeUser>>;
