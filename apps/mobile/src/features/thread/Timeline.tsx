import type { Thread } from "@sheaf/core/threads";
import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { useCallback, useEffect, useImperativeHandle, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner, Spinner, useAnnouncement } from "../../components/ui";
import { spacing } from "../../theme";
import { HistoryStatusPill } from "./HistoryStatusPill";
import { JumpToLatestButton } from "./JumpToLatestButton";
import type { TimelineItem } from "./timeline-items";
import { TimelinePill } from "./TimelinePill";
import { TimelineRow } from "./TimelineRow";
import { TimelineSkeleton } from "./TimelineSkeleton";
import { useJumpToMessage } from "./useJumpToMessage";
import { useMarkThreadRead } from "./useMarkThreadRead";
import { useTimeline } from "./useTimeline";
import { ANCHOR_HEIGHT, useTimelineScroll } from "./useTimelineScroll";

export interface TimelineHandle {
  scrollToLatest: () => void;
  jumpToMessage: (eventId: string) => void;
}

interface TimelineProps {
  thread: Thread;
  /** The route's `eventId`. It must not change while the timeline is mounted. */
  openedEventId?: string | null;
  /** Asks to be mounted again with a null `openedEventId`. */
  onShowLatest: () => void;
  ref: Ref<TimelineHandle>;
}

export function Timeline({
  thread,
  openedEventId,
  onShowLatest,
  ref
}: TimelineProps) {
  const { t } = useTranslation();
  const timeline = useTimeline(thread, openedEventId);
  const { items, historyStatus, hasNewerMessages, loadNewerMessages } =
    timeline;
  const {
    listRef,
    listItems,
    position,
    scrollToUnreadMarker,
    scrollToLatest: scrollToStart,
    scrollToItem,
    handleScroll
  } = useTimelineScroll(items, hasNewerMessages);
  const scrollToLatest = hasNewerMessages ? onShowLatest : scrollToStart;
  const { highlightedKey, isSeeking, jumpToMessage } = useJumpToMessage(
    timeline,
    scrollToItem
  );
  const isEmpty = timeline.hasLoaded && items.length === 0;
  const showsJumpButton =
    hasNewerMessages ||
    position === "farFromLatest" ||
    (position === "nearLatest" && thread.unread > 0);
  useMarkThreadRead(
    thread,
    !timeline.isError &&
      !hasNewerMessages &&
      (isEmpty || position === "atLatest")
  );
  useAnnouncement(isSeeking ? t("thread.quote.seeking") : undefined);
  useImperativeHandle(ref, () => ({ scrollToLatest, jumpToMessage }));

  const needsNewerMessages =
    timeline.canLoadNewerMessages &&
    (position === "atLatest" || position === "nearLatest");
  useEffect(() => {
    if (needsNewerMessages) void loadNewerMessages({ cancelRefetch: false });
  }, [needsNewerMessages, loadNewerMessages]);

  const isGroup = thread.kind === "group";
  const renderItem = useCallback<ListRenderItem<TimelineItem>>(
    ({ item }) => (
      <TimelineRow
        item={item}
        isGroup={isGroup}
        isHighlighted={item.key === highlightedKey}
      />
    ),
    [isGroup, highlightedKey]
  );
  const historyPill = (
    <HistoryStatusPill status={historyStatus} onRetry={timeline.retryHistory} />
  );

  function renderContent() {
    if (!timeline.hasLoaded) return !timeline.isError && <TimelineSkeleton />;
    if (isEmpty) {
      if (historyStatus === "loading") return <TimelineSkeleton />;
      return (
        <View style={styles.empty}>
          {historyStatus === "idle" ? (
            <TimelinePill label={t("thread.noMessages")} />
          ) : (
            historyPill
          )}
        </View>
      );
    }
    return (
      <FlashList
        ref={listRef}
        testID="timeline"
        // Anchors the list at its newest message while the keyboard or the input changes its height.
        inverted
        data={listItems}
        style={styles.list}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        ListFooterComponent={historyPill}
        ListFooterComponentStyle={styles.listFooter}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        // Inversion would draw Android's scroll bar on the left, and make a tap on the iOS status bar scroll down.
        showsVerticalScrollIndicator={false}
        scrollsToTop={false}
        onLoad={() =>
          openedEventId ? jumpToMessage(openedEventId) : scrollToUnreadMarker()
        }
        onScroll={handleScroll}
        onViewableItemsChanged={({ viewableItems }) =>
          timeline.setVisibleKeys(viewableItems.map(({ key }) => key))
        }
        onEndReached={timeline.loadOlderMessages}
        onEndReachedThreshold={1}
      />
    );
  }

  return (
    <View style={styles.timeline}>
      {timeline.isError && (
        <View style={styles.banner}>
          <Banner
            tone="error"
            icon="alert-circle-outline"
            message={t("thread.error.title")}
            action={{ label: t("common.retry"), onPress: timeline.retryLoad }}
          />
        </View>
      )}
      {renderContent()}
      {isSeeking && (
        <View style={styles.seekStatus}>
          <TimelinePill
            label={t("thread.quote.seeking")}
            leading={<Spinner />}
          />
        </View>
      )}
      {showsJumpButton && (
        <JumpToLatestButton
          unreadCount={thread.unread}
          onPress={scrollToLatest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1, overflow: "hidden" },
  list: { marginBottom: -ANCHOR_HEIGHT },
  seekStatus: { position: "absolute", top: spacing.sm, left: 0, right: 0 },
  banner: { padding: spacing.sm },
  empty: { flex: 1, justifyContent: "center" },
  listFooter: { paddingTop: spacing.xsPlus }
});
