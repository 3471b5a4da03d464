import { memo, useEffect, useRef } from "react";
import Swipeable, {
  type SwipeableMethods
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { usePlatform } from "../../app/hooks";
import { arePropsEqual } from "../../components/compare-props";
import { createThemedStyles } from "../../theme";
import { InboxRow, type InboxRowProps } from "./InboxRow";
import { SwipeActions } from "./SwipeActions";
import { listThreadActions, type ThreadAction } from "./thread-actions";
import type { ThreadActionRequest } from "./useThreadActions";

interface SwipeableInboxRowProps extends InboxRowProps {
  /** The row closes when this becomes false, as when its cell is recycled. */
  isSwiped: boolean;
  onSwipeStart: (threadId: string) => void;
  onSwipeEnd: (threadId: string) => void;
  onAction: (request: ThreadActionRequest) => void;
}

export const SwipeableInboxRow = memo(function SwipeableInboxRow({
  isSwiped,
  onSwipeStart,
  onSwipeEnd,
  onAction,
  ...rowProps
}: SwipeableInboxRowProps) {
  const { thread } = rowProps;
  const platform = usePlatform();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { leading, trailing } = listThreadActions(thread);

  useEffect(() => {
    if (!isSwiped) return;
    const swipeable = swipeableRef.current;
    return () => swipeable?.close();
  }, [isSwiped]);

  const renderActions = (actions: ThreadAction[]) => (
    <SwipeActions
      actions={actions}
      isRevealed={isSwiped}
      onSelect={action => onAction({ thread, action })}
    />
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => renderActions(leading)}
      renderRightActions={() => renderActions(trailing)}
      onSwipeableOpenStartDrag={() => onSwipeStart(thread.id)}
      onSwipeableWillOpen={() => platform.triggerHaptic("light")}
      onSwipeableClose={() => onSwipeEnd(thread.id)}
      childrenContainerStyle={styles.row}
    >
      <InboxRow {...rowProps} />
    </Swipeable>
  );
}, arePropsEqual);

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.screenBackground }
}));
