import type {
  LocalNotification,
  ShownNotification
} from "@sheaf/core/notifications";
import type { CorePlatform } from "@sheaf/core/session";
import { MIRRORED_ID_PREFIX } from "./notification-content";

/** iOS keeps 64 pending notifications. Later ones are added as the earlier ones fire. */
const MAX_PENDING_COUNT = 50;

export interface TimedNotification {
  notification: LocalNotification;
  triggerTs: number;
}

/** Those that are due, and as many of the earliest others as the system keeps. */
function limitEntries(
  entries: readonly TimedNotification[],
  nowTs: number
): TimedNotification[] {
  const dueCount = entries.filter(entry => entry.triggerTs <= nowTs).length;
  return [...entries]
    .sort((first, second) => first.triggerTs - second.triggerTs)
    .slice(0, dueCount + MAX_PENDING_COUNT);
}

/** `data.revision` changes whenever the notification needs an update. */
function addRevision({ notification, triggerTs }: TimedNotification) {
  const { title, body, actions, data } = notification;
  const revision = JSON.stringify([triggerTs, title, body, actions]);
  return {
    ...notification,
    data: { ...data, revision, triggerTs: String(triggerTs) }
  };
}

async function updateEntry(
  { localNotifications, clock }: CorePlatform,
  entry: TimedNotification,
  { pending, shown }: Record<"pending" | "shown", ShownNotification | undefined>
) {
  const notification = addRevision(entry);
  const existing = pending ?? shown;
  const isCurrent = existing?.data.revision === notification.data.revision;

  if (entry.triggerTs > clock.getTime()) {
    if (isCurrent) return;
    if (existing) await localNotifications.cancelNotification(notification.id);
    await localNotifications.scheduleNotification(
      notification,
      entry.triggerTs
    );
  } else if (pending && !shown) {
    // An inexact alarm can be an hour late, and a force stop removes it.
    await localNotifications.cancelNotification(notification.id);
    await localNotifications.showNotification(notification);
  } else if (shown && !isCurrent) {
    await localNotifications.showNotification({
      ...notification,
      isSilent: true
    });
  }
}

/**
 * Makes the system's pending and shown notifications match `expectedEntries`, and removes
 * the other mirrored ones, except for `keptIds`. A dismissed notification does not return.
 */
export async function updateTimedNotifications(
  platform: CorePlatform,
  expectedEntries: readonly TimedNotification[],
  keptIds: readonly string[]
): Promise<void> {
  const { localNotifications, clock } = platform;
  const pendingNotifications =
    await localNotifications.listScheduledNotifications();
  const shownNotifications = await localNotifications.listShownNotifications();
  const entries = limitEntries(expectedEntries, clock.getTime());
  const currentIds = [
    ...keptIds,
    ...entries.map(entry => entry.notification.id)
  ];

  for (const { id } of [...pendingNotifications, ...shownNotifications]) {
    if (id.startsWith(MIRRORED_ID_PREFIX) && !currentIds.includes(id))
      await localNotifications.cancelNotification(id);
  }
  for (const entry of entries) {
    const hasSameId = ({ id }: ShownNotification) =>
      id === entry.notification.id;
    await updateEntry(platform, entry, {
      pending: pendingNotifications.find(hasSameId),
      shown: shownNotifications.find(hasSameId)
    });
  }
}
