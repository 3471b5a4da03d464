import { readString } from "../matrix";
import {
  findStateEvent,
  getCreatedTs,
  getRoomAvatarUrl,
  getRoomName,
  joinMemberNames,
  listServiceMemberIds
} from "./room-snapshot";
import type {
  AccountContext,
  ClassifiedRoom,
  Member,
  Peer,
  RoomKind,
  RoomSnapshot
} from "./types";

interface Participants {
  /** The known members other than the user, bots and service members. */
  people: Member[];
  /** Also counts the people that lazy loading omitted. */
  personCount: number;
  botUserId: string | null;
}

function listParticipants(
  room: RoomSnapshot,
  account: AccountContext
): Participants {
  const serviceMemberIds = listServiceMemberIds(room, account.trustedBotIds);
  const otherMembers = room.members.filter(
    member =>
      member.membership !== "unknown" && member.userId !== account.userId
  );
  const people = otherMembers.filter(
    ({ userId }) =>
      !account.trustedBotIds.has(userId) && !serviceMemberIds.includes(userId)
  );
  const omittedMemberCount = Math.max(
    0,
    (room.memberCount ?? 0) - 1 - otherMembers.length
  );
  const bot = otherMembers.find(member =>
    account.trustedBotIds.has(member.userId)
  );
  const personCount = people.length + omittedMemberCount;

  // Lazy loading omits even the bot that created a room, if it has not written lately.
  const creatorId = findStateEvent(room, "m.room.create")?.sender ?? "";
  if (!bot && omittedMemberCount > 0 && account.trustedBotIds.has(creatorId))
    return { people, personCount: personCount - 1, botUserId: creatorId };
  return { people, personCount, botUserId: bot?.userId ?? null };
}

function isCreatedByEither(room: RoomSnapshot, ...userIds: string[]): boolean {
  return userIds.includes(findStateEvent(room, "m.room.create")?.sender ?? "");
}

function getRoomKind(
  room: RoomSnapshot,
  { personCount, botUserId }: Participants,
  account: AccountContext
): RoomKind {
  const roomType = readString(
    findStateEvent(room, "m.room.create")?.content,
    "type"
  );
  if (roomType === "m.space") return "hidden";
  if (
    personCount === 0 &&
    botUserId &&
    isCreatedByEither(room, account.userId, botUserId)
  )
    return "management";
  const isListedOrUnnamed =
    account.directPeerIds.has(room.roomId) || !getRoomName(room);
  return personCount === 1 && isListedOrUnnamed ? "direct" : "group";
}

/** A room that a third party set up or handed over, or a group that shrank to two, must not join the peer's thread. */
function describePeer(
  room: RoomSnapshot,
  userId: string | null,
  account: AccountContext
): Peer {
  const isProven =
    userId &&
    account.directPeerIds.get(room.roomId)?.includes(userId) &&
    isCreatedByEither(room, account.userId, userId);
  return {
    userId,
    contactKey: isProven ? `matrix ${userId}` : null,
    phone: null
  };
}

/** Classifies a room without state from a trusted bridge. */
export function classifyNativeRoom(
  room: RoomSnapshot,
  account: AccountContext
): ClassifiedRoom {
  const participants = listParticipants(room, account);
  const kind = getRoomKind(room, participants, account);
  const peerMember = kind === "direct" ? participants.people[0] : undefined;
  return {
    roomId: room.roomId,
    kind,
    network: "matrix",
    botUserId: kind === "management" ? participants.botUserId : null,
    loginId: null,
    remoteId: null,
    displayName: getRoomName(room) ?? joinMemberNames(participants.people),
    avatarUrl: getRoomAvatarUrl(room) ?? peerMember?.avatarUrl ?? null,
    createdTs: getCreatedTs(room),
    peer:
      kind === "direct"
        ? describePeer(room, peerMember?.userId ?? null, account)
        : null,
    ownGhostIds: []
  };
}
