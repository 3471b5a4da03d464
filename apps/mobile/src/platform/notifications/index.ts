import type {
  LocalNotification,
  LocalNotifications,
  NotificationResponse,
  ShownNotification
} from "@sheaf/core/notifications";
import { createAsyncEmitter, createTaskQueue } from "@sheaf/core/runtime";
import { Platform } from "react-native";
import notifyKit, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings
} from "react-native-notify-kit";
import { i18n } from "../../i18n";
import { runWithBackgroundTime } from "../background-time";
import {
  buildAndroidNotification,
  parseActionId
} from "./android-notification";
import {
  buildCategory,
  buildIosNotification,
  getCategoryId,
  isOwnCategoryId
} from "./ios-notification";

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

function readNotification({
  id = "",
  data = {}
}: Notification): ShownNotification {
  const entries = Object.entries(data).flatMap(([key, value]) =>
    typeof value === "string" ? [[key, value] as const] : []
  );
  return { id, data: Object.fromEntries(entries) };
}

function readResponse({ type, detail }: Event): NotificationResponse | null {
  const notification = readNotification(detail.notification ?? {});
  const { url } = notification.data;
  if (type === EventType.PRESS && url) return { kind: "open", url };
  if (type !== EventType.ACTION_PRESS || !detail.pressAction) return null;
  const actionId = parseActionId(detail.pressAction.id);
  return { kind: "action", actionId, notification, input: detail.input ?? "" };
}

/** Setting the categories replaces them all, so those of earlier notifications are repeated. */
async function registerCategory(categoryId: string) {
  const categories = await notifyKit.getNotificationCategories();
  const categoryIds = categories.map(({ id }) => id).filter(isOwnCategoryId);
  if (categoryIds.includes(categoryId)) return;
  await notifyKit.setNotificationCategories(
    [...categoryIds, categoryId].map(buildCategory)
  );
}

/** Call it once, while the bundle loads: the library has a single background handler. */
export function createLocalNotifications(): LocalNotifications {
  const responses = createAsyncEmitter<NotificationResponse>();
  const enqueueCategoryUpdate = createTaskQueue();
  const hasPermission = async () =>
    isAuthorized(await notifyKit.getNotificationSettings());

  async function handleEvent(event: Event) {
    const response = readResponse(event);
    if (!response) return;
    // The library tells iOS at once that the response is handled, which allows suspension.
    await runWithBackgroundTime(() => responses.emit(response));
  }
  notifyKit.onBackgroundEvent(handleEvent);
  notifyKit.onForegroundEvent(event => void handleEvent(event));

  async function prepareNotification(
    notification: LocalNotification
  ): Promise<Notification> {
    const { id, channel, url } = notification;
    const data = { ...notification.data, ...(url && { url }) };
    if (Platform.OS === "ios") {
      await enqueueCategoryUpdate(() =>
        registerCategory(getCategoryId(notification))
      );
      return { id, data, ...buildIosNotification(notification) };
    }
    await notifyKit.createChannel({
      id: channel,
      name: i18n.t(`notifications.channels.${channel}`),
      importance: AndroidImportance.HIGH,
      sound: "default"
    });
    return { id, data, ...buildAndroidNotification(notification) };
  }

  return {
    hasPermission,
    requestPermission: async () =>
      isAuthorized(await notifyKit.requestPermission()),
    async showNotification(notification) {
      if (!(await hasPermission())) return;
      await notifyKit.displayNotification(
        await prepareNotification(notification)
      );
    },
    async scheduleNotification(notification, triggerTs) {
      // Without the exact alarm permission, the library sets an inexact alarm.
      await notifyKit.createTriggerNotification(
        await prepareNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: triggerTs,
          alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE }
        }
      );
    },
    async listShownNotifications() {
      const entries = await notifyKit.getDisplayedNotifications();
      return entries.map(entry => readNotification(entry.notification));
    },
    async listScheduledNotifications() {
      const entries = await notifyKit.getTriggerNotifications();
      return entries.map(entry => readNotification(entry.notification));
    },
    cancelNotification: id => notifyKit.cancelNotification(id),
    cancelAllNotifications: () => notifyKit.cancelAllNotifications(),
    setBadgeCount: count => notifyKit.setBadgeCount(count),
    onResponse: responses.subscribe
  };
}
