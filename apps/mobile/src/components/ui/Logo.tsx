import Svg, { Path, Rect } from "react-native-svg";
import { useTheme } from "../../theme";
import { LOGO_BUBBLES } from "../../theme/logo-paths";

interface LogoProps {
  size: number;
  /** Swaps the colours, for use on `brandBackground`. */
  inverted?: boolean;
}

export function Logo({ size, inverted }: LogoProps) {
  const { brandColor, onBrand } = useTheme().colors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect
        width={100}
        height={100}
        rx={23}
        fill={inverted ? onBrand : brandColor}
      />
      {LOGO_BUBBLES.map(({ opacity, path }) => (
        <Path
          key={opacity}
          d={path}
          fill={inverted ? brandColor : onBrand}
          fillOpacity={opacity}
        />
      ))}
    </Svg>
  );
}
