import { Pressable, StyleSheet } from "react-native";
import {
  iconSizes,
  MIN_TOUCH_TARGET,
  pressedStyle,
  spacing
} from "../../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, onChange }: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={({ pressed }) => [styles.row, pressed && pressedStyle]}
    >
      <Icon
        name={checked ? "checkbox" : "square-outline"}
        size={iconSizes.bar}
        color={checked ? "linkText" : "textSecondary"}
      />
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.smPlus
  },
  label: { flex: 1 }
});
