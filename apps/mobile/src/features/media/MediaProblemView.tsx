import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text, type IconName } from "../../components/ui";
import { iconSizes, spacing } from "../../theme";
import type { MediaProblem } from "./useDownloadProblem";

const PROBLEM_ICONS: Record<MediaProblem, IconName> = {
  failed: "refresh",
  offline: "cloud-offline-outline",
  cancelled: "arrow-down-circle-outline",
  tooLarge: "arrow-down-circle-outline",
  hashMismatch: "alert-circle-outline",
  undecodable: "eye-off-outline"
};

export function MediaProblemView({ problem }: { problem: MediaProblem }) {
  const { t } = useTranslation();
  return (
    <View style={styles.problem}>
      <Icon name={PROBLEM_ICONS[problem]} size={iconSizes.tile} />
      <Text variant="footnote" color="textSecondary" align="center">
        {t(`media.transfer.${problem}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { alignItems: "center", gap: spacing.xs, padding: spacing.md }
});
