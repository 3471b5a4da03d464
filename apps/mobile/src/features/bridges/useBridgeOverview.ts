import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useIsServerReachable, useSession } from "../../app/hooks";
import { useSnackbar } from "../../components/ui";
import { useBridges, useStatusRefresh } from "./useBridges";

const STATUS_MAX_AGE_MS = 60 * 60 * 1000;

/** The stored bridges. Searches for more once, and renews old states whenever the screen is shown. */
export function useBridgeOverview() {
  const { t } = useTranslation();
  const session = useSession();
  const showSnackbar = useSnackbar();
  const isReachable = useIsServerReachable();
  const isFocused = useIsFocused();
  const bridgesQuery = useBridges();
  const unconfirmedQuery = useQuery({
    queryKey: ["bridges", "unconfirmed"],
    queryFn: () => session.bridges.listUnconfirmedBridges()
  });
  const searchQuery = useQuery({
    queryKey: ["bridgeSearch"],
    enabled: isReachable,
    queryFn: () => session.bridges.discoverBridges().then(() => true)
  });
  const automaticRefresh = useStatusRefresh();
  const manualRefresh = useStatusRefresh();

  const bridges = bridgesQuery.data ?? [];
  const botUserIds = bridges
    .filter(bridge => bridge.state !== "found")
    .map(bridge => bridge.botUserId);
  const refreshOldStates = useEffectEvent(() =>
    automaticRefresh.mutate({ botUserIds, maxAgeMs: STATUS_MAX_AGE_MS })
  );
  useEffect(() => {
    if (isFocused && isReachable && botUserIds.length > 0) refreshOldStates();
  }, [isFocused, isReachable, botUserIds.length]);

  return {
    bridges,
    unconfirmedBridges: unconfirmedQuery.data ?? [],
    isLoading: searchQuery.isFetching || bridgesQuery.isFetching,
    isRefreshing: searchQuery.isFetching || manualRefresh.isPending,
    isError: searchQuery.isError || bridgesQuery.isError,
    refreshBridges() {
      void Promise.all([searchQuery.refetch(), bridgesQuery.refetch()]);
      manualRefresh.mutate(
        { botUserIds, maxAgeMs: 0 },
        { onError: () => showSnackbar({ message: t("bridges.checkFailed") }) }
      );
    }
  };
}
