import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSnackbar } from "../../components/ui";
import { HIGHLIGHT_DURATION_MS } from "./JumpHighlight";
import { findItemKey } from "./timeline-items";
import type { useTimeline } from "./useTimeline";

/** Pages back through `timeline` until it holds the requested message, then shows and highlights it. */
export function useJumpToMessage(
  timeline: ReturnType<typeof useTimeline>,
  scrollToItem: (itemKey: string) => Promise<void>
) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [targetEventId, setTargetEventId] = useState<string | null>(null);
  const [highlightedKey, setHighlightedKey] = useState<string | null>(null);
  const [failedJumpCount, setFailedJumpCount] = useState(0);
  const { items, isLoadingOlderMessages } = timeline;
  const targetKey =
    targetEventId === null ? undefined : findItemKey(items, targetEventId);
  const targetIndex = items.findIndex(item => item.key === targetKey);
  const isSeeking = targetEventId !== null && targetKey === undefined;

  const showTarget = useEffectEvent((itemKey: string) => {
    void scrollToItem(itemKey).then(() => {
      setHighlightedKey(itemKey);
      setTargetEventId(null);
    });
  });

  // A page that leaves `targetIndex` unchanged must not scroll again, because the user may have scrolled on.
  useEffect(() => {
    if (targetKey !== undefined) showTarget(targetKey);
  }, [targetKey, targetIndex]);

  const needsOlderPage = isSeeking && !isLoadingOlderMessages;
  if (needsOlderPage && !timeline.canSeekFurther) {
    setTargetEventId(null);
    setFailedJumpCount(failedJumpCount + 1);
  }

  const seekFurther = useEffectEvent(timeline.seekFurther);
  useEffect(() => {
    if (needsOlderPage) seekFurther();
  }, [needsOlderPage, items]);

  const reportFailedJump = useEffectEvent(() =>
    showSnackbar({ message: t("thread.quote.notFound") })
  );
  useEffect(() => {
    if (failedJumpCount > 0) reportFailedJump();
  }, [failedJumpCount]);

  useEffect(() => {
    if (highlightedKey === null) return;
    const timer = setTimeout(
      () => setHighlightedKey(null),
      HIGHLIGHT_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [highlightedKey]);

  return {
    highlightedKey,
    isSeeking,
    jumpToMessage: setTargetEventId
  };
}
