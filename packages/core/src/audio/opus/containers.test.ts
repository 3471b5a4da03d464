import fc from "fast-check";
import { parseCafOpus, writeCafOpus } from "./caf-opus";
import { parseOggOpus, writeOggOpus } from "./ogg-opus";
import {
  AudioFormatError,
  countPacketSamples,
  getDurationMs,
  type OpusStream
} from "./opus-stream";

const TOC_20_MS = 0x08;
const TOC_60_MS = 0x18;
const PARAMETERS = { seed: 1, numRuns: 40 };

/** The sizes include those at which Ogg's segments and CAF's varints change length. */
const packetArbitrary = fc
  .tuple(
    fc.constantFrom(TOC_20_MS, TOC_60_MS),
    fc.constantFrom(1, 80, 127, 128, 254, 255, 256, 510, 3000)
  )
  .map(([tocByte, size]) => new Uint8Array(size).fill(tocByte));

const streamArbitrary = fc.record<OpusStream>({
  channelCount: fc.constantFrom(1, 2),
  preSkipCount: fc.nat(312),
  endTrimCount: fc.nat(600),
  packets: fc.array(packetArbitrary, {
    minLength: 1,
    maxLength: 120,
    size: "max"
  })
});

function summarizeStream(stream: OpusStream) {
  return {
    channelCount: stream.channelCount,
    preSkipCount: stream.preSkipCount,
    packets: stream.packets.map(packet => packet.join())
  };
}

describe.each([
  ["Ogg", writeOggOpus, parseOggOpus],
  ["CAF", writeCafOpus, parseCafOpus]
])("%s", (_name, writeFile, parseFile) => {
  const file = writeFile({
    channelCount: 1,
    preSkipCount: 312,
    endTrimCount: 168,
    packets: [Uint8Array.of(TOC_20_MS, 1), Uint8Array.of(TOC_20_MS, 2, 3)]
  });

  test("a round trip keeps every packet", () => {
    fc.assert(
      fc.property(streamArbitrary, stream => {
        expect(summarizeStream(parseFile(writeFile(stream)))).toEqual(
          summarizeStream(stream)
        );
      }),
      PARAMETERS
    );
  });

  test("the duration excludes the trimmed samples", () => {
    expect(getDurationMs(parseFile(file))).toBe(30);
  });

  test.each([
    ["an empty", new Uint8Array()],
    ["a truncated", file.subarray(0, -1)],
    ["an HTML", new TextEncoder().encode("<html>".repeat(20))]
  ])("%s file is rejected", (_description, bytes) => {
    expect(() => parseFile(bytes)).toThrow(AudioFormatError);
  });

  test("a corrupted byte causes no error other than AudioFormatError", () => {
    const errorNames = new Set<unknown>();
    for (const index of file.keys()) {
      try {
        parseFile(file.slice().fill(0xff, index, index + 1));
      } catch (error) {
        errorNames.add(error instanceof Error && error.name);
      }
    }

    expect([...errorNames]).toEqual(["AudioFormatError"]);
  });
});

test.each([
  ["one 2.5 ms CELT frame", [0x80], 120],
  ["two 20 ms hybrid frames", [0x79], 1920],
  ["six 20 ms SILK frames", [0x4b, 0x86], 5760]
])("counts the samples of %s", (_description, bytes, expected) => {
  expect(countPacketSamples(Uint8Array.from(bytes))).toBe(expected);
});
