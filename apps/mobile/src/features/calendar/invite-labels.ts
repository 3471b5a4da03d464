import {
  getEventTs,
  isDateOnly,
  type Answer,
  type EventTime,
  type Invite,
  type Recurrence,
  type Schedule,
  type ScheduledEvent
} from "@sheaf/core/calendar";
import moment from "moment";
import type { IconName } from "../../components/ui";
import { formatMessageTime, i18n, isSameDay } from "../../i18n";
import { formatDate, formatDateTime } from "../../i18n/date-formats";

const MAX_REPLY_TITLE_LENGTH = 100;

export const ANSWER_ICONS: Record<Answer["response"], IconName> = {
  accepted: "checkmark-circle",
  declined: "close-circle",
  tentative: "help-circle",
  proposed: "swap-horizontal"
};

type OccurrenceChange = Invite["changedOccurrences"][number];

export interface InviteNote {
  icon: IconName;
  text: string;
}

export function getInviteTitle({ title }: Pick<Invite, "title">): string {
  return title || i18n.t("calendar.untitled");
}

function formatEventTime(time: EventTime, nowTs: number): string {
  return (isDateOnly(time) ? formatDate : formatDateTime)(
    getEventTs(time),
    nowTs
  );
}

function formatRange(
  key: "dateRange" | "timeRange",
  start: string,
  end: string
): string {
  return start === end ? start : i18n.t(`calendar.${key}`, { start, end });
}

/** In the device's zone. The date and the times of a one-day event are on separate lines. */
export function describeSchedule(
  { start, end, isAllDay }: Schedule,
  nowTs: number
): string {
  const startTs = getEventTs(start);
  const endTs = getEventTs(end);
  // The end is exclusive, so an event that ends at midnight does not reach the next day.
  const lastTs = Math.max(startTs, endTs - 1);
  if (!isAllDay && !isSameDay(startTs, lastTs))
    return formatRange(
      "dateRange",
      formatDateTime(startTs, nowTs),
      formatDateTime(endTs, nowTs)
    );
  const dates = formatRange(
    "dateRange",
    formatDate(startTs, nowTs),
    formatDate(lastTs, nowTs)
  );
  const times = isAllDay
    ? i18n.t("calendar.allDay")
    : formatRange(
        "timeRange",
        formatMessageTime(startTs),
        formatMessageTime(endTs)
      );
  return `${dates}\n${times}`;
}

/** Without `name`, the answer of the message's own sender. */
export function describeAnswer(
  answer: Answer,
  nowTs: number,
  name = ""
): string {
  const time =
    answer.response === "proposed"
      ? formatEventTime(answer.proposedStart, nowTs)
      : "";
  return i18n.t(
    `calendar.${name ? "otherAnswers" : "answers"}.${answer.response}`,
    { name, time }
  );
}

export function describeRecurrence(
  {
    frequency,
    interval,
    dayOffsets
  }: Pick<Recurrence, "frequency" | "interval" | "dayOffsets">,
  { start }: Schedule
): string {
  const repeats = i18n.t(`calendar.repeats.${frequency}`, { count: interval });
  if (dayOffsets.length < 2) return repeats;
  const weekdays = dayOffsets
    .map(dayOffset => moment(getEventTs(start)).add(dayOffset, "days"))
    .sort((first, second) => first.isoWeekday() - second.isoWeekday())
    .map(date => date.format("ddd"))
    .join(", ");
  return i18n.t("calendar.repeatsOnWeekdays", { repeats, weekdays });
}

function isPastChange(
  { recurrenceId, schedule }: OccurrenceChange,
  nowTs: number
): boolean {
  return [recurrenceId, schedule?.start ?? recurrenceId].every(time =>
    moment(getEventTs(time)).isBefore(nowTs, "day")
  );
}

function describeChange(change: OccurrenceChange, nowTs: number): string {
  const { recurrenceId, schedule, isCancelled, includesLaterOccurrences } =
    change;
  const date = formatDate(getEventTs(recurrenceId), nowTs);
  if (schedule && !isCancelled)
    return i18n.t("calendar.occurrenceMoved", {
      date,
      time: formatEventTime(schedule.start, nowTs)
    });
  return i18n.t(
    includesLaterOccurrences
      ? "calendar.laterOccurrencesCancelled"
      : "calendar.occurrenceCancelled",
    { date }
  );
}

/** What is known about the invite beyond its title and time, most important first. */
export function listInviteNotes(invite: Invite, nowTs: number): InviteNote[] {
  const { schedule, location, recurrence, recurrenceId } = invite;
  const notes: InviteNote[] = [];
  const addNote = (icon: IconName, text: string) => notes.push({ icon, text });
  if (schedule.unknownZone)
    addNote(
      "warning-outline",
      i18n.t("calendar.unknownZone", { zone: schedule.unknownZone })
    );
  if (recurrenceId)
    addNote(
      "repeat",
      i18n.t(
        invite.includesLaterOccurrences
          ? "calendar.laterOccurrences"
          : "calendar.singleOccurrence"
      )
    );
  if (invite.isCancelled) return notes;

  if (invite.isUpdated) addNote("refresh", i18n.t("calendar.updated"));
  if (location) addNote("location-outline", location);
  if (recurrence) addNote("repeat", describeRecurrence(recurrence, schedule));
  for (const change of invite.changedOccurrences) {
    if (!isPastChange(change, nowTs))
      addNote("calendar-clear-outline", describeChange(change, nowTs));
  }
  for (const answer of invite.otherAnswers)
    addNote(
      ANSWER_ICONS[answer.response],
      describeAnswer(answer, nowTs, answer.senderName)
    );
  return notes;
}

/** The recipient can be anywhere and read it at any time, so the time has its year and zone. */
function formatReplyTime(time: EventTime, unknownZone: string | null): string {
  const ts = getEventTs(time);
  const date = moment(ts).format(i18n.t("formats.date.weekdayFullDate"));
  if (isDateOnly(time)) return date;
  return i18n.t("calendar.timeWithZone", {
    date,
    time: formatMessageTime(ts),
    zone: unknownZone ?? moment(ts).format("[UTC]Z")
  });
}

export function createReplyText(
  invite: Pick<ScheduledEvent, "title" | "schedule" | "recurrence">,
  answer: Answer
): string {
  const title = [...getInviteTitle(invite)]
    .slice(0, MAX_REPLY_TITLE_LENGTH)
    .join("");
  if (answer.response === "proposed")
    return i18n.t("calendar.replies.proposed", {
      title,
      time: formatReplyTime(answer.proposedStart, null)
    });

  const time = formatReplyTime(
    invite.schedule.start,
    invite.schedule.unknownZone
  );
  return i18n.t(`calendar.replies.${answer.response}`, {
    title,
    time: invite.recurrence ? i18n.t("calendar.wholeSeries", { time }) : time
  });
}
