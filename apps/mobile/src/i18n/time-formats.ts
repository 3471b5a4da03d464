import moment from "moment";
import { i18n } from "./i18n";

const DAYS_PER_WEEK = 7;

let is24HourClock = true;

export const uses24HourClock = (): boolean => is24HourClock;

/** Applies the device's setting, which neither moment nor `Intl` on Hermes reads. */
export function setUses24HourClock(value: boolean): void {
  if (value === is24HourClock) return;
  is24HourClock = value;
  // Renders every component that calls `useTranslation` again.
  void i18n.changeLanguage(i18n.language);
}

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
  return moment(ts).format(
    i18n.t(is24HourClock ? "formats.time.hour24" : "formats.time.hour12")
  );
}

/** The time for today, then "Yesterday", "Mon", "Mar 4" and "Mar 4, 2025". */
export function formatRowTime(ts: number, nowTs: number): string {
  if (isSameDay(ts, nowTs)) return formatMessageTime(ts);
  return formatDay(ts, nowTs, {
    thisWeek: "ddd",
    thisYear: i18n.t("formats.date.shortMonthDay"),
    otherYear: "ll"
  });
}

/** "Today", "Yesterday", "Monday", "March 4" or "March 4, 2025". */
export function formatDayLabel(ts: number, nowTs: number): string {
  return formatDay(ts, nowTs, {
    thisWeek: "dddd",
    thisYear: i18n.t("formats.date.longMonthDay"),
    otherYear: "LL"
  });
}

/** "a few seconds", "a minute" or "5 minutes". */
export function formatDuration(durationMs: number): string {
  return moment.duration(durationMs).humanize();
}
