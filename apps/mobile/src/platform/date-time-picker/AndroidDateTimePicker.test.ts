import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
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

test("only the time dialog changes the value", () => {
  const onChange = jest.fn();
  openDateTimeDialogs({ ts: 1000, minimumTs: 0, onChange });

  confirmDialog(2000);
  confirmDialog(3000);

  expect(onChange.mock.calls).toEqual([[3000]]);
});
