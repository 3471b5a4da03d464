/** ISO 8601: an instant (`2027-03-26T08:00:00Z`), a time without a zone, or a date. */
export type EventTime = string;

export interface Schedule {
  start: EventTime;
  /** Exclusive. Equal to `start` for an event without a duration. */
  end: EventTime;
  isAllDay: boolean;
  /** The name of a zone that could not be resolved. The times are then as the file wrote them. */
  unknownZone: string | null;
}

export interface Recurrence {
  frequency: "daily" | "weekly" | "monthly" | "yearly" | "other";
  interval: number;
  /** The weekdays that a weekly rule names, as days after the start, so that they hold in any zone. */
  dayOffsets: number[];
  /** The occurrences that were deleted from the series. */
  excludedStarts: EventTime[];
  /** No occurrence starts after it. Null for an endless series. */
  untilTs: number | null;
}

/** One version of an event or series, or of one occurrence if `recurrenceId` is set. */
export interface CalendarEvent {
  uid: string;
  recurrenceId: EventTime | null;
  /** Whether the version also applies to the occurrences after `recurrenceId`. */
  includesLaterOccurrences: boolean;
  sequence: number;
  title: string;
  location: string;
  description: string;
  /** A cancellation or reply can omit it. */
  schedule: Schedule | null;
  recurrence: Recurrence | null;
  isCancelled: boolean;
}

export type ScheduledEvent = CalendarEvent & { schedule: Schedule };

export type Answer =
  | { response: "accepted" | "declined" | "tentative" }
  | { response: "proposed"; proposedStart: EventTime };

export interface CalendarFile {
  /** The series if the file has it, or else its first occurrence. */
  event: CalendarEvent;
  otherOccurrences: CalendarEvent[];
  /** Set if the file is an iTIP REPLY or COUNTER. */
  answer: Answer | null;
}

/** `eventMissing`: a cancellation that has no time, of an event that is not stored. */
export type FileProblem =
  "tooLarge" | "unreadable" | "multipleEvents" | "eventMissing";

/** The latest version of an event, with the answers to that version. */
export interface Invite extends ScheduledEvent {
  /** Whether a later message has replaced the version in this one. */
  isUpdated: boolean;
  /** The occurrences of a series that were cancelled or moved, earliest first. */
  changedOccurrences: (CalendarEvent & { recurrenceId: EventTime })[];
  ownAnswer: (Answer & { isPending: boolean }) | null;
  otherAnswers: (Answer & { sender: string; senderName: string })[];
}

export type CalendarContent =
  | { type: "invite"; invite: Invite }
  | { type: "answer"; answer: Answer }
  | { type: "problem"; problem: FileProblem }
  | { type: "unloaded" };

export interface CalendarState {
  content: CalendarContent;
  /** The room's calendar files that `loadFiles` has yet to read. Any of them can change `content`. */
  unloadedEventIds: string[];
}

export interface InviteReply {
  /** The invite's message, whose room receives the reply. */
  eventId: string;
  /** The version that the user was shown. */
  invite: ScheduledEvent;
  answer: Answer;
  /** The answer in words, for recipients on any network. */
  text: string;
}

export interface CalendarService {
  getCalendarState(eventId: string): Promise<CalendarState>;
  /** Downloads and reads the calendar files in the room of `eventId`. Rejects if a download failed. */
  loadFiles(eventId: string): Promise<void>;
  /** Resolves once queued; rejects with `SendRefusedError`. */
  sendReply(reply: InviteReply): Promise<void>;
  /** The URI of an .ics file with the invite's latest version, which may be handed to another app. */
  exportInvite(eventId: string): Promise<string>;
}

export const CALENDAR_MIME_TYPE = "text/calendar";
export const MAX_CALENDAR_BYTES = 256 * 1024;
