import { FlexWidget } from "react-native-android-widget";
import { spacing } from "../../../theme/metrics";
import type { Theme } from "../../../theme/themes";
import { ListHeader } from "./UnreadList";
import {
  FILL_STYLE,
  ROW_STYLE,
  toWidgetColor,
  type ContentProps
} from "./widget-props";
import { AVATAR_SIZE } from "./WidgetGraphics";

const LINE_HEIGHT = 10;

interface PillProps {
  width: number;
  height: number;
  theme: Theme;
}

function Pill({ width, height, theme }: PillProps) {
  const backgroundColor = toWidgetColor(theme.colors.controlBackground);
  return (
    <FlexWidget
      style={{ width, height, borderRadius: height / 2, backgroundColor }}
    />
  );
}

function PlaceholderRow({ layout, theme }: ContentProps) {
  const textWidth = layout.contentWidth - AVATAR_SIZE - spacing.smPlus;
  return (
    <FlexWidget
      style={{
        ...ROW_STYLE,
        height: layout.rowHeight,
        flexGap: spacing.smPlus
      }}
    >
      <Pill width={AVATAR_SIZE} height={AVATAR_SIZE} theme={theme} />
      <FlexWidget style={{ flexGap: spacing.sm }}>
        <Pill width={textWidth * 0.45} height={LINE_HEIGHT} theme={theme} />
        <Pill width={textWidth * 0.8} height={LINE_HEIGHT} theme={theme} />
      </FlexWidget>
    </FlexWidget>
  );
}

export function LoadingPlaceholder(props: ContentProps) {
  return (
    <FlexWidget style={FILL_STYLE}>
      <ListHeader {...props} />
      {Array.from({ length: props.layout.rowCount }, (_, index) => (
        <PlaceholderRow key={index} {...props} />
      ))}
    </FlexWidget>
  );
}
