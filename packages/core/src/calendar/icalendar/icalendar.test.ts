import { readFileSync } from "fs";
import path from "path";
import fc from "fast-check";
import { hasEventEnded } from "../event-times";
import type { Answer } from "../types";
import { createAnswerFile, createEventFile, parseCalendarFile } from ".";

const readFixture = (name: string) =>
  readFileSync(path.join(__dirname, "fixtures", `${name}.ics`), "utf8");

function createCalendar(...lines: string[]): string {
  return [
    "BEGIN:VCALENDAR",
    "BEGIN:VEVENT",
    ...lines,
    "END:VEVENT",
    "END:VCALENDAR"
  ].join("\r\n");
}

function parseFile(content: string | Buffer) {
  const result = parseCalendarFile(Buffer.from(content), "fallback");
  if ("problem" in result)
    throw new Error(result.problem, { cause: result.cause });
  return result.file;
}

function parseEvent(content: string | Buffer) {
  const { schedule, ...event } = parseFile(content).event;
  if (!schedule) throw new Error("The event has no schedule");
  return { ...event, schedule };
}

describe.each([
  [
    "outlook",
    "Budget review, second quarter",
    "2027-03-26T08:00:00Z",
    "2027-03-26T09:00:00Z"
  ],
  [
    "google",
    "Dinner with everyone who helped carry the piano up four flights of stairs 🎹",
    "2027-04-02T17:00:00Z",
    "2027-04-02T19:30:00Z"
  ],
  ["apple", "Weekend on Öland", "2027-05-08", "2027-05-10"],
  [
    "thunderbird",
    "Choir practice",
    "2027-03-10T23:30:00Z",
    "2027-03-11T01:00:00Z"
  ]
])("the %s fixture", (name, title, start, end) => {
  const text = readFixture(name);

  test.each([
    ["LF line endings", text],
    ["CRLF line endings", text.replaceAll("\n", "\r\n")],
    ["CR line endings", text.replaceAll("\n", "\r")],
    ["trailing spaces", text.replace(/\n(?![ \t])/g, " \n")],
    ["a byte order mark", `\uFEFF${text}`]
  ])("has the right title and times with %s", (_description, content) => {
    expect(parseEvent(content)).toMatchObject({
      title,
      schedule: { start, end, unknownZone: null }
    });
  });
});

describe("time zones", () => {
  const customZoneText = readFixture("outlook").replaceAll(
    "W. Europe Standard Time",
    "Customized Time Zone"
  );

  test.each([
    ["20270326", "2027-03-26T08:00:00Z"],
    ["20270329", "2027-03-29T07:00:00Z"]
  ])(
    "09:00 on %s in a Windows zone without a definition is %s",
    (date, expected) => {
      const text = createCalendar(
        `DTSTART;TZID="W. Europe Standard Time":${date}T090000`
      );

      expect(parseEvent(text).schedule.start).toBe(expected);
    }
  );

  test.each([
    ["20270105", "2027-01-05T08:00:00Z"],
    ["20270327", "2027-03-27T08:00:00Z"],
    ["20270328", "2027-03-28T07:00:00Z"],
    ["20271030", "2027-10-30T07:00:00Z"],
    ["20271031", "2027-10-31T08:00:00Z"],
    ["99990701", "9999-07-01T07:00:00Z"]
  ])("09:00 on %s in a zone that the file defines is %s", (date, expected) => {
    const text = customZoneText.replaceAll("20270326", date);

    expect(parseEvent(text).schedule.start).toBe(expected);
  });

  test("a daylight saving rule does not apply after its UNTIL", () => {
    const text = customZoneText
      .replace("BYMONTH=3", "BYMONTH=3;UNTIL=20260329T010000Z")
      .replaceAll("20270326", "20270701");

    expect(parseEvent(text).schedule.start).toBe("2027-07-01T08:00:00Z");
  });

  test("a time before the definition's first onset is flagged", () => {
    const text = customZoneText.replaceAll("16010101", "20300101");

    expect(parseEvent(text).schedule.unknownZone).toBe("Customized Time Zone");
  });

  test.each(["Olympus Mons", "constructor", "__proto__"])(
    "the unknown zone %s is flagged, and its times stay as written",
    zone => {
      const { schedule } = parseEvent(
        createCalendar(`DTSTART;TZID=${zone}:20270326T090000`)
      );

      expect(schedule).toMatchObject({
        start: "2027-03-26T09:00:00",
        unknownZone: zone
      });
    }
  );

  test("a definition whose rule fires each second is not expanded", () => {
    const text = customZoneText.replace(/RRULE:.*/, "RRULE:FREQ=SECONDLY");

    expect(parseEvent(text).schedule.unknownZone).toBe("Customized Time Zone");
  });
});

