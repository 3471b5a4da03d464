import moment from "moment";
import { i18n } from "./i18n";
import { formatMessageTime } from "./time-formats";

/** "Fri, Mar 26", with the year unless it is that of `nowTs`. */
export function formatDate(ts: number, nowTs: number): string {
  const date = moment(ts);
  return date.format(
    i18n.t(
      date.isSame(nowTs, "year")
        ? "formats.date.weekdayMonthDay"
        : "formats.date.weekdayFullDate"
    )
  );
}

/** "Fri, Mar 26 at 20:00". */
export function formatDateTime(ts: number, nowTs: number): string {
  return i18n.t("timePicker.dateAndTime", {
    date: formatDate(ts, nowTs),
    time: formatMessageTime(ts)
  });
}
