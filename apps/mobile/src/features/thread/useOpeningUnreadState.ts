import type { Thread } from "@sheaf/core/threads";
import { useState } from "react";

/**
 * The unread messages that a thread was opened with. Downloaded history can reveal
 * an earlier one, but once the thread is marked read the result no longer changes.
 */
export function useOpeningUnreadState({
  firstUnreadKey,
  unread,
  lastActivityTs
}: Pick<Thread, "firstUnreadKey" | "unread" | "lastActivityTs">) {
  const current = { firstUnreadKey, unread, lastActivityTs, isFinal: false };
  const [state, setState] = useState(current);
  if (state.isFinal) return state;

  const hasKeyChanged = firstUnreadKey !== state.firstUnreadKey;
  const hasNewMessage = lastActivityTs > state.lastActivityTs;
  // If a message arrives just after the thread is marked read, `unread` is never rendered as 0.
  const wasMarkedRead =
    unread === 0 ||
    (state.firstUnreadKey !== null && hasKeyChanged && hasNewMessage);
  if (wasMarkedRead) setState({ ...state, isFinal: true });
  else if (hasKeyChanged) setState(current);
  else if (hasNewMessage) setState({ ...state, lastActivityTs });
  return state;
}
