import type { Message } from "@sheaf/core/messages";
import type { MessageReference } from "@sheaf/core/outbox";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useSession } from "../../app/hooks";

/** Follows a message through edits, reactions and deletion. Null until it is loaded. */
export function useCurrentMessage(
  reference: MessageReference | undefined
): Message | null {
  const { timeline } = useSession();
  const eventId = reference?.eventId;
  const { data } = useQuery({
    queryKey: ["thread", reference?.roomId, "message", eventId],
    queryFn: eventId ? () => timeline.getMessage(eventId) : skipToken,
    gcTime: 0
  });
  return data ?? null;
}
