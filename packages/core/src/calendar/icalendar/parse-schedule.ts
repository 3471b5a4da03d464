import ICAL from "ical.js";
import moment from "moment-timezone";
import { formatInstant, getEventTs, isDateOnly } from "../event-times";
import type { EventTime, Recurrence, Schedule } from "../types";
import { resolveZonedTime } from "./time-zones";

const DATE_FORMAT = "YYYY-MM-DD";
const LOCAL_TIME_FORMAT = "YYYY-MM-DDTHH:mm:ss";
/** A jCal property is its name, parameters and type, followed by its values. */
const JCAL_FIRST_VALUE_INDEX = 3;
const MAX_EXCLUDED_START_COUNT = 100;
const WEEKDAY_CODES = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];

const PERIODS_BY_FREQUENCY = new Map<
  string,
  { frequency: Recurrence["frequency"]; unit: moment.unitOfTime.Base }
>([
  ["DAILY", { frequency: "daily", unit: "days" }],
  ["WEEKLY", { frequency: "weekly", unit: "weeks" }],
  ["MONTHLY", { frequency: "monthly", unit: "months" }],
  ["YEARLY", { frequency: "yearly", unit: "years" }]
]);

/** A date or time as the file wrote it. */
interface WrittenTime {
  localTime: string;
  zoneName: string | null;
}

/** Exchange writes an all-day event from midnight to midnight in the organizer's zone, with this flag. */
function hasAllDayFlag(event: ICAL.Component): boolean {
  return event.getFirstPropertyValue("x-microsoft-cdo-alldayevent") === "TRUE";
}

/** The texts of the values, because `ICAL.Time` would turn an invalid date into a valid one. */
function listValueTexts(property: ICAL.Property): string[] {
  return (property.toJSON() as unknown[])
    .slice(JCAL_FIRST_VALUE_INDEX)
    .map(String);
}

function parseWrittenTime(
  property: ICAL.Property,
  valueText: string
): WrittenTime {
  // ical.js appends "T::" to a date that lacks VALUE=DATE.
  const text = valueText.replace(
    hasAllDayFlag(property.parent) ? /T(::|00:00:00)$/ : /T::$/,
    ""
  );
  const localTime = text.replace(/Z$/, "");
  if (!moment.utc(localTime, [DATE_FORMAT, LOCAL_TIME_FORMAT], true).isValid())
    throw new Error(
      `The ${property.name} property is not a valid date or time`
    );

  if (isDateOnly(localTime)) return { localTime, zoneName: null };
  return {
    localTime,
    zoneName: text.endsWith("Z")
      ? "UTC"
      : property.getFirstParameter("tzid") || null
  };
}

function readWrittenTime(
  event: ICAL.Component,
  name: string
): WrittenTime | null {
  const property = event.getFirstProperty(name);
  return (
    property && parseWrittenTime(property, listValueTexts(property)[0] ?? "")
  );
}

/** A time in an unknown zone stays as it was written. */
function resolveTime(
  { localTime, zoneName }: WrittenTime,
  event: ICAL.Component
): EventTime {
  const ts =
    zoneName === null
      ? null
      : resolveZonedTime(localTime, zoneName, event.parent);
  return ts === null ? localTime : formatInstant(ts);
}

function addDuration(
  time: EventTime,
  duration: moment.DurationInputObject
): EventTime {
  const result = moment.utc(time).add(duration);
  if (!result.isValid())
    throw new Error(`The duration after ${time} is out of range`);
  if (time.endsWith("Z")) return formatInstant(result.valueOf());
  return result.format(isDateOnly(time) ? DATE_FORMAT : LOCAL_TIME_FORMAT);
}

export function readEventTime(
  event: ICAL.Component,
  name: string
): EventTime | null {
  const time = readWrittenTime(event, name);
  return time && resolveTime(time, event);
}

/** The end of an event without DTEND. Days follow the local clock across a daylight saving change; hours are exact. */
function deriveEnd(event: ICAL.Component, start: WrittenTime): EventTime {
  const duration = event.getFirstPropertyValue("duration");
  const { weeks, days, hours, minutes, seconds } =
    duration instanceof ICAL.Duration && !duration.isNegative
      ? duration
      : new ICAL.Duration({ days: isDateOnly(start.localTime) ? 1 : 0 });
  const localTime = addDuration(start.localTime, { weeks, days });
  return addDuration(resolveTime({ ...start, localTime }, event), {
    hours,
    minutes,
    seconds
  });
}

export function readSchedule(event: ICAL.Component): Schedule | null {
  const writtenStart =
    readWrittenTime(event, "dtstart") ??
    readWrittenTime(event, "recurrence-id");
  if (!writtenStart) return null;
  const start = resolveTime(writtenStart, event);
  const end = readEventTime(event, "dtend");
  return {
    start,
    end:
      end && getEventTs(end) > getEventTs(start)
        ? end
        : deriveEnd(event, writtenStart),
    isAllDay: isDateOnly(start),
    unknownZone: start.endsWith("Z") ? null : writtenStart.zoneName
  };
}

function readExcludedStarts(event: ICAL.Component): EventTime[] {
  return event
    .getAllProperties("exdate")
    .flatMap(property =>
      listValueTexts(property).map(text => ({ property, text }))
    )
    .slice(-MAX_EXCLUDED_START_COUNT)
    .map(({ property, text }) =>
      resolveTime(parseWrittenTime(property, text), event)
    );
}

function readDayOffsets(event: ICAL.Component, rule: ICAL.Recur): number[] {
  const startDay = moment
    .utc(readWrittenTime(event, "dtstart")?.localTime)
    .day();
  return [
    ...WEEKDAY_CODES.slice(startDay),
    ...WEEKDAY_CODES.slice(0, startDay)
  ].flatMap((code, dayOffset) =>
    rule.parts.BYDAY?.includes(code) ? dayOffset : []
  );
}

/** The rule is not expanded, since that need not terminate. COUNT is taken as one occurrence per period. */
export function readRecurrence(
  event: ICAL.Component,
  start: EventTime
): Recurrence | null {
  const rule = event.getFirstPropertyValue("rrule");
  if (!(rule instanceof ICAL.Recur)) return null;
  const { interval, count, until } = rule;
  // Thunderbird writes "every weekday" as a daily rule with BYDAY.
  const isWeekly =
    rule.freq === "WEEKLY" ||
    (rule.freq === "DAILY" && interval === 1 && "BYDAY" in rule.parts);
  const period = PERIODS_BY_FREQUENCY.get(isWeekly ? "WEEKLY" : rule.freq);
  const countLimit =
    count && period
      ? addDuration(start, { [period.unit]: count * interval })
      : null;
  const limit = until?.toString() ?? countLimit;
  return {
    frequency: period?.frequency ?? "other",
    interval,
    dayOffsets: isWeekly ? readDayOffsets(event, rule) : [],
    excludedStarts: readExcludedStarts(event),
    untilTs: limit === null ? null : getEventTs(limit)
  };
}
