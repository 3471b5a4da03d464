import { ThemeProvider, useTheme, type Route } from "@react-navigation/native";
import { NativeStackView } from "@react-navigation/native-stack";
import {
  useLayoutEffect,
  useMemo,
  type ComponentProps,
  type ReactNode
} from "react";
import { Keyboard, StyleSheet, View, type ViewStyle } from "react-native";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets
} from "react-native-safe-area-context";

/**
 * A native stack animates a screen, and lets a swipe close it, only above another
 * screen. This one is not in the navigation state; `describe` needs a known name.
 */
const BASE_ROUTE = { key: "PaneBase", name: "Tabs" };

export type StackViewProps = ComponentProps<typeof NativeStackView>;

interface PaneProps {
  testID: string;
  stack: StackViewProps;
  /** The range of `stack.state.routes` that this pane shows. */
  routes: Route<string>[];
  left?: number;
  /** By default, the pane extends to the window's right edge. */
  width?: number;
  isCovered?: boolean;
  /** Shown below `routes`. Without it, an empty pane is transparent and ignores touches. */
  placeholder?: ReactNode;
  style?: ViewStyle | false;
}

/** A native stack in one area of the window. */
export function Pane({
  testID,
  stack,
  routes,
  left = 0,
  width,
  isCovered = false,
  placeholder,
  style
}: PaneProps) {
  const insets = usePaneInsets(left, width === undefined);
  const theme = useTransparentTheme();
  const isHidden = isCovered || (routes.length === 0 && !placeholder);
  const stackRoutes = stack.state.routes;
  // Above the base route, a back swipe on iOS would close the stack's first screen.
  const nativeRoutes =
    routes[0] === stackRoutes[0] ? routes : [BASE_ROUTE, ...routes];

  // A pane stays attached below another one, so its input would keep the focus.
  const isBelowTop = routes.length > 0 && routes.at(-1) !== stackRoutes.at(-1);
  useLayoutEffect(() => {
    if (isBelowTop) Keyboard.dismiss();
  }, [isBelowTop]);

  const baseDescriptor = {
    ...stack.describe(BASE_ROUTE, true),
    options: { headerShown: false, animationTypeForReplace: "pop" } as const,
    render: () => <>{placeholder}</>
  };

  return (
    <View
      testID={testID}
      // Otherwise hiding the view would create it natively and reparent its screens.
      collapsable={false}
      aria-hidden={isHidden}
      style={[
        styles.pane,
        width === undefined ? { left, right: 0 } : { left, width },
        isHidden && styles.hidden,
        style
      ]}
    >
      <SafeAreaInsetsContext value={insets}>
        <ThemeProvider value={theme}>
          <NativeStackView
            {...stack}
            state={{
              ...stack.state,
              routes: nativeRoutes,
              index: nativeRoutes.length - 1
            }}
            descriptors={{
              ...stack.descriptors,
              [BASE_ROUTE.key]: baseDescriptor
            }}
          />
        </ThemeProvider>
      </SafeAreaInsetsContext>
    </View>
  );
}

/** The parts of the window's insets that reach into the pane. */
function usePaneInsets(left: number, isAtRightEdge: boolean) {
  const insets = useSafeAreaInsets();
  return useMemo(
    () => ({
      ...insets,
      left: Math.max(0, insets.left - left),
      right: isAtRightEdge ? insets.right : 0
    }),
    [insets, left, isAtRightEdge]
  );
}

/** The stack fills its area with the theme's background, which would hide the pane below it. */
function useTransparentTheme() {
  const theme = useTheme();
  return useMemo(
    () => ({
      ...theme,
      colors: { ...theme.colors, background: "transparent" }
    }),
    [theme]
  );
}

const styles = StyleSheet.create({
  pane: { position: "absolute", top: 0, bottom: 0, overflow: "hidden" },
  hidden: { pointerEvents: "none" }
});
