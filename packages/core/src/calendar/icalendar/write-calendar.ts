import ICAL from "ical.js";
import { formatInstant, getDurationMs, getEventTs } from "../event-times";
import type { Answer, EventTime, ScheduledEvent } from "../types";
import { readEventTime } from "./parse-schedule";

const IDENTIFYING_PROPERTIES = [
  "uid",
  "sequence",
  "recurrence-id",
  "organizer",
  "summary"
];
const SCHEDULE_PROPERTIES = ["dtstart", "dtend", "duration"];
/** What calendar apps write for an attendee without an address. A Matrix ID would reveal the user's server. */
const ANONYMOUS_ADDRESS = "invalid:nomail";
const ALL_DAY_PROPOSAL_DURATION_MS = 60 * 60 * 1000;

export interface AnswerFileInput {
  /** The file that holds `invite`. */
  inviteText: string;
  invite: ScheduledEvent;
  answer: Answer;
  isDirectChat: boolean;
  nowTs: number;
}

function setTime(event: ICAL.Component, name: string, time: EventTime): void {
  event.updatePropertyWithValue(name, ICAL.Time.fromDateTimeString(time));
}

function serializeCalendar(
  method: string,
  components: readonly ICAL.Component[]
): string {
  const calendar = new ICAL.Component("vcalendar");
  calendar.addPropertyWithValue("version", "2.0");
  calendar.addPropertyWithValue("prodid", "-//Sheaf//Sheaf//EN");
  calendar.addPropertyWithValue("method", method);
  for (const component of components) calendar.addSubcomponent(component);
  return `${calendar.toString()}\r\n`;
}

/** In a direct chat, an invite's only guest is the user. */
function findOwnAddress(source: ICAL.Component, isDirectChat: boolean): string {
  const organizer = String(
    source.getFirstPropertyValue("organizer")
  ).toLowerCase();
  const [address, ...otherAddresses] = source
    .getAllProperties("attendee")
    .map(attendee => String(attendee.getFirstValue()))
    .filter(candidate => candidate.toLowerCase() !== organizer);
  return isDirectChat && address && otherAddresses.length === 0
    ? address
    : ANONYMOUS_ADDRESS;
}

/** An iTIP (RFC 5546) REPLY, or a COUNTER for a proposal. */
export function createAnswerFile({
  inviteText,
  invite,
  answer,
  isDirectChat,
  nowTs
}: AnswerFileInput): string {
  const calendar = ICAL.Component.fromString(inviteText);
  const source = calendar
    .getAllSubcomponents("vevent")
    .find(
      candidate =>
        readEventTime(candidate, "recurrence-id") === invite.recurrenceId
    );
  if (!source)
    throw new Error(
      `inviteText has no VEVENT with recurrenceId ${invite.recurrenceId}`
    );

  const isProposal = answer.response === "proposed";
  const event = new ICAL.Component("vevent");
  const attendee = event.addPropertyWithValue(
    "attendee",
    findOwnAddress(source, isDirectChat)
  );
  attendee.setParameter(
    "partstat",
    isProposal ? "TENTATIVE" : answer.response.toUpperCase()
  );
  setTime(event, "dtstamp", formatInstant(nowTs));
  for (const name of isProposal
    ? IDENTIFYING_PROPERTIES
    : [...IDENTIFYING_PROPERTIES, ...SCHEDULE_PROPERTIES]) {
    const property = source.getFirstProperty(name);
    if (property) event.addProperty(property);
  }
  if (isProposal) {
    const durationMs = invite.schedule.isAllDay
      ? ALL_DAY_PROPOSAL_DURATION_MS
      : getDurationMs(invite);
    setTime(event, "dtstart", answer.proposedStart);
    if (durationMs > 0)
      setTime(
        event,
        "dtend",
        formatInstant(getEventTs(answer.proposedStart) + durationMs)
      );
  }
  return serializeCalendar(isProposal ? "COUNTER" : "REPLY", [
    ...calendar.getAllSubcomponents("vtimezone"),
    event
  ]);
}

/** A file for an event that came without one. Its times must be instants. */
export function createEventFile(source: ScheduledEvent, nowTs: number): string {
  const { uid, title, location, description, schedule } = source;
  const event = new ICAL.Component("vevent");
  for (const [name, value] of Object.entries({
    uid,
    summary: title,
    location,
    description
  })) {
    if (value !== "") event.addPropertyWithValue(name, value);
  }
  if (source.isCancelled) event.addPropertyWithValue("status", "CANCELLED");
  setTime(event, "dtstamp", formatInstant(nowTs));
  setTime(event, "dtstart", schedule.start);
  if (schedule.end !== schedule.start) setTime(event, "dtend", schedule.end);
  return serializeCalendar("PUBLISH", [event]);
}
