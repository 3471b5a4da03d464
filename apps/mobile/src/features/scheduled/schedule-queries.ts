import type { ThreadSummary } from "@sheaf/core/threads";
import { useQuery } from "@tanstack/react-query";
import { useSession } from "../../app/hooks";

/** Without a `threadId`, it keeps every item. */
function filterByThread<Item extends { thread: ThreadSummary | null }>(
  items: Item[],
  threadId: string | undefined
): Item[] {
  if (threadId === undefined) return items;
  return items.filter(({ thread }) =>
    thread?.rooms.some(room => room.roomId === threadId)
  );
}

export function useScheduledMessages(threadId?: string) {
  const { scheduledMessages } = useSession();
  return useQuery({
    queryKey: ["inbox", "scheduledMessages"],
    queryFn: () => scheduledMessages.listMessages(),
    select: messages => filterByThread(messages, threadId)
  });
}

export function useFailedMessageCount(threadId?: string): number {
  const { data: messages = [] } = useScheduledMessages(threadId);
  return messages.filter(message => message.state === "failed").length;
}

export function useReminders(threadId?: string) {
  const { reminders } = useSession();
  return useQuery({
    queryKey: ["inbox", "reminders"],
    queryFn: () => reminders.listReminders(),
    select: items => filterByThread(items, threadId)
  });
}
