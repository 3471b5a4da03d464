import {
  getDurationMs,
  parseCafOpus,
  parseOggOpus,
  writeCafOpus,
  writeOggOpus
} from "@sheaf/core/audio";
import { convertAudio, runFfmpeg } from "./ffmpeg";

const DURATION_MS = 3330;
const NOISE_INPUT = `-f lavfi -i anoisesrc=seed=1:duration=${DURATION_MS / 1000}`;

const decodeSamples = (file: Uint8Array) => convertAudio(file, "-f s16le");

describe.each([
  ["20 ms packets", "-b:a 32k"],
  [
    "120 ms packets at 16 kHz",
    "-ar 16000 -b:a 16k -application voip -frame_duration 120"
  ],
  ["a constant bit rate", "-b:a 32k -vbr off"],
  ["stereo packets of many segments", "-ac 2 -b:a 400k -frame_duration 60"]
])("Opus with %s", (_description, encoderOptions) => {
  const original = runFfmpeg(
    `${NOISE_INPUT} -c:a libopus ${encoderOptions} -f ogg`
  );
  const expectedSamples = decodeSamples(original);
  const stream = parseOggOpus(original);

  test("has the duration of ffmpeg's input", () => {
    expect(getDurationMs(stream)).toBe(DURATION_MS);
  });

  test("decodes to the same samples from our Ogg file", () => {
    expect(decodeSamples(writeOggOpus(stream)).equals(expectedSamples)).toBe(
      true
    );
  });

  test("has the same packets when ffmpeg reads our CAF file", () => {
    const packets = convertAudio(
      writeCafOpus(stream),
      "-map 0 -c copy -f data"
    );

    expect(packets.equals(Buffer.concat(stream.packets))).toBe(true);
  });
});

describe.each(["on", "off"])("a mono recording with -vbr %s", vbrMode => {
  const original = runFfmpeg(
    `${NOISE_INPUT} -c:a libopus -b:a 32k -vbr ${vbrMode} -f ogg`
  );
  const expectedSamples = decodeSamples(original);

  // ffmpeg can ignore a CAF file's priming and remainder, which leaves extra samples at both ends.
  test("decodes after we remux ffmpeg's CAF to Ogg", () => {
    const file = writeOggOpus(
      parseCafOpus(convertAudio(original, "-c copy -f caf"))
    );

    expect(decodeSamples(file).includes(expectedSamples)).toBe(true);
  });

  test("decodes after we remux ffmpeg's Ogg to CAF", () => {
    const file = writeCafOpus(parseOggOpus(original));

    expect(decodeSamples(file).includes(expectedSamples)).toBe(true);
  });
});

test("Ogg Vorbis is rejected", () => {
  const file = runFfmpeg(`${NOISE_INPUT} -c:a libvorbis -f ogg`);

  expect(() => parseOggOpus(file)).toThrow("not Opus");
});
