import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, RowButton, Text, type IconName } from "../../components/ui";
import { avatarSizes, iconSizes, spacing } from "../../theme";

interface InboxLinkRowProps {
  icon: IconName;
  title: string;
  /** Replaces the row's text for screen readers. */
  label?: string;
  trailing: ReactNode;
  selected?: boolean;
  onPress: () => void;
  /** Shown below the title. */
  children?: ReactNode;
}

/** A row above the threads that opens another list. */
export function InboxLinkRow({
  icon,
  title,
  label,
  trailing,
  selected,
  onPress,
  children
}: InboxLinkRowProps) {
  return (
    <RowButton
      aria-label={label}
      selected={selected}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={iconSizes.bar} />
      </View>
      <View style={styles.content}>
        <Text variant="label" tabular>
          {title}
        </Text>
        {children}
      </View>
      {trailing}
    </RowButton>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg
  },
  icon: { width: avatarSizes.inbox, alignItems: "center" },
  content: { flex: 1, gap: spacing.xsPlus, paddingVertical: spacing.sm }
});
