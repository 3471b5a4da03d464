import { hasStatus, isTokenRejected } from "../matrix";
import type { OutboxEntry } from "./outbox-entries";

const MAX_FAILURE_COUNT = 3;
const DEDUPLICATION_WINDOW_MS = 24 * 60 * 60 * 1000;

/** The homeserver deduplicates a `txnId` only for the same device and for 24 hours. */
export function canAttemptWithoutDuplicate(
  entry: Pick<OutboxEntry, "firstAttemptTs" | "attemptDeviceId">,
  deviceId: string,
  nowTs: number
): boolean {
  if (entry.firstAttemptTs === null) return true;
  return (
    entry.attemptDeviceId === deviceId &&
    nowTs - entry.firstAttemptTs < DEDUPLICATION_WINDOW_MS
  );
}

/** The changes to `entry`, given as it was before the attempt, after that attempt ended in `error`. */
export function getChangesAfterError(
  entry: OutboxEntry,
  error: unknown
): Partial<OutboxEntry> {
  // The homeserver did not look at the event, so the attempt does not count.
  if (hasStatus(error, 429) || isTokenRejected(error)) {
    return { sendState: "queued", firstAttemptTs: entry.firstAttemptTs };
  }
  const failureCount = entry.failureCount + 1;
  return {
    sendState: failureCount < MAX_FAILURE_COUNT ? "queued" : "failed",
    failureCount
  };
}
