import type { Network } from "../bridges";
import type { JsonObject, RoomEvent } from "../matrix";
import type { MessageDetails } from "./message-details";
import type { RoomFeatures } from "./room-features";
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

/** `disappeared`: the bridge removed the message when the chat's timer ran out. */
export type RedactionCause = "deleted" | "disappeared";

export interface Quote {
  eventId: string;
  /** Null while the quoted message is not stored. */
  message: Pick<Message, "kind" | "body" | "direction" | "senderName"> | null;
}

export interface Reaction {
  key: string;
  count: number;
  isOwn: boolean;
  /** The people other than the user. */
  senderNames: string[];
}

/** The user's edit, deletion or reaction that could not be sent. */
export interface FailedChange {
  txnId: string;
  action: "edit" | "delete" | "react";
}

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
  /** The event's content after edits. Its sender can give any field any type. */
  content: JsonObject;
  details: MessageDetails | null;
  editCount: number;
  replyTo: Quote | null;
  /** Most frequent first. */
  reactions: Reaction[];
  /** While an edit or deletion is in the outbox, its state. */
  sendState: SendState;
  /** Whether another person has read the user's message. */
  isRead: boolean;
  failedChange: FailedChange | null;
  warning: MessageWarning | null;
}

export interface MembershipChange {
  eventId: string;
  ts: number;
  action: "joined" | "left" | "invited" | "removed";
  /** Null for the user. */
  memberName: string | null;
}

/** An event with its location in a room's stored timeline. */
export interface TimelineEvent {
  roomId: string;
  position: number;
  /** `origin_server_ts`, clamped if it lies in the future. */
  ts: number;
  event: RoomEvent;
}

/** Consecutive positions of a room's stored timeline, including both ends. */
export interface PositionRange {
  roomId: string;
  from: number;
  to: number;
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
  /** Those of a group within the time that the page covers, newest first. */
  membershipChanges: MembershipChange[];
  /** Null when no older message is stored. */
  nextCursor: TimelineCursor | null;
  /** Set by `getTimelinePageAround`, unless the page starts with the latest message. */
  hasNewerMessages?: boolean;
  /** True while the homeserver may have messages of this thread that are not stored. */
  hasRemoteHistory: boolean;
}

export interface TimelineService {
  /** Reads up to `TIMELINE_PAGE_SIZE` stored messages across the thread's rooms. */
  getTimelinePage(
    threadId: string,
    cursor: TimelineCursor | null
  ): Promise<TimelinePage>;
  /** The page with `eventId` in its middle. The first page if that message is recent or not stored. */
  getTimelinePageAround(
    threadId: string,
    eventId: string
  ): Promise<TimelinePage>;
  getMessage(eventId: string): Promise<Message | null>;
  getRoomFeatures(roomId: string): Promise<RoomFeatures>;
}

export const TIMELINE_PAGE_SIZE = 50;

/** What the inbox shows of a message. */
export type Snippet = Pick<
  Message,
  "kind" | "body" | "details" | "direction" | "senderName" | "sendState"
>;

export interface RoomSnippet {
  roomId: string;
  snippet: Snippet;
}
