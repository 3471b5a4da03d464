import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useObservable, useSession } from "../../app/hooks";
import { Text } from "../../components/ui";
import { createThemedStyles, radii, spacing } from "../../theme";

/** Renders nothing unless keys are being restored from the backup. */
export function RestoreProgressBar({
  style
}: {
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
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
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.xsPlus },
  track: {
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.controlBackground
  },
  fill: { flex: 1, borderRadius: radii.full, backgroundColor: colors.primary }
}));
