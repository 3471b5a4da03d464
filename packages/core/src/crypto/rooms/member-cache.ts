import {
  fetchRoomMembers,
  parseSyncedRoom,
  type MatrixClient,
  type StateEvent,
  type SyncResponse
} from "../../matrix";
import { listStateEvents } from "../../rooms";

/** The complete member lists of the rooms that this device encrypts for. Sync reports only some members. */
export interface MemberCache {
  getMembers(roomId: string): Promise<StateEvent[]>;
  /** Forgets each list that `response` may have changed. */
  invalidateChangedRooms(response: SyncResponse): void;
}

function mayChangeMembers({ rooms }: SyncResponse, roomId: string): boolean {
  if (roomId in rooms.leave) return true;
  if (!(roomId in rooms.join)) return false;
  const room = parseSyncedRoom(roomId, "join", rooms.join[roomId]);
  return (
    room.timeline.limited === true ||
    listStateEvents(room).some(event => event.type === "m.room.member")
  );
}

export function createMemberCache(client: MatrixClient): MemberCache {
  // Holds promises, so that a change during a request also discards its result.
  const membersByRoomId = new Map<string, Promise<StateEvent[]>>();

  return {
    async getMembers(roomId) {
      const members =
        membersByRoomId.get(roomId) ?? fetchRoomMembers(client, roomId);
      membersByRoomId.set(roomId, members);
      try {
        return await members;
      } catch (error) {
        membersByRoomId.delete(roomId);
        throw error;
      }
    },

    invalidateChangedRooms(response) {
      for (const roomId of membersByRoomId.keys()) {
        if (mayChangeMembers(response, roomId)) membersByRoomId.delete(roomId);
      }
    }
  };
}
