import { useEffect } from "react";
import { useWindowDimensions } from "react-native";
import { usePanGesture } from "react-native-gesture-handler";
import {
  clamp,
  Easing,
  useSharedValue,
  withTiming
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  INDEX_STEPS,
  type PageDirection,
  type ViewerPage
} from "./useViewerPage";

const ACTIVATION_DISTANCE = 12;
/** A release counts as if the finger had kept its velocity for this long. */
const PROJECTION_SECONDS = 0.3;
/** Left to the video player's seek bar. */
const VIDEO_CONTROLS_HEIGHT = 140;
/** Reanimated skips the animation under Reduce Motion. */
const SNAP_TIMING = { duration: 250, easing: Easing.out(Easing.cubic) };

interface PagingOptions {
  page: ViewerPage;
  enabled: boolean;
  onChangePage: (direction: PageDirection) => void;
}

/** `scrollIndex` is the index of the page on screen, and fractional between two pages. */
export function usePagingGesture({
  page,
  enabled,
  onChangePage
}: PagingOptions) {
  const { width } = useWindowDimensions();
  const { index } = page;
  const minIndex = page.previous ? index - 1 : index;
  const maxIndex = page.next ? index + 1 : index;
  const scrollIndex = useSharedValue(index);

  useEffect(() => {
    scrollIndex.set(withTiming(index, SNAP_TIMING));
  }, [index, scrollIndex]);

  const gesture = usePanGesture({
    testID: "viewer-paging",
    enabled,
    maxPointers: 1,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE],
    hitSlop: {
      bottom: page.message.kind === "video" ? -VIDEO_CONTROLS_HEIGHT : 0
    },
    onUpdate: ({ translationX }) => {
      scrollIndex.set(clamp(index - translationX / width, minIndex, maxIndex));
    },
    onDeactivate: ({ canceled, translationX, velocityX }) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const direction = distance > 0 ? "previous" : "next";
      const isPastMidpoint = !canceled && Math.abs(distance) > width / 2;
      const step = isPastMidpoint ? INDEX_STEPS[direction] : 0;
      const targetIndex = clamp(index + step, minIndex, maxIndex);
      scrollIndex.set(withTiming(targetIndex, SNAP_TIMING));
      if (targetIndex !== index) scheduleOnRN(onChangePage, direction);
    }
  });

  return { gesture, scrollIndex };
}
