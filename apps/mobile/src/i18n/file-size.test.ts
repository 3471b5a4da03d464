import { formatFileSize } from "./file-size";

test.each([
  [0, "0 B"],
  [1536, "1.5 KB"],
  [250_000, "244 KB"],
  [50 * 1024 * 1024, "50 MB"]
])("formats %i bytes as %s", (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
