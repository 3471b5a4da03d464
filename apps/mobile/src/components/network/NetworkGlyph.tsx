import { isKnownNetwork, type Network } from "@sheaf/core/bridges";
import Svg, { Path } from "react-native-svg";
import { iconSizes, useTheme, type ColorToken } from "../../theme";
import { Icon } from "../ui";
import { GLYPH_PATHS } from "./glyph-paths";

interface NetworkGlyphProps {
  network: Network;
  size: number;
  /** Defaults to the network's own colour. */
  color?: ColorToken;
}

export function NetworkGlyph({ network, size, color }: NetworkGlyphProps) {
  const { colors, networkColors } = useTheme();
  if (!isKnownNetwork(network))
    return <Icon name="git-network" size={size} color={color} />;

  const fill = color ? colors[color] : networkColors[network];
  if (network === "sms")
    return <Icon name="chatbox-ellipses" size={size} tintColor={fill} />;

  // The brackets of the Matrix mark are too thin to see at small sizes.
  const strokeWidth = network === "matrix" && size < iconSizes.row ? 0.6 : 0;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={GLYPH_PATHS[network]}
        fill={fill}
        stroke={fill}
        strokeWidth={strokeWidth}
      />
    </Svg>
  );
}
