import type { MachineContext } from "../../packages/core/src/crypto/engine/crypto-engine";
import { createKeyExchange } from "../../packages/core/src/crypto/engine/key-exchange";
import { applySyncChanges } from "../../packages/core/src/crypto/receive-keys";
import { decryptEvent } from "../../packages/core/src/crypto/rooms/decrypt-events";
import { encryptEvent } from "../../packages/core/src/crypto/rooms/encrypt-event";
import { getSharingPolicy } from "../../packages/core/src/crypto/rooms/sharing-policy";
import {
  createMatrixClient,
  fetchRoomMembers,
  fetchSync,
  postLogout
} from "@sheaf/core/matrix";
import { createTaskQueue } from "@sheaf/core/runtime";
import { loadWebAssemblySdk } from "../crypto/node-crypto-runtime";
import {
  clientPath,
  type ClientEvent,
  type JsonObject,
  type TestHomeserver
} from "../homeserver";
import type { MatrixUser } from "./matrix-user";
import type { RoomMember, SendOptions } from "./room-member";

/** A device that is not cross-signed, like a bridge bot's. It syncs only when one of its methods is called. */
export interface EncryptionDevice {
  /** `sender` can be any member, because a bot encrypts for all of its ghosts. Returns the event ID. */
  sendEvent(
    sender: RoomMember,
    type: string,
    content: JsonObject,
    options?: SendOptions
  ): Promise<string>;
  sendText(
    sender: RoomMember,
    body: string,
    options?: SendOptions
  ): Promise<string>;
  /** Rejects if the device has not received the room key. */
  decryptEvent(roomId: string, event: ClientEvent): Promise<ClientEvent>;
  logOut(): Promise<void>;
}

export function enableEncryption(
  member: RoomMember,
  settings?: JsonObject
): Promise<string> {
  return member.sendState("m.room.encryption", {
    algorithm: "m.megolm.v1.aes-sha2",
    ...settings
  });
}

async function createMemoryEngine(userId: string, deviceId: string) {
  const sdk = await loadWebAssemblySdk();
  const machine = await sdk.OlmMachine.initialize(
    new sdk.UserId(userId),
    new sdk.DeviceId(deviceId)
  );
  return {
    runOperation: async <Result>(
      operation: (context: MachineContext) => Result | Promise<Result>
    ) => operation({ sdk, machine })
  };
}

/** Logs `user` in through its appservice and publishes the new device's keys. `encryption` sets its key rotation. */
export async function createEncryptionDevice(
  homeserver: TestHomeserver,
  user: MatrixUser,
  encryption?: JsonObject
): Promise<EncryptionDevice> {
  const login = await user.api.post<{
    device_id: string;
    access_token: string;
  }>(clientPath`/login`, {
    type: "m.login.application_service",
    identifier: { type: "m.id.user", user: user.userId }
  });
  const client = createMatrixClient({
    baseUrl: homeserver.internalUrl,
    accessToken: login.access_token
  });
  const engine = await createMemoryEngine(user.userId, login.device_id);
  const keyExchange = createKeyExchange(engine, client);
  const enqueueTask = createTaskQueue();
  let since: string | null = null;

  function runAfterSync<Result>(action: () => Promise<Result>) {
    return enqueueTask(async () => {
      const response = await fetchSync(client, {
        since,
        isLongPoll: false,
        signal: homeserver.closeSignal
      });
      await engine.runOperation(context => applySyncChanges(context, response));
      since = response.next_batch;
      return action();
    });
  }

  const sendEvent: EncryptionDevice["sendEvent"] = (
    sender,
    type,
    content,
    options
  ) =>
    runAfterSync(async () => {
      const { roomId } = sender;
      const policy = getSharingPolicy({
        members: await fetchRoomMembers(client, roomId),
        encryption
      });
      const encryptedContent = await encryptEvent(
        { roomId, type, content },
        policy,
        { engine, keyExchange }
      );
      return sender.sendEvent("m.room.encrypted", encryptedContent, options);
    });

  await keyExchange.flushRequests();
  return {
    sendEvent,
    logOut: () => postLogout(client),
    sendText: (sender, body, options) =>
      sendEvent(sender, "m.room.message", { msgtype: "m.text", body }, options),
    decryptEvent: (roomId, event) =>
      runAfterSync(() =>
        engine.runOperation(context => decryptEvent(context, roomId, event))
      )
  };
}
