import { Pressable, StyleSheet } from "react-native";
import { MIN_TOUCH_TARGET, type ColorToken } from "../../theme";
import type { Action } from "./action";
import { Text } from "./Text";

interface InlineButtonProps extends Action {
  color?: ColorToken;
  /** The side for a label that is narrower than the touch target. */
  align?: "left" | "right";
}

/** A text button without padding, which lines up with the text beside or above it. */
export function InlineButton({
  label,
  onPress,
  color = "linkText",
  align
}: InlineButtonProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text variant="footnote" weight="700" color={color} align={align}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: "center"
  },
  pressed: { opacity: 0.6 }
});
