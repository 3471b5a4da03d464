import {
  addDirectRoom,
  buildClientPath,
  createDirectRoom,
  createRoom,
  hasStatus,
  jsonObjectSchema,
  readString,
  ROOM_ENCRYPTION_CONTENT
} from "../matrix";
import { selectValues } from "../storage";
import type { ContactDependencies } from "./dependencies";
import { NewChatError } from "./errors";
import type { GroupMember } from "./types";
import { waitForRoom } from "./wait-for-room";

const ENCRYPTION_EVENT = {
  type: "m.room.encryption",
  state_key: "",
  content: ROOM_ENCRYPTION_CONTENT
};

/** Sync can deliver a new room before its encryption event, and nothing may be sent in between. */
const IS_READY_SQL = "threadId IS NOT NULL AND encrypted";

/** The homeserver accepts an invite for a local user who does not exist, so the profile is checked first. */
export async function fetchInvitee(
  { client, userId }: ContactDependencies,
  inviteeId: string
): Promise<GroupMember> {
  if (inviteeId === userId) throw new NewChatError("ownAccount", inviteeId);
  const profile = await client
    .sendRequest({
      method: "GET",
      path: buildClientPath`/profile/${inviteeId}`,
      schema: jsonObjectSchema
    })
    .catch((error: unknown) => {
      // A server that does not disclose profiles says nothing about the user.
      if (hasStatus(error, 403)) return {};
      throw hasStatus(error, 400, 404)
        ? new NewChatError("notFound", inviteeId)
        : error;
    });
  return {
    userId: inviteeId,
    name: readString(profile, "displayname") ?? inviteeId,
    avatarUrl: readString(profile, "avatar_url"),
    role: "invited"
  };
}

export async function startMatrixChat(
  dependencies: ContactDependencies,
  peerUserId: string
): Promise<string> {
  const { store, client, userId } = dependencies;
  const [existingRoomId] = await store.read(reader =>
    selectValues<string>(
      reader,
      `SELECT roomId FROM identities CROSS JOIN rooms USING (roomId)
       WHERE contactKey = ? AND membership = 'join' ORDER BY lastEventTs DESC`,
      [`matrix ${peerUserId}`]
    )
  );
  if (existingRoomId) return existingRoomId;

  await fetchInvitee(dependencies, peerUserId);
  const roomId = await createDirectRoom(client, peerUserId, {
    preset: "trusted_private_chat",
    initial_state: [ENCRYPTION_EVENT]
  });
  await addDirectRoom(client, userId, { roomId, peerUserId });
  await dependencies.syncNow();
  await waitForRoom(dependencies, roomId, IS_READY_SQL);
  return roomId;
}

export async function createMatrixGroup(
  dependencies: ContactDependencies,
  name: string,
  userIds: readonly string[]
): Promise<string> {
  // Without a name, a group of two would be classified as a direct chat.
  if (name.trim() === "") throw new Error("name must not be blank");
  const roomId = await createRoom(dependencies.client, {
    preset: "private_chat",
    name: name.trim(),
    invite: userIds,
    initial_state: [ENCRYPTION_EVENT]
  });
  await waitForRoom(
    dependencies,
    roomId,
    `${IS_READY_SQL} AND displayName != ''`
  );
  return roomId;
}
