import { getLocalpart, getServerName } from "../matrix";
import { findGhost, getDefaultGhostId, isDefaultGhostId } from "./ghost-id";
import { getPeerRemoteId, type Portal } from "./portal";

export interface PortalMembers {
  /** The known members, without the user and the bot. Lazy loading can omit some. */
  memberIds: string[];
  /** From `io.element.functional_members`, without the bot. */
  serviceMemberIds: string[];
  /** The users with an entry in the power levels, without the user and the bot. */
  powerLevelUserIds: string[];
}

export interface PortalGhosts {
  /** The other person of a direct chat. */
  peerUserId: string | null;
  /** The ghosts that send what the user writes in the network's own app. */
  ownGhostIds: string[];
}

/**
 * Google Messages names neither side in its bridge state. Remote participants
 * have a power level entry, and the user's own ghost has none.
 */
function identifyGoogleMessagesGhosts(
  portal: Portal,
  members: PortalMembers
): PortalGhosts {
  const isGhost = (userId: string) =>
    isDefaultGhostId(portal.botUserId, userId);
  const participantIds = members.powerLevelUserIds.filter(isGhost);
  if (!participantIds[0]) return { peerUserId: null, ownGhostIds: [] };

  const hasSinglePeer = portal.roomType === "dm" && participantIds.length === 1;
  return {
    peerUserId: hasSinglePeer ? participantIds[0] : null,
    ownGhostIds: members.memberIds.filter(
      userId => isGhost(userId) && !participantIds.includes(userId)
    )
  };
}

function findPeerGhost(
  portal: Portal,
  localMemberIds: string[],
  ownGhostIds: string[]
): string | null {
  const remoteId = getPeerRemoteId(portal);
  if (remoteId) {
    return (
      findGhost(localMemberIds, remoteId) ??
      getDefaultGhostId(portal.botUserId, remoteId)
    );
  }
  const [candidateId, ...furtherCandidateIds] = localMemberIds.filter(
    userId =>
      isDefaultGhostId(portal.botUserId, userId) &&
      !ownGhostIds.includes(userId)
  );
  return candidateId && furtherCandidateIds.length === 0 ? candidateId : null;
}

const isLidGhost = (userId: string) => getLocalpart(userId).includes("_lid-");

export function identifyPortalGhosts(
  portal: Portal,
  members: PortalMembers
): PortalGhosts {
  if (portal.protocolId.startsWith("gmessages"))
    return identifyGoogleMessagesGhosts(portal, members);

  const serverName = getServerName(portal.botUserId);
  const localMemberIds = members.memberIds.filter(
    userId => getServerName(userId) === serverName
  );
  const ownGhostIds = [...members.serviceMemberIds];
  if (portal.loginId) {
    ownGhostIds.push(
      findGhost(localMemberIds, portal.loginId) ??
        getDefaultGhostId(portal.botUserId, portal.loginId)
    );
  }
  if (portal.roomType !== "dm") return { peerUserId: null, ownGhostIds };

  const peerUserId = findPeerGhost(portal, localMemberIds, ownGhostIds);
  // The user's WhatsApp LID does not follow from the login ID. Beside a peer that is
  // still addressed by phone number, a LID ghost could be that peer, mid-migration.
  if (portal.network === "whatsapp" && peerUserId && isLidGhost(peerUserId)) {
    ownGhostIds.push(
      ...localMemberIds.filter(
        userId => userId !== peerUserId && isLidGhost(userId)
      )
    );
  }
  return { peerUserId, ownGhostIds };
}

/** Whether one of `memberIds` is named unlike the bridge's ghosts, and so is a person on Matrix. */
export function includesMatrixUser(
  { botUserId }: Portal,
  { peerUserId, ownGhostIds }: PortalGhosts,
  memberIds: readonly string[]
): boolean {
  const getNamespace = (userId: string) =>
    `${getLocalpart(userId).split("_")[0]}:${getServerName(userId)}`;
  const ghostNamespaces = [peerUserId ?? [], ownGhostIds]
    .flat()
    .map(getNamespace);
  // A sole member is the peer, whatever the operator has named it.
  return (
    memberIds.length > 1 &&
    memberIds.some(
      userId =>
        !isDefaultGhostId(botUserId, userId) &&
        !ghostNamespaces.includes(getNamespace(userId))
    )
  );
}
