import { useIsFocused } from "@react-navigation/native";
import type { Thread } from "@sheaf/core/threads";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useIsAppActive, useSession } from "../../app/hooks";

/** Marks `thread` read whenever it has unread messages and the user can see the newest. */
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
    if (isReading && thread.unread > 0) markThreadRead(thread.id);
  }, [isReading, thread, markThreadRead]);
}
