import type { Recurrence, Schedule } from "@sheaf/core/calendar";
import {
  createReplyText,
  describeRecurrence,
  describeSchedule
} from "./invite-labels";

const NOW_TS = Date.parse("2027-03-01T12:00");
const WEEKLY: Recurrence = {
  frequency: "weekly",
  interval: 1,
  dayOffsets: [],
  excludedStarts: [],
  untilTs: null
};

function createSchedule(start: string, end: string): Schedule {
  return { start, end, isAllDay: !start.includes("T"), unknownZone: null };
}

test.each([
  ["2027-05-08", "2027-05-09", /^Sat, May 8\nAll day$/],
  ["2027-05-08", "2027-05-10", /^Sat, May 8 –\nSun, May 9\nAll day$/],
  ["2027-05-08T10:00:00", "2027-05-09T00:00:00", /^Sat, May 8\n10:00/],
  ["2027-05-08T10:00:00", "2027-05-09T11:00:00", /–\nSun, May 9 at 11:00/]
])("describes an event from %s to %s", (start, end, expected) => {
  expect(describeSchedule(createSchedule(start, end), NOW_TS)).toMatch(
    expected
  );
});

test("a reply repeats an unknown zone's name instead of the device's zone", () => {
  const schedule = {
    ...createSchedule("2027-05-08T10:00:00", "2027-05-08T11:00:00"),
    unknownZone: "Office time"
  };

  expect(
    createReplyText(
      { title: "Q&A", schedule, recurrence: null },
      { response: "accepted" }
    )
  ).toMatch(/^Accepted: Q&A, Sat, May 8, 2027 at 10:00( AM)? \(Office time\)$/);
});

test("a reply to a series says that it covers all dates", () => {
  const schedule = createSchedule("2027-05-08", "2027-05-09");

  expect(
    createReplyText(
      { title: "Choir", schedule, recurrence: WEEKLY },
      { response: "declined" }
    )
  ).toBe("Declined: Choir, all dates from Sat, May 8, 2027");
});

test("a series on several weekdays names them", () => {
  const schedule = createSchedule("2027-05-08", "2027-05-09");

  expect(describeRecurrence({ ...WEEKLY, dayOffsets: [0, 2] }, schedule)).toBe(
    "Repeats weekly on Mon, Sat"
  );
});
