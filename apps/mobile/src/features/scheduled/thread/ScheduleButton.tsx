import type { Thread } from "@sheaf/core/threads";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../../app/hooks";
import { getNetworkName } from "../../../components/network";
import { TimePickerSheet } from "../../../components/time-picker";
import { IconButton } from "../../../components/ui";
import { useCommandWarning } from "../../bridges/thread/useCommandWarning";
import type {
  ComposerActionProps,
  Destination
} from "../../composer/destination";
import type { useDraft } from "../../composer/useDraft";
import { useScheduleFeedback } from "../useScheduleFeedback";

interface ScheduleButtonProps extends ComposerActionProps {
  thread: Thread;
  draft: ReturnType<typeof useDraft>;
}

/** The composer's clock, which schedules the draft. */
export function ScheduleButton({
  thread,
  draft,
  destination,
  onBlocked,
  onQueued
}: ScheduleButtonProps) {
  const { t } = useTranslation();
  const { scheduledMessages, typing } = useSession();
  const feedback = useScheduleFeedback();
  const { guardText, warningSheet } = useCommandWarning(thread);
  // A message that arrives while the sheet is open must not redirect the draft.
  const [shownDestination, setShownDestination] = useState<Destination | null>(
    null
  );

  const scheduleMutation = useMutation({
    mutationFn: ({
      roomId,
      replyToEventId,
      body,
      sendAt
    }: Destination & { body: string; sendAt: number }) =>
      scheduledMessages.scheduleMessage({
        roomId,
        replyToEventId,
        body,
        sendAt
      }),
    onSuccess: (_id, { sendAt }) => {
      onQueued();
      feedback.confirmMessage(sendAt);
    },
    onError: (error, { body, network }) => {
      draft.restoreText(body);
      feedback.showError(error, network);
    }
  });

  function openSheet() {
    if (destination.status === "blocked") return onBlocked();
    typing.stopTyping();
    guardText(destination.roomId, draft.text, () =>
      setShownDestination(destination)
    );
  }

  function scheduleDraft(selectedDestination: Destination, sendAt: number) {
    setShownDestination(null);
    const body = draft.takeText();
    if (body !== "")
      scheduleMutation.mutate({ ...selectedDestination, body, sendAt });
  }

  return (
    <>
      <IconButton
        icon="time-outline"
        label={t("scheduled.message.scheduleLabel")}
        onPress={openSheet}
      />
      {shownDestination && (
        <TimePickerSheet
          visible
          title={t("scheduled.message.scheduleOn", {
            network: getNetworkName(shownDestination.network)
          })}
          confirmLabel={t("scheduled.message.schedule")}
          onSelect={sendAt => scheduleDraft(shownDestination, sendAt)}
          onClose={() => setShownDestination(null)}
        />
      )}
      {warningSheet}
    </>
  );
}
