import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSession } from "../../../app/hooks";
import { Banner, Button, useSnackbar } from "../../../components/ui";
import type { RootScreenProps } from "../../../navigation/routes";
import { spacing } from "../../../theme";
import { useScheduledMessages } from "../schedule-queries";
import { describeFailure, useScheduleFeedback } from "../useScheduleFeedback";
import { EditorPage } from "./EditorPage";
import { useScheduleForm } from "./useScheduleForm";

/** The message can be sent while this is open. The typed text then stays, so that it can be copied. */
export function EditScheduledMessageScreen({
  route
}: RootScreenProps<"EditScheduledMessage">) {
  const { id, roomId, network, body, sendAt } = route.params.message;
  const { t } = useTranslation();
  const { scheduledMessages } = useSession();
  const showSnackbar = useSnackbar();
  const feedback = useScheduleFeedback();
  const form = useScheduleForm({ roomId, network, body, sendAt });
  const { data: messages } = useScheduledMessages();
  const storedMessage = messages?.find(message => message.id === id);
  const isSent = messages !== undefined && !storedMessage && !form.isBusy;
  const isDisabled = form.isBusy || isSent;
  const isEmpty = form.values.body.trim() === "";

  async function saveMessage() {
    await scheduledMessages.editMessage(id, form.values);
    feedback.confirmMessage(form.values.sendAt);
  }

  async function sendMessageNow() {
    await scheduledMessages.sendMessageNow(id, form.values);
    showSnackbar({ message: t("scheduled.message.queued") });
  }

  async function cancelMessage() {
    await scheduledMessages.cancelMessage(id);
    feedback.offerUndo(t("scheduled.message.cancelled"), () =>
      scheduledMessages.restoreMessage(id)
    );
  }

  function renderBanner() {
    if (isSent)
      return (
        <Banner
          tone="info"
          icon="checkmark-circle-outline"
          message={t("scheduled.message.alreadySent")}
        />
      );
    const failure = storedMessage && describeFailure(storedMessage);
    return failure ? (
      <Banner tone="error" icon="alert-circle-outline" message={failure} />
    ) : null;
  }

  return (
    <EditorPage
      title={t("scheduled.editor.title")}
      form={form}
      banner={renderBanner()}
    >
      <View style={styles.buttons}>
        <Button
          label={t("scheduled.editor.save")}
          disabled={isDisabled || isEmpty}
          onPress={() => form.submitText(saveMessage)}
        />
        <Button
          variant="secondary"
          label={t("scheduled.editor.sendNow")}
          disabled={isDisabled || isEmpty}
          onPress={() => form.submitText(sendMessageNow)}
        />
        <Button
          variant="destructive"
          label={t("scheduled.editor.cancel")}
          disabled={isDisabled}
          onPress={() => form.submitChange(cancelMessage)}
        />
      </View>
    </EditorPage>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.md } });
