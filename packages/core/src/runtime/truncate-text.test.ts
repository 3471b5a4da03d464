import { truncateText } from "./truncate-text";

test.each([
  ["abc", "abc"],
  ["abcd", "abc…"],
  ["👍👍👍", "👍👍👍"],
  ["a👍👍👍", "a👍👍…"]
])("%j is limited to three code points as %j", (text, expected) => {
  expect(truncateText(text, 3)).toBe(expected);
});
