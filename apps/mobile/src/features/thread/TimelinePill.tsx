import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components/ui";
import { createThemedStyles, radii, shadows, spacing } from "../../theme";

interface TimelinePillProps {
  label: string;
  leading?: ReactNode;
  isAccented?: boolean;
  /** Lets screen readers skip from one such pill to the next. */
  role?: "heading";
}

/** A centred line of the timeline that no person wrote: a date, a notice or a status. */
export function TimelinePill({
  label,
  leading,
  isAccented,
  role
}: TimelinePillProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={[styles.pill, isAccented && styles.accentedPill]}>
        {leading}
        <Text
          role={role}
          variant="caption"
          color={isAccented ? "onPrimary" : "textSecondary"}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    alignItems: "center",
    paddingHorizontal: spacing.xxxl,
    paddingTop: spacing.xsPlus,
    paddingBottom: spacing.md
  },
  pill: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xsPlus,
    borderRadius: radii.field,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.bubble
  },
  accentedPill: { backgroundColor: colors.primary },
  label: { flexShrink: 1 }
}));
