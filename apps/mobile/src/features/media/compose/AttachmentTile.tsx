import { Pressable, View } from "react-native";
import { Icon, Text, type Action, type IconName } from "../../../components/ui";
import {
  createThemedStyles,
  iconSizes,
  pressedStyle,
  radii,
  spacing
} from "../../../theme";

export function AttachmentTile({
  icon,
  label,
  onPress
}: Action & { icon: IconName }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, pressed && pressedStyle]}
    >
      <View style={styles.circle}>
        <Icon name={icon} size={iconSizes.tile} color="linkText" />
      </View>
      <Text variant="caption" align="center">
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: "33.3%",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm
  },
  circle: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer
  }
}));
