import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { Icon } from "./Icon";
import { RowButton } from "./RowButton";
import { Text } from "./Text";

interface SettingsRowProps {
  leading: ReactNode;
  title: string;
  value?: string;
  selected?: boolean;
  /** Omit it for a row that only shows its value. */
  onPress?: () => void;
}

export function SettingsRow({
  leading,
  title,
  value,
  selected,
  onPress
}: SettingsRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        {value !== undefined && (
          <Text variant="footnote" color="textSecondary" style={styles.value}>
            {value}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <RowButton selected={selected} onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" color="textTertiary" />
    </RowButton>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm
  },
  // A value that does not fit beside the title wraps below it.
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md
  },
  value: { flexShrink: 1 }
});
