import type { Network } from "../bridges";
import type { MessageWarning } from "./message-warning";

export type MessageKind =
  | "text"
  | "notice"
  | "emote"
  | "image"
  | "video"
  | "audio"
  | "voice"
  | "file"
  | "sticker"
  | "location"
  | "poll"
  | "undecrypted"
  | "deleted"
  | "unsupported";

/** The user's own ghosts are `outbound`; a bridge bot is `system`. */
export type MessageDirection = "inbound" | "outbound" | "system";

/** `undelivered`: the homeserver has the message, but its bridge could not pass it on. */
export type SendState =
  "queued" | "sending" | "sent" | "failed" | "undelivered";

export interface Message {
  /** Stays the same when an outbox entry is replaced by its echo. */
  key: string;
  /** Null until the homeserver has accepted the message. */
  eventId: string | null;
  /** Set on messages sent from this device. */
  txnId: string | null;
  roomId: string;
  network: Network;
  sender: string;
  senderName: string;
  senderAvatarUrl: string | null;
  direction: MessageDirection;
  ts: number;
  kind: MessageKind;
  body: string;
  mediaUrl: string | null;
  sendState: SendState;
  warning: MessageWarning | null;
}

/** The sort key of a message within a thread. */
export interface TimelineCursor {
  ts: number;
  position: number;
  id: number;
}

export interface TimelinePage {
  /** Newest first. The first page starts with the thread's outbox entries. */
  messages: Message[];
  /** Null when no older message is stored. */
  nextCursor: TimelineCursor | null;
  /** True while the homeserver may have messages of this thread that are not stored. */
  hasRemoteHistory: boolean;
}

export interface TimelineService {
  /** Reads up to `TIMELINE_PAGE_SIZE` stored messages across the thread's rooms. */
  getTimelinePage(
    threadId: string,
    cursor: TimelineCursor | null
  ): Promise<TimelinePage>;
}

export const TIMELINE_PAGE_SIZE = 50;
