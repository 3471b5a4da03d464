import type { ReactNode } from "react";
import { Pressable, StyleSheet, type PressableProps } from "react-native";
import Animated from "react-native-reanimated";
import { createThemedStyles, durationsMs } from "../../theme";

interface PressableRowProps extends Omit<PressableProps, "children"> {
  children: ReactNode;
}

/** A list row whose background fades in while it is pressed. */
export function PressableRow({
  children,
  ...pressableProps
}: PressableRowProps) {
  const styles = useStyles();
  return (
    <Pressable role="button" {...pressableProps}>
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
          {children}
        </>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  highlight: { backgroundColor: colors.controlBackground }
}));
