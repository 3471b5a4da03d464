import { Pressable } from "react-native";
import {
  createThemedStyles,
  disabledStyle,
  getHitSlop,
  iconSizes,
  MIN_TOUCH_TARGET,
  pressedStyle,
  radii,
  shadows,
  type ColorToken
} from "../../theme";
import { Icon, type IconName } from "./Icon";

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: "plain" | "tinted" | "primary" | "floating";
  size?: number;
  iconSize?: number;
  color?: ColorToken;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  size = MIN_TOUCH_TARGET,
  iconSize = iconSizes.bar,
  color = variant === "primary" ? "onPrimary" : "textSecondary",
  disabled
}: IconButtonProps) {
  const styles = useStyles();
  const isFilled = variant === "primary" || variant === "tinted";
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      hitSlop={getHitSlop(size)}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { width: size, height: size },
        variant !== "plain" && styles[variant],
        pressed && (isFilled ? pressedStyle : styles.pressed),
        disabled && disabledStyle
      ]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full
  },
  tinted: { backgroundColor: colors.controlBackground },
  primary: { backgroundColor: colors.primary },
  floating: {
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.floating
  },
  pressed: { backgroundColor: colors.controlBackground }
}));
