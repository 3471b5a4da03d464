import { Pressable, StyleSheet, View } from "react-native";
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
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";

const HEIGHT = 50;
const COMPACT_HEIGHT = 38;

const VARIANT_COLORS = {
  primary: COLOR_PAIRS.primary,
  secondary: COLOR_PAIRS.control,
  destructive: COLOR_PAIRS.error,
  text: COLOR_PAIRS.accent
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  compact?: boolean;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  compact,
  icon,
  busy,
  disabled
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      hitSlop={compact ? getHitSlop(COMPACT_HEIGHT) : 0}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        (variant !== "text" || pressed) && {
          backgroundColor: colors[background]
        },
        pressed && pressedStyle,
        disabled && disabledStyle
      ]}
    >
      <View style={[styles.content, busy && styles.invisible]}>
        {icon && (
          <Icon
            name={icon}
            size={compact ? iconSizes.small : iconSizes.row}
            color={content}
          />
        )}
        <Text
          variant={compact ? "footnote" : "field"}
          weight="700"
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {busy && (
        <View style={styles.spinner}>
          <Spinner color={content} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
    borderRadius: radii.full
  },
  compact: { minHeight: COMPACT_HEIGHT, paddingHorizontal: spacing.lg },
  content: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flexShrink: 1 },
  invisible: { opacity: 0 },
  spinner: { position: "absolute" }
});
