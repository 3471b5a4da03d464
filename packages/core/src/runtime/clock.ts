/** Background work waits about one frame after a commit, so that the screens read it first. */
export const SCREEN_READ_DELAY_MS = 20;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
  /** Resolves after `durationMs`, or as soon as `signal` aborts. Never rejects. */
  waitFor(durationMs: number, signal?: AbortSignal): Promise<void>;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  waitFor: (durationMs, signal) =>
    new Promise(resolve => {
      const endWait = () => {
        clearTimeout(timer);
        signal?.removeEventListener("abort", endWait);
        resolve();
      };
      const timer = setTimeout(endWait, signal?.aborted ? 0 : durationMs);
      signal?.addEventListener("abort", endWait);
    })
};
