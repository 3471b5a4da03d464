import { removeBridgeSuffix } from "../bridges";
import { fetchRoomMembers } from "../matrix";
import { createMemberRow, type Member } from "../rooms";
import { readOwnUserId, selectValues, type Reader } from "../storage";
import type { ContactDependencies } from "./dependencies";
import type { GroupMember } from "./types";

const ROLE_ORDER: GroupMember["role"][] = ["self", "member", "invited"];

function getRole(
  { userId, membership }: Member,
  ownUserId: string
): GroupMember["role"] {
  if (userId === ownUserId) return "self";
  return membership === "invite" ? "invited" : "member";
}

/** The people among `members`: neither the bridge's bot nor the user's own ghosts. */
async function listPeople(
  reader: Reader,
  roomId: string,
  members: readonly Member[]
): Promise<GroupMember[]> {
  const ownUserId = await readOwnUserId(reader);
  const hiddenUserIds = await selectValues<string | null>(
    reader,
    "SELECT botUserId FROM rooms WHERE roomId = ? UNION SELECT userId FROM own_ghosts",
    [roomId]
  );
  const collator = new Intl.Collator();
  return members
    .filter(
      ({ userId, membership }) =>
        ["join", "invite"].includes(membership) &&
        !hiddenUserIds.includes(userId)
    )
    .map(member => ({
      userId: member.userId,
      name: removeBridgeSuffix(member.displayName ?? member.userId),
      avatarUrl: member.avatarUrl,
      role: getRole(member, ownUserId)
    }))
    .sort(
      (first, second) =>
        ROLE_ORDER.indexOf(first.role) - ROLE_ORDER.indexOf(second.role) ||
        collator.compare(first.name, second.name)
    );
}

export async function readGroupMembers(
  reader: Reader,
  roomId: string
): Promise<GroupMember[]> {
  const members = await reader.selectRows<Member>(
    "SELECT * FROM members WHERE roomId = ?",
    [roomId]
  );
  return listPeople(reader, roomId, members);
}

export async function fetchGroupMembers(
  { store, client }: ContactDependencies,
  roomId: string
): Promise<GroupMember[]> {
  const members = (await fetchRoomMembers(client, roomId)).map(event =>
    createMemberRow(roomId, event)
  );
  return store.read(reader => listPeople(reader, roomId, members));
}
