import type { UnconfirmedBridge } from "@sheaf/core/bridges";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getNetworkName } from "../../components/network";
import { ConfirmationSheet, IconTile, StatusPill } from "../../components/ui";
import { DetailRow } from "./DetailRow";
import { useTrustMutation } from "./useBridges";

/** Shows no network tile, because the network is only the bot's claim. */
export function UnconfirmedBridgeRow({
  botUserId,
  network
}: UnconfirmedBridge) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const trustMutation = useTrustMutation(botUserId);
  return (
    <>
      <DetailRow
        leading={<IconTile icon="help" tint="amber" />}
        title={botUserId}
        detail={getNetworkName(network)}
        status={
          <StatusPill
            icon="shield-outline"
            tone="warning"
            label={t("bridges.trust.review")}
          />
        }
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        visible={isConfirming}
        title={t("bridges.trust.title")}
        message={t("bridges.trust.message", {
          botUserId,
          network: getNetworkName(network)
        })}
        confirmLabel={t("bridges.trust.confirm")}
        busy={trustMutation.isPending}
        onConfirm={() => trustMutation.mutate(true)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
