import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import {
  disabledStyle,
  getHitSlop,
  iconSizes,
  pressedStyle,
  radii,
  spacing,
  useTheme
} from "../../theme";
import { COLOR_PAIRS } from "./color-pairs";
import { Icon } from "./Icon";
import { Text } from "./Text";

const HEIGHT = 32;

interface ChipProps {
  label: string;
  onPress: () => void;
  tone?: keyof typeof COLOR_PAIRS;
  selected?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  accessibilityLabel?: string;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  tone = "control",
  selected,
  leading,
  trailing,
  accessibilityLabel = label,
  disabled
}: ChipProps) {
  const { colors } = useTheme();
  const { background, content } = COLOR_PAIRS[selected ? "accent" : tone];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={selected}
      disabled={disabled}
      hitSlop={getHitSlop(HEIGHT)}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        { backgroundColor: colors[background] },
        pressed && pressedStyle,
        disabled && disabledStyle
      ]}
    >
      {selected ? (
        <Icon name="checkmark" size={iconSizes.inline} color={content} />
      ) : (
        leading
      )}
      <Text
        variant="caption"
        color={content}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailing}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: HEIGHT,
    maxWidth: "100%",
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xsPlus,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full
  },
  label: { flexShrink: 1 }
});
