import type { Network } from "@sheaf/core/bridges";
import type { ThreadSummary } from "@sheaf/core/threads";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSession } from "../../../app/hooks";
import { getNetworkName, NetworkTile } from "../../../components/network";
import { SettingsGroup, useSnackbar } from "../../../components/ui";
import { listReplyOptions } from "../../composer/reply-options";
import { CompactRow } from "../../../components/CompactRow";
import { IconCircle } from "../IconCircle";

export function ReplyNetworkGroup({ thread }: { thread: ThreadSummary }) {
  const { t } = useTranslation();
  const { threads } = useSession();
  const showSnackbar = useSnackbar();
  const pinMutation = useMutation({
    mutationFn: (network: Network | null) =>
      threads.pinNetwork(thread.id, network),
    onError: () => showSnackbar({ message: t("composer.sheet.pinFailed") })
  });
  return (
    <SettingsGroup label={t("composer.sheet.title")}>
      <CompactRow
        leading={<IconCircle icon="swap-horizontal" />}
        title={t("composer.sheet.automatic")}
        subtitle={t("composer.sheet.automaticDescription")}
        selected={thread.pinnedNetwork === null}
        onPress={() => pinMutation.mutate(null)}
      />
      {listReplyOptions(thread.rooms).map(({ network, isConnected }) => (
        <CompactRow
          key={network}
          leading={<NetworkTile network={network} />}
          title={getNetworkName(network)}
          subtitle={isConnected ? undefined : t("contacts.detail.notConnected")}
          selected={thread.pinnedNetwork === network}
          disabled={!isConnected}
          onPress={() => pinMutation.mutate(network)}
        />
      ))}
    </SettingsGroup>
  );
}
