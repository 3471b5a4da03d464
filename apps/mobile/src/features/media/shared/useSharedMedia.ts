import type { SharedMediaCategory } from "@sheaf/core/attachments";
import type { TimelineCursor } from "@sheaf/core/messages";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useSession } from "../../../app/hooks";

export function useSharedMedia(
  threadId: string,
  category: SharedMediaCategory
) {
  const { attachments } = useSession();
  return useInfiniteQuery({
    queryKey: ["thread", threadId, "sharedMedia", category],
    queryFn: ({ pageParam }: { pageParam: TimelineCursor | null }) =>
      attachments.getSharedMedia(threadId, category, pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.messages),
    gcTime: 0
  });
}
