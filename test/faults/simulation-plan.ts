import fc from "fast-check";
import { CHAT_COUNT } from "./chats";

/** After this many failures the outbox marks a message as failed, and sends later ones before it. */
export const MAX_SEND_ATTEMPTS = 3;

export const FAULT_KINDS = [
  "droppedRequest",
  "lostResponse",
  "connectionReset",
  "rateLimit",
  "internalError",
  "sendOutage",
  "duplicatedSync",
  "offline",
  "fullDisk",
  "restart"
] as const;

export interface Fault {
  kind: (typeof FAULT_KINDS)[number];
  /** The requests that a request fault affects. */
  path: string;
  /** The number of 429 responses, duplicated syncs or failed writes. */
  size: number;
}

export interface PlannedMessage {
  chatIndex: number;
  isOutbound: boolean;
  text: string;
}

/** The faults are injected first, and then the messages are sent concurrently. */
interface Step {
  faults: Fault[];
  messages: PlannedMessage[];
}

/** Each chat has one sender in a round, so the plan determines the order in every room. */
export type Round = Step[];

interface PlanOptions {
  seed: number;
  minMessageCount: number;
  /** The most messages that one chat gets in a round. */
  maxBurstLength: number;
  /** Applies instead to messages received offline. Above the timeline limit of a sync, it leaves a gap. */
  offlineBurstLength: number;
}

interface Burst {
  isOutbound: boolean;
  length: number;
}

interface RoundParameters {
  bursts: Burst[];
  firstFault: Fault;
  secondFault: Fault;
  secondFaultPosition: number;
}

const faultArbitrary = fc.record({
  kind: fc.constantFrom(...FAULT_KINDS),
  path: fc.constantFrom("/send/", "/sync", "/messages", "/sendToDevice/"),
  size: fc.integer({ min: 1, max: 8 })
});

function createRoundArbitrary(
  maxBurstLength: number
): fc.Arbitrary<RoundParameters> {
  const burstArbitrary = fc.record({
    isOutbound: fc.boolean(),
    length: fc.integer({
      min: Math.ceil(maxBurstLength / 2),
      max: maxBurstLength
    })
  });
  return fc.record({
    bursts: fc.array(burstArbitrary, {
      minLength: CHAT_COUNT,
      maxLength: CHAT_COUNT
    }),
    firstFault: faultArbitrary,
    secondFault: faultArbitrary,
    secondFaultPosition: fc.nat()
  });
}

function getBurstLength(
  { isOutbound, length }: Burst,
  faultKinds: Fault["kind"][],
  offlineBurstLength: number
): number {
  // Only an outage reaches MAX_SEND_ATTEMPTS. The user then retries before writing more.
  if (isOutbound) return faultKinds.includes("sendOutage") ? 1 : length;
  return faultKinds.includes("offline") ? offlineBurstLength : length;
}

/** Changes `parameters` so that the first fault fires, whatever the timing of requests. */
function forceFirstFault(parameters: RoundParameters) {
  const { bursts, firstFault } = parameters;
  if (firstFault.kind === "offline") {
    bursts[0]!.isOutbound = false;
    // A later duplicated sync would deliver a part of the burst, which could leave no gap.
    parameters.secondFaultPosition = 0;
    return;
  }
  // Sending a message takes a request to this path, and more write statements than this size.
  bursts[0]!.isOutbound = true;
  firstFault.path = "/send/";
  firstFault.size = 3;
}

function createRound(
  seed: number,
  roundIndex: number,
  { maxBurstLength, offlineBurstLength }: PlanOptions
): Round {
  const parameters = fc.sample(
    fc.noBias(createRoundArbitrary(maxBurstLength)),
    { seed, numRuns: 1 }
  )[0]!;
  // Cycling the first fault puts every kind into a short plan too.
  parameters.firstFault.kind = FAULT_KINDS[roundIndex % FAULT_KINDS.length]!;
  if (roundIndex < FAULT_KINDS.length) forceFirstFault(parameters);
  const { bursts, firstFault, secondFault, secondFaultPosition } = parameters;
  const faultKinds = [firstFault.kind, secondFault.kind];

  const steps: Step[] = [];
  for (const [chatIndex, burst] of bursts.entries()) {
    const burstLength = getBurstLength(burst, faultKinds, offlineBurstLength);
    for (let index = 0; index < burstLength; index++) {
      const step = (steps[index] ??= { faults: [], messages: [] });
      step.messages.push({
        chatIndex,
        isOutbound: burst.isOutbound,
        text: `Chat ${chatIndex}, round ${roundIndex}, message ${index}`
      });
    }
  }
  steps[0]?.faults.push(firstFault);
  steps[secondFaultPosition % steps.length]?.faults.push(secondFault);
  return steps;
}

/** Rounds of two faults each, with every kind of fault and at least `minMessageCount` messages. */
export function createPlan(options: PlanOptions): Round[] {
  const { seed, minMessageCount } = options;
  const roundSeeds = fc.sample(fc.noBias(fc.integer()), {
    seed,
    numRuns: minMessageCount
  });
  const rounds: Round[] = [];
  let messageCount = 0;
  for (const roundSeed of roundSeeds) {
    if (messageCount >= minMessageCount && rounds.length >= FAULT_KINDS.length)
      break;
    const round = createRound(roundSeed, rounds.length, options);
    rounds.push(round);
    messageCount += round.flatMap(step => step.messages).length;
  }
  return rounds;
}
