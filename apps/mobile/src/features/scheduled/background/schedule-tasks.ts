import type { Unsubscribe } from "@sheaf/core/runtime";
import type { CorePlatform } from "@sheaf/core/session";
import type { BackgroundTaskRunner } from "../../../app/process-services";
import { DONE_ACTION_ID, SNOOZE_ACTION_ID } from "./notification-content";

/** Handles the alarm and a reminder's actions, with or without a mounted screen. */
export function subscribeToScheduleTasks(
  { wakeAlarm, localNotifications }: CorePlatform,
  runBackgroundTask: BackgroundTaskRunner
): Unsubscribe {
  // Every background task ends by sending the messages that are due.
  const unsubscribeFromAlarm = wakeAlarm?.onAlarm(() =>
    runBackgroundTask(() => Promise.resolve())
  );
  const unsubscribeFromResponses = localNotifications.onResponse(
    async response => {
      if (response.kind !== "action") return;
      const { eventId } = response.notification.data;
      if (eventId && response.actionId === DONE_ACTION_ID)
        await runBackgroundTask(({ reminders }) =>
          reminders.setReminderDone(eventId, true)
        );
      if (eventId && response.actionId === SNOOZE_ACTION_ID)
        await runBackgroundTask(({ reminders }) =>
          reminders.snoozeReminder(eventId)
        );
    }
  );
  return () => {
    unsubscribeFromAlarm?.();
    unsubscribeFromResponses();
  };
}
