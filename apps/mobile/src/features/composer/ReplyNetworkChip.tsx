import { useTranslation } from "react-i18next";
import { getNetworkName, NetworkGlyph } from "../../components/network";
import { Chip, Icon } from "../../components/ui";
import { iconSizes } from "../../theme";
import type { Destination } from "./destination";

interface ReplyNetworkChipProps {
  route: Destination;
  onPress: () => void;
}

export function ReplyNetworkChip({ route, onPress }: ReplyNetworkChipProps) {
  const { t } = useTranslation();
  const isBlocked = route.status === "blocked";
  const isSelectable = route.mode === "auto" || route.mode === "pinned";
  const iconColor = isBlocked ? "warning" : undefined;
  const label = t(`composer.chip.${isBlocked ? "blocked" : route.mode}`, {
    network: getNetworkName(route.network)
  });
  return (
    <Chip
      tone={isBlocked ? "warning" : "card"}
      label={label}
      accessibilityLabel={t("composer.chip.label", { route: label })}
      leading={
        <NetworkGlyph
          network={route.network}
          size={iconSizes.inline}
          color={iconColor}
        />
      }
      trailing={
        <>
          {route.mode === "pinned" && (
            <Icon name="pin" size={iconSizes.inline} color={iconColor} />
          )}
          {isSelectable && (
            <Icon
              name="chevron-down"
              size={iconSizes.inline}
              color={iconColor}
            />
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
