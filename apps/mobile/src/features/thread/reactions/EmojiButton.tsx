import { Pressable } from "react-native";
import { Text } from "../../../components/ui";
import { createThemedStyles, MIN_TOUCH_TARGET, radii } from "../../../theme";

interface EmojiButtonProps {
  emoji: string;
  /** Defaults to the emoji, which screen readers name in the user's language. */
  label?: string;
  selected?: boolean;
  onPress: () => void;
}

export function EmojiButton({
  emoji,
  label = emoji,
  selected,
  onPress
}: EmojiButtonProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={selected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        selected && styles.selected,
        pressed && styles.pressed
      ]}
    >
      <Text allowFontScaling={false} style={styles.emoji}>
        {emoji}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full
  },
  selected: {
    borderWidth: 1,
    borderColor: colors.brandColor,
    backgroundColor: colors.primaryContainer
  },
  pressed: { backgroundColor: colors.controlBackground },
  emoji: { fontSize: 26, lineHeight: 34 }
}));
