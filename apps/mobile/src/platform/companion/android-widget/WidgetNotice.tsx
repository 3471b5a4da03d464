import type { JSX } from "react";
import { FlexWidget } from "react-native-android-widget";
import { iconSizes, spacing, typography } from "../../../theme/metrics";
import {
  FILL_STYLE,
  formatUpdateTime,
  type ContentProps
} from "./widget-props";
import { WidgetText } from "./WidgetText";

export const NOTICE_ICON_SIZE = iconSizes.large;

interface WidgetNoticeProps extends ContentProps {
  /** Left out if the message needs its space. */
  icon: JSX.Element;
  message: string;
}

export function WidgetNotice({
  icon,
  message,
  snapshot,
  layout,
  theme
}: WidgetNoticeProps) {
  const { textPrimary, textSecondary } = theme.colors;
  const updateTime = formatUpdateTime(snapshot);
  const maxLines = 3;
  const textHeight = maxLines * typography.label.lineHeight * layout.fontScale;
  return (
    <FlexWidget
      style={{
        ...FILL_STYLE,
        alignItems: "center",
        justifyContent: "center",
        flexGap: spacing.xsPlus
      }}
    >
      {layout.contentHeight >= textHeight + NOTICE_ICON_SIZE && icon}
      <WidgetText
        text={message}
        variant="label"
        color={textPrimary}
        maxLines={maxLines}
        centered
      />
      {updateTime && (
        <WidgetText text={updateTime} variant="micro" color={textSecondary} />
      )}
    </FlexWidget>
  );
}
