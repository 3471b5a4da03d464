import type { Bridge } from "@sheaf/core/bridges";
import { useTranslation } from "react-i18next";
import { getNetworkName, NetworkTile } from "../../components/network";
import { BridgeStatePill } from "./BridgeStatePill";
import { DetailRow } from "./DetailRow";

interface BridgeRowProps {
  bridge: Pick<Bridge, "botUserId" | "network" | "state"> &
    Partial<Pick<Bridge, "isResponding" | "lastError">>;
  selected?: boolean;
  onPress?: () => void;
}

/** A problem replaces the bot's ID. */
export function BridgeRow({ bridge, selected, onPress }: BridgeRowProps) {
  const { t } = useTranslation();
  const { botUserId, network, state, isResponding = true, lastError } = bridge;
  const problem = isResponding
    ? lastError
    : t("bridges.problems.notResponding");
  return (
    <DetailRow
      leading={<NetworkTile network={network} />}
      title={getNetworkName(network)}
      detail={problem ?? botUserId}
      detailColor={problem && state === "error" ? "error" : undefined}
      maxDetailLineCount={3}
      status={<BridgeStatePill state={state} />}
      selected={selected}
      onPress={onPress}
    />
  );
}
