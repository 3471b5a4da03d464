import type { Network } from "../bridges";
import type { Message } from "../messages";
import type { MutableObservable, Unsubscribe } from "../runtime";
import type { ThreadSummary } from "../threads";

export interface Conversation {
  thread: ThreadSummary;
  /** The latest unread messages that have notified, newest first. */
  messages: [Message, ...Message[]];
  hasNewMessages: boolean;
}

export type Alert =
  | { kind: "bridgeLogout"; botUserId: string; network: Network }
  | { kind: "failedSend"; roomId: string; network: Network };

export interface NotificationUpdate {
  conversations: Conversation[];
  /** Every unresolved problem. `isNew` is true once, if the user cannot already see it. */
  alerts: (Alert & { isNew: boolean })[];
}

/** A reply from a notification or a watch. */
export interface QuickReply {
  /** The destination that the user was shown. */
  roomId: string;
  text: string;
}

export type QuickReplyResult =
  | { status: "queued"; txnId: string }
  /** The text is in the thread's draft. `blocked`: the room's network is not connected. */
  | { status: "blocked" | "drafted" }
  /** No thread holds the room, so the text was not stored. */
  | { status: "failed" };

export interface NotificationService {
  /** The thread whose screen has the focus. */
  openThreadId: MutableObservable<string | null>;
  /**
   * Applies the policy to what has arrived since the last call. Returns the
   * conversations that have new messages or hold one of `shownRoomIds`.
   */
  takeUpdate(shownRoomIds: readonly string[]): Promise<NotificationUpdate>;
  /** The few read or own messages that precede the conversation's. Newest first. */
  listContextMessages(conversation: Conversation): Promise<Message[]>;
  /** Keeps the thread's draft, and never sends a bridge command. */
  sendQuickReply(reply: QuickReply): Promise<QuickReplyResult>;
}

export type NotificationChannel = "messages" | "reminders" | "alerts";

export interface NotificationAction {
  id: string;
  title: string;
  /** Asks for text, which the response carries as `input`. */
  hasInput?: boolean;
  /** Ready-made values for the input, which Android and Wear OS show as buttons. */
  choices?: string[];
  /** What the action applies to. An update with another target leaves an unfinished input its original `data`. */
  targetId?: string;
}

/** All text is plain text. */
export interface LocalNotification {
  /** A notification replaces the one with the same ID. */
  id: string;
  channel: NotificationChannel;
  title: string;
  subtitle?: string;
  body: string;
  /** The deep link that a tap opens. Without one, a tap opens the app. */
  url?: string;
  /** They run without opening the app, and remove the notification. */
  actions?: NotificationAction[];
  data?: Record<string, string>;
  conversation?: {
    isGroup: boolean;
    avatarUri: string | null;
    /** Oldest first. `senderName` is null for the user's own. */
    messages: { senderName: string | null; text: string; ts: number }[];
  };
  /** Updates a notification without a sound or a pop-up. */
  isSilent?: boolean;
}

export interface ShownNotification {
  id: string;
  data: Partial<Record<string, string>>;
}

export type NotificationResponse =
  | { kind: "open"; url: string }
  | {
      kind: "action";
      actionId: string;
      notification: ShownNotification;
      /** Empty unless the action has an input. */
      input: string;
    };

/** The system's notifications. */
export interface LocalNotifications {
  hasPermission(): Promise<boolean>;
  /** Asks the user, if the system still allows that. */
  requestPermission(): Promise<boolean>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** The system shows it at `triggerTs`, which must be in the future, also after a reboot. */
  scheduleNotification(
    notification: LocalNotification,
    triggerTs: number
  ): Promise<void>;
  listShownNotifications(): Promise<ShownNotification[]>;
  listScheduledNotifications(): Promise<ShownNotification[]>;
  /** Removes a shown or scheduled notification. */
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Has no effect on Android, whose launchers count the shown notifications. */
  setBadgeCount(count: number): Promise<void>;
  /** The process keeps running until `listener` resolves. */
  onResponse(
    listener: (response: NotificationResponse) => Promise<void>
  ): Unsubscribe;
}
