import { useIsFocused } from "@react-navigation/native";
import type { Thread } from "@sheaf/core/threads";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useIsAppActive, useSession } from "../../app/hooks";

/** Marks `thread` read whenever it is unread and the user can see its newest message. */
export function useMarkThreadRead(
  thread: Thread,
  isNewestMessageShown: boolean
): void {
  const { threads } = useSession();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const { mutate: markThreadRead } = useMutation({
    mutationFn: (threadId: string) => threads.markThreadRead(threadId)
  });
  const isReading = isFocused && isAppActive && isNewestMessageShown;

  useEffect(() => {
    const isUnread = thread.unread > 0 || thread.flags.markedUnread;
    if (isReading && isUnread) markThreadRead(thread.id);
  }, [isReading, thread, markThreadRead]);
}
