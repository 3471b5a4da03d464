import { readMessage } from "../messages";
import type { Clock } from "../runtime";
import type { Reader, SqlValue, Store } from "../storage";
import { attachThreads } from "./attach-threads";
import { assertMinimumLeadTime, SNOOZE_DURATION_MS } from "./time-rules";
import type { Reminder, ReminderService } from "./types";

async function readReminders(reader: Reader): Promise<Reminder[]> {
  const rows = await reader.selectRows<Omit<Reminder, "message" | "thread">>(
    "SELECT eventId, roomId, network, remindAt FROM reminders WHERE NOT done ORDER BY remindAt"
  );
  const reminders: Reminder[] = [];
  for (const row of await attachThreads(reader, rows)) {
    const message = await readMessage(reader, row.eventId);
    // After a hard logout a message can arrive already deleted, which fires no trigger.
    if (message?.kind !== "deleted") reminders.push({ ...row, message });
  }
  return reminders;
}

export function createReminderService({
  store,
  clock
}: {
  store: Store;
  clock: Clock;
}): ReminderService {
  const changeReminder = (sql: string, parameters: SqlValue[]) =>
    store.write(async transaction => {
      await transaction.execute(sql, parameters);
      transaction.markChanged("inbox");
    });

  return {
    listReminders: () => store.read(readReminders),

    async setReminder({ eventId, roomId, network, remindAt }) {
      assertMinimumLeadTime(remindAt, clock.getTime());
      await changeReminder(
        "REPLACE INTO reminders (eventId, roomId, network, remindAt) VALUES (?, ?, ?, ?)",
        [eventId, roomId, network, remindAt]
      );
    },

    snoozeReminder: eventId =>
      changeReminder("UPDATE reminders SET remindAt = ? WHERE eventId = ?", [
        clock.getTime() + SNOOZE_DURATION_MS,
        eventId
      ]),

    setReminderDone: (eventId, done) =>
      changeReminder("UPDATE reminders SET done = ? WHERE eventId = ?", [
        Number(done),
        eventId
      ])
  };
}
