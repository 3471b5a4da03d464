import type { Reminder } from "@sheaf/core/scheduling";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSession } from "../../app/hooks";
import { TimePickerSheet } from "../../components/time-picker";
import { useScheduleFeedback } from "./useScheduleFeedback";

interface ReminderTimeSheetProps {
  target: Pick<Reminder, "eventId" | "roomId" | "network">;
  initialTs?: number;
  onClose: () => void;
}

/** Sets or moves the reminder of the message `target`. */
export function ReminderTimeSheet({
  target,
  initialTs,
  onClose
}: ReminderTimeSheetProps) {
  const { t } = useTranslation();
  const { reminders } = useSession();
  const feedback = useScheduleFeedback();
  const { mutate: setReminder } = useMutation({
    mutationFn: (remindAt: number) =>
      reminders.setReminder({ ...target, remindAt }),
    onSuccess: (_data, remindAt) => void feedback.confirmReminder(remindAt),
    onError: error => feedback.showError(error, target.network)
  });
  return (
    <TimePickerSheet
      visible
      title={t("scheduled.reminder.remindMe")}
      confirmLabel={t("scheduled.reminder.set")}
      initialTs={initialTs}
      onSelect={remindAt => {
        setReminder(remindAt);
        onClose();
      }}
      onClose={onClose}
    />
  );
}
