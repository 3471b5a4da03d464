import type { BackupStatus } from "@sheaf/core/crypto";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "../../components/ui";
import { useCardStyles } from "./card-styles";
import { RestoreProgressBar } from "./RestoreProgressBar";
import { StatusIcon } from "./StatusIcon";

const STATE_ICONS = {
  on: { icon: "cloud-done-outline", tone: "success" },
  locked: { icon: "lock-closed-outline", tone: "warning" },
  off: { icon: "warning-outline", tone: "warning" }
} as const;

export function BackupStatusCard({ status }: { status: BackupStatus }) {
  const { t } = useTranslation();
  const styles = useCardStyles();
  const { state, keyCount, pendingKeyCount } = status;
  return (
    <View style={styles.card}>
      <View accessible style={styles.row}>
        <StatusIcon {...STATE_ICONS[state]} shape="tile" />
        <View style={styles.text}>
          <Text variant="title">{t(`security.backup.${state}`)}</Text>
          <Text variant="footnote" color="textSecondary">
            {state === "on"
              ? t("security.backup.keyCount", { count: keyCount })
              : t(`security.backup.${state}Hint`)}
          </Text>
          {state === "on" && pendingKeyCount > 0 && (
            <Text variant="footnote" color="warning">
              {t("security.backup.pendingCount", { count: pendingKeyCount })}
            </Text>
          )}
        </View>
      </View>
      <RestoreProgressBar style={styles.footer} />
    </View>
  );
}
