import moment from "moment";
import { i18n } from "../../i18n";
import type { IconName } from "../ui";

const MORNING_HOUR = 9;
const EVENING_HOUR = 18;
/** A default time must still be valid once the user has typed the message. */
const MIN_DEFAULT_LEAD_MINUTES = 5;

export interface TimePreset {
  label: string;
  icon: IconName;
  ts: number;
}

export function listDefaultPresets(nowTs: number): TimePreset[] {
  const getHourTs = (dayOffset: number, hour: number) =>
    moment(nowTs).add(dayOffset, "days").hour(hour).startOf("hour").valueOf();
  return [
    {
      label: i18n.t("timePicker.inOneHour"),
      icon: "time-outline",
      ts: moment(nowTs).add(1, "hour").startOf("minute").valueOf()
    },
    {
      label: i18n.t("timePicker.thisEvening"),
      icon: "moon-outline",
      ts: getHourTs(0, EVENING_HOUR)
    },
    {
      label: i18n.t("timePicker.tomorrowMorning"),
      icon: "sunny-outline",
      ts: getHourTs(1, MORNING_HOUR)
    }
  ];
}

/** The first full hour that is more than `MIN_DEFAULT_LEAD_MINUTES` after `nowTs`. */
export function getNextHourTs(nowTs: number): number {
  return moment(nowTs)
    .add({ hours: 1, minutes: MIN_DEFAULT_LEAD_MINUTES })
    .startOf("hour")
    .valueOf();
}
