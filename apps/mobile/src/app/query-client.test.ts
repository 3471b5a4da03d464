import { createLogger, systemClock } from "@sheaf/core/runtime";
import type { ChangeSet, ChangeTopic } from "@sheaf/core/storage";
import { QueryObserver, type QueryKey } from "@tanstack/react-query";
import { createQueryClient, invalidateChangedQueries } from "./query-client";

const queryClient = createQueryClient(createLogger(jest.fn(), systemClock));

afterEach(() => queryClient.clear());

function createChangeSet(topic: ChangeTopic, ids: string[] = []): ChangeSet {
  return new Map([[topic, new Set(ids)]]);
}

/** Starts a query whose data is the number of its fetches. */
function observeFetchCount(queryKey: QueryKey) {
  let fetchCount = 0;
  const options = { queryKey, queryFn: async () => ++fetchCount };
  new QueryObserver(queryClient, options).subscribe(() => {});
  return queryClient.fetchQuery(options);
}

test("a change without IDs refetches every query of its topic", async () => {
  await observeFetchCount(["inbox", "pages"]);

  await invalidateChangedQueries(queryClient, createChangeSet("inbox"));

  expect(queryClient.getQueryData(["inbox", "pages"])).toBe(2);
});

test("a change does not refetch the queries of another topic", async () => {
  await observeFetchCount(["bridges"]);

  await invalidateChangedQueries(queryClient, createChangeSet("inbox"));

  expect(queryClient.getQueryData(["bridges"])).toBe(1);
});

test("a change with IDs refetches only the queries with those IDs", async () => {
  await observeFetchCount(["thread", "!a", "timeline"]);
  await observeFetchCount(["thread", "!b", "timeline"]);

  await invalidateChangedQueries(
    queryClient,
    createChangeSet("thread", ["!a"])
  );

  expect(queryClient.getQueryData(["thread", "!a", "timeline"])).toBe(2);
  expect(queryClient.getQueryData(["thread", "!b", "timeline"])).toBe(1);
});

test("a change during the first fetch causes a second fetch", async () => {
  void observeFetchCount(["inbox"]);

  await invalidateChangedQueries(queryClient, createChangeSet("inbox"));

  expect(queryClient.getQueryData(["inbox"])).toBe(2);
});

test("several changes during one fetch share one further fetch", async () => {
  void observeFetchCount(["inbox"]);

  await Promise.all([
    invalidateChangedQueries(queryClient, createChangeSet("inbox")),
    invalidateChangedQueries(queryClient, createChangeSet("inbox"))
  ]);

  expect(queryClient.getQueryData(["inbox"])).toBe(2);
});
