import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

/**
 * Reads further pages of `query` for as long as `isNeeded` holds. Unlike a direct
 * call of `fetchNextPage`, it never cancels a refetch, which would lose a change.
 */
export function useNextPage(
  query: UseInfiniteQueryResult,
  isNeeded: boolean
): void {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const shouldFetch = isNeeded && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage({ cancelRefetch: false });
  }, [shouldFetch, data, fetchNextPage]);
}
