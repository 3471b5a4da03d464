import type { Message } from "@sheaf/core/messages";
import type { ReplyRoute, Thread } from "@sheaf/core/threads";

/** The message that the composer is quoting or editing. */
export interface ComposerTarget {
  action: "reply" | "edit";
  message: Message;
}

/** Where the composer's next message goes, as its chip shows. */
export interface Destination extends Omit<ReplyRoute, "mode"> {
  mode: ReplyRoute["mode"] | ComposerTarget["action"];
  replyToEventId: string | null;
}

/** The props of a control that the composer hosts, such as the attach button. */
export interface ComposerActionProps {
  destination: Destination;
  /** Call instead of sending while `destination.status` is `blocked`. */
  onBlocked: () => void;
  /** Clears the quote and shows the newest message. */
  onQueued: () => void;
}

export function isRoomConnected({ rooms }: Thread, roomId: string): boolean {
  return rooms.some(
    room => room.roomId === roomId && room.bridgeState === "connected"
  );
}

/** A quoted reply or an edit goes to its target's room, whatever the thread's reply network is. */
export function getDestination(
  thread: Thread,
  target: ComposerTarget | null
): Destination {
  if (!target) return { ...thread.replyRoute, replyToEventId: null };
  const { roomId, network, eventId } = target.message;
  return {
    roomId,
    network,
    status: isRoomConnected(thread, roomId) ? "ready" : "blocked",
    mode: target.action,
    replyToEventId: target.action === "reply" ? eventId : null
  };
}
