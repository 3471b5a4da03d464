import type { EventTime, ScheduledEvent } from "./types";

export function isDateOnly(time: EventTime): boolean {
  return !time.includes("T");
}

/** A date, or a time without a zone, is read in the device's zone. */
export function getEventTs(time: EventTime): number {
  return Date.parse(isDateOnly(time) ? `${time}T00:00:00` : time);
}

export function formatInstant(ts: number): EventTime {
  return new Date(ts).toISOString().replace(/\.\d+Z$/, "Z");
}

export function getDurationMs({ schedule }: ScheduledEvent): number {
  return getEventTs(schedule.end) - getEventTs(schedule.start);
}

/** The greatest difference between two time zones. */
const MAX_ZONE_DIFFERENCE_MS = 26 * 60 * 60 * 1000;

export function hasEventEnded(event: ScheduledEvent, nowTs: number): boolean {
  const { schedule, recurrence } = event;
  const lastStartTs = recurrence
    ? (recurrence.untilTs ?? Infinity)
    : getEventTs(schedule.start);
  const marginMs = schedule.unknownZone ? MAX_ZONE_DIFFERENCE_MS : 0;
  return lastStartTs + getDurationMs(event) + marginMs < nowTs;
}
