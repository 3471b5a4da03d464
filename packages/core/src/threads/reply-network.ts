import type { Network } from "../bridges";
import { findMaxBy } from "../runtime";
import type { ReplyRoute, ThreadRoom } from "./types";

type RoutableRoom = Pick<
  ThreadRoom,
  "roomId" | "network" | "bridgeState" | "lastEventTs" | "lastInboundTs"
>;

export function findLastInboundRoom<Room extends RoutableRoom>(
  rooms: readonly Room[]
): Room | undefined {
  return findMaxBy(rooms, room => room.lastInboundTs);
}

function findActiveRoom(
  rooms: readonly RoutableRoom[]
): RoutableRoom | undefined {
  return (
    findLastInboundRoom(rooms) ?? findMaxBy(rooms, room => room.lastEventTs)
  );
}

/**
 * Routes a reply to the pinned network, or else to the network of the latest
 * inbound message. If that network is not connected the route is blocked: a
 * reply never changes network unless the user chooses so.
 */
export function selectReplyNetwork(
  rooms: readonly RoutableRoom[],
  pinnedNetwork: Network | null
): ReplyRoute {
  const network = pinnedNetwork ?? findActiveRoom(rooms)?.network;
  const networkRooms = rooms.filter(room => room.network === network);
  const connectedRoom = findActiveRoom(
    networkRooms.filter(room => room.bridgeState === "connected")
  );
  const room = connectedRoom ?? findActiveRoom(networkRooms);
  if (!room) throw new Error(`rooms has no room on network ${network}`);

  return {
    status: connectedRoom ? "ready" : "blocked",
    mode: pinnedNetwork ? "pinned" : "auto",
    network: room.network,
    roomId: room.roomId
  };
}
