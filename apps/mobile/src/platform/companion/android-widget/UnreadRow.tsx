import type { ThreadRow } from "@sheaf/core/companion";
import { FlexWidget } from "react-native-android-widget";
import { i18n } from "../../../i18n";
import { spacing } from "../../../theme/metrics";
import {
  buildLinkProps,
  GROW_STYLE,
  ROW_STYLE,
  toWidgetColor,
  type ContentProps
} from "./widget-props";
import { NetworkBadge, WidgetAvatar } from "./WidgetGraphics";
import { WidgetText } from "./WidgetText";

const MAX_COUNT = 99;
const BADGE_SIZE = 22;
const DOT_SIZE = 12;

interface UnreadRowProps extends Omit<ContentProps, "snapshot"> {
  row: ThreadRow;
}

/** A dot for a thread that is only marked unread. */
function UnreadBadge({ row, layout, theme }: UnreadRowProps) {
  const count = row.unreadCount;
  const text = count > MAX_COUNT ? `${MAX_COUNT}+` : String(count);
  const height = count > 0 ? BADGE_SIZE * layout.fontScale : DOT_SIZE;
  return (
    <FlexWidget
      style={{
        height,
        ...(text.length > 1
          ? { paddingHorizontal: spacing.xsPlus }
          : { width: height }),
        borderRadius: height / 2,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: toWidgetColor(theme.colors.primary)
      }}
    >
      {count > 0 && (
        <WidgetText
          text={text}
          variant="caption"
          color={theme.colors.onPrimary}
        />
      )}
    </FlexWidget>
  );
}

export function UnreadRow({ row, layout, theme }: UnreadRowProps) {
  const { title, network, unreadCount, snippet } = row;
  const { textPrimary, textSecondary } = theme.colors;
  const label = i18n.t("companion.widget.rowLabel", {
    title,
    network: network.name,
    unreadCount,
    snippet
  });
  return (
    <FlexWidget
      {...buildLinkProps(row.url, label)}
      style={{
        ...ROW_STYLE,
        height: layout.rowHeight,
        flexGap: spacing.smPlus
      }}
    >
      <WidgetAvatar row={row} theme={theme} />
      <FlexWidget style={GROW_STYLE}>
        <FlexWidget
          style={{
            ...ROW_STYLE,
            width: "wrap_content",
            flexGap: spacing.xsPlus
          }}
        >
          {/* The weight makes a long name shrink instead of pushing the badge out. */}
          <FlexWidget style={{ flex: 1 }}>
            <WidgetText text={title} variant="label" color={textPrimary} />
          </FlexWidget>
          <NetworkBadge network={network} theme={theme} />
        </FlexWidget>
        <WidgetText text={snippet} variant="footnote" color={textSecondary} />
      </FlexWidget>
      <UnreadBadge row={row} layout={layout} theme={theme} />
    </FlexWidget>
  );
}
