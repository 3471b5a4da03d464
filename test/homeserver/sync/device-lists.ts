import type { Room } from "../store/room";
import type { SyncContext } from "./context";
import type { DeviceLists } from "./types";

/** The users with `membership` at the client's token and now, while the requester was joined. */
function compareMembers(
  { requester, since }: SyncContext,
  room: Room,
  membership: string
) {
  const getMemberIds = (atPosition?: number) =>
    room.getMembership(requester.user.userId, atPosition) === "join"
      ? room.getMemberIds(membership, atPosition)
      : [];
  const previousIds = getMemberIds(since);
  const currentIds = getMemberIds();
  return {
    previousIds,
    currentIds,
    addedIds: currentIds.filter(userId => !previousIds.includes(userId))
  };
}

function toOptionalList(userIds: string[]): string[] | undefined {
  return userIds.length > 0 ? [...new Set(userIds)] : undefined;
}

/** Like Synapse, considers every shared room, encrypted or not. */
export function buildDeviceLists(context: SyncContext): DeviceLists {
  const { store, requester, since } = context;
  if (since === 0) return {};
  const rooms = [...store.rooms.values()];
  const joined = rooms.map(room => compareMembers(context, room, "join"));
  const invited = rooms.map(room => compareMembers(context, room, "invite"));
  const trackedIds = new Set([
    requester.user.userId,
    ...joined.flatMap(({ currentIds }) => currentIds)
  ]);

  return {
    changed: toOptionalList([
      ...[...trackedIds].filter(
        userId => store.users.get(userId).deviceListPosition > since
      ),
      ...[...joined, ...invited].flatMap(({ addedIds }) => addedIds)
    ]),
    left: toOptionalList(
      joined
        .flatMap(({ previousIds }) => previousIds)
        .filter(userId => !trackedIds.has(userId))
    )
  };
}
