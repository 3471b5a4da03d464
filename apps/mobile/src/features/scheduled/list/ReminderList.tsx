import {
  CommonActions,
  StackActions,
  useNavigation
} from "@react-navigation/native";
import type { Reminder } from "@sheaf/core/scheduling";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCurrentTime, useSession } from "../../../app/hooks";
import { BannerSlot, IconButton } from "../../../components/ui";
import { iconSizes } from "../../../theme";
import { PermissionBanner } from "../../notifications/PermissionBanner";
import { useFailedPushStep } from "../../notifications/useFailedPushStep";
import { summarizeMessage } from "../../thread/message-summary";
import { AlarmPermissionBanner } from "../AlarmPermissionBanner";
import { formatDueDay, getChatTitle } from "../schedule-labels";
import { useReminders } from "../schedule-queries";
import { useScheduleFeedback } from "../useScheduleFeedback";
import { ReminderSheet } from "./ReminderSheet";
import { CLOCK_INTERVAL_MS, ScheduleList } from "./ScheduleList";
import { ScheduleRow } from "./ScheduleRow";

/** Completing and cancelling differ only in their confirmation. */
function useReminderRemoval() {
  const { t } = useTranslation();
  const { reminders } = useSession();
  const feedback = useScheduleFeedback();
  const { mutate } = useMutation({
    mutationFn: ({
      reminder
    }: {
      reminder: Reminder;
      result: "completed" | "cancelled";
    }) => reminders.setReminderDone(reminder.eventId, true),
    onSuccess: (_data, { reminder, result }) =>
      feedback.offerUndo(t(`scheduled.reminder.${result}`), () =>
        reminders.setReminderDone(reminder.eventId, false)
      ),
    onError: (error, { reminder }) =>
      feedback.showError(error, reminder.network)
  });
  return mutate;
}

export function ReminderList({ threadId }: { threadId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowTs = useCurrentTime(CLOCK_INTERVAL_MS);
  const query = useReminders(threadId);
  const removeReminder = useReminderRemoval();
  const isPermissionMissing = useFailedPushStep() === "permission";
  const [selectedEventId, setSelectedEventId] = useState<string | null>(null);
  const selectedReminder = query.data?.find(
    reminder => reminder.eventId === selectedEventId
  );

  // A thread's own list lies above that thread, whose composer holds the draft.
  function openChat({ roomId, eventId }: Reminder) {
    navigation.dispatch(
      threadId
        ? StackActions.popTo("Thread", { eventId }, { merge: true })
        : CommonActions.navigate("Thread", { threadId: roomId, eventId })
    );
  }

  return (
    <>
      <ScheduleList
        listName="reminders"
        query={query}
        items={query.data}
        banners={
          isPermissionMissing ? (
            <BannerSlot>
              <PermissionBanner />
            </BannerSlot>
          ) : (
            <AlarmPermissionBanner subject="reminders" />
          )
        }
        footer={t("scheduled.reminders.footer")}
        getKey={reminder => reminder.eventId}
        getSectionTitle={reminder => formatDueDay(reminder.remindAt, nowTs)}
        renderItem={reminder => (
          <ScheduleRow
            item={reminder}
            text={
              reminder.message
                ? summarizeMessage(reminder.message).text
                : t("scheduled.reminder.hiddenText")
            }
            dueTs={reminder.remindAt}
            nowTs={nowTs}
            onPress={() => setSelectedEventId(reminder.eventId)}
            trailing={
              <IconButton
                icon="ellipse-outline"
                iconSize={iconSizes.back}
                color="controlOutline"
                label={t("scheduled.reminder.doneLabel", {
                  chat: getChatTitle(reminder.thread)
                })}
                onPress={() =>
                  removeReminder({ reminder, result: "completed" })
                }
              />
            }
          />
        )}
      />
      {selectedReminder && (
        <ReminderSheet
          reminder={selectedReminder}
          onOpenChat={() => openChat(selectedReminder)}
          onCancelReminder={() =>
            removeReminder({ reminder: selectedReminder, result: "cancelled" })
          }
          onClose={() => setSelectedEventId(null)}
        />
      )}
    </>
  );
}
