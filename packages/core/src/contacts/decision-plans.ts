import type { PreferenceChange, RoomPreferences, ThreadRoom } from "../threads";

export interface DecisionRoom extends Pick<
  ThreadRoom,
  "roomId" | "botUserId" | "handle"
> {
  record: RoomPreferences;
}

/** A portal names no user, because a bridge can give the same person a new ghost. */
export function getMatrixPeerId({
  botUserId,
  handle
}: DecisionRoom): string | null {
  return botUserId ? null : handle;
}

function createMergeValues(room: DecisionRoom, mergeGroupId: string) {
  return { mergeGroupId, mergedUserId: getMatrixPeerId(room) };
}

function addSeparations(
  { record }: DecisionRoom,
  otherRooms: readonly DecisionRoom[]
): string[] {
  return [
    ...new Set([
      ...record.separatedRoomIds,
      ...otherRooms.map(room => room.roomId)
    ])
  ];
}

/** An explicit merge also removes the separations between its rooms. */
export function planMerge(
  rooms: readonly DecisionRoom[],
  mergeGroupId: string
): PreferenceChange[] {
  const roomIds = new Set(rooms.map(room => room.roomId));
  return rooms.map(room => ({
    roomId: room.roomId,
    values: {
      ...createMergeValues(room, mergeGroupId),
      separatedRoomIds: room.record.separatedRoomIds.filter(
        otherId => !roomIds.has(otherId)
      )
    }
  }));
}

/** One side of a rejection. Each side records the other, so either one's account data is enough. */
export function planSeparation(
  rooms: readonly DecisionRoom[],
  otherRooms: readonly DecisionRoom[]
): PreferenceChange[] {
  return rooms.map(room => ({
    roomId: room.roomId,
    values: { separatedRoomIds: addSeparations(room, otherRooms) }
  }));
}

/**
 * Each side gets a merge group of its own, because its rooms may have been linked
 * only through the other side. A shared nickname stays with `remainingRooms`.
 */
export function planUnmerge(
  detachedRooms: readonly DecisionRoom[],
  remainingRooms: readonly DecisionRoom[],
  createGroupId: () => string
): PreferenceChange[] {
  const detachedGroupId = createGroupId();
  const remainingGroupId = createGroupId();
  const remainingNicknames = remainingRooms.map(room => room.record.nickname);
  return [
    ...detachedRooms.map(room => ({
      roomId: room.roomId,
      values: {
        ...createMergeValues(room, detachedGroupId),
        separatedRoomIds: addSeparations(room, remainingRooms),
        nickname: remainingNicknames.includes(room.record.nickname)
          ? null
          : room.record.nickname
      }
    })),
    ...remainingRooms.map(room => ({
      roomId: room.roomId,
      values: {
        ...createMergeValues(room, remainingGroupId),
        separatedRoomIds: addSeparations(room, detachedRooms)
      }
    }))
  ];
}
