import type { TimelineCursor } from "@sheaf/core/messages";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useSession } from "../../app/hooks";

type PageParameter =
  { cursor: TimelineCursor | null } | { aroundEventId: string };

/** A newer page is the one around the newest loaded message, so it overlaps its neighbour. */
export function useTimelinePages(
  threadId: string,
  openedEventId?: string | null
) {
  const { timeline } = useSession();
  const initialPageParam: PageParameter = openedEventId
    ? { aroundEventId: openedEventId }
    : { cursor: null };
  return useInfiniteQuery({
    queryKey: ["thread", threadId, "timeline", openedEventId],
    queryFn: ({ pageParam }) =>
      "cursor" in pageParam
        ? timeline.getTimelinePage(threadId, pageParam.cursor)
        : timeline.getTimelinePageAround(threadId, pageParam.aroundEventId),
    initialPageParam,
    getNextPageParam: ({ nextCursor }) => nextCursor && { cursor: nextCursor },
    getPreviousPageParam({ hasNewerMessages, messages }) {
      const aroundEventId = messages[0]?.eventId;
      return hasNewerMessages && aroundEventId ? { aroundEventId } : null;
    },
    gcTime: 0
  });
}
