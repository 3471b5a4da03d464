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
  const { items, isLoadingOlderMessages } = timeline;

  /** Resolves with whether the jump has ended. */
  const advanceJump = useEffectEvent(async (eventId: string) => {
    const itemKey = findItemKey(items, eventId);
    if (itemKey !== undefined) {
      await scrollToItem(itemKey).then(() => setHighlightedKey(itemKey));
      return true;
    }
    if (isLoadingOlderMessages) return false;
    if (timeline.canSeekFurther) {
      timeline.seekFurther();
      return false;
    }
    showSnackbar({ message: t("thread.quote.notFound") });
    return true;
  });

  useEffect(() => {
    if (targetEventId === null) return;
    void advanceJump(targetEventId).then(hasEnded => {
      if (hasEnded) setTargetEventId(null);
    });
  }, [targetEventId, items, isLoadingOlderMessages]);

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
    isSeeking: targetEventId !== null && !findItemKey(items, targetEventId),
    jumpToMessage: setTargetEventId
  };
}
