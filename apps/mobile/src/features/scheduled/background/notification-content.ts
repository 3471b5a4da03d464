import type { LocalNotification } from "@sheaf/core/notifications";
import type {
  Reminder,
  ScheduledMessage,
  ScheduleOutcome
} from "@sheaf/core/scheduling";
import { getNetworkName } from "../../../components/network/network-names";
import { i18n } from "../../../i18n";
import { buildRoomUrl, SCHEDULED_URL } from "../../../navigation/deep-links";
import { getMessageText } from "../../notifications/notification-content";
import { formatDueTime, getChatTitle } from "../schedule-labels";

export const DONE_ACTION_ID = "completeReminder";
export const SNOOZE_ACTION_ID = "snoozeReminder";

/** Starts the ID of each notification that mirrors a scheduled message or a reminder. */
export const MIRRORED_ID_PREFIX = "scheduled:";

export function getFailureNotificationId(messageId: string): string {
  return `${MIRRORED_ID_PREFIX}failed:${messageId}`;
}

/** Names neither the chat nor the message. */
export function buildAnonymousReminder({
  eventId,
  roomId
}: Pick<Reminder, "eventId" | "roomId">): LocalNotification {
  return {
    id: `${MIRRORED_ID_PREFIX}reminder:${eventId}`,
    channel: "reminders",
    title: i18n.t("scheduled.reminder.title"),
    body: i18n.t("scheduled.reminder.hiddenText"),
    url: buildRoomUrl(roomId, eventId),
    data: { eventId, roomId }
  };
}

export function buildReminderNotification(
  reminder: Reminder,
  showsText: boolean
): LocalNotification {
  const { message, thread, network } = reminder;
  return {
    ...buildAnonymousReminder(reminder),
    ...(thread && {
      title: i18n.t("scheduled.reminder.titleWithChat", {
        chat: getChatTitle(thread)
      })
    }),
    ...(message && showsText && { body: getMessageText(message) }),
    subtitle: getNetworkName(network),
    actions: [
      { id: DONE_ACTION_ID, title: i18n.t("scheduled.reminder.done") },
      { id: SNOOZE_ACTION_ID, title: i18n.t("scheduled.reminder.snooze") }
    ]
  };
}

/** Asks the user to open the app, where the system will not start it. */
export function buildDueNotification({
  id,
  roomId,
  thread
}: ScheduledMessage): LocalNotification {
  return {
    id: `${MIRRORED_ID_PREFIX}due:${id}`,
    channel: "reminders",
    title: i18n.t("scheduled.notifications.due.title", {
      chat: getChatTitle(thread)
    }),
    body: i18n.t("scheduled.notifications.due.body"),
    url: buildRoomUrl(roomId)
  };
}

export function buildOutcomeNotification(
  { kind, id, roomId, network, sendAt, thread }: ScheduleOutcome,
  nowTs: number
): LocalNotification {
  const isLate = kind === "late";
  return {
    id: isLate ? `sentLate:${id}` : getFailureNotificationId(id),
    channel: "alerts",
    title: i18n.t(`scheduled.notifications.${kind}.title`),
    body: i18n.t(`scheduled.notifications.${kind}.body`, {
      chat: getChatTitle(thread),
      network: getNetworkName(network),
      time: formatDueTime(sendAt, nowTs)
    }),
    url: isLate ? buildRoomUrl(roomId) : SCHEDULED_URL
  };
}
