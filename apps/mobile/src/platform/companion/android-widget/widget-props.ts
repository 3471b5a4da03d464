import type { Snapshot } from "@sheaf/core/companion";
import type {
  ClickActionProps,
  ColorProp,
  FlexWidgetStyle
} from "react-native-android-widget";
import { formatRowTime, i18n } from "../../../i18n";
import type { Theme } from "../../../theme/themes";
import type { WidgetLayout } from "./widget-layout";

/** The library calls components as plain functions, so they have no hooks, context or fragments. */
export interface ContentProps {
  snapshot: Snapshot;
  layout: WidgetLayout;
  theme: Theme;
}

export const FILL_STYLE: FlexWidgetStyle = {
  width: "match_parent",
  height: "match_parent"
};

export const ROW_STYLE: FlexWidgetStyle = {
  width: "match_parent",
  flexDirection: "row",
  alignItems: "center"
};

/** Takes the width that its siblings in a row leave. */
export const GROW_STYLE: FlexWidgetStyle = { width: 0, flex: 1 };

/** Every colour of the theme is in one of the library's two notations. */
export function toWidgetColor(color: string): ColorProp {
  return color as ColorProp;
}

export function buildLinkProps(url: string, label: string): ClickActionProps {
  return {
    clickAction: "OPEN_URI",
    clickActionData: { uri: url },
    accessibilityLabel: label
  };
}

/** "Updated 18:42", or null while the snapshot is current. */
export function formatUpdateTime({ staleSinceTs }: Snapshot): string | null {
  if (staleSinceTs === null) return null;
  const time = formatRowTime(staleSinceTs, Date.now());
  return i18n.t("companion.widget.updated", { time });
}
