import {
  findActionRefusal,
  UNRESTRICTED_FEATURES,
  type Message,
  type RelationAction,
  type RoomFeatures
} from "@sheaf/core/messages";
import { useQuery } from "@tanstack/react-query";
import { useCurrentTime, useSession } from "../../app/hooks";

/** Unrestricted until loaded. The outbox checks every event again. */
export function useRoomFeatures(roomId: string): RoomFeatures {
  const { timeline } = useSession();
  const { data } = useQuery({
    queryKey: ["thread", roomId, "features"],
    queryFn: () => timeline.getRoomFeatures(roomId)
  });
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
