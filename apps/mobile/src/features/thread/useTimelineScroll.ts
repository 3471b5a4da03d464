import type { FlashListRef } from "@shopify/flash-list";
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState
} from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import type { TimelineItem } from "./timeline-items";

/**
 * FlashList holds its first visible row still when rows are inserted. While that
 * row is this blank one below the newest message, new messages come into view;
 * once the user scrolls past it, they do not move what is being read.
 */
const ANCHOR_ITEM: TimelineItem = { type: "anchor", key: "anchor" };
export const ANCHOR_HEIGHT = 32;

const NEAR_LATEST_OFFSET = 300;

/** `unknown` until the first layout shows whether the unread messages fit on the screen. */
type ScrollPosition = "unknown" | "atLatest" | "nearLatest" | "farFromLatest";

/** Positions the inverted timeline, whose offset 0 shows the newest loaded message. */
export function useTimelineScroll(
  items: readonly TimelineItem[],
  hasNewerMessages: boolean
) {
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const listItems = useMemo(
    () => (hasNewerMessages ? items : [ANCHOR_ITEM, ...items]),
    [items, hasNewerMessages]
  );
  const [position, setPosition] = useState<ScrollPosition>("unknown");

  // An empty timeline unmounts its list.
  if (items.length === 0 && position !== "unknown") setPosition("unknown");

  function trackOffset(offset: number) {
    if (offset < ANCHOR_HEIGHT) setPosition("atLatest");
    else
      setPosition(offset < NEAR_LATEST_OFFSET ? "nearLatest" : "farFromLatest");
  }

  function scrollToUnreadMarker() {
    const list = listRef.current;
    const index = listItems.findIndex(item => item.type === "unread");
    const layout = list?.getLayout(index);
    if (!list || !layout) return trackOffset(0);

    const offset = layout.y + layout.height - list.getWindowSize().height;
    trackOffset(offset);
    if (offset > 0)
      void list.scrollToIndex({ index, viewPosition: 1, animated: false });
  }

  const markerKey = items.find(item => item.type === "unread")?.key;
  const followUnreadMarker = useEffectEvent(() => {
    if (position === "nearLatest" || position === "farFromLatest")
      scrollToUnreadMarker();
  });

  // The marker moves when downloaded history holds earlier unread messages.
  useEffect(() => {
    if (markerKey !== undefined) followUnreadMarker();
  }, [markerKey]);

  // FlashList calls `onLoad` a frame late, when `items` may have changed or the user may have scrolled.
  const positionListRef = useRef(scrollToUnreadMarker);
  useLayoutEffect(() => {
    positionListRef.current = () => {
      if (markerKey !== undefined || position === "unknown")
        scrollToUnreadMarker();
    };
  });

  return {
    listRef,
    listItems,
    position,
    scrollToUnreadMarker: () => positionListRef.current(),
    scrollToLatest() {
      trackOffset(0);
      // Not animated, because a message that arrives meanwhile would stop the animation short.
      void listRef.current?.scrollToIndex({ index: 0, animated: false });
    },
    scrollToItem: async (itemKey: string) => {
      const index = listItems.findIndex(item => item.key === itemKey);
      const list = listRef.current;
      await list?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
      // A list that fits on the screen sends no scroll event.
      trackOffset(list?.getAbsoluteLastScrollOffset() ?? 0);
    },
    handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) =>
      trackOffset(event.nativeEvent.contentOffset.y)
  };
}
