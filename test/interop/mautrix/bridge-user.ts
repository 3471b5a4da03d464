import { randomUUID } from "node:crypto";
import { ApiClient, clientPath } from "../../homeserver/api-client";
import type {
  ClientEvent,
  JsonObject,
  TestHomeserver
} from "../../homeserver/types";
import { waitUntil } from "../../support/wait-until";
import type { MautrixBridge } from "./mautrix-bridge";

async function signInNewUser(homeserver: TestHomeserver) {
  const password = randomUUID();
  const userId = await homeserver.registerUser({
    username: `user-${randomUUID().slice(0, 8)}`,
    password
  });
  const { baseUrl } = homeserver;
  const session = await new ApiClient({ baseUrl }).post<{
    access_token: string;
  }>(clientPath`/login`, {
    type: "m.login.password",
    identifier: { type: "m.id.user", user: userId },
    password
  });
  return {
    userId,
    api: new ApiClient({ baseUrl, accessToken: session.access_token })
  };
}

/** A new plain HTTP Matrix user with a management room and a remote account, not yet logged in. */
export async function createBridgeUser(
  homeserver: TestHomeserver,
  bridge: MautrixBridge
) {
  const { userId, api } = await signInNewUser(homeserver);
  const account = await bridge.createAccount(userId);
  const { room_id: managementRoomId } = await api.post<{ room_id: string }>(
    clientPath`/createRoom`,
    {
      preset: "private_chat",
      is_direct: true,
      invite: [bridge.botUserId]
    }
  );

  async function sendEvent(
    roomId: string,
    type: string,
    content: JsonObject
  ): Promise<string> {
    const response = await api.put<{ event_id: string }>(
      clientPath`/rooms/${roomId}/send/${type}/${randomUUID()}`,
      content
    );
    return response.event_id;
  }

  function sendText(roomId: string, body: string): Promise<string> {
    return sendEvent(roomId, "m.room.message", { msgtype: "m.text", body });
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
    sendEvent,
    sendText,
    waitForEvent,
    waitForReply
  };
}

export type BridgeUser = Awaited<ReturnType<typeof createBridgeUser>>;
