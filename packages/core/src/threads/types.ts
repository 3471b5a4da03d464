import type { BridgeState, Network } from "../bridges";
import type { Message } from "../messages";

export type ThreadKind = "direct" | "group";

export type Snippet = Pick<
  Message,
  "kind" | "body" | "direction" | "senderName" | "sendState"
>;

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
  snippet: Snippet | null;
  draft: string | null;
}

export interface InboxCursor {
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
  /** Reads up to 30 threads, most recently active first. */
  getInboxPage(cursor: InboxCursor | null): Promise<InboxPage>;
  countUnreadThreads(): Promise<number>;
  /** Null when the user has left all of the thread's rooms. */
  getThread(threadId: string): Promise<Thread | null>;
  /** Null restores automatic selection. */
  pinNetwork(threadId: string, network: Network | null): Promise<void>;
  /** Clears the unread count at once, and sends a receipt per room when online. */
  markThreadRead(threadId: string): Promise<void>;
  /** Empty when the thread has no draft. */
  getDraft(threadId: string): Promise<string>;
  /** Replaces the draft of the thread that holds `roomId`. Blank text deletes it. */
  saveDraft(roomId: string, text: string): Promise<void>;
}
