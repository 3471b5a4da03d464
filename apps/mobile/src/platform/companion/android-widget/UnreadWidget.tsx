import type { Snapshot } from "@sheaf/core/companion";
import { FlexWidget } from "react-native-android-widget";
import { i18n } from "../../../i18n";
import { INBOX_URL } from "../../../navigation/deep-links";
import { radii } from "../../../theme/metrics";
import type { Theme } from "../../../theme/themes";
import { LoadingPlaceholder } from "./LoadingPlaceholder";
import { UnreadList } from "./UnreadList";
import { UnreadTotal } from "./UnreadTotal";
import {
  computeLayout,
  WIDGET_PADDING,
  type WidgetSize
} from "./widget-layout";
import {
  buildLinkProps,
  FILL_STYLE,
  toWidgetColor,
  type ContentProps
} from "./widget-props";
import { WidgetIcon, WidgetLogo } from "./WidgetGraphics";
import { NOTICE_ICON_SIZE, WidgetNotice } from "./WidgetNotice";

function getSummary({ status, unreadThreadCount: count }: Snapshot): string {
  if (status !== "ready" && status !== "locked")
    return i18n.t(`companion.widget.${status}`);
  return count === 0
    ? i18n.t("companion.widget.empty")
    : i18n.t("companion.widget.summaryLabel", { count });
}

function NoticeIcon({ snapshot, theme }: ContentProps) {
  const size = NOTICE_ICON_SIZE;
  const { brandColor, textSecondary } = theme.colors;
  if (snapshot.status === "signedOut")
    return <WidgetLogo size={size} theme={theme} />;
  if (snapshot.status === "error")
    return (
      <WidgetIcon name="refresh-circle" size={size} color={textSecondary} />
    );
  if (snapshot.unreadThreadCount > 0)
    return <WidgetIcon name="lock-closed" size={size} color={brandColor} />;
  return <WidgetIcon name="checkmark-circle" size={size} color={brandColor} />;
}

function WidgetContent(props: ContentProps) {
  const { snapshot, layout } = props;
  if (snapshot.status === "loading") return <LoadingPlaceholder {...props} />;
  if (snapshot.unreadThreadCount > 0 && layout.isCompact)
    return <UnreadTotal {...props} />;
  if (snapshot.unreadThreads.length > 0) return <UnreadList {...props} />;
  return (
    <WidgetNotice
      {...props}
      icon={<NoticeIcon {...props} />}
      message={getSummary(snapshot)}
    />
  );
}

interface UnreadWidgetProps {
  snapshot: Snapshot;
  size: WidgetSize;
  theme: Theme;
}

/** The Android widget in any size and state. */
export function UnreadWidget({ snapshot, size, theme }: UnreadWidgetProps) {
  return (
    <FlexWidget
      {...buildLinkProps(INBOX_URL, getSummary(snapshot))}
      style={{
        ...FILL_STYLE,
        padding: WIDGET_PADDING,
        borderRadius: radii.card,
        backgroundColor: toWidgetColor(theme.colors.cardBackground)
      }}
    >
      <WidgetContent
        snapshot={snapshot}
        layout={computeLayout(size)}
        theme={theme}
      />
    </FlexWidget>
  );
}
