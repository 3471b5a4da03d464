import { SEED } from "../seed";
import { runWithFaults, runWithoutFaults } from "../simulation";
import { createPlan } from "../simulation-plan";

test(`faults do not change the outcome of 10,000 messages (seed ${SEED})`, async () => {
  const rounds = createPlan({
    seed: SEED,
    minMessageCount: 10_000,
    maxBurstLength: 6,
    offlineBurstLength: 300
  });

  expect(await runWithFaults(rounds)).toEqual(await runWithoutFaults(rounds));
});
