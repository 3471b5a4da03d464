import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useObservable, useSession } from "../../app/hooks";
import { ProgressBar, Text } from "../../components/ui";
import { spacing } from "../../theme";

/** Renders nothing unless keys are being restored from the backup. */
export function RestoreProgressBar({
  style
}: {
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation();
  const progress = useObservable(useSession().security.backup.restoreProgress);
  if (!progress) return null;

  const { restoredCount, totalCount } = progress;
  const percent = totalCount
    ? Math.round((100 * restoredCount) / totalCount)
    : 0;
  const label =
    totalCount === null
      ? t("security.backup.downloading")
      : t("security.backup.restoring", { restoredCount, totalCount });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.container, style]}
    >
      <Text variant="footnote" color="textSecondary" tabular>
        {label}
      </Text>
      <ProgressBar fraction={percent / 100} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xsPlus }
});
