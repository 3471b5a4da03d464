import { View } from "react-native";
import { Icon, type IconName } from "../../components/ui";
import { avatarSizes, createThemedStyles, iconSizes, radii } from "../../theme";

const LARGE_SIZE = 52;

export function IconCircle({
  icon,
  large
}: {
  icon: IconName;
  large?: boolean;
}) {
  const styles = useStyles();
  const size = large ? LARGE_SIZE : avatarSizes.compact;
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Icon
        name={icon}
        size={large ? iconSizes.bar : iconSizes.row}
        color="linkText"
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer
  }
}));
