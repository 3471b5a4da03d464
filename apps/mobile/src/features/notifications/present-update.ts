import type {
  Conversation,
  ShownNotification
} from "@sheaf/core/notifications";
import type { CorePlatform, Session } from "@sheaf/core/session";
import {
  buildAlertNotification,
  buildConversationNotification,
  isMirroredNotification
} from "./notification-content";

const AVATAR_TIMEOUT_MS = 3000;

interface PresentationContext {
  platform: CorePlatform;
  session: Session;
  isAppLockEnabled: boolean;
  showBanner: (conversation: Conversation) => void;
}

/** A slow or failed download must not hold back the notification. */
async function loadAvatarUri(
  { platform, session }: PresentationContext,
  { photoUri, avatarUrl }: Conversation["thread"]
): Promise<string | null> {
  if (photoUri || !avatarUrl) return photoUri;
  const timer = new AbortController();
  try {
    const uri = await Promise.race([
      session.media.loadAvatar(avatarUrl),
      platform.clock.waitFor(AVATAR_TIMEOUT_MS, timer.signal)
    ]);
    return uri ?? null;
  } catch (error) {
    platform.logger.warn("notifications.avatarFailed", error);
    return null;
  } finally {
    timer.abort();
  }
}

/** Returns the ID of the conversation's notification. */
async function presentConversation(
  context: PresentationContext,
  conversation: Conversation,
  shownNotifications: readonly ShownNotification[]
): Promise<string> {
  const { platform, session } = context;
  const { thread, hasNewMessages } = conversation;
  const showsText = session.preferences.getValue().showsNotificationText;
  // Wear OS has no other view of the thread. The app lock protects what has been read.
  const contextMessages =
    showsText && !context.isAppLockEnabled
      ? await session.notifications.listContextMessages(conversation)
      : [];
  const buildNotification = (avatarUri: string | null) =>
    buildConversationNotification(conversation, {
      showsText,
      avatarUri,
      contextMessages
    });
  const { id, data } = buildNotification(null);

  const isForeground = platform.isForeground.getValue();
  if (hasNewMessages && isForeground) context.showBanner(conversation);

  const shouldAlert = hasNewMessages && !isForeground;
  const isOutdated = shownNotifications.some(
    shown =>
      thread.rooms.some(room => room.roomId === shown.data.roomId) &&
      (shown.id !== id || shown.data.revision !== data?.revision)
  );
  if (shouldAlert || isOutdated) {
    await platform.localNotifications.showNotification({
      ...buildNotification(await loadAvatarUri(context, thread)),
      isSilent: !shouldAlert
    });
  }
  return id;
}

/** Makes the shown notifications match the stored data. A dismissed one returns only with a new message. */
export async function presentUpdate(
  context: PresentationContext
): Promise<void> {
  const { localNotifications } = context.platform;
  const { notifications, threads } = context.session;
  const shownNotifications = (
    await localNotifications.listShownNotifications()
  ).filter(({ id }) => isMirroredNotification(id));
  const { conversations, alerts } = await notifications.takeUpdate(
    shownNotifications.flatMap(({ data }) => data.roomId ?? [])
  );

  const currentIds = await Promise.all(
    conversations.map(conversation =>
      presentConversation(context, conversation, shownNotifications)
    )
  );
  for (const alert of alerts) {
    const notification = buildAlertNotification(alert);
    currentIds.push(notification.id);
    if (alert.isNew) await localNotifications.showNotification(notification);
  }
  for (const { id } of shownNotifications) {
    if (!currentIds.includes(id))
      await localNotifications.cancelNotification(id);
  }
  await localNotifications.setBadgeCount(await threads.countUnreadThreads());
}
