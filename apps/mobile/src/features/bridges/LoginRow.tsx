import { useNavigation } from "@react-navigation/native";
import type { Bridge, BridgeLogin } from "@sheaf/core/bridges";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useIsServerReachable, useSession } from "../../app/hooks";
import { getNetworkName } from "../../components/network";
import {
  Button,
  ConfirmationSheet,
  IconTile,
  useSnackbar
} from "../../components/ui";
import { BridgeStatePill } from "./BridgeStatePill";
import { DetailRow } from "./DetailRow";
import { RowActions } from "./RowActions";

export function LoginRow({
  bridge,
  login
}: {
  bridge: Bridge;
  login: BridgeLogin;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bridges } = useSession();
  const isReachable = useIsServerReachable();
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const { botUserId, network } = bridge;
  const { loginId, name, state, lastError } = login;
  const networkName = getNetworkName(network);
  const hasFailed = state === "error";
  const logoutMutation = useMutation({
    mutationFn: () => bridges.logOut(botUserId, loginId),
    onError: () => showSnackbar({ message: t("bridges.detail.logOutFailed") })
  });

  function confirmLogout() {
    setIsConfirming(false);
    logoutMutation.mutate();
  }

  return (
    <>
      <DetailRow
        leading={<IconTile icon="person-outline" tint="blue" />}
        title={name}
        detail={
          lastError ?? (hasFailed ? t("bridges.problems.disconnected") : null)
        }
        detailColor={hasFailed ? "error" : undefined}
        status={bridge.isResponding && <BridgeStatePill state={state} />}
      />
      <RowActions>
        <Button
          label={t("bridges.detail.logOut")}
          variant="secondary"
          compact
          busy={logoutMutation.isPending}
          disabled={!isReachable}
          onPress={() => setIsConfirming(true)}
        />
        {hasFailed && (
          <Button
            label={t("bridges.reconnect")}
            compact
            disabled={!isReachable}
            onPress={() =>
              navigation.navigate("ConnectNetwork", {
                botUserId,
                network,
                loginId
              })
            }
          />
        )}
      </RowActions>
      <ConfirmationSheet
        visible={isConfirming}
        title={t("bridges.detail.logOutTitle", { name })}
        message={t("bridges.detail.logOutMessage", { network: networkName })}
        confirmLabel={t("bridges.detail.logOutConfirm", {
          network: networkName
        })}
        destructive
        onConfirm={confirmLogout}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
