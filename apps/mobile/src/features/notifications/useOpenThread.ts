import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useIsUnlocked, useSession } from "../../app/hooks";

/** Suppresses the thread's banners while its screen has the focus. */
export function useOpenThread(threadId: string): void {
  const { openThreadId } = useSession().notifications;
  const isUnlocked = useIsUnlocked();
  useFocusEffect(
    useCallback(() => {
      if (!isUnlocked) return;
      openThreadId.setValue(threadId);
      return () => {
        // The next thread's screen can gain the focus before this one loses it.
        if (openThreadId.getValue() === threadId) openThreadId.setValue(null);
      };
    }, [isUnlocked, openThreadId, threadId])
  );
}