test.each([
  [
    "a floating time",
    ["DTSTART:20270326T090000", "DURATION:PT90M"],
    "2027-03-26T09:00:00",
    "2027-03-26T10:30:00"
  ],
  [
    "a day across a clock change",
    ["DTSTART;TZID=Europe/Berlin:20270327T090000", "DURATION:P1D"],
    "2027-03-27T08:00:00Z",
    "2027-03-28T07:00:00Z"
  ],
  [
    "24 hours across a clock change",
    ["DTSTART;TZID=Europe/Berlin:20270327T090000", "DURATION:PT24H"],
    "2027-03-27T08:00:00Z",
    "2027-03-28T08:00:00Z"
  ],
  [
    "a date without an end",
    ["DTSTART;VALUE=DATE:20270331"],
    "2027-03-31",
    "2027-04-01"
  ],
  [
    "a date without VALUE=DATE",
    ["DTSTART:20270331"],
    "2027-03-31",
    "2027-04-01"
  ],
  [
    "an all-day event from Exchange",
    [
      "DTSTART;TZID=Tokyo Standard Time:20270331T000000",
      "DTEND;TZID=Tokyo Standard Time:20270401T000000",
      "X-MICROSOFT-CDO-ALLDAYEVENT:TRUE"
    ],
    "2027-03-31",
    "2027-04-01"
  ],
  [
    "an end before the start",
    ["DTSTART:20270326T090000Z", "DTEND:20270326T080000Z"],
    "2027-03-26T09:00:00Z",
    "2027-03-26T09:00:00Z"
  ]
])("reads %s", (_description, lines, start, end) => {
  expect(parseEvent(createCalendar(...lines)).schedule).toMatchObject({
    start,
    end,
    unknownZone: null
  });
});

test("a fold inside a UTF-8 sequence is undone", () => {
  const bytes = Buffer.from(
    createCalendar("DTSTART:20270331", "SUMMARY:Caf\xC3\r\n \xA9"),
    "latin1"
  );

  expect(parseEvent(bytes).title).toBe("Café");
});

test("a series has its frequency and interval", () => {
  expect(parseEvent(readFixture("thunderbird")).recurrence).toMatchObject({
    frequency: "weekly",
    interval: 2
  });
});

test("a series has its weekdays as days after its start in its own zone", () => {
  const text = createCalendar(
    "DTSTART;TZID=Asia/Tokyo:20270303T070000",
    "RRULE:FREQ=WEEKLY;BYDAY=MO,WE"
  );

  expect(parseEvent(text).recurrence?.dayOffsets).toEqual([0, 5]);
});

test.each([
  ["FREQ=WEEKLY", false],
  ["FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR;COUNT=28", false],
  ["FREQ=WEEKLY;COUNT=3", true],
  ["FREQ=WEEKLY;COUNT=6", false],
  ["FREQ=DAILY;UNTIL=20270331T090000Z", true],
  ["FREQ=DAILY;UNTIL=20270402T090000Z", false]
])(
  "whether a series from March 1 with %s has ended on April 1 is %s",
  (rule, expected) => {
    const event = parseEvent(
      createCalendar("DTSTART:20270301T090000Z", `RRULE:${rule}`)
    );

    expect(hasEventEnded(event, Date.parse("2027-04-01T12:00Z"))).toBe(
      expected
    );
  }
);

