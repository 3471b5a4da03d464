import {
  findActionRefusal,
  UNRESTRICTED_FEATURES,
  type Message,
  type RelationAction,
  type RoomFeatures,
  type TimelineService
} from "@sheaf/core/messages";
import { queryOptions, useQueries, useQuery } from "@tanstack/react-query";
import { useCurrentTime, useSession } from "../../app/hooks";

function getFeaturesQuery(timeline: TimelineService, roomId: string) {
  return queryOptions({
    queryKey: ["thread", roomId, "features"],
    queryFn: () => timeline.getRoomFeatures(roomId)
  });
}

/** Keeps the features of `rooms` loaded, so that a sheet opens with its final options. */
export function usePreloadedRoomFeatures(
  rooms: readonly { roomId: string }[]
): void {
  const { timeline } = useSession();
  useQueries({
    queries: rooms.map(({ roomId }) => getFeaturesQuery(timeline, roomId))
  });
}

/** Unrestricted until loaded. The outbox checks every event again. */
export function useRoomFeatures(roomId: string): RoomFeatures {
  const { timeline } = useSession();
  const { data } = useQuery(getFeaturesQuery(timeline, roomId));
  return data ?? UNRESTRICTED_FEATURES;
}

/** Returns a function that tells why an action on a message of `roomId` is unavailable. */
export function useActionRefusalFinder(roomId: string) {
  const context = {
    features: useRoomFeatures(roomId),
    userId: useSession().account.userId,
    nowTs: useCurrentTime()
  };
  return (action: RelationAction, message: Message) =>
    findActionRefusal(action, message, context);
}
