import {
  getOtherNetworkName,
  isKnownNetwork,
  type Network
} from "@sheaf/core/bridges";
import { i18n } from "../../i18n";

export function getNetworkName(network: Network): string {
  return isKnownNetwork(network)
    ? i18n.t(`networks.${network}`)
    : getOtherNetworkName(network);
}

/** "Signal", "Signal and SMS" or "Signal, SMS and Matrix". Hermes has no `Intl.ListFormat`. */
export function formatNetworkNames(networks: readonly Network[]): string {
  const names = networks.map(getNetworkName);
  const lastItem = names.pop() ?? "";
  if (names.length === 0) return lastItem;
  return i18n.t("common.list", { leadingItems: names.join(", "), lastItem });
}
