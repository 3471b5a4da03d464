import moment from "moment";
import { i18n } from "../../i18n";
import type { IconName } from "../ui";

const MORNING_HOUR = 9;
const EVENING_HOUR = 18;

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

export function getNextHourTs(nowTs: number): number {
  return moment(nowTs).add(1, "hour").startOf("hour").valueOf();
}
