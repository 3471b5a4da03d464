import { z } from "zod";

/** A token covers every change up to and including its position. */
export function formatToken(position: number): string {
  return `s${position}`;
}

export const tokenSchema = z
  .string()
  .regex(/^s\d+$/)
  .transform(token => Number(token.slice(1)));

/** Numbers every change on the server and wakes the long-polls. */
export class Stream {
  position = 0;
  private readonly waiters = new Set<(hasChanged: boolean) => void>();

  /** Returns the position of a new change. Waiters resume after the caller has stored it. */
  advance(): number {
    this.waiters.forEach(resumeWaiter => resumeWaiter(true));
    return ++this.position;
  }

  /** Resolves with false if `signal` aborts or `releaseWaiters` is called first. */
  waitForChange(signal: AbortSignal): Promise<boolean> {
    if (signal.aborted) return Promise.resolve(false);
    return new Promise(resolve => {
      const handleAbort = () => resumeWaiter(false);
      const resumeWaiter = (hasChanged: boolean) => {
        this.waiters.delete(resumeWaiter);
        signal.removeEventListener("abort", handleAbort);
        resolve(hasChanged);
      };
      this.waiters.add(resumeWaiter);
      signal.addEventListener("abort", handleAbort);
    });
  }

  releaseWaiters(): void {
    this.waiters.forEach(resumeWaiter => resumeWaiter(false));
  }
}
