import type { Bridge } from "@sheaf/core/bridges";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSession } from "../../app/hooks";
import { useSnackbar } from "../../components/ui";

export function useBridges() {
  const { bridges } = useSession();
  return useQuery({
    queryKey: ["bridges", "list"],
    queryFn: () => bridges.listBridges()
  });
}

/** The bridges that the user relies on and that do not work. */
export function useFailedBridges(): Bridge[] {
  const { data = [] } = useBridges();
  return data.filter(bridge => bridge.state === "error" && bridge.isInUse);
}

/** Asks each bot for its logins, unless that was done within `maxAgeMs`. */
export function useStatusRefresh() {
  const { bridges } = useSession();
  return useMutation({
    mutationFn: ({
      botUserIds,
      maxAgeMs
    }: {
      botUserIds: string[];
      maxAgeMs: number;
    }) =>
      Promise.all(
        botUserIds.map(botUserId => bridges.refreshStatus(botUserId, maxAgeMs))
      )
  });
}

export function useTrustMutation(botUserId: string) {
  const { t } = useTranslation();
  const { bridges } = useSession();
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationFn: (isTrusted: boolean) =>
      bridges.setBridgeTrusted(botUserId, isTrusted),
    onError: () => showSnackbar({ message: t("bridges.trust.failed") })
  });
}
