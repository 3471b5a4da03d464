import type { Clock } from "../runtime";
import type { Reader, Store } from "./store";

interface WaitDependencies {
  store: Store;
  clock: Clock;
  signal: AbortSignal;
}

/**
 * Repeats `readValue` after each change until it returns a value. Resolves with
 * undefined after `timeoutMs`, or once `signal` aborts.
 */
export async function waitForStoredValue<Value>(
  { store, clock, signal }: WaitDependencies,
  readValue: (reader: Reader) => Promise<Value | undefined>,
  timeoutMs: number
): Promise<Value | undefined> {
  const deadlineTs = clock.getTime() + timeoutMs;
  while (!signal.aborted) {
    const wait = new AbortController();
    const endWait = () => wait.abort();
    const unsubscribe = store.changes.subscribe(endWait);
    signal.addEventListener("abort", endWait);
    try {
      const value = await store.read(readValue);
      const remainingMs = deadlineTs - clock.getTime();
      if (value !== undefined || remainingMs <= 0) return value;
      await clock.waitFor(remainingMs, wait.signal);
    } finally {
      unsubscribe();
      signal.removeEventListener("abort", endWait);
    }
  }
  return undefined;
}
