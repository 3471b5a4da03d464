import { removeDuplicates } from "@sheaf/core/runtime";
import type { SearchQuery } from "@sheaf/core/search";
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery
} from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { useSession } from "../../app/hooks";
import { useNextPage } from "../thread/useNextPage";

const DEBOUNCE_MS = 180;
const MAX_PEOPLE_COUNT = 5;

export type Search = ReturnType<typeof useSearch>;

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

/** The previous results stay until those of `typedQuery` are ready. */
export function useSearch(typedQuery: SearchQuery) {
  const { search, contacts } = useSession();
  const text = useDebouncedText(typedQuery.text.trim());
  const query = { ...typedQuery, text };
  const { network, threadId } = query;

  const messageQuery = useInfiniteQuery({
    queryKey: ["search", "messages", query],
    queryFn: async ({ pageParam }) => ({
      ...(await search.searchMessages(query, pageParam)),
      query
    }),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    placeholderData: keepPreviousData,
    gcTime: 0
  });
  const peopleQuery = useQuery({
    queryKey: ["contacts", "search", query],
    queryFn: async () =>
      text === "" || threadId ? [] : contacts.searchChats({ text, network }),
    placeholderData: keepPreviousData,
    gcTime: 0
  });

  const { data, isPlaceholderData } = messageQuery;
  const pages = useMemo(() => data?.pages ?? [], [data]);
  // A message that is indexed between two pages shifts the later results.
  const results = useMemo(
    () =>
      removeDuplicates(
        pages.flatMap(page => page.results),
        ({ message }) => message.key
      ),
    [pages]
  );

  const [requestedPageCount, setRequestedPageCount] = useState(1);
  if (isPlaceholderData && requestedPageCount > 1) setRequestedPageCount(1);
  useNextPage(messageQuery, pages.length < requestedPageCount);

  return {
    /** The query that `results` answers. */
    shownQuery: pages[0]?.query,
    people: peopleQuery.data?.slice(0, MAX_PEOPLE_COUNT) ?? [],
    results,
    isLoading: text !== typedQuery.text.trim() || isPlaceholderData,
    isError: messageQuery.isError || peopleQuery.isError,
    hasEmbedderFailed: pages.some(page => page.hasEmbedderFailed),
    loadMoreResults: () => setRequestedPageCount(pages.length + 1),
    retrySearch: () =>
      void Promise.all([messageQuery.refetch(), peopleQuery.refetch()])
  };
}
