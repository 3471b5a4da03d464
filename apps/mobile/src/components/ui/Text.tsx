import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle
} from "react-native";
import {
  typography,
  useTheme,
  type ColorToken,
  type TextVariant
} from "../../theme";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: TextStyle["fontWeight"];
  align?: TextStyle["textAlign"];
  /** Gives all digits the same width, for times and counts. */
  tabular?: boolean;
}

export function Text({
  variant = "body",
  color = "textPrimary",
  weight = typography[variant].fontWeight,
  align,
  tabular,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[
        typography[variant],
        { color: colors[color], fontWeight: weight, textAlign: align },
        tabular && { fontVariant: ["tabular-nums"] },
        style
      ]}
      {...textProps}
    />
  );
}
