import { applySkinTone, isLargeEmojiText } from "./emoji";

test.each([
  ["👍", true],
  ["👨‍👩‍👧‍👦 🇵🇹 👍🏽", true],
  ["😂😂😂😂", false],
  ["ok 👍", false],
  ["123", false],
  ["", false]
])("isLargeEmojiText(%j) is %j", (text, expected) => {
  expect(isLargeEmojiText(text)).toBe(expected);
});

test.each([
  ["👍", "👍🏽"],
  ["✌️", "✌🏽"],
  ["👩‍🚀", "👩🏽‍🚀"],
  ["❤️", "❤️"],
  ["👨‍👩‍👧", "👨‍👩‍👧"]
])("%s with a skin tone is %s", (emoji, expected) => {
  expect(applySkinTone(emoji, "🏽")).toBe(expected);
});
