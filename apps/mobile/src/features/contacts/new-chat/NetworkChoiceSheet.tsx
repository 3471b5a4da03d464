import { formatHandle } from "@sheaf/core/threads";
import { useTranslation } from "react-i18next";
import { getNetworkName, NetworkTile } from "../../../components/network";
import { ModalSheet, SheetOption } from "../../../components/ui";
import type { Destination } from "./destinations";

interface NetworkChoiceSheetProps {
  name: string;
  destinations: readonly Destination[];
  onSelect: (destination: Destination) => void;
  onClose: () => void;
}

export function NetworkChoiceSheet({
  name,
  destinations,
  onSelect,
  onClose
}: NetworkChoiceSheetProps) {
  const { t } = useTranslation();
  return (
    <ModalSheet
      visible
      title={t("contacts.newChat.chooseNetwork", { name })}
      onClose={onClose}
    >
      {destinations.map(destination => (
        <SheetOption
          key={destination.botUserId}
          label={getNetworkName(destination.network)}
          description={formatHandle(destination.handle)}
          leading={<NetworkTile network={destination.network} />}
          onPress={() => onSelect(destination)}
        />
      ))}
    </ModalSheet>
  );
}
