import { StyleSheet, View } from "react-native";
import { radii, useTheme, type ColorToken } from "../../theme";

const BAR_WIDTH = 3;
const MAX_BAR_HEIGHT = 24;
const MUTED_OPACITY = 0.72;

interface LevelBarsProps {
  /** From 0 to 1. */
  levels: readonly number[];
  color: ColorToken;
  /** How many of the first bars have `color`. */
  coloredCount: number;
  /** Of the other bars, which are also translucent. */
  mutedColor?: ColorToken;
}

export function LevelBars({
  levels,
  color,
  coloredCount,
  mutedColor = "textSecondary"
}: LevelBarsProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: BAR_WIDTH + level * (MAX_BAR_HEIGHT - BAR_WIDTH) },
            index < coloredCount
              ? { backgroundColor: colors[color] }
              : { backgroundColor: colors[mutedColor], opacity: MUTED_OPACITY }
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: MAX_BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between"
  },
  bar: { width: BAR_WIDTH, borderRadius: radii.full }
});
