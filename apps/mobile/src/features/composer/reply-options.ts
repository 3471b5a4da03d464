import type { Network } from "@sheaf/core/bridges";
import { formatHandle, type ThreadRoom } from "@sheaf/core/threads";

export interface ReplyOption {
  network: Network;
  /** The phone number, Matrix ID or name under which the person is reached. */
  handle: string;
  isConnected: boolean;
}

export function formatRoomHandle({ handle, displayName }: ThreadRoom): string {
  return handle === null ? displayName : formatHandle(handle);
}

/** One option per network, in an order that does not change when a message arrives. */
export function listReplyOptions(rooms: readonly ThreadRoom[]): ReplyOption[] {
  const networks = [...new Set(rooms.map(room => room.network))].sort();
  return networks.map(network => {
    const networkRooms = rooms.filter(room => room.network === network);
    const handles = networkRooms.map(formatRoomHandle);
    return {
      network,
      handle: [...new Set(handles)].join(", "),
      isConnected: networkRooms.some(room => room.bridgeState === "connected")
    };
  });
}
