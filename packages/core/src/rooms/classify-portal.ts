import {
  getPeerRemoteId,
  identifyPortalGhosts,
  includesMatrixUser,
  readPortalPhoneNumber,
  removeBridgeSuffix,
  type Portal
} from "../bridges";
import { readObject } from "../matrix";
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

const WHATSAPP_STATUS_CHANNEL_ID = "status@broadcast";

function areAllMembersKnown(room: RoomSnapshot): boolean {
  return room.members.length >= (room.memberCount ?? 0);
}

function describeDeclaredPeer(
  room: RoomSnapshot,
  portal: Portal,
  peerUserId: string | null
): Peer {
  const contactId = getPeerRemoteId(portal) ?? peerUserId;
  return {
    userId: peerUserId,
    contactKey: contactId && `${portal.botUserId} ${contactId}`,
    phone: readPortalPhoneNumber(portal, findStateEvent(room, "m.room.topic"))
  };
}

/** An unnamed portal with one other person looks like a direct chat, but is never merged. */
function inferPeer(
  room: RoomSnapshot,
  portal: Portal,
  people: Member[]
): Peer | null {
  const [person, ...furtherPeople] = people;
  const isDeclaredGroup =
    portal.roomType ?? getRoomName(room) ?? portal.channelName;
  if (
    !person ||
    furtherPeople.length > 0 ||
    !areAllMembersKnown(room) ||
    isDeclaredGroup
  )
    return null;
  return { userId: person.userId, contactKey: null, phone: null };
}

function getPortalKind(portal: Portal, peer: Peer | null): RoomKind {
  if (
    portal.roomType?.endsWith("space") ||
    portal.channelId === WHATSAPP_STATUS_CHANNEL_ID
  )
    return "hidden";
  return peer ? "direct" : "group";
}

/** The portal's ghosts, of which none is the user's own if it may be another Matrix user's. */
function identifyGhosts(
  room: RoomSnapshot,
  portal: Portal,
  account: AccountContext
) {
  const selectThirdParties = (userIds: string[]) =>
    userIds.filter(
      userId => userId !== account.userId && userId !== portal.botUserId
    );
  const memberIds = selectThirdParties(
    room.members.map(member => member.userId)
  );
  const powerLevels = readObject(
    findStateEvent(room, "m.room.power_levels")?.content,
    "users"
  );
  // A group's service members include the ghost of whoever bridged it first, who may be an omitted member.
  const serviceMemberIds =
    portal.loginId || areAllMembersKnown(room)
      ? listServiceMemberIds(room, account.trustedBotIds)
      : [];
  const ghosts = identifyPortalGhosts(portal, {
    memberIds,
    serviceMemberIds: selectThirdParties(serviceMemberIds),
    powerLevelUserIds: selectThirdParties(Object.keys(powerLevels ?? {}))
  });

  const isOwnLogin = account.logins.some(
    ({ botUserId, loginId }) =>
      botUserId === portal.botUserId && loginId === portal.loginId
  );
  const isOwnPortal =
    isOwnLogin || !includesMatrixUser(portal, ghosts, memberIds);
  return {
    ...ghosts,
    ownGhostIds: isOwnPortal ? ghosts.ownGhostIds : [],
    isOwnPortal
  };
}

export function classifyPortal(
  room: RoomSnapshot,
  portal: Portal,
  account: AccountContext
): ClassifiedRoom {
  const { peerUserId, ownGhostIds, isOwnPortal } = identifyGhosts(
    room,
    portal,
    account
  );
  const excludedUserIds = [account.userId, portal.botUserId, ...ownGhostIds];
  const people = room.members.filter(
    ({ userId }) => !excludedUserIds.includes(userId)
  );
  // Another user's direct chat is a group to their guest, and must not take the guest's replies to that contact.
  const peer =
    portal.roomType === "dm" && isOwnPortal
      ? describeDeclaredPeer(room, portal, peerUserId)
      : inferPeer(room, portal, people);
  const peerMember = room.members.find(
    member => member.userId === peer?.userId
  );
  const kind = getPortalKind(portal, peer);

  return {
    roomId: room.roomId,
    kind,
    network: portal.network,
    botUserId: portal.botUserId,
    loginId: portal.loginId,
    remoteId: portal.channelId,
    displayName: removeBridgeSuffix(
      getRoomName(room) ??
        peerMember?.displayName ??
        portal.channelName ??
        joinMemberNames(people)
    ),
    avatarUrl:
      getRoomAvatarUrl(room) ??
      peerMember?.avatarUrl ??
      portal.channelAvatarUrl,
    createdTs: getCreatedTs(room),
    peer: kind === "direct" ? peer : null,
    ownGhostIds
  };
}
