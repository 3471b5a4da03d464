import { z } from "zod";
import {
  fetchGlobalAccountData,
  putGlobalAccountData
} from "./account-data-api";
import { buildClientPath, type MatrixClient } from "./client";
import { readStringList, type JsonObject } from "./events";

/** Returns the new room's ID. */
export function createRoom(
  client: MatrixClient,
  options: JsonObject
): Promise<string> {
  return client.sendRequest({
    method: "POST",
    path: buildClientPath`/createRoom`,
    body: options,
    schema: z
      .object({ room_id: z.string() })
      .transform(response => response.room_id)
  });
}

/** Creates a private room with `inviteeId`, and returns its ID. */
export function createDirectRoom(
  client: MatrixClient,
  inviteeId: string,
  options: JsonObject = {}
): Promise<string> {
  return createRoom(client, {
    preset: "private_chat",
    is_direct: true,
    invite: [inviteeId],
    ...options
  });
}

/** `viaServerName` is needed only for a room that the homeserver does not know. */
export async function joinRoom(
  client: MatrixClient,
  roomId: string,
  viaServerName?: string
): Promise<void> {
  await client.sendRequest({
    method: "POST",
    path: buildClientPath`/join/${roomId}`,
    // `via` replaced `server_name` in Matrix v1.12.
    query: { via: viaServerName, server_name: viaServerName },
    body: {},
    schema: z.object({ room_id: z.string() })
  });
}

/** Also declines an invite. */
export async function leaveRoom(
  client: MatrixClient,
  roomId: string
): Promise<void> {
  await client.sendRequest({
    method: "POST",
    path: buildClientPath`/rooms/${roomId}/leave`,
    body: {},
    schema: z.object({})
  });
}

/** Lists `roomId` in `m.direct`. Reads the homeserver's copy first, since a write replaces all of it. */
export async function addDirectRoom(
  client: MatrixClient,
  userId: string,
  { roomId, peerUserId }: { roomId: string; peerUserId: string }
): Promise<void> {
  const roomIdsByUser = await fetchGlobalAccountData(
    client,
    userId,
    "m.direct"
  );
  const roomIds = readStringList(roomIdsByUser, peerUserId);
  if (roomIds.includes(roomId)) return;
  await putGlobalAccountData(client, userId, "m.direct", {
    ...roomIdsByUser,
    [peerUserId]: [...roomIds, roomId]
  });
}
