import { View } from "react-native";
import { Icon } from "../../components/ui";
import { createThemedStyles, iconSizes, radii, spacing } from "../../theme";

export function PlayCircle() {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <Icon name="play" size={iconSizes.tile} color="onMedia" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    width: 52,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    // Centres the triangle optically.
    paddingLeft: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.mediaScrim
  }
}));
