import type { Conversation } from "@sheaf/core/notifications";
import {
  createObservable,
  type MutableObservable,
  type Observable,
  type Subscribable
} from "@sheaf/core/runtime";
import {
  createSessionManager,
  type CorePlatform,
  type Session,
  type SessionManager
} from "@sheaf/core/session";
import { subscribeToCompanionRequests } from "../features/companion/companion-requests";
import { startSnapshotPublisher } from "../features/companion/snapshot-publisher";
import { handleConversationAction } from "../features/notifications/conversation-actions";
import { startNotificationPresenter } from "../features/notifications/presenter";
import { subscribeToScheduleTasks } from "../features/scheduled/background/schedule-tasks";
import { parseDeepLink, type DeepLink } from "../navigation/deep-links";

/**
 * Runs `task` on the process's session, which it opens if necessary. Then it syncs,
 * sends what is queued and updates the notifications, the widgets and the watch.
 * Does nothing while signed out.
 */
export type BackgroundTaskRunner = (
  task: (session: Session) => Promise<void>
) => Promise<void>;

/** What the screens and the headless tasks share. None of it needs a mounted component. */
export interface ProcessServices {
  sessionManager: SessionManager;
  /** Logs a failure instead of rejecting. */
  runBackgroundTask: BackgroundTaskRunner;
  /** Emits instead of a system notification while the app is on screen. */
  banners: Subscribable<Conversation>;
  /** Waits here until the navigator is mounted. */
  pendingLink: MutableObservable<DeepLink | null>;
  openUrl: (url: string) => void;
  /** Closes the session and stops listening to the platform. */
  stopServices: () => Promise<void>;
}

function waitUntilLoaded({ state }: SessionManager): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = state.subscribe(resolveIfLoaded);
    function resolveIfLoaded() {
      if (state.getValue().status === "loading") return;
      unsubscribe();
      resolve();
    }
    resolveIfLoaded();
  });
}

export function startProcessServices(
  platform: CorePlatform,
  isAppLockEnabled: Observable<boolean>
): ProcessServices {
  const { pushChannels, localNotifications, logger } = platform;
  const channels = [pushChannels.sync, pushChannels.unifiedpush].filter(
    channel => channel !== null
  );
  const sessionManager = createSessionManager(platform);
  const presenter = startNotificationPresenter(
    platform,
    sessionManager.state,
    isAppLockEnabled
  );
  const publisher = startSnapshotPublisher(
    platform,
    sessionManager.state,
    isAppLockEnabled
  );
  const pendingLink = createObservable<DeepLink | null>(null);

  const runBackgroundTask: BackgroundTaskRunner = async task => {
    await sessionManager.restoreSession();
    const state = sessionManager.state.getValue();
    if (state.status !== "signedIn") return;
    try {
      await task(state.session);
      await state.session.finishPendingWork();
    } catch (error) {
      logger.error("backgroundTask.failed", error);
    }
    // If the homeserver has ended the session, the process must not be suspended before it notifies.
    await waitUntilLoaded(sessionManager);
    await presenter.refreshNotifications();
    await publisher.publishSnapshot();
  };

  function openUrl(url: string) {
    const link = parseDeepLink(url);
    if (link && sessionManager.state.getValue().status !== "signedOut")
      pendingLink.setValue(link);
  }

  sessionManager.state.subscribe(({ status }) => {
    if (status !== "signedOut" && status !== "expired") return;
    pendingLink.setValue(null);
    Promise.all(channels.map(channel => channel.unregister())).catch(error =>
      logger.warn("push.unregisterFailed", error)
    );
  });
  const subscriptions = [
    // After a reboot the sync service may be the fallback for UnifiedPush, or no longer needed.
    pushChannels.sync.onMessage(() =>
      runBackgroundTask(session => session.push.updateRegistration())
    ),
    pushChannels.unifiedpush?.onMessage(message =>
      runBackgroundTask(session => session.push.handleMessage(message))
    ),
    platform.idleTasks.onIdle(signal =>
      runBackgroundTask(async ({ searchIndex, transcription }) => {
        await Promise.all([
          searchIndex.indexStoredMessages(signal),
          transcription.transcribeBacklog(signal)
        ]);
      })
    ),
    subscribeToScheduleTasks(platform, runBackgroundTask),
    subscribeToCompanionRequests(platform, {
      sessionManager,
      runBackgroundTask,
      publisher,
      isAppLockEnabled
    }),
    localNotifications.onResponse(async response => {
      if (response.kind === "open") openUrl(response.url);
      else
        await handleConversationAction(response, platform, runBackgroundTask);
    })
  ];
  void sessionManager.restoreSession();

  return {
    sessionManager,
    runBackgroundTask,
    banners: presenter.banners,
    pendingLink,
    openUrl,
    stopServices() {
      for (const unsubscribe of subscriptions) unsubscribe?.();
      return sessionManager.closeSession();
    }
  };
}
