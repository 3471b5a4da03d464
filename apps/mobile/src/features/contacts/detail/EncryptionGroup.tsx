import type { Identity } from "@sheaf/core/contacts";
import { useTranslation } from "react-i18next";
import { getNetworkName, NetworkTile } from "../../../components/network";
import { SettingsGroup } from "../../../components/ui";
import { EncryptionLabel } from "../../security/EncryptionLabel";
import { CompactRow } from "../../../components/CompactRow";

export function EncryptionGroup({
  identities
}: {
  identities: readonly Identity[];
}) {
  const { t } = useTranslation();
  return (
    <SettingsGroup label={t("contacts.detail.encryption")}>
      {identities.map(identity => (
        <CompactRow
          key={identity.roomId}
          leading={<NetworkTile network={identity.network} />}
          title={getNetworkName(identity.network)}
        >
          <EncryptionLabel room={identity} />
        </CompactRow>
      ))}
    </SettingsGroup>
  );
}
