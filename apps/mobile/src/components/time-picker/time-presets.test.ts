import moment from "moment";
import { getNextHourTs } from "./time-presets";

test.each([
  ["14:00:00", "15:00"],
  ["14:54:59", "15:00"],
  ["14:59:30", "16:00"]
])("at %s the default time is %s", (currentTime, expectedTime) => {
  const nowTs = moment(`2027-03-10T${currentTime}`).valueOf();

  expect(getNextHourTs(nowTs)).toBe(
    moment(`2027-03-10T${expectedTime}`).valueOf()
  );
});
