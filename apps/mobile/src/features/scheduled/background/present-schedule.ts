import type { Reminder } from "@sheaf/core/scheduling";
import type { CorePlatform, Session } from "@sheaf/core/session";
import {
  buildAnonymousReminder,
  buildDueNotification,
  buildOutcomeNotification,
  buildReminderNotification,
  getFailureNotificationId
} from "./notification-content";
import {
  updateTimedNotifications,
  type TimedNotification
} from "./timed-notifications";

/** Gives a running app the time to send the message and withdraw the notification. */
const DUE_NOTIFICATION_DELAY_MS = 5000;
/** Gives the alarm's task the time to show a reminder with its text. */
const REMINDER_FALLBACK_DELAY_MS = 30_000;

async function updateAlarm(
  { wakeAlarm, clock }: CorePlatform,
  session: Session
) {
  if (!wakeAlarm) return;
  const reminders = await session.reminders.listReminders();
  const wakeTs = Math.min(
    (await session.scheduledMessages.getNextWakeTs()) ?? Infinity,
    ...reminders
      .map(reminder => reminder.remindAt)
      .filter(remindAt => remindAt > clock.getTime())
  );
  if (wakeTs === Infinity) await wakeAlarm.cancelAlarm();
  else await wakeAlarm.setAlarm(wakeTs);
}

/**
 * A pending notification is stored outside the encrypted database. Where an alarm can start
 * the app, it is therefore only a fallback without the chat's name and the message's text.
 */
function createReminderEntry(
  { wakeAlarm, clock }: CorePlatform,
  reminder: Reminder,
  showsText: boolean
): TimedNotification {
  if (wakeAlarm && reminder.remindAt > clock.getTime())
    return {
      notification: buildReminderNotification(
        { ...reminder, thread: null },
        false
      ),
      triggerTs: reminder.remindAt + REMINDER_FALLBACK_DELAY_MS
    };
  return {
    notification: buildReminderNotification(reminder, showsText),
    triggerTs: reminder.remindAt
  };
}

async function announceOutcomes(
  { localNotifications, clock }: CorePlatform,
  session: Session
) {
  for (const outcome of await session.scheduledMessages.takeOutcomes())
    await localNotifications.showNotification(
      buildOutcomeNotification(outcome, clock.getTime())
    );
}

async function updateNotifications(platform: CorePlatform, session: Session) {
  const messages = await session.scheduledMessages.listMessages();
  const reminders = await session.reminders.listReminders();
  const canWakeProcess = await platform.wakeAlarm?.hasPermission();
  const { showsNotificationText } = session.preferences.getValue();

  const reminderEntries = reminders.map(reminder =>
    createReminderEntry(platform, reminder, showsNotificationText)
  );
  const dueEntries = messages
    .filter(message => message.state === "pending" && !canWakeProcess)
    .map(message => ({
      notification: buildDueNotification(message),
      triggerTs: message.sendAt + DUE_NOTIFICATION_DELAY_MS
    }));
  const failureIds = messages
    .filter(message => message.state === "failed")
    .map(message => getFailureNotificationId(message.id));
  await updateTimedNotifications(
    platform,
    [...reminderEntries, ...dueEntries],
    failureIds
  );
}

/** Makes the system's alarm and notifications match the stored scheduled messages and reminders. */
export async function presentSchedule(
  platform: CorePlatform,
  session: Session
): Promise<void> {
  await updateAlarm(platform, session);
  await announceOutcomes(platform, session);
  await updateNotifications(platform, session);
}

/** An expired session can send nothing. Its reminders still fire, without the cached names and text. */
export async function suspendSchedule({
  wakeAlarm,
  localNotifications,
  clock
}: CorePlatform): Promise<void> {
  await wakeAlarm?.cancelAlarm();
  for (const {
    id,
    data
  } of await localNotifications.listScheduledNotifications()) {
    const { eventId, roomId, triggerTs } = data;
    // A reminder without `triggerTs` is already anonymous.
    if (!triggerTs) continue;
    await localNotifications.cancelNotification(id);
    if (eventId && roomId && Number(triggerTs) > clock.getTime())
      await localNotifications.scheduleNotification(
        buildAnonymousReminder({ eventId, roomId }),
        Number(triggerTs)
      );
  }
}
