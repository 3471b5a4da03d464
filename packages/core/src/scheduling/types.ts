import type { Network } from "../bridges";
import type { Message, SendRefusal } from "../messages";
import type { Subscribable, Unsubscribe } from "../runtime";
import type { ThreadSummary } from "../threads";

/** The parts of a scheduled message that the user can edit. */
export interface ScheduledMessageFields {
  /** The destination that the user was shown. */
  roomId: string;
  body: string;
  sendAt: number;
}

export interface NewScheduledMessage extends ScheduledMessageFields {
  replyToEventId?: string | null;
}

export interface ScheduledMessage extends ScheduledMessageFields {
  id: string;
  network: Network;
  state: "pending" | "failed";
  /** Why the message failed. */
  refusal: SendRefusal | null;
  /** Null if the user has left the room, or until it has synced again. */
  thread: ThreadSummary | null;
}

/** A result that the user must be told about. */
export interface ScheduleOutcome extends Pick<
  ScheduledMessage,
  "id" | "roomId" | "network" | "sendAt" | "thread"
> {
  kind: "late" | "failed";
}

/**
 * A method that takes a text or a time rejects with `SendRefusedError` or `TimeTooEarlyError`.
 * One that takes an `id` rejects with `AlreadySentError` once the outbox has the message.
 */
export interface ScheduledMessageService {
  /** Emits the room of each new scheduled message. */
  scheduledRoomIds: Subscribable<string>;
  /** The pending and failed messages, earliest first. */
  listMessages(): Promise<ScheduledMessage[]>;
  /** Also deletes the thread's draft. Resolves with the message's ID. */
  scheduleMessage(message: NewScheduledMessage): Promise<string>;
  /** `fields.roomId` must be in the message's thread. A failed message becomes pending. */
  editMessage(id: string, fields: ScheduledMessageFields): Promise<void>;
  sendMessageNow(
    id: string,
    fields?: Omit<ScheduledMessageFields, "sendAt">
  ): Promise<void>;
  cancelMessage(id: string): Promise<void>;
  /** Undoes `cancelMessage`, until the session closes. */
  restoreMessage(id: string): Promise<void>;
  /** If any message is due, syncs and then moves it into the outbox. Offline, it stays pending. */
  sendDueMessages(): Promise<void>;
  /** When the process must next run, or null if nothing is waiting. */
  getNextWakeTs(): Promise<number | null>;
  /** Returns each outcome once. */
  takeOutcomes(): Promise<ScheduleOutcome[]>;
  listLateMessages(): Promise<{ txnId: string; sendAt: number }[]>;
}

/** A message has at most one reminder, so `eventId` identifies it. */
export interface Reminder {
  eventId: string;
  roomId: string;
  network: Network;
  remindAt: number;
  /** Null while the message is not stored. */
  message: Message | null;
  thread: ThreadSummary | null;
}

export interface ReminderService {
  /** The reminders that are not done, earliest first. */
  listReminders(): Promise<Reminder[]>;
  /** Replaces the message's reminder. Rejects with `TimeTooEarlyError`. */
  setReminder(reminder: Omit<Reminder, "message" | "thread">): Promise<void>;
  /** Moves the reminder to one hour from now. */
  snoozeReminder(eventId: string): Promise<void>;
  setReminderDone(eventId: string, done: boolean): Promise<void>;
}

/** The system alarm that starts the process at a given time, also after a reboot. */
export interface WakeAlarm {
  /** Replaces the previous alarm. */
  setAlarm(triggerTs: number): Promise<void>;
  cancelAlarm(): Promise<void>;
  /** Without the permission, the system can delay the alarm or refuse to start the process. */
  hasPermission(): Promise<boolean>;
  /** Opens the system's page for the permission. */
  requestPermission(): Promise<void>;
  /** The process keeps running until `listener` resolves. */
  onAlarm(listener: () => Promise<void>): Unsubscribe;
}
