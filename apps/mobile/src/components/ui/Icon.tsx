import {
  Ionicons,
  type IoniconsIconName
} from "@react-native-vector-icons/ionicons/static";
import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import { iconSizes, useTheme, type ColorToken } from "../../theme";

export type IconName = IoniconsIconName | "pin-off";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** Replaces `color` with a theme value that has no token, such as a network's colour. */
  tintColor?: string;
}

/** Hidden from screen readers: the control around an icon carries the label. */
export function Icon({
  name,
  size = iconSizes.row,
  color = "textSecondary",
  tintColor
}: IconProps) {
  const { colors } = useTheme();
  const glyphProps = {
    size,
    color: tintColor ?? colors[color],
    "aria-hidden": true
  };
  // The pin of Ionicons is a map marker.
  if (name === "pin") return <Pin {...glyphProps} />;
  if (name === "pin-off") return <PinOff {...glyphProps} />;
  return <Ionicons name={name} {...glyphProps} />;
}
