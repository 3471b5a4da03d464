import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Icon } from "../../components/ui";
import { createThemedStyles, iconSizes, radii, spacing } from "../../theme";

const ACTIVATION_DISTANCE = 12;
const REPLY_DISTANCE = 50;
const MAX_DISTANCE = 120;
/** Left to the system's back gesture. */
const EDGE_WIDTH = 24;
const RETURN_SPRING = { duration: 250, dampingRatio: 0.9 };

interface SwipeToReplyProps {
  enabled: boolean;
  onReply: () => void;
  children: ReactNode;
}

export function SwipeToReply({
  enabled,
  onReply,
  children
}: SwipeToReplyProps) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const gesture = usePanGesture({
    enabled,
    activeOffsetX: ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    hitSlop: { left: -EDGE_WIDTH },
    onUpdate: event => {
      offset.set(clamp(event.translationX, 0, MAX_DISTANCE));
    },
    onDeactivate: event => {
      if (!event.canceled && offset.get() >= REPLY_DISTANCE)
        scheduleOnRN(onReply);
      offset.set(withSpring(0, RETURN_SPRING));
    }
  });
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }]
  }));
  const indicatorStyle = useAnimatedStyle(() => {
    const progress = clamp(offset.get() / REPLY_DISTANCE, 0, 1);
    return { opacity: progress, transform: [{ scale: progress }] };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        <Animated.View style={[styles.indicator, indicatorStyle]}>
          <Icon name="arrow-undo" size={iconSizes.small} />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { justifyContent: "center" },
  indicator: {
    position: "absolute",
    padding: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.cardBackground
  }
}));
