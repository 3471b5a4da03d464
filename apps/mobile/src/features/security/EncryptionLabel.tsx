import { getEncryptionLevel } from "@sheaf/core/crypto";
import type { ThreadRoom } from "@sheaf/core/threads";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "../../components/ui";
import { iconSizes, spacing } from "../../theme";

export const LEVEL_ICONS = {
  endToEnd: "lock-closed",
  bridge: "lock-closed-outline",
  none: "lock-open-outline"
} as const;

interface EncryptionLabelProps {
  room: Pick<ThreadRoom, "encrypted" | "botUserId">;
}

/** "End-to-end encrypted", "Encrypted up to your bridge" or "Not encrypted", after a lock. */
export function EncryptionLabel({ room }: EncryptionLabelProps) {
  const { t } = useTranslation();
  const level = getEncryptionLevel(room);
  const color = level === "none" ? "textSecondary" : "linkText";
  return (
    <View style={styles.label}>
      <Icon name={LEVEL_ICONS[level]} size={iconSizes.inline} color={color} />
      <Text variant="footnote" weight="600" color={color} style={styles.text}>
        {t(`security.levels.${level}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 }
});
