import type { Thread } from "@sheaf/core/threads";
import { useEffect } from "react";
import { useIsServerReachable } from "../../../app/hooks";
import { useStatusRefresh } from "../useBridges";

const STATUS_MAX_AGE_MS = 5 * 60 * 1000;

/** Asks the bridge that blocks the thread's replies whether it has recovered without a notice. */
export function useBlockedRouteCheck({ replyRoute, rooms }: Thread): void {
  const isReachable = useIsServerReachable();
  const { mutate: refreshStatus } = useStatusRefresh();
  const botUserId = rooms.find(
    room => room.roomId === replyRoute.roomId
  )?.botUserId;
  const isBlocked = replyRoute.status === "blocked";

  useEffect(() => {
    if (isBlocked && isReachable && botUserId)
      refreshStatus({ botUserIds: [botUserId], maxAgeMs: STATUS_MAX_AGE_MS });
  }, [isBlocked, isReachable, botUserId, refreshStatus]);
}
