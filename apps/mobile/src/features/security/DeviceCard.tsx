import type { AccountDevice } from "@sheaf/core/crypto";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCurrentTime } from "../../app/hooks";
import { Icon, RowButton, Text } from "../../components/ui";
import { formatRowTime } from "../../i18n";
import { useCardStyles } from "./card-styles";
import { StatusIcon } from "./StatusIcon";
import { TrustPill } from "./TrustPill";
import { VerifyButton } from "./VerifyButton";

/** A device reports no type, so its name is the only hint. */
const PHONE_NAME_PATTERN = /sheaf|phone|android|\bios\b|pixel|galaxy/i;

interface DeviceCardProps {
  device: AccountDevice;
  /** Omit it for a card that does not open anything. */
  onPress?: () => void;
}

export function DeviceCard({ device, onPress }: DeviceCardProps) {
  const { t } = useTranslation();
  const styles = useCardStyles();
  const nowTs = useCurrentTime();

  function describeActivity() {
    if (device.isCurrent) return t("security.devices.activeNow");
    if (device.lastSeenTs === null) return t("security.devices.neverSeen");
    return t("security.devices.lastSeen", {
      time: formatRowTime(device.lastSeenTs, nowTs)
    });
  }

  const summary = (
    <>
      <StatusIcon
        icon={
          device.isCurrent || PHONE_NAME_PATTERN.test(device.name)
            ? "phone-portrait-outline"
            : "laptop-outline"
        }
        tone="neutral"
        shape="tile"
      />
      <View style={styles.text}>
        <Text variant="itemTitle" numberOfLines={2}>
          {device.name}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {describeActivity()}
        </Text>
        <TrustPill trust={device.trust} />
      </View>
    </>
  );

  return (
    <View style={styles.card}>
      {onPress ? (
        <RowButton onPress={onPress} style={styles.row}>
          {summary}
          <Icon name="chevron-forward" color="textTertiary" />
        </RowButton>
      ) : (
        <View accessible style={styles.row}>
          {summary}
        </View>
      )}
      {device.trust === "unverified" && <VerifyButton device={device} />}
    </View>
  );
}
