import { isKnownNetwork, type Network } from "../bridges";
import type { Message } from "../messages";
import { truncateText } from "../runtime";
import {
  FORMAT_VERSION,
  type NetworkLabel,
  type RecentMessage,
  type RecentThread,
  type Snapshot,
  type ThreadRow
} from "./schemas";
import {
  MAX_MESSAGE_COUNT,
  type SnapshotContent,
  type ThreadContent
} from "./snapshot-content";
import type { SnapshotFormatter, SnapshotOptions } from "./types";

const MAX_NAME_LENGTH = 60;
const MAX_SNIPPET_LENGTH = 100;
const MAX_MESSAGE_LENGTH = 300;

/** In UTF-16 code units. WatchConnectivity rejects an application context of about 256 KiB. */
const MAX_RECENT_JSON_LENGTH = 100_000;

export function createEmptySnapshot(status: Snapshot["status"]): Snapshot {
  return {
    version: FORMAT_VERSION,
    status,
    showsText: false,
    staleSinceTs: null,
    unreadThreadCount: 0,
    unreadThreads: [],
    recentThreads: [],
    quickReplies: []
  };
}

function buildNetworkLabel(
  network: Network,
  formatter: SnapshotFormatter
): NetworkLabel {
  return {
    id: isKnownNetwork(network) ? network : "other",
    name: truncateText(formatter.formatNetwork(network), MAX_NAME_LENGTH)
  };
}

function buildThreadRow(
  { thread, messages, avatarUri = null }: ThreadContent,
  { formatter, detail }: SnapshotOptions
): ThreadRow {
  const [latestMessage = null] = messages;
  // After an unmerge, the link must still lead to the message that the row showed.
  const { roomId, network } = latestMessage ?? thread.replyRoute;
  const { title, initial, avatarColor } = formatter.formatIdentity(thread);
  const snippet =
    detail === "text"
      ? formatter.formatSnippet(thread, latestMessage)
      : formatter.formatHiddenSnippet(thread);
  return {
    id: thread.id,
    url: formatter.buildRoomUrl(roomId),
    title: truncateText(title, MAX_NAME_LENGTH),
    isGroup: thread.kind === "group",
    initial: initial && truncateText(initial, MAX_NAME_LENGTH),
    avatarColor,
    avatarUri,
    network: buildNetworkLabel(network, formatter),
    snippet: truncateText(snippet, MAX_SNIPPET_LENGTH),
    unreadCount: thread.unread
  };
}

function buildRecentMessage(
  message: Message,
  isGroup: boolean,
  formatter: SnapshotFormatter
): RecentMessage {
  const isOwn = message.direction === "outbound";
  return {
    id: message.key,
    text: truncateText(formatter.formatMessage(message), MAX_MESSAGE_LENGTH),
    isOwn,
    senderName:
      isGroup && !isOwn
        ? truncateText(message.senderName, MAX_NAME_LENGTH)
        : null,
    network: buildNetworkLabel(message.network, formatter),
    ts: message.ts,
    sendState: message.sendState
  };
}

function buildRecentThread(
  content: ThreadContent,
  options: SnapshotOptions
): RecentThread {
  const { formatter, detail } = options;
  const { rooms, replyRoute } = content.thread;
  const row = buildThreadRow(content, options);
  return {
    row,
    roomIds: rooms.map(room => room.roomId),
    destination: {
      roomId: replyRoute.roomId,
      network: buildNetworkLabel(replyRoute.network, formatter),
      isBlocked: replyRoute.status === "blocked"
    },
    messages: content.messages
      .slice(0, detail === "text" ? MAX_MESSAGE_COUNT : 0)
      .reverse()
      .map(message => buildRecentMessage(message, row.isGroup, formatter))
  };
}

/** Drops the oldest messages of the longest threads until the watch can receive the rest. */
function limitSize(threads: RecentThread[]): RecentThread[] {
  if (JSON.stringify(threads).length <= MAX_RECENT_JSON_LENGTH) return threads;
  const maxCount = Math.max(...threads.map(thread => thread.messages.length));
  if (maxCount === 0) return threads;
  return limitSize(
    threads.map(thread =>
      thread.messages.length === maxCount
        ? { ...thread, messages: thread.messages.slice(1) }
        : thread
    )
  );
}

export function buildSnapshot(
  content: SnapshotContent,
  options: SnapshotOptions,
  staleSinceTs: number | null
): Snapshot {
  return {
    version: FORMAT_VERSION,
    status: options.detail === "count" ? "locked" : "ready",
    showsText: options.detail === "text",
    staleSinceTs,
    unreadThreadCount: content.unreadThreadCount,
    unreadThreads: content.unreadThreads.map(thread =>
      buildThreadRow(thread, options)
    ),
    recentThreads: limitSize(
      content.recentThreads.map(thread => buildRecentThread(thread, options))
    ),
    quickReplies: options.formatter.listQuickReplies()
  };
}
