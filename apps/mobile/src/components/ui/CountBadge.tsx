import { View } from "react-native";
import { createThemedStyles, radii, spacing } from "../../theme";
import { Text } from "./Text";

const MAX_COUNT = 99;

interface CountBadgeProps {
  count: number;
  compact?: boolean;
  muted?: boolean;
}

export function CountBadge({ count, compact, muted }: CountBadgeProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.badge, compact && styles.compact, muted && styles.muted]}
    >
      <Text
        variant={compact ? "micro" : "caption"}
        weight="700"
        color="onPrimary"
        numberOfLines={1}
        tabular
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 22,
    minHeight: 22,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xsPlus,
    borderRadius: radii.full,
    backgroundColor: colors.primary
  },
  compact: { minWidth: 18, minHeight: 18, paddingHorizontal: spacing.xs },
  muted: { backgroundColor: colors.textTertiary }
}));
