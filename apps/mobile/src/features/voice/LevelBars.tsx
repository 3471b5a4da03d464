import { StyleSheet, View } from "react-native";
import { radii, useTheme, type ColorToken } from "../../theme";

const BAR_WIDTH = 3;
const MAX_BAR_HEIGHT = 24;

interface LevelBarsProps {
  /** From 0 to 1. */
  levels: readonly number[];
  color: ColorToken;
  /** How many of the first bars have `color`. The others are grey. */
  coloredCount: number;
}

export function LevelBars({ levels, color, coloredCount }: LevelBarsProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: BAR_WIDTH + level * (MAX_BAR_HEIGHT - BAR_WIDTH),
              backgroundColor:
                colors[index < coloredCount ? color : "controlOutline"]
            }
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
