import type { Message } from "@sheaf/core/messages";
import type { Link } from "@sheaf/core/rich-text";
import { createContext, use } from "react";

export const LONG_PRESS_DELAY_MS = 350;

/** What a timeline row can ask of its screen. The value never changes, so it re-renders no row. */
export interface MessageHandlers {
  openActions: (message: Message) => void;
  openReactions: (message: Message) => void;
  openLink: (link: Link) => void;
  startReply: (message: Message) => void;
  jumpToMessage: (eventId: string) => void;
}

export const MessageHandlersContext = createContext<MessageHandlers | null>(
  null
);

export function useMessageHandlers(): MessageHandlers {
  const handlers = use(MessageHandlersContext);
  if (!handlers)
    throw new Error("useMessageHandlers was called outside <Conversation>");
  return handlers;
}
