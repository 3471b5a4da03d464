import type { Message } from "@sheaf/core/messages";
import moment from "moment";

export interface MessageItem {
  type: "message";
  key: string;
  message: Message;
  /** True on the first message of a day and on the first after a network change. */
  showsNetworkName: boolean;
  /** True when the item above is a message on another network. */
  followsNetworkChange: boolean;
  /** True unless the item above is a message of the same sender. */
  startsSenderRun: boolean;
}

export type TimelineItem =
  | MessageItem
  | { type: "system"; key: string; message: Message }
  | { type: "date"; key: string; dayTs: number }
  | { type: "unread"; key: string; unreadCount: number }
  | { type: "anchor"; key: string };

export interface UnreadMarker {
  /** The `Message.key` of the oldest unread message. */
  messageKey: string | null;
  unreadCount: number;
}

function createMessageItem(
  message: Message,
  previousMessage: Message | undefined,
  previousItem: TimelineItem | undefined
): MessageItem {
  const hasNetworkChanged =
    previousMessage !== undefined &&
    previousMessage.network !== message.network;
  const startsDay =
    previousMessage === undefined ||
    getDayTs(previousMessage) < getDayTs(message);
  return {
    type: "message",
    key: message.key,
    message,
    showsNetworkName: startsDay || hasNetworkChanged,
    followsNetworkChange: hasNetworkChanged && previousItem?.type === "message",
    startsSenderRun:
      previousItem?.type !== "message" ||
      previousItem.message.sender !== message.sender
  };
}

function getDayTs(message: Message): number {
  return moment(message.ts).startOf("day").valueOf();
}

/** Adds dividers and grouping to `messages`. Both the input and the result are newest first. */
export function buildTimelineItems(
  messages: readonly Message[],
  unreadMarker: UnreadMarker
): TimelineItem[] {
  const items: TimelineItem[] = [];
  let latestDayTs = -Infinity;
  let previousMessage: Message | undefined;

  for (const message of [...messages].reverse()) {
    // An unsent message is listed last whatever its age, so it must not reopen an earlier day.
    const dayTs = getDayTs(message);
    if (dayTs > latestDayTs) {
      items.push({ type: "date", key: `date:${dayTs}`, dayTs });
      latestDayTs = dayTs;
    }
    if (message.key === unreadMarker.messageKey) {
      const { unreadCount } = unreadMarker;
      items.push({ type: "unread", key: `unread:${message.key}`, unreadCount });
    }
    if (message.direction === "system") {
      items.push({ type: "system", key: message.key, message });
    } else {
      items.push(createMessageItem(message, previousMessage, items.at(-1)));
      previousMessage = message;
    }
  }
  return items.reverse();
}
