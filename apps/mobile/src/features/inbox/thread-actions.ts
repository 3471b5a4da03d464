import type { InboxThread } from "@sheaf/core/threads";
import type { IconName } from "../../components/ui";
import type { TileTint } from "../../theme";

export const THREAD_ACTIONS = {
  markRead: { icon: "checkmark-done", tint: "blue" },
  markUnread: { icon: "mail-unread-outline", tint: "blue" },
  pin: { icon: "pin", tint: "green" },
  unpin: { icon: "pin-off", tint: "green" },
  mute: { icon: "notifications-off-outline", tint: "amber" },
  unmute: { icon: "notifications-outline", tint: "amber" },
  archive: { icon: "archive-outline", tint: "purple" },
  unarchive: { icon: "arrow-undo-outline", tint: "purple" }
} satisfies Record<string, { icon: IconName; tint: TileTint }>;

export type ThreadAction = keyof typeof THREAD_ACTIONS;

export function isThreadUnread({ unread, flags }: InboxThread): boolean {
  return unread > 0 || flags.markedUnread;
}

/** The actions that apply to `thread`, by the edge of its row at which a swipe reveals them. */
export function listThreadActions(
  thread: InboxThread
): Record<"leading" | "trailing", ThreadAction[]> {
  const { pinned, muted, archived } = thread.flags;
  return {
    leading: [
      isThreadUnread(thread) ? "markRead" : "markUnread",
      pinned ? "unpin" : "pin"
    ],
    trailing: [muted ? "unmute" : "mute", archived ? "unarchive" : "archive"]
  };
}
