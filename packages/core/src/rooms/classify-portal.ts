import {
  getPeerRemoteId,
  identifyPortalGhosts,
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
  const areAllMembersKnown = room.members.length >= (room.memberCount ?? 0);
  const isDeclaredGroup =
    portal.roomType ?? getRoomName(room) ?? portal.channelName;
  if (
    !person ||
    furtherPeople.length > 0 ||
    !areAllMembersKnown ||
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

export function classifyPortal(
  room: RoomSnapshot,
  portal: Portal,
  account: AccountContext
): ClassifiedRoom {
  const isThirdParty = (userId: string) =>
    userId !== account.userId && userId !== portal.botUserId;
  const powerLevels = readObject(
    findStateEvent(room, "m.room.power_levels")?.content,
    "users"
  );
  const { peerUserId, ownGhostIds } = identifyPortalGhosts(portal, {
    memberIds: room.members.map(member => member.userId).filter(isThirdParty),
    serviceMemberIds: listServiceMemberIds(room, account.trustedBotIds).filter(
      isThirdParty
    ),
    powerLevelUserIds: Object.keys(powerLevels ?? {}).filter(isThirdParty)
  });

  const people = room.members.filter(
    ({ userId }) => isThirdParty(userId) && !ownGhostIds.includes(userId)
  );
  const peer =
    portal.roomType === "dm"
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
