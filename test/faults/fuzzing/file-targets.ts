import assert from "node:assert/strict";
import { eraseLocationMetadata } from "@sheaf/core/attachments";
import {
  AudioFormatError,
  getDurationMs,
  parseCafOpus,
  parseOggOpus,
  writeCafOpus,
  writeOggOpus,
  type OpusStream
} from "@sheaf/core/audio";
import type { MediaStore } from "@sheaf/core/media";
import { ModelImportError } from "@sheaf/core/transcription";
import { zipSync } from "fflate";
import { LocationNotErasedError } from "../../../packages/core/src/attachments/location/errors";
import { parseCalendarFile } from "../../../packages/core/src/calendar/icalendar";
import { createModelExtractor } from "../../../packages/core/src/transcription/model-archive";
import { createMemoryMediaStore } from "../../fakes/memory-media-store";
import type { FuzzTarget } from "./fuzz-target";

const encodeLatin1 = (text: string) =>
  new Uint8Array(Buffer.from(text, "latin1"));
const decodeLatin1 = (bytes: Uint8Array) =>
  Buffer.from(bytes).toString("latin1");

const OPUS_STREAM: OpusStream = {
  channelCount: 1,
  preSkipCount: 312,
  endTrimCount: 100,
  packets: [3, 20, 8].map(length => new Uint8Array(length).fill(0x78))
};
const CAF = decodeLatin1(writeCafOpus(OPUS_STREAM));
/** Declares 1 byte per packet and a `data` chunk that extends to the end of the file. */
const CONSTANT_SIZE_CAF = `${CAF.slice(0, 39)}\x01${CAF.slice(40, 52)}data${"\xff".repeat(8)}\0\0\0\0xx`;
const OGG_PAGE_HEADER = `OggS${"\0".repeat(10)}\x01${"\0".repeat(11)}`;

/** A big-endian TIFF whose root directory points to a GPS directory with one entry. */
const TIFF =
  "MM\0*\0\0\0\x08\0\x01\x88\x25\0\x04\0\0\0\x01\0\0\0\x16" +
  "\0\x01\0\x02\0\x05\0\0\0\x01\0\0\0\x24POSITION";

const CALENDAR = `BEGIN:VCALENDAR
METHOD:REQUEST
BEGIN:VTIMEZONE
TZID:Custom
BEGIN:STANDARD
DTSTART:16010101T030000
TZOFFSETTO:+0100
RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10
END:STANDARD
END:VTIMEZONE
BEGIN:VEVENT
UID:1
SEQUENCE:2
SUMMARY:Dinner\\, late
DTSTART;TZID=Custom:20270326T190000
DURATION:P1DT2H
RRULE:FREQ=WEEKLY;COUNT=5;INTERVAL=2;BYDAY=FR
EXDATE;TZID=Custom:20270409T190000
END:VEVENT
END:VCALENDAR`;

/** Whether `parse` succeeds. Only an `errorClass` counts as a refusal. */
async function isAccepted(
  errorClass: new (...parameters: never[]) => Error,
  parse: () => unknown
): Promise<boolean> {
  try {
    await parse();
    return true;
  } catch (error) {
    if (error instanceof errorClass) return false;
    throw error;
  }
}

function checkStream(stream: OpusStream): OpusStream {
  assert.ok([1, 2].includes(stream.channelCount));
  assert.ok(Number.isFinite(getDurationMs(stream)));
  return stream;
}

function eraseLocationInPlace(content: Uint8Array): Promise<void> {
  const mediaStore: MediaStore = {
    ...createMemoryMediaStore(),
    getFileSize: async () => content.length,
    readBytes: async (_, offset, byteCount) =>
      content.slice(offset, offset + byteCount),
    // Throws if the write would extend the file.
    writeBytes: async (_, offset, bytes) => content.set(bytes, offset)
  };
  return eraseLocationMetadata(mediaStore, {
    directory: "outbox",
    name: "file"
  });
}

/** The parsers of received and picked files. */
export const FILE_TARGETS: FuzzTarget[] = [
  {
    name: "Ogg audio",
    samples: [decodeLatin1(writeOggOpus(OPUS_STREAM))],
    tokens: [
      "OggS",
      `${OGG_PAGE_HEADER}\0`,
      `${OGG_PAGE_HEADER}\xff${"\0".repeat(255)}`
    ],
    parseInput: input =>
      isAccepted(AudioFormatError, () =>
        writeCafOpus(checkStream(parseOggOpus(encodeLatin1(input))))
      )
  },
  {
    name: "CAF audio",
    samples: [CAF, CONSTANT_SIZE_CAF],
    tokens: ["\x01", "\x7f", "\x80", `free${"\0".repeat(8)}`],
    parseInput: input =>
      isAccepted(AudioFormatError, () =>
        writeOggOpus(checkStream(parseCafOpus(encodeLatin1(input))))
      )
  },
  {
    name: "photo and video metadata",
    samples: [
      TIFF,
      `\xff\xd8\xff\xe1\0\x34Exif\0\0${TIFF}\xff\xda\0\x02GPSLatitude="52,31N"`,
      `\x89PNG\r\n\x1a\n\0\0\0\x2ceXIf${TIFF}CRC.\0\0\0\0IENDCRC.`,
      "\0\0\0\x0cftypmp42\0\0\0\x18moov\0\0\0\x10udtaPOSITION"
    ],
    tokens: [
      "\0\0\0\0moov",
      "\0\0\0\x08ftyp",
      "\0\0\0\x08udta",
      "\xff\xe1\0\x02",
      "MM\0*\0\0\0\x08\x7f\xff",
      "Latitude>1"
    ],
    parseInput: input =>
      isAccepted(LocationNotErasedError, () =>
        eraseLocationInPlace(encodeLatin1(input))
      )
  },
  {
    name: "iCalendar files",
    samples: [CALENDAR],
    tokens: [
      "\nBEGIN:VEVENT",
      "\nEND:VEVENT",
      "\n ",
      ";A=b",
      ';A="b"',
      "\\,",
      ",FR",
      ",20270409T190000",
      "\nRDATE:20270101T000000"
    ],
    parseInput(text) {
      const result = parseCalendarFile(Buffer.from(text), "fallback");
      if (!("file" in result)) return false;
      const { schedule, sequence } = result.file.event;
      assert.ok(
        !schedule || Date.parse(schedule.start) <= Date.parse(schedule.end)
      );
      assert.ok(Number.isFinite(sequence));
      return true;
    }
  },
  {
    name: "speech model archives",
    samples: [
      decodeLatin1(
        zipSync(
          { "model/am/final.mdl": new Uint8Array(1000) },
          { mtime: "2027-01-01T00:00:00" }
        )
      )
    ],
    tokens: ["../", "\\", "PK\x03\x04", "PK\x07\x08"],
    parseInput: input =>
      isAccepted(ModelImportError, () => {
        const extractChunk = createModelExtractor(1024 * 1024);
        for (const { relativePath } of extractChunk(encodeLatin1(input), true))
          assert.doesNotMatch(relativePath, /(^|\/)(\.\.)?(\/|$)/);
      })
  }
];
