import moment from "moment";
import { i18n } from "./i18n";

const DAYS_PER_WEEK = 7;

// moment knows only the app's language, whereas the hour cycle belongs to the device's region.
const { hour12 } = new Intl.DateTimeFormat(undefined, {
  hour: "numeric"
}).resolvedOptions();
const TIME_FORMAT = hour12 ? "h:mm A" : "HH:mm";

interface DayFormats {
  thisWeek: string;
  thisYear: string;
  otherYear: string;
}

function formatDay(ts: number, nowTs: number, formats: DayFormats): string {
  const day = moment(ts).startOf("day");
  // Rounded, because a daylight saving change can move the start of a day.
  const ageInDays = Math.round(
    moment(nowTs).startOf("day").diff(day, "days", true)
  );
  if (ageInDays === 0) return i18n.t("common.today");
  if (ageInDays === 1) return i18n.t("common.yesterday");
  if (ageInDays > 1 && ageInDays < DAYS_PER_WEEK)
    return day.format(formats.thisWeek);
  return day.format(
    day.isSame(nowTs, "year") ? formats.thisYear : formats.otherYear
  );
}

export function isSameDay(firstTs: number, secondTs: number): boolean {
  return moment(firstTs).isSame(secondTs, "day");
}

/** "18:42" or "6:42 PM". */
export function formatMessageTime(ts: number): string {
  return moment(ts).format(TIME_FORMAT);
}

/** The time for today, then "Yesterday", "Mon", "Mar 4" and "Mar 4, 2025". */
export function formatRowTime(ts: number, nowTs: number): string {
  if (isSameDay(ts, nowTs)) return formatMessageTime(ts);
  return formatDay(ts, nowTs, {
    thisWeek: "ddd",
    thisYear: "MMM D",
    otherYear: "ll"
  });
}

/** "Today", "Yesterday", "Monday", "March 4" or "March 4, 2025". */
export function formatDayLabel(ts: number, nowTs: number): string {
  return formatDay(ts, nowTs, {
    thisWeek: "dddd",
    thisYear: "MMMM D",
    otherYear: "LL"
  });
}

/** "a few seconds", "a minute" or "5 minutes". */
export function formatDuration(durationMs: number): string {
  return moment.duration(durationMs).humanize();
}
