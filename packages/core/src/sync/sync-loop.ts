import {
  fetchSync,
  getRetryDelayMs,
  hasErrorCode,
  hasStatus,
  isRequestError,
  TransportError,
  type MatrixClient,
  type SyncResponse
} from "../matrix";
import {
  createObservable,
  type Clock,
  type Logger,
  type MutableObservable,
  type Observable
} from "../runtime";
import type { SyncService, SyncStatus } from "./types";

/** `syncNow` or a change of connectivity ends this wait at once. */
const IDLE_WAIT_MS = 60 * 60 * 1000;
/** Twice the duration of a long poll. */
const MAX_SYNC_AGE_MS = 60_000;

interface SyncLoop extends Pick<SyncService, "status" | "syncNow"> {
  /** Syncs if the last sync is older than `MAX_SYNC_AGE_MS`, and rejects if that fails. */
  ensureRecentSync: () => Promise<void>;
}

interface SyncLoopDependencies {
  client: MatrixClient;
  syncToken: string | null;
  /** Must have stored `response.next_batch` when it resolves. */
  applyResponse: (
    response: SyncResponse,
    options: { isFirstSync: boolean }
  ) => Promise<void>;
  connectivity: Observable<boolean>;
  /** Set while the device is connected and the last sync succeeded. */
  isOnline: MutableObservable<boolean>;
  isForeground: Observable<boolean>;
  /** Set while the process may long-poll in the background. */
  keepsConnection: Observable<boolean>;
  clock: Clock;
  logger: Logger;
  signal: AbortSignal;
}

const LIVE: SyncStatus = { phase: "live" };
const OFFLINE: SyncStatus = { phase: "offline" };

function getFailureStatus(error: unknown, retryTs: number): SyncStatus {
  if (!isRequestError(error)) return { phase: "storageFailed" };
  if (hasStatus(error, 429)) return { phase: "rateLimited", retryTs };
  return {
    phase: hasErrorCode(error, "M_USER_LOCKED")
      ? "accountLocked"
      : "unreachable"
  };
}

/**
 * Long-polls until `signal` aborts. After any pause, the next request asks for an immediate
 * answer. In the background, unless `keepsConnection` is set, it syncs only on request.
 */
export function startSyncLoop(dependencies: SyncLoopDependencies): SyncLoop {
  const {
    client,
    applyResponse,
    connectivity,
    isOnline,
    clock,
    logger,
    signal
  } = dependencies;
  let since = dependencies.syncToken;
  const getCatchUpStatus = (): SyncStatus => ({
    phase: since ? "updating" : "initial"
  });
  const status = createObservable(getCatchUpStatus());

  /** Aborts the current request or the wait after it. */
  let attempt = new AbortController();
  let isCatchingUp = false;
  let failureCount = 0;
  let lastSyncTs = 0;
  /** Set during the delay of a 429, which nothing shortens. */
  let rateLimitStatus: SyncStatus | null = null;
  const syncNowResolvers: (() => void)[] = [];

  const pollConditions = [
    dependencies.isForeground,
    dependencies.keepsConnection
  ];
  const shouldPoll = () =>
    pollConditions.some(condition => condition.getValue());

  function setStatus(nextStatus: SyncStatus) {
    status.setValue(nextStatus);
    isOnline.setValue(nextStatus === LIVE);
  }

  /** Returns the delay before the next attempt. */
  async function attemptSync(isLongPoll: boolean): Promise<number> {
    if (!connectivity.getValue()) {
      setStatus(OFFLINE);
      return IDLE_WAIT_MS;
    }
    if (status.getValue() === OFFLINE) setStatus(getCatchUpStatus());

    try {
      const response = await fetchSync(client, {
        since,
        isLongPoll,
        signal: attempt.signal
      });
      await applyResponse(response, { isFirstSync: since === null });
      since = response.next_batch;
      lastSyncTs = clock.getTime();
      setStatus(connectivity.getValue() ? LIVE : OFFLINE);
      failureCount = 0;
      return 0;
    } catch (error) {
      if (attempt.signal.aborted) return 0;
      failureCount += 1;
      logger.warn("sync.failed", error, { failureCount });
      const delayMs = getRetryDelayMs(error, failureCount);
      // A phone drops its long-poll whenever it suspends the app or changes network.
      const isRoutineDrop =
        isLongPoll &&
        error instanceof TransportError &&
        error.reason === "connectionFailed";
      setStatus(
        isRoutineDrop
          ? getCatchUpStatus()
          : getFailureStatus(error, clock.getTime() + delayMs)
      );
      return delayMs;
    }
  }

  async function waitBeforeNextAttempt(delayMs: number) {
    isCatchingUp = false;
    if (status.getValue().phase === "rateLimited") {
      rateLimitStatus = status.getValue();
      await clock.waitFor(delayMs, signal);
      rateLimitStatus = null;
    } else if (delayMs > 0 && syncNowResolvers.length === 0) {
      await clock.waitFor(delayMs, attempt.signal);
    }
  }

  async function runLoop() {
    while (!signal.aborted) {
      attempt = new AbortController();
      // A syncNow call during this attempt is answered by the next one.
      const resolvers = syncNowResolvers.splice(0);
      const isLongPoll =
        status.getValue() === LIVE && resolvers.length === 0 && shouldPoll();
      isCatchingUp = !isLongPoll;
      const delayMs = await attemptSync(isLongPoll);
      for (const resolve of resolvers) resolve();
      await waitBeforeNextAttempt(shouldPoll() ? delayMs : IDLE_WAIT_MS);
    }
    for (const resolve of syncNowResolvers) resolve();
  }

  function syncNow() {
    return new Promise<void>(resolve => {
      if (signal.aborted) return resolve();
      syncNowResolvers.push(resolve);
      if (!isCatchingUp) attempt.abort();
    });
  }

  async function ensureRecentSync() {
    const minSyncTs = clock.getTime() - MAX_SYNC_AGE_MS;
    if (lastSyncTs < minSyncTs) await syncNow();
    if (lastSyncTs < minSyncTs)
      throw new TransportError(
        `No sync has succeeded within ${MAX_SYNC_AGE_MS} ms`
      );
  }

  const subscriptions = [
    ...pollConditions.map(condition =>
      condition.subscribe(isMet => {
        if (isMet && !isCatchingUp) void syncNow();
      })
    ),
    connectivity.subscribe(isConnected => {
      if (!isConnected) setStatus(OFFLINE);
      else if (rateLimitStatus) setStatus(rateLimitStatus);
      attempt.abort();
    })
  ];
  signal.addEventListener("abort", () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    attempt.abort();
  });
  void runLoop();

  return { status, syncNow, ensureRecentSync };
}
