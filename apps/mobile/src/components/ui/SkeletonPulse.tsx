import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming
} from "react-native-reanimated";

const APPEARANCE_DELAY_MS = 150;
const HALF_CYCLE_MS = 900;
const MIN_OPACITY = 0.42;
const MAX_OPACITY = 0.88;

interface SkeletonPulseProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses placeholder shapes. They appear after a delay, so that a fast load shows no flash. */
export function SkeletonPulse({ style, children }: SkeletonPulseProps) {
  const { t } = useTranslation();
  const opacity = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const pulse = withRepeat(
      withTiming(MIN_OPACITY, { duration: HALF_CYCLE_MS }),
      -1,
      true
    );
    opacity.set(
      withDelay(
        APPEARANCE_DELAY_MS,
        withSequence(withTiming(MAX_OPACITY), pulse),
        ReduceMotion.Never
      )
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}
