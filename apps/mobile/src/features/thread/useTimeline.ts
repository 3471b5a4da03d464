import { TIMELINE_PAGE_SIZE, type TimelinePage } from "@sheaf/core/messages";
import { removeDuplicates } from "@sheaf/core/runtime";
import type { Thread } from "@sheaf/core/threads";
import { useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useSession, useSyncStatus } from "../../app/hooks";
import { buildTimelineItems } from "./timeline-items";
import { useNextPage } from "./useNextPage";
import { useOpeningUnreadState } from "./useOpeningUnreadState";
import { useTimelinePages } from "./useTimelinePages";

/** The most pages that opening a thread reads in search of its first unread message. */
const MAX_INITIAL_PAGE_COUNT = 10;

/** The most pages that a jump to a quoted message loads. */
const MAX_SEEK_PAGE_COUNT = 40;

/** The state of the messages above the oldest one shown. */
export type HistoryStatus = "idle" | "loading" | "offline" | "failed";

function containsMessage(pages: TimelinePage[], messageKey: string): boolean {
  return pages.some(page =>
    page.messages.some(message => message.key === messageKey)
  );
}

/** Has `messageCount` messages downloaded. They reach the screen through the database. */
function useRemoteHistory(
  threadId: string,
  messageCount: number,
  aroundEventId?: string
) {
  const { sync } = useSession();
  const { phase } = useSyncStatus();
  const isOnline = phase !== "offline" && phase !== "unreachable";
  const query = useQuery({
    queryKey: ["history", threadId, messageCount, aroundEventId],
    queryFn: () =>
      sync.fetchHistory(threadId, messageCount, aroundEventId).then(() => null),
    enabled: isOnline,
    staleTime: 0,
    gcTime: 0
  });

  function getStatus(): HistoryStatus {
    if (!isOnline) return "offline";
    if (query.isFetching) return "loading";
    return query.isError ? "failed" : "idle";
  }

  return { status: getStatus(), retry: () => void query.refetch() };
}

/** Unlike `thread.id`, it changes only when its room leaves the thread, so a merge does not reload the list. */
function useStableThreadId({ id, rooms }: Thread): string {
  const [threadId, setThreadId] = useState(id);
  if (!rooms.some(room => room.roomId === threadId)) setThreadId(id);
  return threadId;
}

/**
 * The newest messages of `thread`, or those around `openedEventId`, in a window
 * that `loadOlderMessages` and `loadNewerMessages` extend.
 */
export function useTimeline(thread: Thread, openedEventId?: string | null) {
  const threadId = useStableThreadId(thread);
  const { unread, ...unreadState } = useOpeningUnreadState(thread);
  // The marker would scroll the list away from the opened message.
  const firstUnreadKey =
    openedEventId === undefined ? unreadState.firstUnreadKey : null;
  const [requestedPageCount, setRequestedPageCount] = useState(1);
  const { query, pages, setVisibleKeys } = useTimelinePages(
    threadId,
    thread.rooms,
    openedEventId
  );
  const remoteHistory = useRemoteHistory(
    threadId,
    requestedPageCount * TIMELINE_PAGE_SIZE,
    openedEventId ?? undefined
  );

  const { data, hasNextPage } = query;
  const isSeekingUnread =
    hasNextPage &&
    firstUnreadKey !== null &&
    pages.length < MAX_INITIAL_PAGE_COUNT &&
    !containsMessage(pages, firstUnreadKey);
  useNextPage(query, isSeekingUnread || pages.length < requestedPageCount);

  const [hasLoaded, setHasLoaded] = useState(false);
  if (!hasLoaded && data && !isSeekingUnread) setHasLoaded(true);

  const items = useMemo(
    () =>
      buildTimelineItems(
        removeDuplicates(
          pages.flatMap(page => page.messages),
          message => message.key
        ),
        removeDuplicates(
          pages.flatMap(page => page.membershipChanges),
          change => change.eventId
        ),
        { messageKey: firstUnreadKey, unreadCount: unread }
      ),
    [pages, firstUnreadKey, unread]
  );
  const endsAtRemoteHistory = !hasNextPage && pages.at(-1)?.hasRemoteHistory;
  const canLoadOlderMessages =
    !query.isError &&
    (hasNextPage || (endsAtRemoteHistory && remoteHistory.status === "idle"));

  return {
    items,
    setVisibleKeys,
    isLoadingOlderMessages:
      query.isFetching ||
      remoteHistory.status === "loading" ||
      (!query.isError && hasNextPage && pages.length < requestedPageCount),
    canSeekFurther:
      canLoadOlderMessages && requestedPageCount < MAX_SEEK_PAGE_COUNT,
    seekFurther: () =>
      setRequestedPageCount(Math.max(requestedPageCount, pages.length) + 1),
    hasLoaded,
    isError: query.isError,
    historyStatus: endsAtRemoteHistory ? remoteHistory.status : "idle",
    loadOlderMessages: () => setRequestedPageCount(pages.length + 1),
    hasNewerMessages: query.hasPreviousPage,
    canLoadNewerMessages:
      query.hasPreviousPage && !query.isFetching && !query.isError,
    loadNewerMessages: query.fetchPreviousPage,
    retryHistory: remoteHistory.retry,
    retryLoad: () => void query.refetch()
  };
}
