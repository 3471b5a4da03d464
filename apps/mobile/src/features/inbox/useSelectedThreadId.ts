import { skipToken, useQuery } from "@tanstack/react-query";
import { useSession } from "../../app/hooks";
import { useSelectedRoute } from "../../navigation/split/selection";

/** The inbox ID of the thread that is open beside the list. Its route can name any of its rooms. */
export function useSelectedThreadId(): string | undefined {
  const { threads } = useSession();
  const roomId = useSelectedRoute("Thread")?.params.threadId;
  const { data: threadId } = useQuery({
    queryKey: ["thread", roomId, "selection"],
    queryFn: roomId ? () => threads.getThread(roomId) : skipToken,
    select: thread => thread?.id,
    gcTime: 0
  });
  return threadId ?? roomId;
}
