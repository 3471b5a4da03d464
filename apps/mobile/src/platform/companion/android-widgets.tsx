import { createEmptySnapshot, type Widgets } from "@sheaf/core/companion";
import { createAsyncEmitter } from "@sheaf/core/runtime";
import { PixelRatio } from "react-native";
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation
} from "react-native-android-widget";
import { darkTheme, lightTheme } from "../../theme/themes";
import { UnreadWidget } from "./android-widget/UnreadWidget";

/** The provider classes in the Kotlin package `app.sheaf.widget`. */
const WIDGET_NAMES = ["SmallWidget", "MediumWidget", "LargeWidget"];

/** Call it once, while the bundle loads: it registers the widgets' headless task. */
export function createAndroidWidgets(): Widgets {
  const refreshRequests = createAsyncEmitter<void>();
  let snapshot = createEmptySnapshot("loading");

  /** The launcher switches between the two themes without starting the app. */
  function renderWidget({ width, height }: WidgetInfo): WidgetRepresentation {
    const size = { width, height, fontScale: PixelRatio.getFontScale() };
    return {
      light: (
        <UnreadWidget snapshot={snapshot} size={size} theme={lightTheme} />
      ),
      dark: <UnreadWidget snapshot={snapshot} size={size} theme={darkTheme} />
    };
  }

  registerWidgetTaskHandler(async task => {
    if (task.widgetAction === "WIDGET_DELETED") return;
    await refreshRequests.emit();
    task.renderWidget(renderWidget(task.widgetInfo));
  });

  return {
    async showSnapshot(nextSnapshot) {
      snapshot = nextSnapshot;
      await Promise.all(
        WIDGET_NAMES.map(widgetName =>
          requestWidgetUpdate({ widgetName, renderWidget })
        )
      );
    },
    onRefreshRequest: refreshRequests.subscribe
  };
}
