import type { InboxThread } from "@sheaf/core/threads";
import { useNavigation } from "@react-navigation/native";
import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useCallback, useState } from "react";
import { useCurrentTime, usePlatform } from "../../app/hooks";
import { TOP_ANCHORED_LIST_PROPS } from "../../components/ui";
import { useClearSelection } from "../../navigation/split/selection";
import { InboxRowSeparator } from "./InboxRow";
import { SwipeableInboxRow } from "./SwipeableInboxRow";
import { ThreadActionSheet } from "./ThreadActionSheet";
import { useSelectedThreadId } from "./useSelectedThreadId";
import { useThreadActions, type ThreadActionRequest } from "./useThreadActions";

type ThreadListProps = Pick<
  FlashListProps<InboxThread>,
  | "testID"
  | "data"
  | "onStartReached"
  | "onEndReached"
  | "refreshControl"
  | "ListHeaderComponent"
  | "ListEmptyComponent"
  | "contentContainerStyle"
>;

/** Inbox rows with their swipe and long-press actions. */
export function ThreadList(listProps: ThreadListProps) {
  const navigation = useNavigation();
  const platform = usePlatform();
  const nowTs = useCurrentTime();
  const performThreadAction = useThreadActions();
  const selectedThreadId = useSelectedThreadId();
  const clearSelection = useClearSelection();
  const [swipedThreadId, setSwipedThreadId] = useState<string | null>(null);
  const [sheetThread, setSheetThread] = useState<InboxThread | null>(null);

  const openThread = useCallback(
    (threadId: string) => navigation.navigate("Thread", { threadId }),
    [navigation]
  );
  const openSheet = useCallback(
    (thread: InboxThread) => {
      platform.triggerHaptic("heavy");
      setSheetThread(thread);
    },
    [platform]
  );
  const endSwipe = useCallback(
    (threadId: string) =>
      setSwipedThreadId(currentId =>
        currentId === threadId ? null : currentId
      ),
    []
  );
  const selectAction = useCallback(
    (request: ThreadActionRequest) => {
      setSwipedThreadId(null);
      setSheetThread(null);
      // An open thread would be marked read again at once.
      if (
        request.action === "markUnread" &&
        request.thread.id === selectedThreadId
      )
        clearSelection();
      performThreadAction(request);
    },
    [performThreadAction, selectedThreadId, clearSelection]
  );

  return (
    <>
      <FlashList
        {...listProps}
        {...TOP_ANCHORED_LIST_PROPS}
        renderItem={({ item }) => (
          <SwipeableInboxRow
            thread={item}
            nowTs={nowTs}
            isSelected={item.id === selectedThreadId}
            isSwiped={item.id === swipedThreadId}
            onOpen={openThread}
            onLongPress={openSheet}
            onSwipeStart={setSwipedThreadId}
            onSwipeEnd={endSwipe}
            onAction={selectAction}
          />
        )}
        keyExtractor={thread => thread.id}
        ItemSeparatorComponent={InboxRowSeparator}
        onEndReachedThreshold={1}
        onScrollBeginDrag={() => setSwipedThreadId(null)}
      />
      {sheetThread && (
        <ThreadActionSheet
          thread={sheetThread}
          onAction={selectAction}
          onClose={() => setSheetThread(null)}
        />
      )}
    </>
  );
}
