import {
  SCREEN_READ_DELAY_MS,
  type Clock,
  type Logger,
  type Observable
} from "../runtime";
import { getRetryDelayMs } from "./errors";

export interface OnlineJob {
  /** Runs the job as soon as the app is online. Requests during a run cause one more run. */
  requestRun: () => void;
  /** Like `requestRun`, but after `SCREEN_READ_DELAY_MS`. */
  requestDeferredRun: () => void;
}

/** `run` reads its pending work from the database, so it can be repeated at any time. */
export type OnlineJobFactory = (
  name: string,
  run: () => Promise<void>
) => OnlineJob;

interface OnlineJobDependencies {
  isOnline: Observable<boolean>;
  clock: Clock;
  logger: Logger;
  signal: AbortSignal;
}

/**
 * A job never overlaps itself, runs whenever the app comes online, and is
 * repeated after a failure: with backoff, or after the delay of a 429.
 */
export function createOnlineJobFactory({
  isOnline,
  clock,
  logger,
  signal
}: OnlineJobDependencies): OnlineJobFactory {
  return (name, run) => {
    let isRequested = false;
    let isRunning = false;

    async function runWhileRequested() {
      isRunning = true;
      let failureCount = 0;
      while (isRequested && isOnline.getValue() && !signal.aborted) {
        isRequested = false;
        try {
          await run();
          failureCount = 0;
        } catch (error) {
          if (signal.aborted) break;
          isRequested = true;
          failureCount += 1;
          logger.warn(`${name}.failed`, error, { failureCount });
          await clock.waitFor(getRetryDelayMs(error, failureCount), signal);
        }
      }
      isRunning = false;
    }

    function requestRun() {
      isRequested = true;
      if (!isRunning) void runWhileRequested();
    }

    function requestDeferredRun() {
      void clock.waitFor(SCREEN_READ_DELAY_MS).then(requestRun);
    }

    isOnline.subscribe(requestRun);
    return { requestRun, requestDeferredRun };
  };
}
