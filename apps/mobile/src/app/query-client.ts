import type { Logger } from "@sheaf/core/runtime";
import type { ChangeSet } from "@sheaf/core/storage";
import {
  MutationCache,
  QueryCache,
  QueryClient,
  type Query
} from "@tanstack/react-query";

/**
 * The defaults suit queries on the local database, which work offline and go
 * stale only through `invalidateChangedQueries`. A query on the homeserver sets
 * its own `staleTime`.
 */
export function createQueryClient(logger: Logger): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: error => logger.warn("query.failed", error)
    }),
    mutationCache: new MutationCache({
      onError: error => logger.warn("mutation.failed", error)
    }),
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, retry: false },
      // A mutation's variables can hold a password or message text, so none is kept after use.
      mutations: { networkMode: "always", gcTime: 0 }
    }
  });
}

/** Refetches the failed queries that are on screen, such as avatars requested while offline. */
export function refetchFailedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries({
    type: "active",
    predicate: query => query.state.status === "error"
  });
}

/** Refetches the queries that `changes` affects. A query key is `[topic, …]` or `[topic, id, …]`. */
export async function invalidateChangedQueries(
  queryClient: QueryClient,
  changes: ChangeSet
): Promise<void> {
  const isAffected = ({ queryKey: [keyTopic, keyId] }: Query) =>
    [...changes].some(
      ([topic, ids]) =>
        topic === keyTopic && (ids.size === 0 || ids.has(String(keyId)))
    );
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: isAffected });
  await Promise.all(queries.map(query => invalidateQuery(queryClient, query)));
}

/**
 * A fetch in flight may have read the database before the change, so another one
 * follows it. Cancelling it instead would show nothing until a burst of writes ends.
 */
async function invalidateQuery(
  queryClient: QueryClient,
  query: Query
): Promise<void> {
  if (query.state.fetchStatus === "fetching")
    await Promise.allSettled([query.promise]);
  await queryClient.invalidateQueries(
    { queryKey: query.queryKey, exact: true },
    { cancelRefetch: false }
  );
}
