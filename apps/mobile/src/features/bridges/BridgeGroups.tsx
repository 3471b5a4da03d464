import { useNavigation } from "@react-navigation/native";
import type { Bridge, UnconfirmedBridge } from "@sheaf/core/bridges";
import { useTranslation } from "react-i18next";
import { SettingsGroup } from "../../components/ui";
import { useSelectedRoute } from "../../navigation/split/selection";
import { BridgeRow } from "./BridgeRow";
import { UnconfirmedBridgeRow } from "./UnconfirmedBridgeRow";

const GROUP_NAMES = ["attention", "connected", "available"] as const;

const GROUP_NAMES_BY_STATE = {
  error: "attention",
  connected: "connected",
  connecting: "connected",
  found: "available"
} as const;

interface BridgeGroupsProps {
  bridges: Bridge[];
  unconfirmedBridges: UnconfirmedBridge[];
}

export function BridgeGroups({
  bridges,
  unconfirmedBridges
}: BridgeGroupsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bridgeRoute = useSelectedRoute("Bridge");
  const connectRoute = useSelectedRoute("ConnectNetwork");
  const selectedBotUserId = (bridgeRoute ?? connectRoute)?.params.botUserId;

  function openBridge({ botUserId, network, isInUse, isUserAdded }: Bridge) {
    // A bridge that the user added has a page even without a login, to remove it again.
    if (isInUse || isUserAdded) navigation.navigate("Bridge", { botUserId });
    else navigation.navigate("ConnectNetwork", { botUserId, network });
  }

  function renderGroup(groupName: (typeof GROUP_NAMES)[number]) {
    const groupBridges = bridges.filter(
      bridge => GROUP_NAMES_BY_STATE[bridge.state] === groupName
    );
    if (groupBridges.length === 0) return null;
    return (
      <SettingsGroup key={groupName} label={t(`bridges.groups.${groupName}`)}>
        {groupBridges.map(bridge => (
          <BridgeRow
            key={bridge.botUserId}
            bridge={bridge}
            selected={bridge.botUserId === selectedBotUserId}
            onPress={() => openBridge(bridge)}
          />
        ))}
      </SettingsGroup>
    );
  }

  return (
    <>
      {GROUP_NAMES.map(renderGroup)}
      {unconfirmedBridges.length > 0 && (
        <SettingsGroup label={t("bridges.groups.unconfirmed")}>
          {unconfirmedBridges.map(bridge => (
            <UnconfirmedBridgeRow key={bridge.botUserId} {...bridge} />
          ))}
        </SettingsGroup>
      )}
    </>
  );
}
