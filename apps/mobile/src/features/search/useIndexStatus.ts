import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import {
  useIsServerReachable,
  useObservable,
  usePlatform,
  useSession
} from "../../app/hooks";

const POLL_INTERVAL_MS = 1000;

export function useIndexStatus() {
  const { t } = useTranslation();
  const { searchIndex } = useSession();
  const state = useObservable(searchIndex.indexingState);
  const isUnmetered = useObservable(usePlatform().isUnmetered);
  const isServerReachable = useIsServerReachable();
  const isFocused = useIsFocused();
  const isRunning = state === "running";
  const {
    data: progress,
    isLoadingError,
    refetch
  } = useQuery({
    queryKey: ["search", "progress"],
    queryFn: () => searchIndex.getProgress(),
    refetchInterval: query =>
      isFocused && query.state.data?.percent !== 100 && POLL_INTERVAL_MS,
    gcTime: 0
  });

  function getHistoryState() {
    if (!isServerReachable) return "offline";
    return isRunning || isUnmetered ? "downloading" : "metered";
  }

  return {
    progress,
    state,
    isLoadingError,
    retryLoad: () => void refetch(),
    /** Null once the whole history is stored. */
    historyNote: progress?.incompleteRoomCount
      ? t(`search.index.history.${getHistoryState()}`, {
          count: progress.incompleteRoomCount
        })
      : null,
    action: {
      label: t(`search.index.actions.${state}`),
      onPress: () =>
        isRunning
          ? searchIndex.stopIndexing()
          : void searchIndex.startIndexing()
    }
  };
}
