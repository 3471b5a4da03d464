import { TimeTooEarlyError } from "./errors";

const MINUTE_MS = 60_000;
const MIN_LEAD_TIME_MS = MINUTE_MS;
const MIN_RETRY_DELAY_MS = MINUTE_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** A message that reaches the homeserver later than this after its time counts as late. */
export const MAX_ON_TIME_DELAY_MS = MINUTE_MS;

export const SNOOZE_DURATION_MS = 60 * MINUTE_MS;

export function hasMinimumLeadTime(ts: number, nowTs: number): boolean {
  return ts >= nowTs + MIN_LEAD_TIME_MS;
}

export function assertMinimumLeadTime(ts: number, nowTs: number): void {
  if (!hasMinimumLeadTime(ts, nowTs))
    throw new TimeTooEarlyError(
      `ts ${ts} is less than ${MIN_LEAD_TIME_MS} ms after nowTs ${nowTs}`
    );
}

/** An overdue message waits as long again as it has waited so far, which doubles each delay. */
function getAttemptTs(sendAt: number, nowTs: number): number {
  if (sendAt > nowTs) return sendAt;
  const delayMs = Math.max(nowTs - sendAt, MIN_RETRY_DELAY_MS);
  return nowTs + Math.min(delayMs, MAX_RETRY_DELAY_MS);
}

/** The time of the next attempt at any of the unsent messages that are due at `sendTimes`. */
export function selectWakeTs(
  sendTimes: readonly number[],
  nowTs: number
): number | null {
  if (sendTimes.length === 0) return null;
  return Math.min(...sendTimes.map(sendAt => getAttemptTs(sendAt, nowTs)));
}
