import { View } from "react-native";
import { avatarSizes, createThemedStyles, radii, spacing } from "../../theme";
import { SkeletonPulse } from "./SkeletonPulse";

/** Placeholder rows with the geometry of inbox rows. */
export function ListSkeleton({ rowCount = 7 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <SkeletonPulse>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.shape, styles.avatar]} />
          <View style={styles.lines}>
            <View style={[styles.shape, styles.title]} />
            <View style={[styles.shape, styles.snippet]} />
          </View>
        </View>
      ))}
    </SkeletonPulse>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    height: 66,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg
  },
  lines: { flex: 1, gap: spacing.sm },
  shape: {
    borderRadius: radii.full,
    backgroundColor: colors.controlBackground
  },
  avatar: { width: avatarSizes.inbox, height: avatarSizes.inbox },
  title: { width: "60%", height: 14 },
  snippet: { width: "78%", height: 12 }
}));
