import type { Conversation } from "@sheaf/core/notifications";
import {
  createEmitter,
  createTaskQueue,
  type Observable,
  type Subscribable
} from "@sheaf/core/runtime";
import type { CorePlatform, SessionState } from "@sheaf/core/session";
import { i18n } from "../../i18n";
import {
  presentSchedule,
  suspendSchedule
} from "../scheduled/background/present-schedule";
import { presentUpdate } from "./present-update";

const EXPIRED_NOTIFICATION_ID = "alert:sessionExpired";

interface NotificationPresenter {
  banners: Subscribable<Conversation>;
  /** Resolves once the notifications reflect every write before the call. Never rejects. */
  refreshNotifications(): Promise<void>;
}

/** Keeps the notifications, the alarm and the icon's badge current, through every session of the process. */
export function startNotificationPresenter(
  platform: CorePlatform,
  sessionState: Observable<SessionState>,
  isAppLockEnabled: Observable<boolean>
): NotificationPresenter {
  const { localNotifications, isForeground, logger } = platform;
  const banners = createEmitter<Conversation>();
  const enqueueTask = createTaskQueue();
  let queuedRefresh: Promise<void> | null = null;
  let wasSignedIn = false;

  const enqueueLoggedTask = (task: () => Promise<void>) =>
    enqueueTask(task).catch(error =>
      logger.warn("notifications.updateFailed", error)
    );

  function refreshNotifications() {
    queuedRefresh ??= enqueueLoggedTask(async () => {
      queuedRefresh = null;
      const state = sessionState.getValue();
      if (state.status !== "signedIn") return;
      const { session } = state;
      await presentSchedule(platform, session).catch(error =>
        logger.warn("scheduling.updateFailed", error)
      );
      await presentUpdate({
        platform,
        session,
        isAppLockEnabled: isAppLockEnabled.getValue(),
        showBanner: banners.emit
      });
    });
    return queuedRefresh;
  }

  async function clearNotifications() {
    await localNotifications.cancelAllNotifications();
    await localNotifications.setBadgeCount(0);
    await platform.wakeAlarm?.cancelAlarm();
  }

  /** Without it, messages would stop arriving unnoticed. */
  async function announceExpiry() {
    for (const { id } of await localNotifications.listShownNotifications())
      await localNotifications.cancelNotification(id);
    if (isForeground.getValue()) return;
    await localNotifications.showNotification({
      id: EXPIRED_NOTIFICATION_ID,
      channel: "alerts",
      title: i18n.t("notifications.alerts.sessionExpired.title"),
      body: i18n.t("notifications.alerts.sessionExpired.body")
    });
  }

  sessionState.subscribe(state => {
    if (state.status === "loading") return;
    if (state.status === "signedOut")
      void enqueueLoggedTask(clearNotifications);
    if (state.status === "expired")
      void enqueueLoggedTask(() => suspendSchedule(platform));
    if (state.status === "expired" && wasSignedIn)
      void enqueueLoggedTask(announceExpiry);
    wasSignedIn = state.status === "signedIn";
    if (state.status !== "signedIn") return;

    state.session.changes.subscribe(changeSet => {
      if (changeSet.has("inbox") || changeSet.has("bridges"))
        void refreshNotifications();
    });
    state.session.preferences.subscribe(() => void refreshNotifications());
    void refreshNotifications();
  });

  // The user may have changed the alarm permission, or the clock, in the system settings.
  isForeground.subscribe(() => void refreshNotifications());

  return { banners, refreshNotifications };
}
