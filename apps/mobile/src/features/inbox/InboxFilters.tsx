import type { InboxFilter } from "@sheaf/core/threads";
import { useTranslation } from "react-i18next";
import { getNetworkName, NetworkGlyph } from "../../components/network";
import { Chip, ChipRow } from "../../components/ui";
import { iconSizes } from "../../theme";
import { useInboxOverview } from "./useInbox";

const FILTER_KINDS = ["all", "unread", "groups"] as const;

interface InboxFiltersProps {
  filter: InboxFilter;
  onChange: (filter: InboxFilter) => void;
}

export function InboxFilters({ filter, onChange }: InboxFiltersProps) {
  const { t } = useTranslation();
  const { networks } = useInboxOverview();
  if (networks.length === 0 && filter.kind === "all") return null;

  const selectedNetwork = filter.kind === "network" ? filter.network : null;
  const listedNetworks = new Set(networks.length > 1 ? networks : []);
  if (selectedNetwork) listedNetworks.add(selectedNetwork);

  return (
    <ChipRow>
      {FILTER_KINDS.map(kind => (
        <Chip
          key={kind}
          label={t(`inbox.filters.${kind}`)}
          selected={kind === filter.kind}
          onPress={() => onChange({ kind })}
        />
      ))}
      {[...listedNetworks].map(network => (
        <Chip
          key={network}
          label={getNetworkName(network)}
          leading={<NetworkGlyph network={network} size={iconSizes.inline} />}
          selected={network === selectedNetwork}
          onPress={() => onChange({ kind: "network", network })}
        />
      ))}
    </ChipRow>
  );
}
