import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { iconSizes, spacing } from "../../theme";
import { Icon } from "./Icon";
import { RowButton } from "./RowButton";
import { Text } from "./Text";

interface SheetOptionProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  /** A second control, which stays usable while the row is disabled. */
  trailing?: ReactNode;
  /** Makes the row a radio button. Omit it for an action. */
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A full-width row of a `ModalSheet`. */
export function SheetOption({
  label,
  description,
  leading,
  trailing,
  selected,
  destructive,
  disabled,
  onPress
}: SheetOptionProps) {
  const labelColor = destructive ? "error" : "textPrimary";
  return (
    <View style={styles.row}>
      <RowButton
        role={selected === undefined ? "button" : "radio"}
        aria-checked={selected}
        disabled={disabled}
        onPress={onPress}
        style={styles.option}
      >
        {leading}
        <View style={styles.text}>
          <Text
            variant="itemTitle"
            color={disabled ? "textTertiary" : labelColor}
          >
            {label}
          </Text>
          {description !== undefined && (
            <Text variant="footnote" color="textSecondary">
              {description}
            </Text>
          )}
        </View>
        {selected && (
          <Icon name="checkmark" size={iconSizes.bar} color="linkText" />
        )}
      </RowButton>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: -spacing.lg
  },
  option: {
    flex: 1,
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm
  },
  text: { flex: 1, gap: spacing.xxs },
  trailing: { paddingRight: spacing.lg }
});
