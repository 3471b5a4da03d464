import { FUZZ_TARGETS, fuzzTarget } from "./fuzzing";
import { SEED } from "./seed";

describe.each(FUZZ_TARGETS)("the parser of $name", target => {
  test("accepts its samples", async () => {
    for (const sample of target.samples)
      expect([sample, await target.parseInput(sample)]).toEqual([sample, true]);
  });

  test(`handles malformed input (seed ${SEED})`, () =>
    fuzzTarget(target, { runCount: 200, insertedLengths: [10, 400, 5000] }));
});
