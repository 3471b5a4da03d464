import type {
  InboxCursor,
  InboxFilter,
  InboxOverview
} from "@sheaf/core/threads";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useSession } from "../../app/hooks";
import { useNextPage } from "../thread/useNextPage";

const EMPTY_OVERVIEW: InboxOverview = {
  networks: [],
  archivedCount: 0,
  archivedUnreadCount: 0
};

export type Inbox = ReturnType<typeof useInbox>;

/** The threads that match `filter`, in a window that `loadMoreThreads` extends. */
export function useInbox(filter: InboxFilter) {
  const session = useSession();
  const [requestedPageCount, setRequestedPageCount] = useState(1);
  const query = useInfiniteQuery({
    queryKey: ["inbox", "threads", filter],
    queryFn: ({ pageParam }) => session.threads.getInboxPage(pageParam, filter),
    initialPageParam: null as InboxCursor | null,
    getNextPageParam: page => page.nextCursor
  });
  const pages = query.data?.pages;
  const pageCount = pages?.length ?? 0;
  useNextPage(query, pageCount < requestedPageCount);
  const threads = useMemo(
    () => pages?.flatMap(page => page.threads) ?? [],
    [pages]
  );

  return {
    threads,
    isPending: query.isPending,
    isFetching: query.isFetching,
    isError: query.isError,
    loadMoreThreads: () => setRequestedPageCount(pageCount + 1),
    retryLoad: () => void query.refetch()
  };
}

export function useInboxOverview(): InboxOverview {
  const { threads } = useSession();
  const { data = EMPTY_OVERVIEW } = useQuery({
    queryKey: ["inbox", "overview"],
    queryFn: () => threads.getInboxOverview()
  });
  return data;
}
