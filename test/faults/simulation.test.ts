import { SEED } from "./seed";
import { runWithFaults, runWithoutFaults } from "./simulation";
import { createPlan } from "./simulation-plan";

// On an overloaded machine, the two runs come close to the default timeout.
jest.setTimeout(300_000);

test(`faults do not change the outcome of a short exchange (seed ${SEED})`, async () => {
  const rounds = createPlan({
    seed: SEED,
    minMessageCount: 100,
    maxBurstLength: 2,
    offlineBurstLength: 22
  });

  expect(await runWithFaults(rounds)).toEqual(await runWithoutFaults(rounds));
});
