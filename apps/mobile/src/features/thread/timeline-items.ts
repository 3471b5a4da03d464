import type { MembershipChange, Message } from "@sheaf/core/messages";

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
  | { type: "membership"; key: string; changes: MembershipChange[] }
  | { type: "disappeared"; key: string; eventIds: (string | null)[] }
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

function getDayTs({ ts }: { ts: number }): number {
  return new Date(ts).setHours(0, 0, 0, 0);
}

/** Both lists are newest first; the result is oldest first and keeps the order of `messages`. */
function mergeByTime(
  messages: readonly Message[],
  changes: readonly MembershipChange[]
) {
  const entries: (Message | MembershipChange)[] = [];
  let laterChanges = [...changes].reverse();
  for (const message of [...messages].reverse()) {
    entries.push(...laterChanges.filter(({ ts }) => ts <= message.ts), message);
    laterChanges = laterChanges.filter(({ ts }) => ts > message.ts);
  }
  return [...entries, ...laterChanges];
}

/** Consecutive changes share one line. */
function addMembershipChange(items: TimelineItem[], change: MembershipChange) {
  const lastItem = items.at(-1);
  if (lastItem?.type === "membership") lastItem.changes.push(change);
  else
    items.push({ type: "membership", key: change.eventId, changes: [change] });
}

/** Consecutive disappeared messages share one line. */
function addDisappearedMessage(
  items: TimelineItem[],
  { key, eventId }: Message
) {
  const lastItem = items.at(-1);
  if (lastItem?.type === "disappeared") lastItem.eventIds.push(eventId);
  else items.push({ type: "disappeared", key, eventIds: [eventId] });
}

function hasDisappeared({ details }: Message): boolean {
  return details?.type === "deletion" && details.cause === "disappeared";
}

/** Whether the user has written since the message `messageKey`. `messages` is newest first. */
function hasRepliedSince(messages: readonly Message[], messageKey: string) {
  const index = messages.findIndex(({ key }) => key === messageKey);
  return messages
    .slice(0, index)
    .some(({ direction }) => direction === "outbound");
}

/** Adds dividers and grouping to `messages`. Both the input and the result are newest first. */
export function buildTimelineItems(
  messages: readonly Message[],
  membershipChanges: readonly MembershipChange[],
  unreadMarker: UnreadMarker
): TimelineItem[] {
  const items: TimelineItem[] = [];
  let latestDayTs = -Infinity;
  let previousMessage: Message | undefined;

  for (const entry of mergeByTime(messages, membershipChanges)) {
    // An unsent message is listed last whatever its age, so it must not reopen an earlier day.
    const dayTs = getDayTs(entry);
    if (dayTs > latestDayTs) {
      items.push({ type: "date", key: `date:${dayTs}`, dayTs });
      latestDayTs = dayTs;
    }
    if ("action" in entry) {
      addMembershipChange(items, entry);
      continue;
    }
    if (
      entry.key === unreadMarker.messageKey &&
      !hasRepliedSince(messages, entry.key)
    ) {
      const { unreadCount } = unreadMarker;
      items.push({ type: "unread", key: `unread:${entry.key}`, unreadCount });
    }
    if (hasDisappeared(entry)) {
      addDisappearedMessage(items, entry);
    } else if (entry.direction === "system") {
      items.push({ type: "system", key: entry.key, message: entry });
    } else {
      items.push(createMessageItem(entry, previousMessage, items.at(-1)));
      previousMessage = entry;
    }
  }
  return items.reverse();
}

/** The key of the item that shows the message `eventId`. */
export function findItemKey(
  items: readonly TimelineItem[],
  eventId: string
): string | undefined {
  return items.find(item =>
    item.type === "disappeared"
      ? item.eventIds.includes(eventId)
      : "message" in item && item.message.eventId === eventId
  )?.key;
}
