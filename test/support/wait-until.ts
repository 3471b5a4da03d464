import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 10;

/** Repeats `check` until it stops throwing, and returns its result. Rethrows after `timeoutMs`. */
export async function waitUntil<Result>(
  check: () => Result | Promise<Result>,
  timeoutMs = 20_000
): Promise<Result> {
  const deadlineTs = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadlineTs) throw error;
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
