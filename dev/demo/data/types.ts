import type { BridgeName, MatrixUser, RoomMember } from "../../../test/bridges";
import type { DemoAttachment } from "../media/attachments";
import type { MessageActivity } from "../message-activity";

export type DemoNetwork = BridgeName | "matrix";

export interface Person {
  name: string;
  /** The localpart of their account, if they are on Matrix itself. */
  username?: string;
  phoneNumber?: string;
  /** SVG shapes for `renderAvatar`. */
  avatar?: string;
}

/** Relative to the server's start. `time` is local, as `HH:MM`. */
export type RelativeTime =
  { minutesAgo: number } | { daysAgo: number; time: string };

/** Sends a poll, location or invite whose title is `text`, and returns its event ID. */
export type CardSender = (context: {
  member: RoomMember;
  text: string;
  timestamp: number;
  uploader: MatrixUser;
  getMember: (person: Person) => RoomMember;
}) => Promise<string>;

export interface MessageExtras extends MessageActivity {
  sendCard?: CardSender;
  /** The message's text becomes its caption. */
  attachment?: DemoAttachment;
}

export type DemoMessage = [
  sender: Person,
  text: string,
  extras?: MessageExtras
];

/** Messages that follow each other a minute apart. */
export interface Conversation {
  network: DemoNetwork;
  start: RelativeTime;
  messages: DemoMessage[];
}

interface BaseThread {
  /** Oldest first. A thread has one room for each network that occurs here. */
  conversations: Conversation[];
  /** Encrypts the thread's portals. Rooms on Matrix itself are always encrypted. */
  isEncrypted?: boolean;
  /** How many of the last messages are unread. */
  unreadCount?: number;
  tag?: "m.favourite" | "m.lowpriority";
  isMuted?: boolean;
  /** Sent in rotation, one for each message from the user. */
  replies?: DemoMessage[];
}

export interface DirectThread extends BaseThread {
  contact: Person;
}

export interface GroupThread extends BaseThread {
  name: string;
  avatar?: string;
  members: Person[];
  /** Those of `members` who leave after the last message. */
  leavingMembers?: Person[];
}

export type DemoThread = DirectThread | GroupThread;
