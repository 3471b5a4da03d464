import type { LocalNotification } from "@sheaf/core/notifications";
import type { CorePlatform } from "@sheaf/core/session";
import { MIRRORED_ID_PREFIX } from "./notification-content";

/** iOS keeps 64 pending notifications. Later ones are added as the earlier ones fire. */
const MAX_PENDING_COUNT = 50;

export interface TimedNotification {
  notification: LocalNotification;
  triggerTs: number;
}

/**
 * Makes the system's pending and shown notifications match `expectedEntries`, and removes
 * the other mirrored ones, except for `keptIds`. A dismissed notification does not return.
 */
export async function updateTimedNotifications(
  { localNotifications, clock }: CorePlatform,
  expectedEntries: readonly TimedNotification[],
  keptIds: readonly string[]
): Promise<void> {
  const existingNotifications = [
    ...(await localNotifications.listScheduledNotifications()),
    ...(await localNotifications.listShownNotifications())
  ];
  const revisionsById = new Map(
    existingNotifications.map(({ id, data }) => [id, data.revision])
  );

  const nowTs = clock.getTime();
  const entries = [
    ...expectedEntries.filter(entry => entry.triggerTs <= nowTs),
    ...expectedEntries
      .filter(entry => entry.triggerTs > nowTs)
      .sort((first, second) => first.triggerTs - second.triggerTs)
      .slice(0, MAX_PENDING_COUNT)
  ];
  const currentIds = [
    ...keptIds,
    ...entries.map(entry => entry.notification.id)
  ];
  for (const id of revisionsById.keys()) {
    if (id.startsWith(MIRRORED_ID_PREFIX) && !currentIds.includes(id))
      await localNotifications.cancelNotification(id);
  }

  for (const { notification, triggerTs } of entries) {
    const { id, title, body, actions } = notification;
    const revision = JSON.stringify([triggerTs, title, body, actions]);
    if (revisionsById.get(id) === revision) continue;
    const data = {
      ...notification.data,
      revision,
      triggerTs: String(triggerTs)
    };
    const isOutdated = revisionsById.has(id);
    if (isOutdated) await localNotifications.cancelNotification(id);
    if (triggerTs > clock.getTime())
      await localNotifications.scheduleNotification(
        { ...notification, data },
        triggerTs
      );
    else if (isOutdated)
      await localNotifications.showNotification({
        ...notification,
        data,
        isSilent: true
      });
  }
}
