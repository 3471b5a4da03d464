import type { ThreadSummary } from "@sheaf/core/threads";
import moment from "moment";
import { formatMessageTime, i18n, isSameDay } from "../../i18n";
import { formatDate, formatDateTime } from "../../i18n/date-formats";
import { getThreadTitle } from "../thread/thread-title";

export function getChatTitle(
  thread: Pick<ThreadSummary, "title"> | null
): string {
  return thread ? getThreadTitle(thread) : i18n.t("scheduled.unavailableChat");
}

/** "18:00" for today, otherwise "Fri, Mar 26 at 18:00". */
export function formatDueTime(ts: number, nowTs: number): string {
  return isSameDay(ts, nowTs)
    ? formatMessageTime(ts)
    : formatDateTime(ts, nowTs);
}

/** "Due" for a time that has passed, then "Today", "Tomorrow" and "Fri, Mar 26". */
export function formatDueDay(ts: number, nowTs: number): string {
  if (ts <= nowTs) return i18n.t("scheduled.sections.due");
  if (isSameDay(ts, nowTs)) return i18n.t("common.today");
  return moment(nowTs).add(1, "day").isSame(ts, "day")
    ? i18n.t("scheduled.sections.tomorrow")
    : formatDate(ts, nowTs);
}
