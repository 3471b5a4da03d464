import { parseVoiceMetadata } from "./waveform";

test.each([
  ["is scaled by its maximum", [0, 64, 128, 256], [0, 0.25, 0.5, 1]],
  ["is averaged if long", [0, 2, 4, 4, 1, 3, 0, 0], [0.25, 1, 0.5, 0]],
  ["is stretched if short", [1, 2], [0.5, 0.5, 1, 1]],
  ["is flat if missing", undefined, [0, 0, 0, 0]],
  ["is flat if it is not an array", "loud", [0, 0, 0, 0]],
  ["has 0 for an invalid value", [-5, "9", null, 3], [0, 0, 0, 1]]
])("a waveform %s", (_description, waveform, expected) => {
  const content = { "org.matrix.msc1767.audio": { waveform } };

  expect(parseVoiceMetadata(content, 4).levels).toEqual(expected);
});
