import { StyleSheet, View } from "react-native";
import { iconSizes, radii, spacing, useTheme } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { STATUS_COLORS, type StatusTone } from "./color-pairs";
import { Text } from "./Text";

interface StatusPillProps {
  icon: IconName;
  tone: StatusTone;
  label: string;
}

export function StatusPill({ icon, tone, label }: StatusPillProps) {
  const { colors } = useTheme();
  const { background, content } = STATUS_COLORS[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={iconSizes.inline} color={content} />
      <Text variant="caption" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.smPlus,
    paddingVertical: spacing.xs,
    borderRadius: radii.banner
  },
  label: { flexShrink: 1 }
});
