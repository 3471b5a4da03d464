import type { ReactNode } from "react";
import { Pressable, StyleSheet, View, type PressableProps } from "react-native";
import Animated from "react-native-reanimated";
import { createThemedStyles, durationsMs, radii, spacing } from "../../theme";

interface RowButtonProps extends Omit<PressableProps, "children"> {
  /** Marks the row whose screen is open beside the list. */
  selected?: boolean;
  children: ReactNode;
}

/** A list row whose background fades in while it is pressed. */
export function RowButton({
  selected = false,
  children,
  ...pressableProps
}: RowButtonProps) {
  const styles = useStyles();
  return (
    <Pressable role="button" aria-selected={selected} {...pressableProps}>
      {({ pressed }) => (
        <>
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              styles.highlight,
              {
                opacity: pressed ? 1 : 0,
                transitionProperty: "opacity",
                transitionDuration: pressed
                  ? durationsMs.pressIn
                  : durationsMs.pressOut
              }
            ]}
          />
          {selected && (
            <View style={styles.selection}>
              <View style={styles.selectionBar} />
            </View>
          )}
          {children}
        </>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  highlight: { backgroundColor: colors.controlBackground },
  selection: {
    position: "absolute",
    top: spacing.xs,
    bottom: spacing.xs,
    left: spacing.xsPlus,
    right: spacing.xsPlus,
    justifyContent: "center",
    borderRadius: radii.tile,
    backgroundColor: colors.primaryContainer
  },
  selectionBar: {
    width: 3,
    height: "50%",
    borderRadius: radii.full,
    backgroundColor: colors.primary
  }
}));
