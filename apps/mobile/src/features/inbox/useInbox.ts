import type {
  InboxCursor,
  InboxFilter,
  InboxOverview
} from "@sheaf/core/threads";
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient
} from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useSession } from "../../app/hooks";
import { useNextPage } from "../thread/useNextPage";

const EMPTY_OVERVIEW: InboxOverview = {
  networks: [],
  archivedCount: 0,
  archivedUnreadCount: 0
};

/** Enough to fill a tall screen. */
const KEPT_PAGE_COUNT = 2;

export type Inbox = ReturnType<typeof useInbox>;

/** The threads that match `filter`, in a window that `loadMoreThreads` extends. */
export function useInbox(filter: InboxFilter) {
  const session = useSession();
  const queryClient = useQueryClient();
  const [requestedPageCount, setRequestedPageCount] = useState(1);
  const queryOptions = infiniteQueryOptions({
    queryKey: ["inbox", "threads", filter],
    queryFn: ({ pageParam }) => session.threads.getInboxPage(pageParam, filter),
    initialPageParam: null as InboxCursor | null,
    getNextPageParam: page => page.nextCursor
  });
  const query = useInfiniteQuery(queryOptions);
  const pages = query.data?.pages;
  const pageCount = pages?.length ?? 0;
  useNextPage(query, pageCount < requestedPageCount);
  const threads = useMemo(
    () => pages?.flatMap(page => page.threads) ?? [],
    [pages]
  );

  /** Every change reads all loaded pages again, so the list drops them when it returns to its top. */
  function dropLaterPages() {
    if (pageCount <= KEPT_PAGE_COUNT || query.isFetching) return;
    setRequestedPageCount(1);
    queryClient.setQueryData(
      queryOptions.queryKey,
      data =>
        data && {
          pages: data.pages.slice(0, KEPT_PAGE_COUNT),
          pageParams: data.pageParams.slice(0, KEPT_PAGE_COUNT)
        }
    );
  }

  return {
    threads,
    isPending: query.isPending,
    isFetching: query.isFetching,
    isError: query.isError,
    loadMoreThreads: () => setRequestedPageCount(pageCount + 1),
    dropLaterPages,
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
