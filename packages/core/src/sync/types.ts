import type { Observable } from "../runtime";

export type SyncStatus =
  /** No sync has completed on this device yet. */
  | { phase: "initial" }
  /** Fetching what arrived since the last sync. */
  | { phase: "updating" }
  | { phase: "live" }
  /** The device has no connection. */
  | { phase: "offline" }
  /** The device is connected, but the last sync failed. */
  | { phase: "unreachable" }
  /** The last response could not be stored, as on a full disk. */
  | { phase: "storageFailed" }
  | { phase: "rateLimited"; retryTs: number }
  /** The homeserver's administrator has locked the account. */
  | { phase: "accountLocked" };

export interface SyncService {
  status: Observable<SyncStatus>;
  /** Syncs now, skipping any backoff. Resolves when that attempt has succeeded or failed. */
  syncNow(): Promise<void>;
  /**
   * Pages back through the thread's rooms until its newest `messageCount`
   * messages are stored without a gap. Makes no request if they already are.
   * With `aroundEventId`, the count starts at the page around that message.
   */
  fetchHistory(
    threadId: string,
    messageCount: number,
    aroundEventId?: string
  ): Promise<void>;
}
