import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Button } from "../../components/ui";
import { uses24HourClock } from "../../i18n";
import { formatDateTime } from "../../i18n/date-formats";
import type { DateTimePickerProps } from "./types";

/** Android has no combined picker, so the date dialog leads to the time dialog. Dismissing either changes nothing. */
export function openDateTimeDialogs({
  ts,
  minimumTs,
  onChange
}: DateTimePickerProps): void {
  DateTimePickerAndroid.open({
    mode: "date",
    value: new Date(ts),
    minimumDate: new Date(minimumTs),
    onValueChange: (_dateEvent, date) =>
      DateTimePickerAndroid.open({
        mode: "time",
        value: date,
        is24Hour: uses24HourClock(),
        onValueChange: (_timeEvent, dateTime) => onChange(dateTime.getTime())
      })
  });
}

/** Opens the dialogs when it appears, and again when it is pressed. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const openInitialDialogs = useEffectEvent(() => openDateTimeDialogs(props));
  useEffect(() => openInitialDialogs(), []);
  return (
    <Button
      label={formatDateTime(props.ts, props.minimumTs)}
      icon="calendar-outline"
      variant="secondary"
      onPress={() => openDateTimeDialogs(props)}
    />
  );
}
