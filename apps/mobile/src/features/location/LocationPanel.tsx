import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { Icon } from "../../components/ui";
import { iconSizes, radii, useTheme } from "../../theme";
import type { BubbleColors } from "../thread/bubble-colors";

const WIDTH = 480;
const HEIGHT = 120;
const CELL_SIZE = 20;

const GRID_PATH = Array.from({ length: WIDTH / CELL_SIZE }, (_, index) => {
  const offset = (index + 0.5) * CELL_SIZE;
  return `M${offset} 0V${HEIGHT}M0 ${offset}H${WIDTH}`;
}).join("");

interface LocationPanelProps {
  bubbleColors: BubbleColors;
  hasPosition?: boolean;
}

/** A grid with a pin, drawn locally: map tiles would tell their server where someone is. */
export function LocationPanel({
  bubbleColors,
  hasPosition = true
}: LocationPanelProps) {
  const { colors } = useTheme();
  const pinColor = hasPosition ? bubbleColors.link : bubbleColors.secondary;
  const ringProps = {
    cx: WIDTH / 2,
    cy: HEIGHT / 2,
    fill: colors[pinColor],
    opacity: 0.12
  };
  return (
    <View
      aria-hidden
      style={[styles.panel, { backgroundColor: colors[bubbleColors.inset] }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={GRID_PATH}
          stroke={colors[bubbleColors.secondary]}
          opacity={0.12}
        />
        <Circle {...ringProps} r={44} />
        <Circle {...ringProps} r={27} />
      </Svg>
      <Icon
        name={hasPosition ? "location" : "location-outline"}
        size={iconSizes.large}
        color={pinColor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    height: HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.bubble
  }
});
