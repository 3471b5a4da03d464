import fc from "fast-check";
import { encodeKey, encodeOptionalKey } from "./key-encoding";

type Key = number | string | Key[];

function compareValues<Value>(left: Value, right: Value): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** "Compare two keys" from the IndexedDB specification. */
function compareKeys(left: Key, right: Key): number {
  if (Array.isArray(left) && Array.isArray(right)) {
    const orders = left
      .slice(0, right.length)
      .map((key, index) => compareKeys(key, right[index]!));
    return (
      orders.find(order => order !== 0) ??
      compareValues(left.length, right.length)
    );
  }
  const typeOrder = ["number", "string", "object"];
  return (
    compareValues(
      typeOrder.indexOf(typeof left),
      typeOrder.indexOf(typeof right)
    ) || compareValues(left, right)
  );
}

const boundaryCodeUnits = [
  "\0",
  "\u001d",
  "!",
  '"',
  "#",
  "a",
  "}",
  "~",
  "é",
  "\ud83c",
  "\uffff"
];
const { key: keyArbitrary } = fc.letrec<{ key: Key }>(tie => ({
  key: fc.oneof(
    { maxDepth: 2 },
    fc.string({ unit: fc.constantFrom(...boundaryCodeUnits), maxLength: 3 }),
    fc.double({ noNaN: true }),
    fc.array(tie("key"), { maxLength: 3 })
  )
}));

test("encoded keys sort in IndexedDB's key order", () => {
  fc.assert(
    fc.property(keyArbitrary, keyArbitrary, (left, right) => {
      expect(compareValues(encodeKey(left), encodeKey(right))).toBe(
        compareKeys(left, right)
      );
    }),
    { seed: 1, numRuns: 2000, examples: [[0, -0]] }
  );
});

test("encoded keys are printable ASCII", () => {
  fc.assert(
    fc.property(keyArbitrary, key => {
      expect(encodeKey(key)).toMatch(/^[!-~]+$/);
    }),
    { seed: 1 }
  );
});

test.each([[undefined], [null], [true], [NaN], [{}], [["a", undefined]]])(
  "%p is not a key",
  value => {
    expect(encodeOptionalKey(value)).toBeNull();
  }
);
