import { runInNewContext } from "node:vm";
import { decodeValue, encodeValue } from "./value-encoding";

test("a JSON value survives the round trip", () => {
  const value = {
    text: "Grüße\0\ud83c",
    bytes: [0, 255],
    isShared: false,
    parent: null
  };

  expect(decodeValue(encodeValue(value))).toEqual(value);
});

test("an object from another realm is accepted", () => {
  expect(encodeValue(runInNewContext("({ bytes: [1] })"))).toBe(
    '{"bytes":[1]}'
  );
});

test.each([
  ["Uint8Array", new Uint8Array(1)],
  ["Map", new Map()],
  ["Date", new Date(0)],
  ["Number", Infinity]
])("a nested %s that JSON would alter is rejected", (typeName, value) => {
  expect(() => encodeValue({ values: [value] })).toThrow(
    `[object ${typeName}]`
  );
});
