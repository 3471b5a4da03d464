import type { BridgeState, Network } from "../bridges";
import type { Snippet } from "../messages";

export type ThreadKind = "direct" | "group";

export type { Snippet };

export type ThreadFlag = "pinned" | "muted" | "archived" | "markedUnread";

export type ThreadFlags = Record<ThreadFlag, boolean>;

export interface InboxThread {
  /**
   * The ID of one of the thread's rooms. Every `threadId` parameter accepts the
   * ID of any of them, so an ID obtained before a merge keeps working.
   */
  id: string;
  kind: ThreadKind;
  /** Empty for a room without a name or other members. */
  title: string;
  avatarUrl: string | null;
  /** The address book's photo, which is shown instead of the avatar. */
  photoUri: string | null;
  /** Distinct networks, the reply network first. */
  networks: Network[];
  unread: number;
  lastActivityTs: number;
  flags: ThreadFlags;
  snippet: Snippet | null;
  draft: string | null;
}

/** Only `archived` includes archived threads. */
export type InboxFilter =
  | { kind: "all" | "unread" | "groups" | "archived" }
  | { kind: "network"; network: Network };

export interface InboxOverview {
  /** The networks of the threads that are not archived, the one with most rooms first. */
  networks: Network[];
  archivedCount: number;
  archivedUnreadCount: number;
}

export interface InboxCursor {
  pinned: number;
  lastActivityTs: number;
  id: string;
}

export interface InboxPage {
  threads: InboxThread[];
  nextCursor: InboxCursor | null;
}

/** One of a thread's rooms, as a destination for replies. */
export interface ThreadRoom {
  roomId: string;
  network: Network;
  /** A phone number or Matrix ID, when one is known. */
  handle: string | null;
  displayName: string;
  /** Null in a native Matrix room. */
  botUserId: string | null;
  /** The state of the room's bridge login. Native Matrix rooms are `connected`. */
  bridgeState: BridgeState;
  encrypted: boolean;
  lastEventTs: number;
  lastInboundTs: number | null;
}

export interface ReplyRoute {
  /** `blocked` when the network's bridge is not connected. */
  status: "ready" | "blocked";
  mode: "auto" | "pinned";
  network: Network;
  roomId: string;
}

export interface Thread extends Omit<InboxThread, "snippet" | "draft"> {
  pinnedNetwork: Network | null;
  lastInboundNetwork: Network | null;
  rooms: ThreadRoom[];
  replyRoute: ReplyRoute;
  /** The `Message.key` of the oldest stored unread message. */
  firstUnreadKey: string | null;
}

export interface ThreadService {
  /** Reads up to 30 threads: the pinned ones, then the most recently active. */
  getInboxPage(
    cursor: InboxCursor | null,
    filter?: InboxFilter
  ): Promise<InboxPage>;
  getInboxOverview(): Promise<InboxOverview>;
  /** Leaves out archived threads, and muted ones unless they are marked unread. */
  countUnreadThreads(): Promise<number>;
  /** Null when the user has left all of the thread's rooms. */
  getThread(threadId: string): Promise<Thread | null>;
  /** Null restores automatic selection. */
  pinNetwork(threadId: string, network: Network | null): Promise<void>;
  /** Changes all of the thread's rooms at once, and the homeserver when online. Pinning and archiving clear each other. */
  setThreadFlag(
    threadId: string,
    flag: ThreadFlag,
    isSet: boolean
  ): Promise<void>;
  /** Clears the unread count and mark at once, and sends a receipt per room when online. */
  markThreadRead(threadId: string): Promise<void>;
  /** Empty when the thread has no draft. */
  getDraft(threadId: string): Promise<string>;
  /** Replaces the draft of the thread that holds `roomId`. Blank text deletes it. */
  saveDraft(roomId: string, text: string): Promise<void>;
}
