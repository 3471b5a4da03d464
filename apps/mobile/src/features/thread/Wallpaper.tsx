import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, G, Path, Pattern, Rect } from "react-native-svg";
import { useTheme } from "../../theme";

const TILE_SIZE = 240;
/** Nodes up to this radius are dots; larger ones are rings. */
const MAX_DOT_RADIUS = 3;
const LINK_GAP = 3;

type Node = readonly [x: number, y: number, radius: number];

/** Each hub is linked to its leaves. */
const CLUSTERS: readonly { hub: Node; leaves: Node[] }[] = [
  {
    hub: [44, 42, 9],
    leaves: [
      [14, 20, 3],
      [78, 18, 5],
      [26, 78, 5]
    ]
  },
  {
    hub: [142, 26, 6],
    leaves: [
      [112, 46, 3],
      [176, 12, 3]
    ]
  },
  {
    hub: [200, 68, 10],
    leaves: [
      [224, 32, 5],
      [162, 62, 3],
      [226, 102, 3]
    ]
  },
  {
    hub: [112, 108, 11],
    leaves: [
      [76, 84, 3],
      [154, 98, 5],
      [86, 140, 5],
      [134, 140, 3]
    ]
  },
  {
    hub: [28, 142, 6],
    leaves: [
      [48, 114, 3],
      [10, 172, 3]
    ]
  },
  {
    hub: [190, 156, 8],
    leaves: [
      [186, 122, 3],
      [224, 144, 4],
      [166, 184, 3]
    ]
  },
  {
    hub: [64, 202, 9],
    leaves: [
      [58, 168, 3],
      [26, 222, 5],
      [96, 226, 3]
    ]
  },
  {
    hub: [134, 210, 5],
    leaves: [
      [112, 180, 4],
      [164, 228, 3]
    ]
  },
  { hub: [206, 220, 6], leaves: [[222, 190, 3]] }
];

/** The path of a line between two nodes that stops `LINK_GAP` short of each. */
function getLinkPath([x1, y1, radius1]: Node, [x2, y2, radius2]: Node): string {
  const length = Math.hypot(x2 - x1, y2 - y1);
  const getPoint = (distance: number) =>
    `${x1 + ((x2 - x1) * distance) / length} ${y1 + ((y2 - y1) * distance) / length}`;
  return `M${getPoint(radius1 + LINK_GAP)}L${getPoint(length - radius2 - LINK_GAP)}`;
}

const NODES = CLUSTERS.flatMap(({ hub, leaves }) => [hub, ...leaves]);
const LINKS_PATH = CLUSTERS.flatMap(({ hub, leaves }) =>
  leaves.map(leaf => getLinkPath(hub, leaf))
).join("");

/** Fills its parent with a repeating pattern of linked nodes. */
export const Wallpaper = memo(function Wallpaper() {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.timelineBackground }
      ]}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <G
              fill="none"
              stroke={colors.wallpaperPattern}
              strokeWidth={1.5}
              strokeLinecap="round"
            >
              <Path d={LINKS_PATH} />
              {NODES.map(([x, y, radius], index) => (
                <Circle
                  key={index}
                  cx={x}
                  cy={y}
                  r={radius}
                  {...(radius <= MAX_DOT_RADIUS && {
                    fill: colors.wallpaperPattern,
                    stroke: "none"
                  })}
                />
              ))}
            </G>
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
});
