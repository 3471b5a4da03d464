import { groupByKey, listPairs } from "../runtime";

export interface GroupableRoom {
  roomId: string;
  /** Equal for rooms that the user has merged. */
  mergeGroupId: string | null;
  contactKey: string | null;
  normalizedPhone: string | null;
  /** The rooms that must not share a thread with this one. */
  separatedRoomIds: readonly string[];
}

/** Strongest first: a room that matches both sides of a separation joins the stronger match. */
const MATCH_FIELDS = ["mergeGroupId", "contactKey", "normalizedPhone"] as const;

function containsSeparation(rooms: readonly GroupableRoom[]): boolean {
  const roomIds = new Set(rooms.map(room => room.roomId));
  return rooms.some(room =>
    room.separatedRoomIds.some(roomId => roomIds.has(roomId))
  );
}

/**
 * Partitions rooms into threads. Two rooms share a thread only through a chain of
 * manual merges and exact matches, and never if either is separated from the other.
 * The result does not depend on the order of `rooms`: it is sorted by smallest room ID.
 */
export function partitionRooms<Room extends GroupableRoom>(
  rooms: readonly Room[]
): Room[][] {
  const sortedRooms = [...rooms].sort((first, second) =>
    first.roomId < second.roomId ? -1 : 1
  );
  const groupsByRoom = new Map(sortedRooms.map(room => [room, [room]]));

  function joinGroups(first: Room, second: Room) {
    if (groupsByRoom.get(first) === groupsByRoom.get(second)) return;
    const group = [first, second].flatMap(room => groupsByRoom.get(room) ?? []);
    if (containsSeparation(group)) return;
    for (const room of group) groupsByRoom.set(room, group);
  }

  for (const field of MATCH_FIELDS) {
    for (const [value, matchingRooms] of groupByKey(
      sortedRooms,
      room => room[field]
    )) {
      if (value === null) continue;
      for (const [first, second] of listPairs(matchingRooms))
        joinGroups(first, second);
    }
  }
  return [...new Set(groupsByRoom.values())];
}

/** The sorted room IDs of each thread. */
export function groupRooms(rooms: readonly GroupableRoom[]): string[][] {
  return partitionRooms(rooms).map(group =>
    group.map(room => room.roomId).sort()
  );
}
