import { isRightToLeft } from "./text-direction";

test.each([
  ["👏 6 في Café Luna", true],
  ["שלום", true],
  ["She wrote مرحبا", false],
  ["123", false]
])("isRightToLeft(%j) is %j", (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});
