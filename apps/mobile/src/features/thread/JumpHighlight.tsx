import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { createThemedStyles, spacing } from "../../theme";

export const HIGHLIGHT_DURATION_MS = 1200;

const FADE_OUT = { from: { opacity: 1 }, to: { opacity: 0 } };

/** Fills the row behind a message that the timeline has jumped to, and fades once. */
export function JumpHighlight() {
  const styles = useStyles();
  return (
    <Animated.View
      testID="jump-highlight"
      style={[
        StyleSheet.absoluteFill,
        styles.highlight,
        {
          animationName: FADE_OUT,
          animationDuration: HIGHLIGHT_DURATION_MS,
          animationTimingFunction: "ease-in",
          animationFillMode: "forwards"
        }
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  highlight: {
    // Shares the gap below the bubble with the gap above it.
    top: -spacing.xsPlus / 2,
    bottom: spacing.xsPlus / 2,
    backgroundColor: colors.jumpHighlight
  }
}));
