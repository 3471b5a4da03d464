import { FlexWidget } from "react-native-android-widget";
import { i18n } from "../../../i18n";
import { iconSizes, spacing, typography } from "../../../theme/metrics";
import type { WidgetLayout } from "./widget-layout";
import {
  FILL_STYLE,
  formatUpdateTime,
  GROW_STYLE,
  ROW_STYLE,
  type ContentProps
} from "./widget-props";
import {
  AVATAR_SIZE,
  WidgetAvatar,
  WidgetIcon,
  WidgetLogo
} from "./WidgetGraphics";
import { WidgetText } from "./WidgetText";

const MAX_AVATAR_COUNT = 3;
const AVATAR_GAP = spacing.xsPlus;

function countFittingAvatars(layout: WidgetLayout): number {
  const { display, footnote, micro } = typography;
  const textHeight =
    (display.lineHeight + footnote.lineHeight + micro.lineHeight) *
    layout.fontScale;
  if (layout.contentHeight < textHeight + AVATAR_SIZE) return 0;
  return Math.min(
    MAX_AVATAR_COUNT,
    Math.floor((layout.contentWidth + AVATAR_GAP) / (AVATAR_SIZE + AVATAR_GAP))
  );
}

export function UnreadTotal({ snapshot, layout, theme }: ContentProps) {
  const { textPrimary, textSecondary } = theme.colors;
  const count = snapshot.unreadThreadCount;
  const updateTime = formatUpdateTime(snapshot);
  const avatarCount = countFittingAvatars(layout);
  return (
    <FlexWidget style={FILL_STYLE}>
      <FlexWidget style={{ ...ROW_STYLE, alignItems: "flex-start" }}>
        <FlexWidget style={GROW_STYLE}>
          <WidgetText
            text={String(count)}
            variant="display"
            color={textPrimary}
          />
        </FlexWidget>
        <WidgetLogo size={iconSizes.row} theme={theme} />
      </FlexWidget>
      <WidgetText
        text={i18n.t("companion.widget.unit", { count })}
        variant="footnote"
        color={textSecondary}
      />
      {updateTime && (
        <WidgetText text={updateTime} variant="micro" color={textSecondary} />
      )}
      <FlexWidget style={{ flex: 1 }} />
      {avatarCount > 0 && (
        <FlexWidget style={{ ...ROW_STYLE, flexGap: AVATAR_GAP }}>
          {snapshot.status === "locked" && (
            <WidgetIcon
              name="lock-closed"
              size={iconSizes.row}
              color={textSecondary}
            />
          )}
          {snapshot.unreadThreads.slice(0, avatarCount).map(row => (
            <WidgetAvatar key={row.id} row={row} theme={theme} />
          ))}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