test.each([
  ["an empty file", "", "unreadable"],
  ["plain text", "See you on Friday", "unreadable"],
  ["a truncated file", readFixture("google").slice(0, 400), "unreadable"],
  ["February 30", createCalendar("DTSTART:20270230T090000Z"), "unreadable"],
  ["an event without a time", createCalendar("SUMMARY:Dinner"), "unreadable"],
  ["Latin-1 text", Buffer.from(readFixture("apple"), "latin1"), "unreadable"],
  [
    "a file with 101 components",
    createCalendar(...Array<string>(100).fill("END:VEVENT\r\nBEGIN:VEVENT")),
    "tooLarge"
  ],
  [
    "two events",
    createCalendar(
      "UID:1",
      "DTSTART:20270331",
      "END:VEVENT",
      "BEGIN:VEVENT",
      "UID:2"
    ),
    "multipleEvents"
  ]
])("%s is not an invite", (_description, content, problem) => {
  expect(parseCalendarFile(Buffer.from(content), "fallback")).toMatchObject({
    problem
  });
});

test("a file with any range deleted has a problem or valid times", () => {
  const text = readFixture("thunderbird");
  const property = fc.property(
    fc.nat(text.length),
    fc.nat(30),
    (offset, length) => {
      const result = parseCalendarFile(
        Buffer.from(text.slice(0, offset) + text.slice(offset + length)),
        "fallback"
      );
      if ("problem" in result) return true;
      const { start = "", end = "" } = result.file.event.schedule ?? {};
      return Date.parse(start) <= Date.parse(end);
    }
  );

  expect(
    fc.check(property, { seed: 1, numRuns: 200 }).counterexample
  ).toBeNull();
});

describe("an answer file", () => {
  function createAnswer(
    inviteText: string,
    answer: Answer = { response: "accepted" },
    isDirectChat = true
  ) {
    return createAnswerFile({
      inviteText,
      invite: parseEvent(inviteText),
      answer,
      isDirectChat,
      nowTs: 0
    });
  }

  const proposal: Answer = {
    response: "proposed",
    proposedStart: "2027-03-29T13:00:00Z"
  };

  test.each<Answer>([{ response: "declined" }, proposal])(
    "for $response keeps UID, SEQUENCE and RECURRENCE-ID",
    answer => {
      const lines = [
        "UID:choir",
        "SEQUENCE:4",
        "RECURRENCE-ID;TZID=Europe/Berlin:20270402T090000"
      ];

      const text = createAnswer(
        createCalendar(...lines, "DTSTART:20270402T100000Z"),
        answer
      );

      expect(text.split("\r\n")).toEqual(expect.arrayContaining(lines));
    }
  );

  test.each<Answer>([
    { response: "accepted" },
    { response: "declined" },
    proposal
  ])("is read back as $response", answer => {
    expect(
      parseFile(createAnswer(readFixture("outlook"), answer)).answer
    ).toEqual(answer);
  });

  test("for a proposal keeps the event's duration", () => {
    expect(createAnswer(readFixture("outlook"), proposal)).toContain(
      "DTEND:20270329T140000Z"
    );
  });

  test.each([
    ["google", true, "mailto:ana@example.org"],
    ["google", false, "invalid:nomail"],
    ["thunderbird", true, "invalid:nomail"]
  ])(
    "to the %s fixture with isDirectChat %s comes from %s",
    (name, isDirectChat, address) => {
      expect(
        createAnswer(readFixture(name), undefined, isDirectChat)
      ).toContain(`ATTENDEE;PARTSTAT=ACCEPTED:${address}\r\n`);
    }
  );
});

test("a title cannot add properties to an exported file", () => {
  const title = "Dinner; drinks, maybe\nSTATUS:CANCELLED";

  const text = createEventFile(
    { ...parseEvent(readFixture("google")), title },
    0
  );

  expect(parseEvent(text)).toMatchObject({ title, isCancelled: false });
});
