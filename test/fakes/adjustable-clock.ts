import { systemClock, type Clock } from "@sheaf/core/runtime";

export interface AdjustableClock extends Clock {
  /** Moves the time forward, and ends every wait that is then due. */
  advanceTime(durationMs: number): void;
}

/** Runs in real time, so that HTTP works, but lets a test skip ahead. */
export function createAdjustableClock(): AdjustableClock {
  const pendingWaits = new Set<AbortController>();
  let offsetMs = 0;
  const getTime = () => systemClock.getTime() + offsetMs;

  return {
    getTime,
    async waitFor(durationMs, signal) {
      const dueTs = getTime() + durationMs;
      do {
        const wait = new AbortController();
        const abortWait = () => wait.abort();
        if (signal?.aborted) return;
        pendingWaits.add(wait);
        signal?.addEventListener("abort", abortWait);
        await systemClock.waitFor(Math.max(0, dueTs - getTime()), wait.signal);
        signal?.removeEventListener("abort", abortWait);
        pendingWaits.delete(wait);
      } while (getTime() < dueTs);
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
      for (const wait of pendingWaits) wait.abort();
    }
  };
}
