import { TextWidget } from "react-native-android-widget";
import { typography, type TextVariant } from "../../../theme/metrics";
import { toWidgetColor } from "./widget-props";

interface WidgetTextProps {
  text: string;
  variant: TextVariant;
  color: string;
  maxLines?: number;
  centered?: boolean;
}

export function WidgetText({
  text,
  variant,
  color,
  maxLines = 1,
  centered
}: WidgetTextProps) {
  const { fontSize, fontWeight } = typography[variant];
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      style={{
        fontSize,
        fontWeight,
        color: toWidgetColor(color),
        textAlign: centered ? "center" : undefined
      }}
    />
  );
}
