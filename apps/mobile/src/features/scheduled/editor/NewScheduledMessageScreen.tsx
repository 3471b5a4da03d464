import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePlatform, useSession } from "../../../app/hooks";
import { getNextHourTs } from "../../../components/time-picker";
import { Button } from "../../../components/ui";
import type { RootScreenProps } from "../../../navigation/routes";
import { useScheduleFeedback } from "../useScheduleFeedback";
import { EditorPage } from "./EditorPage";
import { useScheduleForm } from "./useScheduleForm";

export function NewScheduledMessageScreen({
  route
}: RootScreenProps<"NewScheduledMessage">) {
  const { roomId, network, replyToEventId } = route.params.destination;
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { scheduledMessages } = useSession();
  const feedback = useScheduleFeedback();
  const [sendAt] = useState(() => getNextHourTs(clock.getTime()));
  const form = useScheduleForm({ roomId, network, sendAt, body: "" });

  async function scheduleMessage() {
    await scheduledMessages.scheduleMessage({ ...form.values, replyToEventId });
    feedback.confirmMessage(form.values.sendAt);
  }

  return (
    <EditorPage title={t("scheduled.message.scheduleLabel")} form={form}>
      <Button
        label={t("scheduled.message.schedule")}
        busy={form.isBusy}
        disabled={form.values.body.trim() === ""}
        onPress={() => form.submitText(scheduleMessage)}
      />
    </EditorPage>
  );
}
