import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DetailRootKeyContext } from "../../components/ui";
import { createThemedStyles, RAIL_WIDTH, useWindowLayout } from "../../theme";
import { NavigationRail } from "../NavigationRail";
import { getFocusedTabName } from "../tabs";
import { EmptyDetail } from "./EmptyDetail";
import { Pane, type StackViewProps } from "./Pane";
import { getPaneRoutes } from "./pane-routes";
import { DetailRoutesContext } from "./selection";

/** Makes the route with `routeKey` appear at once, and stay on a back swipe. */
function disableTransition(
  stack: StackViewProps,
  routeKey: string | null
): StackViewProps {
  const descriptor = routeKey && stack.descriptors[routeKey];
  if (!descriptor) return stack;
  const options = {
    ...descriptor.options,
    animation: "none",
    gestureEnabled: false
  } as const;
  return {
    ...stack,
    descriptors: {
      ...stack.descriptors,
      [routeKey]: { ...descriptor, options }
    }
  };
}

/** The window size changes only the panes' positions, so a resize remounts no screen. */
export function SplitView(stack: StackViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isSplit, hasRail, listWidth } = useWindowLayout();
  const listLeft = hasRail ? insets.left + RAIL_WIDTH : 0;

  const { list, detail, overlay } = getPaneRoutes(stack.state.routes);
  const tabName = getFocusedTabName(list[0]);
  const detailRootKey = isSplit ? (detail[0]?.key ?? null) : null;
  const hasOverlay = overlay.length > 0;

  return (
    <View style={styles.window}>
      {hasRail && (
        <NavigationRail focusedTabName={tabName} isCovered={hasOverlay} />
      )}
      <DetailRoutesContext value={isSplit ? detail : null}>
        <Pane
          testID="list-pane"
          stack={stack}
          routes={list}
          left={listLeft}
          width={isSplit ? listWidth : undefined}
          isCovered={hasOverlay || (!isSplit && detail.length > 0)}
        />
      </DetailRoutesContext>
      <DetailRootKeyContext value={detailRootKey}>
        <Pane
          testID="detail-pane"
          stack={disableTransition(stack, detailRootKey)}
          routes={detail}
          left={isSplit ? listLeft + listWidth : 0}
          isCovered={hasOverlay}
          placeholder={isSplit && <EmptyDetail tabName={tabName} />}
          style={isSplit && styles.divider}
        />
      </DetailRootKeyContext>
      <Pane testID="overlay-pane" stack={stack} routes={overlay} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  window: { flex: 1, backgroundColor: colors.screenBackground },
  divider: {
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.listSeparator
  }
}));
