import { View } from "react-native";
import { SkeletonPulse } from "../../components/ui";
import { createThemedStyles, radii, spacing } from "../../theme";

const BUBBLE_SIZES = [
  { width: "56%", height: 34 },
  { width: "44%", height: 34 },
  { width: "72%", height: 54 },
  { width: "62%", height: 54 },
  { width: "38%", height: 34 }
] as const;

export function TimelineSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonPulse style={styles.skeleton}>
      {BUBBLE_SIZES.map((size, index) => (
        <View
          key={index}
          style={[
            styles.bubble,
            index % 2 === 1 && styles.outboundBubble,
            size
          ]}
        />
      ))}
    </SkeletonPulse>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  skeleton: {
    flex: 1,
    justifyContent: "flex-end",
    gap: spacing.xsPlus,
    overflow: "hidden",
    paddingHorizontal: spacing.mdPlus,
    paddingBottom: spacing.xsPlus
  },
  bubble: {
    borderRadius: radii.bubble,
    backgroundColor: colors.cardBackground
  },
  outboundBubble: {
    alignSelf: "flex-end",
    backgroundColor: colors.outgoingBackground
  }
}));
