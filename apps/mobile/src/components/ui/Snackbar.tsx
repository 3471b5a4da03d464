import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  createThemedStyles,
  durationsMs,
  MAX_CONTENT_WIDTH,
  radii,
  shadows,
  spacing
} from "../../theme";
import type { Action } from "./action";
import { announceOnIos } from "./announce";
import { InlineButton } from "./InlineButton";
import { Text } from "./Text";
import { useIsScreenReaderEnabled } from "./useIsScreenReaderEnabled";

const DURATION_MS = 3000;
const ACTION_DURATION_MS = 6000;
/** A screen reader first speaks the message, and its user then has to find the action. */
const SCREEN_READER_ACTION_DURATION_MS = 30_000;
/** Clears the tab bar and the composer. */
const BOTTOM_OFFSET = 104;

interface SnackbarContent {
  message: string;
  action?: Action;
}

type ShowSnackbar = (content: SnackbarContent) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

/** Returns a stable function that shows a snackbar in place of the current one. */
export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext);
  if (!showSnackbar)
    throw new Error("useSnackbar was called outside <SnackbarProvider>");
  return showSnackbar;
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [content, setContent] = useState<SnackbarContent | null>(null);
  const actionDurationMs = useIsScreenReaderEnabled()
    ? SCREEN_READER_ACTION_DURATION_MS
    : ACTION_DURATION_MS;

  useEffect(() => {
    if (!content) return;
    announceOnIos(content.message);
    const timer = setTimeout(
      () => setContent(null),
      content.action ? actionDurationMs : DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [content, actionDurationMs]);

  function handleActionPress() {
    setContent(null);
    content?.action?.onPress();
  }

  return (
    <SnackbarContext value={setContent}>
      {children}
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={[styles.anchor, { bottom: insets.bottom + BOTTOM_OFFSET }]}
      >
        {content && (
          <Animated.View
            aria-live="polite"
            entering={FadeIn.duration(durationsMs.fade)}
            exiting={FadeOut.duration(durationsMs.fade)}
            style={styles.snackbar}
          >
            <Text
              variant="snippet"
              weight="500"
              color="inverseText"
              style={styles.message}
            >
              {content.message}
            </Text>
            {content.action && (
              <InlineButton
                align="right"
                color="inverseLink"
                label={content.action.label}
                onPress={handleActionPress}
              />
            )}
          </Animated.View>
        )}
      </KeyboardStickyView>
    </SnackbarContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  anchor: {
    position: "absolute",
    left: spacing.xxl,
    right: spacing.xxl,
    alignItems: "center",
    pointerEvents: "box-none"
  },
  snackbar: {
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: colors.inverseBackground,
    boxShadow: shadows.toast
  },
  message: { flexShrink: 1, paddingVertical: spacing.smPlus }
}));
