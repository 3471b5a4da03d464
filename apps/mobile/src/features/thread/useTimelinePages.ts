import type { Thread } from "@sheaf/core/threads";
import {
  replaceEqualDeep,
  useInfiniteQuery,
  type InfiniteData
} from "@tanstack/react-query";
import { useEffect, useId, useMemo, useState } from "react";
import { useSession } from "../../app/hooks";
import {
  loadPage,
  needsRefresh,
  type LoadedPage,
  type PageParameter
} from "./timeline-pages";

/** A newer page is the one around the newest loaded message, so it overlaps its neighbour. */
export function useTimelinePages(
  threadId: string,
  rooms: Thread["rooms"],
  openedEventId?: string | null
) {
  const { timeline } = useSession();
  // The pages depend on the scroll position, so two lists of one thread must not share them.
  const listId = useId();
  const [visiblePageIndexes, setVisiblePageIndexes] = useState([0]);
  const roomsKey = rooms
    .map(room => room.roomId)
    .sort()
    .join();
  const initialPageParam: PageParameter = openedEventId
    ? { index: 0, aroundEventId: openedEventId }
    : { index: 0, cursor: null };

  const query = useInfiniteQuery({
    queryKey: ["thread", threadId, "timeline", openedEventId, listId],
    queryFn({ client, queryKey, pageParam }) {
      const pages =
        client.getQueryData<InfiniteData<LoadedPage>>(queryKey)?.pages ?? [];
      const pageWindow = { pages, visiblePageIndexes, roomsKey };
      return loadPage({ timeline, threadId }, pageWindow, pageParam);
    },
    initialPageParam,
    getNextPageParam: ({ nextCursor }, pages) =>
      nextCursor && { index: pages.length, cursor: nextCursor },
    getPreviousPageParam({ hasNewerMessages, messages }) {
      const aroundEventId = messages[0]?.eventId;
      return hasNewerMessages && aroundEventId
        ? { index: 0, aroundEventId }
        : null;
    },
    gcTime: 0
  });
  const { data, isFetching, isError, refetch } = query;
  const pages = useMemo(() => data?.pages ?? [], [data]);

  const shouldRefetch =
    !isFetching &&
    !isError &&
    needsRefresh({ pages, visiblePageIndexes, roomsKey });
  useEffect(() => {
    if (shouldRefetch) void refetch({ cancelRefetch: false });
  }, [shouldRefetch, data, refetch]);

  function setVisibleKeys(itemKeys: readonly string[]) {
    const indexes = pages.flatMap((page, index) =>
      page.messages.some(({ key }) => itemKeys.includes(key)) ? index : []
    );
    if (indexes.length > 0)
      setVisiblePageIndexes(replaceEqualDeep(visiblePageIndexes, indexes));
  }

  return { query, pages, setVisibleKeys };
}
