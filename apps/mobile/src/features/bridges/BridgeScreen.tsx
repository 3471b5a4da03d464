import { useNavigation } from "@react-navigation/native";
import type { Bridge } from "@sheaf/core/bridges";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useIsServerReachable } from "../../app/hooks";
import { ConnectionBanner } from "../../components/ConnectionBanner";
import { getNetworkName } from "../../components/network";
import {
  Banner,
  Button,
  ConfirmationSheet,
  PageContent,
  Screen,
  ScreenStateView,
  SettingsGroup,
  StackHeader
} from "../../components/ui";
import type { RootScreenProps } from "../../navigation/routes";
import { BridgeRow } from "./BridgeRow";
import { LoginRow } from "./LoginRow";
import { SetupCheck } from "./SetupCheck";
import { useBridges, useTrustMutation } from "./useBridges";

export function BridgeScreen({ route, navigation }: RootScreenProps<"Bridge">) {
  const { t } = useTranslation();
  const { data: bridges, isFetching } = useBridges();
  const bridge = bridges?.find(
    ({ botUserId }) => botUserId === route.params.botUserId
  );
  return (
    <Screen>
      <StackHeader
        title={bridge && getNetworkName(bridge.network)}
        onBack={() => navigation.goBack()}
      />
      <ConnectionBanner />
      {bridge && <BridgeDetails bridge={bridge} />}
      {!bridge && !isFetching && (
        <ScreenStateView
          icon="git-network-outline"
          title={t("bridges.detail.missing")}
        />
      )}
    </Screen>
  );
}

function BridgeDetails({ bridge }: { bridge: Bridge }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReachable = useIsServerReachable();
  const { botUserId, network, state, logins, isInUse } = bridge;
  const openLogin = (isAdditional: boolean) =>
    navigation.navigate("ConnectNetwork", { botUserId, network, isAdditional });

  return (
    <PageContent>
      <SettingsGroup>
        <BridgeRow bridge={{ botUserId, network, state }} />
      </SettingsGroup>
      {!bridge.isResponding && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={t("bridges.detail.notResponding")}
          action={{
            label: t("bridges.reconnect"),
            onPress: () => openLogin(false)
          }}
        />
      )}
      {logins.length > 0 && (
        <SettingsGroup label={t("bridges.detail.accounts")}>
          {logins.map(login => (
            <LoginRow key={login.loginId} bridge={bridge} login={login} />
          ))}
        </SettingsGroup>
      )}
      <Button
        label={t(
          isInUse ? "bridges.detail.addAccount" : "bridges.detail.connect"
        )}
        icon="add"
        variant={isInUse ? "text" : "primary"}
        compact={isInUse}
        disabled={!isReachable}
        onPress={() => openLogin(isInUse)}
      />
      {isInUse && <SetupCheck {...bridge} />}
      {bridge.isUserAdded && <StopTrustingButton botUserId={botUserId} />}
    </PageContent>
  );
}

function StopTrustingButton({ botUserId }: { botUserId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const trustMutation = useTrustMutation(botUserId);

  function stopTrusting() {
    trustMutation.mutate(false);
    navigation.goBack();
  }

  return (
    <>
      <Button
        label={t("bridges.trust.remove")}
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        visible={isConfirming}
        title={t("bridges.trust.removeTitle")}
        message={t("bridges.trust.removeMessage")}
        confirmLabel={t("bridges.trust.removeConfirm")}
        destructive
        onConfirm={stopTrusting}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
