import {
  getBridgeDefaults,
  isDefaultGhostId,
  readBridges,
  readTrustedBotIds,
  type Network
} from "../bridges";
import type { Reader } from "../storage";
import { QUEUE_ORDER_SQL, type JoinStatus } from "./queue-entries";
import type { Invite } from "./types";

export interface StoredInvite extends Invite {
  /** Null unless a trusted bridge sent the invite. */
  network: Network | null;
  isSpace: boolean;
  /** Null unless the room is in the join queue. */
  status: JoinStatus | null;
}

type InviteRow = Omit<StoredInvite, "network" | "isDirect" | "isSpace"> &
  Record<"isDirect" | "isSpace", number>;

/** The pending invites, in the order of the join queue. */
export async function readInvites(reader: Reader): Promise<StoredInvite[]> {
  const rows = await reader.selectRows<InviteRow>(
    `SELECT rooms.roomId, status, kind = 'hidden' AS isSpace,
       invite.sender AS inviterId, inviter.displayName AS inviterName,
       json_extract(invite.content, '$.is_direct') IS 1 AS isDirect,
       (SELECT nullif(CAST(json_extract(content, '$.name') AS TEXT), '') FROM room_state
        WHERE roomId = rooms.roomId AND type = 'm.room.name' AND stateKey = '') AS roomName
     FROM rooms LEFT JOIN join_queue USING (roomId)
     CROSS JOIN room_state AS invite ON invite.roomId = rooms.roomId
       AND invite.type = 'm.room.member' AND invite.stateKey = (SELECT userId FROM account)
     LEFT JOIN members AS inviter ON inviter.roomId = rooms.roomId AND inviter.userId = invite.sender
     WHERE rooms.membership = 'invite' ${QUEUE_ORDER_SQL}`
  );
  if (rows.length === 0) return [];

  const trustedBotIds = await readTrustedBotIds(reader);
  const bridges = await readBridges(reader);
  function findNetwork(inviterId: string): Network | null {
    // A ghost's name proves something only where an installed bridge reserves it.
    const bridge = bridges.find(
      ({ botUserId }) =>
        botUserId === inviterId ||
        (getBridgeDefaults(botUserId) && isDefaultGhostId(botUserId, inviterId))
    );
    if (bridge) return bridge.network;
    return trustedBotIds.has(inviterId)
      ? (getBridgeDefaults(inviterId)?.network ?? null)
      : null;
  }

  return rows.map(row => ({
    ...row,
    network: findNetwork(row.inviterId),
    isDirect: Boolean(row.isDirect),
    isSpace: Boolean(row.isSpace)
  }));
}
