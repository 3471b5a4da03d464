import {
  formatDayLabel,
  formatMessageTime,
  formatRowTime,
  setUses24HourClock
} from "./time-formats";

/** A Wednesday, five minutes after local midnight. */
const NOW_TS = Date.parse("2027-03-17T00:05");

test.each([
  ["18:42", true, "18:42"],
  ["18:42", false, "6:42 PM"],
  ["00:05", true, "00:05"],
  ["00:05", false, "12:05 AM"]
])("%s with the 24-hour clock set to %s reads %s", (time, value, expected) => {
  setUses24HourClock(value);

  expect(formatMessageTime(Date.parse(`2027-03-17T${time}`))).toBe(expected);
});

test("a row from today shows its time", () => {
  expect(formatRowTime(NOW_TS, NOW_TS)).toBe(formatMessageTime(NOW_TS));
});

test.each([
  ["2027-03-16T23:59", "Yesterday"],
  ["2027-03-11T00:00", "Thu"],
  ["2027-03-10T23:59", "Mar 10"],
  ["2026-12-31T12:00", "Dec 31, 2026"],
  ["2027-03-18T12:00", "Mar 18"]
])("a row from %s shows %s", (localTime, expected) => {
  expect(formatRowTime(Date.parse(localTime), NOW_TS)).toBe(expected);
});

test.each([
  ["2027-03-17T00:00", "Today"],
  ["2027-03-16T00:00", "Yesterday"],
  ["2027-03-15T23:59", "Monday"],
  ["2027-03-10T12:00", "March 10"],
  ["2026-03-17T12:00", "March 17, 2026"]
])("the day of %s is labelled %s", (localTime, expected) => {
  expect(formatDayLabel(Date.parse(localTime), NOW_TS)).toBe(expected);
});
