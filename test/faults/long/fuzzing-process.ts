// Child process of parsers.test.ts. Its one argument is the name of a target.
import assert from "node:assert/strict";
import { FUZZ_TARGETS, fuzzTarget } from "../fuzzing";

/** CPU time, which the load on the machine hardly changes. */
const MAX_INPUT_CPU_MS = 5000;
/** Unlike the limit of the heap, this also covers typed arrays. */
const MAX_RESIDENT_KIB = 1024 * 1024;

async function runFuzzer(targetName: string | undefined) {
  const target = FUZZ_TARGETS.find(({ name }) => name === targetName);
  assert.ok(target, `No target is named ${targetName}`);

  const parseInput = async (input: string) => {
    const startUsage = process.cpuUsage();
    const isAccepted = await target.parseInput(input);
    const cpuMs = process.cpuUsage(startUsage).user / 1000;
    const { maxRSS } = process.resourceUsage();
    assert.ok(
      cpuMs < MAX_INPUT_CPU_MS,
      `One input took ${cpuMs} ms of CPU time`
    );
    assert.ok(maxRSS < MAX_RESIDENT_KIB, `The process took ${maxRSS} KiB`);
    return isAccepted;
  };

  await fuzzTarget(
    { ...target, parseInput },
    { runCount: 5000, insertedLengths: [4, 30, 400] }
  );
  await fuzzTarget(
    { ...target, parseInput },
    {
      runCount: 200,
      insertedLengths: [3000, 15_000, 60_000, 250_000, 2_000_000]
    }
  );
}

void runFuzzer(process.argv[2]);
