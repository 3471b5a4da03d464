import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { setUses24HourClock } from "../../i18n";
import { openDateTimeDialogs } from "./AndroidDateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn() }
}));

const getOpenDialog = () =>
  jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

function confirmDialog(timestamp: number) {
  getOpenDialog()?.onValueChange?.(
    { nativeEvent: { timestamp, utcOffset: 0 } },
    new Date(timestamp)
  );
}

test("the time dialog opens on the chosen date", () => {
  openDateTimeDialogs({ ts: 1000, minimumTs: 0, onChange: jest.fn() });

  confirmDialog(2000);

  expect(getOpenDialog()).toMatchObject({
    mode: "time",
    value: new Date(2000)
  });
});

test.each([true, false])(
  "the time dialog follows a 24-hour setting of %s",
  is24Hour => {
    setUses24HourClock(is24Hour);
    openDateTimeDialogs({ ts: 1000, minimumTs: 0, onChange: jest.fn() });

    confirmDialog(2000);

    expect(getOpenDialog()).toMatchObject({ mode: "time", is24Hour });
  }
);

test("only the time dialog changes the value", () => {
  const onChange = jest.fn();
  openDateTimeDialogs({ ts: 1000, minimumTs: 0, onChange });

  confirmDialog(2000);
  confirmDialog(3000);

  expect(onChange.mock.calls).toEqual([[3000]]);
});
