import fc from "fast-check";
import { SEED } from "../seed";

/** A parser under test. Binary input is a Latin-1 string. */
export interface FuzzTarget {
  name: string;
  /** Valid inputs, from which the fuzzer derives the others. */
  samples: string[];
  /** Parts of the syntax, which the fuzzer inserts and repeats. */
  tokens: string[];
  /** Returns whether the parser accepted `input`. Throws on an unexpected error or an invalid result. */
  parseInput: (input: string) => boolean | Promise<boolean>;
}

interface Mutation {
  index: number;
  deleteCount: number;
  /** A number repeats that many of the input's own characters. */
  fragment: string | number;
  insertedLength: number;
}

const COMMON_TOKENS = [..." \n\0\xff\ud800\u202e\u0301a09-.%/"];

function applyMutation(input: string, mutation: Mutation): string {
  const { deleteCount, fragment, insertedLength } = mutation;
  const start = mutation.index % (input.length + 1);
  const text =
    typeof fragment === "string"
      ? fragment
      : input.slice(start, start + fragment);
  const repeatCount = Math.ceil(insertedLength / Math.max(1, text.length));
  return (
    input.slice(0, start) +
    text.repeat(repeatCount) +
    input.slice(start + deleteCount)
  );
}

function createMutationArbitrary(
  tokens: string[],
  insertedLengths: number[]
): fc.Arbitrary<Mutation> {
  return fc.record({
    // Headers matter most, so small indexes are frequent.
    index: fc.oneof(fc.nat(64), fc.nat()),
    deleteCount: fc.constantFrom(0, 0, 0, 1, 4, Infinity),
    fragment: fc.oneof(
      { weight: 3, arbitrary: fc.constantFrom(...tokens) },
      fc.constantFrom(...COMMON_TOKENS),
      fc.string({ unit: "binary", minLength: 1, maxLength: 4 }),
      fc.integer({ min: 1, max: 32 })
    ),
    insertedLength: fc.constantFrom(0, 1, 1, ...insertedLengths)
  });
}

interface FuzzOptions {
  runCount: number;
  /** The lengths to which a mutation repeats its fragment. */
  insertedLengths: number[];
}

/** Rejects with the first mutations of a sample for which `parseInput` throws. */
export function fuzzTarget(
  { samples, tokens, parseInput }: FuzzTarget,
  { runCount, insertedLengths }: FuzzOptions
): Promise<void> {
  return fc.assert(
    fc.asyncProperty(
      fc.nat(samples.length - 1),
      fc.array(createMutationArbitrary(tokens, insertedLengths), {
        minLength: 1,
        maxLength: 3
      }),
      async (sampleIndex, mutations) => {
        await parseInput(
          mutations.reduce(applyMutation, samples[sampleIndex]!)
        );
      }
    ),
    // Shrinking would repeat a slow input many times.
    { seed: SEED, numRuns: runCount, unbiased: true, endOnFailure: true }
  );
}
