import type { Room } from "../store/room";
import type { SyncContext } from "./context";
import type { DeviceLists } from "./types";

/** Empty unless `userId` is one of the joined members. */
function getJoinedIdsSeenBy(
  userId: string,
  room: Room,
  atPosition?: number
): string[] {
  return room.getMembership(userId, atPosition) === "join"
    ? room.getMemberIds("join", atPosition)
    : [];
}

function toOptionalList(userIds: string[]): string[] | undefined {
  return userIds.length > 0 ? [...new Set(userIds)] : undefined;
}

/** Like Synapse, considers every shared room, encrypted or not. */
export function buildDeviceLists({
  store,
  requester,
  since
}: SyncContext): DeviceLists {
  if (since === 0) return {};
  const { userId } = requester.user;
  const memberships = [...store.rooms.values()].map(room => ({
    previousIds: getJoinedIdsSeenBy(userId, room, since),
    currentIds: getJoinedIdsSeenBy(userId, room)
  }));
  const trackedIds = new Set([
    userId,
    ...memberships.flatMap(({ currentIds }) => currentIds)
  ]);

  const updatedIds = [...trackedIds].filter(
    id => store.users.get(id).deviceListPosition > since
  );
  const newlyJoinedIds = memberships.flatMap(({ previousIds, currentIds }) =>
    currentIds.filter(id => !previousIds.includes(id))
  );
  const departedIds = memberships.flatMap(({ previousIds }) =>
    previousIds.filter(id => !trackedIds.has(id))
  );
  return {
    changed: toOptionalList([...updatedIds, ...newlyJoinedIds]),
    left: toOptionalList(departedIds)
  };
}
