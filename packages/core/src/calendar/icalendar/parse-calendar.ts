import ICAL from "ical.js";
import { decodeLatin1, encodeLatin1 } from "../../runtime";
import {
  MAX_CALENDAR_BYTES,
  type Answer,
  type CalendarEvent,
  type CalendarFile,
  type FileProblem
} from "../types";
import { readEventTime, readRecurrence, readSchedule } from "./parse-schedule";

const LINE_END_PATTERN = /\r\n?|\n/;
const FOLD_PATTERN = /(\r\n?|\n)[ \t]/g;
const MAX_COMPONENT_COUNT = 100;
/** Each rule can have exclusions, and each of those needs a time zone lookup. */
const MAX_RECURRING_EVENT_COUNT = 5;
const REPLY_RESPONSES = ["accepted", "declined", "tentative"] as const;

export type ParseResult =
  | { text: string; file: CalendarFile }
  | { problem: FileProblem; cause?: unknown };

/** Unfolds lines before decoding, because a fold can split a UTF-8 sequence. Throws unless `bytes` is UTF-8. */
function decodeCalendar(bytes: Uint8Array): string {
  const unfoldedBytes = encodeLatin1(
    decodeLatin1(bytes).replace(FOLD_PATTERN, "")
  );
  return new TextDecoder("utf-8", { fatal: true })
    .decode(unfoldedBytes)
    .split(LINE_END_PATTERN)
    .map(line => line.trimEnd())
    .join("\r\n");
}

function readText(component: ICAL.Component, name: string): string {
  const value = component.getFirstPropertyValue(name);
  return typeof value === "string" ? value.trim() : "";
}

function readEvent(
  event: ICAL.Component,
  method: string,
  fallbackUid: string
): CalendarEvent {
  const schedule = readSchedule(event);
  return {
    uid: readText(event, "uid") || fallbackUid,
    recurrenceId: readEventTime(event, "recurrence-id"),
    includesLaterOccurrences:
      event.getFirstProperty("recurrence-id")?.getFirstParameter("range") ===
      "THISANDFUTURE",
    sequence: Number(event.getFirstPropertyValue("sequence")),
    title: readText(event, "summary"),
    location: readText(event, "location"),
    description: readText(event, "description"),
    schedule,
    recurrence: schedule && readRecurrence(event, schedule.start),
    isCancelled:
      method === "CANCEL" ||
      readText(event, "status").toUpperCase() === "CANCELLED"
  };
}

function readAnswer(
  component: ICAL.Component,
  { schedule }: CalendarEvent,
  method: string
): Answer | null {
  if (["", "PUBLISH", "REQUEST", "CANCEL"].includes(method)) return null;
  if (method === "COUNTER" && schedule && !schedule.unknownZone)
    return { response: "proposed", proposedStart: schedule.start };

  const status = component
    .getFirstProperty("attendee")
    ?.getFirstParameter("partstat");
  const response = REPLY_RESPONSES.find(
    candidate => candidate === status?.toLowerCase()
  );
  if (method === "REPLY" && response) return { response };
  throw new Error(
    `The file with METHOD ${method} holds neither an invite nor an answer`
  );
}

function readCalendar(text: string, fallbackUid: string): ParseResult {
  const calendar = ICAL.Component.fromString(text);
  if (calendar.getAllSubcomponents().length > MAX_COMPONENT_COUNT)
    return { problem: "tooLarge" };

  const method = readText(calendar, "method").toUpperCase();
  const components = calendar.getAllSubcomponents("vevent");
  const recurringEvents = components.filter(event =>
    event.hasProperty("rrule")
  );
  if (recurringEvents.length > MAX_RECURRING_EVENT_COUNT)
    return { problem: "multipleEvents" };

  const mainComponent =
    components.find(component => !component.hasProperty("recurrence-id")) ??
    components[0];
  if (!mainComponent) throw new Error("The file has no VEVENT");

  const event = readEvent(mainComponent, method, fallbackUid);
  const otherOccurrences = components
    .filter(component => component !== mainComponent)
    .map(component => readEvent(component, method, fallbackUid));
  if (
    otherOccurrences.some(
      other => other.uid !== event.uid || other.recurrenceId === null
    )
  )
    return { problem: "multipleEvents" };

  const answer = readAnswer(mainComponent, event, method);
  if (!event.schedule && !event.isCancelled && !answer)
    throw new Error("The VEVENT has no DTSTART");
  return { text, file: { event, otherOccurrences, answer } };
}

/** `fallbackUid` identifies an event that has no UID. */
export function parseCalendarFile(
  bytes: Uint8Array,
  fallbackUid: string
): ParseResult {
  if (bytes.length > MAX_CALENDAR_BYTES) return { problem: "tooLarge" };
  try {
    return readCalendar(decodeCalendar(bytes), fallbackUid);
  } catch (cause) {
    // ical.js reports malformed input with errors of many classes.
    return { problem: "unreadable", cause };
  }
}
