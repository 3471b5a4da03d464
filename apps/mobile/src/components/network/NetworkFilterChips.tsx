import type { Network } from "@sheaf/core/bridges";
import { useTranslation } from "react-i18next";
import { iconSizes } from "../../theme";
import { Chip } from "../ui";
import { getNetworkName } from "./network-names";
import { NetworkGlyph } from "./NetworkGlyph";

interface NetworkFilterChipsProps {
  networks: readonly Network[];
  /** Null for all networks. */
  selectedNetwork: Network | null;
  onSelect: (network: Network | null) => void;
}

export function NetworkFilterChips({
  networks,
  selectedNetwork,
  onSelect
}: NetworkFilterChipsProps) {
  const { t } = useTranslation();
  return [null, ...networks].map(network => (
    <Chip
      key={network ?? "all"}
      label={
        network ? getNetworkName(network) : t("contacts.picker.allNetworks")
      }
      leading={
        network && <NetworkGlyph network={network} size={iconSizes.inline} />
      }
      selected={network === selectedNetwork}
      onPress={() => onSelect(network)}
    />
  ));
}
