import { getAvatarInitial } from "./avatar-placeholder";

test.each([
  ["ana keller", "A"],
  ["🌻 Mira", "M"],
  ["@jonas:example.org", "J"],
  ["e\u0301mile", "E\u0301"],
  ["𠮷田", "𠮷"],
  ["+49 155 5000 0001", null],
  ["", null]
])("the initial of %j is %j", (name, expected) => {
  expect(getAvatarInitial(name)).toBe(expected);
});
