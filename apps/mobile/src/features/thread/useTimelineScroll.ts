import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import type { TimelineItem } from "./timeline-items";

/** Up to this scroll offset, the newest message counts as shown and new ones are followed. */
export const LATEST_OFFSET_THRESHOLD = 32;
const JUMP_BUTTON_OFFSET_THRESHOLD = 300;

/** Positions the inverted timeline, whose offset 0 and index 0 are the newest message. */
export function useTimelineScroll(items: readonly TimelineItem[]) {
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const isMotionReduced = useReducedMotion();
  const [isAtLatest, setIsAtLatest] = useState(false);
  const [isFarFromLatest, setIsFarFromLatest] = useState(false);

  // The list holds its visible rows still when one is inserted, which leaves a new message below the edge.
  useEffect(() => {
    const list = listRef.current;
    if (
      isAtLatest &&
      list &&
      list.getAbsoluteLastScrollOffset() > LATEST_OFFSET_THRESHOLD
    ) {
      void list.scrollToIndex({ index: 0, animated: false });
    }
  }, [items, isAtLatest]);

  function scrollToUnreadMarker() {
    const list = listRef.current;
    const markerIndex = items.findIndex(item => item.type === "unread");
    const markerLayout = list?.getLayout(markerIndex);
    if (!list || !markerLayout) return setIsAtLatest(true);

    const offset =
      markerLayout.y + markerLayout.height - list.getWindowSize().height;
    trackOffset(offset);
    if (offset > 0) {
      void list.scrollToIndex({
        index: markerIndex,
        viewPosition: 1,
        animated: false
      });
    }
  }

  function trackOffset(offset: number) {
    setIsAtLatest(offset <= LATEST_OFFSET_THRESHOLD);
    setIsFarFromLatest(offset > JUMP_BUTTON_OFFSET_THRESHOLD);
  }

  return {
    listRef,
    isAtLatest,
    isFarFromLatest,
    scrollToUnreadMarker,
    scrollToLatest: () =>
      void listRef.current?.scrollToIndex({
        index: 0,
        animated: !isMotionReduced
      }),
    handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) =>
      trackOffset(event.nativeEvent.contentOffset.y)
  };
}
