import { hasMinimumLeadTime, selectWakeTs } from "./time-rules";

const NOW_TS = 1_800_000_000_000;
const MINUTE_MS = 60_000;

test.each([
  [-1, false],
  [59_999, false],
  [60_000, true],
  [NaN, false]
])("a lead time of %d ms is enough: %s", (leadTimeMs, expected) => {
  expect(hasMinimumLeadTime(NOW_TS + leadTimeMs, NOW_TS)).toBe(expected);
});

test("no wake time is selected without messages", () => {
  expect(selectWakeTs([], NOW_TS)).toBeNull();
});

test.each([
  [[30, 5], 5],
  [[0], 1],
  [[-4], 4],
  [[-600], 15],
  [[-600, 2], 2]
])("messages due in %j minutes wake the process in %d", (offsets, expected) => {
  const sendTimes = offsets.map(minutes => NOW_TS + minutes * MINUTE_MS);

  expect(selectWakeTs(sendTimes, NOW_TS)).toBe(NOW_TS + expected * MINUTE_MS);
});
