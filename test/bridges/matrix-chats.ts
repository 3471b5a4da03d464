import {
  createChat,
  createMemberLookup,
  type DirectChat,
  type GroupChat,
  type InviteOptions
} from "./chat";
import type { MatrixUser } from "./matrix-user";
import { RoomMember } from "./room-member";

interface MatrixDirectChatOptions extends InviteOptions {
  user: MatrixUser;
  contact: MatrixUser;
}

interface MatrixGroupChatOptions extends InviteOptions {
  user: MatrixUser;
  /** The first member creates the room. `getMember` finds each by display name. */
  members: MatrixUser[];
  name?: string;
  avatarUrl?: string;
}

/** A direct chat without a bridge, which `contact` starts. */
export async function createMatrixDirectChat({
  user,
  contact,
  acceptInvite = true
}: MatrixDirectChatOptions): Promise<DirectChat> {
  const roomId = await contact.createRoom({
    preset: "trusted_private_chat",
    is_direct: true,
    invite: [user.userId]
  });
  const creator = new RoomMember(contact, roomId);
  const chat = createChat({
    reader: creator,
    user: new RoomMember(user, roomId)
  });
  if (acceptInvite) {
    await user.addDirectRoom(contact.userId, roomId);
    await chat.user.join();
  }
  return { ...chat, contact: creator };
}

export async function createMatrixGroupChat({
  user,
  members,
  name,
  avatarUrl,
  acceptInvite = true
}: MatrixGroupChatOptions): Promise<GroupChat> {
  const [creator, ...invitees] = members;
  if (!creator) throw new Error("members must not be empty");
  const roomId = await creator.createRoom({
    name,
    invite: [...invitees, user].map(({ userId }) => userId),
    initial_state: avatarUrl
      ? [{ type: "m.room.avatar", content: { url: avatarUrl } }]
      : []
  });

  const membersByName = new Map<string, RoomMember>();
  for (const matrixUser of members) {
    const member = new RoomMember(matrixUser, roomId);
    await member.join();
    membersByName.set(
      String((await matrixUser.getProfile()).displayname),
      member
    );
  }
  const chat = createChat({
    reader: new RoomMember(creator, roomId),
    user: new RoomMember(user, roomId)
  });
  if (acceptInvite) await chat.user.join();
  return { ...chat, getMember: createMemberLookup(membersByName) };
}
