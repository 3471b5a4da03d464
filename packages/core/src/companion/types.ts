import type { Network } from "../bridges";
import type { Message } from "../messages";
import type { AsyncEmitter } from "../runtime";
import type { ThreadSummary } from "../threads";
import type { ReplyRequest, ReplyResult, Snapshot, ThreadRow } from "./schemas";

/** Supplies the wording, colours and links, which belong to the app. */
export interface SnapshotFormatter {
  formatIdentity(
    thread: ThreadSummary
  ): Pick<ThreadRow, "title" | "initial" | "avatarColor">;
  formatSnippet(thread: ThreadSummary, latestMessage: Message | null): string;
  formatHiddenSnippet(thread: ThreadSummary): string;
  formatMessage(message: Message): string;
  formatNetwork(network: Network): string;
  buildRoomUrl(roomId: string): string;
  listQuickReplies(): string[];
}

/** How much a snapshot reveals. Each level includes the one before it. */
export type SnapshotDetail = "count" | "names" | "text";

export interface SnapshotOptions {
  formatter: SnapshotFormatter;
  detail: SnapshotDetail;
  includesRecentThreads: boolean;
}

export interface CompanionService {
  /** Makes one read of the store, and no request. */
  createSnapshot(options: SnapshotOptions): Promise<Snapshot>;
  /**
   * Queues the reply once per `requestId`, and waits a few seconds for its
   * delivery. Repeating the request retries a delivery that has failed.
   */
  sendReply(request: ReplyRequest): Promise<ReplyResult>;
}

/** The home screen widgets. */
export interface Widgets {
  showSnapshot(snapshot: Snapshot): Promise<void>;
  /** The system needs a widget drawn. The process keeps running until the listener resolves. */
  onRefreshRequest: AsyncEmitter<void>["subscribe"];
}

export interface IncomingReply {
  /** A `ReplyRequest`, unless the watch app has another version. */
  request: unknown;
  sendResult: (result: ReplyResult) => void;
}

/** The connection to the watch app. The process keeps running until a listener resolves. */
export interface WatchLink {
  isAppInstalled(): Promise<boolean>;
  /** Whether the watch is in range and shows its app. */
  isAppOpen(): Promise<boolean>;
  /** The system delivers the latest snapshot once the watch is in range. */
  sendSnapshot(snapshot: Snapshot): void;
  /** The watch app was installed or opened. */
  onRefreshRequest: AsyncEmitter<void>["subscribe"];
  onReply: AsyncEmitter<IncomingReply>["subscribe"];
}

export interface CompanionPlatform {
  widgets: Widgets;
  /** Null on Android, where a watch shows the phone's notifications. */
  watch: WatchLink | null;
}
