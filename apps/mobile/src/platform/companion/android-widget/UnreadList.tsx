import { FlexWidget } from "react-native-android-widget";
import { i18n } from "../../../i18n";
import { iconSizes, spacing } from "../../../theme/metrics";
import { UnreadRow } from "./UnreadRow";
import {
  FILL_STYLE,
  formatUpdateTime,
  GROW_STYLE,
  ROW_STYLE,
  type ContentProps
} from "./widget-props";
import { AVATAR_SIZE, WidgetLogo } from "./WidgetGraphics";
import { WidgetText } from "./WidgetText";

export function ListHeader({ snapshot, layout, theme }: ContentProps) {
  const { textPrimary, textSecondary } = theme.colors;
  const total = snapshot.unreadThreadCount;
  const title =
    total > 0
      ? i18n.t("companion.widget.titleWithCount", { total })
      : i18n.t("companion.widget.title");
  const updateTime = formatUpdateTime(snapshot);
  return (
    <FlexWidget
      style={{
        ...ROW_STYLE,
        height: layout.headerHeight,
        paddingBottom: spacing.xxs,
        flexGap: spacing.sm
      }}
    >
      <WidgetText text={title} variant="label" color={textPrimary} />
      <FlexWidget style={{ ...GROW_STYLE, alignItems: "flex-end" }}>
        {updateTime && (
          <WidgetText text={updateTime} variant="micro" color={textSecondary} />
        )}
      </FlexWidget>
      <WidgetLogo size={iconSizes.row} theme={theme} />
    </FlexWidget>
  );
}

export function UnreadList(props: ContentProps) {
  const { snapshot, layout, theme } = props;
  const rows = snapshot.unreadThreads.slice(0, layout.rowCount);
  const overflowCount = snapshot.unreadThreadCount - rows.length;
  return (
    <FlexWidget style={FILL_STYLE}>
      <ListHeader {...props} />
      {rows.map(row => (
        <UnreadRow key={row.id} row={row} layout={layout} theme={theme} />
      ))}
      {layout.hasFooter && overflowCount > 0 && (
        <FlexWidget
          style={{
            height: layout.footerHeight,
            justifyContent: "flex-end",
            paddingLeft: AVATAR_SIZE + spacing.smPlus
          }}
        >
          <WidgetText
            text={i18n.t("companion.widget.overflow", { total: overflowCount })}
            variant="caption"
            color={theme.colors.linkText}
          />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
