import { useQuery } from "@tanstack/react-query";
import { useIsServerReachable, useSession } from "../../app/hooks";

/** What a calendar message shows. Downloads the room's calendar files that have not been read yet. */
export function useCalendarContent(roomId: string, eventId: string) {
  const { calendar } = useSession();
  const isReachable = useIsServerReachable();
  const stateQuery = useQuery({
    queryKey: ["thread", roomId, "calendar", eventId],
    queryFn: () => calendar.getCalendarState(eventId)
  });
  const unloadedEventIds = stateQuery.data?.unloadedEventIds ?? [];
  const loadQuery = useQuery({
    queryKey: ["calendarFiles", eventId, unloadedEventIds],
    queryFn: () => calendar.loadFiles(eventId).then(() => null),
    enabled: isReachable && unloadedEventIds.length > 0,
    gcTime: 0
  });
  const failedQuery = [stateQuery, loadQuery].find(query => query.isError);

  function getLoadStatus() {
    if (!isReachable) return "offline";
    return failedQuery ? "failed" : "loading";
  }

  return {
    content: stateQuery.data?.content,
    /** Applies while there is no content. */
    loadStatus: getLoadStatus(),
    retryLoad: () => void failedQuery?.refetch()
  } as const;
}
