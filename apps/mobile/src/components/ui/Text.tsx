import type { ComponentProps } from "react";
import { Text as NativeText, type TextStyle } from "react-native";
import {
  typography,
  useTheme,
  type ColorToken,
  type TextVariant
} from "../../theme";

export interface TextProps extends ComponentProps<typeof NativeText> {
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
