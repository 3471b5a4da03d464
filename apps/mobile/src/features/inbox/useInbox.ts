import type { InboxCursor } from "@sheaf/core/threads";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useSession } from "../../app/hooks";
import { useNextPage } from "../thread/useNextPage";

/** The most recently active threads, in a window that `loadMoreThreads` extends. */
export function useInbox() {
  const session = useSession();
  const [requestedPageCount, setRequestedPageCount] = useState(1);
  const query = useInfiniteQuery({
    queryKey: ["inbox", "threads"],
    queryFn: ({ pageParam }) => session.threads.getInboxPage(pageParam),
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
    isFetching: query.isFetching,
    isError: query.isError,
    loadMoreThreads: () => setRequestedPageCount(pageCount + 1),
    retryLoad: () => void query.refetch()
  };
}
