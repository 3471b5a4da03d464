import type { Reminder } from "@sheaf/core/scheduling";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCurrentTime } from "../../../app/hooks";
import { Icon, ModalSheet, SheetOption } from "../../../components/ui";
import { formatDateTime } from "../../../i18n/date-formats";
import { spacing } from "../../../theme";
import { QuoteCard } from "../../thread/QuoteCard";
import { ReminderTimeSheet } from "../ReminderTimeSheet";
import { getChatTitle } from "../schedule-labels";

interface ReminderSheetProps {
  reminder: Reminder;
  onOpenChat: () => void;
  onCancelReminder: () => void;
  onClose: () => void;
}

export function ReminderSheet({
  reminder,
  onOpenChat,
  onCancelReminder,
  onClose
}: ReminderSheetProps) {
  const { t } = useTranslation();
  const nowTs = useCurrentTime();
  const [isChangingTime, setIsChangingTime] = useState(false);
  const { message, thread, remindAt } = reminder;

  function closeAndCall(action: () => void) {
    onClose();
    action();
  }

  if (isChangingTime)
    return (
      <ReminderTimeSheet
        target={reminder}
        initialTs={remindAt}
        onClose={onClose}
      />
    );
  return (
    <ModalSheet
      visible
      title={t("scheduled.reminder.titleWithChat", {
        chat: getChatTitle(thread)
      })}
      onClose={onClose}
    >
      {message && (
        <View style={styles.quote}>
          <QuoteCard message={message} />
        </View>
      )}
      <SheetOption
        label={t("scheduled.reminder.openChat")}
        leading={<Icon name="chatbubble-outline" color="textPrimary" />}
        disabled={!thread}
        onPress={() => closeAndCall(onOpenChat)}
      />
      <SheetOption
        label={t("scheduled.reminder.changeTime")}
        description={formatDateTime(remindAt, nowTs)}
        leading={<Icon name="alarm-outline" color="textPrimary" />}
        onPress={() => setIsChangingTime(true)}
      />
      <SheetOption
        destructive
        label={t("scheduled.reminder.cancel")}
        leading={<Icon name="trash-outline" color="error" />}
        onPress={() => closeAndCall(onCancelReminder)}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ quote: { marginBottom: spacing.sm } });
