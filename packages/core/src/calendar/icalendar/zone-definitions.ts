import ICAL from "ical.js";
import { findMaxBy } from "../../runtime";

const MAX_OBSERVANCE_COUNT = 10;
const MAX_LISTED_ONSET_COUNT = 100;
/** "2SU" is the second Sunday of the month, and "-1SU" the last. */
const NTH_WEEKDAY_PATTERN = /^([+-]?[1-4])([A-Z]{2})$/;
/** UNTIL is in UTC and an onset is in local time. They differ by less than this. */
const UNTIL_MARGIN_SECONDS = 24 * 60 * 60;

interface Transition {
  localSeconds: number;
  offsetSeconds: number;
}

/** Ignores the zone of `time`, whose rules ical.js would expand. */
function getLocalSeconds(time: ICAL.Time): number {
  const { year, month, day, hour, minute, second } = time;
  return Date.UTC(year, month - 1, day, hour, minute, second) / 1000;
}

/** The onsets in the rule's last two years up to `year`. Null unless it names one weekday of one month. */
function listRuleOnsets(
  { freq, parts, until }: ICAL.Recur,
  start: ICAL.Time,
  year: number
): ICAL.Time[] | null {
  const [, ordinal, weekday] =
    NTH_WEEKDAY_PATTERN.exec(String(parts.BYDAY)) ?? [];
  if (freq !== "YEARLY" || parts.BYMONTH?.length !== 1 || !weekday) return null;

  const [month = 1] = parts.BYMONTH;
  const lastYear = Math.min(year, until?.year ?? year);
  const endSeconds = until
    ? getLocalSeconds(until) + UNTIL_MARGIN_SECONDS
    : Infinity;
  return [lastYear - 1, lastYear]
    .map(onsetYear => {
      const { hour, minute } = start;
      const onset = ICAL.Time.fromData({
        year: onsetYear,
        month,
        hour,
        minute
      });
      onset.day = onset.nthWeekDay(
        ICAL.Recur.icalDayToNumericDay(weekday),
        Number(ordinal)
      );
      return onset;
    })
    .filter(
      onset =>
        getLocalSeconds(onset) >= getLocalSeconds(start) &&
        getLocalSeconds(onset) <= endSeconds
    );
}

function listDateOnsets(observance: ICAL.Component): ICAL.Time[] | null {
  const properties = observance.getAllProperties("rdate");
  if (properties.length > MAX_LISTED_ONSET_COUNT) return null;
  return properties
    .map(property => property.getFirstValue())
    .filter(value => value instanceof ICAL.Time);
}

/** Null if `observance` is incomplete or unsupported. */
function listTransitions(
  observance: ICAL.Component,
  year: number
): Transition[] | null {
  const start = observance.getFirstPropertyValue("dtstart");
  const offset = observance.getFirstPropertyValue("tzoffsetto");
  const rule = observance.getFirstPropertyValue("rrule");
  if (!(start instanceof ICAL.Time && offset instanceof ICAL.UtcOffset))
    return null;

  const onsets =
    rule instanceof ICAL.Recur
      ? listRuleOnsets(rule, start, year)
      : listDateOnsets(observance);
  if (!onsets) return null;
  return [start, ...onsets].map(onset => ({
    localSeconds: getLocalSeconds(onset),
    offsetSeconds: offset.toSeconds()
  }));
}

/**
 * The UTC offset that a VTIMEZONE gives `localTime`, or null if it gives none. `ICAL.Timezone` is not
 * used because it expands each rule from its first year, which lets a small file freeze the app.
 */
export function findOffsetSeconds(
  definition: ICAL.Component,
  localTime: string
): number | null {
  const observances = definition.getAllSubcomponents();
  if (observances.length > MAX_OBSERVANCE_COUNT) return null;

  const time = ICAL.Time.fromDateTimeString(localTime);
  const transitions = observances.flatMap(observance =>
    listTransitions(observance, time.year)
  );
  if (!transitions.every(transition => transition !== null)) return null;
  const latestTransition = findMaxBy(
    transitions.filter(
      ({ localSeconds }) => localSeconds <= getLocalSeconds(time)
    ),
    ({ localSeconds }) => localSeconds
  );
  return latestTransition?.offsetSeconds ?? null;
}
