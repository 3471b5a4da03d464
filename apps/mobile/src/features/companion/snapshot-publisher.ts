import {
  createEmptySnapshot,
  type Snapshot,
  type SnapshotDetail
} from "@sheaf/core/companion";
import { createTaskQueue, type Observable } from "@sheaf/core/runtime";
import type { CorePlatform, Session, SessionState } from "@sheaf/core/session";
import { snapshotFormatter } from "./snapshot-formatter";

/** Lets the screens read a change first, and turns a burst of changes into one snapshot. */
const PUBLISH_DELAY_MS = 1000;

const SNAPSHOT_TOPICS = ["inbox", "thread", "bridges"] as const;

export interface SnapshotPublisher {
  /** Resolves once the widgets and the watch reflect every write before the call. Never rejects. */
  publishSnapshot(): Promise<void>;
  /** Like `publishSnapshot`, but sends the watch an unchanged snapshot too. */
  resendToWatch(): Promise<void>;
}

/** Keeps the widgets and the watch current, through every session of the process. */
export function startSnapshotPublisher(
  { widgets, watch, isForeground, clock, logger }: CorePlatform,
  sessionState: Observable<SessionState>,
  isAppLockEnabled: Observable<boolean>
): SnapshotPublisher {
  const enqueueTask = createTaskQueue();
  let queuedUpdate: Promise<void> | null = null;
  let pendingDelay: AbortController | null = null;
  let lastWidgetJson: string | null = null;
  let lastWatchJson: string | null = null;
  let isWatchUpdateDue = false;

  function getDetail({ preferences }: Session): SnapshotDetail {
    if (isAppLockEnabled.getValue()) return "count";
    return preferences.getValue().showsNotificationText ? "text" : "names";
  }

  async function createSnapshot(state: SessionState, hasWatchApp: boolean) {
    if (state.status === "unavailable") return createEmptySnapshot("error");
    if (state.status !== "signedIn") return createEmptySnapshot("signedOut");
    try {
      return await state.session.companion.createSnapshot({
        formatter: snapshotFormatter,
        detail: getDetail(state.session),
        includesRecentThreads: hasWatchApp
      });
    } catch (error) {
      logger.warn("companion.readFailed", error);
      return createEmptySnapshot("error");
    }
  }

  function updateWatch(snapshot: Snapshot) {
    const json = JSON.stringify(snapshot);
    if (json !== lastWatchJson) watch?.sendSnapshot(snapshot);
    lastWatchJson = json;
  }

  async function updateWidgets(snapshot: Snapshot) {
    const json = JSON.stringify(snapshot);
    if (json !== lastWidgetJson) await widgets.showSnapshot(snapshot);
    lastWidgetJson = json;
  }

  async function updateTargets() {
    queuedUpdate = null;
    const state = sessionState.getValue();
    if (state.status === "loading") return;
    const includesWatch = isWatchUpdateDue;
    isWatchUpdateDue = false;
    const hasWatchApp = includesWatch && Boolean(await watch?.isAppInstalled());
    const snapshot = await createSnapshot(state, hasWatchApp);
    // The next state has queued its own update.
    if (state !== sessionState.getValue()) return;
    // The system keeps the last snapshot for a watch app that is installed again.
    if (includesWatch)
      updateWatch(hasWatchApp ? snapshot : createEmptySnapshot("loading"));
    await updateWidgets({ ...snapshot, recentThreads: [] });
  }

  function queueUpdate() {
    pendingDelay?.abort();
    pendingDelay = null;
    queuedUpdate ??= enqueueTask(updateTargets).catch(error =>
      logger.warn("companion.publishFailed", error)
    );
    return queuedUpdate;
  }

  function publishSnapshot() {
    isWatchUpdateDue = true;
    return queueUpdate();
  }

  /** Reading the watch's messages would slow the screens, and leaving the app updates the watch anyway. */
  async function canDeferWatchUpdate() {
    return isForeground.getValue() && !(await watch?.isAppOpen());
  }

  async function publishAfterDelay(session: Session) {
    const state = sessionState.getValue();
    const isOpen = state.status === "signedIn" && state.session === session;
    if (!isOpen || pendingDelay) return;
    pendingDelay = new AbortController();
    const { signal } = pendingDelay;
    await clock.waitFor(PUBLISH_DELAY_MS, signal);
    if (signal.aborted) return;
    if (await canDeferWatchUpdate()) await queueUpdate();
    else await publishSnapshot();
  }

  sessionState.subscribe(state => {
    if (state.status !== "signedIn") return void publishSnapshot();
    const { session } = state;
    session.changes.subscribe(changeSet => {
      if (SNAPSHOT_TOPICS.some(topic => changeSet.has(topic)))
        void publishAfterDelay(session);
    });
    session.sync.status.subscribe(() => void publishAfterDelay(session));
    session.preferences.subscribe(() => void publishSnapshot());
    void publishAfterDelay(session);
  });
  isAppLockEnabled.subscribe(() => void publishSnapshot());
  isForeground.subscribe(isOnScreen => {
    // Timers stop in the background, just as the widgets come into view.
    if (!isOnScreen) void publishSnapshot();
  });

  return {
    publishSnapshot,
    resendToWatch() {
      lastWatchJson = null;
      return publishSnapshot();
    }
  };
}
