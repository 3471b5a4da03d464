import { getRetryDelayMs, hasStatus } from "../matrix";
import type { BridgeDependencies } from "./dependencies";

const MAX_ATTEMPT_COUNT = 5;

/** Repeats `sendRequest` after the delay of each 429, which a few commands in a row can cause. */
export async function retryAfterRateLimit<Response>(
  { clock, signal }: Pick<BridgeDependencies, "clock" | "signal">,
  sendRequest: () => Promise<Response>
): Promise<Response> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await sendRequest();
    } catch (error) {
      if (!hasStatus(error, 429) || attemptCount === MAX_ATTEMPT_COUNT)
        throw error;
      await clock.waitFor(getRetryDelayMs(error, attemptCount), signal);
    }
  }
}
