import { groupByKey } from "../runtime";

export interface GroupableRoom {
  roomId: string;
  contactKey: string | null;
  normalizedPhone: string | null;
}

/**
 * Partitions rooms into threads. Two rooms share a thread only through a chain
 * of exact matches: the same remote contact or the same phone number.
 */
export function groupRooms(rooms: readonly GroupableRoom[]): string[][] {
  const groupsByRoomId = new Map(rooms.map(({ roomId }) => [roomId, [roomId]]));

  for (const matchField of ["contactKey", "normalizedPhone"] as const) {
    for (const [matchKey, matchingRooms] of groupByKey(
      rooms,
      room => room[matchField]
    )) {
      if (matchKey === null) continue;
      const mergedGroup = [
        ...new Set(
          matchingRooms.flatMap(
            ({ roomId }) => groupsByRoomId.get(roomId) ?? []
          )
        )
      ];
      for (const roomId of mergedGroup) groupsByRoomId.set(roomId, mergedGroup);
    }
  }
  return [...new Set(groupsByRoomId.values())].map(roomIds => roomIds.sort());
}
